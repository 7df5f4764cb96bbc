import { randomUUID } from 'node:crypto';
import { MAX_POINTS, MAX_RIDES } from '@licol/domain/rides/ride';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { addPhoto, pathFrom, publishRide, segmentAlong, wholeFeed, YARD } from '../support/rides';
import { asRecorded, FIGURES, GAITS, GPS_ERRORS, sampleFixes, seeded } from '../support/sampleGps';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const [rider, other] = await Promise.all([server.signUp(), server.signUp()]);

const at = (minute: number) => `2026-06-01T08:${String(minute).padStart(2, '0')}:00Z`;
const put = (body: unknown, id = randomUUID(), headers = {}) => rider.put(`/api/rides/${id}`, body, headers);
const kilometre = [segmentAlong(pathFrom(YARD, [0, 0], [1000, 0]))];

test('the server works out the figures itself, and a ride is private unless it says otherwise', async () => {
  const segment = (lat: number, minute: number) => [
    { lat, lng: 2, at: at(minute) },
    { lat: lat + 0.001, lng: 2, at: at(minute + 1) },
  ];
  const { body } = await put({
    title: 'With a pause',
    distanceM: 9999,
    segments: [segment(48, 0), segment(48.01, 30)],
  });
  expect(body).toMatchObject({
    distanceM: 222,
    durationS: 120,
    visibility: 'private',
    startLat: 48,
    startLng: 2,
  });
  expect(body.track.type).toBe('MultiLineString');
});

test('a repeated upload makes one ride, and cannot undo a later change to private', async () => {
  const [id, headers] = [randomUUID(), { 'Idempotency-Key': randomUUID() }];
  const upload = () => put({ title: 'Once', visibility: 'public', segments: kilometre }, id, headers);
  await Promise.all([upload(), upload()]);
  await rider.patch(`/api/rides/${id}`, { visibility: 'private' });
  expect((await upload()).body.visibility).toBe('private');
  const { items } = (await rider.get('/api/me/rides')).body;
  expect(items.filter(({ title }) => title === 'Once')).toHaveLength(1);
});

test.each([
  ['under 100 m', { segments: [segmentAlong(pathFrom(YARD, [0, 0], [50, 0]))] }, /100 m/],
  ['no points', { segments: [[]] }, /100 m/],
  ['a short title', { title: 'ab' }, /At least 3/],
  ['a latitude off the globe', { segments: [[{ lat: 91, lng: 2, at: at(0) }]] }, /At most 90/],
  ['a point with no time', { segments: [[{ lat: 48, lng: 2 }]] }, /required/],
  ['a segment that is no list', { segments: [null] }, /segments/],
  ['too many points', { segments: [Array(MAX_POINTS + 1).fill({})] }, /100,000 points/],
])('a ride with %s is refused with the reason', async (_, fields, reason) => {
  const { status, body } = await put({ title: 'Sample ride', segments: kilometre, ...fields });
  expect(status).toBe(422);
  expect(JSON.stringify(body.error)).toMatch(reason);
});

test('only the owner changes, replaces, adds a photo to or deletes a ride, which is for good', async () => {
  const url = `/api/rides/${(await publishRide(rider)).id}`;
  const attempts = await Promise.all([
    other.patch(url, { title: 'Mine now' }),
    other.put(url, { title: 'Mine now', segments: kilometre }),
    other.put(`${url}/photos/${randomUUID()}`, { mediaId: randomUUID(), takenAt: at(0) }),
    other.delete(url),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await rider.patch(url, { title: 'Renamed' })).body).toMatchObject({
    title: 'Renamed',
    visibility: 'public',
  });
  for (const [caller, status] of [
    [rider, 204],
    [rider, 204],
    [other, 404],
  ])
    expect((await caller.delete(url)).status).toBe(status);
  expect((await rider.put(url, { title: 'Sent late', segments: kilometre })).status).toBe(404);
  expect((await rider.get(url)).status).toBe(404);
});

test('deleting a horse keeps its rides, and no ride names the horse of someone else', async () => {
  const horse = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  const ride = await publishRide(rider, undefined, { horseId: horse.id });
  expect(ride.horseId).toBe(horse.id);
  const othersRide = `/api/rides/${(await publishRide(other)).id}`;
  expect((await other.patch(othersRide, { horseId: horse.id })).status).toBe(404);
  await rider.delete(`/api/horses/${horse.id}`);
  expect((await rider.get(`/api/rides/${ride.id}`)).body.horseId).toBeNull();
  expect((await publishRide(rider, undefined, { horseId: horse.id })).horseId).toBeNull();
});

test('the feed pages through equal starts, filters, sorts and carries no track', async () => {
  const centre = { lat: 44, lng: 4 };
  const alike = await Promise.all(
    range(42).map(() => publishRide(rider, pathFrom(centre, [0, 0], [1000, 0]))),
  );
  const far = await publishRide(rider, pathFrom(centre, [0, 9000], [5000, 9000]));
  await publishRide(rider, pathFrom(centre, [9000, 9000], [10_000, 9000]));
  await other.put(`/api/rides/${far.id}/like`);
  const { mediaId } = await addPhoto(rider, far.id);
  const around = 'lat=44&lng=4&radius=10000';

  for (const [sort, farIndex] of [
    ['nearby', 42],
    ['popular', 0],
  ]) {
    const feed = await wholeFeed(server.guest, `${around}&sort=${sort}`);
    expect(feed.map(({ id }) => id).sort()).toEqual([...alike, far].map(({ id }) => id).sort());
    expect(feed[farIndex]).toMatchObject({ id: far.id, likeCount: 1, coverMediaId: mediaId });
    expect(feed[farIndex]).not.toHaveProperty('track');
  }
  expect(await wholeFeed(server.guest, `${around}&minLength=2000`)).toMatchObject([{ id: far.id }]);
  expect(await wholeFeed(server.guest, `${around}&maxLength=2000`)).toHaveLength(42);
  expect((await wholeFeed(server.guest, ''))[0].id).toBe(far.id);

  await rider.create('saved-places', { name: 'Sample field', kind: 'other', lat: 44.004, lng: 4 });
  expect(await wholeFeed(server.guest, around)).toHaveLength(43);
});

test('the feed answers more readers at once than the database has connections', async () => {
  const answers = await Promise.all(range(40).map(() => server.guest.get('/api/rides')));
  expect(answers.map(({ status }) => status)).toEqual(Array(40).fill(200));
});

test('a longitude that is all but zero counts as zero', async () => {
  expect((await server.guest.get('/api/rides?lat=80&lng=3e-322')).status).toBe(200);
});

test.each(['lat=44', 'lat=x&lng=4', 'lat=44&lng=4&radius=-1', 'cursor=x', 'sort=best'])(
  'the feed refuses ?%s',
  async (query) => {
    expect((await server.guest.get(`/api/rides?${query}`)).status).toBe(422);
  },
);

test('an exported ride imports again as a private ride with the same figures and words', async () => {
  const ride = await publishRide(rider, pathFrom(YARD, [0, 0], [800, 0], [800, 700]), {
    title: 'Gué <b> & "pré"',
  });
  const file = await rider.get(`/api/rides/${ride.id}/gpx`);
  const { status, body } = await other.upload('/api/rides/import', file.body);
  expect(status).toBe(201);
  expect(body).toMatchObject({
    title: ride.title,
    visibility: 'private',
    distanceM: 1500,
    durationS: ride.durationS,
  });

  const refused = await other.upload('/api/rides/import', 'a holiday photo');
  expect([refused.status, refused.body.error.message]).toEqual([
    422,
    expect.stringContaining('not a readable GPX'),
  ]);
  expect((await other.upload('/api/rides/import', new Uint8Array(21 * 1024 * 1024))).status).toBe(413);
});

test.each([false, true])(
  '2 km of 20 m circles are saved as such at each gait (speeds: %s)',
  async (withSpeed) => {
    for (const speed of Object.values(GAITS)) {
      const fixes = sampleFixes(
        FIGURES['20 m circles'],
        [[2000 / speed, speed]],
        GPS_ERRORS['slow drift'],
        seeded(3),
        withSpeed,
      );
      const points = asRecorded(fixes).map((fix) => ({
        ...fix,
        at: new Date(Date.parse(at(0)) + fix.at).toISOString(),
      }));
      expect(
        Math.abs((await put({ title: 'Circles', segments: [points] })).body.distanceM - 2000),
      ).toBeLessThan(200);
    }
  },
);

test('pages of an account at its limit stay under 5 MB, and only a new ride is refused', async () => {
  const collector = await server.signUp();
  const { id } = await publishRide(collector, undefined, { visibility: 'private' });
  const copied = 'owner_id, title, visibility, activity, distance_m, duration_s, duration_estimated, sketch';
  await server.services.db.query(
    `INSERT INTO rides (id, description, ${copied})
     SELECT lpad(number::text, 32, '0')::uuid, CASE WHEN number < 300 THEN repeat(chr(1), 10000) END, ${copied}
     FROM rides, generate_series(2, $2) AS number WHERE id = $1`,
    [id, MAX_RIDES],
  );
  const listed = new Set();
  for (let cursor = ''; cursor !== null;) {
    const { body } = await collector.get(`/api/me/rides?cursor=${cursor}`);
    expect(JSON.stringify(body).length).toBeLessThan(5_000_000);
    for (const ride of body.items) listed.add(ride.id);
    cursor = body.nextCursor;
  }
  expect(listed.size).toBe(MAX_RIDES);
  const send = (rideId: string) =>
    collector.put(`/api/rides/${rideId}`, { title: 'One more', segments: kilometre });
  expect(await send(randomUUID())).toMatchObject({ status: 409, body: { error: { code: 'limit_reached' } } });
  expect((await send(id)).status).toBe(200);
});
