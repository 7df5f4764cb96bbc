import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { haversineM, toLatLng, type Position } from '@licol/domain/common/geo';
import { tileAt, toWorld } from '@licol/domain/common/mercator';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPool } from '../../backend/src/config/db';
import { contoursOf } from '../../backend/src/tiles/contours';
import { BUILDING, GROUND, LAND, ROADS, WATER } from '../../backend/src/tiles/style';
import { createTileCache } from '../../backend/src/tiles/tileCache';
import { readTileContent } from '../../backend/src/tiles/tileContent';
import { positionsOf } from '../../backend/src/utils/shapes';
import { startTestServer } from '../support/server';
import { importHills, importSketch, sketchAround, square } from '../support/sketchedMap';

const COAST = { natural: 'coastline' };
const TRACK = { highway: 'track' };

let server: any;
// As for `npm run import`, the database is all that it shares with the server.
let importer: any;
beforeAll(async () => {
  server = await startTestServer();
  importer = createPool(server.services.settings.DATABASE_URL);
});
afterAll(() => importer.end().then(() => server.close()));

const storage = (...parts: string[]) => path.join(server.services.settings.STORAGE_DIR, ...parts);
const cachedFiles = () => readdir(storage('tiles')).catch(() => []);

function getTile(position: Position, zoom: number, headers = {}) {
  const { x, y } = tileAt(toWorld(toLatLng(position)), zoom);
  return server.guest.get(`/tiles/${zoom}/${x}/${y}.png`, undefined, headers);
}

async function colourAt(position: Position, zoom: number) {
  const pixel = tileAt(toWorld(toLatLng(position)), zoom + 9);
  const spot = { left: pixel.x % 512, top: pixel.y % 512, width: 1, height: 1 };
  const rgb = await sharp((await getTile(position, zoom)).body)
    .extract(spot)
    .raw()
    .toBuffer();
  return `#${rgb.toString('hex').toUpperCase()}`;
}

test('with nothing imported, there is land and sea everywhere', async () => {
  const { headers, body } = await getTile([0, 0], 0);
  expect(headers.get('content-type')).toBe('image/png');
  expect(await sharp(body).metadata()).toMatchObject({ width: 512, height: 512 });
  for (const zoom of [2, 17]) {
    const places: Position[] = [
      [-30, 45],
      [-10, 68],
      [-177, 67.5],
      [100, -80],
    ];
    expect(await Promise.all(places.map((place) => colourAt(place, zoom)))).toEqual([
      WATER,
      WATER,
      LAND,
      LAND,
    ]);
  }
});

test('a region shows its woods, water and roads, and its buildings close up', async () => {
  const { position, area, way } = sketchAround({ lat: 44.3, lng: -0.6 });
  const wood = area({ natural: 'wood' }, ...square(900));
  wood.shapes.push(...area({}, ...square(300, [300, 300]).reverse()).shapes);
  await importSketch(importer, 'Sample farm', [
    wood,
    area({ natural: 'water' }, ...square(300, [-400, 0])),
    area({ building: 'stable' }, ...square(80, [-400, 500])),
    way({ highway: 'primary' }, [-500, -100], [1000, -100]),
  ]);
  const spots = [
    [100, 100],
    [450, 450],
    [-250, 150],
    [-360, 540],
  ].map(position);
  const coloursAt = (zoom: number) => Promise.all(spots.map((spot) => colourAt(spot, zoom)));
  expect(await coloursAt(12)).toEqual([GROUND.wood, LAND, WATER, LAND]);
  expect(await coloursAt(17)).toEqual([GROUND.wood, LAND, WATER, BUILDING]);
  expect(await colourAt(position([0, -100]), 16)).toBe(ROADS.primary.colour);
});

test.each([
  ['land', { lat: 44.4, lng: -0.9 }],
  ['sea', { lat: 45, lng: -4 }],
])('an imported coast overrules a world outline that says %s', async (name, origin) => {
  const { position, way } = sketchAround(origin);
  await importSketch(importer, `Sample coast on ${name}`, [
    way(COAST, [-5000, 0], [-100, 0], [0, -600]),
    way(COAST, [0, -600], [100, 0], [5000, 0]),
    way(COAST, ...square(300, [1000, -1300])),
    way(TRACK, [-3000, 900], [3000, 900]),
  ]);
  const [ashore, cape, island, bay, offTheCape, openSea] = [
    [-900, 300],
    [0, -200],
    [1150, -1150],
    [500, -200],
    [60, -900],
    [-900, -2500],
  ];
  for (const zoom of [11, 17]) {
    const colours = [ashore, cape, island, bay, offTheCape, openSea].map((spot) =>
      colourAt(position(spot), zoom),
    );
    expect(await Promise.all(colours)).toEqual([LAND, LAND, LAND, WATER, WATER, WATER]);
  }
});

test('an estuary with one bank cut short does not flood the land behind it', async () => {
  const { position, way } = sketchAround({ lat: 44.1, lng: -0.3 });
  await importSketch(importer, 'Sample estuary', [
    way(COAST, [-1000, 100], [3000, 100], [3000, 0], [0, 0], [0, -50]),
    way(TRACK, [0, 500], [3000, 500]),
  ]);
  expect(await colourAt(position([1500, 50]), 14)).toBe(WATER);
  expect(await colourAt(position([-500, -300]), 14)).toBe(LAND);
});

test('an open coast keeps its sea right up to where the extract cuts it', async () => {
  // The world's outline puts the shore over a kilometre further west.
  const { position, way } = sketchAround({ lat: 44.3, lng: -1.255 });
  expect(await colourAt(position([-600, 1900]), 14)).toBe(LAND);
  await importSketch(importer, 'Sample beach', [
    way(COAST, [0, 2000], [0, -2000]),
    way(TRACK, [500, 0], [900, 0]),
  ]);
  await expect.poll(() => colourAt(position([-600, 1900]), 14)).toBe(WATER);
  expect(await colourAt(position([100, 1900]), 14)).toBe(LAND);
});

test('heights place the shore where no coast was imported, and a gap in them inland is no sea', async () => {
  for (const [origin, beyond] of [
    [{ lat: 45, lng: -1.19 }, WATER],
    [{ lat: 45, lng: 1 }, LAND],
  ] as const) {
    const { position, hills } = sketchAround(origin);
    expect(await colourAt(position([-300, 0]), 13)).toBe(LAND);
    await importHills(
      importer,
      `Sample dunes ${origin.lng}`,
      hills((east) => (east > 0 ? 15 : NaN)),
    );
    await expect.poll(() => colourAt(position([-300, 0]), 14)).toBe(beyond);
    expect(await colourAt(position([300, 0]), 14)).toBe(LAND);
  }
});

test('contours run at their heights, stop where heights do, and renew a cached tile', async () => {
  const { position, way, hills } = sketchAround({ lat: 46.5, lng: 0.5 });
  await importSketch(importer, 'Sample hill paths', [way(TRACK, ...square(4000, [-2000, -2000]))]);
  const flat = (await getTile(position([0, 0]), 14)).body;
  await importHills(
    importer,
    'Sample hill',
    hills((east, north) => (east > 300 ? NaN : Math.max(95, 205 - Math.hypot(east, north) / 10))),
  );
  await expect
    .poll(async () => (await getTile(position([0, 0]), 14)).body.length)
    .toBeGreaterThan(2 * flat.length);

  const summit = toLatLng(position([0, 0]));
  const tile = tileAt(toWorld(summit), 14);
  const contours = contoursOf(tile, (await readTileContent(importer, tile)).patches);
  expect(new Set(contours.map(({ heightM }) => heightM)).size).toBe(11);
  for (const { heightM, line } of contours) {
    for (const point of positionsOf(line))
      expect(Math.abs(haversineM(summit, toLatLng(point)) - 10 * (205 - heightM))).toBeLessThan(25);
  }
});

test('a path with no coastline near it still stands on land', async () => {
  const { position, way } = sketchAround({ lat: 45, lng: -5 });
  await importSketch(importer, 'Sample causeway', [way(TRACK, [0, 0], [2000, 0])]);
  expect(await colourAt(position([1000, 50]), 14)).toBe(LAND);
  expect(await colourAt(position([1000, 500]), 14)).toBe(WATER);
});

test('a tile is kept on disk until its own region is imported again, and an empty one never', async () => {
  const { position, area, way } = sketchAround({ lat: 47.5, lng: 4.8 });
  const middle = position([500, 500]);
  const load = (tags: object) =>
    importSketch(importer, 'Sample plot', [area(tags, ...square(1000)), way(TRACK, ...square(1000))]);
  const elsewhere = async () => (await getTile([10, 50], 14)).headers.get('etag');
  const before = await elsewhere();
  expect(await colourAt(middle, 14)).toBe(LAND);

  await load({ natural: 'wood' });
  await expect.poll(() => colourAt(middle, 14)).toBe(GROUND.wood);
  const etag = (await getTile(middle, 14)).headers.get('etag');
  const revalidate = () => getTile(middle, 14, { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' });
  expect((await revalidate()).status).toBe(304);

  const empties = await Promise.all(
    [position([-9000, 0]), [2.35, 48.85]].map((place: any) => getTile(place, 15)),
  );
  await server.restart();
  for (const { headers } of empties)
    expect(await cachedFiles()).not.toContain(JSON.parse(headers.get('etag')));
  expect(await cachedFiles()).toContain(JSON.parse(etag));
  await writeFile(storage('tiles', JSON.parse(etag)), 'from the disk');
  expect(String((await getTile(middle, 14)).body)).toBe('from the disk');

  await load({ landuse: 'meadow' });
  await expect.poll(async () => (await revalidate()).status).toBe(200);
  expect(await colourAt(middle, 14)).toBe(GROUND.meadow);
  expect(await elsewhere()).toBe(before);
});

test('the disk cache keeps to its size, drops what was read least lately, and counts an earlier run', async () => {
  const folder = storage('small');
  const open = () => createTileCache(folder, 3 * 4096);
  const cache = open();
  for (const name of ['a', 'b', 'c']) await cache.write(name, Buffer.from(name));
  expect(String(await cache.read('a'))).toBe('a');
  await cache.write('d', Buffer.from('d'));
  await expect.poll(() => readdir(folder)).toEqual(['a', 'c', 'd']);
  await open().write('e', Buffer.alloc(3 * 4096));
  await expect.poll(() => readdir(folder)).toEqual(['e']);
});

test.each([
  ['18/0/0', { z: 'Enter a value from 0 to 17.' }],
  ['-1/0/0', { z: 'Enter a value from 0 to 17.' }],
  ['3/8/0', { x: 'Enter a value from 0 to 7.' }],
  ['3/0/1.5', { y: 'Enter a whole number.' }],
  ['3/0/..%2F..%2Fmedia', { y: 'Enter a number.' }],
])('/tiles/%s.png is refused, with the limit', async (tile, fields) => {
  expect(await server.guest.get(`/tiles/${tile}.png`)).toMatchObject({
    status: 422,
    body: { error: { fields } },
  });
});
