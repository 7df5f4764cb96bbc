import { quantityIn } from '@licol/domain/health/quantity';
import { stepsFrom, type Treatment } from '@licol/domain/health/steps';
import { stockFormSchema } from '@licol/domain/health/stock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, FormText, GoneScreen, Text } from '../../../components/kit';
import { useStockLevel, useTreatment, useTreatmentWords } from '../../../hooks/health/useTreatments';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { useStores } from '../../../hooks/useStores';

function StockForm({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { stock } = useStores();
  const { done, failed } = useFeedback();
  const { toEdit } = useFormat();
  const words = useTreatmentWords();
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
  const { control } = form;
  const amount = {
    control,
    unit: useWatch({ control, name: 'unit' }) ?? undefined,
    inputMode: 'decimal',
  } as const;

  async function forget() {
    done(t('stock.forgotten'), await stock.forget(treatment));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('stock.title')} subtitle={treatment.product} form={form}>
      <Text color="subtle">{t('stock.intro')}</Text>
      <FormText {...amount} name="left" label={t('stock.leftNow')} hint={t('stock.leftHint')} />
      <FormText
        control={control}
        name="unit"
        label={t('stock.unit')}
        placeholder={t('stock.unitPlaceholder')}
        autoCapitalize="none"
      />
      {steps.map((step, index) => (
        <FormText
          {...amount}
          key={step.id}
          name={`uses.${index}.stockPerDose`}
          label={t('stock.perDose')}
          hint={words.regimen(step)}
        />
      ))}
      <FormText {...amount} name="boxSize" label={t('stock.boxSize')} hint={t('stock.boxHint')} />
      {treatment.stock && (
        <Button
          small
          variant="destructive"
          label={t('stock.forget')}
          onPress={() => forget().catch(failed)}
        />
      )}
    </FormScreen>
  );
}

export function StockFormScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('health');
  const treatment = useTreatment(treatmentId);
  return treatment ? <StockForm treatment={treatment} /> : <GoneScreen title={t('stock.title')} />;
}
