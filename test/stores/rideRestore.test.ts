import { afterAll, expect, test } from 'vitest';
import { carryPhoneCopy } from '../../client/stores/account/phoneCopy';
import { backUp } from '../support/backup';
import { startHeadlessApp } from '../support/headlessApp';
import { addPhoto, publishRide, samplePhoto, YARD } from '../support/rides';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const phoneOf = (rider) => startHeadlessApp(server, { as: rider, position: YARD });

async function recordRide(app, details = {}) {
  await app.stores.recorder.start();
  await app.replay({ route: 1000 });
  await app.stores.rides.addPhotoToRecording({ size: 1, bytes: samplePhoto });
  return app.stores.rides.saveRecording({
    title: 'Sample ride',
    description: null,
    visibility: 'public',
    horseId: null,
    ...details,
  });
}

async function settle(app) {
  await expect
    .poll(
      async () => {
        await app.sync();
        await app.stores.rideSync.pull();
        return app.stores.outbox.state.getState().jobs;
      },
      { timeout: 20_000 },
    )
    .toEqual([]);
}

async function ridesOf(rider) {
  const { items } = (await rider.get('/api/me/rides')).body;
  const pointsOf = async (id: string) => String((await rider.get(`/api/rides/${id}/gpx`)).body);
  return Promise.all(
    items.map(async ({ createdAt: _, stamps: __, ...ride }) => ({
      ...ride,
      points: await pointsOf(ride.id),
    })),
  );
}

test.each(['fresh', 'stale'])(
  'after a restore, with the %s phone first, every ride is as it was',
  async (first) => {
    const [rider, pest] = await Promise.all([server.signUp(), server.signUp()]);
    const [hidden, deleted] = [await publishRide(rider), await publishRide(rider)];
    const unwanted = await addPhoto(rider, hidden.id);
    const [fresh, stale] = [await phoneOf(rider), await phoneOf(rider)];
    await settle(fresh);
    const restore = await backUp(server);

    const horseId = await fresh.stores.records.create('horses', { name: 'Comète', sex: 'mare' });
    const [newer, newerHidden, newerDeleted] = [
      await recordRide(fresh, { horseId }),
      await recordRide(fresh),
      await recordRide(fresh),
    ];
    await settle(fresh);
    await settle(stale);
    stale.setOnline(false);
    for (const edit of [
      { action: 'update', rideId: hidden.id, fields: { visibility: 'private', title: 'Renamed' } },
      { action: 'deletePhoto', rideId: hidden.id, photoId: unwanted.id },
      { action: 'update', rideId: newerHidden, fields: { visibility: 'private' } },
      { action: 'delete', rideId: deleted.id },
      { action: 'delete', rideId: newerDeleted },
    ])
      await fresh.stores.rides.edit(edit);
    await fresh.stores.rides.setBlocked(pest.user.id, true);
    await fresh.sync();
    const before = await ridesOf(rider);
    expect(before).toHaveLength(3);

    await restore();
    await stale.devices.database.write([['DELETE FROM ride_sources WHERE ride_id = ?', newer]]);
    for (const app of first === 'fresh' ? [fresh, stale] : [stale, fresh]) {
      app.setOnline(true);
      await app.reopen();
      await settle(app);
    }
    expect(await ridesOf(rider)).toEqual(before);
    const { coverMediaId } = (await server.guest.get(`/api/rides/${newer}`)).body;
    expect((await server.guest.get(`/api/media/${coverMediaId}`)).status).toBe(200);
    expect((await pest.get(`/api/rides/${newer}`)).status).toBe(404);
  },
);

test('a phone that is behind cannot publish a ride that the restored server has as private', async () => {
  const rider = await server.signUp();
  const { id: rideId } = await publishRide(rider, undefined, { visibility: 'private' });
  const app = await phoneOf(rider);
  const restore = await backUp(server);
  await rider.patch(`/api/rides/${rideId}`, { visibility: 'public', title: 'Renamed' });
  await settle(app);
  await restore();
  await settle(app);
  expect(await ridesOf(rider)).toMatchObject([{ visibility: 'private', title: 'Renamed' }]);
});

test('the rides of an account that is newer than the backup go into a new one, behind the same hidden circle', async () => {
  const restore = await backUp(server);
  const lost = await server.signUp();
  const app = await phoneOf(lost);
  await recordRide(app);
  await settle(app);
  const [{ id, points, distanceM, coverMediaId }] = await ridesOf(lost);
  const publicTrack = async () => (await server.guest.get(`/api/rides/${id}`)).body.track;
  const shown = await publicTrack();
  await app.runtime.setSession(null);
  await restore();

  const rider = await server.signUp({ email: lost.user.email });
  await carryPhoneCopy(app.devices, lost.user.id, rider.user);
  await app.runtime.setSession(rider.session);
  await settle(app);
  expect(await ridesOf(rider)).toMatchObject([{ id, points, distanceM, coverMediaId, visibility: 'public' }]);
  expect((await rider.get(`/api/media/${coverMediaId}`)).status).toBe(200);
  expect([shown.type, await publicTrack()]).toEqual(['LineString', shown]);
  expect(app.stores.rideSync.state.getState().confirmed).toMatchObject([{ ownerId: rider.user.id }]);
});
