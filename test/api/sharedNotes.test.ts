import { randomUUID } from 'node:crypto';
import { addToDay, DAY, dayOf } from '@licol/domain/common/time';
import { MAX_SHARED_BY_ONE_RIDER, SHARED_FOR_DAYS } from '@licol/domain/map/pathNote';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { offset } from '../../dev/standIns/routeReplay';
import { moderatorOf } from '../support/moderator';
import { movableClock } from '../support/safety';
import { PASSWORD, startTestServer } from '../support/server';

const clock = movableClock();
const server = await startTestServer({ clock });
afterAll(() => server.close());
const [author, ...others] = await Promise.all(range(4).map(() => server.signUp()));

const moderate = moderatorOf(server);
const today = (days = 0) => addToDay(dayOf(clock.now(), 'UTC'), { days });
const vote = (rider, noteId: string, verdict: string, day = today()) =>
  rider.create('note-votes', { noteId, verdict, day });

let sites = 0;
function site() {
  const at = { lat: 48, lng: sites++ };
  return {
    at,
    note: (fields = {}, rider = author) =>
      rider.create('path-notes', { ...at, kind: 'mud', seenOn: today(), shared: true, ...fields }),
    shown: async (viewer = server.guest, more = '') =>
      (await viewer.get(`/api/shared-notes?lat=${at.lat}&lng=${at.lng}${more}`)).body.items,
  };
}

test('a note is private until it is shared, and then tells nobody whose it is', async () => {
  const { at, note, shown } = site();
  const rider = await server.signUp();
  const { id } = await note({ kind: 'tree', text: '<b>Oak</b>', shared: undefined }, rider);
  expect(await shown(rider)).toEqual([]);

  await rider.patch(`/api/path-notes/${id}`, { shared: true });
  const [seen] = await shown(others[0]);
  expect(seen).toEqual({
    ...at,
    id: expect.not.stringMatching(id),
    ownId: null,
    kind: 'tree',
    text: '<b>Oak</b>',
    weekdays: [],
    firstDay: null,
    lastDay: null,
    seenOn: today(),
    shownUntil: today(SHARED_FOR_DAYS.tree),
    confirmations: 0,
    goneVotes: 0,
  });
  expect(await shown()).toEqual([seen]);
  expect(await shown(rider)).toEqual([{ ...seen, ownId: id }]);
  for (const known of [id, seen.id])
    expect((await others[0].patch(`/api/path-notes/${known}`, { text: 'Mine' })).status).toBe(404);

  await rider.patch(`/api/path-notes/${id}`, { shared: false });
  expect(await shown()).toEqual([]);
  await rider.patch(`/api/path-notes/${id}`, { shared: true });
  await rider.delete('/api/me', { password: PASSWORD });
  expect(await shown()).toEqual([]);
});

test('notes come nearest first, within the radius, and no one rider crowds out the others', async () => {
  const { at, note, shown } = site();
  for (const step of range(MAX_SHARED_BY_ONE_RIDER + 1)) await note(offset(at, step, 0));
  await note({ kind: 'parking', ...offset(at, 0, 1100) }, others[0]);
  await note({ kind: 'water', ...offset(at, 0, -900) }, others[0]);
  const kinds = async (more = '') =>
    (await shown(server.guest, more)).slice(MAX_SHARED_BY_ONE_RIDER - 1).map(({ kind }) => kind);
  expect(await kinds()).toEqual(['mud', 'water', 'parking']);
  expect(await kinds('&radius=1000')).toEqual(['mud', 'water']);
});

test('a note expires, unless someone else has seen the thing since', async () => {
  const { note, shown } = site();
  const seenOn = today(-SHARED_FOR_DAYS.mud);
  await Promise.all([note({ seenOn }), note({ seenOn })]);
  const [confirmed, praisedByItsAuthor] = await shown();
  for (const rider of [others[0], others[0], others[1]]) await vote(rider, confirmed.id, 'there');
  await vote(author, praisedByItsAuthor.id, 'there');

  clock.advance(DAY);
  expect(await shown()).toMatchObject([
    { id: confirmed.id, confirmations: 2, seenOn: today(-1), shownUntil: today(SHARED_FOR_DAYS.mud - 1) },
  ]);
});

test('two riders mark a note gone, and a later sighting brings it back', async () => {
  const { note, shown } = site();
  const own = await note({ seenOn: today(-3) });
  const [{ id }] = await shown();
  for (const rider of [others[0], others[0]]) await vote(rider, id, 'gone', today(-2));
  expect(await shown()).toMatchObject([{ goneVotes: 1 }]);
  await vote(others[1], id, 'gone', today(-1));
  expect(await shown()).toEqual([]);

  await author.patch(`/api/path-notes/${own.id}`, { seenOn: today() });
  expect(await shown()).toMatchObject([{ id, goneVotes: 0 }]);
});

test('three reports hide a note until the operator decides, and its author keeps a removed one', async () => {
  const { note, shown } = site();
  const own = await note({ kind: 'other', text: 'Sample insult' });
  const [{ id }] = await shown();
  for (const rider of [others[0], others[0], others[1]]) await vote(rider, id, 'reported');
  expect(await shown()).toHaveLength(1);
  await vote(others[2], id, 'reported');
  expect(await shown()).toEqual([]);

  expect(await moderate()).toMatch(new RegExp(`note ${id}\n.*reports: 3\n.*Sample insult`));
  await moderate('dismiss', id);
  expect(await shown()).toHaveLength(1);

  await moderate('remove', id);
  const { body } = await author.put(`/api/path-notes/${own.id}`, { ...own, text: 'Sample insult again' });
  expect(body).toMatchObject({ shared: true, text: 'Sample insult again' });
  expect(await shown()).toEqual([]);
});

test.each([
  ['text', { kind: 'other' }],
  ['lastDay', { kind: 'hunting', firstDay: '2026-09-01' }],
  ['seenOn', { seenOn: today(30) }],
])('a note with a wrong %s is refused', async (field, fields) => {
  const note = { ...site().at, kind: 'mud', seenOn: today(), ...fields };
  const { status, body } = await author.put(`/api/path-notes/${randomUUID()}`, note);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('nobody keeps a note up by confirming it in the future', async () => {
  await expect(vote(others[0], randomUUID(), 'there', today(30))).rejects.toThrow('"day"');
});
