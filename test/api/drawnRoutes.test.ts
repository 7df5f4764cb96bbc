import { toLatLng } from '@licol/domain/common/geo';
import { createRouter } from '@licol/domain/routing/router';
import { decodeSquare, squareAddress, squaresAround } from '@licol/domain/routing/square';
import { wayHomeQuery } from '@licol/domain/routing/wayHome';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { removeSource } from '../../backend/src/importer/importSource';
import { importExtract } from '../support/extract';
import { emptySite, phoneRouter } from '../support/routingSite';
import { startTestServer } from '../support/server';
import { square } from '../support/sketchedMap';

const TRACK = { highway: 'track' };
const RULES = { mode: 'horse', day: '2027-06-01' } as const;

let server: any;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('points are joined along tracks rather than the road, with all that the drawing needs', async () => {
  const { node, way, position, load, route } = emptySite(server);
  const lane = way({ highway: 'residential', name: 'Sample Lane' }, [0, 0], [0, 500]);
  const track = way(TRACK, [0, 500], [300, 500], [600, 500], [1000, 500], [1000, 0]);
  await load(
    lane,
    track,
    way({ highway: 'primary' }, [0, 0], [1000, 0]),
    way({ highway: 'secondary' }, [600, 500], [600, 900]),
    node({ barrier: 'gate' }, [300, 500]),
    node({ ford: 'yes' }, [1000, 500]),
    node({ place: 'hamlet', name: 'Sample Green' }, [1200, 0]),
  );
  const drawn = await route(
    [
      [-20, 100],
      [1010, 100],
      [1000, 500],
    ],
    '&pace=8',
  );
  expect(drawn).toMatchObject({
    distanceM: 2200,
    durationS: 990,
    approachM: 20,
    repeatedShare: 0.182,
    busyRoadM: 0,
    ascentM: null,
    descentM: null,
    wayIds: [lane.id, track.id],
    towards: 'Sample Green',
    stretches: [
      { from: 0, to: 1, lengthM: 400, kind: 'road', name: 'Sample Lane', repeated: false },
      { from: 1, to: 5, lengthM: 1400, kind: 'path', wayId: track.id, repeated: false },
      { from: 5, to: 6, lengthM: 400, kind: 'path', repeated: true },
    ],
    marks: [
      { kind: 'gate', atM: 700, lng: expect.closeTo(position([300, 500])[0], 5) },
      { kind: 'crossing', atM: 1000 },
      { kind: 'ford', atM: 1400 },
      { kind: 'ford', atM: 2200 },
    ],
    waypoints: [{ index: 0 }, { index: 5, lng: expect.closeTo(position([1000, 0])[0], 5) }, { index: 6 }],
  });
  const rider = await server.signUp();
  expect((await rider.create('saved-loops', { name: 'Sample route', loop: drawn })).loop).toEqual(drawn);
});

test('the point that cannot be reached is named, and a straight leg gets there', async () => {
  const { way, grid, load, route } = emptySite(server);
  await load(...grid(500, 2), way(TRACK, [2000, 0], [3000, 0]));
  const refusal = async (...spots: number[][]) => (await route(spots)).error;
  expect(await refusal([0, 0], [1000, 0], [2000, 0])).toEqual({
    code: 'cut_off',
    message: 'Point 3 cannot be reached: no open way joins it to the other points.',
    fields: { 'points.2': expect.stringContaining('Point 3') },
  });
  expect((await refusal([2000, 0], [0, 0])).message).toMatch(/^Point 1/);
  expect(await refusal([0, 0], [1500, 0], [0, 0])).toMatchObject({
    code: 'no_way_nearby',
    message: expect.stringMatching(/^Point 2/),
  });

  expect(
    await route(
      [
        [0, 0],
        [1000, 0],
        [1500, 0],
        [2000, 0],
        [3000, 0],
      ],
      '&straight=2,3',
    ),
  ).toMatchObject({
    distanceM: 3000,
    straightM: 1000,
    roadShare: 0,
    stretches: [{ kind: 'path' }, { kind: 'straight', wayId: null, lengthM: 1000 }, { kind: 'path' }],
    waypoints: [false, false, true, true, false].map((straight) => ({ straight })),
  });
  expect(
    await route([
      [0, 0],
      [0, 0],
    ]),
  ).toMatchObject({ distanceM: 0, roadShare: 0, geometry: { coordinates: { length: 2 } } });
});

test('a long way round is followed through squares that hold neither end', async () => {
  const { way, load, route } = emptySite(server);
  await load(way(TRACK, [0, 0], [0, 9000], [700, 9000], [700, 0]));
  expect(
    (
      await route([
        [0, 0],
        [700, 0],
      ])
    ).distanceM,
  ).toBeCloseTo(18_700, -1);
});

test('a horse route is preferred, but opens nothing', async () => {
  const { way, route } = emptySite(server);
  const direct = way(TRACK, [0, 0], [1000, 0]);
  const waymarked = way(TRACK, [0, 0], [500, 200], [1000, 0]);
  const banned = way({ ...TRACK, horse: 'no' }, [0, 0], [500, -50], [1000, 0]);
  const routes = [{ id: 1, tags: { route: 'horse' }, wayIds: [waymarked.id, banned.id] }];
  await importExtract(server.services.db, 'Sample horse route', [direct, waymarked, banned], { routes });
  const ends = [
    [0, 0],
    [1000, 0],
  ];
  expect((await route(ends)).wayIds).toEqual([waymarked.id]);
  expect((await route(ends, '&mode=foot')).wayIds).toEqual([direct.id]);
});

test('the way home from a fallen tree does not begin on its far side, nor go round the yard’s own gate', async () => {
  const { way, position, load } = emptySite(server);
  await load(way(TRACK, ...square(1000)));
  const at = (east: number, north: number) => toLatLng(position([east, north]));
  const trail = [at(0, 400), at(0, 340), at(0, 310), at(0, 295)];
  const query = wayHomeQuery(trail, at(0, -600), { ...RULES, blocked: [at(0, 300)] });
  expect((await phoneRouter(server).route(query)).route.distanceM).toBe(3660);

  const gateAtHome = wayHomeQuery(trail, at(0, 200), { ...RULES, blocked: [at(0, 210)] });
  expect((await phoneRouter(server).route(gateAtHome)).route.distanceM).toBe(95);
});

test('a saved loop is checked against a new import', async () => {
  const { node, way, position, load, loops } = emptySite(server);
  const ring = way(TRACK, ...square(1000));
  await load(ring);
  const [{ geometry }] = (await loops(4000)).items;
  const check = (more = {}) => phoneRouter(server).check({ geometry }, { ...RULES, ...more });
  expect(await check()).toEqual({
    closed: [],
    closedM: 0,
    blockedAt: [],
    wrongWay: [],
    wrongWayM: 0,
    missing: [],
  });
  expect((await check({ blocked: [toLatLng(position([400, 12]))] })).blockedAt).toHaveLength(1);

  await removeSource(server.services.db, `Sample ${ring.id}`);
  await load(
    way(TRACK, [0, 0], [500, 8], [1000, 0]),
    way({ ...TRACK, access: 'private' }, [1000, 0], [1000, 1000]),
    way(TRACK, [1000, 1000], [500, 1000], [0, 1000]),
    node({ barrier: 'gate', 'access:conditional': 'no @ (Oct-Mar)' }, [500, 1000]),
  );
  const { closed, ...rest } = await check();
  expect(closed.map(({ why }) => why).sort()).toEqual(['closed', 'gone']);
  expect(rest).toMatchObject({ closedM: 2000, blockedAt: [] });
  expect((await check({ day: '2027-01-01' })).blockedAt).toHaveLength(1);
});

test('a square holds its towns, is sent again only after an import, and is not read when cut', async () => {
  const { node, way, position, load } = emptySite(server);
  const [tile] = squaresAround(toLatLng(position([0, 0])), 0);
  const fetchSquare = (headers = {}) =>
    fetch(server.url + squareAddress(tile), { headers, cache: 'force-cache' });
  const unchanged = { 'If-None-Match': (await fetchSquare()).headers.get('etag') };
  expect((await fetchSquare(unchanged)).status).toBe(304);

  await load(way(TRACK, ...square(1000)), node({ place: 'village', name: 'Créac’h' }, [0, 0]));
  const answer = await fetchSquare({ ...unchanged, 'Accept-Encoding': 'identity' });
  const bytes = new Uint8Array(await answer.arrayBuffer());
  expect(decodeSquare(bytes).towns).toMatchObject([{ kind: 'village', name: 'Créac’h' }]);

  const query = { ...RULES, ...toLatLng(position([0, 0])), distance: 4000 };
  for (const broken of [
    bytes.subarray(0, -8),
    Buffer.from('<html>Sign in to the Wi-Fi</html>'.repeat(9)),
    null,
  ]) {
    expect((await createRouter(async () => broken).loops(query)).missing).toContainEqual(tile);
  }
  await expect(phoneRouter(server).loops(query, AbortSignal.abort())).rejects.toThrow();
});

test.each([
  ['', 'This is required.'],
  ['points=2,46', 'At least 2.'],
  ['points=2,46;2', expect.stringContaining('longitude,latitude')],
  ['points=2,46;2,5,46,1', expect.stringContaining('longitude,latitude')],
  ['points=2,46;2,91', 'Enter a value from -90 to 90.'],
  ['points=2,46;3,46', 'Keep each point within 30 km of the one before.'],
  [`points=${'2,46;2.3,46;'.repeat(5)}&straight=${range(1, 10)}`, 'A route is at most 160 km long.'],
  [`points=${'2,46;'.repeat(101)}`, 'At most 100.'],
])('bad points are refused: %#', async (query, points) => {
  expect(await server.guest.get(`/api/routes?${query}`)).toMatchObject({
    status: 422,
    body: { error: { fields: { points } } },
  });
});

test('a blocked spot closes a way that crosses from one square into the next, on either side', async () => {
  // Squares meet on this meridian.
  const { way, load, route, position } = emptySite(server, { lat: 46, lng: -45 });
  const [west, east] = [
    [-300, 0],
    [300, 0],
  ];
  await load(way({ highway: 'track' }, west, east), way({ highway: 'track' }, west, [0, 400], east));
  for (const spot of [
    [-150, 0],
    [150, 0],
  ])
    expect((await route([west, east], `&blocked=${position(spot)}`)).distanceM).toBeCloseTo(1000, -1);
});
