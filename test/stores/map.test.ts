import { randomUUID } from 'node:crypto';
import { boxAround, tilesIn } from '@licol/domain/common/mercator';
import { AREA_RADIUS_M, areaTiles } from '@licol/domain/map/offlineArea';
import { squaresForLoops } from '@licol/domain/routing/loops/findLoops';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createFeatureCache, MOST_BROWSED_FEATURES } from '../../client/stores/map/featureCache';
import { MAP_FILE_KINDS } from '../../client/stores/map/mapFiles';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { startHeadlessApp } from '../support/headlessApp';
import { startKeepingApp, until } from '../support/keepingApp';
import { startTestServer } from '../support/server';

const server = await startTestServer();
await loadSampleMap(server.services);
afterAll(() => server.close());

const PATHS = { ...SAMPLE_YARD, category: 'paths', radius: AREA_RADIUS_M };
const AREA_TILES = areaTiles(SAMPLE_YARD).length;
const filesOf = (centre) => areaTiles(centre).length + squaresForLoops(centre).length;
const startApp = (onTile?) => startKeepingApp(server, { onTile });

test('the account’s home follows the saved home as it is set, moved, replaced and deleted', async () => {
  const { app, rider } = await startApp();
  const { savedPlaces, records } = app.stores;
  async function accountHome() {
    await app.sync();
    const { homeLat, homeLng } = (await rider.get('/api/me')).body;
    return [homeLat, homeLng];
  }
  const first = await savedPlaces.create({ name: 'Home', kind: 'home', lat: 47, lng: 1 });
  await savedPlaces.create({ name: 'Yard', kind: 'yard', lat: 40, lng: 0 });
  expect(await accountHome()).toEqual([47, 1]);
  await savedPlaces.update(first, { lat: 47.5 });
  expect(await accountHome()).toEqual([47.5, 1]);
  const second = await savedPlaces.create({ name: 'New home', kind: 'home', lat: 48, lng: 2 });
  expect(await accountHome()).toEqual([48, 2]);
  expect(records.get('savedPlaces', first)).toMatchObject({ kind: 'other', name: 'Former home' });
  await savedPlaces.remove(second);
  expect(await accountHome()).toEqual([null, null]);
});

test('a loop saved with no signal reaches a second phone whole, and a broken one is refused', async () => {
  const { app, rider } = await startApp();
  const [loop] = (await rider.get(`/api/loops?lat=${PATHS.lat}&lng=${PATHS.lng}&distance=30000`)).body.items;
  app.setOnline(false);
  const save = () => app.stores.savedLoops.create({ name: 'Long one', mode: 'horse', loop });
  const [id, twin] = [await save(), await save()];
  expect(app.stores.records.get('savedLoops', twin).name).toBe('Long one (2)');
  app.setOnline(true);
  await app.sync();
  const other = await startHeadlessApp(server, { as: rider });
  await other.sync();
  expect(other.stores.records.get('savedLoops', id).loop).toEqual(loop);

  const geometry = {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [0, 91],
    ],
  };
  const refused = await rider.put(`/api/saved-loops/${randomUUID()}`, {
    name: 'Off the map',
    loop: { ...loop, geometry },
  });
  expect(refused.body.error.fields).toBeDefined();
});

test('a download cut by the signal goes on after a restart, and then answers offline as the server does', async () => {
  const { app, tiles, files, areaOf, keep, kept } = await startApp(
    (count) => void (count === 200 && app.setOnline(false)),
  );
  const id = await keep();
  await until(() => app.stores.offlineAreas.faults.getState()[id]);
  expect(areaOf(id).share).toBeCloseTo(200 / AREA_TILES, 1);

  await app.reopen();
  app.setOnline(true);
  await kept(id);
  expect(files.size).toBe(filesOf(SAMPLE_YARD));
  expect(tiles.length).toBeLessThan(AREA_TILES + 20);

  const elsewhere = { ...PATHS, lat: PATHS.lat + 0.02, radius: 3000 };
  const expected = await app.stores.mapLookup.page({ ...elsewhere, limit: 2000 });
  app.setOnline(false);
  await app.reopen();
  const { phone } = app.stores.mapLookup;
  const summary = ({ items }) =>
    items.map((path) => [path.sourceId, path.distanceM, path.direction].join()).sort();
  expect(expected.items.length).toBeGreaterThan(10);
  expect(summary(await phone.near(elsewhere))).toEqual(summary(expected));
  expect((await phone.near({ ...PATHS, category: 'vet', equine: true })).items).toMatchObject([
    { name: 'Clinique équine des Fougères' },
  ]);
  expect((await phone.search('MARECHAL vaucoeur', null)).items).toMatchObject([
    { name: 'Maréchalerie de Vaucœur' },
  ]);
});

test('areas share tiles, a refresh follows a moved place, and deleting a place frees its area', async () => {
  const { app, files, areaOf, keep, kept } = await startApp();
  const beside = { ...SAMPLE_YARD, lng: SAMPLE_YARD.lng + 0.05 };
  const [first, second] = [await keep(), await keep(beside)];
  await Promise.all([kept(first), kept(second)]);
  await app.stores.offlineAreas.remove(second);
  expect(files.size).toBe(filesOf(SAMPLE_YARD));

  const farAway = { lat: 10, lng: 10 };
  await app.stores.offlineAreas.keep({ id: first, ...farAway });
  await app.stores.offlineAreas.pause(first);
  expect((await app.stores.mapLookup.phone.near(PATHS)).items).not.toEqual([]);
  await app.stores.offlineAreas.resume(first);
  await kept(first);
  expect(files.size).toBe(filesOf(farAway));
  expect((await app.stores.mapLookup.phone.near(PATHS)).items).toEqual([]);

  await app.stores.savedPlaces.remove(first);
  await until(() => !areaOf(first));
  expect(files.size).toBe(0);
});

test('a Wi-Fi portal’s page is never kept as a tile', async () => {
  const { app, files, keep } = await startApp(() => ({ headers: { 'content-type': 'text/html' } }));
  const id = await keep();
  await until(() => app.stores.offlineAreas.faults.getState()[id]);
  expect([...files.keys()].filter((file) => !file.includes('/squares/'))).toEqual([]);
});

test('browsing fills a bounded cache, oldest out first, and never pushes out a kept area', async () => {
  const { app, files, keep, kept } = await startApp();
  await kept(await keep());
  const areaFiles = [...files.keys()];
  for (const lng of range(10, 20)) {
    await app.stores.mapTiles.remember(
      tilesIn(boxAround({ lat: 45, lng }, 4000), 15),
      new AbortController().signal,
    );
  }
  expect(files.size).toBe(filesOf(SAMPLE_YARD) + MAP_FILE_KINDS.tile.mostBrowsed);
  expect(areaFiles.every((file) => files.has(file))).toBe(true);

  const cache = createFeatureCache(app.stores);
  const vet = (index) => ({
    sourceId: `sample/${index}`,
    category: 'vet',
    name: `Vet ${index}`,
    lat: 10,
    lng: 10,
  });
  await cache.remember([vet('oldest')]);
  app.advanceClock(1000);
  await cache.remember(range(MOST_BROWSED_FEATURES).map(vet));
  expect(await cache.near({ lat: 10, lng: 10, category: 'vet', radius: 10 })).toHaveLength(
    MOST_BROWSED_FEATURES,
  );
  expect(await cache.named('oldest')).toEqual([]);
  expect(await cache.near(PATHS)).not.toEqual([]);
});

test('what was browsed is there offline, until the server’s data changes', async () => {
  const { app } = await startApp();
  const { mapLookup } = app.stores;
  const { items } = await mapLookup.server.near(PATHS);
  await mapLookup.server.search('st eloi', SAMPLE_YARD);
  await until(async () => (await mapLookup.phone.search('saint-éloi des landes', null)).items.length === 1);
  expect((await mapLookup.phone.near(PATHS)).items).toHaveLength(items.length);

  await loadSampleMap(server.services);
  await mapLookup.mapDataQuery.queryFn();
  expect((await mapLookup.phone.near(PATHS)).items).toEqual([]);
});
