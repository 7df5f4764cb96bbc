import { DAILY, WEEKDAYS } from '@licol/domain/health/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TreatmentFormState } from '../../hooks/health/useTreatmentForm';
import { useTreatmentWords } from '../../hooks/health/useTreatments';
import { ChoiceChips, Field, FormChoice, FormText } from '../kit';

const STARTING_POINTS = {
  daily: DAILY,
  days: { kind: 'days' as const, every: 2 },
  weekdays: { kind: 'weekdays' as const, weekdays: [] },
  monthly: { kind: 'monthly' as const, lasting: 7 },
  needed: { kind: 'needed' as const },
};
type Choice = keyof typeof STARTING_POINTS;
const CHOICES = Object.keys(STARTING_POINTS) as Choice[];

export function ScheduleField({ form, index }: { form: TreatmentFormState; index: number }) {
  const { t } = useTranslation('health');
  const words = useTreatmentWords();
  const { control } = form;
  const name = `steps.${index}.schedule` as const;
  const [choice, setChoice] = useState<Choice>(() => {
    const schedule = form.getValues(name)!;
    return schedule.kind === 'days' && schedule.every === 1 ? 'daily' : schedule.kind;
  });

  function choose(chosen: Choice) {
    setChoice(chosen);
    form.clearErrors(name);
    form.setValue(name, STARTING_POINTS[chosen], { shouldDirty: true });
  }

  return (
    <>
      <Field label={t('schedule.label')} hint={choice === 'needed' ? t('schedule.neededHint') : undefined}>
        <ChoiceChips
          label={t('schedule.label')}
          options={CHOICES.map((value) => ({
            value,
            label: t(`schedule.choices.${value}`),
          }))}
          value={choice}
          onChange={choose}
        />
      </Field>
      {choice === 'days' && (
        <FormText
          control={control}
          name={`${name}.every`}
          label={t('schedule.everyLabel')}
          unit={t('treatments.dayUnit')}
          inputMode="numeric"
        />
      )}
      {choice === 'weekdays' && (
        <FormChoice
          multiple
          control={control}
          name={`${name}.weekdays`}
          label={t('schedule.weekdaysLabel')}
          options={WEEKDAYS.map((value) => ({ value, label: words.weekday(value) }))}
        />
      )}
      {choice === 'monthly' && (
        <FormText
          control={control}
          name={`${name}.lasting`}
          label={t('schedule.lastingLabel')}
          hint={t('schedule.lastingHint')}
          unit={t('treatments.dayUnit')}
          inputMode="numeric"
        />
      )}
    </>
  );
}
