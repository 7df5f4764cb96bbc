import { MINUTE, SECOND } from '@licol/domain/common/time';
import { createFallRule, isTravelling, recentFixes, type TimedFix } from '@licol/domain/safety/fallRule';
import { noop } from 'es-toolkit/function';
import type { Unsubscribe } from '../../utils/listeners';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import type { FallAlarm } from './fallAlarm';

const SILENCE = 2 * SECOND;
const NOTICE_ID = 'fall-watch-paused';
/** A killed app cannot say so. The notice is therefore always scheduled this far ahead, and put off while samples come. */
const LAST_WORD = MINUTE;
const PUT_OFF_EVERY = 20 * SECOND;

/** Runs the fall rule on the sensor until the returned function is called, and says when samples start and stop. */
export function watchSensor(
  { devices, i18n }: Core,
  fallAlarm: FallAlarm,
  onSampling: (isSampling: boolean) => void,
): Unsubscribe {
  const { clock, notifications, system } = devices;
  const isAndroid = system.os() === 'android';
  const hasFallen = createFallRule();
  const inTurn = oneAtATime();
  let fixes: TimedFix[] = [];
  let isSampling: boolean | undefined;
  let sampledAt = clock.now();
  let putOffAt = -Infinity;
  let cancelCheck = clock.at(sampledAt + SILENCE, check);
  let releaseScreen = isAndroid ? devices.keepScreenOn() : noop;

  /** Takes the notice away, and shows it again `delay` from now if one is given. */
  function resetNotice(delay?: number) {
    const notice = {
      id: NOTICE_ID,
      channel: 'safety',
      title: i18n.t('safety:notification.paused.title'),
      body: i18n.t('safety:notification.paused.body'),
    } as const;
    inTurn(async () => {
      await notifications.cancel(NOTICE_ID);
      if (delay) await notifications.schedule({ ...notice, at: clock.now() + delay });
      else if (delay === 0) await notifications.show(notice);
    }).catch(noop);
  }

  function pause() {
    if (isSampling === false) return;
    onSampling((isSampling = false));
    cancelCheck();
    putOffAt = -Infinity;
    // The SMS composer and the call to 112 take the app from the front. That is no time for one more notification.
    resetNotice(fallAlarm.isUnderWay() ? undefined : 0);
  }

  function check() {
    cancelCheck();
    if (clock.now() - sampledAt >= SILENCE) pause();
    else cancelCheck = clock.at(sampledAt + SILENCE, check);
  }

  const subscriptions = [
    devices.motion.watch((sample) => {
      // One that was already on its way when the app left the front must not take the notice back.
      if (isAndroid && !system.isInFront()) return;
      sampledAt = clock.now();
      if (!isSampling) {
        onSampling((isSampling = true));
        check();
      }
      if (Math.abs(sampledAt - putOffAt) >= PUT_OFF_EVERY) {
        putOffAt = sampledAt;
        resetNotice(LAST_WORD);
      }
      if (hasFallen(sample, () => isTravelling(fixes, sampledAt))) void fallAlarm.begin();
    }),
    devices.location.onFixes((batch) => void (fixes = recentFixes([...fixes, ...batch], clock.now()))),
    system.onFrontChange((inFront) => {
      if (!isAndroid) return;
      // Timers stop along with the samples, so waiting for the silence would be waiting for ever.
      if (!inFront) return pause();
      // It may be a new window, which knows nothing of the old one's lock.
      releaseScreen();
      releaseScreen = devices.keepScreenOn();
    }),
  ];

  return () => {
    for (const stop of [...subscriptions, cancelCheck, releaseScreen]) stop();
    resetNotice();
  };
}
