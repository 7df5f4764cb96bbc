import { mostUrgent, needsPositions, type Alarm } from '@licol/domain/safety/alarm';
import { loggingFailure } from '../../utils/failureLog';
import type { Unsubscribe } from '../../utils/listeners';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import type { Alarms } from './alarms';
import type { FallAlarm } from './fallAlarm';

const NOTICE = { id: 'fall-alarm', channel: 'safety' } as const;
const IM_OK = 'im-ok';

/** Makes the siren and the notification follow the most urgent fall. */
export function signalFalls(
  { devices, i18n, onStop }: Pick<Core, 'devices' | 'i18n' | 'onStop'>,
  alarms: Alarms,
  fallAlarm: FallAlarm,
) {
  const { notifications, system } = devices;
  const inTurn = oneAtATime();
  const mostUrgentFall = () =>
    mostUrgent(alarms.list().filter((alarm) => alarm.kind === 'fall' && needsPositions(alarm)));
  let announced = mostUrgentFall();
  let stopSiren: Unsubscribe | undefined;

  function notify(alarm: Alarm | null) {
    if (!alarm) return notifications.cancel(NOTICE.id);
    const isCounting = alarm.phase === 'countdown';
    // Notifee sends a button through an activity, which a locked Android phone will not start.
    const countdown = system.os() === 'android' ? 'countdownLocked' : 'countdown';
    return notifications.show({
      ...NOTICE,
      ...i18n.t(`safety:notification.${isCounting ? countdown : 'raised'}`, { returnObjects: true }),
      wakesScreen: isCounting,
      actions: [{ id: IM_OK, title: i18n.t('safety:alarm.imOk'), ...(!isCounting && { opensApp: true }) }],
    });
  }

  function announce(alarm: Alarm | null) {
    stopSiren?.();
    stopSiren = alarm?.phase === 'countdown' ? devices.soundAlarm() : undefined;
    if (stopSiren) devices.haptics.signal('error');
    inTurn(() => notify(alarm)).catch(loggingFailure('fall.notify'));
  }

  function follow() {
    const [before, alarm] = [announced, (announced = mostUrgentFall())];
    const cameBackUnseen = alarm?.display === 'card' && before?.display === 'bar' && !system.isInFront();
    if (alarm?.phase !== before?.phase || cameBackUnseen) announce(alarm);
  }

  const wasSeenRaised = announced?.phase === 'raised' && announced.composer !== 'waiting';
  if (!wasSeenRaised) announce(announced);
  onStop(alarms.state.subscribe(follow));
  onStop(notifications.onResponse(({ actionId }) => actionId === IM_OK && fallAlarm.cancel()));
  onStop(() => stopSiren?.());
}
