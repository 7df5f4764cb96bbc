import { useAlarmOnCard } from '../../hooks/safety/useAlarms';
import { usePocket } from '../../hooks/safety/useFallWatch';
import { useInbox } from '../../hooks/safety/useOverlay';
import { AlarmBar } from './AlarmBar';
import { BackByCard } from './BackByCard';
import { CountdownCard } from './CountdownCard';
import { InboxCard } from './InboxCard';
import { OutcomeCard } from './OutcomeCard';
import { PocketCover } from './PocketCover';
import { TapShield } from './TapShield';

/** The one thing, if any, that matters more than the screen underneath. */
export function SafetyOverlay() {
  const alarm = useAlarmOnCard();
  const { notice, dismiss } = useInbox();
  const { inPocket, uncover } = usePocket();
  // Cloth would press a card's buttons, so only a fall takes the pocket screen's place.
  const mayShow = ({ kind }: { kind: string }) => !inPocket || kind === 'fall';

  function topmost() {
    if (alarm && mayShow(alarm)) {
      const Card =
        alarm.phase === 'countdown' ? { fall: CountdownCard, late: BackByCard }[alarm.kind] : OutcomeCard;
      return <Card key={`${alarm.id} ${alarm.phase}`} alarm={alarm} />;
    }
    if (notice && mayShow(notice))
      return <InboxCard key={notice.id} notice={notice} onClose={() => dismiss(notice.id)} />;
    if (inPocket) return <PocketCover key="pocket" hidesCard={!!(alarm ?? notice)} onUnlock={uncover} />;
    return <AlarmBar key="bar" />;
  }

  const shown = topmost();
  return (
    <>
      {shown}
      <TapShield scene={String(shown.key)} />
    </>
  );
}
