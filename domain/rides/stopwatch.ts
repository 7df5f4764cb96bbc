import { haversineM } from '../common/geo';
import { isTimed, secondsBetween, type TrackPoint } from './track';

/** A longer gap between two fixes is a night's rest, or a clock that was set. */
const LONGEST_GAP_S = 6 * 3600;
const OUT_OF_ORDER_S = 60;

/** The measured time along one unbroken line, and the distance for which there is none. */
export function startStopwatch(first: TrackPoint) {
  let last = first;
  let lastTimed = isTimed(first) ? first : undefined;
  let startedAt = first.at ?? null;
  let seconds = 0;
  let untimedM = 0;
  let sinceTimedM = 0;

  return {
    add(point: TrackPoint) {
      const gapS = lastTimed && isTimed(point) ? secondsBetween(lastTimed, point) : NaN;
      if (gapS >= -OUT_OF_ORDER_S && gapS <= LONGEST_GAP_S) {
        seconds += gapS;
        sinceTimedM = 0;
      } else sinceTimedM += haversineM(last, point);
      last = point;
      if (!isTimed(point)) return;
      untimedM += sinceTimedM;
      sinceTimedM = 0;
      lastTimed = point;
      startedAt ??= point.at!;
    },
    read: () => ({ startedAt, seconds: Math.max(0, seconds), untimedM: untimedM + sinceTimedM }),
  };
}
