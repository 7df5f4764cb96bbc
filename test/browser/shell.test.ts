import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { PASSWORD, startTestServer } from '../support/server';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());

/** Runs `work` in the page, on the signed-in account's stores. */
const inStores = (phone, work, argument?) =>
  phone.page.evaluate(
    `window.licol.runtime().then(({ account }) => (${work})(account.getState().stores, ${JSON.stringify(argument)}))`,
  );
const sync = (phone) => inStores(phone, ({ outbox }) => outbox.wake());

test('changes that were refused, are stuck or lost to another phone are told in the rider’s words', async () => {
  const rider = await server.signUp();
  const [horse, sold] = await Promise.all(
    ['Comète', 'Nougat'].map((name) => rider.create('horses', { name, sex: 'mare' })),
  );
  const event = await rider.create('care-events', {
    horseId: sold.id,
    type: 'farrier',
    scheduledAt: '2026-03-02T09:00Z',
  });
  await server.services.db.query(`ALTER TABLE practitioners ADD CHECK (name <> 'Dr Poison')`);
  const phone = await openPhone(server, { as: rider });
  await sync(phone);
  await phone.page.route('**/api/**', (route) =>
    route.fulfill({ status: 502, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await inStores(
    phone,
    ({ records }, [horseId, eventId]) =>
      records.save((batch) => {
        batch.update('careEvents', eventId, { status: 'done', cost: '85', notes: 'Hates the hose' });
        batch.create('practitioners', { name: 'Dr Poison', trade: 'vet' });
        batch.update('horses', horseId, { colour: 'Grey' });
      }),
    [horse.id, event.id],
  );
  await expect(phone.text('The server has a problem. 3 changes are on this phone only')).toBeVisible();
  await phone.inspect('server-failing');

  await rider.delete(`/api/horses/${sold.id}`);
  await rider.patch(`/api/horses/${horse.id}`, { colour: 'Chestnut' });
  await phone.page.unroute('**/api/**');
  await sync(phone);
  await expect(
    phone.text('1 change could not be sent. Another phone replaced 1 of your changes.'),
  ).toBeVisible();
  await phone.inspect('changes-banner');
  await phone.button('Review').click();
  for (const words of [
    'Nougat · Farrier',
    'This was deleted on another phone.',
    /^Done$/,
    '€85.00',
    'Hates the hose',
    'Dr Poison',
  ])
    await expect(phone.text(words)).toBeVisible();
  await phone.inspect('refused-changes');

  await phone.button('Discard').first().click();
  await expect(phone.text('Nougat')).toBeHidden();
  await expect(phone.text('Kept: Chestnut')).toBeVisible();
  await phone.inspect('stuck-and-lost');
  await phone.button('Use mine').click();
  await expect.poll(async () => (await rider.get(`/api/horses/${horse.id}`)).body.colour).toBe('Grey');
  await phone.button('Discard').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(phone.text('Nothing was refused')).toBeVisible();

  await phone.goTo('Home', { screen: 'Profile' });
  await phone.button('Failure log').click();
  await phone.button('Share the log').click();
  await phone.inspect('failure-log');
  expect((await phone.state()).handedOver.at(-1).detail).toContain(
    'send.record: Error, server_error, HTTP 500',
  );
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
