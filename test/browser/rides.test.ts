import { toLatLng, toPosition } from '@licol/domain/common/geo';
import { HOUR } from '@licol/domain/common/time';
import { afterAll, test } from 'vitest';
import { windingPath } from '../../dev/standIns/routeReplay';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { expect, openPhone } from '../support/browser';
import { pathFrom, publishRide, samplePhoto } from '../support/rides';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const permissions = { location: 'granted', backgroundLocation: 'granted' };
const publishNearby = (rider, fields: object) => publishRide(rider, windingPath(SAMPLE_YARD, 3000), fields);

test('a ride recorded offline, through a killed app, reaches the public feed with its distance', async () => {
  const phone = await openPhone(server, { as: await server.signUp(), online: false });
  await phone.tab('Rides').click();
  await phone.button('Record a ride').click();
  await phone.button('Start').click();
  await expect(phone.text('Recording may stop when the screen locks')).toBeVisible();
  await phone.button('Allow').click();
  await phone.control('replay', { route: 1000 });
  await phone.inspect('record-ride');

  await phone.control('advanceClock', HOUR);
  await phone.reopen();
  await phone.inspect('ongoing-ride');
  await phone.button(/^Paused/).click();
  await expect(phone.text('This ride was interrupted')).toBeVisible();
  await phone.button('Stop').click();
  await expect(phone.radio('Private')).toBeChecked();
  await phone.field('Title').fill('Offline kilometre');
  await phone.radio('Public').click();
  await phone.inspect('save-ride');
  await phone.button('Save ride').click();
  await expect(phone.text('Not sent yet')).toBeVisible();

  await phone.reopen();
  await phone.tab('Rides').click();
  await phone.set({ online: true });
  await expect(phone.button(/Offline kilometre/)).toBeVisible();
  const [ride, ...others] = (await server.guest.get('/api/rides')).body.items;
  expect(Math.abs(ride.distanceM - 1000)).toBeLessThan(50);
  expect(others).toEqual([]);
});

test('recording needs location and outlasts a double tap, and a ride of 50 m is offered for discarding', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server, { as: rider, permissions: { location: 'denied' }, holdsClock: true });
  await phone.goTo('RecordRide');
  await expect(phone.button('Start')).toBeDisabled();
  await phone.button('Open settings').click();
  await phone.set({ inFront: false, permissions });
  await phone.set({ inFront: true });

  // With the clock held still, the first Pause is the second half of a double tap on Start.
  await phone.page.clock.setFixedTime(Date.now());
  await phone.button('Start').click();
  await phone.button('Pause').click();
  await phone.control('replay', { route: 50 });
  await phone.button('Pause').click();
  await expect(phone.button('Resume')).toBeVisible();
  await phone.button('Stop').click();
  await expect(phone.text('Too short to save')).toBeVisible();
  await phone.button('Discard ride').click();
  await expect(phone.button('Start')).toBeVisible();
  await phone.goTo('MyRides');
  await expect(phone.text('No rides yet')).toBeVisible();
  expect((await rider.get('/api/me/rides')).body.items).toEqual([]);
});

test('a photo stays in the gallery after a restart; the ride is exported, deleted and imported', async () => {
  const rider = await server.signUp();
  const { id: rideId } = await publishNearby(rider, { title: 'By the pond', visibility: 'private' });
  const phone = await openPhone(server, { as: rider });
  await phone.goTo('MyRides');
  await phone.button(/By the pond/).click();
  await phone.button('Add a photo').click();
  await phone.set({ online: false });
  const photo = { name: 'pond.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await phone.pickFile(() => phone.button('Choose from library').click(), photo);
  await phone.button('Photo 1').click();
  await phone.field('Caption').fill('The ford');
  await phone.inspect('ride-photo');
  await phone.button('Save').click();
  await expect(phone.button('The ford')).toBeVisible();

  await phone.reopen();
  await phone.goTo('MyRides');
  await phone.inspect('my-rides');
  await phone.button(/By the pond/).click();
  await expect(phone.button('The ford').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await phone.set({ online: true });
  await expect
    .poll(async () => (await rider.get(`/api/rides/${rideId}`)).body.photos)
    .toMatchObject([{ caption: 'The ford' }]);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.button('Export as GPX').click(),
  ]);
  await phone.button('Edit ride').click();
  await phone.field('Title').fill('Soon gone');
  await phone.inspect('edit-ride');
  await phone.button('Delete ride').click();
  await phone.button('Delete').click();
  await expect(phone.text('No rides yet')).toBeVisible();
  await phone.pickFile(() => phone.button('Import a GPX or KML file').click(), await download.path());
  await expect(phone.page.getByRole('heading', { name: 'By the pond' })).toBeVisible();
  await expect(phone.text('3 km')).toBeVisible();

  await phone.button('Back').click();
  await phone.pickFile(
    () => phone.button('Import a GPX or KML file').click(),
    'test/samples/tracks/two-variants.gpx',
  );
  await expect(phone.text('added up into one ride of 5 km')).toBeVisible();
  await phone.inspect('choose-track');
  await phone.button(/^Only Sample short way/).click();
  await expect
    .poll(async () => (await rider.get('/api/me/rides')).body.items.map(({ title }) => title).sort())
    .toEqual(['By the pond', 'Sample short way']);
});

test('a rider likes and comments on a public ride, and never sees a private one', async () => {
  const [anna, bruno] = await Promise.all(
    ['Anna', 'Bruno'].map((displayName) => server.signUp({ displayName })),
  );
  const { id: rideId } = await publishNearby(anna, { title: 'Oak avenue' });
  await publishNearby(anna, { title: 'Secret meadow', visibility: 'private' });
  const phone = await openPhone(server, { as: bruno, permissions });
  await phone.tab('Rides').click();
  await expect(phone.button(/Oak avenue/)).toBeVisible();
  await expect(phone.text('Secret meadow')).toBeHidden();
  await phone.inspect('rides');
  await phone.tab('Profile').click();
  await anna.put(`/api/rides/${rideId}/like`);
  await phone.tab('Rides').click();
  await expect(phone.button(/Oak avenue.*1 like/)).toBeVisible();
  await anna.delete(`/api/rides/${rideId}/like`);
  await phone.button('Filters').click();
  await phone.radio('Over 20 km').click();
  await phone.button('Look everywhere').click();

  await phone.button(/Oak avenue/).click();
  await phone.button('Like, 0 likes').click();
  await expect(phone.button('Unlike, 1 like')).toBeVisible();
  await phone.inspect('ride-detail');
  await phone.button('Comment').click();
  await phone.field('Your comment').fill('Superb trail');
  await phone.button('Send').click();
  await expect
    .poll(async () => (await anna.get(`/api/rides/${rideId}`)).body)
    .toMatchObject({ likeCount: 1, commentCount: 1 });
  await phone.inspect('ride-comments');

  const annasPhone = await openPhone(server, { as: anna });
  await annasPhone.goTo('RideDetail', { rideId });
  await expect(annasPhone.text('Superb trail')).toBeVisible();
  await expect(annasPhone.text('1 comment')).toBeVisible();
  await expect(annasPhone.button('Like, 1 like')).toBeVisible();
  await annasPhone.button('Comment by Bruno').click();
  await annasPhone.button('Delete comment').click();
  await expect(annasPhone.text('Comment removed')).toBeVisible();

  await phone.button('Back').click();
  await phone.button('Report this ride').click();
  await phone.button('Block Anna').click();
  await expect(phone.text('Block Anna?')).toBeVisible();
  await phone.button('Block Anna').click();
  await expect(phone.button('Filters')).toBeVisible();
  await expect(phone.text('Oak avenue')).toBeHidden();
  await phone.goTo('BlockedRiders');
  await phone.inspect('blocked-riders');
  await phone.button('Unblock Anna').click();
  await expect(phone.text('Nobody is blocked')).toBeVisible();
});

test('a refused like is taken back, and a started ride guides with no signal', async () => {
  const owner = await server.signUp();
  const { id: rideId } = await publishRide(owner, pathFrom(SAMPLE_YARD, [0, 0], [2000, 0]));
  const lineEnd = (await server.guest.get(`/api/rides/${rideId}`)).body.track.coordinates.at(-1);
  const phone = await openPhone(server, { as: await server.signUp(), permissions });
  await phone.goTo('RideDetail', { rideId });
  await expect(phone.button('Start this ride')).toBeEnabled();
  await owner.patch(`/api/rides/${rideId}`, { visibility: 'private' });
  await phone.button('Like, 0 likes').click();
  await expect(phone.text('That was not accepted')).toBeVisible();
  await expect(phone.button('Like, 0 likes')).toBeVisible();

  await phone.button('Start this ride').click();
  await phone.set({ online: false });
  await phone.button('Start').click();
  await expect(phone.button('Pause')).toBeVisible();
  await expect.poll(async () => (await phone.state()).permissions.notifications).toBe('granted');
  await phone.control('replay', { route: pathFrom(SAMPLE_YARD, [0, 0], [50, 0]), noiseM: 0 });
  await expect(phone.text('Hidden part')).toBeVisible();
  await phone.inspect('follow-hidden-part');
  await phone.control('replay', {
    route: pathFrom(toLatLng(lineEnd), [-900, 0], [-800, 0], [-800, 100]),
    noiseM: 0,
  });
  await expect(phone.text('800 m to go')).toBeVisible();
  await expect(phone.text(/^(9\d|100)\sm off the route/)).toBeVisible();
  await phone.inspect('follow-ride');
});

test('a route waits for an unsaved ride, whose photo can be removed; private is said only once it is true', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server, {
    as: rider,
    permissions: { ...permissions, notifications: 'denied' },
  });
  await phone.goTo('RecordRide');
  await phone.button('Start').click();
  await phone.button('Add a photo').click();
  const photo = { name: 'yard.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await phone.pickFile(() => phone.button('Choose from library').click(), photo);
  await phone.control('replay', { route: 200 });
  await phone.button('Stop').click();
  await expect(phone.button('Photo 1')).toBeVisible();
  await phone.inspect('save-with-photo');

  await phone.reopen();
  const lines = [windingPath(SAMPLE_YARD, 1000).map(toPosition)];
  await phone.goTo('RecordRide', { follow: { title: 'Oak avenue', lines } });
  await expect(phone.text('Save or discard it before you start “Oak avenue”')).toBeVisible();
  await phone.inspect('route-waiting');
  await phone.button('Save').click();
  await expect(phone.field('Title')).toHaveValue(/ ride$/);
  await phone.button('Photo 1').click();
  await phone.inspect('recording-photo');
  await phone.button('Delete photo').click();
  await phone.button('Delete').click();
  await phone.radio('Public').click();
  await phone.button('Save ride').click();
  await phone.button('Start').click();
  await expect(phone.text('you will not be told when you leave the route')).toBeVisible();
  const ownRides = async () => (await rider.get('/api/me/rides')).body.items;
  await expect.poll(ownRides).toMatchObject([{ visibility: 'public', photos: [] }]);

  await phone.goTo('RideDetail', { rideId: (await ownRides())[0].id });
  await expect(phone.text(/^Public$/)).toBeVisible();
  await phone.set({ online: false });
  await phone.button('Edit ride').click();
  await phone.radio('Private').click();
  await phone.button('Save').click();
  await expect(phone.text('Not private yet')).toBeVisible();
  await phone.inspect('not-private-yet');
  await phone.set({ online: true });
  await expect(phone.text(/^Private$/)).toBeVisible();
});
