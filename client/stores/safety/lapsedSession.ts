import { once } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import type { Recorder } from '../rides/recorder';
import type { Alarms } from './alarms';
import type { FallAlarm } from './fallAlarm';

const NOTICE_ID = 'lapsed-session';

/**
 * Signing out on a 401 would end the recording and the fall detection in the rider's pocket, or take a countdown and
 * its SMS off the screen. So the ride goes on as it would with no signal, and the rider is told.
 */
export function createLapsedSession(
  { devices, i18n }: Pick<Core, 'devices' | 'i18n'>,
  recorder: Recorder,
  alarms: Alarms,
  fallAlarm: FallAlarm,
) {
  const state = createStore<{ warning: 'lapsed' | 'lapsedWithBackBy' | null }>(() => ({ warning: null }));
  const isNeeded = () => recorder.state.getState().status === 'recording' || fallAlarm.isUnderWay();

  function tell() {
    const warning = alarms.pending('late') ? 'lapsedWithBackBy' : 'lapsed';
    state.setState({ warning });
    const words = i18n.t(`safety:notification.${warning}`, { returnObjects: true });
    devices.notifications
      .show({ id: NOTICE_ID, channel: 'safety', ...words })
      .catch(loggingFailure('lapsedSession.notify'));
  }

  async function waitForRider() {
    if (!isNeeded()) return;
    tell();
    await new Promise<void>((resolve) => {
      for (const source of [recorder, alarms]) source.state.subscribe(() => isNeeded() || resolve());
    });
    devices.notifications.cancel(NOTICE_ID).catch(loggingFailure('lapsedSession.notify'));
  }

  return { state, waitForRider: once(waitForRider) };
}
