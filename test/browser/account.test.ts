import { unzipSync } from 'fflate';
import { afterAll, test } from 'vitest';
import { startMailInbox } from '../../dev/server/mailInbox';
import { startSignInProvider } from '../../dev/server/signInProvider';
import { expect, openPhone } from '../support/browser';
import { sidewaysPhoto } from '../support/sidewaysPhoto';
import { httpClient, PASSWORD, startTestServer } from '../support/server';

const inbox = await startMailInbox();
const provider = await startSignInProvider();
const server = await startTestServer({
  settings: {
    ...inbox.settings,
    ...provider.settings,
    AUTH_RETURN_URLS: `${process.env.APP_URL}/signed-in.html`,
  },
});
provider.serve(server.url);
afterAll(() => Promise.all([server.close(), inbox.close(), provider.close()]));

async function signIn(phone, email: string, password = PASSWORD) {
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(password);
  await phone.button('Sign in').click();
}

test('a newcomer signs up, changes name, photo and language, and signs out', async () => {
  const phone = await openPhone(server);
  await expect(phone.button('Continue with Sample ID')).toBeVisible();
  await phone.inspect('welcome');
  await phone.tab('New here').click();
  await phone.field('Your name').fill('Sample newcomer');
  await phone.field('Email').fill(' New@Sample.example ');
  await phone.field('Password').fill('short');
  await phone.button('Create my account').click();
  await expect(phone.text('At least 8 characters.')).toBeVisible();
  await phone.inspect('sign-up-error');
  await phone.field('Password').fill(PASSWORD);
  await phone.button('Create my account').click();

  await phone.tab('Profile').click();
  await expect(phone.text('new@sample.example')).toBeVisible();
  await phone.button('Edit profile').click();
  await phone.field('Your name').fill('Sample rider with a really very long name');
  await phone.button('Back').click();
  await phone.inspect('discard-question');
  await phone.button('Keep editing').click();
  await phone.button('Add a photo').click();
  await phone.pickFile(() => phone.button('Choose from library').click(), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await sidewaysPhoto(),
  });
  await expect(phone.button('Remove photo')).toBeVisible();
  await phone.inspect('edit-profile');
  await phone.button('Save').click();
  await phone.radio('Français').click();
  await expect(phone.tab('Profil')).toBeVisible();

  await phone.reopen();
  await phone.tab('Profil').click();
  await expect(phone.page.getByAltText('Sample rider with a really very long name').first()).toBeVisible();
  await phone.inspect('profile-fr');
  await phone.button('Se déconnecter').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Se déconnecter' }).click();
  await expect(phone.button('Découvrir sans compte')).toBeVisible();
  await phone.inspect('welcome-fr');
});

test('a failed sign-in says why and keeps what was typed; a guest comes back to where they were', async () => {
  const { user } = await server.signUp();
  const phone = await openPhone(server, { online: false });
  await phone.button('Look around as a guest').click();
  await phone.tab('Profile').click();
  await phone.inspect('profile-guest');
  await phone.button('Sign in').click();
  await signIn(phone, user.email, 'not-the-password');
  await expect(phone.text('No connection to the server')).toBeVisible();
  await phone.set({ online: true });
  await phone.button('Sign in').click();
  await expect(phone.text('Wrong email or password.')).toBeVisible();
  await expect(phone.field('Email')).toHaveValue(user.email);
  await signIn(phone, user.email);
  await expect(phone.button('Edit profile')).toBeVisible();
});

test('social sign-in goes through a real provider, and does not take over a password account', async () => {
  const { user } = await server.signUp();
  for (const [email, outcome] of [
    [user.email, 'An account already uses this email'],
    ['social@sample.example', 'Profile'],
  ]) {
    const phone = await openPhone(server);
    await signIn(phone, email, 'not-the-password');
    await expect(phone.text('Wrong email or password.')).toBeVisible();
    const [popup] = await Promise.all([
      phone.page.context().waitForEvent('page'),
      phone.button('Continue with Sample ID').click(),
    ]);
    await popup.getByLabel('Email').fill(email);
    await popup.evaluate(() => void setTimeout(() => document.forms[0].submit()));
    await expect(phone.text(outcome)).toBeVisible();
  }
});

test('a forgotten password is reset by mail, and can then be changed', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server);
  await phone.field('Email').fill(rider.user.email);
  await phone.button('Forgot your password?').click();
  await phone.inspect('forgot-password');
  await phone.button('Send the link').click();
  await expect(phone.text('Check your inbox')).toBeVisible();
  await expect.poll(() => inbox.mails.at(-1)?.to).toBe(rider.user.email);

  const appUrl = phone.page.url();
  await phone.page.goto(/http\S+/.exec(inbox.mails.at(-1).text)[0]);
  await phone.inspect('reset-page');
  await phone.field('New password').fill('second-password');
  await phone.button('Change password').click();
  await expect(phone.text('Password changed')).toBeVisible();
  expect((await rider.get('/api/me')).status).toBe(401);

  await phone.page.goto(appUrl);
  await signIn(phone, rider.user.email, 'second-password');
  await phone.tab('Profile').click();
  await phone.button('Change password').click();
  await phone.field('Current password').fill(PASSWORD);
  await phone.field('New password').fill('third-password');
  await phone.button('Save').click();
  await expect(phone.text('This is not your password.')).toBeVisible();
  await phone.inspect('change-password');
  await phone.field('Current password').fill('second-password');
  await phone.button('Save').click();
  await expect(phone.text('Password changed')).toBeVisible();
});

test('signing out warns of unsent changes, which go out when the rider returns', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server, { as: rider, online: false });
  await phone.tab('Profile').click();
  await phone.radio('CHF').click();
  await expect(phone.radio('CHF')).toBeChecked();
  await phone.button('Sign out').click();
  await expect(phone.text('1 change has not been sent')).toBeVisible();
  await phone.inspect('sign-out-warning');
  await phone.button('Sign out anyway').click();
  await expect(phone.field('Email')).toBeVisible();
  await phone.set({ online: true });
  await signIn(phone, rider.user.email);
  const elsewhere = httpClient(server.url, await server.services.sessions.open(rider.user.id));
  await expect.poll(async () => (await elsewhere.get('/api/me')).body.currency).toBe('CHF');
  await expect.poll(async () => (await rider.get('/api/me')).status, 'the session that ended').toBe(401);
});

test('deleting the account offers an export, and leaves nothing on the phone', async () => {
  const rider = await server.signUp();
  const horse = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  await rider.create('care-events', {
    horseId: horse.id,
    type: 'vet',
    scheduledAt: '2027-03-02T09:00:00Z',
    reminderMinutes: 60,
  });
  const phone = await openPhone(server, {
    as: rider,
    now: '2027-03-01T09:00:00Z',
    permissions: { notifications: 'granted' },
  });
  await expect.poll(async () => (await phone.state()).scheduled).not.toEqual([]);
  await phone.tab('Profile').click();
  await phone.button('Your data and export').click();
  await phone.inspect('your-data');
  await phone.button('Back').click();
  await phone.button('Delete account').click();
  await phone.inspect('delete-account');

  await phone.button('Export my data').click();
  const link = async () => (await phone.state()).handedOver.find(({ kind }) => kind === 'link')?.detail;
  await expect.poll(link).toBeDefined();
  const files = unzipSync(new Uint8Array(await (await fetch(await link())).arrayBuffer()));
  expect(JSON.parse(Buffer.from(files['horses.json']).toString())).toMatchObject([{ name: 'Comète' }]);

  await phone.button('Delete my account').click();
  await phone.button('Delete for good').click();
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.button('Look around as a guest')).toBeVisible();
  await expect.poll(async () => (await phone.state()).scheduled).toEqual([]);
  const left = await phone.page.evaluate(async (id) => {
    const { database } = (await window.licol.runtime()).devices;
    return database.read(
      'SELECT id FROM records UNION SELECT key FROM saved_values WHERE account_id = ?',
      id,
    );
  }, rider.user.id);
  expect(left).toEqual([]);
  expect((await rider.get('/api/me')).status).toBe(401);
});
