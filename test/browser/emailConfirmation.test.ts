import { afterAll, test } from 'vitest';
import { startMailInbox } from '../../dev/server/mailInbox';
import { expect, openPhone } from '../support/browser';
import { startTestServer } from '../support/server';

const inbox = await startMailInbox();
const server = await startTestServer({ settings: inbox.settings });
afterAll(() => Promise.all([server.close(), inbox.close()]));

test('a rider confirms their address from Profile, and is not asked again', async () => {
  const rider = await server.signUp({ email: 'camille@sample.example' });
  const phone = await openPhone(server, { as: rider });
  await phone.tab('Profile').click();
  await phone.button('Send me a code').click();
  await phone.field('6-digit code').fill('12');
  await phone.button('Confirm').click();
  await expect(phone.text('Enter the 6 digits.')).toBeVisible();
  await phone.inspect('confirm-email');

  await phone.field('6-digit code').fill(inbox.mails[0].subject.slice(0, 6));
  await phone.button('Confirm').click();
  await expect(phone.text('Email confirmed')).toBeVisible();
  await expect(phone.text('Confirm your email')).toBeHidden();
  expect((await rider.get('/api/me')).body.emailConfirmed).toBe(true);
});
