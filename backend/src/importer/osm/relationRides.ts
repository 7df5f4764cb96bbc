import { chunk, difference, uniq } from 'es-toolkit/array';
import type { Queryable } from '../../config/db';
import { importedLines } from '../../models/extractTables';
import { positionsOf } from '../../utils/shapes';
import { isWholeRoute, routeOfRelation } from '../catalogue/osmRoutes';
import type { RouteRelation } from './extract';

const ROUTES_AT_ONCE = 300;

/** The rides along an extract's waymarked routes, once its ways are in the database. */
export async function* relationRides(transaction: Queryable, routes: RouteRelation[]) {
  for (const some of chunk(
    routes.filter(({ tags }) => isWholeRoute(tags)),
    ROUTES_AT_ONCE,
  )) {
    const members = some.map(({ wayIds, sideWayIds = [] }) => difference(uniq(wayIds), sideWayIds));
    const shapes = await importedLines(transaction, uniq(members.flat()));
    const lines = new Map(shapes.map(([id, shape]) => [id, positionsOf(shape)]));
    for (const [index, { id, tags }] of some.entries()) {
      const ride = routeOfRelation({
        id,
        tags,
        lines: members[index]!.map((wayId) => lines.get(wayId) ?? []),
      });
      if (ride) yield ride;
    }
  }
}
