import { maxBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Position } from '../common/geo';
import { UNNAMED_PATHS, type Path } from './path';
import type { Chain, Piece } from './pathNetwork';
import { ACCESS_VALUES, TERRAINS, type PathKind, type WayFacts } from './way';

/** The length that each value of a fact holds for, longest first. */
function lengthsBy<Key extends keyof WayFacts>(pieces: Piece[], key: Key) {
  const lengths = new Map<WayFacts[Key], number>();
  for (const { facts, lengthM } of pieces) lengths.set(facts[key], (lengths.get(facts[key]) ?? 0) + lengthM);
  return [...lengths].sort((a, b) => b[1] - a[1]);
}

const worst = <Key extends keyof WayFacts>(pieces: Piece[], key: Key, scale: readonly WayFacts[Key][]) =>
  maxBy(pieces, ({ facts }) => scale.indexOf(facts[key]))!.facts[key];

const inOrder = <Item>(items: Item[], reversed: boolean) => (reversed ? [...items].reverse() : items);

export function describePath(chain: Chain): Path {
  const pieces = chain.map(({ piece }) => piece);
  const longest = maxBy(pieces, ({ lengthM }) => lengthM)!;
  const wayIds = pieces.map(({ id }) => id);
  const kind = lengthsBy(pieces, 'kind')[0]![0] as PathKind;
  const surfaces = lengthsBy(pieces, 'surface');
  const terrain = worst(pieces, 'terrain', TERRAINS);
  const stretches = chain.map(({ piece, reversed }, index) =>
    inOrder(piece.line, reversed).slice(index && 1),
  );
  const obstacles = uniqBy(
    chain.flatMap(({ piece, reversed }) => inOrder(piece.obstacles, reversed)),
    ({ kind, lat, lng }) => `${kind} ${lat} ${lng}`,
  );
  return {
    sourceId: `way/${Math.min(...wayIds)}`,
    category: 'paths',
    name: longest.facts.name ?? UNNAMED_PATHS[kind],
    unnamed: longest.facts.name === null,
    address: null,
    phone: null,
    kind,
    geometry: { type: 'LineString', coordinates: ([] as Position[]).concat(...stretches) },
    lengthM: Math.round(sumBy(pieces, ({ lengthM }) => lengthM)),
    wayIds,
    horseAccess: longest.facts.horseAccess,
    accessReason: longest.facts.accessReason,
    footAccess: worst(pieces, 'footAccess', ACCESS_VALUES),
    surface: surfaces[0]![0],
    surfaces: surfaces.map(([surface, lengthM]) => ({ surface, lengthM: Math.round(lengthM) })),
    terrain,
    obstacles,
    noWayThrough: terrain === 'dangerous' || obstacles.some(({ blocksHorse }) => blocksHorse),
    routes: uniqBy(
      pieces.flatMap(({ facts }) => facts.routes),
      ({ kind, name, ref }) => `${kind} ${name} ${ref}`,
    ),
    dataDate: longest.dataDate,
    fetchedAt: longest.fetchedAt,
    sample: longest.sample,
  };
}
