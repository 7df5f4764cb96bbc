import { afterAll, expect, onTestFinished, test } from 'vitest';
import { describeError } from '../../client/utils/errors';
import { logFailure } from '../../client/utils/failureLog';
import { startHeadlessApp } from '../support/headlessApp';
import { answering, carrying, jobsOf, phoneWithPoorSignal } from '../support/poorSignal';
import { samplePhoto } from '../support/rides';
import { startTestServer } from '../support/server';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());

const HORSE = { name: 'Comète', sex: 'mare' };
const visitTo = (horseId) => ({ horseId, type: 'vet', scheduledAt: '2020-01-01T10:00Z' });
const namesOf = (horses) => horses.map(({ name }) => name).sort();

/** Makes PostgreSQL fail on a horse named Poison, until the function that this returns is called. */
async function poison() {
  const alter = (change) => server.services.db.query(`ALTER TABLE horses ${change}`);
  const mend = async () => void (await alter('DROP CONSTRAINT IF EXISTS poison'));
  await alter(`ADD CONSTRAINT poison CHECK (name <> 'Poison') NOT VALID`);
  onTestFinished(mend);
  return mend;
}

test('a change that always gets a 500 holds up only what rests on it, and can be dropped or tried again', async () => {
  const mend = await poison();
  const rider = await server.signUp();
  const known = await rider.create('horses', HORSE);
  const app = await phoneWithPoorSignal(server, rider);
  await app.connect();
  const { records, outbox } = app.stores;
  const poisonId = await records.create('horses', { ...HORSE, name: 'Poison' });
  await records.create('careEvents', visitTo(poisonId));
  await records.update('horses', poisonId, { colour: 'Grey' });
  await records.update('horses', known.id, { name: 'Poison' });
  await records.create('careEvents', visitTo(known.id));
  await records.create('horses', { ...HORSE, name: 'Behind' });
  await rider.create('horses', { ...HORSE, name: 'Elsewhere' });
  await app.connect();
  await app.connect();

  expect(namesOf((await rider.get('/api/horses')).body.items)).toEqual(['Behind', 'Comète', 'Elsewhere']);
  expect((await rider.get('/api/care-events')).body.items).toMatchObject([{ horseId: known.id }]);
  expect(namesOf(records.list('horses'))).toEqual(['Behind', 'Elsewhere', 'Poison', 'Poison']);
  const stuck = jobsOf(app).filter(outbox.isStuck);
  expect([stuck.map(({ payload }) => payload.id), jobsOf(app).length]).toEqual([[poisonId, known.id], 4]);
  expect(app.runtime.failureLog.asText()).toContain('send.record: Error, server_error, HTTP 500');

  await outbox.discard([stuck[1].id]);
  await mend();
  app.setOnline(true);
  await outbox.retry(stuck[0].id);
  expect([jobsOf(app), (await rider.get('/api/care-events')).body.items.length]).toEqual([[], 2]);
  expect((await rider.get(`/api/horses/${poisonId}`)).body.colour).toBe('Grey');
  expect(records.get('horses', known.id).name).toBe('Comète');
});

test('a change behind fifty failing ones still gets through', async () => {
  await poison();
  const rider = await server.signUp();
  const app = await startHeadlessApp(server, { as: rider });
  await app.stores.records.save((batch) => {
    for (let count = 0; count < 50; count++) batch.create('horses', { ...HORSE, name: 'Poison' });
    batch.create('horses', HORSE);
  });
  for (let passes = 0; passes < 4; passes++) await app.sync();
  expect((await rider.get('/api/horses')).body.items).toMatchObject([HORSE]);
});

test('while the server is down, changes are known to be unsent, none is blamed, and few requests go', async () => {
  const app = await phoneWithPoorSignal(server, await server.signUp());
  await app.sync();
  let requests = 0;
  app.carry = (request) => ++requests && answering(502)(request);
  const { records, outbox } = app.stores;
  await records.save((batch) => Array.from({ length: 100 }, () => batch.create('horses', HORSE)));
  for (let passes = 0; passes < 3; passes++) await app.sync();
  expect(Object.keys(outbox.state.getState().faults)).not.toEqual([]);
  expect(jobsOf(app).filter((job) => job.refusal || outbox.isStuck(job))).toEqual([]);
  expect(requests).toBeLessThan(20);
  await app.connect(carrying);
  expect(outbox.state.getState()).toEqual({ jobs: [], faults: {} });
});

test.each([
  [200],
  [401],
  [403],
  [511],
  [401, 'Log in first', 'text/plain'],
  [401, { error: 'login_required' }, 'application/json'],
  [401, { error: { code: 'portal', message: 'Log in first' } }, 'application/json'],
])('a Wi-Fi portal’s %i (%j) neither signs the rider out nor loses a change', async (...answer: [number]) => {
  const rider = await server.signUp();
  const app = await phoneWithPoorSignal(server, rider);
  app.carry = answering(...answer);
  await app.stores.records.create('horses', HORSE);
  await app.sync();
  expect(jobsOf(app)).toMatchObject([{ refusal: null }]);
  await app.connect();
  expect([app.stores.accountId, jobsOf(app)]).toEqual([rider.user.id, []]);
});

test('a second phone fetches a passport ahead, and says so truly while its file has not arrived', async () => {
  const rider = await server.signUp();
  const { id: horseId } = await rider.create('horses', HORSE);
  const mediaId = crypto.randomUUID();
  await rider.create('papers', { horseId, mediaId, kind: 'passport', format: 'image' });
  const app = await startHeadlessApp(server, { as: rider });
  await app.sync();
  const { media, i18n } = app.stores;
  expect(describeError(await media.bytes(mediaId).catch((error) => error), i18n)).toMatch(
    /^This file has not arrived/,
  );

  await rider.upload('/api/media', await samplePhoto(), { id: mediaId });
  await expect.poll(() => app.sync().then(() => app.devices.files.stored.size)).toBe(1);

  // One sync is enough, since the next may have no signal.
  const laterId = crypto.randomUUID();
  await rider.upload('/api/media', await samplePhoto(), { id: laterId });
  await rider.create('papers', { horseId, mediaId: laterId, kind: 'prescription', format: 'image' });
  await app.sync();
  await expect.poll(() => app.devices.files.stored.size).toBe(2);
  app.setOnline(false);
  expect(Buffer.from(await media.bytes(mediaId))).toEqual((await rider.get(`/api/media/${mediaId}`)).body);
});

test('a false PDF is refused at once, with no signal too', async () => {
  const app = await startHeadlessApp(server, { as: await server.signUp(), online: false });
  const file = { mimeType: 'application/pdf', size: 6, bytes: async () => Buffer.from('<html>') };
  await expect(app.stores.media.add(file, 'document')).rejects.toThrow('named like a PDF');
  expect([jobsOf(app), app.devices.files.stored.size]).toEqual([[], 0]);
});

test('the failure log is bounded, outlives the app, and keeps no token, position or typed text', async () => {
  const app = await startHeadlessApp(server);
  for (let count = 0; count < 300; count++) logFailure(`place${count}`, new Error());
  const error = Object.assign(new TypeError('Permission denied for Comète at 48.7358 with Bearer s3cret'), {
    code: 'E_NO',
  });
  for (const thrown of [error, error, 'Comète', { name: 'Bijou', code: 'colic' }])
    logFailure('siren.play', thrown);
  await app.reopen();
  const text = app.runtime.failureLog.asText();
  expect(text.split('\n')).toHaveLength(100);
  expect(text).toContain('siren.play: TypeError, E_NO, Permission, denied (x2)');
  expect(text).not.toMatch(/Comète|Bijou|colic|48\.7358|s3cret/);
});

test('an action that needs the server tells its fault from a lack of signal', async () => {
  const app = await phoneWithPoorSignal(server, await server.signUp());
  const told = () => app.stores.checkServer().catch((error) => describeError(error, app.stores.i18n));
  app.carry = answering(502);
  expect(await told()).toMatch(/^The server had a problem/);
  app.carry = carrying;
  app.setOnline(false);
  expect(await told()).toMatch(/^No connection/);
});
