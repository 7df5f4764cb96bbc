import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OSM_CREDIT } from '@licol/domain/places/dataset';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { creditOf } from '../../backend/src/importer/credits';
import { importDataFolder, refuseNamesakes } from '../../backend/src/importer/dataFolder';
import { importFile } from '../../backend/src/importer/importFile';
import { removeSource } from '../../backend/src/importer/importSource';
import { importExtract, sketchAround } from '../support/extract';
import { startTestServer } from '../support/server';

const HEADER = 'source_id,category,name,lat,lng,address,phone';
const SAMPLE_LIST = `${HEADER}
a,vet,Clinique équine du Val,60.01,3,"3 rue des Prés, Villechêne",02 61 91 00 01
b,vet,,60,3.015,Vaucœur,
c,stable,Poney club du Val,60,3,Vaucœur,
`;

const folder = mkdtempSync(path.join(tmpdir(), 'licol-data-'));
function write(name: string, text: string) {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}
write('list.csv', SAMPLE_LIST);
write(
  'credits.json',
  JSON.stringify({
    'list.csv': { credit: 'Sample register', licence: 'CC0-1.0' },
    'b.pbf': { credit: 'Sample mirror' },
  }),
);

const server = await startTestServer({ settings: { DATA_DIR: folder } });
afterAll(() => server.close().finally(() => rmSync(folder, { recursive: true })));

const { db } = server.services;
const get = async (route: string, query = {}) =>
  (await server.guest.get(`/api/${route}?${new URLSearchParams(query)}`)).body;
const page = (query = {}) => get('places', { lat: 60, lng: 3, category: 'vet', ...query });
const places = async (query = {}) => (await page(query)).items.map(({ fetchedAt: _, ...place }) => place);
const ids = async (query = {}) => (await places(query)).map(({ sourceId }) => sourceId);
const importList = (text: string) => importFile(db, write('list.csv', text));

describe('the data folder', () => {
  test('is served from the start, by true distance, with its credit', async () => {
    expect((await page()).items).toEqual([
      expect.objectContaining({
        sourceId: 'b',
        name: 'Veterinary practice, Vaucœur',
        unnamed: true,
        town: 'Vaucœur',
        equine: false,
        distanceM: 834,
      }),
      {
        sourceId: 'a',
        unnamed: false,
        category: 'vet',
        categories: ['vet'],
        name: 'Clinique équine du Val',
        lat: 60.01,
        lng: 3,
        address: '3 rue des Prés, Villechêne',
        town: 'Villechêne',
        phone: '02 61 91 00 01',
        equine: true,
        source: 'Sample register',
        sample: false,
        fetchedAt: expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/),
        distanceM: 1112,
      },
    ]);
    expect((await get('map-data')).credits).toContainEqual({
      credit: 'Sample register',
      licence: 'CC0-1.0',
      files: ['list.csv'],
    });
  });

  test('is filtered and paged', async () => {
    expect(await ids({ equine: true })).toEqual(['a']);
    expect(await ids({ category: 'instructor' })).toEqual(['c']);
    expect(await page({ radius: 1000, limit: 1 })).toMatchObject({
      items: [{ sourceId: 'b' }],
      nextCursor: null,
    });
    const { nextCursor } = await page({ limit: 1 });
    expect(await page({ limit: 1, cursor: nextCursor })).toMatchObject({
      items: [{ sourceId: 'a' }],
      nextCursor: null,
    });
    expect(await page({ category: 'dentist' })).toEqual({ items: [], nextCursor: null });
  });

  test('is read again only where it changed, and a bad file stops nothing', async () => {
    const log = { info: vi.fn(), error: vi.fn() };
    const start = () => importDataFolder({ db, log } as any, folder);
    const { revision } = await get('map-data');
    await start();
    write('list.csv', 'not a list');
    await start();
    expect(log.error.mock.calls).toEqual([[expect.stringContaining('list.csv was not imported')]]);
    expect(await get('map-data')).toMatchObject({ revision });
    write('list.csv', `${HEADER}\nz,vet,,60,3,Vaucœur,\n`);
    await start();
    expect(await ids()).toEqual(['z']);
  });
});

describe('a list of places', () => {
  let clean;
  beforeAll(async () => {
    await importList(SAMPLE_LIST);
    clean = await places();
  });

  test('reads the same as a French spreadsheet saves it', async () => {
    const rows = [
      '\uFEFFMes vétérinaires;;;;;;',
      ';;;;;;',
      'Name;LNG;LAT;Source ID;Category;Phone;Address',
      'Clinique équine du Val;3;60,01;a;Vétérinaire;02 61 91 00 01;3 rue des Prés, Villechêne',
      '',
      ';3,015;60; b ;VET;;Vaucœur',
    ];
    await importList(rows.join('\r\n'));
    expect(await places()).toEqual(clean);
  });

  test.each([
    ['x,vet,X,95,3,,\n', 'line 3, lat: Enter a value from -90 to 90.'],
    ['x,vet,X,60,,,\n', 'line 3, lng: This is required.'],
    ['x,bakery,X,60,3,,\n', 'line 3, category: Choose one of'],
    ['x,vet,X\0,60,3,,\n', 'line 3, name:'],
    ['x,vet,"X,60,3,,\n', 'line 3: A quotation mark'],
    ['x,vet,X,60,5,3,2,,\n', 'line 3'],
    ['new,vet,Another,45,3,,\n', 'line 3: Line 2 gives this source_id to a place elsewhere.'],
    ['x,vet,X,60,3.1', 'line 3'],
  ])('with the row %j is refused whole', async (row, message) => {
    await expect(importList(`${HEADER}\nnew,vet,New,60,3,,\n${row}`)).rejects.toThrow(
      `list.csv was not imported: ${message}`,
    );
    expect(await places()).toEqual(clean);
  });

  test('finds neighbours across the date line', async () => {
    await importList(`${HEADER}\neast,vet,,-17,179.9,East,\nwest,vet,,-17,-179.99,West,\n`);
    expect(await ids({ lat: -17, lng: 179.99 })).toEqual(['west', 'east']);
  });
});

describe('places of an extract', () => {
  const here = { lat: 45, lng: 3 };
  const { node, way, area } = sketchAround(here);
  beforeAll(() =>
    importExtract(db, 'region', [
      node(1, { amenity: 'veterinary', phone: '02 61 91 00 02' }, [0, 0]),
      node(2, { leisure: 'horse_riding' }, [550, 50]),
      node(3, { amenity: 'dentist', name: 'Dr Sample' }, [0, 9]),
      node(4, { place: 'village', name: 'Sainte-Œillère' }, [900, 0]),
      node(5, { place: 'hamlet', name: 'Paris' }, [90, 0]),
      node(8, { place: 'hamlet', name: 'Crec’h Allot' }, [90, 700]),
      area(
        6,
        { leisure: 'horse_riding', name: 'Écurie de l’Œillère' },
        [500, 0],
        [600, 0],
        [600, 99],
        [500, 0],
      ),
      way(7, { highway: 'track' }, [0, 0], [100, 100]),
    ]),
  );

  test('merge a node with its area, take the nearest village, and leave out a human dentist', async () => {
    expect(await places({ ...here, category: 'stable' })).toMatchObject([
      { sourceId: 'node/2', name: 'Écurie de l’Œillère', town: 'Sainte-Œillère' },
    ]);
    expect(await places({ ...here, category: 'dentist' })).toEqual([]);
  });

  test('are one place with a listed one of the same source id, until the list goes', async () => {
    await importList(
      `${HEADER}\nnode/1,vet,Cabinet du Val,45,3,Vaucœur,\nway/6,stable,Écurie,45,3,Vaucœur,\n`,
    );
    expect(await places(here)).toMatchObject([
      { name: 'Cabinet du Val', phone: '02 61 91 00 02', source: 'Sample map · Sample register' },
    ]);
    expect(await ids({ ...here, category: 'stable' })).toEqual(['node/2']);
    const { revision } = await get('map-data');
    await removeSource(db, 'list.csv');
    expect(await places(here)).toMatchObject([{ unnamed: true, source: 'Sample map' }]);
    expect((await get('map-data')).revision).not.toBe(revision);
  });

  test('tell the app where there is data', async () => {
    const bounds = {
      west: expect.closeTo(3, 4),
      south: expect.closeTo(45, 4),
      east: expect.closeTo(3.0013, 4),
      north: expect.closeTo(45.0009, 4),
    };
    expect((await get('map-data')).regions).toEqual([
      { name: 'region', bounds, dataDate: '2026-01-01', sample: true },
    ]);
  });

  test.each([
    ['belabre', { name: 'Bélâbre', kind: 'village', country: 'FR' }],
    ['vendoeuvres', { name: 'Vendœuvres', area: 'Châteauroux' }],
    ['st malo', { name: 'Saint-Malo' }],
    ['PARIS', { name: 'Paris', kind: 'city' }],
    ['lisle adam', { name: "L'Isle-Adam" }],
    ['crech allot', { name: 'Crec’h Allot', kind: 'hamlet' }],
    ['crechallot', { name: 'Crec’h Allot' }],
    ['ecuriedeloeillere', { kind: 'place' }],
    ['22300', { name: 'Lannion' }],
    ['75011', { name: 'Paris', kind: 'city' }],
    ['20000 ajaccio', { name: 'Ajaccio' }],
    ['lannion 22', { name: 'Lannion' }],
    ['Valence (82)', { name: 'Valence', lat: expect.closeTo(44.1, 1) }],
    ['paris 15', { name: 'Paris', kind: 'hamlet' }],
    ['ste-oeil', { name: 'Sainte-Œillère', distanceM: 900 }],
    ["oeillere l'ecurie", { kind: 'place', place: { sourceId: 'node/2' } }],
  ])('"%s" finds %o', async (q, result) => {
    expect((await get('places/search', { q, ...here })).items[0]).toMatchObject(result);
  });

  test.each(["'", 'zzq:* | !', 'zzq\\', '%%', 'zzq\u0085\u200b x'])('%j finds nothing', async (q) => {
    expect(await get('places/search', { q })).toEqual({ items: [], nextCursor: null });
  });
});

test('OpenStreetMap is credited whatever credits.json says', async () => {
  expect(await creditOf(path.join(folder, 'a.pbf'), OSM_CREDIT)).toEqual({
    credit: '© OpenStreetMap contributors',
    licence: 'ODbL-1.0',
  });
  expect(await creditOf(path.join(folder, 'b.pbf'), OSM_CREDIT)).toMatchObject({
    credit: '© OpenStreetMap contributors, Sample mirror',
  });
});

test('the operator is told in one line what is missing', async () => {
  await expect(importFile(db, write('notes.txt', ''))).rejects.toThrow('must end in one of .pbf');
  await expect(importFile(db, path.join(folder, 'gone.csv'))).rejects.toThrow('no such file');
  expect(() => refuseNamesakes(['north/vets.csv', 'south/vets.csv'])).toThrow('same name');
  vi.stubEnv('PATH', folder);
  await expect(importFile(db, write('a.pbf', '')).finally(vi.unstubAllEnvs)).rejects.toThrow(
    'apt install osmium-tool',
  );
});
