import { dayOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { useTranslation } from 'react-i18next';
import { useHorseName } from '../../hooks/care/useHorses';
import { useShowVerdict } from '../../hooks/health/useVaccinations';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { Text } from '../kit';

function ShowWarning({ event, isNamed }: { event: CareEvent; isNamed: boolean }) {
  const { t } = useTranslation('health');
  const name = useHorseName(event.horseId);
  const verdict = useShowVerdict(event.horseId, dayOfEvent(event, useFormat().zone));
  if (!verdict || verdict === 'yes') return null;
  return (
    <Text variant="caption" color={verdict === 'no' ? 'danger' : 'warning'} style={{ fontWeight: '700' }}>
      {dotted(isNamed && name, t(`vaccines.verdicts.${verdict}`))}
    </Text>
  );
}

/** A line for each horse whose vaccinations may keep it out of the show. */
export function ShowWarnings({ events }: { events: readonly CareEvent[] }) {
  return events.map((event) => <ShowWarning key={event.id} event={event} isNamed={events.length > 1} />);
}
