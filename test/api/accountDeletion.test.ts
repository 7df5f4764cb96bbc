import { readdir } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { writeWithdrawals } from '../../backend/src/withdrawals/journal';
import { fullAccount, linkAndTell } from '../support/fullAccount';
import { comment, publishRide } from '../support/rides';
import { watchLive } from '../support/safety';
import { httpClient, startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const { db, settings } = server.services;

async function tablesMentioning(traces: string[]) {
  const { rows } = await db.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  const found = [];
  for (const { tablename } of rows) {
    const { rowCount } = await db.query(`SELECT FROM ${tablename} AS each WHERE each::text LIKE ANY($1)`, [
      traces.map((trace) => `%${trace}%`),
    ]);
    if (rowCount) found.push(tablename);
  }
  return found;
}

/** Two full accounts that have liked, commented on, reported, linked to and blocked each other. */
async function entangledRiders() {
  const riders: any[] = [await fullAccount(server), await fullAccount(server)];
  for (const [one, other] of [riders, riders.toReversed()]) {
    one.ids.publicRide = (await publishRide(one)).id;
    await other.put(`/api/rides/${one.ids.publicRide}/like`);
    await comment(other, one.ids.publicRide, 'Superb trail');
    await other.post(`/api/rides/${one.ids.publicRide}/reports`, { reason: 'spam' });
    await linkAndTell(one, other);
  }
  for (const [one, other] of [riders, riders.toReversed()]) await one.put(`/api/blocks/${other.user.id}`);
  return riders;
}

test('an export holds every table that knows the account, its files, and no secret or stranger', async () => {
  const [rider, other] = await entangledRiders();
  const { url } = (await rider.post('/api/me/export')).body;
  const zip = (await server.guest.get(new URL(url).pathname)).body;
  const files = unzipSync(zip);

  const bookkeeping = ['record_changes', 'record_counts', 'sessions', 'tickets', 'withdrawals'];
  for (const table of await tablesMentioning([rider.user.id])) {
    if (!bookkeeping.includes(table))
      expect(JSON.parse(Buffer.from(files[`${table}.json`] ?? '[]').toString()), table).not.toEqual([]);
  }
  expect(Buffer.from(files[`media/${rider.ids.media}.jpg`])).toEqual(
    (await rider.get(`/api/media/${rider.ids.media}`)).body,
  );
  for (const secret of ['argon2', rider.liveToken, other.user.email, other.ids.horses])
    expect(zip.includes(secret), secret).toBe(false);
});

test('after a deletion, no row and no file of the account is left, and others’ counts are right', async () => {
  const [rider, other] = await entangledRiders();
  const traces = [rider.user.id, rider.user.email, rider.liveToken, ...Object.values<string>(rider.ids)];
  const ownFiles = async () =>
    (await readdir(settings.STORAGE_DIR, { recursive: true })).filter((file) =>
      traces.some((trace) => file.includes(trace)),
    );
  const othersRide = async () => (await other.get(`/api/rides/${other.ids.publicRide}`)).body;
  const viewer = await watchLive(server, rider.liveToken);
  expect((await tablesMentioning(traces)).length).toBeGreaterThan(25);
  expect(await ownFiles()).not.toEqual([]);
  expect(await othersRide()).toMatchObject({ likeCount: 1, commentCount: 1 });

  expect((await rider.delete('/api/me')).status).toBe(204);

  await writeWithdrawals(server.services);
  expect(await tablesMentioning(traces)).toEqual([]);
  expect(await ownFiles()).toEqual([]);
  for (const route of ['/api/me', '/api/safety-notices'])
    expect(await rider.get(route)).toMatchObject({
      status: 401,
      body: { error: { code: 'account_deleted' } },
    });
  expect((await httpClient(server.url, 'unknown').get('/api/me')).body.error.code).toBe('unauthorized');
  await expect.poll(() => viewer.received('ended')).toHaveLength(1);
  expect(await othersRide()).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect((await other.get('/api/contact-links')).body).toMatchObject({ contacts: [], riders: [] });
  expect((await other.get('/api/emergency-contacts')).body.items).toHaveLength(1);
});

test('two riders who know each other can leave at the same moment, with writes under way', async () => {
  const riders = await entangledRiders();
  const { id } = await publishRide(await server.signUp());
  const holder = await db.connect();
  await holder.query('BEGIN; LOCK ride_likes');
  const leaving = riders.map((rider) => rider.delete('/api/me'));
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(async () => (await db.query(waiting)).rowCount).toBeGreaterThanOrEqual(2);
  const writes = riders.map((rider) => comment(rider, id, 'Goodbye'));
  await holder.query('COMMIT');
  holder.release();

  expect((await Promise.all(leaving)).map(({ status }) => status)).toEqual([204, 204]);
  for (const { status } of await Promise.all(writes)) expect(status).toBeLessThan(500);
  expect((await server.guest.get(`/api/rides/${id}`)).body.commentCount).toBe(0);
});
