import { toGrid } from '@licol/domain/common/grid';
import { boxAround, tileAt, toWorld } from '@licol/domain/common/mercator';
import { heightsFrom } from '@licol/domain/terrain/heights';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { patchesIn } from '../../backend/src/models/terrain';
import { waysIn } from '../../backend/src/models/ways';
import { outsideData } from '../support/outsideData';
import { phoneRouter } from '../support/routingSite';
import { startTestServer } from '../support/server';

let server: any;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test.each([
  ['fr-lannion', 48.7358, -3.4531, 10_000],
  ['fr-sechilienne', 45.0446, 5.8246, 5_000],
  ['fr-haute-maurienne', 45.2446, 6.8043, 15_000],
  ['liechtenstein', 47.1461, 9.5395, 40_000],
])('%s has a map and loops', async (name, lat, lng, distance) => {
  const tileSizes = () =>
    Promise.all(
      range(12, 15).map(async (zoom) => {
        const { x, y } = tileAt(toWorld({ lat, lng }), zoom);
        return (await server.guest.get(`/tiles/${zoom}/${x}/${y}.png`)).body.length;
      }),
    );
  const bare = await tileSizes();
  await importFile(server.services.db, outsideData('starter', `${name}.osm.pbf`));
  await expect.poll(async () => (await tileSizes()).every((size, index) => size > bare[index])).toBe(true);

  const { items } = (
    await server.guest.get(`/api/loops?lat=${lat}&lng=${lng}&distance=${distance}&day=2027-08-01`)
  ).body;
  expect(Math.abs(items[0].distanceM / distance - 1)).toBeLessThanOrEqual(0.1);
  expect(items[0].repeatedShare).toBeLessThanOrEqual(0.15);

  const ridden = new Set(items.flatMap((loop) => loop.wayIds));
  const ways = (await waysIn(server.services.db, boxAround({ lat, lng }, distance))).filter(({ id }) =>
    ridden.has(id),
  );
  expect(ways).toHaveLength(ridden.size);
  for (const { facts } of ways) {
    if (!facts.timetables) expect(['allowed', 'unstated']).toContain(facts.horseAccess);
    expect(facts.terrain).not.toBe('dangerous');
  }
});

test.each([
  ['N47E009.hgt', 47.141, 9.5209, 459],
  ['N45E005.hgt.zip', 45.0446, 5.8246, 479],
  ['lannion-bdalti-75m.tif', 48.7358, -3.4531, 19],
])('%s gives a known height, and its loops climb', async (name, lat, lng, heightM) => {
  const { db } = server.services;
  await importFile(db, outsideData('terrain', name));
  const { x, y } = toGrid({ lat, lng });
  expect(Math.abs(heightsFrom(await patchesIn(db, boxAround({ lat, lng }, 1)))(x, y) - heightM)).toBeLessThan(
    12,
  );
  const [loop] = (await server.guest.get(`/api/loops?lat=${lat}&lng=${lng}&distance=5000&day=2027-08-01`))
    .body.items;
  expect(loop.ascentM).toBeGreaterThan(0);
  expect(loop.descentM).toBe(loop.ascentM);
});

test('a loop through Lannion keeps to the direction of its one-way streets, and reversed would not', async () => {
  const router = phoneRouter(server);
  const rules = { mode: 'horse', day: '2027-08-01' } as const;
  const [loop] = (await router.loops({ ...rules, lat: 48.7325, lng: -3.457, distance: 3000 })).items;
  const geometry = { ...loop.geometry, coordinates: loop.geometry.coordinates.toReversed() };
  expect(loop.wrongWayM).toBe(0);
  expect((await router.check({ geometry }, rules)).wrongWayM).toBeGreaterThan(300);
});

test('a horse goes from Triesenberg to Steg, but not through the Stegertunnel', async () => {
  const { wayIds } = (
    await server.guest.get('/api/routes?points=9.5433,47.1184;9.5770,47.1135&day=2027-08-01')
  ).body;
  expect(wayIds.length).toBeGreaterThan(0);
  expect(wayIds).not.toContain(35_939_585);
});
