import { lineLengthM } from '@licol/domain/common/geo';
import { locatePath } from '@licol/domain/paths/path';
import { ACCESS_VALUES } from '@licol/domain/paths/way';
import { PLACE_CATEGORIES } from '@licol/domain/places/place';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { removeSource } from '../../backend/src/importer/importSource';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { importExtract, sketchAround } from '../support/extract';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { db } = server.services;
const { at, node, way } = sketchAround({ lat: 45, lng: 3 });
const TRACK = { highway: 'track' };

const ask = (query) =>
  server.guest.get(`/api/places?${new URLSearchParams({ category: 'paths', ...at(0, 0), ...query })}`);
const paths = async (query = {}) => (await ask(query)).body.items;
const wayIds = async (query = {}) => (await paths(query)).map((path) => path.wayIds);

describe('a path', () => {
  test('is its pieces joined, with all that a rider needs to judge it', async () => {
    const features = [
      node(1, { barrier: 'gate' }, [0, 100]),
      node(2, { ford: 'yes' }, [500, 100]),
      way(11, { ...TRACK, surface: 'gravel' }, [-700, 100], [0, 100]),
      way(13, { ...TRACK, surface: 'concrete' }, [30, 100], [0, 100]),
      way(12, { highway: 'path', surface: 'grass', sac_scale: 'mountain_hiking' }, [30, 100], [500, 100]),
      way(14, { highway: 'residential' }, [0, 0], [0, 100]),
      way(15, { highway: 'footway', footway: 'sidewalk' }, [5, 0], [5, 90]),
      way(16, { highway: 'steps' }, [9, 0], [9, 10]),
    ];
    const routes = [
      { id: 1, tags: { route: 'horse', name: 'Sample tour', ref: 'E9' }, wayIds: [11, 12, 13] },
    ];
    await importExtract(db, 'region', features, { routes });

    expect(await paths(at(-200, 0))).toMatchObject([
      {
        sourceId: 'way/11',
        category: 'paths',
        name: 'Track',
        unnamed: true,
        fetchedAt: expect.stringMatching(/Z$/),
        kind: 'track',
        wayIds: [11, 13, 12],
        geometry: { type: 'LineString', coordinates: { length: 4 } },
        lengthM: 1200,
        distanceM: 100,
        direction: 'n',
        horseAccess: 'allowed',
        accessReason: { rule: 'horse_route' },
        surface: 'gravel',
        surfaces: [
          { surface: 'gravel', lengthM: 700 },
          { surface: 'grass', lengthM: 470 },
          { surface: 'paved', lengthM: 30 },
        ],
        terrain: 'demanding',
        obstacles: [{ kind: 'gate', lng: 3 }, { kind: 'ford' }],
        noWayThrough: false,
        routes: [{ kind: 'horse', name: 'Sample tour', ref: 'E9' }],
        dataDate: '2026-01-01',
        sample: true,
      },
    ]);
  });

  test('is no way through when a stile stands midway, even on a bridleway', async () => {
    const name = 'The "Old" Way, \\N\n\\.';
    await importExtract(db, 'region', [
      node(1, { barrier: 'stile' }, [100, 0]),
      way(1, { highway: 'bridleway', name }, [0, 0], [100, 0], [200, 0]),
    ]);
    expect(await paths()).toMatchObject([
      { name, noWayThrough: true, obstacles: [{ kind: 'stile', blocksHorse: true }] },
    ]);
  });

  test('goes straight on at a junction, and ends where its access, name or paving changes', async () => {
    await importExtract(db, 'region', [
      way(1, TRACK, [0, 0], [100, 0]),
      way(2, TRACK, [100, 0], [100, 100]),
      way(3, TRACK, [100, 0], [200, 10]),
      way(4, { ...TRACK, surface: 'asphalt' }, [200, 10], [300, 0]),
      way(5, { ...TRACK, surface: 'asphalt', horse: 'no' }, [300, 0], [400, 0]),
      way(6, { ...TRACK, access: 'private' }, [400, 0], [500, 0]),
      way(7, { ...TRACK, access: 'private', name: 'Sample drive' }, [500, 0], [600, 0]),
      way(8, { highway: 'path', sac_scale: 'alpine_hiking' }, [600, 0], [700, 0]),
    ]);
    expect(await wayIds()).toEqual([[1, 3], [2], [4], [5], [6], [7], [8]]);
    expect(await wayIds({ mode: 'horse' })).toEqual([[1, 3], [2], [4]]);
    expect(await wayIds({ mode: 'foot', unpaved: true })).toEqual([[1, 3], [2], [8]]);
  });

  test('is whole however little of it lies within the radius', async () => {
    await importExtract(
      db,
      'region',
      range(40).map((id) => way(id + 1, TRACK, [id * 100, 0], [id * 100 + 100, 0])),
    );
    expect(await paths({ ...at(2050, 20), radius: 30 })).toMatchObject([
      { sourceId: 'way/1', lengthM: 4000, distanceM: 20 },
    ]);
    expect((await ask({ ...at(2050, 40), radius: 30 })).body).toEqual({
      items: [],
      nextCursor: null,
      covered: true,
    });
    expect((await ask({ lat: 44 })).body).toEqual({ items: [], nextCursor: null, covered: false });
  });
});

describe('importing', () => {
  const old = [way(1, TRACK, [0, 0], [100, 0]), way(2, TRACK, [100, 0], [200, 0])];

  test('an overlapping region gives no doubles, joins paths across, and the newer data wins', async () => {
    const closed = way(4, { ...TRACK, horse: 'no' }, [0, 50], [0, 150]);
    await importExtract(db, 'neighbour', [old[1], way(3, TRACK, [200, 0], [300, 0]), closed], {
      dataDate: '2026-06-01',
    });
    await importExtract(db, 'region', [...old, { ...closed, tags: TRACK }]);
    expect(await paths()).toMatchObject([{ wayIds: [1, 2, 3] }, { wayIds: [4], horseAccess: 'forbidden' }]);
    await removeSource(db, 'neighbour');
    expect(await paths()).toMatchObject([{ wayIds: [1, 2] }, { wayIds: [4], horseAccess: 'unstated' }]);
  });

  test('a region again shows the old data or the new, never both or neither', async () => {
    await importExtract(db, 'region', old);
    const seen = new Set([String(await wayIds())]);
    let done = false;
    const readers = range(3).map(async () => {
      while (!done) seen.add(String(await wayIds({ radius: 500 })));
    });
    for (const features of [old, old, [way(9, TRACK, [0, 0], [0, 100])]])
      await importExtract(db, 'region', features);
    done = true;
    await Promise.all(readers);
    expect([...seen.add(String(await wayIds()))]).toEqual(['1,2', '9']);
  });

  test('waits for a backup without holding up the map', async () => {
    await importExtract(db, 'region', old);
    const backup = await db.connect();
    await backup.query('BEGIN; LOCK ways IN ACCESS SHARE MODE');
    const importing = importExtract(db, 'region', [way(9, TRACK, [0, 0], [0, 100])]);
    const swapping =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'ROLLBACK TO%'";
    await expect.poll(async () => (await db.query(swapping)).rowCount).toBe(1);
    expect(await wayIds()).toEqual([[1, 2]]);
    backup.release(true);
    await importing;
    expect(await wayIds()).toEqual([[9]]);
  });

  test('that fails halfway leaves the old data, and no table behind', async () => {
    await importExtract(db, 'region', old);
    const tables = async () =>
      (await db.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")).rows;
    const before = await tables();
    function* features() {
      yield range(5000).map((id) => way(id, TRACK, [id, 0], [id, 100]));
      throw new Error('cut');
    }
    await expect(importExtract(db, 'region', [], { features: features() })).rejects.toThrow('cut');
    await expect(importExtract(db, 'region', [])).rejects.toThrow('nothing to show');
    await expect(importExtract(db, 'region', [node(1, { amenity: 'veterinary' }, [0, 0])])).rejects.toThrow(
      'seems cut',
    );
    expect(await wayIds()).toEqual([[1, 2]]);
    expect(await tables()).toEqual(before);
  });
});

describe('the sample countryside', () => {
  let all;
  beforeAll(async () => {
    await loadSampleMap(server.services);
    all = await paths({ ...SAMPLE_YARD, radius: 20_000, limit: 2000 });
  });

  test('has each kind of access near the yard and a place of each category, all marked as samples', async () => {
    const near = all.filter(({ distanceM, sample }) => distanceM < 1500 && sample);
    expect(new Set(near.map((path) => path.horseAccess))).toEqual(new Set(ACCESS_VALUES));
    for (const category of PLACE_CATEGORIES) {
      expect((await paths({ ...SAMPLE_YARD, category }))[0]).toMatchObject({ category, sample: true });
    }
  });

  test('has each way in one path, whose line is unbroken', () => {
    const ids = all.flatMap((path) => path.wayIds);
    expect(new Set(ids).size).toBe(ids.length);
    for (const { geometry, lengthM } of all)
      expect(Math.round(lineLengthM(geometry.coordinates))).toBe(lengthM);
  });

  test('gives the same whole paths, nearest first, from any point and by any page size', async () => {
    const offset = fc.integer({ min: -6000, max: 6000 });
    const search = fc.record({
      east: offset,
      north: offset,
      radius: fc.integer({ min: 1, max: 2500 }),
      limit: fc.integer({ min: 5, max: 30 }),
    });
    await fc.assert(
      fc.asyncProperty(search, async ({ east, north, radius, limit }) => {
        const from = sketchAround(SAMPLE_YARD).at(east, north);
        const paged = [];
        for (let cursor = '0'; cursor;) {
          const { body } = await ask({ ...from, radius, limit, cursor });
          paged.push(...body.items);
          cursor = body.nextCursor;
        }
        const expected = all
          .map((path) => locatePath(from, path))
          .filter(({ distanceM }) => distanceM <= radius);
        expect(paged).toEqual(
          expected.sort((a, b) => a.distanceM - b.distanceM || a.wayIds[0] - b.wayIds[0]),
        );
      }),
      { numRuns: 25 },
    );
  });
});

test.each([
  [{ lat: 91 }, 'lat', '90'],
  [{ lng: 'east' }, 'lng', 'number'],
  [{ radius: 50_001 }, 'radius', '50000'],
  [{ limit: 2001 }, 'limit', '2000'],
  [{ cursor: '-1' }, 'cursor', '0'],
  [{ mode: 'bike' }, 'mode', 'horse'],
  [{ category: 'bakery' }, 'category', 'store, paths'],
  [{ category: 'vet', radius: 1e9 }, 'radius', '500000'],
])('%o is refused, naming the limit', async (query, field, limit) => {
  const { status, body } = await ask(query);
  expect([status, body.error.fields[field]]).toEqual([422, expect.stringContaining(limit)]);
});

test.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
])('the ends of the earth have no paths: %o', async (pole) => {
  expect(await paths({ ...pole, radius: 50_000 })).toEqual([]);
});
