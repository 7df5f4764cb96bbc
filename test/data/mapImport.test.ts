import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { haversineM } from '@licol/domain/common/geo';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { worldTowns } from '../../backend/src/places/worldTowns';
import { outsideData } from '../support/outsideData';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { db, settings } = server.services;
const LANNION = { lat: 48.7358, lng: -3.4531 };
const VADUZ = { lat: 47.1461, lng: 9.5395 };

const nearby = async (query) =>
  (await server.guest.get(`/api/places?${new URLSearchParams(query)}`)).body.items;
const pathsAround = (centre) => nearby({ ...centre, category: 'paths', radius: 50_000, limit: 2000 });

function scratchFile(name: string, content: string | Buffer) {
  writeFileSync(path.join(settings.STORAGE_DIR, name), content);
  return path.join(settings.STORAGE_DIR, name);
}

function runImport(...typed: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx/esm', 'backend/src/commands/import.ts', ...typed], {
    env: { ...process.env, DATABASE_URL: settings.DATABASE_URL, INIT_CWD: outsideData() },
  });
  return { child, ended: Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]) };
}

test('the French vets come in the order of a brute-force search, around 50 towns', async () => {
  const file = outsideData('starter', 'vets-france.csv');
  await importFile(db, file);
  const vets = (await db.query('SELECT listing::json FROM places')).rows.map(({ listing }) => listing);
  const towns = worldTowns().filter(({ country }) => country === 'FR');
  for (const index of fc.sample(fc.noBias(fc.nat(towns.length - 1)), { seed: 7, numRuns: 50 })) {
    const { lat, lng } = towns[index];
    const distances = new Map(vets.map((vet) => [vet.sourceId, haversineM({ lat, lng }, vet)]));
    const expected = [...distances.values()].sort((a, b) => a - b).slice(0, 50);
    const found = await nearby({ lat, lng, category: 'vet', radius: 500_000 });
    expect(found.map(({ sourceId }) => distances.get(sourceId))).toEqual(expected);
    expect(found.map(({ distanceM }) => distanceM)).toEqual(expected.map(Math.round));
  }
});

test('the command imports whole folders, from where it was typed, and sums each file up', async () => {
  const [summary, errors, [code]] = await runImport('starter', 'osm').ended;
  expect([errors, code]).toEqual(['', 0]);
  expect(summary).toMatch(/^vets-france.csv: places 5,447/m);
  expect(summary).toMatch(/^fr-redon-unsorted.osm: .*skipped for missing nodes or broken outlines \d+/m);
  const { regions, credits } = (await server.guest.get('/api/map-data')).body;
  expect(regions).toHaveLength(6);
  expect(regions).toContainEqual(
    expect.objectContaining({ name: 'fr-lannion.osm.pbf', dataDate: '2026-03-15', sample: false }),
  );
  expect(regions).toContainEqual(
    expect.objectContaining({ name: 'fr-haute-maurienne.osm.pbf', dataDate: null }),
  );
  expect(credits[0]).toMatchObject({ credit: '© OpenStreetMap contributors', files: { length: 6 } });
});

test.each([
  ['Lannion', LANNION, 49],
  ['Séchilienne', { lat: 45.0446, lng: 5.8246 }, 51],
  ['Haute-Maurienne', { lat: 45.2446, lng: 6.8043 }, 631],
  ['Liechtenstein', VADUZ, 746],
  ['Redon', { lat: 47.651, lng: -2.084 }, 1],
  ['Pont-de-Veyle', { lat: 46.264, lng: 4.888 }, 1],
])('%s has its paths, each way once', async (_name, centre, kilometres) => {
  const paths = await pathsAround(centre);
  const wayIds = paths.flatMap((found) => found.wayIds);
  expect(new Set(wayIds).size).toBe(wayIds.length);
  expect(wayIds.length).toBeGreaterThan(paths.length);
  expect(sumBy(paths, ({ lengthM }) => lengthM)).toBeGreaterThan(kilometres * 980);
});

test.each([
  [
    'fr-lannion.osm.pbf',
    'cut',
    readFileSync(outsideData('starter', 'fr-lannion.osm.pbf')).subarray(0, 900_000),
  ],
  ['fr-lannion.osm.pbf', 'foreign', '<html>Not found</html>'],
  ['fr-lannion.osm.pbf', 'empty', ''],
  [
    'fr-pont-de-veyle.osm.gz',
    'cut',
    readFileSync(outsideData('osm', 'fr-pont-de-veyle.osm.gz')).subarray(0, 200_000),
  ],
  [
    'fr-redon-unsorted.osm',
    'cut',
    readFileSync(outsideData('osm', 'fr-redon-unsorted.osm')).subarray(0, 900_000),
  ],
  ['fr-redon-unsorted.osm', 'foreign', '<gpx/>'],
])('%s, %s, gives a one-line cause and changes nothing', async (name, _fault, content) => {
  const before = await server.guest.get('/api/map-data');
  await expect(importFile(db, scratchFile(name, content))).rejects.toThrow(/^\S+ was not imported: .+$/);
  expect((await server.guest.get('/api/map-data')).body).toEqual(before.body);
});

/** Each block is the length of its header, the header, which ends with the length of the data, and the data. */
function blockStarts(pbf: Buffer) {
  const starts = [];
  for (let at = 0; at < pbf.length;) {
    starts.push(at);
    const header = pbf.subarray(at + 4, at + 4 + pbf.readUInt32BE(at));
    const varint = header.subarray(header.indexOf(0x18) + 1);
    at += 4 + header.length + varint.reduceRight((size, byte) => size * 128 + (byte & 127), 0);
  }
  return starts;
}

test('an extract without its last block is refused, and keeps its rides, unless the operator insists', async () => {
  const whole = readFileSync(outsideData('starter', 'liechtenstein.osm.pbf'));
  const cut = scratchFile('liechtenstein.osm.pbf', whole.subarray(0, blockStarts(whole).at(-1)));
  const rides = async () =>
    (await server.guest.get(`/api/rides?lat=${VADUZ.lat}&lng=${VADUZ.lng}&radius=30000`)).body.items;
  await (await server.signUp()).put(`/api/rides/${(await rides())[0].id}/like`);
  const before = await rides();

  const [, errors, [code]] = await runImport(cut).ended;
  expect([code, errors]).toEqual([1, expect.stringMatching(/rides fall from \d+ to 0.*--force/)]);
  expect(await rides()).toEqual(before);

  expect((await runImport('--force', cut).ended)[2][0]).toBe(0);
  expect(await rides()).toEqual([]);
  await importFile(db, outsideData('starter', 'liechtenstein.osm.pbf'));
  expect((await server.guest.get(`/api/rides/${before[0].id}`)).body.likeCount).toBe(1);
});

test('an editor’s export, with doubled and negative ids, imports', async () => {
  const nodes = '<node id="-2" lat="10.001" lon="10"/><node id="7" lat="10" lon="10"/>';
  const way =
    '<way id="5"><nd ref="7"/><nd ref="-2"/><tag k="highway" v="track"/><tag k="name" v="A &quot;b&quot;\\n&#9;é"/></way>';
  const route =
    '<relation id="1"><member type="way" ref="5" role=""/><tag k="route" v="horse"/><tag k="name" v="a=b, 100% é"/></relation>';
  await importFile(
    db,
    scratchFile('export.osm', `<osm version="0.6">${route}${way}${nodes}${nodes}${way}</osm>`),
  );
  expect(await pathsAround({ lat: 10, lng: 10 })).toMatchObject([
    {
      name: 'A "b"\\n\té',
      wayIds: [5],
      lengthM: 111,
      horseAccess: 'allowed',
      routes: [{ name: 'a=b, 100% é' }],
    },
  ]);
});

test('a killed import leaves the old data, and the next one works', async () => {
  const before = await pathsAround(VADUZ);
  const { child, ended } = runImport('starter/liechtenstein.osm.pbf');
  const copying = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'COPY%'";
  await expect.poll(async () => (await db.query(copying)).rowCount, { interval: 5, timeout: 60_000 }).toBe(1);
  child.kill('SIGKILL');
  expect((await ended)[2]).toEqual([null, 'SIGKILL']);
  expect(await pathsAround(VADUZ)).toEqual(before);
  await importFile(db, outsideData('starter', 'liechtenstein.osm.pbf'));
  expect(await pathsAround(VADUZ)).toEqual(
    before.map((each) => ({ ...each, fetchedAt: expect.any(String) })),
  );
});
