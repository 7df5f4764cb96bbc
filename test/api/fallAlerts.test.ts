import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND, toInstant } from '@licol/domain/common/time';
import { DateTime } from 'luxon';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { claimDueAlerts } from '../../backend/src/models/alerts';
import { createFakePushSender } from '../../dev/server/fakePushSender';
import { startMailInbox } from '../../dev/server/mailInbox';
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
const mailbox = await startMailInbox();
const server = await startTestServer({
  clock,
  choosePushSender: push.choosePushSender,
  settings: mailbox.settings,
});
afterAll(() => server.close());
beforeEach(() => void Object.assign(push, { answer: 'ok', pushes: [] }));

const FALL = { lat: 47.55, lng: 1.85, detectedAt: '2027-06-12T12:32:00.000Z' };
const titles = () => push.pushes.map(({ title }) => title);
const inboxOf = async (account) => (await account.get('/api/safety-notices')).body.items;

function fallOf(rider, fields = {}) {
  const route = `/api/fall-alerts/${randomUUID()}`;
  const report = async (changes = {}) => (await rider.put(route, { ...FALL, ...fields, ...changes })).body;
  return {
    route,
    report,
    sendNow: () => report({ secondsLeft: 0 }),
    cancel: () => report({ state: 'cancelled' }),
    read: async () => (await rider.get(route)).body,
  };
}

async function letPass(time: number) {
  clock.advance(time);
  await server.services.live.sendDueAlerts();
}

test('a countdown cancelled in time sends nothing, even if its first report comes again', async () => {
  const { rider, friend } = await riderWithContact(server);
  const session = await openLiveSession(rider);
  const fall = fallOf(rider, { sessionId: session.id });
  expect((await fall.report()).state).toBe('countdown');
  await fall.cancel();
  await fall.sendNow();
  await letPass(MINUTE);
  expect(await fall.read()).toMatchObject({ state: 'cancelled', raisedAt: null, sentTo: [] });
  expect([push.pushes, await inboxOf(friend)]).toEqual([[], []]);
  expect((await watchLive(server, session.token)).view.fallAlert).toBeNull();
});

test('when the phone vanishes and the server restarts mid-countdown, the alert goes out once, with a link', async () => {
  const { rider, friend, contact } = await riderWithContact(server);
  const fall = fallOf(rider);
  await fall.report();
  await server.restart();
  await letPass(SECOND);
  expect(push.pushes).toEqual([]);

  clock.advance(30 * SECOND);
  await expect
    .poll(fall.read)
    .toMatchObject({ state: 'sent', sentTo: [{ contactId: contact.id, status: 'delivered' }] });
  await fall.sendNow();
  await letPass(5 * MINUTE);
  expect(push.pushes).toMatchObject([{ userId: friend.user.id, title: 'Camille may have fallen' }]);
  const [{ body, link }] = push.pushes;
  expect(body).toContain('12 June at 14:32 (UTC+2). Position: 47.55000, 1.85000.');
  const { view } = await watchLive(server, link.split('#')[1]);
  expect(view).toMatchObject({ state: 'active', lastLat: 47.55, fallAlert: { ...FALL, cancelled: false } });
});

test('an alert whose sender died is taken over', async () => {
  const fall = fallOf((await riderWithContact(server)).rider);
  await fall.report();
  expect(await claimDueAlerts(server.services.db, clock.now() + 30 * SECOND)).toHaveLength(1);
  await letPass(31 * SECOND);
  expect(push.pushes).toEqual([]);
  clock.advance(MINUTE);
  await expect.poll(fall.read).toMatchObject({ state: 'sent' });
});

test('a cancel that comes too late sends one all-clear, to contacts and viewers', async () => {
  const { rider, friend } = await riderWithContact(server, { language: 'fr' });
  const session = await openLiveSession(rider);
  const viewer = await watchLive(server, session.token);
  const fall = fallOf(rider);
  await fall.sendNow();
  await fall.cancel();
  await fall.cancel();
  await expect.poll(titles).toEqual(['Camille a peut-être fait une chute', 'Camille va bien']);
  await expect
    .poll(() => viewer.received('fall-alert'))
    .toMatchObject([{ cancelled: false }, { cancelled: true }]);
  expect(await inboxOf(friend)).toMatchObject([{ kind: 'all_clear', link: session.url }]);
});

test('a cancel that crosses the alert on its way is followed by the all-clear', async () => {
  push.answer = 'real';
  const { rider, friend } = await riderWithContact(server);
  const fall = fallOf(rider);
  (await openSocket(server, friend)).on('push', (_, answer) => fall.cancel().then(() => answer(true)));
  await fall.sendNow();
  await expect.poll(titles).toEqual(['Camille may have fallen', 'Camille is OK']);
  expect((await fall.read()).state).toBe('cancelled');
});

test('a failed push fails the alert, and the contact still finds it on opening the app', async () => {
  push.answer = 'failed';
  const { rider, friend } = await riderWithContact(server);
  const fall = fallOf(rider, { lat: null, lng: null });
  await fall.sendNow();
  await expect.poll(fall.read).toMatchObject({ state: 'failed', sentTo: [{ status: 'failed' }] });

  const [notice] = await inboxOf(friend);
  expect(notice.body).toContain('Position: unknown.');
  expect((await rider.delete(`/api/safety-notices/${notice.id}`)).status).toBe(404);
  await friend.delete(`/api/safety-notices/${notice.id}`);
  expect(await inboxOf(friend)).toEqual([]);
  expect((await fall.read()).sentTo).toMatchObject([{ status: 'delivered' }]);
});

test('an alert with no linked contact is not called sent', async () => {
  const rider = await server.signUp();
  await addContact(rider, 'Sam');
  const fall = fallOf(rider);
  await fall.sendNow();
  await expect.poll(fall.read).toMatchObject({ state: 'failed', sentTo: [] });
});

test('an alert is its rider’s alone, refuses bad input, and is forgotten after a week', async () => {
  const { rider, friend } = await riderWithContact(server);
  const fall = fallOf(rider);
  await fall.sendNow();
  expect((await friend.get(fall.route)).status).toBe(404);
  expect((await friend.put(fall.route, { ...FALL, state: 'cancelled' })).status).toBe(404);
  for (const bad of [{ secondsLeft: 31 }, { state: 'sent' }, { zone: 'Mars/Olympus' }, { lat: 91 }]) {
    expect(Object.keys((await fall.report(bad)).error.fields)).toEqual(Object.keys(bad));
  }
  await expect.poll(fall.read).toMatchObject({ state: 'sent' });
  clock.advance(8 * DAY);
  await expect.poll(async () => (await rider.get(fall.route)).status).toBe(404);
  expect(await inboxOf(friend)).toEqual([]);
});

test('an alert whose mail failed is sent again, later each time and across a restart, to those who were missed', async () => {
  push.answer = 'real';
  const { rider, friend } = await riderWithContact(server);
  mailbox.unreachable.add(friend.user.email);
  const other = await server.signUp();
  await addContact(rider, 'Sam', other, '+33698765432');
  const fall = fallOf(rider);
  await fall.sendNow();
  await expect.poll(fall.read).toMatchObject({ state: 'failed' });

  const waitNow = async () => Date.parse((await fall.read()).dueAt) - clock.now();
  for (const wait of [30, 60, 120]) {
    await letPass(await waitNow());
    await expect.poll(waitNow).toBeGreaterThan((wait / 2) * SECOND);
    expect(await waitNow()).toBeLessThanOrEqual(wait * SECOND);
  }
  await server.restart();
  mailbox.unreachable.clear();
  await letPass(2 * MINUTE);
  await expect.poll(fall.read).toMatchObject({ state: 'sent', dueAt: null });
  for (const { user } of [friend, other])
    expect(mailbox.mails.filter(({ to }) => to === user.email)).toHaveLength(1);
});

test('retries stop when the alert expires, and turn to the all-clear when it is cancelled', async () => {
  push.answer = 'failed';
  const { rider } = await riderWithContact(server);
  const [expiring, cancelled] = [fallOf(rider), fallOf(rider)];
  await expiring.sendNow();
  await letPass(12 * HOUR);
  await expect.poll(expiring.read).toMatchObject({ state: 'failed', dueAt: null });
  await cancelled.sendNow().then(cancelled.cancel);
  await expect.poll(titles).toHaveLength(3);
  Object.assign(push, { answer: 'ok', pushes: [] });
  await expect.poll(() => letPass(MINUTE).then(cancelled.read)).toMatchObject({ dueAt: null });
  expect(titles()).toEqual(['Camille is OK']);
});

test('ending a session leaves its link open while an alert stands, and so does a report that comes after', async () => {
  const { rider } = await riderWithContact(server);
  for (const endsFirst of [false, true]) {
    const { id, token } = await openLiveSession(rider);
    const view = async () => (await server.guest.get(`/api/live/${token}`)).body;
    const fall = fallOf(rider, { sessionId: id });
    const steps = [fall.sendNow, () => rider.delete(`/api/live-sessions/${id}`)];
    for (const step of endsFirst ? steps.reverse() : steps) await step();
    await letPass(HOUR);
    await expect.poll(view).toMatchObject({ state: 'active', lastLat: FALL.lat, fallAlert: FALL });
    await fall.cancel();
    expect(await view()).toMatchObject({ state: 'ended', reason: 'cleared', lastLat: null, fallAlert: null });
    const stored = () => server.services.db.query('SELECT FROM live_positions WHERE session_id = $1', [id]);
    await expect.poll(stored).toMatchObject({ rowCount: 0 });
  }
});

test('the mail names today when the phone’s clock is a day slow', async () => {
  const yesterday = toInstant(clock.now() - DAY);
  await fallOf((await riderWithContact(server)).rider, {
    detectedAt: yesterday,
    sentAt: yesterday,
    zone: 'UTC',
  }).sendNow();
  const today = DateTime.fromISO(yesterday, { zone: 'UTC', locale: 'en' }).plus({ days: 1 });
  await expect.poll(() => push.pushes[0]?.body).toContain(today.toFormat("d MMMM 'at' HH:mm"));
});

test('a Back by time follows its last revision, and is at most 12 hours away', async () => {
  const rider = await server.signUp();
  const route = `/api/late-alerts/${randomUUID()}`;
  const put = async (hours: number, revision: number) =>
    (await rider.put(route, { backBy: toInstant(clock.now() + hours * HOUR), revision })).body;
  await put(1, 1);
  const { backBy, dueAt } = await put(3, 3);
  expect(Date.parse(dueAt) - Date.parse(backBy)).toBe(15 * MINUTE);
  expect(await put(2, 2)).toMatchObject({ kind: 'late', state: 'countdown', backBy, dueAt });
  expect((await put(13, 4)).error.fields).toEqual({ backBy: 'Choose a time within 12 hours.' });
  expect((await rider.put(route.replace('late', 'fall'), FALL)).status).toBe(404);
});

test('a socket is cut as its account signs out', async () => {
  const friend = await server.signUp();
  const socket = await openSocket(server, friend);
  await friend.post('/api/auth/sign-out');
  await expect.poll(() => socket.connected, { timeout: 5000 }).toBe(false);
});

test('a socket whose sign-in has ended unannounced is sent no alert, and counts for nothing', async () => {
  push.answer = 'real';
  const { rider, friend } = await riderWithContact(server);
  const sockets = [await openSocket(server, friend), await openSocket(server)];
  for (const socket of sockets) socket.on('push', (_, answer) => answer(true));
  await server.services.db.query('DELETE FROM sessions WHERE user_id = $1', [friend.user.id]);
  const fall = fallOf(rider);
  await fall.sendNow();
  await expect.poll(fall.read).toMatchObject({ sentTo: [{ status: 'emailed' }] });
  expect(sockets.flatMap((socket) => socket.received('push'))).toEqual([]);
});

test('the production sender says whether the app showed it, only the mail server took it, or neither', async () => {
  push.answer = 'real';
  const { rider, friend } = await riderWithContact(server);
  let isShown = true;
  const app = (await openSocket(server, friend)).on('push', (_, answer) => answer(isShown));
  async function expectOutcome(state: string, status: string) {
    const fall = fallOf(rider);
    await fall.sendNow();
    await expect.poll(fall.read).toMatchObject({ state, sentTo: [{ status }] });
  }

  await expectOutcome('sent', 'delivered');
  const [{ title, link }] = app.received('push');
  const mail = mailbox.mails.find(({ to }) => to === friend.user.email);
  expect(mail).toMatchObject({ subject: title, text: expect.stringContaining(link) });

  isShown = false;
  await expectOutcome('sent', 'emailed');
  app.close();
  await mailbox.close();
  await expectOutcome('failed', 'failed');
});
