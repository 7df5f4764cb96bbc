import { MAX_TIMES_A_DAY } from '@licol/domain/health/treatment';
import { compact, uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Field } from '../kit';

/** Offered in this order as times are added: feeds first, then the hours between. */
const USUAL_TIMES = [8, 20, 14, 11, 17, 23, 5, 2, 10, 12, 16, 18].map(
  (hour) => `${String(hour).padStart(2, '0')}:00`,
);

interface Props {
  value: string[];
  onChange(value: string[]): void;
  error?: string;
}

/** It always keeps one time, since a treatment has at least one dose a day. */
export function TimesField({ value, onChange, error }: Props) {
  const { t } = useTranslation('health');
  function replace(index: number, time: string) {
    const times = compact(value.map((each, at) => (at === index ? time : each)));
    if (times.length > 0) onChange(times);
  }
  return (
    <Field
      label={t('treatments.times')}
      error={error}
      hint={uniq(value).length < value.length ? t('treatments.sameTime') : undefined}
    >
      {value.map((time, index) => (
        <DateField
          key={index}
          mode="time"
          hideLabel
          label={t('treatments.time', { number: index + 1 })}
          value={time}
          clearable={value.length > 1}
          onChange={(chosen) => replace(index, chosen)}
        />
      ))}
      {value.length < MAX_TIMES_A_DAY && (
        <Button
          small
          variant="quiet"
          icon="add"
          label={t('treatments.addTime')}
          className="self-start"
          onPress={() => onChange([...value, USUAL_TIMES.find((time) => !value.includes(time))!].sort())}
        />
      )}
    </Field>
  );
}
