import { HOUR, MINUTE, SECOND } from '@licol/domain/common/time';
import { GRACE } from '@licol/domain/safety/backBy';
import { afterAll, expect, test } from 'vitest';
import { addContact } from '../../client/stores/safety/contacts';
import { createFakePushSender } from '../../dev/server/fakePushSender';
import { startHeadlessApp } from '../support/headlessApp';
import { startProtectedRide } from '../support/protectedRider';
import { movableClock } from '../support/safety';
import { startTestServer } from '../support/server';

const clock = movableClock();
const push = createFakePushSender('ok');
const server = await startTestServer({ clock, choosePushSender: push.choosePushSender });
afterAll(() => server.close());

const [LATE, IS_OK] = ['Camille is late back from a ride', 'Camille is OK'];
const ROUTE = {
  title: 'Sample loop',
  lines: [
    [
      [1.85, 47.55],
      [1.86, 47.56],
    ],
  ],
};

async function backInAnHour(state = {}) {
  const ride = await startProtectedRide(server, push, state);
  const { app } = ride;
  const pending = () => app.stores.alarms.pending('late');
  const isHeld = () => pending().heldDeadline === pending().deadline;
  await app.stores.fallWatch.turnOff();
  await app.stores.recorder.discard();
  await app.stores.backBy.set(app.now() + HOUR);
  expect(pending()).toBeNull();
  await app.stores.recorder.start(ROUTE);
  await app.replay({ route: 10 });
  await expect.poll(isHeld).toBe(true);
  await expect.poll(() => app.stores.liveShare.active().lastSentAt).toBeTruthy();
  return { ...ride, pending, isHeld };
}

test('with the phone dead, contacts are told after the grace that the rider is late, where, and on which route', async () => {
  const { app, pushes, titles, viewOf, letPass } = await backInAnHour();
  await app.runtime.stop();
  await server.restart();
  await letPass(HOUR + GRACE - 2 * MINUTE);
  expect(pushes()).toEqual([]);
  await letPass(3 * MINUTE);
  await expect.poll(titles).toEqual([LATE]);
  const [{ body, link }] = pushes();
  expect(body).toMatch(/Last position: 47\.\d{5}, 1\.\d{5}, on .* Planned route: Sample loop\./);
  expect(body).not.toMatch(/fall|fell/i);
  expect(await viewOf(link)).toMatchObject({
    state: 'active',
    lastLat: expect.any(Number),
    fallAlert: null,
    lateAlert: { route: ROUTE, cancelled: false },
  });

  await app.reopen();
  expect(app.stores.alarms.onCard()).toMatchObject({ kind: 'late', phase: 'raised' });
  await app.stores.recorder.stop();
  await expect.poll(titles).toEqual([LATE, IS_OK]);
  await expect.poll(() => viewOf(link)).toMatchObject({ state: 'ended', reason: 'cleared' });
});

test('a ride that ends in time tells nobody, and leaves nothing behind', async () => {
  const { app, pending, pushes, viewOf, letPass } = await backInAnHour();
  const { url } = pending();
  await app.stores.recorder.stop();
  expect(app.stores.alarms.onCard()).toBeNull();
  await expect.poll(() => viewOf(url)).toMatchObject({ state: 'ended', trail: [] });
  await app.sync();
  await letPass(2 * HOUR);
  expect([pushes(), app.notifications(), app.stores.alarms.isCancelUnsent()]).toEqual([[], [], false]);
});

test('a ride that is stopped and resumed has its time again', async () => {
  const { app, isHeld } = await backInAnHour();
  const time = app.stores.backBy.time();
  await app.stores.recorder.stop();
  await app.stores.recorder.start();
  await expect.poll(isHeld).toBe(true);
  expect(app.stores.backBy.time()).toBe(time);
});

test('the phone asks ten minutes before, and one tap gives 30 minutes more', async () => {
  const { app, alarm, isHeld, titles, letPass } = await backInAnHour({ os: 'ios' });
  const time = app.stores.backBy.time();
  await letPass(51 * MINUTE);
  await expect.poll(alarm).toMatchObject({ kind: 'late', phase: 'countdown' });
  await app.tapNotification('back-by-question', 'more-time');
  await expect.poll(isHeld).toBe(true);
  expect([app.stores.backBy.time() - time, alarm()]).toEqual([30 * MINUTE, null]);
  await letPass(50 * MINUTE);
  expect(titles()).toEqual([]);
  await letPass(5 * MINUTE);
  await expect.poll(titles).toEqual([LATE]);
});

test('more time that had no signal is shown as unsent, and the rider learns that the contacts were told', async () => {
  const { app, alarm, pending, isHeld, pushes, titles, viewOf, letPass } = await backInAnHour();
  app.setOnline(false);
  await app.stores.backBy.extend();
  await letPass(HOUR + GRACE + MINUTE);
  expect([isHeld(), alarm()]).toEqual([false, null]);
  await expect.poll(titles).toEqual([LATE]);
  app.setOnline(true);
  await expect.poll(alarm).toMatchObject({ phase: 'raised' });

  await app.stores.backBy.extend();
  await expect.poll(titles).toEqual([LATE, IS_OK]);
  await expect.poll(isHeld).toBe(true);
  await expect.poll(() => viewOf(pushes()[0].link)).toMatchObject({ state: 'ended' });
  expect(await viewOf(pending().url)).toMatchObject({ state: 'active' });
});

test('stopping with no signal says that contacts may be told, and the all-clear follows the signal', async () => {
  const { app, alarm, card, titles, letPass } = await backInAnHour();
  app.setOnline(false);
  await app.stores.recorder.stop();
  await letPass(3 * SECOND);
  await expect.poll(alarm).toMatchObject({ kind: 'late' });
  expect(await card()).toEqual(['cancelling']);
  await app.stores.alarms.dismiss();
  expect(app.stores.alarms.onBar()).toMatchObject({ phase: 'cancelled' });
  await letPass(2 * HOUR);
  await expect.poll(titles).toEqual([LATE]);
  app.setOnline(true);
  await expect.poll(alarm).toBeTruthy();
  await expect.poll(card).toEqual(['cancelled', 'Alex delivered']);
  expect(titles()).toEqual([LATE, IS_OK]);
});

test('Stop sharing ends the followers’ link, and Back by goes on under another', async () => {
  const { app, pushes, viewOf, letPass } = await backInAnHour();
  const { url } = await app.stores.liveShare.start();
  await app.sync();
  await app.stores.liveShare.stop();
  await expect.poll(() => app.stores.outbox.state.getState().jobs).toEqual([]);
  await letPass(2 * HOUR);
  await expect.poll(pushes).toMatchObject([{ title: LATE, link: app.stores.liveShare.active().url }]);
  expect(await viewOf(url)).toMatchObject({ state: 'ended', lastLat: null });
});

test('ending the ride does not call a rider OK while their fall stands', async () => {
  const { app, fall, titles, letPass } = await backInAnHour();
  await app.stores.fallWatch.turnOn();
  await fall().then(app.stores.fallAlarm.raise);
  await letPass(2 * HOUR);
  await expect.poll(titles).toHaveLength(2);
  await expect.poll(app.stores.alarms.standing).toHaveLength(2);
  await app.stores.recorder.stop();
  await app.sync();
  expect(titles()).not.toContain(IS_OK);
});

test('two phones that add one number while apart make one contact', async () => {
  const rider = await server.signUp();
  const phones = await Promise.all([1, 2].map(() => startHeadlessApp(server, { as: rider, online: false })));
  for (const { stores } of phones) await addContact(stores, { name: 'Alex', phoneE164: '+33612345678' });
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.sync();
    expect(phone.stores.outbox.state.getState().jobs).toEqual([]);
  }
  expect((await rider.get('/api/emergency-contacts')).body.items).toHaveLength(1);
});
