import { lineLengthM, toLatLng } from '@licol/domain/common/geo';
import { range, sumBy, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWayReader } from '../../backend/src/importer/osm/wayReader';
import { findLoops } from '../../backend/src/loops/findLoops';
import { positionAt } from '../../backend/src/utils/shapes';
import { sketchAround } from '../support/sketchedMap';

const SIDE = 8;
const SPACING_M = 350;

// How often each is drawn, its tags, and who may pass.
const WAYS = [
  [14, { highway: 'track' }, 'horse foot'],
  [4, { highway: 'bridleway' }, 'horse foot'],
  [4, { highway: 'residential' }, 'horse foot'],
  [4, { highway: 'primary' }, 'horse foot'],
  [1, { highway: 'path', access: 'no', horse: 'designated' }, 'horse'],
  [1, { highway: 'footway' }, 'foot'],
  [1, { highway: 'track', horse: 'no' }, 'foot'],
  [1, { highway: 'track', horse: 'permit' }, 'foot'],
  [1, { highway: 'track', 'horse:conditional': 'no @ (Oct-Mar)' }, 'foot'],
  [1, { highway: 'path', sac_scale: 'demanding_mountain_hiking' }, 'foot'],
  [1, { highway: 'track', access: 'private' }, ''],
  [1, { highway: 'track', access: 'forestry' }, ''],
  [1, { highway: 'trunk' }, ''],
];
const NODES = [
  [50, {}, 'horse foot'],
  [3, { barrier: 'gate' }, 'horse foot'],
  [1, { barrier: 'cattle_grid', horse: 'yes' }, 'horse foot'],
  [1, { barrier: 'cattle_grid' }, 'foot'],
  [1, { barrier: 'stile' }, 'foot'],
  [1, { barrier: 'gate', locked: 'yes' }, ''],
];

const several = (table: any[], count: number) =>
  fc.array(
    fc.noBias(
      fc.constantFrom(
        ...table.flatMap(([times, tags, openTo]) => range(times).map(() => ({ tags, openTo }))),
      ),
    ),
    {
      minLength: count,
      maxLength: count,
    },
  );

const { position, node, way } = sketchAround({ lat: 46, lng: 2 });
const keyAt = ({ shapes: [shape] }, vertex: number) => String(positionAt(shape, vertex));

/** A grid of bent ways, with a node at each corner and each bend. `legal` gives the way of each piece open to `mode`. */
function countryside(wayDraws: any[], nodeDraws: any[], mode: string) {
  const corners = range(SIDE ** 2).map((index) => [
    (index % SIDE) * SPACING_M,
    Math.floor(index / SIDE) * SPACING_M,
  ]);
  const lines = corners.flatMap(([x, y]) => [
    [
      [x, y],
      [x + SPACING_M / 2, y + 30],
      [x + SPACING_M, y],
    ],
    [
      [x, y],
      [x + 30, y + SPACING_M / 2],
      [x, y + SPACING_M],
    ],
  ]);
  const reader = createWayReader([]);
  const closed = new Set();
  [...corners, ...lines.map((line) => line[1])].forEach((point, index) => {
    const feature = node(nodeDraws[index].tags, point);
    reader.noteNode(feature.tags, feature.shapes[0]);
    if (!nodeDraws[index].openTo.includes(mode)) closed.add(keyAt(feature, 0));
  });
  const legal = new Map();
  const starts = [];
  const ways = lines.flatMap((line, index) => {
    const feature = way(wayDraws[index].tags, ...line);
    for (const ends of windowed(
      [0, 1, 2].map((vertex) => keyAt(feature, vertex)),
      2,
    )) {
      if (!wayDraws[index].openTo.includes(mode) || ends.some((end) => closed.has(end))) continue;
      legal.set(String(ends), feature.id).set(String(ends.toReversed()), feature.id);
      starts.push(toLatLng(position(line[1])));
    }
    return reader.read(feature.id, feature.tags, feature.shapes[0]) ?? [];
  });
  return { ways, legal, starts };
}

test('loops are closed, connected, legal, near the length and different from each other', () => {
  let loopsSeen = 0;
  fc.assert(
    fc.property(
      several(WAYS, 2 * SIDE ** 2),
      several(NODES, 3 * SIDE ** 2),
      fc.constantFrom('horse', 'foot'),
      fc.nat(),
      fc.integer({ min: 2000, max: 9000 }),
      (wayDraws, nodeDraws, mode, pick, distance) => {
        const { ways, legal, starts } = countryside(wayDraws, nodeDraws, mode);
        const { items } = findLoops(ways, { ...starts[pick % starts.length], distance, mode });
        expect(items.length).toBeLessThanOrEqual(3);
        expect(new Set(items.map((loop) => String(loop.wayIds.toSorted()))).size).toBe(items.length);
        for (const { geometry, distanceM, wayIds, surfaces, repeatedShare } of items) {
          const line = geometry.coordinates;
          expect(line.at(-1)).toEqual(line[0]);
          // A start partway along a piece is not a vertex of the map: the piece is checked whole, or is the way in and out.
          const startsAtVertex = legal.has(String(line.slice(0, 2)));
          const pieces = windowed(startsAtVertex ? line : [line.at(-2), ...line.slice(1, -1)], 2);
          const used = pieces
            .filter(([from, to]) => String(from) !== String(to))
            .map((piece) => legal.get(String(piece)));
          expect(used.filter((id) => !wayIds.includes(id))).toEqual([]);
          expect([...legal.values()]).toEqual(expect.arrayContaining(wayIds));
          expect(distanceM).toBeCloseTo(lineLengthM(line), -1);
          expect(distanceM).toBeCloseTo(
            sumBy(surfaces, (surface) => surface.lengthM),
            -1,
          );
          expect(Math.abs(distanceM / distance - 1)).toBeLessThanOrEqual(0.15);
          expect(repeatedShare).toBeLessThan(0.31);
          loopsSeen++;
        }
      },
    ),
    { numRuns: 150 },
  );
  expect(loopsSeen).toBeGreaterThan(250);
});
