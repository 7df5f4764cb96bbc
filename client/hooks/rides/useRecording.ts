import { SECOND } from '@licol/domain/common/time';
import { chosenRoute, type RouteToFollow } from '@licol/domain/rides/guidance';
import { Duration } from 'luxon';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { elapsedMs, type RecorderState } from '../../stores/rides/recorder';
import { useNow } from '../useNow';
import { useStores } from '../useStores';

const NO_GPS_AFTER = 20 * SECOND;

export const useRecording = <Key extends keyof RecorderState>(key: Key) =>
  useStore(useStores().recorder.state, (state) => state[key]);

export const useGuidance = () => useStore(useStores().guide.state, ({ guidance }) => guidance);

/** Renewed each second. */
export function useLiveFigures() {
  const state = useStore(useStores().recorder.state);
  const now = useNow(SECOND);
  const isRecording = state.status === 'recording';
  const lacksGps = isRecording && now - Math.max(state.goodFixAt, state.resumedAt) > NO_GPS_AFTER;
  return {
    elapsed: Duration.fromMillis(elapsedMs(state, now)).toFormat('h:mm:ss'),
    distanceM: state.distanceM,
    speedKmh: isRecording && !lacksGps ? state.speedMps * 3.6 : 0,
    lacksGps,
  };
}

/** `asked` is the route that the screen was opened with. It is `waiting` while the ride under way has another. */
export function useRouteToFollow(asked?: RouteToFollow) {
  const { recorder } = useStores();
  const isIdle = useRecording('status') === 'idle';
  const followed = useRecording('follow');
  // Only a ride that is being recorded takes a new route unasked. One that is paused or stopped may be yesterday's.
  useEffect(() => {
    if (asked && recorder.state.getState().status === 'recording') void recorder.follow(asked);
  }, [asked, recorder]);
  return {
    route: isIdle ? asked : followed,
    waiting: !isIdle && asked !== chosenRoute(followed) ? asked : undefined,
    join: recorder.follow,
  };
}
