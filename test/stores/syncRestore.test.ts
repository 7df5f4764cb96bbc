import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { accountActions } from '../../client/stores/account/accountActions';
import { markVisitDone } from '../../client/stores/care/markDone';
import { DAY, toInstant } from '../../domain/common/time';
import { backUp } from '../support/backup';
import { startHeadlessApp } from '../support/headlessApp';
import { openYard } from '../support/openYard';
import { jobsOf } from '../support/poorSignal';
import { pathFrom, publishRide, samplePhoto, YARD } from '../support/rides';
import { httpClient, PASSWORD, startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const HORSE = { name: 'Comète', sex: 'mare' };
const PHOTO = { size: 1, bytes: samplePhoto };
const visitTo = (horseId) => ({
  horseId,
  type: 'vet',
  scheduledAt: toInstant(Date.now() + 2 * DAY),
  reminderMinutes: 60,
});
const itemsOf = async (rider, path) => (await rider.get(`/api/${path}`)).body.items;

async function settle(...apps) {
  for (const app of apps) await expect.poll(() => app.sync().then(() => jobsOf(app))).toEqual([]);
}

async function addPassport({ stores: { records, media } }, horseId) {
  const mediaId = await media.add(PHOTO, 'document');
  await records.create('papers', { horseId, mediaId, kind: 'passport', format: 'image' });
  return mediaId;
}

test('after a restore, a phone sends again its records, files, deletions, profile and hidden places', async () => {
  const rider = await server.signUp();
  const [horse, sold] = [await rider.create('horses', HORSE), await rider.create('horses', HORSE)];
  const ride = await publishRide(rider, pathFrom(YARD, [0, 0], [3000, 0]));
  const publicTrack = async () => (await server.guest.get(`/api/rides/${ride.id}`)).body.track;
  const uncut = await publicTrack();
  const [app, stale] = [
    await startHeadlessApp(server, { as: rider }),
    await startHeadlessApp(server, { as: rider }),
  ];
  await settle(app);
  const restore = await backUp(server);

  const { records, profile } = app.stores;
  const foalId = await records.create('horses', { ...HORSE, name: 'Foal' });
  const mistakeId = await records.create('careEvents', visitTo(foalId));
  await records.update('horses', horse.id, { allergies: 'Dust' });
  await settle(app, stale);
  stale.setOnline(false);
  await records.update('horses', horse.id, { allergies: 'Penicillin' });
  await records.remove('horses', sold.id);
  await records.remove('careEvents', mistakeId);
  await records.create('savedPlaces', { name: 'Yard', kind: 'yard', ...pathFrom(YARD, [1500, 0])[0] });
  await profile.change({ currency: 'CHF' });
  const mediaId = await addPassport(app, foalId);
  await settle(app);
  const [foal, cut] = [records.get('horses', foalId), await publicTrack()];
  expect(cut).not.toEqual(uncut);

  app.setOnline(false);
  await restore();
  await server.restart();
  expect([await publicTrack(), (await rider.get(`/api/media/${mediaId}`)).status]).toEqual([uncut, 404]);
  await rider.patch(`/api/horses/${horse.id}`, { breed: 'Connemara' });
  await records.update('horses', horse.id, { colour: 'Grey' });
  await records.update('horses', foalId, { notes: 'Weaned' });
  await app.reopen();
  for (const each of [app, stale]) {
    each.setOnline(true);
    await settle(each);
  }
  await settle(app);

  const horses = await itemsOf(rider, 'horses');
  expect(horses.toSorted((a, b) => a.name.localeCompare(b.name))).toEqual([
    { ...horse, allergies: 'Penicillin', colour: 'Grey', breed: 'Connemara' },
    { ...foal, notes: 'Weaned' },
  ]);
  for (const { stores } of [app, stale]) {
    expect(new Set(stores.records.list('horses'))).toEqual(new Set(horses));
    expect([stores.records.list('careEvents'), stores.profile.state.getState().user.currency]).toEqual([
      [],
      'CHF',
    ]);
  }
  expect([await publicTrack(), (await rider.get(`/api/media/${mediaId}`)).status]).toEqual([cut, 200]);
});

test('visits come back as they were, with the times and shares that the server worked out', async () => {
  const ACTIONS = {
    move: ({ edit }, pick) => edit({ day: `2027-04-1${pick}` }),
    reprice: ({ edit }, pick) => edit({ cost: `${pick + 1}00` }),
    changeHorses: ({ edit, horseIds }, pick) => edit({ horseIds: horseIds.toSpliced(pick, 1) }),
    ownCost: ({ records, planned }, pick) =>
      records.update('careEvents', planned()[0].id, { cost: pick + 1 }),
    finish: ({ run, planned }) => run(markVisitDone, planned()[0].id),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(3));
  const scripts = fc.sample(fc.noBias(fc.array(step, { minLength: 6, maxLength: 6 })), 10);
  async function play(yard, steps) {
    for (const [action, pick] of steps) {
      if (yard.planned().length === 0)
        await yard.book({ day: '2027-04-01', cost: '100', isCostShared: true });
      await ACTIONS[action](yard, pick);
      await settle(yard.app);
    }
  }
  const stored = ({ rider }) => Promise.all([itemsOf(rider, 'visits'), itemsOf(rider, 'care-events')]);

  const yards = await Promise.all(scripts.map(() => openYard(server)));
  await Promise.all(yards.map((yard, index) => play(yard, scripts[index].slice(0, 1))));
  const restore = await backUp(server);
  const cases = await Promise.all(
    yards.map(async (yard, index) => {
      await play(yard, scripts[index].slice(1, 3));
      const apps = [yard.app, (await openYard(server, yard.rider)).app];
      apps[1].setOnline(false);
      await play(yard, scripts[index].slice(3));
      apps[0].setOnline(false);
      return { yard, before: await stored(yard), apps: index % 2 ? apps.toReversed() : apps };
    }),
  );
  await restore();
  for (const [index, { yard, before, apps }] of cases.entries()) {
    for (const app of apps) {
      app.setOnline(true);
      await settle(app);
    }
    expect(await stored(yard), scripts[index].join(' ')).toEqual(before);
  }
});

test.each([
  ['carry', 1],
  ['erase', 0],
])(
  'an account newer than the backup is made again, and the rider chooses to %s its records',
  async (choice, kept) => {
    const restore = await backUp(server);
    const { user, session } = await server.signUp();
    const app = await startHeadlessApp(server, { as: { session } });
    const horseId = await app.stores.records.create('horses', HORSE);
    const mediaId = await addPassport(app, horseId);
    await app.stores.profile.change({ currency: 'CHF' });
    await settle(app);
    await restore();
    await server.restart();
    await app.stores.records.create('careEvents', visitTo(horseId));
    await expect.poll(() => app.sync().then(() => app.runtime.account.getState().lapse)).toBe('expired');

    const { feedback } = app.runtime;
    const credentials = { email: user.email, password: PASSWORD, displayName: 'Back again' };
    const answers = [null, choice];
    feedback.state.subscribe(({ question }) => question?.reply(answers.shift()));
    await expect(accountActions(app.runtime, app.stores).signUp(credentials)).rejects.toThrow('still here');
    await accountActions(app.runtime, app.stores).signIn(credentials);
    await settle(app);
    await app.reopen();

    const rider = httpClient(server.url, app.stores.token);
    for (const path of ['horses', 'care-events', 'papers'])
      expect(await itemsOf(rider, path)).toHaveLength(kept);
    expect((await rider.get(`/api/media/${mediaId}`)).status).toBe(kept ? 200 : 404);
    expect([app.stores.records.list('horses').length, app.devices.files.stored.size]).toEqual([kept, kept]);
    const me = (await rider.get('/api/me')).body;
    expect(me).toMatchObject({ displayName: 'Back again', currency: kept ? 'CHF' : 'EUR' });
    expect(app.stores.profile.state.getState().user).toEqual(me);
  },
);

test('a deleted account’s other phone says so, and erases its copy and its reminders', async () => {
  const rider = await server.signUp();
  const app = await startHeadlessApp(server, { as: rider, permissions: { notifications: 'granted' } });
  const horseId = await app.stores.records.create('horses', HORSE);
  await app.stores.records.create('careEvents', visitTo(horseId));
  await addPassport(app, horseId);
  await settle(app);
  await expect.poll(() => app.phone.getState().scheduled).not.toEqual([]);

  await httpClient(server.url, await server.services.sessions.open(rider.user.id)).delete('/api/me');
  await expect.poll(() => app.sync().then(() => app.runtime.account.getState().lapse)).toBe('deleted');

  await expect.poll(() => app.phone.getState().scheduled).toEqual([]);
  const left = await app.devices.database.read(
    'SELECT id FROM records UNION SELECT key FROM saved_values WHERE account_id = ?',
    rider.user.id,
  );
  expect([left, app.devices.files.stored.size, app.phone.getState().secrets]).toEqual([[], 0, {}]);
});
