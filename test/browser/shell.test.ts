import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { PASSWORD, startTestServer } from '../support/server';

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
    await records.update('horses', id, { notes: 'Hates the hose', sex: 'gelding' });
  }, horse.id);
  await rider.delete(`/api/horses/${horse.id}`);
  await phone.reopen();
  await phone.set({ online: true });

  await phone.goTo('RefusedChanges');
  await expect(phone.text(/^Hates the hose$/)).toBeVisible();
  await expect(phone.text(/^This was deleted on another phone.$/)).toBeVisible();
  await phone.inspect('refused-changes');
  await phone.button('Discard').click();
  await expect(phone.text('Nothing was refused')).toBeVisible();
});

test('a 401 returns to Welcome, once the open form is saved', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server, { as: rider });
  await expect(phone.tab('My Horses')).toBeVisible();
  await phone.inspect('tabs');
  await phone.button('Add a horse').click();
  await phone.field('Name').fill('Comète');
  await rider.post('/api/auth/sign-out');
  await phone.page.evaluate(async () =>
    (await window.licol.runtime()).account.getState().stores.outbox.wake(),
  );
  await phone.radio('Mare').click();
  await phone.button('Save').click();
  await expect(phone.field('Email')).toBeVisible();
  await expect(phone.tab('My Horses')).toBeHidden();
  await phone.inspect('welcome-after-401');
  await phone.field('Email').fill(rider.user.email);
  await phone.field('Password').fill(PASSWORD);
  await phone.button('Sign in').click();
  await expect(phone.button(/^Comète/)).toBeVisible();
});
