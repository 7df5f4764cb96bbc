import { haversineM, lineLengthM, nearestOnLine, toLatLng } from '@licol/domain/common/geo';
import { fromWorld } from '@licol/domain/common/mercator';
import { findLeg } from '@licol/domain/routing/leg';
import { createRouter } from '@licol/domain/routing/router';
import { decodeSquare } from '@licol/domain/routing/square';
import { range, sumBy, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { removeSource } from '../../backend/src/importer/importSource';
import { createWayReader } from '../../backend/src/importer/osm/wayReader';
import { positionAt, positionsOf } from '../../backend/src/utils/shapes';
import { exhaustiveCost } from '../support/exhaustiveSearch';
import { phoneRouter, queryString, squaresOf } from '../support/routingSite';
import { startTestServer } from '../support/server';
import { importHills, importSketch, sketchAround } from '../support/sketchedMap';

/** A Friday. */
const DAY = '2027-01-15';
const SIDE = 8;
const SPACING_M = 350;

// How often each is drawn, its tags, and who may pass.
const WAYS = [
  [14, { highway: 'track' }, 'horse foot'],
  [4, { highway: 'bridleway' }, 'horse foot'],
  [2, { highway: 'residential' }, 'horse foot'],
  [3, { highway: 'residential', oneway: 'yes' }, 'horse foot'],
  [3, { highway: 'track', oneway: '-1' }, 'horse foot'],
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
  [1, { highway: 'track', 'access:conditional': 'no @ (Jul-Aug)' }, 'horse foot'],
  [1, { highway: 'track', 'access:conditional': 'no @ (Nov-Feb Fr,Su)' }, ''],
  [1, { highway: 'residential', foot: 'no' }, ''],
  [1, { highway: 'residential', tunnel: 'yes' }, 'foot'],
];
const NODES = [
  [60, {}, 'horse foot'],
  [3, { barrier: 'gate' }, 'horse foot'],
  [1, { barrier: 'cattle_grid', horse: 'yes' }, 'horse foot'],
  [1, { barrier: 'cattle_grid' }, 'foot'],
  [1, { barrier: 'stile' }, 'foot'],
  [1, { barrier: 'gate', 'horse:conditional': 'no @ (Dec-Mar)' }, 'foot'],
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

// Four squares meet in the middle of it.
const corner = fromWorld({ x: 2071 / 4096, y: 1457 / 4096 });
const { position, node, way, hills } = sketchAround({ lat: corner.lat - 0.011, lng: corner.lng - 0.016 });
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
  const features = [];
  [...corners, ...lines.map((line) => line[1])].forEach((point, index) => {
    const feature = node(nodeDraws[index].tags, point);
    features.push(feature);
    reader.noteNode(feature.tags, feature.shapes[0]);
    if (!nodeDraws[index].openTo.includes(mode)) closed.add(keyAt(feature, 0));
  });
  const legal = new Map();
  const openWays = new Set();
  const starts = [];
  const ways = lines.flatMap((line, index) => {
    const feature = way(wayDraws[index].tags, ...line);
    features.push(feature);
    if (wayDraws[index].openTo.includes(mode)) openWays.add(feature.id);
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
  return { features, ways, legal, openWays, starts };
}

const scenes = fc
  .tuple(
    several(WAYS, 2 * SIDE ** 2),
    several(NODES, 3 * SIDE ** 2),
    fc.constantFrom('horse', 'foot'),
    fc.array(fc.noBias(fc.nat()), { minLength: 7, maxLength: 7 }),
    fc.integer({ min: 2000, max: 9000 }),
    fc.constantFrom(0, 0, 1, 6),
  )
  .map(([wayDraws, nodeDraws, mode, picks, distance, variant]) => {
    const country = countryside(wayDraws, nodeDraws, mode);
    const [tree, ...points] = picks.slice(0, 4).map((pick) => country.starts[pick % country.starts.length]);
    const avoid = picks.slice(4).map((pick) => country.ways[pick % country.ways.length].id);
    const rules = { mode, day: DAY, avoid, blocked: [tree] };
    return {
      ...country,
      rules,
      loop: { ...rules, ...points[0], distance, variant },
      route: { ...rules, points },
    };
  });

/** A route may start or turn at a shut gate or a fallen tree, and partway along a piece, but passes only open ones. */
function expectLegal(
  { legal, openWays, ways, rules },
  { geometry, stretches, distanceM, surfaces, wayIds },
  stops: number[],
) {
  const line = geometry.coordinates;
  for (const { from, to, wayId } of stretches) {
    const { line: shape } = ways.find(({ id }) => id === wayId);
    for (let at = from; at < to; at++) {
      const piece = line.slice(at, at + 2);
      if (!stops.includes(at) && !stops.includes(at + 1)) expect(legal.get(String(piece))).toBe(wayId);
      else
        for (const end of piece)
          expect(nearestOnLine(toLatLng(end), positionsOf(shape)).distanceM).toBeLessThan(0.2);
    }
  }
  const passesTree = (position, at) =>
    !stops.includes(at) && haversineM(toLatLng(position), rules.blocked[0]) < 1;
  expect(line.filter(passesTree)).toEqual([]);
  expect(wayIds.filter((id) => rules.avoid.includes(id) || !openWays.has(id))).toEqual([]);
  expect(sumBy(stretches, ({ from, to }) => to - from)).toBe(distanceM && line.length - 1);
  expect(distanceM).toBeCloseTo(lineLengthM(line), -1);
  expect(distanceM).toBeCloseTo(
    sumBy(surfaces, ({ lengthM }) => lengthM),
    -1,
  );
}

test('loops are closed, legal, near the length and different from each other', async () => {
  let loopsSeen = 0;
  await fc.assert(
    fc.asyncProperty(scenes, async (scene) => {
      const { items } = await createRouter(squaresOf(scene.ways)).loops(scene.loop);
      expect(items.length).toBeLessThanOrEqual(3);
      expect(new Set(items.map((loop) => String(loop.wayIds.toSorted()))).size).toBe(items.length);
      for (const loop of items) {
        const line = loop.geometry.coordinates;
        expect(line.at(-1)).toEqual(line[0]);
        expectLegal(scene, loop, [0, line.length - 1]);
        expect(Math.abs(loop.distanceM / scene.loop.distance - 1)).toBeLessThanOrEqual(0.15);
        expect(loop.repeatedShare).toBeLessThan(0.31);
        loopsSeen++;
      }
    }),
    { numRuns: 150, endOnFailure: true },
  );
  expect(loopsSeen).toBeGreaterThan(180);
});

test('drawn routes are legal, and as cheap as an exhaustive search finds', async () => {
  let routesSeen = 0;
  await fc.assert(
    fc.asyncProperty(scenes, async (scene) => {
      const load = squaresOf(scene.ways);
      const { route } = await createRouter(load).route(scene.route);
      if (route)
        expectLegal(
          scene,
          route,
          route.waypoints.map(({ index }) => index),
        );
      if (route) routesSeen++;

      const ground = { squareAt: async (tile) => decodeSquare(await load(tile)), pause() {} };
      const [from, to] = scene.route.points;
      const leg: any = await findLeg(ground, scene.rules, from, to, 300);
      expect(leg.cost ?? Infinity).toBeCloseTo(await exhaustiveCost(ground, scene.rules, from, to, 5000), 3);
    }),
    { numRuns: 150, endOnFailure: true },
  );
  expect(routesSeen).toBeGreaterThan(60);
});

test('a phone that holds the squares gives the server’s answers', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { db } = server.services;
  const ask = (path: string, params: object) => server.guest.get(`${path}?${queryString(params)}`);
  await importHills(
    db,
    'Sample hills',
    hills((east, north) => 300 + 60 * Math.sin(east / 300) * Math.cos(north / 400)),
  );
  let climbsSeen = 0;
  await fc.assert(
    fc.asyncProperty(scenes, async (scene) => {
      await removeSource(db, 'Sample');
      await importSketch(db, 'Sample', scene.features);
      const phone = phoneRouter(server);

      const { missing, ...loops } = await phone.loops(scene.loop);
      expect(missing).toEqual([]);
      expect(loops).toEqual((await ask('/api/loops', scene.loop)).body);
      climbsSeen += loops.items.filter(({ ascentM }) => ascentM > 0).length;

      const { route, unreachable } = await phone.route(scene.route);
      const { body } = await ask('/api/routes', scene.route);
      if (route) expect(body).toEqual(route);
      else
        expect([body.error.code, ...Object.keys(body.error.fields)]).toEqual([
          unreachable.why,
          `points.${unreachable.index}`,
        ]);
    }),
    { numRuns: 12, endOnFailure: true },
  );
  expect(climbsSeen).toBeGreaterThan(8);
});
