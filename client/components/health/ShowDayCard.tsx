import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuledCourse } from '../../hooks/health/useVaccinations';
import { Card, DateField } from '../kit';
import { ShowVerdicts } from './ShowCheck';

export function ShowDayCard({ courses }: { courses: RuledCourse[] }) {
  const { t } = useTranslation('health');
  const [day, setDay] = useState('');
  return (
    <Card className="gap-4">
      <DateField label={t('vaccines.showDay')} value={day} onChange={setDay} clearable />
      <ShowVerdicts courses={courses} day={day} />
    </Card>
  );
}
