import { noop, once } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import type { FallAlarm } from './fallAlarm';

const NOTICE_ID = 'lapsed-session';

/**
 * Signing out on a 401 would end the recording and the fall detection in the rider's pocket, or take a countdown and
 * its SMS off the screen. So the ride goes on as it would with no signal, and the rider is told.
 */
export function createLapsedSession({ devices, i18n }: Core, { recorder }: RideStores, fallAlarm: FallAlarm) {
  const state = createStore(() => ({ hasLapsed: false }));
  const isNeeded = () => recorder.state.getState().status === 'recording' || fallAlarm.isUnderWay();

  function tell() {
    state.setState({ hasLapsed: true });
    const words = i18n.t('safety:notification.lapsed', { returnObjects: true });
    devices.notifications.show({ id: NOTICE_ID, channel: 'safety', ...words }).catch(noop);
  }

  async function waitForRider() {
    if (!isNeeded()) return;
    tell();
    await new Promise<void>((resolve) => {
      for (const source of [recorder, fallAlarm]) source.state.subscribe(() => isNeeded() || resolve());
    });
    devices.notifications.cancel(NOTICE_ID).catch(noop);
  }

  return { state, waitForRider: once(waitForRider) };
}
