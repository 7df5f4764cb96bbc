import { useCurrentAlarm } from '../../hooks/safety/useFallAlarm';
import { usePocket } from '../../hooks/safety/useFallWatch';
import { useInbox } from '../../hooks/safety/useOverlay';
import { CountdownCard } from './CountdownCard';
import { InboxCard } from './InboxCard';
import { OutcomeCard } from './OutcomeCard';
import { PocketCover } from './PocketCover';

/** The one thing, if any, that matters more than the screen underneath. */
export function SafetyOverlay() {
  const alarm = useCurrentAlarm();
  const { notice, dismiss } = useInbox();
  const { inPocket, uncover } = usePocket();

  if (alarm?.phase === 'countdown') return <CountdownCard alarm={alarm} />;
  if (alarm) return <OutcomeCard alarm={alarm} />;
  if (notice && (!inPocket || notice.kind === 'fall'))
    return <InboxCard notice={notice} onClose={() => dismiss(notice.id)} />;
  return inPocket ? <PocketCover onUnlock={uncover} /> : null;
}
