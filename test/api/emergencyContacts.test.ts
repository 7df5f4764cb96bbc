import { randomUUID } from 'node:crypto';
import { DAY } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { addContact, movableClock, riderWithContact } from '../support/safety';
import { startTestServer } from '../support/server';

const clock = movableClock();
const server = await startTestServer({ clock });
afterAll(() => server.close());

const putContact = (rider, fields) =>
  rider.put(`/api/emergency-contacts/${randomUUID()}`, { name: 'Alex', ...fields });
const linksOf = async (account) => (await account.get('/api/contact-links')).body;
const invite = async (rider, contact) =>
  (await rider.post(`/api/emergency-contacts/${contact.id}/invitations`)).body;

test('a number is stored as E.164, and one that cannot be called is refused', async () => {
  const rider = await server.signUp();
  expect((await putContact(rider, { phoneE164: '06 12 34 56 78' })).body.phoneE164).toBe('+33612345678');
  const refused = await putContact(rider, { phoneE164: '06 12 34' });
  expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([422, ['phoneE164']]);
});

test('of twelve contacts added at once, five are kept', async () => {
  const rider = await server.signUp();
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => putContact(rider, { phoneE164: '0612345678' })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(200), ...Array(7).fill(409)]);
  expect((await rider.get('/api/emergency-contacts')).body.items).toHaveLength(5);
});

test('only accepting an invitation links an account, and only once', async () => {
  const [rider, friend, other] = await Promise.all(
    ['Camille', 'Alex', 'Sam'].map((displayName) => server.signUp({ displayName })),
  );
  const { body: contact } = await putContact(rider, {
    phoneE164: '0612345678',
    linkedUserId: friend.user.id,
  });
  expect((await linksOf(rider)).contacts).toEqual([]);
  expect((await other.post(`/api/emergency-contacts/${contact.id}/invitations`)).status).toBe(404);

  const { token, url } = await invite(rider, contact);
  expect(url).toBe(`${server.url}/invite#${token}`);
  expect((await server.guest.get(`/api/invitations/${token}`)).body).toEqual({ riderName: 'Camille' });
  const accept = async (account) => (await account.post(`/api/invitations/${token}/accept`)).status;
  expect([
    await accept(server.guest),
    await accept(rider),
    await accept(friend),
    await accept(other),
  ]).toEqual([401, 409, 204, 404]);

  const link = { contactId: contact.id, linkedUserId: friend.user.id };
  expect(await linksOf(rider)).toEqual({
    contacts: [{ ...link, displayName: 'Alex' }],
    riders: [],
    sendsEmail: false,
  });
  expect((await linksOf(friend)).riders).toEqual([{ ...link, displayName: 'Camille' }]);
});

test.each(['rider', 'friend'])('the %s can undo a link, and a stranger cannot', async (who) => {
  const pair = await riderWithContact(server);
  expect((await pair.rider.get('/api/emergency-contacts')).body.items).toMatchObject([
    { userId: pair.rider.user.id, linkedUserId: pair.friend.user.id },
  ]);
  const route = `/api/contact-links/${pair.contact.id}`;
  expect((await (await server.signUp()).delete(route)).status).toBe(404);
  expect((await pair[who].delete(route)).status).toBe(204);
  expect((await linksOf(pair.rider)).contacts).toEqual([]);
});

test('an invitation lasts a week', async () => {
  const rider = await server.signUp();
  const { token } = await invite(rider, await addContact(rider, 'Alex'));
  clock.advance(7 * DAY);
  expect((await (await server.signUp()).post(`/api/invitations/${token}/accept`)).status).toBe(404);
});
