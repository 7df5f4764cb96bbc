import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toLatLng } from '@licol/domain/common/geo';
import { toGrid } from '@licol/domain/common/grid';
import { boxAround } from '@licol/domain/common/mercator';
import { heightsFrom } from '@licol/domain/terrain/heights';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { removeSource } from '../../backend/src/importer/importSource';
import { patchesIn } from '../../backend/src/models/terrain';
import { emptySite } from '../support/routingSite';
import { startTestServer } from '../support/server';
import { importHills, square } from '../support/sketchedMap';

const TRACK = { highway: 'track' };

let server: any;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function importBytes(name: string, bytes: Uint8Array | string) {
  const file = path.join(server.services.settings.STORAGE_DIR, name);
  await writeFile(file, bytes);
  return name === 'credits.json' || importFile(server.services.db, file);
}

async function heightAt(lat: number, lng: number) {
  const { x, y } = toGrid({ lat, lng });
  return heightsFrom(await patchesIn(server.services.db, boxAround({ lat, lng }, 1)))(x, y);
}

/** Rises 1 m for each column and 2 m for each row, with a void in the middle. */
function sampleHgt() {
  const bytes = Buffer.alloc(2 * 1201 ** 2);
  for (let at = 0; at < 1201 ** 2; at++) {
    const [column, row] = [at % 1201, Math.floor(at / 1201)];
    bytes.writeInt16BE(Math.hypot(column - 600, row - 600) < 9 ? -32768 : 10 + column + 2 * row, 2 * at);
  }
  return bytes;
}

/** 50 cells to a side, rising 10 m for each column and 1 m for each row. Its last rows have no data. */
const sampleTiff = (keys: object, [x, y]: number[], cell: number) =>
  new Uint8Array(
    writeArrayBuffer(
      Float32Array.from(range(2500), (at) => (at < 2000 ? 100 + 10 * (at % 50) + Math.floor(at / 50) : -99)),
      {
        width: 50,
        height: 50,
        ModelPixelScale: [cell, cell, 0],
        ModelTiepoint: [0, 0, 0, x, y, 0],
        GDAL_NODATA: '-99',
        ...keys,
      },
    ),
  );
const IN_DEGREES = { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: 4326 };
const projected = (code: number) => ({ GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: code });

test('SRTM is placed by its name, with its voids filled, and a finer file goes over it', async () => {
  await importBytes('credits.json', JSON.stringify({ 'download.hgt.zip': { credit: 'Sample survey' } }));
  await importBytes(
    'download.hgt.zip',
    zipSync({ 's21w051.hgt': sampleHgt(), '__MACOSX/._s21w051.hgt': Buffer.alloc(9) }, { level: 0 }),
  );
  expect(await heightAt(-20.25, -50.9)).toBeCloseTo(10 + 120 + 600, 0);
  expect(await heightAt(-20.5, -50.5)).toBeCloseTo(10 + 600 + 1200, 0);
  const { credits, regions } = (await server.guest.get('/api/map-data')).body;
  expect([credits[0].credit, regions]).toEqual(['Sample survey', []]);

  await importBytes(
    'fine.tif',
    sampleTiff({ ...IN_DEGREES, GTRasterTypeGeoKey: 2 }, [-50.9, -20.25], 0.0005),
  );
  expect(await heightAt(-20.26, -50.89)).toBeCloseTo(100 + 200 + 20, 0);
  expect(await heightAt(-20.2725, -50.89)).toBeCloseTo(10 + 132 + 654, 0);
  await removeSource(server.services.db, 'download.hgt.zip');
  expect(await heightAt(-20.2725, -50.89)).toBeNaN();
});

test('a GeoTIFF in Lambert-93 has its heights in the middle of its cells', async () => {
  // The projection's origin, 46.5° N 3° E, is at 700 km east and 6,600 km north.
  await importBytes('Sample.TIFF', sampleTiff(projected(2154), [700_000 - 1500, 6_600_000 + 750], 75));
  expect(await heightAt(46.5, 3)).toBeCloseTo(100 + 195 + 9.5, 0);
});

test.each([
  ['heights.hgt', () => Buffer.alloc(8), 'its name must give its south-west corner'],
  ['N45E005.hgt', () => Buffer.alloc(2_000_000), 'it seems cut'],
  ['N45E005.hgt', () => sampleHgt().swap16(), 'not on the Earth'],
  ['N45E005.hgt.zip', () => '<html>Sign in</html>', 'not a whole zip'],
  ['N45E005.hgt.zip', () => zipSync({ 'readme.txt': Buffer.alloc(9) }), 'must hold one .hgt file'],
  ['page.tif', () => '<html>Sign in</html>', 'not a whole GeoTIFF'],
  ['empty.tif', () => '', 'not a whole GeoTIFF'],
  ['cut.tif', () => sampleTiff(IN_DEGREES, [2, 47], 0.001).subarray(0, 5000), 'not a whole GeoTIFF'],
  ['swiss.tif', () => sampleTiff(projected(2056), [2_600_000, 1_200_000], 25), 'in degrees or in Lambert-93'],
  ['lost.tif', () => sampleTiff(IN_DEGREES, [700_000, 6_600_000], 25), 'not on the Earth'],
  ['world.tif', () => sampleTiff(IN_DEGREES, [-50, 50], 2), 'too wide'],
])('%s is refused in one line', async (name, bytes, message) => {
  await expect(importBytes(name, bytes())).rejects.toThrow(
    new RegExp(`^${name} was not imported: .*${message}.*$`),
  );
});

test.each(['before', 'after'])(
  'with heights imported %s the ways, a loop and a path have their climb',
  async (order) => {
    const { way, hills, position, load, loops } = emptySite(server);
    const steps = [
      () =>
        importHills(
          server.services.db,
          `Sample slope ${order}`,
          hills((_east, north) => 600 + north / 10),
        ),
      () => load(way(TRACK, ...square(1000))).then(() => loops(4000)),
    ];
    for (const step of order === 'before' ? steps : steps.reverse()) await step();
    const [loop] = (await loops(4000)).items;
    expect(loop).toMatchObject({ ascentM: 100, descentM: 100, durationS: 2400 + 600 });
    expect(Math.abs(loop.steepest.percent)).toBe(10);
    expect([0, 50, 100].map((at) => loop.profile[at])).toMatchObject([
      { atM: 0, heightM: 600 },
      { atM: 2000, heightM: expect.closeTo(700, -1), lat: expect.closeTo(position([1000, 1000])[1], 4) },
      { atM: 4000, heightM: 600 },
    ]);
    const { lat, lng } = toLatLng(position([0, 0]));
    const { items } = (await server.guest.get(`/api/places?category=paths&lat=${lat}&lng=${lng}`)).body;
    expect(items[0].slope).toEqual({ ascentM: 100, descentM: 100, steepestPercent: 10 });
  },
);

test('neither rough heights nor a bridge over a gorge make a level way climb', async () => {
  const { way, hills, load, route } = emptySite(server);
  const ground = (east: number) => (Math.abs(east) < 200 ? 400 : 500 + 5 * Math.sin(east ** 2));
  await importHills(server.services.db, 'Sample gorge', hills(ground));
  await load(
    way(TRACK, [-2000, 0], [-300, 0]),
    way({ ...TRACK, bridge: 'yes' }, [-300, 0], [300, 0]),
    way(TRACK, [300, 0], [2000, 0]),
  );
  const ends = [
    [-2000, 0],
    [2000, 0],
  ];
  expect((await route(ends)).ascentM).toBeLessThan(20);
  expect((await route(ends, '&straight=1')).ascentM).toBeGreaterThan(95);
});

test('a route goes round very steep ground, but over a gentle rise', async () => {
  const { way, hills, load, route } = emptySite(server);
  const [over, around] = [
    way(TRACK, [-500, 0], [500, 0]),
    way(TRACK, [-500, 0], [-500, 700], [500, 700], [500, 0]),
  ];
  await load(over, around);
  for (const [grade, taken] of [
    [0.1, over],
    [0.35, around],
  ] as const) {
    await importHills(
      server.services.db,
      'Sample cone',
      hills((east, north) => 200 + grade * Math.max(0, 400 - Math.hypot(east, north))),
    );
    expect(
      (
        await route([
          [-500, 0],
          [500, 0],
        ])
      ).wayIds,
    ).toEqual([taken.id]);
  }
});

test('a road tunnel that 1.0.0 imported is found again in the base map', async () => {
  const { way, load, route } = emptySite(server);
  const { db } = server.services;
  const around = way({ highway: 'residential' }, [0, 0], [0, 900], [700, 900], [700, 0]);
  await load(way({ highway: 'residential', tunnel: 'yes' }, [0, 0], [700, 0]), around);
  await db.query(`UPDATE ways SET facts = facts::jsonb - 'structure'`);
  await db.query(await readFile('backend/migrations/0181_routing.sql', 'utf8'));
  expect(
    (
      await route([
        [0, 0],
        [700, 0],
      ])
    ).wayIds,
  ).toEqual([around.id]);
});
