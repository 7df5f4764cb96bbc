import { SECOND } from '@licol/domain/common/time';
import { delay } from 'es-toolkit/promise';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useStores } from '../useStores';

const TELL_SERVER_WITHIN = 5 * SECOND;

/**
 * Returns what to await before signing out. It ends the live link and the Back by time, and resolves to false if the
 * rider, told what the server would go on doing, chooses to stay.
 */
export function useLeaveSafely() {
  const { t } = useTranslation('safety');
  const { alarms, backBy, liveShare, outbox } = useStores();
  const { confirm } = useFeedback();
  const format = useFormat();

  const agrees = (body: string) =>
    confirm({
      icon: 'warning',
      title: t('signOut.title'),
      body,
      label: t('signOut.anyway'),
      destructive: true,
    });

  return async () => {
    if (alarms.standing().length > 0 && !(await agrees(t('signOut.standing')))) return false;
    await Promise.all([alarms.pending('late') && backBy.turnOff(), liveShare.stop()]);

    function warnings() {
      const link = liveShare.stillWorking();
      return [
        link && t('signOut.link', { time: format.time(link.endsAt) }),
        alarms.isCancelUnsent() && t('signOut.alert'),
      ]
        .filter(Boolean)
        .join(' ');
    }
    // The question below says it, so no card needs to come up over it.
    for (const { id, showAt } of alarms.list())
      if (showAt) void alarms.amend(id, { display: 'bar', showAt: undefined });
    if (warnings())
      await Promise.race([
        Promise.all([outbox.wakeLane('alerts'), outbox.wakeLane('safety')]),
        delay(TELL_SERVER_WITHIN),
      ]);
    return !warnings() || agrees(warnings());
  };
}
