import { toLatLng, type Position } from '@licol/domain/common/geo';
import { InvalidInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import type { CatalogueRoute } from '../../models/catalogue';
import { descriptionOf, titleOf } from './routeWords';

type Tags = Record<string, string | undefined>;

const SHORTEST_ROUTE_M = 1000;
/** A link of a node network is often known only by the numbers of its two ends. */
const LINK_NAME = /^\w?\d+\s*-\s*\w?\d+$/;

const nameOf = ({ name, ref, from, to }: Tags) => titleOf(name, from && to && `${from} – ${to}`, ref);

export function isWholeRoute(tags: Tags): boolean {
  const name = nameOf(tags);
  return (
    ['horse', 'hiking', 'foot'].includes(tags.route ?? '') &&
    !['node_network', 'basic_network'].includes(tags['network:type'] ?? '') &&
    !['proposed', 'connection'].includes(tags.state ?? '') &&
    !!name &&
    !LINK_NAME.test(name)
  );
}

/** Exact to six decimals. Points that are a multiple of 40 degrees of latitude apart are on no route together. */
const keyOf = ([lng, lat]: Position) => Math.round(lng * 1e6) * 4e7 + Math.round(lat * 1e6);

/** Joins ways end to end. A relation's members may be in any order and point either way. */
function chain(ways: Position[][]): Position[][] {
  const unused = new Set(ways.keys());
  const waysAt = new Map<number, number[]>();
  for (const [index, way] of ways.entries()) {
    for (const end of [keyOf(way[0]!), keyOf(way.at(-1)!)])
      waysAt.set(end, [...(waysAt.get(end) ?? []), index]);
  }

  function extend(line: Position[]) {
    for (;;) {
      const end = keyOf(line.at(-1)!);
      const way = ways[waysAt.get(end)!.find((index) => unused.delete(index)) ?? -1];
      if (!way) return line;
      line.push(...(keyOf(way[0]!) === end ? way : way.toReversed()).slice(1));
    }
  }

  return ways.flatMap((way, index) =>
    unused.delete(index) ? [extend(extend([...way]).reverse()).reverse()] : [],
  );
}

/** Null for a relation that is not worth a ride. */
export function routeOfRelation(relation: {
  id: number | string;
  tags: Tags;
  lines: Position[][];
}): CatalogueRoute | null {
  const { id, tags, lines } = relation;
  if (!isWholeRoute(tags)) return null;
  const activity = tags.route === 'horse' ? 'horse' : 'walking';
  const segments = chain(lines.filter(({ length }) => length > 1)).map((line) => line.map(toLatLng));
  try {
    const measured = measureRide(segments, activity);
    if (measured.distanceM < SHORTEST_ROUTE_M) return null;
    return {
      ...measured,
      activity,
      key: `osm ${id}`,
      title: nameOf(tags)!,
      description: descriptionOf(tags.description),
    };
  } catch (error) {
    if (error instanceof InvalidInput) return null;
    throw error;
  }
}
