import { SECOND } from '@licol/domain/common/time';
import { Duration } from 'luxon';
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
