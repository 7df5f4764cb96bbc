import { createGuide, type Guidance, type Progress, type RouteToFollow } from '@licol/domain/rides/guidance';
import { isWorthRecording } from '@licol/domain/rides/track';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../device/location';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { isAccurate, type Recorder } from './recorder';

const NOTICE_ID = 'off-route';
const PROGRESS_KEY = 'rides.progress';
const SAVED_EVERY_M = 100;

/** Kept so that an app restarted in mid-ride still knows where a loop was joined, and which way it is ridden. */
interface SavedProgress {
  outing: string;
  progress: Progress;
}

/** Tells a rider who follows a route how far is left, and when they leave it. */
export async function createGuideStore(
  { devices, i18n, saved }: Pick<Core, 'devices' | 'i18n' | 'saved'>,
  recorder: Recorder,
) {
  let kept = await saved.read<SavedProgress>(PROGRESS_KEY);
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
    devices.notifications.show({ ...notice, channel: 'safety' }).catch(loggingFailure('guide.warn'));
  }

  recorder.state.subscribe(({ follow, lastFix, status, rideId }) => {
    const outing = `${rideId} ${follow?.title} ${follow?.lines[0]?.[0]}`;
    const before = kept?.outing === outing ? kept.progress : null;
    if (follow !== (guide?.route ?? null)) {
      guide = follow && { route: follow, locate: createGuide(follow, before) };
      state.setState({ guidance: null });
    }
    if (!guide || status !== 'recording' || !lastFix) return;
    if (!isAccurate(lastFix) || !isWorthRecording(guide.fix, lastFix)) return;
    const guidance = guide.locate((guide.fix = lastFix));
    if (guidance.isOff && !state.getState().guidance?.isOff) warn(guide.route);
    state.setState({ guidance });
    // A way home needs none, and must leave that of the route which it set aside.
    const progress = !guide.route.homeward && guidance.progress;
    if (!progress || (before && Math.abs(progress.alongM - before.alongM) < SAVED_EVERY_M)) return;
    saved.write(PROGRESS_KEY, (kept = { outing, progress })).catch(loggingFailure('guide.save'));
  });

  return { state };
}
