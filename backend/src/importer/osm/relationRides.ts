import { setImmediate } from 'node:timers/promises';
import { chunk, compact, difference, uniq } from 'es-toolkit/array';
import type { Queryable } from '../../config/db';
import { importedLines } from '../../models/extractTables';
import { positionsOf, type Shape } from '../../utils/shapes';
import { isWholeRoute, routeOfRelation } from '../catalogue/osmRoutes';
import type { RouteRelation } from './extract';

const ROUTES_AT_ONCE = 2000;

/** The rides along an extract's waymarked routes. The lines of the first are read before this returns. */
export async function relationRides(transaction: Queryable, routes: RouteRelation[]) {
  const [first = [], ...later] = chunk(
    routes.filter(({ tags }) => isWholeRoute(tags)),
    ROUTES_AT_ONCE,
  );
  const readShapes = async (some: RouteRelation[]) =>
    new Map(await importedLines(transaction, uniq(some.flatMap(({ wayIds }) => wayIds))));

  async function* ridesOf(some: RouteRelation[], shapes: Map<number, Shape>) {
    for (const { id, tags, wayIds, sideWayIds = [] } of some) {
      const held = compact(difference(uniq(wayIds), sideWayIds).map((wayId) => shapes.get(wayId)));
      const ride = routeOfRelation({ id, tags, lines: held.map(positionsOf) });
      if (ride) yield ride;
      // Lets the rest of the import go on.
      await setImmediate();
    }
  }

  async function* allRides(firstShapes: Map<number, Shape>) {
    yield* ridesOf(first, firstShapes);
    for (const some of later) yield* ridesOf(some, await readShapes(some));
  }
  return allRides(await readShapes(first));
}
