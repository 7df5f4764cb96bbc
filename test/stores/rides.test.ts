import { toPosition } from '@licol/domain/common/geo';
import { HOUR } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { startHeadlessApp } from '../support/headlessApp';
import { pathFrom, samplePhoto, YARD } from '../support/rides';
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
