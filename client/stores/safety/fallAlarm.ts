import { MINUTE, SECOND, toInstant } from '@licol/domain/common/time';
import { cancelled, isStanding, mostUrgent, raised } from '@licol/domain/safety/alarm';
import { COUNTDOWN_S } from '@licol/domain/safety/alert';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import type { Recorder } from '../rides/recorder';
import type { Alarms } from './alarms';
import type { LiveShare } from './liveShare';
import { onRideEnd } from './rideEnd';

const STALE_FIX = MINUTE;
/** A rider on the ground who drops the phone has not fallen again. */
const SAME_FALL_WITHIN = 5 * MINUTE;

export type FallAlarm = ReturnType<typeof createFallAlarm>;

export function createFallAlarm(
  { devices, onStop }: Pick<Core, 'devices' | 'onStop'>,
  recorder: Recorder,
  alarms: Alarms,
  liveShare: LiveShare,
) {
  const { clock } = devices;

  async function locate(id: string) {
    const fix = await devices.location.current();
    const alarm = alarms.list().find((each) => each.id === id);
    if (fix && alarm) await alarms.report({ ...alarm, lat: fix.lat, lng: fix.lng });
  }

  function onScreen() {
    const alarm = alarms.onCard();
    return alarm?.kind === 'fall' && alarm.phase !== 'cancelled' ? alarm : null;
  }

  const showStanding = () => alarms.bringBack(mostUrgent(alarms.standing()));
  // A rider who ends the ride is probably well, and should get the chance to say so.
  onStop(onRideEnd(recorder, showStanding));

  return {
    isUnderWay: () => !!onScreen(),

    async begin() {
      const shown = onScreen();
      if (shown && (!isStanding(shown) || clock.now() - shown.deadline < SAME_FALL_WITHIN)) return;
      const id = devices.system.newId();
      const { lastFix } = recorder.state.getState();
      await alarms.report({
        ...liveShare.linkForAlert(),
        id,
        kind: 'fall',
        phase: 'countdown',
        detectedAt: toInstant(clock.now()),
        deadline: clock.now() + COUNTDOWN_S * SECOND,
        lat: lastFix?.lat ?? null,
        lng: lastFix?.lng ?? null,
        composer: null,
        textedTo: [],
        answer: null,
        display: 'card',
      });
      if (!lastFix || clock.now() - lastFix.at > STALE_FIX) locate(id).catch(loggingFailure('fall.locate'));
    },

    async raise() {
      const alarm = alarms.pending('fall');
      if (alarm) await alarms.report(raised(alarm, clock.now()));
    },

    /** I'm OK. It answers a countdown alone: an earlier alert comes back, to be cleared by a tap of its own. */
    async cancel() {
      const alarm = alarms.pending('fall');
      if (!alarm) return alarms.giveAllClear();
      const quietly = alarms.standing().length > 0;
      await Promise.all([alarms.report(cancelled(alarm, clock.now(), { quietly })), showStanding()]);
    },
  };
}
