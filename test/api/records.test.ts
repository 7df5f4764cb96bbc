import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { parseRecord } from '../../domain/records/collections';
import { createPool } from '../../backend/src/config/db';
import { writeAsOwner } from '../../backend/src/models/recordChanges';
import { saveRecords } from '../../backend/src/models/records';
import { samplePhoto } from '../support/rides';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const HORSE = { name: 'Comète', sex: 'mare' };
const visitTo = (horseId) => ({ horseId, type: 'farrier', scheduledAt: '2027-03-01T10:00+01:00' });

test.each([
  [{ name: 'a\0b' }, 'name'],
  [{ name: '\ud800' }, 'name'],
  [{ name: '   ' }, 'name'],
  [{ birthDate: '2015-02-30' }, 'birthDate'],
  [{ birthDate: '0000-01-01' }, 'birthDate'],
  [{ birthDate: '2100-01-01' }, 'birthDate'],
  [{ birthYear: 2100 }, 'birthYear'],
  [{ heightCm: 1e30 }, 'heightCm'],
  [{ sex: 'Pony' }, 'sex'],
  [{ photoUrl: 'https://elsewhere.example/a.jpg' }, 'photoUrl'],
])('%j is refused with a message on its field', async (fault, field) => {
  const { status, body } = await (
    await server.signUp()
  ).put(`/api/horses/${randomUUID()}`, { ...HORSE, ...fault });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('a patch changes its own fields alone', async () => {
  const rider = await server.signUp();
  const horse = await rider.create('horses', HORSE);
  const event = await rider.create('care-events', {
    ...visitTo(horse.id),
    status: 'done',
    cost: '1 200,00 €',
  });
  expect(event).toMatchObject({ scheduledAt: '2027-03-01T09:00:00.000Z', cost: '1200.00' });
  expect((await rider.patch(`/api/care-events/${event.id}`, { notes: 'Lost a shoe' })).body).toEqual({
    ...event,
    notes: 'Lost a shoe',
  });
});

test('a record cannot be hung on another account’s horse', async () => {
  const [owner, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const theirs = await owner.create('horses', HORSE);
  const own = await stranger.create('care-events', visitTo((await stranger.create('horses', HORSE)).id));
  expect((await stranger.put(`/api/care-events/${randomUUID()}`, visitTo(theirs.id))).status).toBe(404);
  expect((await stranger.patch(`/api/care-events/${own.id}`, { horseId: theirs.id })).status).toBe(404);
});

test('a record cannot name another account’s photo or practitioner', async () => {
  const [owner, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const photoUrl = `/api/media/${(await owner.upload('/api/media', await samplePhoto())).body.mediaId}`;
  const vet = await owner.create('practitioners', { name: 'Sample vet', trade: 'vet' });
  const horse = await stranger.create('horses', HORSE);
  const attempts = await Promise.all([
    stranger.patch(`/api/horses/${horse.id}`, { photoUrl }),
    stranger.patch('/api/me', { photoUrl }),
    stranger.put(`/api/care-events/${randomUUID()}`, { ...visitTo(horse.id), practitionerId: vet.id }),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('an edit sent again does not undo what another phone did in between', async () => {
  const rider = await server.signUp();
  const url = `/api/horses/${randomUUID()}`;
  const key = { 'Idempotency-Key': randomUUID() };
  await rider.put(url, HORSE, key);
  await rider.patch(url, { name: 'Étoile' });
  expect((await rider.put(url, HORSE, key)).body.name).toBe('Étoile');
  expect((await rider.get('/api/horses')).body.items).toHaveLength(1);
});

test('deleting a horse deletes its care, tells other phones, and is for good', async () => {
  const rider = await server.signUp();
  const horse = await rider.create('horses', HORSE);
  const event = await rider.create('care-events', visitTo(horse.id));
  const { cursor } = (await rider.get('/api/sync')).body;
  for (let times = 0; times < 2; times++)
    expect((await rider.delete(`/api/horses/${horse.id}`)).status).toBe(204);
  expect((await rider.get(`/api/sync?cursor=${cursor}`)).body.deleted.map(({ id }) => id).sort()).toEqual(
    [horse.id, event.id].sort(),
  );
  expect((await rider.put(`/api/horses/${horse.id}`, HORSE)).status).toBe(404);
});

test('a cursor does not skip the row of a slow transaction', async () => {
  const rider = await server.signUp();
  let quick, during;
  const otherProcess = createPool(server.services.settings.DATABASE_URL);
  onTestFinished(() => otherProcess.end());
  await writeAsOwner(otherProcess, rider.user.id, async (write) => {
    await saveRecords(write, 'horses', [{ ...parseRecord('horses', HORSE), id: randomUUID() }]);
    quick = rider.create('horses', HORSE);
    const waiting = `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(async () => (await server.services.db.query(waiting)).rowCount).toBe(1);
    during = (await rider.get('/api/sync')).body;
  });
  await quick;
  expect((await rider.get(`/api/sync?cursor=${during.cursor}`)).body.records.horses).toHaveLength(2);
});

test('lists are paged to the end', async () => {
  const rider = await server.signUp();
  const horse = await rider.create('horses', HORSE);
  const events = Array.from({ length: 700 }, () => ({
    ...parseRecord('careEvents', visitTo(horse.id)),
    id: randomUUID(),
  }));
  await writeAsOwner(server.services.db, rider.user.id, (write) => saveRecords(write, 'careEvents', events));
  const first = (await rider.get(`/api/horses/${horse.id}/care-events`)).body;
  const second = (await rider.get(`/api/horses/${horse.id}/care-events?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(events.map(({ id }) => id).sort());
  expect(second.nextCursor).toBeNull();
});

test('sync and list pages stay under 5 MB, and reach every record', async () => {
  const rider = await server.signUp();
  const horse = await rider.create('horses', HORSE);
  const event = parseRecord('careEvents', { ...visitTo(horse.id), notes: '\u0001'.repeat(5000) });
  const events = Array.from({ length: 400 }, () => ({ ...event, id: randomUUID() }));
  await writeAsOwner(server.services.db, rider.user.id, (write) => saveRecords(write, 'careEvents', events));

  for (const [path, read] of [
    ['sync', ({ records, more, cursor }) => [records.careEvents ?? [], more ? cursor : null]],
    ['care-events', ({ items, nextCursor }) => [items, nextCursor]],
  ] as const) {
    const ids = [];
    for (let cursor = '', items; cursor !== null;) {
      const { body } = await rider.get(`/api/${path}?cursor=${cursor}`);
      expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(5e6);
      [items, cursor] = read(body);
      ids.push(...items.map(({ id }) => id));
    }
    expect(ids.sort()).toEqual(events.map(({ id }) => id).sort());
  }

  const edits = events.map(({ id }) => ({ action: 'expect', collection: 'careEvents', id, editId: id }));
  expect((await rider.post('/api/sync', { phoneId: randomUUID(), turn: 0, sentAt: 0, edits })).status).toBe(
    413,
  );
});

test('writes that wait for one account’s lock leave the pool to others', async () => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  const { db } = server.services;
  const holder = await db.connect();
  await holder.query('BEGIN');
  await holder.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [busy.user.id]);
  const writes = Array.from({ length: 40 }, () => busy.create('horses', HORSE));
  const locked = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(async () => (await db.query(locked)).rowCount).toBeGreaterThan(0);

  await other.create('horses', HORSE);
  expect([(await busy.get('/api/sync')).status, (await db.query(locked)).rowCount]).toEqual([200, 1]);
  await holder.query('COMMIT');
  holder.release();
  expect(await Promise.all(writes)).toHaveLength(40);
});
