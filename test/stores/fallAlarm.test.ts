import { MINUTE, SECOND } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { createFakePushSender } from '../../dev/server/fakePushSender';
import { startHeadlessApp } from '../support/headlessApp';
import { startProtectedRide } from '../support/protectedRider';
import { movableClock } from '../support/safety';
import { startTestServer } from '../support/server';

const clock = movableClock();
const push = createFakePushSender('real');
const server = await startTestServer({ clock, choosePushSender: push.choosePushSender });
afterAll(() => server.close());

const PAUSED = 'Fall detection is paused';

const protectedRider = (state = {}) => startProtectedRide(server, push, state);

async function letServerWait(time: number) {
  clock.advance(time);
  await server.services.live.sendDueAlerts();
}

test('detection needs a contact, the sensor and a ride that is recording', async () => {
  const { app, contact, status, alarm } = await protectedRider();
  const { fallWatch, recorder, records } = app.stores;
  await recorder.pause();
  app.simulateFall();
  await app.sync();
  expect([status(), alarm(), app.handedOver('screen kept')]).toEqual(['ready', null, ['on', 'off']]);

  await fallWatch.turnOff();
  app.phone.setState({ permissions: { motion: 'denied' } });
  expect(await fallWatch.turnOn()).toBe('denied');
  app.setSensor('missing');
  expect([await fallWatch.turnOn(), status()]).toEqual(['missing', 'off']);

  app.setSensor('working');
  app.phone.setState({ permissions: {} });
  await fallWatch.turnOn();
  await records.remove('emergencyContacts', contact.id);
  expect([status(), await fallWatch.turnOn()]).toEqual(['off', 'noContact']);
});

test('on Android, leaving the front is told at once, and coming back resumes', async () => {
  const { app, status } = await protectedRider();
  app.phone.setState({ inFront: false });
  expect(status()).toBe('paused');
  await expect.poll(app.notifications).toEqual([PAUSED]);
  app.phone.setState({ inFront: true });
  await expect.poll(() => [status(), app.notifications()]).toEqual(['watching', []]);
});

test('detection resumes after Android has destroyed the activity in mid-ride', async () => {
  const { app, status, fall } = await protectedRider();
  app.swipeAway();
  app.phone.setState({ inFront: true });
  await expect.poll(status).toBe('watching');
  await fall();
});

test('a locked Android phone promises nothing, but a fall that it does feel lights the screen and says to unlock', async () => {
  const { app, status, fall } = await protectedRider();
  app.phone.setState({ inFront: false });
  await fall();
  expect(status()).toBe('paused');
  await app.stores.fallAlarm.raise();
  const fired = () => app.phone.getState().fired;
  await expect.poll(fired).toHaveLength(3);
  expect(fired().filter(({ wakesScreen }) => wakesScreen)).toMatchObject([
    { title: 'Did you fall?', body: expect.stringContaining('Unlock to cancel') },
  ]);
});

test('a sensor that gives 5 samples a second does not count as watching', async () => {
  const { app, status } = await protectedRider();
  const statusASecondOn = () => (app.advanceClock(SECOND), status());
  app.setSensor('slow');
  await expect.poll(statusASecondOn).toBe('paused');
  expect([statusASecondOn(), statusASecondOn()]).toEqual(['paused', 'paused']);
  app.setSensor('working');
  await expect.poll(statusASecondOn).toBe('watching');
});

test('the pocket screen hides a followed route only when asked', async () => {
  const { app } = await protectedRider();
  const { fallWatch, recorder } = app.stores;
  await recorder.discard();
  await recorder.start({
    title: 'Sample loop',
    lines: [
      [
        [1.85, 47.55],
        [1.86, 47.56],
      ],
    ],
  });
  fallWatch.noteTouch();
  app.advanceClock(MINUTE);
  await new Promise((resolve) => app.devices.clock.at(app.now(), resolve));
  expect(fallWatch.state.getState().inPocket).toBe(false);
  fallWatch.cover();
  expect(fallWatch.state.getState().inPocket).toBe(true);
});

test('the pocket screen comes back after 30 s without a touch', async () => {
  const { app } = await protectedRider();
  const { state, uncover, noteTouch } = app.stores.fallWatch;
  async function inPocketAfter(seconds: number) {
    app.advanceClock(seconds * SECOND);
    await new Promise((resolve) => app.devices.clock.at(app.now(), resolve));
    return state.getState().inPocket;
  }
  uncover();
  expect(await inPocketAfter(20)).toBe(false);
  noteTouch();
  expect([await inPocketAfter(20), await inPocketAfter(10)]).toEqual([false, true]);
});

test('an iPhone watches while locked, and says so when the samples stop', async () => {
  const { app, status } = await protectedRider({ os: 'ios' });
  app.phone.setState({ inFront: false });
  expect([status(), app.handedOver('screen kept')]).toEqual(['watching', []]);
  app.setSensor('silent');
  app.advanceClock(2 * SECOND);
  await expect.poll(() => [status(), app.notifications()]).toEqual(['paused', [PAUSED]]);
});

test('a notice is always scheduled for the case that the app is killed, and never fires while it lives', async () => {
  const { app } = await protectedRider();
  await app.replay({ route: 300 });
  expect(app.phone.getState()).toMatchObject({ scheduled: [{ title: PAUSED }], fired: [] });
  await app.stores.recorder.stop();
  await expect.poll(() => app.phone.getState().scheduled).toEqual([]);
});

test('the countdown keeps its deadline through a relaunch, and the notification’s button cancels it', async () => {
  const { app, alarm, fall, pushes } = await protectedRider();
  await fall();
  const { deadline } = alarm();
  app.advanceClock(5 * SECOND);
  await app.reopen();
  expect([alarm().deadline, app.handedOver('alarm').at(-1)]).toEqual([deadline, 'on']);

  await app.tapNotification('fall-alarm', 'im-ok');
  await app.sync();
  await letServerWait(MINUTE);
  expect([pushes(), app.handedOver('sms'), app.notifications()]).toEqual([[], [], []]);
  expect([app.handedOver('alarm').at(-1), app.stores.liveShare.active()]).toEqual(['off', null]);
});

test('with no network the composer opens at the deadline, and the queued alert later uses the same link', async () => {
  const { app, alarm, fall, pushes } = await protectedRider();
  app.setOnline(false);
  await fall();
  app.advanceClock(30 * SECOND);
  await expect.poll(() => app.handedOver('sms')).toHaveLength(1);
  const [sms] = app.handedOver('sms');
  expect(sms).toMatch(/^\+33612345678: .* at \d\d:\d\d\. Position: 47\.\d{5}, 1\.\d{5}\./);
  expect(alarm()).toMatchObject({ composer: 'opened', answer: null });

  await app.reopen();
  app.setOnline(true);
  await expect.poll(pushes).toMatchObject([{ link: sms.split(' ').at(-1) }]);
  expect(app.handedOver('sms')).toHaveLength(1);
});

test('an alert cancelled with no network is never sent when the network returns', async () => {
  const { app, alarm, fall, pushes } = await protectedRider();
  app.setOnline(false);
  await fall();
  const { id } = alarm();
  await app.stores.fallAlarm.cancel();
  await app.stores.alarms.dismiss();
  app.advanceClock(10 * MINUTE);
  app.setOnline(true);
  await app.sync();
  expect(await app.stores.alarms.refresh({ kind: 'fall', id })).toMatchObject({
    state: 'cancelled',
    raisedAt: null,
  });
  expect([pushes(), app.stores.outbox.state.getState().jobs]).toEqual([[], []]);
});

test('a cancel that the signal holds back until after the deadline becomes an all-clear', async () => {
  const { app, fall, pushes } = await protectedRider();
  await fall();
  app.setOnline(false);
  await app.stores.fallAlarm.cancel();
  await letServerWait(30 * SECOND);
  app.setOnline(true);
  await expect.poll(pushes).toMatchObject([{ title: 'Camille may have fallen' }, { title: 'Camille is OK' }]);
});

test('a full phone still raises the alarm, once it has a signal', async () => {
  const { app, alarm, fall, pushes } = await protectedRider();
  app.phone.setState({ storageFull: true, online: false });
  await fall();
  app.setOnline(true);
  await expect.poll(alarm).toMatchObject({ answer: { state: 'countdown' } });
  await letServerWait(30 * SECOND);
  await expect.poll(pushes).toHaveLength(1);
});

test('the composer waits for the app to be in front, and one that cannot open is a failure', async () => {
  const { app, alarm, fall } = await protectedRider({ os: 'ios' });
  app.phone.setState({ inFront: false });
  await fall();
  app.advanceClock(30 * SECOND);
  await expect.poll(alarm).toMatchObject({ phase: 'raised', composer: 'waiting' });
  app.setCanText(false);
  app.phone.setState({ inFront: true });
  await expect.poll(alarm).toMatchObject({ composer: 'failed' });
});

test('a contact’s app that can show nothing does not acknowledge, and has the alert when it is opened', async () => {
  const { app, friend, alarm, fall } = await protectedRider();
  const contact = await startHeadlessApp(server, {
    as: friend,
    inFront: false,
    permissions: { notifications: 'denied' },
  });
  await fall();
  await app.stores.fallAlarm.raise();
  await expect.poll(() => app.stores.alarms.refresh(alarm())).toMatchObject({ state: 'failed' });
  await contact.reopen();
  await expect.poll(contact.stores.safetyInbox.state.getState).toMatchObject({ notices: [{ kind: 'fall' }] });
});

test('a 401 during a ride leaves the rider protected and told, and signs out at the next pause', async () => {
  const { app, status, fall } = await protectedRider();
  await app.stores.api.post('/api/auth/sign-out');
  await fall();
  await expect.poll(app.notifications).toContain('You have been signed out');
  await app.stores.fallAlarm.raise();
  await expect.poll(() => app.handedOver('sms')).toHaveLength(1);
  await app.stores.fallAlarm.cancel();
  expect(status()).toBe('watching');

  await app.stores.recorder.pause();
  await expect.poll(() => app.runtime.account.getState().lapse).toBe('expired');
});
