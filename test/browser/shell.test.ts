import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

test('a change that the server refuses is kept, with what was typed, until it is discarded', async () => {
  const rider = await server.signUp();
  const horse = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  const phone = await openPhone(server, { as: rider });
  await phone.page.evaluate(async (id) => {
    const { records, outbox } = (await window.licol.runtime()).account.getState().stores;
    await outbox.wake();
    window.licol.phone.setState({ online: false });
    await records.update('horses', id, { notes: 'Hates the hose' });
  }, horse.id);
  await rider.delete(`/api/horses/${horse.id}`);
  await phone.reopen();
  await phone.set({ online: true });

  await phone.goTo('RefusedChanges');
  await expect(phone.text('Hates the hose')).toBeVisible();
  await phone.inspect('refused-changes');
  await phone.button('Discard').click();
  await expect(phone.text('Nothing was refused')).toBeVisible();
});

test('a 401 returns to Welcome', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server, { as: rider });
  await expect(phone.tab('My Horses')).toBeVisible();
  await phone.inspect('tabs');
  await rider.post('/api/auth/sign-out');
  await phone.set({ inFront: false });
  await phone.set({ inFront: true });
  await expect(phone.field('Email')).toBeVisible();
  await expect(phone.tab('My Horses')).toBeHidden();
  await phone.inspect('welcome-after-401');
});
