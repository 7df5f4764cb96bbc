import { randomUUID } from 'node:crypto';
import { haversineM, toLatLng } from '@licol/domain/common/geo';
import { linesOf } from '@licol/domain/rides/shape';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { offset } from '../../dev/standIns/routeReplay';
import {
  addPhoto,
  comment,
  fittedCentre,
  outAndBack,
  pathFrom,
  publishRide,
  samplePhoto,
  segmentAlong,
  YARD,
} from '../support/rides';
import { scratchOf } from '../support/releases';
import { httpClient, startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const { guest } = server;
const [rider, other] = await Promise.all([server.signUp(), server.signUp()]);

const feedAround = async ({ lat, lng }, radius = 20_000, viewer = guest) =>
  (await viewer.get(`/api/rides?lat=${lat}&lng=${lng}&radius=${radius}`)).body.items;

/** Every coordinate of a ride that a guest can get: from the feed, the detail, its photos and its GPX. */
async function publicCoordinates(id: string, near) {
  const listed = (await feedAround(near)).find((ride) => ride.id === id);
  const detail = (await guest.get(`/api/rides/${id}`)).body;
  const gpx = String((await guest.get(`/api/rides/${id}/gpx`)).body);
  return [
    ...[listed, detail].map(({ startLat, startLng }) => ({ lat: startLat, lng: startLng })),
    ...[...listed.outline, ...detail.outline, ...linesOf(detail.track)].flat().map(toLatLng),
    ...detail.photos.filter(({ lat }) => lat !== null),
    ...[...gpx.matchAll(/lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lng]) => ({ lat: +lat, lng: +lng })),
  ];
}

const nearestM = (points, secret) => Math.min(...points.map((point) => haversineM(point, secret)));

test('no public coordinate is within 200 m of the ends of a ride', async () => {
  const metres = fc.integer({ min: -700, max: 700 });
  const yards = fc.record({
    lat: fc.integer({ min: -60, max: 70 }),
    lng: fc.integer({ min: -179, max: 179 }),
  });
  await fc.assert(
    fc.asyncProperty(yards, fc.array(fc.tuple(metres, metres), { maxLength: 5 }), async (yard, corners) => {
      const path = pathFrom(yard, [0, 0], [150, 0], ...corners);
      const { id } = await publishRide(rider, path);
      await Promise.all([path[0], path.at(-2), path.at(-1)].map((place) => addPhoto(rider, id, place)));
      const shown = await publicCoordinates(id, yard);
      expect(Math.min(nearestM(shown, path[0]), nearestM(shown, path.at(-1)))).toBeGreaterThan(200);
      await rider.delete(`/api/rides/${id}`);
    }),
    { numRuns: 25 },
  );
});

test('the yard where a ride was started and at once paused stays hidden when the ride passes it', async () => {
  const paths = [pathFrom(YARD, [0, 0], [2, 0]), pathFrom(YARD, [-900, 20], [900, 20])];
  const { id } = await publishRide(rider, undefined, { segments: paths.map(segmentAlong) });
  expect(nearestM(await publicCoordinates(id, YARD), YARD)).toBeGreaterThan(200);
});

test('a private ride is a 404 with all its parts, also straight after it was public', async () => {
  const { id } = await publishRide(rider);
  const { mediaId } = await addPhoto(rider, id);
  const urls = [
    `/api/rides/${id}`,
    `/api/rides/${id}/gpx`,
    `/api/rides/${id}/comments`,
    `/api/media/${mediaId}`,
  ];
  const statuses = (viewer) => Promise.all(urls.map(async (url) => (await viewer.get(url)).status));
  expect(await statuses(guest)).toEqual([200, 200, 200, 200]);

  await rider.patch(`/api/rides/${id}`, { visibility: 'private' });
  for (const viewer of [guest, other]) {
    expect(await statuses(viewer)).toEqual([404, 404, 404, 404]);
    expect((await feedAround(YARD, 20_000, viewer)).map((ride) => ride.id)).not.toContain(id);
  }
  expect((await other.put(`/api/rides/${id}/like`)).status).toBe(404);
  expect((await comment(other, id, 'Hello')).status).toBe(404);
  expect(await statuses(rider)).toEqual([200, 200, 200, 200]);
});

test('a place saved or a home moved after publishing is hidden at once', async () => {
  const mover = await server.signUp();
  const from = { lat: 45, lng: 1 };
  const [field, home, newField] = pathFrom(from, [1000, 30], [2000, -30], [3000, 0]);
  const { id } = await publishRide(mover, pathFrom(from, [0, 0], [4000, 0]));
  await addPhoto(mover, id, offset(from, 1000, 0));
  expect(nearestM(await publicCoordinates(id, from), field)).toBeLessThan(40);

  const saved = await mover.create('saved-places', { name: 'Sample field', kind: 'other', ...field });
  expect(nearestM(await publicCoordinates(id, from), field)).toBeGreaterThan(200);
  await mover.patch('/api/me', { homeLat: home.lat, homeLng: home.lng });
  expect((await guest.get(`/api/rides/${id}`)).body.track.coordinates).toHaveLength(3);
  expect(nearestM(await publicCoordinates(id, from), home)).toBeGreaterThan(200);
  await mover.patch(`/api/saved-places/${saved.id}`, newField);
  expect(nearestM(await publicCoordinates(id, from), newField)).toBeGreaterThan(200);
});

test('the radius measures from what remains, and an arena session has no line', async () => {
  const yard = { lat: 43.1234, lng: 0.4321 };
  await publishRide(rider, pathFrom(yard, [0, 0], [1000, 0]));
  const arena = await publishRide(rider, pathFrom(yard, [0, 0], [60, 0], [60, 40], [0, 40], [0, 0]));
  expect(await feedAround(yard, 199)).toEqual([]);
  const shown = (await guest.get(`/api/rides/${arena.id}`)).body;
  expect(shown).toMatchObject({ track: null, outline: [] });
  expect(`${shown.startLat} ${shown.startLng}`).toMatch(/^43\.1[23] 0\.4[34]$/);
  expect(JSON.stringify(shown)).not.toMatch(/@sample|home/i);
});

test('naming the file of someone else in a public ride does not publish it', async () => {
  const { id } = await publishRide(other);
  const mediaId = randomUUID();
  const name = () =>
    other.put(`/api/rides/${id}/photos/${randomUUID()}`, { mediaId, takenAt: '2026-06-01T08:00:00Z' });
  await name();
  await rider.upload('/api/media', await samplePhoto(), { id: mediaId });
  expect((await name()).status).toBe(404);
  expect((await other.get(`/api/media/${mediaId}`)).status).toBe(404);
  expect((await guest.get(`/api/rides/${id}`)).body).toMatchObject({ photos: [], coverMediaId: null });
});

test('the circle on which a rider’s lines stop is off the yard, and stays put when the yard is saved again', async () => {
  const owner = await server.signUp();
  const yard = { lat: 47.2345, lng: 1.3456 };
  const rides = await Promise.all(
    range(8).map((turn) => publishRide(owner, outAndBack(yard, 1500, turn / 8))),
  );
  async function centre() {
    const shown = await Promise.all(rides.map(({ id }) => guest.get(`/api/rides/${id}`)));
    return fittedCentre(shown.map(({ body }) => ({ lat: body.startLat, lng: body.startLng })));
  }
  const first = await centre();
  expect(haversineM(first, yard)).toBeGreaterThan(100);
  for (const name of ['Sample yard', 'Sample yard again']) {
    const { id } = await owner.create('saved-places', { name, kind: 'yard', ...yard });
    expect(haversineM(await centre(), first)).toBeLessThan(1);
    await owner.delete(`/api/saved-places/${id}`);
  }
});

test('neither figures, the length filter nor a photo’s time tell how long the hidden part is', async () => {
  const yard = { lat: 46.5, lng: 3.5 };
  const own = await publishRide(rider, pathFrom(yard, [0, 0], [3137, 0]));
  await addPhoto(rider, own.id, { ...offset(yard, 1000, 0), takenAt: '2026-06-01T08:10:00Z' });
  const shown = (await guest.get(`/api/rides/${own.id}`)).body;
  expect([own.distanceM, shown.distanceM % 500, shown.durationS % 60]).toEqual([3137, 0, 0]);
  expect(shown).toMatchObject({ stamps: null, photos: [{ takenAt: shown.startedAt }] });
  const ofLength = async (metres: number) =>
    (await guest.get(`/api/rides?lat=46.5&lng=3.5&radius=5000&minLength=${metres}&maxLength=${metres}`)).body
      .items;
  expect(await ofLength(3137)).toEqual([]);
  expect(await ofLength(shown.distanceM)).toMatchObject([{ id: own.id, distanceM: shown.distanceM }]);
  expect((await other.get(`/api/rides/${own.id}/source`)).status).toBe(404);
});

test('a ride that 1.0.0 published is hidden anew, and is whole for its owner', async () => {
  const line = [0, 1 / 3, 2 / 3].flatMap((turn) => outAndBack(YARD, 1000, turn));
  const { rows, ...scratch } = await scratchOf(
    '1.0.0',
    `UPDATE public.rides SET visibility = 'public', distance_m = 6000, lines = $1, ends = $2, public_lines = $3,
       public_sketch = sketch, place = '(0.668, 0.023, 0.743)' WHERE owner_id IS NOT NULL RETURNING id, owner_id`,
    [[line], [YARD, YARD], [pathFrom(YARD, [202, 0], [1000, 0])]].map((value) => JSON.stringify(value)),
  );
  const upgraded = await startTestServer({ settings: scratch.settings });
  onTestFinished(() => upgraded.close().then(scratch.remove));

  await expect
    .poll(async () => (await feedAround(YARD, 20_000, upgraded.guest)).length, { timeout: 20_000 })
    .toBe(1);
  const url = `/api/rides/${rows[0].id}`;
  const cuts = linesOf((await upgraded.guest.get(url)).body.track).map(([first]) => toLatLng(first));
  expect(haversineM(fittedCentre(cuts), YARD)).toBeGreaterThan(95);
  const owner = httpClient(upgraded.url, await upgraded.services.sessions.open(rows[0].owner_id));
  expect(String((await owner.get(`${url}/gpx`)).body).match(/<trkpt/g)).toHaveLength(line.length);
});
