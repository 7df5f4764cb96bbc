import { createGuide, type Guidance, type RouteToFollow } from '@licol/domain/rides/guidance';
import { isWorthRecording } from '@licol/domain/rides/track';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../device/location';
import type { Core } from '../core';
import { isAccurate, type Recorder } from './recorder';

const NOTICE_ID = 'off-route';

/** Tells a rider who follows a route how far is left, and when they leave it. */
export function createGuideStore({ devices, i18n }: Core, recorder: Recorder) {
  const state = createStore<{ guidance: Guidance | null }>(() => ({ guidance: null }));
  let guide: { route: RouteToFollow; locate: ReturnType<typeof createGuide>; fix?: Fix } | null = null;

  function warn(route: RouteToFollow) {
    devices.haptics.signal('warning');
    if (devices.system.isInFront()) return;
    // A locked iPhone vibrates for a notification and not for an app.
    const notice = {
      id: NOTICE_ID,
      title: i18n.t('rides:follow.left'),
      body: route.title,
      link: 'record-ride',
    };
    devices.notifications.show({ ...notice, channel: 'safety' }).catch(() => {});
  }

  recorder.state.subscribe(({ follow, lastFix, status }) => {
    if (follow !== (guide?.route ?? null)) {
      guide = follow && { route: follow, locate: createGuide(follow.lines) };
      state.setState({ guidance: null });
    }
    if (!guide || status !== 'recording' || !lastFix) return;
    if (!isAccurate(lastFix) || !isWorthRecording(guide.fix, lastFix)) return;
    const guidance = guide.locate((guide.fix = lastFix));
    if (guidance.isOff && !state.getState().guidance?.isOff) warn(guide.route);
    state.setState({ guidance });
  });

  return { state };
}
