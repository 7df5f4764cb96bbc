import { haversineM } from '../common/geo';
import { isTimed, type TrackPoint } from './track';

/** GPS heights wander by several metres, so a smaller rise or dip is not a hill. */
const HILL_M = 8;
/** A change of this much more than the ground covered is the receiver's, and not the land's. */
const GLITCH_M = 12;
/** Heights are compared only this far apart, so that a halt or an arena climbs nothing. */
const SAMPLE_M = 50;

/** Adds up the rises along one unbroken line. */
export function createClimb() {
  let previous: TrackPoint | undefined;
  let sampled: TrackPoint | undefined;
  let height = 0;
  let hill = { climbM: 0, isRising: false, extreme: 0 };

  function hillNow() {
    const change = height - hill.extreme;
    if (hill.isRising !== change > 0 && Math.abs(change) < HILL_M) return hill;
    return { climbM: hill.climbM + Math.max(0, change), isRising: change > 0, extreme: height };
  }

  return {
    add(point: TrackPoint) {
      if (typeof point.ele !== 'number') return;
      const change = point.ele - (previous?.ele ?? point.ele);
      if (Math.abs(change) <= GLITCH_M || Math.abs(change) <= GLITCH_M + haversineM(previous!, point))
        height += change;
      previous = point;
      if (sampled && isTimed(point) && haversineM(sampled, point) < SAMPLE_M) return;
      sampled = point;
      hill = hillNow();
    },
    /** Null without heights. */
    metres: () => (previous ? hillNow().climbM : null),
  };
}

export function climbOf(line: TrackPoint[]) {
  const climb = createClimb();
  line.forEach(climb.add);
  return climb.metres();
}
