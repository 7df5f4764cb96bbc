import { haversineM, toLatLng, type LatLng } from '../common/geo';
import { toGrid } from '../common/grid';
import { bilingual } from '../common/language';
import { InvalidInput } from '../common/validation';
import { describeRoute } from './describeRoute';
import type { Leg } from './leg';
import type { Ground } from './openGraph';
import { MAX_LEG_M, MAX_ROUTE_M, type RouteQuery } from './query';
import type { DrawnRoute } from './route';
import { straightStrides, type Stride } from './stride';
import { traceStrides } from './trace';

const LEG_TOO_LONG = bilingual(
  `Keep each point within ${MAX_LEG_M / 1000} km of the one before.`,
  `Placez chaque point à ${MAX_LEG_M / 1000} km au plus du précédent.`,
);
const ROUTE_TOO_LONG = bilingual(
  `A route is at most ${MAX_ROUTE_M / 1000} km long.`,
  `Un itinéraire fait ${MAX_ROUTE_M / 1000} km au plus.`,
);

function refuseOver(limitM: number, lengthM: number, message: string) {
  if (lengthM > limitM) throw new InvalidInput(message, { points: message });
}

export interface Unreachable {
  /** Into the query's points. */
  index: number;
  /** No open way comes near it, or none leads there from the others. */
  why: 'no_way_nearby' | 'cut_off';
}

export type RouteAnswer =
  { route: DrawnRoute; unreachable: null } | { route: null; unreachable: Unreachable };

export async function findRoute(
  ground: Ground,
  query: RouteQuery,
  legBetween: (from: LatLng, to: LatLng) => Promise<Leg>,
): Promise<RouteAnswer> {
  const { points } = query;
  // By the point that each one reaches. A straight leg has none.
  const legs: (Extract<Leg, { strides: Stride[] }> | undefined)[] = [];
  for (let index = 1, soFarM = 0; index < points.length; index++) {
    const [from, to] = [points[index - 1]!, points[index]!];
    refuseOver(MAX_LEG_M, haversineM(from, to), LEG_TOO_LONG);
    const leg = to.straight ? undefined : await legBetween(from, to);
    if (leg && 'failsAt' in leg) {
      // A point that the leg before has reached is not the one to blame.
      const isStartToBlame = leg.failsAt === 'start' && !legs[index - 1];
      return { route: null, unreachable: { index: index - Number(isStartToBlame), why: leg.why } };
    }
    legs[index] = leg;
    refuseOver(MAX_ROUTE_M, (soFarM += leg?.lengthM ?? haversineM(from, to)), ROUTE_TOO_LONG);
  }

  const spots = points.map((point, index) => legs[index]?.end ?? legs[index + 1]?.start ?? toGrid(point));
  const strides: Stride[] = [];
  const stridesBefore = spots.map((spot, index) =>
    strides.push(...(legs[index]?.strides ?? straightStrides(spots[index - 1] ?? spot, spot))),
  );
  const trace = await traceStrides(spots[0]!, strides, ground.pause);
  const waypoints = stridesBefore.map((count, point) => {
    const index = trace.vertexAfter[count]!;
    return { ...toLatLng(trace.positions[index]!), straight: point > 0 && !legs[point], index };
  });
  const route = { ...(await describeRoute(ground, trace, points[0]!, query)), waypoints };
  return { route, unreachable: null };
}
