import { sortBy, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { decimal, latitude, longitude } from '../common/fields';
import { nearestOnLine, type LatLng, type Position } from '../common/geo';

export const HORSE_ROUTES_RADIUS_M = 25_000;
export const MAX_HORSE_ROUTES = 50;

export const horseRoutesQuery = z.object({
  lat: latitude,
  lng: longitude,
  radius: decimal(1, HORSE_ROUTES_RADIUS_M).default(HORSE_ROUTES_RADIUS_M),
});

/** A catalogue ride that was published for horses. */
export interface HorseRoute {
  id: string;
  title: string;
  /** Of the whole route. */
  distanceM: number;
  /** Its parts that come near the point asked for. */
  lines: Position[][];
}

export function nearestHorseRoutes(routes: HorseRoute[], from: LatLng, withinM: number) {
  const located = routes.map((route) => ({
    ...route,
    awayM: Math.min(...route.lines.map((line) => nearestOnLine(from, line).distanceM)),
  }));
  return uniqBy(sortBy(located, ['awayM']), ({ id }) => id).filter(({ awayM }) => awayM <= withinM);
}
