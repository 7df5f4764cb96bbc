import { bilingual } from '../common/language';
import { InvalidInput } from '../common/validation';
import { isTimed, type Line, type TrackPoint } from './track';
import { createTrackFilter } from './trackFilter';

export const MIN_RIDE_M = 100;
const MAX_RIDE_KM = 3000;

/** What a route was made for. */
export const ACTIVITIES = ['horse', 'walking', 'cycling', 'unstated'] as const;
export type Activity = (typeof ACTIVITIES)[number];
const PACES_KMH: Record<Activity, number> = { horse: 6, walking: 4, cycling: 12, unstated: 5 };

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
  /** Null when no part of it has times. */
  startedAt: number | null;
}

/** Some recorders write the whole outing so far into each new segment. */
function withoutRepeats(segments: Line[]): Line[] {
  if (segments.length < 2) return segments;
  const earlier = new Map<TrackPoint['at'], TrackPoint>();
  const isNew = ({ at, lat, lng }: TrackPoint) =>
    earlier.get(at)?.lat !== lat || earlier.get(at)?.lng !== lng;
  return segments.map((segment) => {
    const firstNew = segment.findIndex(isNew);
    for (const point of segment) if (isTimed(point)) earlier.set(point.at, point);
    return firstNew < 0 ? [] : segment.slice(Math.max(0, firstNew - 1));
  });
}

/** The one rule for a ride's line and figures, on the phone and on the server. */
export function measureTrack(segments: Line[], activity: Activity = 'horse'): Measures {
  const filter = createTrackFilter();
  for (const segment of withoutRepeats(segments)) {
    segment.forEach(filter.add);
    filter.pause();
  }
  const { distanceM, seconds, untimedM, startedAt, climbM } = filter.totals;
  const filled = segments.filter(({ length }) => length > 0);
  return {
    lines: filter.lines(),
    ends: [filled[0]?.[0], filled.at(-1)?.at(-1)] as Line,
    startedAt,
    distanceM: Math.round(distanceM),
    durationS: Math.round(seconds + (untimedM * 3.6) / PACES_KMH[activity]),
    durationEstimated: untimedM > 0,
    elevationGainM: climbM === null ? null : Math.round(climbM),
  };
}

/** The same, for a track that must be long enough and short enough to be a ride. */
export function measureRide(segments: Line[], activity?: Activity): Measures {
  const measures = measureTrack(segments, activity);
  if (measures.distanceM < MIN_RIDE_M) throw new InvalidInput(TOO_SHORT);
  if (measures.distanceM > MAX_RIDE_KM * 1000) throw new InvalidInput(TOO_LONG);
  return measures;
}
