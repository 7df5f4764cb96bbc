import { MINUTE, SECOND } from '@licol/domain/common/time';
import {
  createFallRule,
  createRateCheck,
  isTravelling,
  recentFixes,
  type MotionSample,
  type TimedFix,
} from '@licol/domain/safety/fallRule';
import { noop } from 'es-toolkit/function';
import { loggingFailure } from '../../utils/failureLog';
import type { Unsubscribe } from '../../utils/listeners';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import type { FallAlarm } from './fallAlarm';

const SILENCE = 2 * SECOND;
const NOTICE_ID = 'fall-watch-paused';
/** A killed app cannot say so. The notice is therefore always scheduled this far ahead, and put off while samples come. */
const KILLED_NOTICE_DELAY = MINUTE;
const PUT_OFF_EVERY = 20 * SECOND;

/** Runs the fall rule on the sensor until the returned function is called, and says whether enough samples come. */
export function watchSensor(
  { devices, i18n }: Pick<Core, 'devices' | 'i18n'>,
  fallAlarm: FallAlarm,
  onSampling: (isSampling: boolean) => void,
): Unsubscribe {
  const { clock, notifications, system } = devices;
  const isAndroid = system.os() === 'android';
  const hasFallen = createFallRule();
  const isFastEnough = createRateCheck();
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
    }).catch(loggingFailure('fallWatch.notify'));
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

  function take(sample: MotionSample) {
    if (hasFallen(sample, () => isTravelling(fixes, clock.now()))) void fallAlarm.begin();
    // Out of the front Android may stop them at any moment, and no timer would run to say so.
    if (!isFastEnough(sample) || (isAndroid && !system.isInFront())) return;
    sampledAt = clock.now();
    if (!isSampling) {
      onSampling((isSampling = true));
      check();
    }
    if (Math.abs(sampledAt - putOffAt) >= PUT_OFF_EVERY) {
      putOffAt = sampledAt;
      resetNotice(KILLED_NOTICE_DELAY);
    }
  }

  let stopSamples = devices.motion.watch(take);
  const subscriptions = [
    devices.location.onFixes((batch) => void (fixes = recentFixes([...fixes, ...batch], clock.now()))),
    system.onFrontChange((inFront) => {
      if (!isAndroid) return;
      // The library stops the sensor when the activity pauses, and for good when it is destroyed. Subscribing starts it.
      stopSamples();
      stopSamples = devices.motion.watch(take);
      if (!inFront) return pause();
      // It may be a new window, which knows nothing of the old one's lock.
      releaseScreen();
      releaseScreen = devices.keepScreenOn();
    }),
  ];

  return () => {
    for (const stop of [...subscriptions, stopSamples, cancelCheck, releaseScreen]) stop();
    resetNotice();
  };
}
