import { randomUUID } from 'node:crypto';
import { HOUR, SECOND, toInstant } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { createLogger } from '../../backend/src/utils/logger';
import { createFakePushSender } from '../../dev/server/fakePushSender';
import {
  addContact,
  movableClock,
  openLiveSession,
  openSocket,
  riderWithContact,
  watchLive,
} from '../support/safety';
import { startTestServer } from '../support/server';

const clock = movableClock();
const push = createFakePushSender('ok');
const logged: string[] = [];
const log = createLogger('debug', { write: (line) => void logged.push(line) });
const server = await startTestServer({ clock, log, choosePushSender: push.choosePushSender });
afterAll(() => server.close());

const rider = await server.signUp({ displayName: 'Camille' });
const NO_POSITION = {
  riderName: null,
  lastLat: null,
  lastLng: null,
  lastAt: null,
  trail: [],
  fallAlert: null,
};

const point = (lat: number, secondsAgo = 0) => ({
  lat,
  lng: 1.85,
  at: toInstant(clock.now() - secondsAgo * SECOND),
});
const post = ({ id }, positions, as = rider) => as.post(`/api/live-sessions/${id}/positions`, { positions });
const viewOf = async ({ token }) => (await server.guest.get(`/api/live/${token}`)).body;

async function storedFor({ id }) {
  const { rows } = await server.services.db.query(
    `SELECT lat FROM live_positions WHERE session_id = $1
     UNION ALL SELECT last_lat FROM live_sessions WHERE id = $1 AND last_lat IS NOT NULL`,
    [id],
  );
  return rows;
}

test('opening a session can be repeated, and takes neither the id nor the token of another', async () => {
  const session = await openLiveSession(rider);
  expect(session).toMatchObject({
    state: 'active',
    lastAt: null,
    url: `${server.url}/live#${session.token}`,
  });
  expect(session.token).toHaveLength(32);
  expect(Date.parse(session.endsAt) - Date.parse(session.startedAt)).toBe(12 * HOUR);
  expect((await rider.put(`/api/live-sessions/${session.id}`)).body).toEqual(session);

  const other = await server.signUp();
  expect((await other.put(`/api/live-sessions/${session.id}`, {})).status).toBe(404);
  expect((await other.put(`/api/live-sessions/${randomUUID()}`, { token: session.token })).status).toBe(404);
  expect((await other.put(`/api/live-sessions/${randomUUID()}`, { token: 'short' })).status).toBe(422);
});

test('positions reach viewers from the socket and from HTTP, and a late viewer gets the trail', async () => {
  const session = await openLiveSession(rider);
  const viewer = await watchLive(server, session.token);
  const phone = await openSocket(server, rider);
  const trail = [point(47.1, 45), point(47.2, 30), point(47.3, 15)];

  expect(await phone.emitWithAck('position', { token: session.token, ...trail[0] })).toBe('stored');
  expect((await post(session, [trail[2], trail[1]])).status).toBe(204);
  await expect.poll(() => viewer.received('position')).toMatchObject(trail);

  await post(session, [trail[0]]);
  const { view } = await watchLive(server, session.token);
  expect(view).toMatchObject({
    state: 'active',
    riderName: 'Camille',
    lastLat: 47.3,
    lastAt: trail[2].at,
    trail,
  });
});

test('a phone whose clock is ahead is never seen in the future, nor stuck there', async () => {
  const session = await openLiveSession(rider);
  await post(session, [point(47.1, -3600)]);
  const view = await viewOf(session);
  expect(view.lastAt <= view.now).toBe(true);
  await post(session, [point(47.2)]);
  expect((await viewOf(session)).lastLat).toBe(47.2);
});

test('the link lets one watch, but not publish or stop', async () => {
  const session = await openLiveSession(rider);
  const other = await server.signUp();
  const viewer = await watchLive(server, session.token);
  for (const socket of [viewer, await openSocket(server, other)]) {
    expect(await socket.emitWithAck('position', { token: session.token, ...point(1) })).toBe('refused');
  }
  await expect(openSocket(server, { token: session.token })).rejects.toThrow('unauthorized');
  expect((await post(session, [point(1)], server.guest)).status).toBe(401);
  expect((await post(session, [point(1)], other)).status).toBe(404);
  expect((await other.delete(`/api/live-sessions/${session.id}`)).status).toBe(404);
  expect(await viewOf(session)).toMatchObject({ state: 'active', lastLat: null, trail: [] });
  expect(viewer.received('position')).toEqual([]);
});

test('bad input is refused on both roads, and a flood is told to wait', async () => {
  const session = await openLiveSession(rider);
  const phone = await openSocket(server, rider);
  for (const bad of [
    null,
    'text',
    { token: session.token, ...point(91) },
    { token: session.token, lat: 1, lng: 1 },
  ]) {
    phone.emit('position', bad, 'not a callback');
    expect(await phone.emitWithAck('position', bad)).toBe('refused');
    expect((await phone.emitWithAck('join', bad)).state).toBe('ended');
    expect((await post(session, [bad])).status).toBe(422);
  }
  expect((await post(session, Array(5001).fill(point(1)))).status).toBe(422);
  const flood = await Promise.all(Array.from({ length: 600 }, () => phone.emitWithAck('position', null)));
  expect(flood.at(-1)).toBe('retry');
});

test.each([
  ['Stop', 'ended', ({ id }) => rider.delete(`/api/live-sessions/${id}`)],
  ['the account going', 'ended', () => server.services.live.endSessionsOf(rider.user.id)],
  ['12 hours', 'expired', () => clock.advance(12 * HOUR)],
])('after %s, viewers are told, and no position is given or kept', async (_, state, end) => {
  const session = await openLiveSession(rider);
  const viewer = await watchLive(server, session.token);
  const phone = await openSocket(server, rider);
  const publish = () => phone.emitWithAck('position', { token: session.token, ...point(47) });
  await publish();

  await end(session);
  expect(await viewOf(session)).toMatchObject({ state, ...NO_POSITION });
  const latecomer = await watchLive(server, session.token);
  expect(await publish()).toBe('refused');
  expect((await post(session, [point(47)])).status).toBe(409);
  expect((await rider.put(`/api/live-sessions/${session.id}`, {})).body.state).toBe(state);

  await expect.poll(() => viewer.received('ended')).toHaveLength(1);
  expect([viewer.received('position').length, latecomer.received('position').length]).toEqual([1, 0]);
  expect(await storedFor(session)).toEqual([]);
});

test.each(['0'.repeat(32), 'nonsense', '%00'])(
  'the unknown link %s looks like an ended one',
  async (token) => {
    expect(await viewOf({ token })).toMatchObject({ state: 'ended', ...NO_POSITION });
  },
);

test('picked contacts who are linked get the link once, and it leaves their inbox with the session', async () => {
  const { rider: sharer, friend, contact } = await riderWithContact(server);
  await addContact(sharer, 'Not picked', await server.signUp());
  const unlinked = await addContact(sharer, 'Sam');
  const session = await openLiveSession(sharer);
  for (let tries = 0; tries < 2; tries++) {
    const { body } = await sharer.post(`/api/live-sessions/${session.id}/notices`, {
      contactIds: [contact.id, unlinked.id],
    });
    expect(body.sentTo).toEqual([{ contactId: contact.id, status: 'delivered' }]);
  }
  expect(push.pushes).toMatchObject([{ userId: friend.user.id, link: session.url }]);

  const inbox = async () => (await friend.get('/api/safety-notices')).body.items;
  expect(await inbox()).toMatchObject([{ kind: 'share', title: 'Camille is sharing a ride' }]);
  await sharer.delete(`/api/live-sessions/${session.id}`);
  expect(await inbox()).toEqual([]);
});

test('tokens and positions stay out of the log, of caches and of referrers', async () => {
  const session = await openLiveSession(rider);
  await post(session, [point(47.123456)]);
  const { headers } = await server.guest.get(`/api/live/${session.token}`);
  expect([headers.get('cache-control'), headers.get('referrer-policy')]).toEqual(['no-store', 'no-referrer']);
  await expect.poll(() => logged.at(-1)).toContain('/api/live/:token');
  expect(logged.join()).not.toMatch(new RegExp(`${session.token}|${rider.token}|47\\.123456`));
});
