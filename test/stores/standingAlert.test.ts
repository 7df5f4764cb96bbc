import { DAY, HOUR, MINUTE, SECOND, toInstant } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { createRuntime } from '../../client/stores/runtime';
import { migrate, VERSIONS } from '../../client/stores/schema';
import { createFakePushSender } from '../../dev/server/fakePushSender';
import { createTestDevices } from '../support/devices';
import { startHeadlessApp } from '../support/headlessApp';
import { startProtectedRide } from '../support/protectedRider';
import { movableClock, openLiveSession, riderWithContact } from '../support/safety';
import { startTestServer } from '../support/server';

const clock = movableClock();
const push = createFakePushSender('ok');
const server = await startTestServer({ clock, choosePushSender: push.choosePushSender });
afterAll(() => server.close());

const [FELL, IS_OK] = ['Camille may have fallen', 'Camille is OK'];
const SHOWS_FALL = { state: 'active', lastLat: expect.any(Number), fallAlert: { cancelled: false } };
const ride = (state = {}) => startProtectedRide(server, push, state);

test('an alert and its link outlast the card, the ride and the app, until the all-clear', async () => {
  const { app, fall, card, viewOf, titles } = await ride();
  const { url } = await fall();
  await app.stores.fallAlarm.raise();
  await expect.poll(card).toEqual(['sent', 'Alex delivered']);
  await app.stores.alarms.dismiss();
  await app.stores.liveShare.stop();
  await app.stores.recorder.stop();
  expect(await card()).toEqual(['sent', 'Alex delivered']);
  await app.stores.alarms.dismiss();
  await app.reopen();
  await app.sync();
  expect(app.stores.alarms.onBar()).toMatchObject({ phase: 'raised' });
  expect(await viewOf(url)).toMatchObject(SHOWS_FALL);

  await app.stores.fallAlarm.cancel();
  await expect.poll(() => viewOf(url)).toMatchObject({ state: 'ended', reason: 'cleared', lastLat: null });
  await expect.poll(titles).toEqual([FELL, IS_OK]);
  await expect.poll(card).toEqual(['cancelled', 'Alex delivered']);
  await app.stores.alarms.dismiss();
  expect([app.stores.alarms.list(), app.stores.liveShare.active()]).toEqual([[], null]);
});

test('an alert that leaves an hour late is shown to the rider, and uses the link of its SMS', async () => {
  const { app, alarm, fall, pushes, viewOf, letPass } = await ride();
  app.setOnline(false);
  await fall();
  await app.stores.fallAlarm.raise();
  await app.stores.alarms.dismiss();
  await app.stores.recorder.stop();
  await app.stores.alarms.dismiss();
  await letPass(HOUR);
  await app.devices.notifications.cancelAll();
  app.phone.setState({ inFront: false, online: true });

  const link = app.handedOver('sms')[0].split(' ').at(-1);
  await expect.poll(pushes).toMatchObject([{ title: FELL, link }]);
  await expect.poll(alarm).toMatchObject({ phase: 'raised' });
  await expect.poll(app.notifications).toEqual(['Fall alert started']);
  expect(app.stores.liveShare.isHeld()).toBe(true);
  expect(await viewOf(link)).toMatchObject(SHOWS_FALL);
  await app.stores.fallAlarm.cancel();
  await expect.poll(() => viewOf(link)).toMatchObject({ state: 'ended' });
});

test('an alert with no all-clear expires at both ends', async () => {
  const { app, fall, card, viewOf, letPass } = await ride();
  await app.stores.liveShare.start();
  await app.sync();
  await letPass(2 * HOUR);
  const { url } = await fall();
  await app.stores.fallAlarm.raise();
  await expect.poll(card).toContain('sent');
  await letPass(11 * HOUR);
  await app.sync();
  expect(await viewOf(url)).toMatchObject(SHOWS_FALL);
  await letPass(HOUR + MINUTE);
  expect(await viewOf(url)).toMatchObject({ state: 'expired', reason: 'alert_expired', fallAlert: null });
  await expect.poll(() => [app.stores.alarms.list(), app.stores.liveShare.active()]).toEqual([[], null]);
});

test('I’m OK on a second countdown leaves the first alert standing, to be cleared in its turn', async () => {
  const { app, alarm, fall, card, titles, viewOf } = await ride();
  const { fallAlarm, alarms } = app.stores;
  const first = await fall();
  await fallAlarm.raise();
  await expect.poll(card).toContain('sent');
  await alarms.dismiss();
  await fall();
  await fallAlarm.cancel();
  await expect.poll(alarms.list).toHaveLength(1);
  expect([alarm().id, titles()]).toEqual([first.id, [FELL]]);
  expect(await viewOf(first.url)).toMatchObject(SHOWS_FALL);
  await fallAlarm.cancel();
  await expect.poll(titles).toEqual([FELL, IS_OK]);
});

test('one I’m OK clears two alerts, with one SMS', async () => {
  const { app, friend, fall, card, viewOf } = await ride();
  const { fallAlarm, alarms } = app.stores;
  for (let falls = 0; falls < 2; falls++) {
    await fall().then(fallAlarm.raise);
    await expect.poll(card).toContain('sent');
    await alarms.dismiss();
  }
  const { url } = alarms.onBar();
  await fallAlarm.cancel();
  await expect.poll(() => viewOf(url)).toMatchObject({ reason: 'cleared' });
  const inbox = async () => (await friend.get('/api/safety-notices')).body.items.map(({ kind }) => kind);
  await expect.poll(inbox).not.toContain('fall');
  expect(app.handedOver('sms').filter((text) => text.includes('I am OK'))).toHaveLength(1);
});

test('a contact edited into another person is not said to have the alert', async () => {
  const { app, rider, contact, fall, card } = await ride();
  await fall().then(app.stores.fallAlarm.raise);
  await expect.poll(card).toEqual(['sent', 'Alex delivered']);
  app.setOnline(false);
  await app.stores.records.update('emergencyContacts', contact.id, {
    name: 'Sam',
    phoneE164: '+33698765432',
  });
  expect(await card()).toEqual(['failed', 'Sam failed']);
  app.setOnline(true);
  await expect.poll(async () => (await rider.get('/api/contact-links')).body.contacts).toEqual([]);
  expect(await card()).toEqual(['failed', 'Sam failed']);
  await app.stores.fallAlarm.cancel();
  await expect.poll(() => app.handedOver('sms').at(-1)).toMatch(/^\+33612345678: .*I am OK/);
});

test('a fall is reported, with its own link, while a live-share request hangs', async () => {
  const { app, pushes, viewOf } = await ride();
  app.stores.api.interceptors.request.use((request) =>
    request.url.includes('live-sessions') ? new Promise(() => {}) : request,
  );
  const { url } = await app.stores.liveShare.start();
  await app.stores.fallAlarm.begin().then(app.stores.fallAlarm.raise);
  await expect.poll(pushes).toMatchObject([{ link: url }]);
  expect(await viewOf(url)).toMatchObject(SHOWS_FALL);
});

test.each([-DAY, DAY])('a phone whose clock is %d ms out is seen, and falls, now', async (error) => {
  const { app, fall, card, viewOf } = await ride({ clockOffset: clock.now() - Date.now() + error });
  const { url } = await app.stores.liveShare.start();
  await expect.poll(() => app.stores.liveShare.active().lastSentAt).toBeTruthy();
  const { lastAt, trail } = await viewOf(url);
  await fall().then(app.stores.fallAlarm.raise);
  await expect.poll(card).toContain('sent');
  for (const instant of [lastAt, trail[0].at, (await viewOf(url)).fallAlert.detectedAt])
    expect(Math.abs(clock.now() - Date.parse(instant))).toBeLessThan(2 * MINUTE);
});

test('the “is sharing” card leaves a contact’s open app when the sharing stops', async () => {
  const { app, friend, contact } = await ride();
  const share = await app.stores.liveShare.start();
  await app.sync();
  await app.stores.contactLinks.sendLink(share, [contact]);
  const { state } = (await startHeadlessApp(server, { as: friend })).stores.safetyInbox;
  await expect.poll(state.getState).toMatchObject({ notices: [{ kind: 'share' }] });
  await app.stores.liveShare.stop();
  await expect.poll(state.getState).toEqual({ notices: [] });
});

test('an alert that release 1.0.0 left standing can be cleared after the upgrade', async () => {
  const { rider, friend } = await riderWithContact(server);
  const { id: sessionId, token, url } = await openLiveSession(rider);
  const id = crypto.randomUUID();
  const fall = { sessionId, lat: 47.55, lng: 1.85, detectedAt: toInstant(clock.now()) };
  const { raisedAt, sentTo, state } = (await rider.put(`/api/fall-alerts/${id}`, { ...fall, secondsLeft: 0 }))
    .body;
  const saved = {
    liveShare: {
      id: sessionId,
      token,
      url,
      rideId: null,
      endsAt: clock.now() + HOUR,
      ended: false,
      confirmed: true,
    },
    fallAlarm: {
      ...{ ...fall, id, url, phase: 'raised', deadline: clock.now() + 30 * SECOND },
      ...{
        openedShare: true,
        composer: 'opened',
        aside: true,
        answer: { raisedAt, sentTo, state, allClearTo: [] },
      },
    },
  };
  const secrets = { session: JSON.stringify(rider.session) };
  const { devices } = createTestDevices({ secrets, clockOffset: clock.now() - Date.now() });
  await migrate(devices.database, VERSIONS.slice(0, 1));
  for (const [key, value] of Object.entries(saved))
    await devices.database.write([
      ['INSERT INTO saved_values VALUES (?, ?, ?)', rider.user.id, key, JSON.stringify(value)],
    ]);

  const runtime = await createRuntime(devices, server.url);
  const { alarms, fallAlarm, liveShare } = runtime.account.getState().stores;
  expect([alarms.onBar(), liveShare.active()]).toMatchObject([
    { id, token, textedTo: [] },
    { token, wanted: true },
  ]);
  await fallAlarm.cancel();
  await expect.poll(() => push.pushes.at(-1)).toMatchObject({ userId: friend.user.id, title: IS_OK });
  await runtime.stop();
});
