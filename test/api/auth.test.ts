import { createHash, randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@licol/domain/common/time';
import { afterAll, describe, expect, test } from 'vitest';
import { startMailInbox } from '../../dev/server/mailInbox';
import { startSignInProvider } from '../../dev/server/signInProvider';
import { httpClient, PASSWORD, startTestServer } from '../support/server';

let ahead = 0;
const inbox = await startMailInbox();
const provider = await startSignInProvider();
const server = await startTestServer({
  settings: { ...inbox.settings, ...provider.settings, TRUST_PROXY: '1' },
  clock: { now: () => Date.now() + ahead },
});
provider.serve(server.url);
afterAll(() => Promise.all([server.close(), inbox.close(), provider.close()]));

const { guest } = server;
const signIn = (email, password = PASSWORD, from = '192.0.2.1') =>
  guest.post('/api/auth/sign-in', { email, password }, { 'X-Forwarded-For': from });

async function resetLink(email: string) {
  const count = inbox.mails.length;
  await guest.post('/api/auth/password-reset', { email });
  await expect.poll(() => inbox.mails.length).toBe(count + 1);
  return /\/reset-password\S+/.exec(inbox.mails.at(-1).text)[0];
}
const submit = (link, password) =>
  guest.post(link, `password=${password}`, { 'Content-Type': 'application/x-www-form-urlencoded' });

describe('email accounts', () => {
  test('neither password nor token is stored as given', async () => {
    const rider = await server.signUp();
    const { rows } = await server.services.db.query(
      'SELECT * FROM users JOIN sessions ON user_id = id WHERE id = $1',
      [rider.user.id],
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(rider.token);
  });

  test('an email is one account whatever its case, and the refusal is in the caller’s language', async () => {
    const { user } = await server.signUp();
    const again = await guest.post(
      '/api/auth/sign-up',
      { email: user.email.toUpperCase(), password: PASSWORD, displayName: 'x' },
      { 'Accept-Language': 'fr' },
    );
    expect([again.status, again.body.error.fields]).toEqual([
      409,
      { email: 'Cette adresse a déjà un compte.' },
    ]);
    expect((await signIn(` ${user.email.toUpperCase()}`)).body.user.id).toBe(user.id);
  });

  test('a session ends at sign-out, or after 180 days unused', async () => {
    const [leaving, active, away] = await Promise.all([1, 2, 3].map(() => server.signUp()));
    await leaving.post('/api/auth/sign-out');
    expect((await leaving.get('/api/me')).status).toBe(401);
    ahead += 100 * DAY;
    await active.get('/api/me');
    ahead += 100 * DAY;
    await server.restart();
    expect([(await active.get('/api/me')).status, (await away.get('/api/me')).status]).toEqual([200, 401]);
  });

  test('failed sign-ins lock out neither the rest of the yard nor the same rider elsewhere', async () => {
    const [clumsy, neighbour] = await Promise.all([server.signUp(), server.signUp()]);
    const tries = await Promise.all(Array.from({ length: 12 }, () => signIn(clumsy.user.email, 'wrong')));
    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
    const locked = await signIn(clumsy.user.email, PASSWORD, '203.0.113.9, 192.0.2.1');
    expect([locked.status, Number(locked.headers.get('Retry-After')) > 0]).toEqual([429, true]);
    expect((await signIn(neighbour.user.email)).status).toBe(200);
    expect((await signIn(clumsy.user.email, PASSWORD, '192.0.2.2')).status).toBe(200);
  });
});

test('home is set and cleared as a whole position', async () => {
  const rider = await server.signUp();
  const statuses = [];
  for (const home of [
    { homeLat: 48 },
    { homeLat: 48, homeLng: null },
    { homeLat: 48, homeLng: 2 },
    { homeLat: null, homeLng: null },
  ]) {
    statuses.push((await rider.patch('/api/me', home)).status);
  }
  expect(statuses).toEqual([422, 422, 200, 200]);
});

describe('passwords', () => {
  test('a change ends the other sessions', async () => {
    const rider = await server.signUp();
    const other = httpClient(server.url, (await signIn(rider.user.email)).body.token);
    await other.get('/api/me');
    await rider.post('/api/me/password', { currentPassword: PASSWORD, newPassword: 'another-password' });
    expect([(await rider.get('/api/me')).status, (await other.get('/api/me')).status]).toEqual([200, 401]);
    expect((await signIn(rider.user.email, 'another-password')).status).toBe(200);
  });

  test('a reset link works once, survives a too short password, and expires', async () => {
    const { user } = await server.signUp();
    const link = await resetLink(user.email);
    expect((await submit(link, 'short')).status).toBe(422);
    expect((await submit(link, 'another-password')).status).toBe(200);
    expect((await submit(link, 'yet-another-one')).status).toBe(404);
    const late = await resetLink(user.email);
    ahead += HOUR;
    expect((await submit(late, 'yet-another-one')).status).toBe(404);
    expect((await signIn(user.email, 'another-password')).status).toBe(200);
  });

  test('asking for a reset does not tell who has an account', async () => {
    expect((await guest.post('/api/auth/password-reset', { email: 'nobody@sample.example' })).status).toBe(
      202,
    );
  });
});

describe('social sign-in', () => {
  const verifier = randomUUID() + randomUUID();
  const start = (returnUrl = 'licol://auth') =>
    `/api/auth/social/sample?returnUrl=${returnUrl}&challenge=${createHash('sha256').update(verifier).digest('base64url')}`;
  const exchange = (code, proof = verifier) => guest.post('/api/auth/exchange', { code, verifier: proof });

  /** Follows the redirects as a browser would, and returns what the app is handed. */
  async function comeBackAs(email: string) {
    const cookies = [];
    let url = new URL(start(), server.url);
    while (url.protocol === 'http:') {
      const login = url.pathname.startsWith('/interaction') && {
        method: 'POST',
        body: new URLSearchParams({ email }),
      };
      const { headers } = await fetch(url, {
        ...login,
        redirect: 'manual',
        headers: { cookie: cookies.join('; ') },
      });
      cookies.unshift(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
      url = new URL(headers.get('location'), url);
    }
    return Object.fromEntries(url.searchParams);
  }
  const accountOf = async (email) => (await exchange((await comeBackAs(email)).code)).body.user;

  test('the app gets a code that works once, and only with its verifier', async () => {
    const handed = await comeBackAs('one@sample.example');
    expect(Object.keys(handed)).toEqual(['code']);
    expect((await httpClient(server.url, handed.code).get('/api/me')).status).toBe(401);
    const { user } = (await exchange(handed.code)).body;
    expect((await exchange(handed.code)).status).toBe(400);
    expect((await exchange((await comeBackAs(user.email)).code, 'x'.repeat(43))).status).toBe(400);
    expect(await accountOf(user.email)).toMatchObject({ id: user.id, hasPassword: false });
  });

  test('an email joins two accounts only when both sides have verified it', async () => {
    const { user } = await server.signUp();
    expect(await comeBackAs(user.email)).toEqual({ error: 'email_in_use' });
    await submit(await resetLink(user.email), PASSWORD);
    expect((await accountOf(user.email)).id).toBe(user.id);
  });

  test('whoever claimed an unverified email loses the account when its owner proves it', async () => {
    const { email } = await accountOf('unverified@sample.example');
    await submit(await resetLink(email), PASSWORD);
    expect(await comeBackAs(email)).toEqual({ error: 'email_in_use' });
  });

  test('a return address must be on the list', async () => {
    expect((await guest.get(start('licol://auth.elsewhere'))).status).toBe(422);
  });
});
