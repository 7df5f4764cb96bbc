import { randomUUID } from 'node:crypto';
import { toInstant } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { createPool } from '../../backend/src/config/db';
import { asAdministrator } from '../../dev/server/database';
import { openLiveSession, openSocket, riderWithContact, watchLive } from '../support/safety';
import { createScratch, httpClient } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

const scratch = await createScratch();
const [first, second] = await Promise.all([1, 2].map(() => startServerProcess(scratch.settings)));
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await scratch.remove();
});

const { rider, friend } = await riderWithContact(first);
const point = (index: number) => ({
  lat: 47 + index / 1e4,
  lng: 1.85,
  at: toInstant(1.7e12 + index * 15_000),
});
const post = ({ id }, positions) => rider.post(`/api/live-sessions/${id}/positions`, { positions });

async function reportFall(secondsLeft: number) {
  const route = `/api/fall-alerts/${randomUUID()}`;
  await rider.put(route, { lat: 47, lng: 1.85, detectedAt: toInstant(1.7e12), secondsLeft });
  return async () => (await httpClient(second.url, rider.token).get(route)).body.state;
}

test('two processes share rooms, for one position, a long backlog and the end', async () => {
  const session = await openLiveSession(rider);
  const viewers = await Promise.all([first, second].map((server) => watchLive(server, session.token)));
  const trail = Array.from({ length: 300 }, (_, index) => point(index));
  await (await openSocket(first, rider)).emitWithAck('position', { token: session.token, ...trail[0] });
  await post(session, trail.slice(1));
  for (const viewer of viewers) await expect.poll(() => viewer.received('position')).toMatchObject(trail);
  await rider.delete(`/api/live-sessions/${session.id}`);
  for (const viewer of viewers) await expect.poll(() => viewer.received('ended')).toHaveLength(1);
});

test('each alert is sent once, whichever process holds the contact', async () => {
  const app = (await openSocket(second, friend)).on('push', (_, answer) => answer(true));
  const states = await Promise.all(Array.from({ length: 20 }, (_, index) => reportFall(index / 20)));
  for (const state of states) await expect.poll(state).toBe('sent');
  expect(app.received('push')).toHaveLength(20);
});

test('signing out through one process cuts the socket that the other holds', async () => {
  const leaver = await first.signUp();
  const socket = await openSocket(second, leaver);
  await leaver.post('/api/auth/sign-out');
  await expect.poll(() => socket.connected, { timeout: 5000 }).toBe(false);
});

test('rooms are shared again after the database has cut every connection', async () => {
  const session = await openLiveSession(rider);
  const viewer = await watchLive(second, session.token);
  await asAdministrator((connection) =>
    connection.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      new URL(scratch.settings.DATABASE_URL).pathname.slice(1),
    ]),
  );
  let sent = 0;
  await expect
    .poll(() => post(session, [point(sent++)]).then(() => viewer.received('position').length), {
      interval: 200,
    })
    .toBeGreaterThan(0);
});

test('the other process sends the alert of one that was killed mid-countdown, and retries what it had missed', async () => {
  const missed = await reportFall(0);
  await expect.poll(missed).toBe('failed');
  const app = (await openSocket(second, friend)).on('push', (_, answer) => answer(true));
  await reportFall(1.5);
  await first.stop('SIGKILL');
  // Spares the test the 15 s before the first retry.
  const db = createPool(scratch.settings.DATABASE_URL, 1);
  await db.query(`UPDATE fall_alerts SET due_at = due_at - interval '15 s' WHERE state = 'failed'`);
  await db.end();
  await expect.poll(missed).toBe('sent');
  await expect.poll(() => app.received('push')).toHaveLength(2);
  await second.stop('SIGKILL');
});
