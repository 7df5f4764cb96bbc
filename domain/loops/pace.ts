import { clamp, median, round } from 'es-toolkit/math';
import { FASTEST_PACE, SLOWEST_PACE } from '../routing/query';
import type { LoopMode } from './loop';

/** In km/h on the level. */
export const WALKING_PACE: Record<LoopMode, number> = { horse: 6, foot: 4 };
/** Naismith's rule: an hour for 600 m. */
const SECONDS_PER_METRE_CLIMBED = 6;

const RIDES_FOR_A_PACE = { least: 3, most: 10 };
const SHORTEST_TELLING_RIDE_M = 2000;

export const timeAtWalkS = (distanceM: number, mode: LoopMode, pace = WALKING_PACE[mode]) =>
  Math.round((3.6 * distanceM) / pace);

export const distanceAtWalkM = (minutes: number, mode: LoopMode, pace = WALKING_PACE[mode]) =>
  Math.round((minutes / 60) * pace * 1000);

export const climbingTimeS = (ascentM?: number | null) => (ascentM ?? 0) * SECONDS_PER_METRE_CLIMBED;

/** The pace on the level of a rider's latest rides, given newest first. Null until there are enough of them. */
export function ownPace(
  rides: { distanceM: number; durationS: number; elevationGainM?: number | null }[],
): number | null {
  const paces = rides
    .filter(({ distanceM, durationS }) => distanceM >= SHORTEST_TELLING_RIDE_M && durationS > 0)
    .slice(0, RIDES_FOR_A_PACE.most)
    .map(({ distanceM, durationS, elevationGainM }) => {
      const levelS = Math.max(durationS - climbingTimeS(elevationGainM), durationS / 2);
      return (3.6 * distanceM) / levelS;
    });
  return paces.length < RIDES_FOR_A_PACE.least
    ? null
    : round(clamp(median(paces), SLOWEST_PACE, FASTEST_PACE), 1);
}
