import { haversineM, toLatLng } from '@licol/domain/common/geo';
import { distanceAtWalkM, timeAtWalkS } from '@licol/domain/loops/pace';
import { intersection, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_LOOP_JOBS } from '../../backend/src/tiles/mapWorkers';
import { startTestServer } from '../support/server';
import { importSketch, sketchAround, square } from '../support/sketchedMap';

const TRACK = { highway: 'track' };

let server: any;
let sites = 0;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Empty country, far from that of the other tests. */
function newSite() {
  const sketch = sketchAround({ lat: 46, lng: sites++ });
  return {
    ...sketch,
    load: (...features: any[]) => importSketch(server.services.db, `Sample ${features[0].id}`, features),
    async loops(distance: number, from = [0, 0], more = '') {
      const [lng, lat] = sketch.position(from);
      return (await server.guest.get(`/api/loops?lat=${lat}&lng=${lng}&distance=${distance}${more}`)).body;
    },
  };
}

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

test.each([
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
  const ask = () => server.services.mapWorkers.loopsAsJson({ lat: 0, lng: 0, distance: 2000, mode: 'horse' });
  const waiting = range(MAX_LOOP_JOBS).map(ask);
  await expect(ask()).rejects.toMatchObject({ status: 503, details: { retryAfterS: 2 } });
  await Promise.all(waiting);
  expect(JSON.parse(await ask()).items).toEqual([]);
});

test('a time at a walk and its length convert both ways', () => {
  expect(distanceAtWalkM(90, 'horse')).toBe(9000);
  expect(timeAtWalkS(distanceAtWalkM(90, 'foot'), 'foot')).toBe(5400);
});
