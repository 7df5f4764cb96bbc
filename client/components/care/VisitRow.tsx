import { dayOfEvent, kindOf } from '@licol/domain/care/careEvent';
import { totalCost, type Visit } from '@licol/domain/care/visit';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useCareActions } from '../../hooks/care/useCareActions';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useEventStanding } from '../../hooks/care/useEventStanding';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { SignedBy } from '../sharing/SignedBy';
import { CareRow, DoneAction } from './CareRow';
import { CARE_ICONS } from './icons';
import { ShowWarnings } from './ShowWarnings';

/** `ofHorse` is for a horse's own page, where the row names the practitioner in place of the horses. */
export const VisitRow = memo(function VisitRow({
  visit: { lead, events },
  ofHorse,
}: {
  visit: Visit;
  ofHorse?: boolean;
}) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const words = useCareWords();
  const { markDone } = useCareActions();
  const { standing, tone, label } = useEventStanding(lead);
  const { has } = useAccess(lead.horseId);
  const title = words.name(lead);
  const horses = words.horses(events.map(({ horseId }) => horseId));
  const isAhead = standing === 'today' || standing === 'planned';
  const cost = standing === 'done' ? totalCost(events) : null;

  return (
    <CareRow
      icon={CARE_ICONS[kindOf(lead)]}
      title={title}
      detail={
        ofHorse
          ? dotted(words.diseases(lead.diseases) || lead.product, words.eggs(lead), lead.practitionerName)
          : horses
      }
      status={isAhead ? words.moment(lead) : dotted(words.day(lead), standing !== 'done' && label)}
      tone={standing === 'done' ? 'neutral' : tone}
      note={
        standing === 'done' ? (
          <SignedBy records={[lead]} day={dayOfEvent(lead, format.zone)} />
        ) : (
          isAhead && lead.subtype === 'show' && <ShowWarnings events={events} />
        )
      }
      figure={cost && format.money(cost)}
      onPress={() => navigation.navigate('CareEvent', { eventId: lead.id })}
    >
      {(standing === 'today' || standing === 'unconfirmed') && has('log') && (
        <DoneAction subject={dotted(title, horses)} main={!isAhead} onPress={() => markDone(lead)} />
      )}
    </CareRow>
  );
}, isEqual);
