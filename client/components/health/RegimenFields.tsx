import { isSameQuantity, quantityIn } from '@licol/domain/health/quantity';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TreatmentFormState } from '../../hooks/health/useTreatmentForm';
import { FormText, TextField } from '../kit';
import { ScheduleField } from './ScheduleField';
import { TimesField } from './TimesField';

/** How much one step gives, and when. */
export function RegimenFields({ form, index }: { form: TreatmentFormState; index: number }) {
  const { t } = useTranslation('health');
  const { control } = form;
  const step = `steps.${index}` as const;
  const { field: dose, fieldState } = useController({ control, name: `${step}.dose` });
  const times = useController({ control, name: `${step}.times` });
  const [kind, stock] = useWatch({ control, name: [`${step}.schedule.kind`, 'stock'] });
  // A dose counted in the stock's own unit takes what it says, so the two change together.
  const [isInStockUnit] = useState(
    () => !!stock && isSameQuantity(quantityIn(dose.value), form.getValues(`${step}.stockPerDose`)),
  );

  function changeDose(typed: string) {
    dose.onChange(typed);
    if (isInStockUnit && quantityIn(typed))
      form.setValue(`${step}.stockPerDose`, quantityIn(typed), { shouldDirty: true });
  }

  return (
    <>
      <TextField
        label={t('treatments.dose')}
        icon="eyedrop-outline"
        placeholder={t('treatments.dosePlaceholder')}
        hint={t('treatments.doseHint')}
        autoCapitalize="none"
        value={dose.value ?? ''}
        onChangeText={changeDose}
        error={fieldState.error?.message}
      />
      {stock && (
        <FormText
          control={control}
          name={`${step}.stockPerDose`}
          label={t('stock.perDose')}
          unit={stock.unit ?? undefined}
          inputMode="decimal"
        />
      )}
      <ScheduleField form={form} index={index} />
      {kind !== 'needed' && (
        <TimesField
          value={times.field.value ?? []}
          onChange={times.field.onChange}
          error={times.fieldState.error?.message}
        />
      )}
    </>
  );
}
