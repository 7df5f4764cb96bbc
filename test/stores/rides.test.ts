import { toPosition } from '@licol/domain/common/geo';
import { measureTrack } from '@licol/domain/rides/figures';
import { HOUR } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { startHeadlessApp } from '../support/headlessApp';
import { pathFrom, publishRide, samplePhoto, YARD } from '../support/rides';
import { FIGURES, GPS_ERRORS, sampleFixes, seeded } from '../support/sampleGps';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const DETAILS = { title: 'Sample ride', description: null, visibility: 'public', horseId: null };

async function startRiding(state = {}, follow = null) {
  const rider = await server.signUp();
  const app = await startHeadlessApp(server, { as: rider, position: YARD, ...state });
  await app.stores.recorder.start(follow);
  return {
    app,
    rider,
    state: () => app.stores.recorder.state.getState(),
    ride: (fromM: number, toM: number) =>
      app.replay({ route: pathFrom(YARD, [fromM, 0], [toM, 0]), noiseM: 0 }),
    async saveAndSend(details = {}) {
      await app.stores.recorder.stop();
      const id = await app.stores.rides.saveRecording({ ...DETAILS, ...details });
      await app.reopen();
      app.setOnline(true);
      await app.sync();
      return (await rider.get(`/api/rides/${id}`)).body;
    },
  };
}

test('a ride made offline, with a new horse and a photo, uploads once with the figures that the phone showed', async () => {
  const { app, rider, state, saveAndSend } = await startRiding({ online: false });
  const horseId = await app.stores.records.create('horses', { name: 'Comète', sex: 'mare' });
  await app.replay({ route: 500 });
  await app.stores.rides.addPhotoToRecording({ size: 1, bytes: samplePhoto });
  await app.replay({ route: 500 });
  const shownM = Math.round(state().distanceM);

  const ride = await saveAndSend({ horseId });
  expect(ride).toMatchObject({ distanceM: shownM, horseId, photos: [{ lat: expect.any(Number) }] });
  expect((await server.guest.get(`/api/media/${ride.coverMediaId}`)).status).toBe(200);
  expect((await rider.get('/api/me/rides')).body.items).toHaveLength(1);
  expect(state()).toMatchObject({ status: 'idle', distanceM: 0 });
});

test('a pause ends a segment', async () => {
  const { app, ride, saveAndSend } = await startRiding();
  await ride(0, 200);
  await app.stores.recorder.pause();
  await ride(200, 700);
  await app.stores.recorder.start();
  await ride(700, 900);
  expect(await saveAndSend()).toMatchObject({ distanceM: 400, track: { type: 'MultiLineString' } });
});

test('a ride cut short by a killed app is there to resume, without the time away', async () => {
  const { app, ride, state, saveAndSend } = await startRiding();
  await ride(0, 300);
  app.advanceClock(HOUR);
  await app.reopen();
  expect(state()).toMatchObject({ status: 'paused', interrupted: true, distanceM: expect.closeTo(300, 0) });
  expect(state().activeMs).toBeLessThan(HOUR);
  await app.stores.recorder.start();
  await ride(2000, 2300);
  expect((await saveAndSend()).distanceM).toBe(600);
});

test('an app that the phone restarts in the background goes on recording', async () => {
  const { app, ride, state } = await startRiding({ inFront: false });
  await ride(0, 300);
  app.advanceClock(HOUR);
  await app.reopen();
  await ride(2000, 2300);
  expect(state()).toMatchObject({ status: 'recording', distanceM: expect.closeTo(600, 0) });
});

test('storage failing mid-ride is told, and loses nothing once there is room again', async () => {
  const { app, ride, state, saveAndSend } = await startRiding();
  await ride(0, 200);
  app.phone.setState({ storageFull: true });
  await ride(200, 600);
  await app.stores.recorder.stop();
  await expect(app.stores.rides.saveRecording(DETAILS)).rejects.toThrow('full');
  expect(state()).toMatchObject({ status: 'stopped', storageFailing: true });

  app.phone.setState({ storageFull: false });
  await app.stores.recorder.start();
  expect(state().storageFailing).toBe(false);
  await app.reopen();
  expect((await saveAndSend()).distanceM).toBeGreaterThan(590);
});

test('a followed route survives an offline restart, and leaving it vibrates once', async () => {
  const lines = [pathFrom(YARD, [0, 0], [1000, 0]).map(toPosition)];
  const { app, ride } = await startRiding({ online: false }, { title: 'Sample loop', lines });
  await app.reopen();
  await ride(0, 400);
  const vibrations = () => app.phone.getState().handedOver.filter(({ kind }) => kind === 'vibration');
  expect(app.stores.guide.state.getState().guidance.leftM).toBeCloseTo(600, -1);
  expect(vibrations()).toHaveLength(0);
  await app.replay({ route: pathFrom(YARD, [400, 0], [400, 200]) });
  expect(vibrations()).toHaveLength(1);
});

/** Plays legs of `[seconds, metres a second]` from now. */
async function play(app, figure, legs: number[][], withSpeed = false) {
  const now = app.devices.clock.now();
  const fixes = sampleFixes(figure, legs, GPS_ERRORS['slow drift'], seeded(29), withSpeed);
  await app.sendFixes(fixes.map((fix) => ({ ...fix, at: now + fix.at, accuracyM: 5, ele: null })));
  app.advanceClock(fixes.length * 1000);
}

test.each([false, true])(
  'arena work reads the same live, after a restart and on the server (speeds: %s)',
  async (withSpeed) => {
    const { app, state, saveAndSend } = await startRiding();
    await play(
      app,
      FIGURES['a 20 x 40 m track'],
      [
        [400, 1.5],
        [200, 3.5],
        [120, 0],
        [125, 5.6],
      ],
      withSpeed,
    );
    const shownM = Math.round(state().distanceM);
    expect(Math.abs(shownM - 2000)).toBeLessThan(200);
    await app.reopen();
    expect([Math.round(state().distanceM), (await saveAndSend()).distanceM]).toEqual([shownM, shownM]);
  },
);

test('standing before a pause counts as time, in the form and in the saved ride', async () => {
  const { app, saveAndSend } = await startRiding();
  const straight = (metres: number) => [metres, 0];
  await play(app, straight, [[601, 0]]);
  await app.stores.recorder.pause();
  await app.stores.recorder.start();
  await play(app, straight, [[301, 1.5]]);
  const { durationS } = measureTrack(app.stores.recorder.segments());
  expect([Math.round(durationS / 60), (await saveAndSend()).durationS]).toEqual([15, durationS]);
});

test.each([
  ['made private', { action: 'update', fields: { visibility: 'private' } }, 200],
  ['deleted', { action: 'delete' }, 404],
])('a ride %s before it left the phone is never public', async (_, edit, ownStatus) => {
  const { app, rider, ride } = await startRiding({ online: false });
  await ride(0, 1000);
  await app.stores.rides.addPhotoToRecording({ size: 1, bytes: samplePhoto });
  const rideId = await app.stores.rides.saveRecording(DETAILS);
  await app.stores.rides.edit({ ...edit, rideId });

  const seen = new Set();
  const { http } = app.devices.network;
  app.devices.network.http = (request) =>
    http(request).finally(async () => seen.add((await server.guest.get(`/api/rides/${rideId}`)).status));
  await app.reopen();
  app.setOnline(true);
  await app.sync();
  expect([...seen]).toEqual([404]);
  expect((await rider.get(`/api/rides/${rideId}`)).status).toBe(ownStatus);
  expect(app.stores.outbox.state.getState().jobs).toEqual([]);
});

test('a photo removed in mid-ride is not in the saved ride', async () => {
  const { app, ride, state, saveAndSend } = await startRiding();
  await ride(0, 200);
  await app.stores.rides.addPhotoToRecording({ size: 1, bytes: samplePhoto });
  const [photo] = state().photos;
  await app.stores.recorder.removePhoto(photo);
  expect((await saveAndSend()).photos).toEqual([]);
  expect((await server.guest.get(`/api/media/${photo.mediaId}`)).status).toBe(404);
});

test('a loop remembers where it was joined through a restart, and Resume takes no other route', async () => {
  const lines = [pathFrom(YARD, [-500, 0], [500, 0], [500, 500], [-500, 500], [-500, 0]).map(toPosition)];
  const { app, ride, state } = await startRiding({}, { title: 'Sample loop', lines });
  await ride(0, 300);
  await app.reopen();
  await ride(300, 400);
  expect(Math.abs(app.stores.guide.state.getState().guidance.leftM - 2600)).toBeLessThan(15);
  await app.stores.recorder.stop();
  await app.stores.recorder.start({ title: 'Another', lines });
  expect(state().follow.title).toBe('Sample loop');
});

test('opening a ride corrects its card in every saved feed, and removes it once the ride is gone', async () => {
  const owner = await server.signUp();
  const from = { lat: 44, lng: 5 };
  const { id } = await publishRide(owner, pathFrom(from, [0, 0], [2000, 0]));
  const { queries, rideQueries } = (await startHeadlessApp(server)).stores;
  for (const sort of ['nearby', 'popular'])
    await queries.fetchInfiniteQuery(rideQueries.feed({ sort, ...from, radius: 5000 }));
  const open = () => queries.fetchQuery({ ...rideQueries.ride(id), staleTime: 0 });
  await owner.put(`/api/rides/${id}/like`);
  await open();
  expect(rideQueries.savedFeeds()).toMatchObject([[{ likeCount: 1 }], [{ likeCount: 1 }]]);
  await owner.delete(`/api/rides/${id}`);
  await open();
  expect(rideQueries.savedFeeds()).toEqual([[], []]);
});
