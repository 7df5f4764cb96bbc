import { day as daySchema } from '@licol/domain/common/fields';
import { standingOn } from '@licol/domain/health/vaccination';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuledCourse } from '../../hooks/health/useVaccinations';
import { useFormat } from '../../hooks/useFormat';
import { Card, DateField, Notice } from '../kit';
import { VerdictRow } from './VerdictRow';

export function ShowDayCard({ courses }: { courses: RuledCourse[] }) {
  const { t } = useTranslation(['health', 'care']);
  const format = useFormat();
  const [day, setDay] = useState('');
  const checked = daySchema.safeParse(day).success ? courses : [];
  const countsBooked = checked.some(({ bookedOn }) => bookedOn && bookedOn <= day);
  return (
    <Card className="gap-4">
      <DateField label={t('vaccines.showDay')} value={day} onChange={setDay} clearable />
      {checked.map(({ disease, expected }) => (
        <VerdictRow
          key={disease}
          label={`${format.day(day, 'short')} · ${t(`care:diseases.${disease}`)}`}
          standing={standingOn(expected, day)}
        />
      ))}
      <Notice tone="info" message={countsBooked && t('vaccines.countsBooked')} />
    </Card>
  );
}
