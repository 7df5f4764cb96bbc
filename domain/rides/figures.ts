import { sumBy } from 'es-toolkit/math';
import { lineLengthM, toPosition } from '../common/geo';
import { bilingual } from '../common/language';
import { InvalidInput } from '../common/validation';
import { isTimed, secondsBetween, type Line } from './track';
import { createTrackFilter } from './trackFilter';

export const MIN_RIDE_M = 100;
const MAX_RIDE_KM = 3000;
/** GPS heights wander by several metres, so a smaller rise or dip is not a hill. */
const HILL_M = 8;

/** What a route was made for, and its usual pace in km/h. */
const PACES = { horse: 6, walking: 4, cycling: 12, unstated: 5 };
export type Activity = keyof typeof PACES;

const TOO_SHORT = bilingual(
  `There is no line of at least ${MIN_RIDE_M} m to make a ride from.`,
  `Il n’y a aucun tracé d’au moins ${MIN_RIDE_M}\u00a0m pour créer une balade.`,
);
const TOO_LONG = bilingual(
  `A ride is at most ${MAX_RIDE_KM} km long.`,
  `Une balade mesure ${MAX_RIDE_KM}\u00a0km au plus.`,
);

export interface Figures {
  distanceM: number;
  durationS: number;
  /** True when some of the time was worked out and not measured. */
  durationEstimated: boolean;
  elevationGainM: number | null;
}

export interface Measures extends Figures {
  lines: Line[];
  /** The very first and last fix. Standing in the yard before a pause leaves no line, but the yard is still secret. */
  ends: Line;
}

export const lengthOf = (line: Line) => lineLengthM(line.map(toPosition));

function climbOf(heights: number[]): number {
  let climb = 0;
  let rising = false;
  let extreme = heights[0]!;
  for (const height of heights) {
    const change = height - extreme;
    const goesOn: boolean = rising === change > 0;
    if (!goesOn && Math.abs(change) < HILL_M) continue;
    rising = change > 0;
    climb += Math.max(0, change);
    extreme = height;
  }
  return climb;
}

const hasTimes = (line: Line) => isTimed(line[0]!) && isTimed(line.at(-1)!);

/** The one rule for a ride's line and figures, on the phone and on the server. */
export function measureRide(segments: Line[], activity: Activity = 'horse'): Measures {
  const filter = createTrackFilter();
  for (const segment of segments) {
    segment.forEach(filter.add);
    filter.pause();
  }
  const distanceM = Math.round(filter.distanceM());
  if (distanceM < MIN_RIDE_M) throw new InvalidInput(TOO_SHORT);
  if (distanceM > MAX_RIDE_KM * 1000) throw new InvalidInput(TOO_LONG);

  const lines = filter.lines();
  const heights = lines.map((line) => line.map(({ ele }) => ele).filter((ele) => typeof ele === 'number'));
  const secondsOf = (line: Line) =>
    hasTimes(line)
      ? Math.max(0, secondsBetween(line[0]!, line.at(-1)!))
      : (lengthOf(line) * 3.6) / PACES[activity];
  const fixes = segments.flat();
  return {
    lines,
    ends: [fixes[0]!, fixes.at(-1)!],
    distanceM,
    durationS: Math.round(sumBy(lines, secondsOf)),
    durationEstimated: !lines.every(hasTimes),
    elevationGainM: heights.some(({ length }) => length > 0) ? Math.round(sumBy(heights, climbOf)) : null,
  };
}
