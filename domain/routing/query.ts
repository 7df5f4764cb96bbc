import { z } from 'zod';
import { day, decimal, latitude, longitude, whole } from '../common/fields';
import type { LatLng } from '../common/geo';
import { bilingual } from '../common/language';
import type { Day } from '../common/time';
import { TRAVEL_MODES, type TravelMode } from '../paths/way';
import type { Waypoint } from './route';

export const MAX_AVOIDED_WAYS = 300;
export const MAX_BLOCKED_SPOTS = 200;
export const MAX_WAYPOINTS = 100;
/** From one point to the next, as the crow flies. */
export const MAX_LEG_M = 30_000;
export const MAX_ROUTE_M = 160_000;
/** How far a drawn point is moved to reach a way. */
export const SNAP_M = 300;
/** How far from the asked point a loop or a way home may begin. */
export const MAX_APPROACH_M = 1_000;
export const SLOWEST_PACE = 2;
export const FASTEST_PACE = 20;

/** Who rides, and when. */
export interface RideRules {
  mode: TravelMode;
  day: Day;
  /** Ids of ways to keep off. */
  avoid?: number[];
  /** Spots that cannot be passed, such as a fallen tree. */
  blocked?: LatLng[];
  /** In km/h on the level. */
  pace?: number;
}

export interface RouteQuery extends RideRules {
  points: Waypoint[];
  /** In place of `SNAP_M`. */
  reach?: number;
}

const BAD_POINT = bilingual(
  'Write a point as longitude,latitude, such as -3.45,48.73.',
  'Écrivez un point sous la forme longitude,latitude, comme -3.45,48.73.',
);

/** Reads a parameter that holds several values. A fault in one of them is told under the parameter's own name. */
const separated = <Schema extends z.ZodType>(separator: string, schema: Schema) =>
  z.string().transform((text, context) => {
    const { data, error } = schema.safeParse(text.split(separator).filter((part) => part.trim()));
    if (error) context.addIssue(error.issues[0]!.message);
    return data as z.output<Schema>;
  });

export const pointParameter = separated(
  ',',
  z.custom((parts) => (parts as string[]).length === 2, BAD_POINT).pipe(z.tuple([longitude, latitude])),
).transform(([lng, lat]): LatLng => ({ lat, lng }));

export const rideRuleParameters = {
  mode: z.enum(TRAVEL_MODES).default('horse'),
  day: day.optional(),
  avoid: separated(',', z.array(whole(-1e15, 1e15)).max(MAX_AVOIDED_WAYS)).optional(),
  blocked: separated(';', z.array(pointParameter).max(MAX_BLOCKED_SPOTS)).optional(),
  pace: decimal(SLOWEST_PACE, FASTEST_PACE).optional(),
};

export const routeQuerySchema = z
  .object({
    points: separated(';', z.array(pointParameter).min(2).max(MAX_WAYPOINTS)),
    straight: separated(',', z.array(whole(1, MAX_WAYPOINTS - 1)).max(MAX_WAYPOINTS)).optional(),
    reach: decimal(1, MAX_APPROACH_M).optional(),
    ...rideRuleParameters,
  })
  .transform(({ points, straight = [], ...rest }) => ({
    ...rest,
    points: points.map((point, index): Waypoint => ({ ...point, straight: straight.includes(index) })),
  }));
