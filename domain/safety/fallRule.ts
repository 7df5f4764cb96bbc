import { meanBy } from 'es-toolkit/math';
import { haversineM, type LatLng } from '../common/geo';
import { SECOND } from '../common/time';

const SPIKE_G = 3;
const SETTLING = 5 * SECOND;
const STILLNESS = 10 * SECOND;
/** A walking horse stays under this too, so the fixes get a say. */
const QUIET_G = 0.3;
const MOTIONLESS_G = 0.15;
const LONGEST_GAP = SECOND;
const SLOWEST_HZ = 20;
const RATE_OVER = 2 * SECOND;

const FRESH_FIX = 5 * SECOND;
const SHORTEST_TRAVEL = 5 * SECOND;
const SLOWEST_WALK_M_PER_S = 0.7;
const GPS_JUMP_M_PER_S = 60 / 3.6;

/** In g, gravity included. `at` is in milliseconds on the sensor's own clock. */
export interface MotionSample {
  at: number;
  x: number;
  y: number;
  z: number;
}

export interface TimedFix extends LatLng {
  at: number;
  accuracyM: number | null;
}

/** The fixes that `isTravelling` looks at. */
export const recentFixes = (fixes: readonly TimedFix[], now: number) =>
  fixes.filter(({ at }) => now - at <= STILLNESS);

/** False whenever the fixes leave a doubt, since true silences an alarm. */
export function isTravelling(fixes: readonly TimedFix[], now: number): boolean {
  const recent = recentFixes(fixes, now);
  const [first, last] = [recent[0], recent.at(-1)];
  if (!first || !last || now - last.at > FRESH_FIX || last.at - first.at < SHORTEST_TRAVEL) return false;
  const metres = haversineM(first, last);
  const speed = metres / ((last.at - first.at) / SECOND);
  const driftM = Math.max(first.accuracyM ?? 0, last.accuracyM ?? 0);
  return metres > driftM && speed >= SLOWEST_WALK_M_PER_S && speed <= GPS_JUMP_M_PER_S;
}

/** Returns a function to give each sample to, in order. It answers true once for each fall. */
export function createFallRule() {
  let spikeAt = -Infinity;
  let sinceSpike: { at: number; g: number }[] = [];

  return ({ at, x, y, z }: MotionSample, travelling: () => boolean): boolean => {
    const g = Math.hypot(x, y, z);
    if (g > SPIKE_G) {
      spikeAt = at;
      sinceSpike = [];
      return false;
    }
    if (at - spikeAt > SETTLING + STILLNESS + LONGEST_GAP) return false;

    if (at - (sinceSpike.at(-1)?.at ?? at) > LONGEST_GAP) sinceSpike = [];
    sinceSpike.push({ at, g });
    while (sinceSpike[1] && at - sinceSpike[1].at >= STILLNESS) sinceSpike.shift();
    const restingFrom = sinceSpike[0]!.at;
    if (at - restingFrom < STILLNESS || restingFrom - spikeAt > SETTLING) return false;

    const mean = meanBy(sinceSpike, (sample) => sample.g);
    const deviation = Math.sqrt(meanBy(sinceSpike, (sample) => (sample.g - mean) ** 2));
    const hasFallen = deviation < MOTIONLESS_G || (deviation < QUIET_G && !travelling());
    if (hasFallen) spikeAt = -Infinity;
    return hasFallen;
  };
}

/** Returns a function to give each sample to. It answers whether they come often enough to catch an impact. */
export function createRateCheck() {
  const times: number[] = [];
  const needed = (SLOWEST_HZ * RATE_OVER) / SECOND;
  return ({ at }: MotionSample) => times.push(at) > needed && at - times.shift()! <= RATE_OVER;
}
