import { HOUR, SECOND } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { findAlert } from '../../backend/src/models/alerts';
import { accountActions } from '../../client/stores/account/accountActions';
import { startRecordingSocketServer } from '../support/recordingSocketServer';
import { startRidingApp } from '../support/ridingApp';
import { riderWithContact, watchLive } from '../support/safety';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const rider = await server.signUp();
const viewOf = async ({ token }) => (await server.guest.get(`/api/live/${token}`)).body;
const gapsIn = (positions) =>
  positions.slice(1).map(({ at }, index) => Date.parse(at) - Date.parse(positions[index].at));

async function sharingApp(address = server) {
  const app = await startRidingApp(address, rider);
  const share = await app.stores.liveShare.start();
  await expect.poll(() => app.stores.liveShare.active().lastSentAt).toBeTruthy();
  let { at } = app.stores.recorder.state.getState().lastFix;
  async function ride(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      await app.sendFixes([{ lat: 47.55, lng: 1.85, at: (at += SECOND), accuracyM: 5, ele: null }]);
    }
  }
  return { app, share, ride };
}

test('a position goes out every 15 s: over the socket in front, and over HTTP from the background', async () => {
  const recording = await startRecordingSocketServer(server);
  const { app, share, ride } = await sharingApp(recording as any);
  await expect.poll(recording.ping).toHaveLength(1);
  const posts = () => recording.requests.filter((request) => request.endsWith('/positions'));
  recording.events.length = recording.requests.length = 0;

  await ride(60);
  expect(recording.events).toMatchObject(
    Array(4).fill({ name: 'position', payload: { token: share.token, lat: 47.55, lng: 1.85 } }),
  );
  expect(gapsIn(recording.events.map(({ payload }) => payload))).toEqual(Array(3).fill(15 * SECOND));
  expect(posts()).toEqual([]);

  app.phone.setState({ inFront: false });
  await ride(30);
  expect([recording.events.length, posts().length]).toEqual([4, 2]);
});

test('positions from an hour without signal outlive the app, and arrive in order', async () => {
  const { app, share, ride } = await sharingApp();
  const viewer = await watchLive(server, share.token);
  app.setOnline(false);
  await ride(3750);
  await app.reopen();
  app.setOnline(true);
  await expect.poll(() => gapsIn(viewer.received('position'))).toEqual(Array(249).fill(15 * SECOND));
});

test.each([
  ['the ride stops', (app) => app.stores.recorder.stop()],
  ['12 hours have passed', (app) => app.advanceClock(12 * HOUR)],
])('sharing ends when %s', async (_, end) => {
  const { app, share } = await sharingApp();
  await end(app);
  await expect.poll(() => viewOf(share)).toMatchObject({ state: 'ended' });
  expect(app.stores.liveShare.active()).toBeNull();
});

test('a stop with no signal is shown as unsent, and takes the waiting positions with it', async () => {
  const { app, share, ride } = await sharingApp();
  app.setOnline(false);
  await ride(30);
  await app.stores.liveShare.stop();
  expect(app.stores.liveShare.stillWorking()).toMatchObject({ id: share.id });
  expect(await app.devices.database.read('SELECT * FROM unsent_positions')).toEqual([]);
  app.setOnline(true);
  await expect.poll(app.stores.liveShare.stillWorking).toBeNull();
  expect((await viewOf(share)).state).toBe('ended');
});

test('after a sign-out with no signal and a restart, the link, the Back by time and the session still end', async () => {
  const { rider: leaver } = await riderWithContact(server);
  const app = await startRidingApp(server, leaver);
  const { liveShare, backBy, alarms } = app.stores;
  const share = await liveShare.start();
  await backBy.set(Date.now() + HOUR);
  await expect.poll(() => alarms.pending('late')?.answer).toBeTruthy();
  const { id } = alarms.pending('late');
  app.setOnline(false);
  await Promise.all([backBy.turnOff(), liveShare.stop()]);
  await accountActions(app.runtime, app.stores).signOut();
  await app.reopen();
  expect((await viewOf(share)).state).toBe('active');

  app.setOnline(true);
  await expect.poll(() => app.phone.getState().secrets).toEqual({});
  const alert = await findAlert(server.services.db, leaver.user.id, 'late', id);
  expect([(await viewOf(share)).state, alert.state, (await leaver.get('/api/me')).status]).toEqual([
    'ended',
    'cancelled',
    401,
  ]);
});

test('a share that was ended elsewhere is no longer shown as running', async () => {
  const { app, share, ride } = await sharingApp();
  await rider.delete(`/api/live-sessions/${share.id}`);
  await ride(15);
  await expect.poll(app.stores.liveShare.active).toBeNull();
});

test('a link that was started and stopped with no signal says in the end that it ended', async () => {
  const app = await startRidingApp(server, rider);
  app.setOnline(false);
  const share = await app.stores.liveShare.start();
  await app.stores.liveShare.stop();
  expect((await viewOf(share)).reason).toBe('unknown');
  app.setOnline(true);
  await app.sync();
  const { state, reason } = await viewOf(share);
  expect([state, reason]).toEqual(['ended', undefined]);
});
