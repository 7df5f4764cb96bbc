import { type Treatment } from '@licol/domain/health/steps';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, FormText, GoneScreen, Text } from '../../../components/kit';
import { useStockForm } from '../../../hooks/health/useStockForm';
import { useTreatment, useTreatmentWords } from '../../../hooks/health/useTreatments';

function StockForm({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('health');
  const words = useTreatmentWords();
  const { form, steps, forget } = useStockForm(treatment);
  const { control } = form;
  const amount = {
    control,
    unit: useWatch({ control, name: 'unit' }) ?? undefined,
    inputMode: 'decimal',
  } as const;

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
      {treatment.stock && <Button small variant="destructive" label={t('stock.forget')} onPress={forget} />}
    </FormScreen>
  );
}

export function StockFormScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('health');
  const treatment = useTreatment(treatmentId);
  return treatment ? <StockForm treatment={treatment} /> : <GoneScreen title={t('stock.title')} />;
}
