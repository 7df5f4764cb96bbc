import { randomUUID } from 'node:crypto';
import { appendFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR, toInstant } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { removeAnyRide } from '../../backend/src/models/rides';
import { ticketsFor } from '../../backend/src/models/tickets';
import { writeWithdrawals } from '../../backend/src/withdrawals/journal';
import { repeatWithdrawals } from '../../backend/src/withdrawals/repeatWithdrawals';
import { backUp } from '../support/backup';
import { startHeadlessApp } from '../support/headlessApp';
import { jobsOf } from '../support/poorSignal';
import { comment, publishRide } from '../support/rides';
import { addContact, openLiveSession } from '../support/safety';
import { httpClient, PASSWORD, startTestServer } from '../support/server';
import { share } from '../support/sharedHorse';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());
const { guest } = server;
const folder = path.join(server.services.settings.STORAGE_DIR, 'withdrawals');

const HORSE = { name: 'Comète', sex: 'mare' };
const TODAY = toInstant(Date.now()).slice(0, 10);
const [SECOND_PASSWORD, THIRD_PASSWORD] = ['second-sample-password', 'third-sample-password'];

const signIn = ({ user }, password: string) =>
  guest.post('/api/auth/sign-in', { email: user.email, password });
const otherPhoneOf = async ({ user }) => httpClient(server.url, await server.services.sessions.open(user.id));
const opens = async (route: string, client = guest) => (await client.get(route)).status === 200;
const rolesOf = async (member) =>
  (await member.get('/api/horses')).body.items.map(({ sharedAs }) => sharedAs);
const calendarOf = async (rider) =>
  new URL((await rider.post('/api/me/calendar-link', {})).body.url).pathname;

async function careLinkTo(owner, horseIds: string[]) {
  const terms = { name: 'Sample neighbour', horseIds, firstDay: TODAY, lastDay: TODAY, zone: 'UTC' };
  const { id, url } = (await owner.post('/api/care-links', terms)).body;
  return { id, page: `/api/care-pages/${new URL(url).hash.slice(1)}` };
}

async function ownerAndMember() {
  const [owner, member] = await Promise.all([server.signUp(), server.signUp()]);
  return { owner, member, horseId: (await owner.create('horses', HORSE)).id };
}

/** Each gives access, and returns what happens after the backup. That returns the check. */
const CASES = {
  async 'a password changed twice, and the sessions that it ended'() {
    const rider = await server.signUp();
    const thief = await otherPhoneOf(rider);
    return async () => {
      await rider.post('/api/me/password', { currentPassword: PASSWORD, newPassword: SECOND_PASSWORD });
      await rider.post('/api/me/password', { currentPassword: SECOND_PASSWORD, newPassword: THIRD_PASSWORD });
      return async () => {
        const tries = [PASSWORD, SECOND_PASSWORD, THIRD_PASSWORD].map((each) => signIn(rider, each));
        expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([401, 401, 200]);
        expect([await opens('/api/me', thief), await opens('/api/me', rider)]).toEqual([false, true]);
      };
    };
  },

  async 'a used reset link, and the social sign-in that it unlinked'() {
    const rider = await server.signUp();
    const { id } = rider.user;
    await server.services.db.query(`INSERT INTO identities VALUES ('sample', 'stranger', $1)`, [id]);
    const link = `/reset-password?token=${await ticketsFor(server.services, 'passwordReset').issue(id, {})}`;
    return async () => {
      await guest.post(link, `password=${SECOND_PASSWORD}`, {
        'Content-Type': 'application/x-www-form-urlencoded',
      });
      return async () => {
        expect([await opens(link), await opens('/api/me', rider)]).toEqual([false, false]);
        expect((await signIn(rider, SECOND_PASSWORD)).body.user.authSubject).toBe(id);
      };
    };
  },

  async 'a deleted account, whose phones are told even if they signed in after the backup'() {
    const rider = await server.signUp();
    const { id } = await publishRide(rider);
    return async () => {
      const newer = await otherPhoneOf(rider);
      await rider.delete('/api/me');
      return async () => {
        for (const phone of [rider, newer])
          expect((await phone.get('/api/me')).body.error.code).toBe('account_deleted');
        expect([await opens(`/api/rides/${id}`), (await signIn(rider, PASSWORD)).status]).toEqual([
          false,
          401,
        ]);
      };
    };
  },

  async 'a sign-out, links and invitations'() {
    const { owner, horseId } = await ownerAndMember();
    const phone = await otherPhoneOf(owner);
    const calendar = await calendarOf(owner);
    const [withdrawn, kept] = [await careLinkTo(owner, [horseId]), await careLinkTo(owner, [horseId])];
    const invitation = (await owner.post(`/api/horses/${horseId}/invitations`, { role: 'partner' })).body;
    const routes = [calendar, withdrawn.page, `/api/invitations/${invitation.token}`, kept.page];
    const opened = () => Promise.all([opens('/api/me', phone), ...routes.map((route) => opens(route))]);
    expect(await opened()).not.toContain(false);
    return async () => {
      await phone.post('/api/auth/sign-out');
      await owner.delete('/api/me/calendar-link');
      await owner.delete(`/api/care-links/${withdrawn.id}`);
      await owner.delete(`/api/horse-invitations/${invitation.id}`);
      return async () => expect(await opened()).toEqual([false, false, false, false, true]);
    };
  },

  async 'a sold horse in the seller’s links and invitations'() {
    const { owner, member: buyer, horseId } = await ownerAndMember();
    const other = await owner.create('horses', { ...HORSE, name: 'Kept' });
    const { page } = await careLinkTo(owner, [horseId, other.id]);
    const terms = { role: 'carer', otherHorseIds: [other.id] };
    const { token } = (await owner.post(`/api/horses/${horseId}/invitations`, terms)).body;
    return async () => {
      const offer = (await owner.post(`/api/horses/${horseId}/hand-overs`, {})).body;
      await buyer.post(`/api/invitations/${offer.token}/accept`);
      return async () => {
        expect((await guest.get(page)).body.horses).toMatchObject([{ name: 'Kept' }]);
        expect((await guest.get(`/api/invitations/${token}`)).body.horseNames).toEqual(['Kept']);
      };
    };
  },

  async 'an emergency contact, a used invitation, a live link and a Back by time'() {
    const [rider, friend] = await Promise.all([server.signUp(), server.signUp()]);
    const linked = await addContact(rider, 'Linked', friend);
    const invited = await addContact(rider, 'Invited', undefined, '+33612345679');
    const { token } = (await rider.post(`/api/emergency-contacts/${invited.id}/invitations`)).body;
    const live = await openLiveSession(rider);
    const [alert, backBy] = [`/api/late-alerts/${randomUUID()}`, toInstant(Date.now() + HOUR)];
    await rider.put(alert, { backBy });
    return async () => {
      await friend.delete(`/api/contact-links/${linked.id}`);
      await friend.post(`/api/invitations/${token}/accept`);
      await rider.delete(`/api/live-sessions/${live.id}`);
      await rider.put(alert, { backBy, state: 'cancelled' });
      return async () => {
        expect((await rider.get('/api/contact-links')).body.contacts).not.toContainEqual(
          expect.objectContaining({ contactId: linked.id }),
        );
        expect(await opens(`/api/invitations/${token}`)).toBe(false);
        expect((await guest.get(`/api/live/${live.token}`)).body.state).toBe('ended');
        expect((await rider.get(alert)).body).toMatchObject({ state: 'cancelled', dueAt: null });
      };
    };
  },

  async 'a ride that a moderator removed, and a deleted comment'() {
    const rider = await server.signUp();
    const [removed, kept] = [await publishRide(rider), await publishRide(rider)];
    const { id } = (await comment(rider, kept.id, 'Sample comment')).body;
    return async () => {
      await removeAnyRide(server.services.db, removed.id);
      await rider.delete(`/api/rides/${kept.id}/comments/${id}`);
      return async () => {
        expect(await opens(`/api/rides/${removed.id}`)).toBe(false);
        expect((await guest.get(`/api/rides/${kept.id}/comments`)).body.items).toMatchObject([
          { body: null },
        ]);
      };
    };
  },

  async 'a ride made private, and one made public again'() {
    const rider = await server.signUp();
    const routes = [await publishRide(rider), await publishRide(rider)].map(({ id }) => `/api/rides/${id}`);
    return async () => {
      for (const route of routes) await rider.patch(route, { visibility: 'private' });
      await rider.patch(routes[1], { visibility: 'public' });
      return async () => expect([await opens(routes[0]), await opens(routes[1])]).toEqual([false, true]);
    };
  },

  async 'members who left, joined again or changed role, unknown to the owner’s phone'() {
    const { owner, member: left, horseId } = await ownerAndMember();
    const [lowered, rejoined, onFoal] = await Promise.all([1, 2, 3].map(() => server.signUp()));
    const members = [];
    for (const each of [left, lowered, rejoined]) members.push(await share(owner, each, horseId, 'partner'));
    return async () => {
      const foal = await owner.create('horses', { ...HORSE, name: 'Foal' });
      members.push(await share(owner, onFoal, foal.id, 'partner'));
      const stale = await startHeadlessApp(server, { as: owner });
      await stale.sync();
      stale.setOnline(false);
      const routes = members.map(({ id }) => `/api/horse-members/${id}`);
      await left.delete(routes[0]);
      await owner.patch(routes[1], { role: 'viewer' });
      await owner.delete(routes[2]);
      await share(owner, rejoined, horseId, 'carer');
      await owner.patch(routes[3], { role: 'viewer' });
      const roles = () => Promise.all([left, lowered, rejoined, onFoal].map(rolesOf));
      return async () => {
        expect(await roles()).toEqual([[], ['viewer'], ['carer'], []]);
        stale.setOnline(true);
        await stale.sync();
        expect([jobsOf(stale), await roles()]).toEqual([[], [[], ['viewer'], ['carer'], ['viewer']]]);
        stale.setOnline(false);
      };
    };
  },

  async 'access that was given again before the backup'() {
    const [rider, friend] = await Promise.all([server.signUp(), server.signUp()]);
    const contact = await addContact(rider, 'Linked twice', friend);
    await calendarOf(rider);
    await rider.delete('/api/me/calendar-link');
    await rider.delete(`/api/contact-links/${contact.id}`);
    const calendar = await calendarOf(rider);
    const { token } = (await rider.post(`/api/emergency-contacts/${contact.id}/invitations`)).body;
    await friend.post(`/api/invitations/${token}/accept`);
    for (const [currentPassword, newPassword] of [
      [PASSWORD, SECOND_PASSWORD],
      [SECOND_PASSWORD, PASSWORD],
    ])
      await rider.post('/api/me/password', { currentPassword, newPassword });
    return async () => async () => {
      expect([await opens(calendar), (await signIn(rider, PASSWORD)).status]).toEqual([true, 200]);
      expect((await rider.get('/api/contact-links')).body.contacts).toHaveLength(1);
    };
  },
};

test('a restore gives back no access that was taken away, and takes away none that was given again', async () => {
  const withdrawals = await Promise.all(Object.values(CASES).map((give) => give()));
  const restore = await backUp(server);
  const checks = await Promise.all(withdrawals.map((withdraw) => withdraw()));
  await writeWithdrawals(server.services);

  await restore({ withFiles: false });
  await server.restart();
  for (const check of checks) await check();

  for (const name of await readdir(folder))
    expect(await readFile(path.join(folder, name), 'utf8')).not.toMatch(/argon2|@|"[0-9a-f]{32}"/);
});

test('a withdrawal waits for a disk that refuses it, and is read after a line that was cut short', async () => {
  const { db } = server.services;
  const [earlier, rider] = await Promise.all([server.signUp(), server.signUp()]);
  await earlier.post('/api/auth/sign-out');
  await writeWithdrawals(server.services);
  await appendFile(path.join(folder, (await readdir(folder)).sort().at(-1)), '\n{"withdrawals":[{"ki');
  const [session] = (await db.query('SELECT * FROM sessions WHERE user_id = $1', [rider.user.id])).rows;

  await rename(folder, `${folder}-away`);
  await writeFile(folder, 'A file in the folder’s place');
  expect((await rider.post('/api/auth/sign-out')).status).toBe(204);
  await expect(writeWithdrawals(server.services)).rejects.toThrow();
  await rm(folder);
  await rename(`${folder}-away`, folder);
  await writeWithdrawals(server.services);

  await db.query('INSERT INTO sessions VALUES ($1, $2, $3)', Object.values(session));
  await repeatWithdrawals(server.services);
  expect(await opens('/api/me', rider)).toBe(false);
});

test('every table of tokens notes its withdrawals', async () => {
  const { rows } = await server.services.db.query(
    `SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name LIKE 'token%'
     EXCEPT SELECT event_object_table FROM information_schema.triggers WHERE action_statement LIKE '%note_withdrawal%'`,
  );
  expect(rows).toEqual([]);
});
