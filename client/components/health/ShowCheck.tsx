import { day as daySchema } from '@licol/domain/common/fields';
import { standingOn } from '@licol/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { useVaccinations, type RuledCourse } from '../../hooks/health/useVaccinations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Card, Notice, SettingsRow } from '../kit';
import { Allowed } from '../sharing/Allowed';
import { VerdictRow } from './VerdictRow';

interface VerdictsProps {
  courses: RuledCourse[];
  /** May be empty or half typed. */
  day: string;
  horseName?: string;
}

/** Whether the horse may compete on a day, once its booked doses are given. */
export function ShowVerdicts({ courses, day, horseName }: VerdictsProps) {
  const { t } = useTranslation(['health', 'care']);
  const format = useFormat();
  if (!daySchema.safeParse(day).success) return null;
  const countsBooked = courses.some(({ bookedOn }) => bookedOn && bookedOn <= day);
  return (
    <>
      {courses.map(({ disease, expected }) => (
        <VerdictRow
          key={disease}
          label={dotted(horseName, format.day(day, 'short'), t(`care:diseases.${disease}`))}
          standing={standingOn(expected, day)}
        />
      ))}
      <Notice tone="info" message={countsBooked && t('vaccines.countsBooked')} />
    </>
  );
}

/** A show's day against its horse's rules, or the offer to choose some. */
export function ShowCheck({ horseId, day }: { horseId: string; day: string }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const name = useRecord('horses', horseId)?.name;
  const { courses } = useVaccinations(horseId);
  if (!name || !daySchema.safeParse(day).success) return null;
  return courses.length > 0 ? (
    <Card onPress={() => navigate('Vaccinations', { horseId })} className="gap-4">
      <ShowVerdicts courses={courses} day={day} horseName={name} />
    </Card>
  ) : (
    <Allowed to="manage" horseId={horseId}>
      <SettingsRow
        icon="ribbon-outline"
        label={t('vaccines.rules')}
        detail={t('vaccines.rulesOffer', { name })}
        onPress={() => navigate('CompetitionForm', { horseId })}
      />
    </Allowed>
  );
}
