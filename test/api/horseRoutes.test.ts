import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { afterAll, expect, test, vi } from 'vitest';
import { tidyTitle } from '../../backend/src/importer/catalogue/routeWords';
import { importFile } from '../../backend/src/importer/importFile';
import { removeSource } from '../../backend/src/importer/importSource';
import { toLambert93 } from '../../backend/src/utils/lambert93';
import { startHeadlessApp } from '../support/headlessApp';
import { emptySite, phoneRouter } from '../support/routingSite';
import { scratchFiles } from '../support/scratchFiles';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { db } = server.services;
const write = scratchFiles();
const get = async (route: string, query = {}) =>
  (await server.guest.get(`/api/${route}?${new URLSearchParams(query)}`)).body;

function publisherAt(origin) {
  const site = emptySite(server, origin);
  const projected = (spots: number[][]) => spots.map((spot) => toLambert93(site.position(spot)));
  return {
    ...site,
    projected,
    trail: (name: string, pratique: string, ...spots: number[][]) => ({
      nom_itineraire: name,
      pratique,
      geometry: `LINESTRING(${projected(spots).map((point) => point.join(' '))})`,
    }),
  };
}
const publish = (name: string, trails: object[]) => importFile(db, write(name, Papa.unparse(trails)));

test.each([
  ['Equestre  - Est 2 - Villechêne Vaucœur', 'Villechêne Vaucœur'],
  ['Equestre - Sw 1- Saint-Val - Gué', 'Saint-Val – Gué'],
  ['Equestre Nw-3-Villechêne-NDdelaLande', 'Villechêne – ND de la Lande'],
  ['À cheval - boucle du Val', 'Boucle du Val'],
  ['À cheval sur la lande', 'À cheval sur la lande'],
  ['Sud 2 - le retour', 'Sud 2 – le retour'],
  ['Equestre - ', 'Equestre - '],
])('"%s" is titled "%s"', (published, title) => expect(tidyTitle(published)).toBe(title));

test('a route in Lambert-93 lies in the same place from CSV and from GeoJSON, and a bad row is told', async () => {
  const origin = { lat: 47, lng: 0 };
  const { trail, projected, position } = publisherAt(origin);
  const spots = range(150).map((step) => [step * 20, (step % 2) * 15]);
  const broken = { ...trail('Sample', 'Equestre', ...spots), geometry: 'LINESTRING(1 2,' };
  expect(await publish('a.csv', [trail('Equestre - Est 1 - Le Val', 'Equestre', ...spots), broken])).toEqual({
    rides: 1,
    'skipped (Line 3: Its geometry is not a line.)': 1,
  });
  const [fromTable] = (await get('horse-routes', origin)).items;
  expect(fromTable).toMatchObject({
    title: 'Le Val',
    distanceM: expect.closeTo(3725, -2),
    lines: { length: 1 },
  });
  expect(fromTable.lines[0].at(-1)).toEqual(
    position(spots.at(-1)).map((degrees) => expect.closeTo(degrees, 4)),
  );

  await expect(publish('a.csv', [broken])).rejects.toThrow(
    'a.csv was not imported: This file holds no usable route. Line 2',
  );
  await removeSource(db, 'a.csv');
  expect((await get('horse-routes', origin)).items).toEqual([]);

  const geometry = { type: 'LineString', coordinates: projected(spots) };
  const features = [
    { type: 'Feature', geometry, properties: { nom_itineraire: 'Le Val', pratique: 'équestre' } },
  ];
  await importFile(db, write('a.geojson', JSON.stringify({ type: 'FeatureCollection', features })));
  expect((await get('horse-routes', origin)).items).toEqual([{ ...fromTable, id: expect.any(String) }]);
});

test('the feed pages through the horse routes around, then the rest, and can keep to horses', async () => {
  const origin = { lat: 44, lng: 4 };
  const { trail } = publisherAt(origin);
  const sample = (kind: string, north: number) => trail(`${kind} ${north}`, kind, [0, north], [900, north]);
  const horse = range(1, 26).map((step) => sample('Cheval', step * 1000));
  const others = range(20).map((step) => sample('Marche', step * 1000 + 10));
  await publish('feed.csv', [...horse, ...others, sample('Cheval', 150_000)]);

  async function titles(query: object, cursor?: string) {
    const { items, nextCursor } = await get('rides', { ...origin, ...query, ...(cursor && { cursor }) });
    return [...items.map(({ title }) => title), ...(nextCursor ? await titles(query, nextCursor) : [])];
  }
  const names = (trails) => trails.map((each) => each.nom_itineraire);
  expect(await titles({})).toEqual([...names(horse), ...names(others), 'Cheval 150000', 'Le Val']);
  expect(await titles({ radius: 200_000 })).toEqual([...names(horse), 'Cheval 150000', ...names(others)]);
  expect(await titles({ radius: 50_000, activity: 'horse' })).toEqual(names(horse));
  expect((await titles({ sort: 'nearby' })).slice(0, 3)).toEqual(['Marche 10', 'Cheval 1000', 'Marche 1010']);
  const popular = await titles({ radius: 50_000, sort: 'popular', horseFirst: true });
  expect([popular.slice(0, 25).sort(), popular.length]).toEqual([names(horse).sort(), 45]);
  expect((await server.guest.get('/api/rides?activity=camel')).status).toBe(422);
});

test('routes prefer the stretch that a horse route follows, on the phone too, but it lifts no ban', async () => {
  const { way, load, route, trail, position } = publisherAt({ lat: 49, lng: 3 });
  const [start, end] = [
    [0, 0],
    [2000, 0],
  ];
  const banned = way({ highway: 'track', horse: 'no' }, start, end);
  const shorter = way({ highway: 'track' }, start, [1000, -300], end);
  const followed = way({ highway: 'track' }, [-4000, 0], start, [1000, 500], end);
  await load(banned, shorter, followed);
  expect((await route([start, end])).wayIds).toEqual([shorter.id]);

  // Publishers draw a few metres beside the mapped way.
  await publish('b.csv', [
    trail('North', 'Equestre', [0, 8], [1000, 508], [2000, 8]),
    trail('Straight', 'Equestre', start, end),
  ]);
  expect((await route([start, end])).wayIds).toEqual([followed.id]);
  expect((await route([start, end], '&mode=foot')).wayIds).toEqual([banned.id]);
  const points = [start, end].map(position).map(([lng, lat]) => ({ lat, lng }));
  const onPhone = await phoneRouter(server).route({
    points,
    mode: 'horse',
    avoid: [],
    day: '2026-06-01',
  } as any);
  expect(onPhone.route.wayIds).toEqual([followed.id]);
});

test('a kept area holds the horse routes around it', async () => {
  const origin = { lat: 49, lng: 3 };
  const app = await startHeadlessApp(server, { as: await server.signUp() });
  const { savedPlaces, offlineAreas, mapLookup } = app.stores;
  const id = await savedPlaces.create({ name: 'Yard', kind: 'yard', ...origin });
  await offlineAreas.keep({ id, ...origin });
  await vi.waitUntil(() => offlineAreas.state.getState().areas[id].ways, 60_000);
  await offlineAreas.pause(id);
  app.setOnline(false);
  const { items } = await mapLookup.phone.horseRoutes(origin);
  expect(items.map(({ title }) => title).sort()).toEqual(['North', 'Straight']);
});
