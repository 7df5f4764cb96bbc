import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { startHeadlessApp } from '../support/headlessApp';
import { jobsOf, losingAnswers, phoneWithPoorSignal, sendingTwice } from '../support/poorSignal';
import { ROUNDS } from '../support/rounds';
import { PASSWORD, startTestServer } from '../support/server';
import { sidewaysPhoto } from '../support/sidewaysPhoto';

const server = await startTestServer();
afterAll(() => server.close());

const HORSE = { name: 'Comète', sex: 'mare' };

test('the server saves, the answer is lost, the phone retries: one row', async () => {
  const rider = await server.signUp();
  const app = await phoneWithPoorSignal(server, rider);
  app.carry = losingAnswers;
  await app.stores.records.create('horses', HORSE);
  await app.sync();
  expect(jobsOf(app)).toHaveLength(1);
  app.carry = sendingTwice;
  await app.sync();
  expect(jobsOf(app)).toEqual([]);
  expect((await rider.get('/api/horses')).body.items).toHaveLength(1);
});

test('many new records leave in a few requests, and a retry spares another phone’s edit', async () => {
  const rider = await server.signUp();
  const app = await phoneWithPoorSignal(server, rider);
  app.carry = losingAnswers;
  const [id] = await app.stores.records.save((batch) =>
    Array.from({ length: 600 }, () => batch.create('horses', HORSE)),
  );
  await app.sync();
  await rider.patch(`/api/horses/${id}`, { name: 'Renamed' });
  const methods = [];
  app.carry = ({ method }, send) => methods.push(method) && send();
  await app.sync();
  expect(methods.filter((method) => method === 'post')).toHaveLength(3);
  expect([jobsOf(app), app.stores.records.list('horses').length]).toEqual([[], 600]);
  expect(app.stores.records.get('horses', id).name).toBe('Renamed');
});

test('in a run of new records, order counts, and only the one at fault is refused', async () => {
  const rider = await server.signUp();
  const { id: deletedId } = await rider.create('horses', HORSE);
  await rider.delete(`/api/horses/${deletedId}`);
  const app = await startHeadlessApp(server, { as: rider, online: false });
  const { records } = app.stores;
  const id = await records.create('horses', HORSE);
  await records.create('horses', HORSE, deletedId);
  await records.create('horses', { ...HORSE, name: 'Replaced' }, id);
  app.setOnline(true);
  await app.sync();
  expect(jobsOf(app)).toMatchObject([{ payload: { id: deletedId }, refusal: expect.any(String) }]);
  expect((await rider.get('/api/horses')).body.items).toMatchObject([{ id, name: 'Replaced' }]);
});

test('when the phone’s storage fails, the save fails and nothing shows or is sent', async () => {
  const rider = await server.signUp();
  const app = await startHeadlessApp(server, { as: rider, online: false });
  await app.stores.records.create('horses', HORSE);
  app.phone.setState({ storageFull: true, online: true });
  await expect(app.stores.records.create('horses', HORSE)).rejects.toThrow('full');
  await app.sync();
  app.phone.setState({ storageFull: false });
  await app.sync();
  expect([app.stores.records.list('horses').length, jobsOf(app).length]).toEqual([1, 0]);
  expect((await rider.get('/api/horses')).body.items).toHaveLength(1);
});

test('undoing a new record also drops the edits made to it since', async () => {
  const app = await startHeadlessApp(server, { as: await server.signUp() });
  const { records } = app.stores;
  const undo = await records.saveUndoable((batch) => batch.create('horses', HORSE));
  await records.update('horses', records.list('horses')[0].id, { name: 'Nougat' });
  await undo();
  expect([records.list('horses'), jobsOf(app)]).toEqual([[], []]);
});

test('after a 401, the next account sees nothing of the last, whose edits go out when it returns', async () => {
  const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
  const app = await startHeadlessApp(server, { as: first, online: false });
  await app.stores.records.create('horses', HORSE);
  await first.post('/api/auth/sign-out');
  app.setOnline(true);
  await expect.poll(() => app.stores.accountId).toBeNull();

  await app.runtime.setSession(second.session);
  await app.sync();
  expect([
    app.stores.records.list('horses'),
    jobsOf(app),
    (await second.get('/api/horses')).body.items,
  ]).toEqual([[], [], []]);

  await app.runtime.setSession(
    (await server.guest.post('/api/auth/sign-in', { email: first.user.email, password: PASSWORD })).body,
  );
  await app.sync();
  expect((await app.stores.api.get('/api/horses')).data.items).toMatchObject([HORSE]);
});

test('a record does not wait behind a photo', async () => {
  const rider = await server.signUp();
  const app = await phoneWithPoorSignal(server, rider);
  let letThrough;
  const slow = new Promise((resolve) => (letThrough = resolve));
  app.carry = (request, send) => (request.url === '/api/media' ? slow.then(send) : send());
  const mediaId = await app.stores.media.add({ size: 1, bytes: sidewaysPhoto });
  await app.stores.records.create('horses', { ...HORSE, photoUrl: `/api/media/${mediaId}` });
  await app.stores.outbox.syncRecords();
  const [{ photoUrl }] = (await rider.get('/api/horses')).body.items;
  expect((await rider.get(photoUrl)).status).toBe(404);
  letThrough();
  await app.sync();
  expect((await rider.get(photoUrl)).status).toBe(200);
});

const step = fc.record({
  phone: fc.nat(1),
  pick: fc.nat(20),
  action: fc.constantFrom(
    'addHorse',
    'addEvent',
    'addEvent',
    'edit',
    'edit',
    'edit',
    'deleteHorse',
    'deleteEvent',
    'sync',
    'sync',
    'sync',
    'loseAnswers',
    'repeat',
    'restart',
  ),
});

test('two phones editing offline, with lost answers, restarts and a restore, end with no loss, double or return', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 40, maxLength: 60 }),
      fc.nat(20),
      fc.nat(20),
      async (steps, backupAt, lostSteps) => {
        let restore;
        const rider = await server.signUp();
        const phones = [await phoneWithPoorSignal(server, rider), await phoneWithPoorSignal(server, rider)];
        const wanted = { horses: new Map(), careEvents: new Map() };
        for (const app of phones) await app.connect();

        for (const [index, { phone, pick, action }] of steps.entries()) {
          if (index === backupAt) restore = await backUp(server);
          if (index === backupAt + lostSteps + 10) await restore();
          const app = phones[phone];
          const { records } = app.stores;
          const [horse, event] = ['horses', 'careEvents'].map(
            (name) => records.list(name)[pick % records.list(name).length],
          );
          if (action === 'addHorse') wanted.horses.set(await records.create('horses', HORSE), {});
          if (action === 'addEvent' && horse) {
            const fields = { horseId: horse.id, type: 'vet', scheduledAt: '2020-01-01T10:00:00.000Z' };
            wanted.careEvents.set(await records.create('careEvents', fields), fields);
          }
          if (action === 'edit' && event) {
            // Each phone has its own field, so the last value of each must survive.
            const change = { [['notes', 'practitionerName'][phone]]: `Edit ${index}` };
            await records.update('careEvents', event.id, change);
            Object.assign(wanted.careEvents.get(event.id) ?? {}, change);
          }
          const [name, doomed] =
            { deleteHorse: ['horses', pick < 7 && horse], deleteEvent: ['careEvents', event] }[action] ?? [];
          if (doomed) await records.remove(name, doomed.id).then(() => wanted[name].delete(doomed.id));
          if (action === 'sync') await app.connect();
          if (action === 'loseAnswers') await app.connect(losingAnswers);
          if (action === 'repeat') await app.connect(sendingTwice);
          if (action === 'restart') await app.reopen();
        }

        for (const app of [...phones, phones[0]]) await app.connect();
        await phones[1].reopen();
        const byId = (list) => list.toSorted((a, b) => a.id.localeCompare(b.id));
        for (const [name, path] of [
          ['horses', 'horses'],
          ['careEvents', 'care-events'],
        ]) {
          const onServer = byId((await rider.get(`/api/${path}`)).body.items);
          const expected = [...wanted[name]]
            .map(([id, fields]) => ({ id, ...fields }))
            .filter(({ horseId }) => !horseId || wanted.horses.has(horseId));
          expect(onServer).toMatchObject(byId(expected));
          for (const app of phones) expect(byId(app.stores.records.list(name))).toEqual(onServer);
        }
        for (const app of phones) await app.runtime.stop();
      },
    ),
    { numRuns: 3 * ROUNDS, endOnFailure: true },
  );
});
