import { HOUR } from '@licol/domain/common/time';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startMailInbox } from '../../dev/server/mailInbox';
import { reportFall } from '../support/reportFall';
import { addContact, movableClock, openLiveSession } from '../support/safety';
import { scratchOf } from '../support/releases';
import { httpClient, startTestServer } from '../support/server';

const inbox = await startMailInbox();
const clock = movableClock();
const server = await startTestServer({ clock, settings: inbox.settings });
afterAll(() => server.close().then(inbox.close));

const mailsTo = (email: string) => inbox.mails.filter(({ to }) => to === email);
const confirm = (rider, code: string) => rider.post('/api/me/email/confirm', { code });

async function mailedCode(rider) {
  expect((await rider.post('/api/me/email/code')).status).toBe(204);
  return /\d{6}/.exec(mailsTo(rider.user.email).at(-1).text)[0];
}

/** Returns a client that is signed in with the new password, and the page that the reset ended on. */
async function resetPassword(email: string) {
  const password = 'the-owners-password';
  await server.guest.post('/api/auth/password-reset', { email });
  await expect.poll(() => mailsTo(email).at(-1)?.text).toContain('/reset-password');
  const page = await server.guest.post(
    /\/reset-password\S+/.exec(mailsTo(email).at(-1).text)[0],
    `password=${password}`,
    {
      'Content-Type': 'application/x-www-form-urlencoded',
    },
  );
  const { token } = (await server.guest.post('/api/auth/sign-in', { email, password })).body;
  return { ...httpClient(server.url, token), page: String(page.body) };
}

/** How many of `count` alert mails go out. */
async function alertsTaken({ services }, to: string, count: number, riderId = 'rider') {
  const mail = { to, riderId, kind: 'alert', subject: 'Sample', text: 'Sample' };
  const outcomes = await Promise.allSettled(range(count).map(() => services.mailer.send(mail)));
  return outcomes.filter(({ status }) => status === 'fulfilled').length;
}

test('a mailed code confirms its own account alone, however it is spaced, and other phones hear of it', async () => {
  const [rider, other] = await Promise.all([server.signUp({ language: 'fr' }), server.signUp()]);
  expect([rider.user.emailConfirmed, mailsTo(rider.user.email)]).toEqual([false, []]);
  const expired = await mailedCode(rider);
  clock.advance(HOUR);
  expect((await confirm(rider, expired)).status).toBe(422);

  const code = await mailedCode(rider);
  expect(mailsTo(rider.user.email).at(-1).subject).toBe(`${code} est votre code Licol`);
  expect((await confirm(other, code)).body.error.fields).toEqual({
    code: 'This code is wrong or has expired.',
  });
  const { cursor } = (await rider.get('/api/sync')).body;
  for (const typed of [` ${code.slice(0, 3)} ${code.slice(3)}`, code])
    expect((await confirm(rider, typed)).body.emailConfirmed).toBe(true);
  expect((await rider.get(`/api/sync?cursor=${cursor}`)).body.profileChanged).toBe(true);
});

test('codes can be neither guessed at length nor used to flood a mailbox through its aliases', async () => {
  const rider = await server.signUp({ email: 'flooded@sample.example' });
  const code = await mailedCode(rider);
  await Promise.all(range(15).map(() => confirm(rider, code === '000000' ? '111111' : '000000')));
  expect((await confirm(rider, code)).status).toBe(429);

  const alias = await server.signUp({ email: 'floo.ded+2@sample.example' });
  const answers = await Promise.all(range(8).map(() => alias.post('/api/me/email/code')));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 429, 429, 429, 429]);
});

test('a stranger’s address gets ten alert mails from one rider, and twenty in all', async () => {
  const [rider, squatter] = await Promise.all([server.signUp(), server.signUp()]);
  await addContact(rider, 'Stranger', squatter);
  await Promise.all(range(25).map(() => reportFall(rider)));
  await expect.poll(() => mailsTo(squatter.user.email)).toHaveLength(10);
  for (const riderId of ['second', 'third']) await alertsTaken(server, squatter.user.email, 12, riderId);
  expect(mailsTo(squatter.user.email)).toHaveLength(20);
});

test('one rider cannot use up the alert mails of another’s confirmed contact', async () => {
  const [rider, contact] = await Promise.all([server.signUp({ displayName: 'Camille' }), server.signUp()]);
  await confirm(contact, await mailedCode(contact));
  await addContact(rider, 'Alex', contact);
  expect(await alertsTaken(server, contact.user.email, 100)).toBe(30);
  await reportFall(rider);
  await expect.poll(() => mailsTo(contact.user.email).at(-1).subject).toContain('Camille');
});

test('a contact who was linked in version 1.0.0 is mailed like a confirmed one', async () => {
  const scratch = await scratchOf(
    '1.0.0',
    `
    WITH friend AS (
      INSERT INTO public.users (email, display_name, language) VALUES ('early@sample.example', 'Alex', 'en') RETURNING id
    ), contact AS (
      INSERT INTO public.emergency_contacts (id, owner_id, name, phone_e_164)
      SELECT gen_random_uuid(), id, 'Alex', '+33639980003' FROM public.users LIMIT 1 RETURNING id
    ) INSERT INTO public.contact_links SELECT contact.id, friend.id FROM contact, friend`,
  );
  const upgraded = await startTestServer({ settings: { ...scratch.settings, ...inbox.settings } });
  onTestFinished(() => upgraded.close().then(scratch.remove));
  expect(await alertsTaken(upgraded, 'early@sample.example', 31)).toBe(30);
});

test('after the address’s owner resets the password, a squatter’s contact and links get nothing', async () => {
  const [squatter, accomplice] = await Promise.all([server.signUp(), server.signUp()]);
  await addContact(squatter, 'Accomplice', accomplice);
  const spare = await addContact(squatter, 'Spare', undefined, '+33639980004');
  const invitation = (await squatter.post(`/api/emergency-contacts/${spare.id}/invitations`)).body;
  const live = await openLiveSession(squatter);
  const calendar = new URL((await squatter.post('/api/me/calendar-link', {})).body.url).pathname;

  const owner = await resetPassword(squatter.user.email);
  expect(owner.page).toContain('invite yours again');
  expect((await accomplice.post(`/api/invitations/${invitation.token}/accept`)).status).toBe(404);
  expect((await reportFall(owner)).status).toBe(200);

  expect((await squatter.get('/api/me')).body.error.code).toBe('unauthorized');
  expect((await accomplice.get('/api/safety-notices')).body.items).toEqual([]);
  expect(mailsTo(accomplice.user.email)).toEqual([]);
  expect(JSON.stringify((await server.guest.get(`/api/live/${live.token}`)).body)).not.toContain('"lat"');
  expect((await server.guest.get(calendar)).status).toBe(404);
});

test('a rider with a confirmed address keeps their linked contacts through a reset', async () => {
  const [rider, friend] = await Promise.all([server.signUp(), server.signUp()]);
  await confirm(rider, await mailedCode(rider));
  await addContact(rider, 'Alex', friend);
  await reportFall(await resetPassword(rider.user.email));
  await expect.poll(() => mailsTo(friend.user.email)).toHaveLength(1);
});
