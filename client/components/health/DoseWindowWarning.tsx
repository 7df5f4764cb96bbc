import { day as daySchema } from '@licol/domain/common/fields';
import { windowFault } from '@licol/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { useVaccinations } from '../../hooks/health/useVaccinations';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { Notice } from '../kit';

interface Props {
  horseId: string;
  /** May be empty or half typed. */
  day: string;
  diseases: readonly string[];
  /** The event being moved, which must not count as a dose of its own. */
  eventId?: string;
}

export function DoseWindowWarning({ horseId, day, diseases, eventId }: Props) {
  const { t } = useTranslation(['health', 'care']);
  const format = useFormat();
  const horse = useRecord('horses', horseId);
  const { courses } = useVaccinations(horseId, eventId);
  if (!daySchema.safeParse(day).success) return null;

  const warnings = courses.flatMap(({ disease, expected, standing }) => {
    const found = diseases.includes(disease) && standing.verdict !== 'unknown' && windowFault(expected, day);
    if (!found) return [];
    return t(`vaccines.faults.${found.fault}`, {
      disease: `${horse?.name}, ${t(`care:diseases.${disease}`)}`,
      rules: t(`vaccines.ruleSets.${expected.ruleSet}`),
      day: format.day(found.limit),
    });
  });
  return <Notice tone="warning" message={warnings.join('\n')} />;
}
