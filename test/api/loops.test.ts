import { haversineM, nearestOnLine, toLatLng } from '@licol/domain/common/geo';
import { distanceAtWalkM, ownPace, timeAtWalkS } from '@licol/domain/loops/pace';
import { intersection, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_ROUTE_JOBS } from '../../backend/src/mapWorkers';
import { emptySite } from '../support/routingSite';
import { startTestServer } from '../support/server';
import { square } from '../support/sketchedMap';

const TRACK = { highway: 'track' };

let server: any;
beforeAll(
  async () => void (server = await startTestServer({ clock: { now: () => Date.parse('2027-01-15') } })),
);
afterAll(() => server.close());

const newSite = () => emptySite(server);

test('a loop comes with its figures', async () => {
  const { node, way, load, loops } = newSite();
  const sides = [
    way({ highway: 'bridleway', surface: 'grass' }, [0, 0], [500, 0], [1000, 0]),
    way({ highway: 'track', surface: 'gravel' }, [1000, 0], [1000, 500], [1000, 520], [1000, 1000]),
    way(
      { highway: 'path', surface: 'gravel', sac_scale: 'mountain_hiking' },
      [1000, 1000],
      [500, 1000],
      [0, 1000],
    ),
    way({ highway: 'secondary', surface: 'asphalt' }, [0, 1000], [0, 900], [0, 800]),
    way({ highway: 'residential', surface: 'asphalt' }, [0, 800], [0, 0]),
  ];
  await load(
    ...sides,
    ...[500, 520].map((north) => way({ highway: 'trunk' }, [900, north], [1000, north], [1100, north])),
    node({ barrier: 'gate' }, [500, 0]),
    node({ barrier: 'gate' }, [1000, 0]),
    node({ ford: 'yes' }, [500, 1000]),
  );
  const { items, ...rest } = await loops(4200, [-30, -40]);
  expect(rest).toEqual({ nextCursor: null, reason: null, closestM: null });
  expect(items).toMatchObject([
    {
      distanceM: 4000,
      durationS: 2400,
      approachM: 50,
      roadShare: 0.25,
      unstatedShare: 0.5,
      repeatedShare: 0,
      busyRoadM: 200,
      difficultM: 1000,
      gates: 2,
      fords: 1,
      busyCrossings: 2,
    },
  ]);
  expect(items[0].surfaces[0]).toEqual({ surface: 'gravel', lengthM: 2000 });
  expect(new Set(items[0].wayIds)).toEqual(new Set(sides.map((side) => side.id)));
});

test('a stile midway closes a bridleway to a horse, but not on foot', async () => {
  const { node, way, load, loops } = newSite();
  await load(way({ highway: 'bridleway' }, ...square(1000)), node({ barrier: 'stile' }, [1000, 1000]));
  expect(await loops(4000)).toMatchObject({ items: [], reason: 'no_such_length', closestM: null });
  expect((await loops(4000, [0, 0], '&mode=foot')).items).toMatchObject([
    { distanceM: 4000, durationS: 3600 },
  ]);
});

test('it says why there is no loop, and what length would do', async () => {
  const { way, load, loops } = newSite();
  await load(way(TRACK, ...square(1000)));
  for (const distance of [3000, 4800, 9000]) {
    expect(await loops(distance)).toMatchObject({ items: [], reason: 'no_such_length', closestM: 4000 });
  }
  expect(await loops(4000, [-1100, 0])).toMatchObject({ items: [], reason: 'no_way_nearby' });
});

test('a loop starts abreast of the rider, past a scrap of path that leads nowhere', async () => {
  const { way, load, loops } = newSite();
  await load(way(TRACK, ...square(1000)), way(TRACK, [450, -110], [550, -110]));
  expect((await loops(4000, [500, -100])).items).toMatchObject([
    { distanceM: 4000, approachM: 100, repeatedShare: 0 },
  ]);
});

test('from the end of a lane, the lane is ridden out and back', async () => {
  const { way, load, loops } = newSite();
  await load(way(TRACK, ...square(1000)), way({ highway: 'service' }, [0, -500], [0, 0]));
  expect((await loops(5000, [0, -500])).items).toMatchObject([
    { distanceM: 5000, approachM: 0, repeatedShare: 0.1 },
  ]);
});

test('a loop crosses between overlapping regions, whose common ways count once', async () => {
  const { way, load, loops } = newSite();
  const shared = [0, 1000].map((north) => way(TRACK, [400, north], [600, north]));
  await load(way(TRACK, [400, 0], [0, 0], [0, 1000], [400, 1000]), ...shared);
  expect((await loops(4000)).items).toEqual([]);
  await load(way(TRACK, [600, 0], [1000, 0], [1000, 1000], [600, 1000]), ...shared);
  expect((await loops(4000)).items).toMatchObject([
    { distanceM: 4000, repeatedShare: 0, wayIds: { length: 4 } },
  ]);
});

test('open country gives three different, round loops that keep off the road', async () => {
  const { way, load, loops } = newSite();
  const steps = range(-4000, 4001, 400);
  await load(
    ...steps.map((north) =>
      way(north === 400 ? { highway: 'tertiary' } : TRACK, ...steps.map((east) => [east, north])),
    ),
    ...steps.map((east) => way(TRACK, ...steps.map((north) => [east, north]))),
  );
  const { items } = await loops(10_000);
  expect(items).toMatchObject(range(3).map(() => ({ roadShare: 0, repeatedShare: 0 })));
  const lines = items.map((loop) => loop.geometry.coordinates);
  lines.forEach((line, index) => {
    const half = Math.floor(line.length / 2);
    const narrowestM = Math.min(
      ...range(half).map((at) => haversineM(toLatLng(line[at]), toLatLng(line[at + half]))),
    );
    expect(narrowestM).toBeGreaterThan(1500);
    expect(intersection(line.map(String), lines[(index + 1) % 3].map(String)).length).toBeLessThan(
      0.7 * line.length,
    );
  });
});

test('the first loop gives up roundness for tracks, and the next says how it differs', async () => {
  const { way, load, loops } = newSite();
  await load(
    way({ highway: 'residential' }, ...square(1000)),
    way(TRACK, [0, 0], [-1700, 0], [-1700, -300], [0, -300], [0, 0]),
  );
  const { items } = await loops(4000);
  expect(items).toMatchObject([
    { label: 'safest', roadShare: 0 },
    { label: expect.stringMatching(/north|east/), roadShare: 1 },
  ]);
});

test('of two loops on tracks, the one that crosses no busy road comes first', async () => {
  const { way, load, loops } = newSite();
  await load(
    way(TRACK, ...square(1000)),
    way({ highway: 'primary' }, [1000, 0], [0, 1000]),
    way(TRACK, [0, 0], [-1700, 0], [-1700, -400], [0, -400], [0, 0]),
  );
  expect((await loops(4000)).items[0]).toMatchObject({ busyCrossings: 0, distanceM: 4200 });
});

test('each variant gives other loops, and says when there are no more', async () => {
  const { way, grid, load, loops } = newSite();
  await load(...grid(400, 10), way(TRACK, ...square(1000, [20_000, 0])));
  const answers = await Promise.all(range(5).map((variant) => loops(8000, [0, 0], `&variant=${variant}`)));
  const lines = answers.flatMap(({ items }) =>
    items.map(({ geometry }) => String(geometry.coordinates.toSorted())),
  );
  expect(new Set(lines).size).toBe(15);
  expect(await loops(8000)).toEqual(answers[0]);
  expect((await loops(8000, [0, 0], '&variant=999999')).items).toHaveLength(3);
  expect(await loops(4000, [20_000, 0], '&variant=1')).toMatchObject({
    exhausted: true,
    items: { length: 1 },
  });
});

test('loops keep off avoided ways and blocked spots', async () => {
  const { way, position, load, loops } = newSite();
  const [east, west] = [way(TRACK, ...square(1000)), way(TRACK, ...square(-1000))];
  await load(east, west);
  const ridden = async (more: string) => (await loops(4000, [0, 0], more)).items.map(({ wayIds }) => wayIds);
  expect(await ridden('&avoid=')).toHaveLength(2);
  expect(await ridden(`&avoid=-7,${east.id}`)).toEqual([[west.id]]);
  expect(await ridden(`&blocked=${position([-1015, -400])}`)).toEqual([[east.id]]);
  expect(await ridden(`&blocked=${position([-1060, -400])}`)).toHaveLength(2);
});

test('every loop passes the asked point, also at the end of a lane', async () => {
  const { way, grid, position, load, loops } = newSite();
  await load(...grid(400, 10), way(TRACK, [800, -800], [1000, -1000]), way(TRACK, ...square(300, [5000, 0])));
  const through = (spot: number[], more = '') => loops(9000, [0, 0], `&via=${position(spot)}${more}`);
  for (const spot of [
    [400, 130],
    [-1800, 1200],
    [1000, -1000],
  ]) {
    for (const variant of [0, 1]) {
      const { items } = await through(spot, `&variant=${variant}`);
      expect(items.length).toBeGreaterThan(0);
      for (const { geometry } of items)
        expect(nearestOnLine(toLatLng(position(spot)), geometry.coordinates).distanceM).toBeLessThan(3);
    }
  }
  expect(await through([4000, 4000])).toMatchObject({ reason: 'no_such_length', closestM: 16_000 });
  for (const spot of [
    [5000, 0],
    [9000, 0],
    [60_000, 0],
  ])
    expect((await through(spot)).reason).toBe('via_unreachable');
});

test.each([
  ['a long road tunnel', { highway: 'residential', tunnel: 'yes' }, 60, 0, 1],
  ['an underpass', { highway: 'residential', tunnel: 'yes' }, 20, 1, 1],
  ['a road closed to walkers', { highway: 'secondary', foot: 'no' }, 20, 0, 0],
  ['a road whose walkers have a path beside it', { highway: 'tertiary', foot: 'use_sidepath' }, 20, 0, 0],
  ['a bridleway closed to walkers', { highway: 'bridleway', foot: 'no' }, 20, 1, 0],
  ['a drive for horses alone', { highway: 'service', access: 'private', horse: 'yes' }, 20, 1, 0],
])('%s', async (_name, tags, halfM, forHorses, onFoot) => {
  const { way, load, loops } = newSite();
  await load(
    way(TRACK, [1000, 2 * halfM], [1000, 1000], [0, 1000], [0, 0], [1000, 0]),
    way(tags, [1000, 0], [1000, halfM]),
    way(tags, [1000, halfM], [1000, 2 * halfM]),
  );
  expect((await loops(4000)).items).toHaveLength(forHorses);
  expect((await loops(4000, [0, 0], '&mode=foot')).items).toHaveLength(onFoot);
});

test('a gate and a bridleway that close for the winter give a loop in June alone', async () => {
  const { node, way, load, loops } = newSite();
  const winter = { 'access:conditional': 'no @ (Oct-Mar)' };
  await load(
    way(TRACK, ...square(1000)),
    node({ barrier: 'gate', ...winter }, [1000, 1000]),
    way({ highway: 'bridleway', ...winter }, ...square(1000, [9000, 0])),
  );
  for (const start of [
    [0, 0],
    [9000, 0],
  ]) {
    const counts = ['03-31', '04-01', '09-30', '10-01'].map(
      async (day) => (await loops(4000, start, `&day=2027-${day}`)).items.length,
    );
    expect(await Promise.all(counts)).toEqual([0, 1, 1, 0]);
    expect((await loops(4000, start)).items).toEqual([]);
  }
});

test.each([
  ['lat=46&lng=2&distance=5000&avoid=12,lane', { avoid: 'Enter a number.' }],
  ['lat=46&lng=2&distance=5000&day=2027-02-30', { day: 'This date does not exist.' }],
  ['lat=46&lng=2&distance=5000&variant=1.5', { variant: 'Enter a whole number.' }],
  ['lat=46&lng=2&distance=5000&via=2', { via: expect.stringContaining('longitude,latitude') }],
  ['lat=91&lng=2&distance=5000', { lat: 'Enter a value from -90 to 90.' }],
  ['lat=46&lng=-181&distance=5000', { lng: 'Enter a value from -180 to 180.' }],
  ['lat=46&lng=2&distance=1999', { distance: 'Enter a value from 2000 to 40000.' }],
  ['lat=46&lng=2&distance=40001', { distance: 'Enter a value from 2000 to 40000.' }],
  ['lat=46&lng=2&distance=far', { distance: 'Enter a number.' }],
  ['lat=46&lng=2', { distance: 'This is required.' }],
  ['lat=46&lng=2&distance=5000&mode=bike', { mode: 'Choose one of: horse, foot.' }],
])('%s is refused, with the limit', async (query, fields) => {
  expect(await server.guest.get(`/api/loops?${query}`)).toMatchObject({
    status: 422,
    body: { error: { fields } },
  });
});

test('the ends of the earth have no loops', async () => {
  expect((await server.guest.get('/api/loops?lat=90&lng=180&distance=40000')).body.reason).toBe(
    'no_way_nearby',
  );
});

test('a full queue refuses at once, then recovers', async () => {
  const ask = () =>
    server.services.mapWorkers.gzippedLoops('a rider', {
      lat: 0,
      lng: 0,
      distance: 2000,
      mode: 'horse',
      day: '2027-06-01',
    });
  const waiting = range(MAX_ROUTE_JOBS).map(ask);
  await expect(ask()).rejects.toMatchObject({ status: 503, details: { retryAfterS: 2 } });
  await Promise.all(waiting);
  await expect(ask()).resolves.toBeInstanceOf(Uint8Array);
});

test('a time at a walk and its length convert both ways', () => {
  expect(distanceAtWalkM(90, 'horse')).toBe(9000);
  expect(timeAtWalkS(distanceAtWalkM(90, 'foot'), 'foot')).toBe(5400);
});

test('a rider’s own pace is that of their usual ride, less its climb', () => {
  const ride = (distanceM: number, minutes: number, elevationGainM = null) => ({
    distanceM,
    durationS: 60 * minutes,
    elevationGainM,
  });
  const rides = [ride(8000, 60), ride(300, 60), ride(7000, 70, 100), ride(5000, 300)];
  expect(ownPace(rides)).toBe(7);
  expect(ownPace(rides.slice(1))).toBeNull();
});
