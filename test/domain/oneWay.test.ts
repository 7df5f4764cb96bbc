import { toLatLng } from '@licol/domain/common/geo';
import { editablePoints } from '@licol/domain/map/editablePoints';
import { savedLoopSchema } from '@licol/domain/map/savedLoop';
import { wayFactsOf } from '@licol/domain/paths/wayFacts';
import { createRouter } from '@licol/domain/routing/router';
import { wayHomeQuery } from '@licol/domain/routing/wayHome';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createWayReader } from '../../backend/src/importer/osm/wayReader';
import { squaresOf } from '../support/routingSite';
import { sketchAround, square } from '../support/sketchedMap';

const RIDDEN = { mode: 'horse', day: '2027-06-01' } as const;
const ON_FOOT = { ...RIDDEN, mode: 'foot' } as const;
const STREET = { highway: 'residential' };
const ONE_WAY = { ...STREET, oneway: 'yes' };

const { way, position } = sketchAround({ lat: 46, lng: 2 });
const at = (spot: number[]) => toLatLng(position(spot));

function mapOf(...features: any[]) {
  const { read } = createWayReader([]);
  const router = createRouter(squaresOf(features.map(({ id, tags, shapes }) => read(id, tags, shapes[0]))));
  const route = async (spots: number[][], rules: any = RIDDEN) =>
    (await router.route({ ...rules, points: spots.map(at) })).route;
  return { router, route };
}

test.each([
  ['highway=residential oneway=yes', 'forward'],
  ['highway=secondary oneway=-1', 'backward'],
  ['highway=tertiary junction=roundabout', 'forward'],
  ['highway=tertiary junction=roundabout oneway=no', undefined],
  ['highway=residential oneway=yes oneway:horse=no', undefined],
  ['highway=residential oneway=yes oneway:bicycle=no', 'forward'],
  ['highway=residential oneway=alternating', undefined],
  ['highway=track oneway=yes', 'forward'],
  ['highway=bridleway oneway=yes', 'forward'],
  ['highway=path oneway=yes', undefined],
  ['highway=cycleway horse=yes oneway=yes', undefined],
  ['highway=path oneway:horse=yes', 'forward'],
])('for a horse, %s is one-way: %s', (tags, oneWay) => {
  expect(wayFactsOf(Object.fromEntries(tags.split(' ').map((tag) => tag.split('=')))).oneWay).toBe(oneWay);
});

test('a rider goes round the block rather than up a one-way street, and a walker does not', async () => {
  const [corner, next, ...others] = square(400);
  const { route } = mapOf(way(ONE_WAY, corner, next), way(STREET, next, ...others));
  const down = [100, 300].map((east) => [east, 0]);
  const up = down.toReversed();
  expect(await route(down)).toMatchObject({ distanceM: 200, wrongWayM: 0 });
  expect(await route(up)).toMatchObject({ distanceM: 1400, wrongWayM: 0 });
  expect(await route(up, ON_FOOT)).toMatchObject({ distanceM: 200, wrongWayM: 0 });
});

test('the exit just behind is reached by going all round a busy roundabout', async () => {
  const spokeAt = (radiusM: number, twelfths: number) =>
    [Math.cos, Math.sin].map((part) => radiusM * part(((twelfths % 12) * Math.PI) / 6));
  const { route } = mapOf(
    way({ highway: 'primary', junction: 'roundabout' }, ...range(13).map((spoke) => spokeAt(25, spoke))),
    ...[0, 1].map((spoke) => way(STREET, spokeAt(25, spoke), spokeAt(425, spoke))),
  );
  const ends = [0, 1].map((spoke) => spokeAt(425, spoke));
  expect(await route(ends)).toMatchObject({ busyRoadM: 13, wrongWayM: 0 });
  expect(await route(ends.toReversed())).toMatchObject({ busyRoadM: 142, wrongWayM: 0 });
});

test('where the only way home is against a one-way street, it is given with its metres, and saved so', async () => {
  const { router, route } = mapOf(way(STREET, [0, 0], [500, 0]), way(ONE_WAY, [500, 0], [800, 0]));
  const { route: home } = await router.route(wayHomeQuery([at([800, 0])], at([0, 0]), RIDDEN));
  expect(home).toMatchObject({ distanceM: 800, wrongWayM: 300 });
  expect(savedLoopSchema.parse({ name: 'Sample', loop: home }).loop.wrongWayM).toBe(300);
  const toAndFro = await route([500, 800, 500, 800].map((east) => [east, 0]));
  expect(toAndFro).toMatchObject({ distanceM: 900, wrongWayM: 300 });
});

test.each([
  ['yes', [1000, 0]],
  ['-1', [0, 1000]],
])('a loop with a street tagged oneway=%s is ridden in its direction', async (oneway, firstCorner) => {
  const [start, east, far, north] = square(1000);
  const { router } = mapOf(
    way(STREET, start, east, far),
    way({ ...STREET, oneway }, far, north),
    way(STREET, north, start),
  );
  const { items } = await router.loops({ ...RIDDEN, ...at(start), distance: 4000 });
  expect(items).toMatchObject([{ distanceM: 4000, wrongWayM: 0 }]);
  expect(items[0].geometry.coordinates[1]).toEqual(
    position(firstCorner).map((part) => expect.closeTo(part, 5)),
  );
});

test('a loop that must go against one of two one-way streets takes the shorter, and says so', async () => {
  for (const oneway of ['yes', '-1']) {
    const [start, east, far, north] = square(1000);
    const { router } = mapOf(
      way({ ...STREET, oneway }, start, east),
      way(STREET, east, far, north, [0, 100]),
      way({ ...STREET, oneway }, start, [0, 100]),
    );
    const { items } = await router.loops({ ...RIDDEN, ...at(start), distance: 4000 });
    expect(items).toMatchObject([{ distanceM: 4000, wrongWayM: 100 }]);
  }
});

test('a saved route is told of a street that has become one-way, and is redrawn round it', async () => {
  const [west, east] = [1000, 1200].map((metres) => [metres, 0]);
  const town = (tags: object) =>
    mapOf(
      way(STREET, [0, 0], west),
      way(tags, east, west),
      way(STREET, west, [1000, 100], [1200, 100], east),
      way(STREET, east, [3300, 0]),
    );
  const ends = [0, 3300].map((metres) => [metres, 0]);
  const saved = { ...(await town(STREET).route(ends)), waypoints: undefined };
  const { router, route } = town(ONE_WAY);

  expect(await router.check(saved, RIDDEN)).toMatchObject({
    wrongWay: [{ from: 1, to: 2 }],
    wrongWayM: 200,
    closedM: 0,
  });
  expect((await router.check(saved, ON_FOOT)).wrongWayM).toBe(0);
  expect((await router.check(await route(ends.toReversed()), RIDDEN)).wrongWayM).toBe(0);

  const redrawn = await router.route({ ...RIDDEN, points: await editablePoints(router, saved, RIDDEN) });
  expect(redrawn.route).toMatchObject({ distanceM: 3500, wrongWayM: 0 });
});
