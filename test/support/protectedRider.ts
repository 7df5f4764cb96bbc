import { headlineOf, recipientsOf } from '@licol/domain/safety/alarm';
import { expect } from 'vitest';
import { startRidingApp } from './ridingApp';
import { riderWithContact } from './safety';

/** A rider with a linked contact, recording with fall detection on. Their phone's clock agrees with the server's. */
export async function startProtectedRide(server, push, state = {}) {
  const { clock } = server.services;
  const { rider, friend, contact } = await riderWithContact(server);
  const app = await startRidingApp(server, rider, { clockOffset: clock.now() - Date.now(), ...state });
  const status = () => app.stores.fallWatch.state.getState().status;
  const alarm = () => app.stores.alarms.onCard();
  const contacts = () => app.stores.records.list('emergencyContacts');
  await app.stores.fallWatch.turnOn();
  app.advanceClock(1);
  await expect.poll(status).toBe('watching');

  async function fall() {
    app.simulateFall();
    await expect.poll(alarm).toMatchObject({ kind: 'fall', phase: 'countdown' });
    await app.sync();
    return alarm();
  }
  const pushes = () => push.pushes.filter(({ userId }) => userId === friend.user.id);
  return {
    ...{ app, rider, friend, contact, status, alarm, fall, pushes },
    titles: () => pushes().map(({ title }) => title),
    viewOf: async (link: string) => (await server.guest.get(`/api/live/${link.split('#')[1]}`)).body,
    /** What the card says, once it has asked the server. */
    async card() {
      await app.stores.alarms.refresh(alarm()).catch(() => {});
      const statuses = recipientsOf(alarm(), contacts()).map(({ name, status }) => `${name} ${status}`);
      return [headlineOf(alarm(), contacts()), ...statuses];
    },
    async letPass(time: number) {
      clock.advance(time);
      app.advanceClock(time);
      await server.services.live.sendDueAlerts();
    },
  };
}
