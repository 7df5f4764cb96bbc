import { quantityIn } from '@licol/domain/health/quantity';
import { stepsFrom, type Treatment } from '@licol/domain/health/steps';
import { stockFormSchema } from '@licol/domain/health/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useStockLevel } from './useTreatments';

export function useStockForm(treatment: Treatment) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { stock } = useStores();
  const { done, failed } = useFeedback();
  const { toEdit } = useFormat();
  const [steps] = useState(stepsFrom(treatment, useToday()));

  const form = useAppForm({
    schema: stockFormSchema,
    defaultValues: {
      left: toEdit(useStockLevel(treatment)?.left),
      unit: treatment.stock?.unit ?? '',
      boxSize: toEdit(treatment.stock?.boxSize),
      uses: steps.map(({ id, dose, stockPerDose }) => ({
        stepId: id,
        stockPerDose: toEdit(stockPerDose) || quantityIn(dose),
      })),
    },
    async onSubmit(values) {
      await stock.count(treatment, values);
      navigation.goBack();
    },
  });

  async function forget() {
    done(t('stock.forgotten'), await stock.forget(treatment));
    navigation.goBack();
  }

  return { form, steps, forget: () => forget().catch(failed) };
}
