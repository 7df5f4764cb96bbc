import { totalCost, type Visit } from '@licol/domain/care/visit';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareActions } from '../../hooks/care/useCareActions';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useEventStanding } from '../../hooks/care/useEventStanding';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { CareRow, DoneAction } from './CareRow';
import { CARE_ICONS } from './icons';

/** `ofHorse` is for a horse's own page, where the row names the practitioner in place of the horses. */
export const VisitRow = memo(function VisitRow({
  visit: { lead, events },
  ofHorse,
}: {
  visit: Visit;
  ofHorse?: boolean;
}) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const words = useCareWords();
  const { finishVisit } = useCareActions();
  const { standing, tone, label } = useEventStanding(lead);
  const title = t(`types.${lead.type}`);
  const horses = words.horses(events.map(({ horseId }) => horseId));
  const isAhead = standing === 'today' || standing === 'planned';
  const cost = standing === 'done' ? totalCost(events) : null;

  return (
    <CareRow
      icon={CARE_ICONS[lead.type]}
      title={title}
      detail={ofHorse ? dotted(words.diseases(lead.diseases), lead.practitionerName) : horses}
      status={
        isAhead
          ? words.moment(lead.scheduledAt)
          : dotted(words.day(lead.scheduledAt), standing !== 'done' && label)
      }
      tone={standing === 'done' ? 'neutral' : tone}
      figure={cost && format.money(cost)}
      onPress={() => navigation.navigate('CareEvent', { eventId: lead.id })}
    >
      {(standing === 'today' || standing === 'unconfirmed') && (
        <DoneAction subject={dotted(title, horses)} main={!isAhead} onPress={() => finishVisit(lead)} />
      )}
    </CareRow>
  );
}, isEqual);
