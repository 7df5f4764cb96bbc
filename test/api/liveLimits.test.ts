import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toInstant } from '@licol/domain/common/time';
import { MAX_TRAIL_POINTS, MAX_VIEWED_POINTS } from '@licol/domain/safety/live';
import { chunk, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { SOCKET_LIMITS } from '../../backend/src/live/socketLimits';
import { fullAccount } from '../support/fullAccount';
import { openLiveSession, openSocket } from '../support/safety';
import { startTestServer } from '../support/server';

const server = await startTestServer({ settings: { TRUST_PROXY: '1' } });
afterAll(() => server.close());

const rider = await server.signUp();
const from = (address: string) => ({ 'X-Forwarded-For': `198.51.100.9, ${address}` });

test('a session takes a ride that is being recorded, but not another account’s', async () => {
  const open = async (rideId: string) =>
    (await rider.put(`/api/live-sessions/${randomUUID()}`, { rideId })).status;
  expect([await open(randomUUID()), await open((await fullAccount(server)).ids.rides)]).toEqual([200, 404]);
});

test.each([
  ['says what its clock reads', -DAY, -DAY, 0],
  ['does not say', -DAY, null, 0],
  ['sends a position ten minutes old', -DAY - 10 * MINUTE, -DAY, 10],
  ['dates its fixes by the satellites', 0, -DAY, 0],
])('a position is as old as it is when a phone that is a day slow %s', async (_, at, sentAt, minutesOld) => {
  const { id, token } = await openLiveSession(rider);
  const now = Date.now();
  await rider.post(`/api/live-sessions/${id}/positions`, {
    positions: [{ lat: 47, lng: 1, at: toInstant(now + at) }],
    sentAt: sentAt && toInstant(now + sentAt),
  });
  const { lastAt, trail } = (await server.guest.get(`/api/live/${token}`)).body;
  expect([lastAt, trail[0].at]).toEqual(Array(2).fill(toInstant(now - minutesOld * MINUTE)));
});

test('a fall is answered while 600 joins of the longest trail wait their turn', async () => {
  const { id, token } = await openLiveSession(rider);
  const start = Date.now() - MAX_TRAIL_POINTS * 10;
  const trail = range(MAX_TRAIL_POINTS).map((index) => ({
    lat: 47,
    lng: 1,
    at: toInstant(start + index * 10),
  }));
  for (const positions of chunk(trail, 5000))
    await rider.post(`/api/live-sessions/${id}/positions`, { positions });

  const guest = await openSocket(server);
  const views = [];
  for (let joins = 0; joins < 600; joins++) guest.emit('join', token, (view) => views.push(view));
  await expect.poll(() => views.length, { interval: 1 }).toBeGreaterThan(0);
  const { status } = await rider.put(`/api/fall-alerts/${randomUUID()}`, {
    detectedAt: toInstant(Date.now()),
  });
  expect([status, views.length < 600]).toEqual([200, true]);
  expect([views[0].trail.length, views[0].trail.at(-1)]).toEqual([MAX_VIEWED_POINTS, trail.at(-1)]);
});

test('viewers at one address are limited, which leaves room for riders there and for viewers elsewhere', async () => {
  const view = (address: string) => openSocket(server, undefined, from(address));
  const viewers = await Promise.all(range(SOCKET_LIMITS.viewersAtAddress).map(() => view('203.0.113.1')));
  await expect(view('203.0.113.1')).rejects.toThrow('too_many_sockets');
  await Promise.all([view('203.0.113.2'), openSocket(server, rider, from('203.0.113.1'))]);
  viewers[0].close();
  await expect.poll(() => view('203.0.113.1').then(({ connected }) => connected)).toBe(true);
});
