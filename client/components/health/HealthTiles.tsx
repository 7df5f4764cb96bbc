import { dayOfEvent } from '@licol/domain/care/careEvent';
import { phaseOn } from '@licol/domain/health/doses';
import { worstVerdict } from '@licol/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { useTreatments } from '../../hooks/health/useTreatments';
import { useVaccinations } from '../../hooks/health/useVaccinations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Tile } from '../kit';
import { VERDICT_LOOKS } from './looks';

export function HealthTiles({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const { given, courses } = useVaccinations(horseId);
  const treatments = useTreatments(horseId);
  const count = treatments.filter((treatment) => phaseOn(treatment, today) === 'current').length;
  const verdict = worstVerdict(courses.map(({ standing }) => standing));
  const last = given[0]
    ? t('vaccines.last', { day: format.day(dayOfEvent(given[0], format.zone)) })
    : t('vaccines.none');
  return (
    <>
      <Tile
        icon="needle"
        label={t('vaccines.title')}
        detail={verdict ? t(`vaccines.verdicts.${verdict}`) : last}
        tone={verdict && VERDICT_LOOKS[verdict].tone}
        onPress={() => navigation.navigate('Vaccinations', { horseId })}
      />
      <Tile
        icon="pill"
        label={t('treatments.tile')}
        detail={count > 0 ? t('treatments.current', { count }) : t('treatments.none')}
        tone={count > 0 ? 'info' : 'neutral'}
        onPress={() => navigation.navigate('Treatments', { horseId })}
      />
    </>
  );
}
