import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toPosition } from '@licol/domain/common/geo';
import { countBy, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { removeAnyRide } from '../../backend/src/models/rides';
import { moderatorOf } from '../support/moderator';
import { comment, pathFrom, publishRide } from '../support/rides';
import { PASSWORD, startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const [owner, author, stranger] = await Promise.all(range(3).map(() => server.signUp()));

const read = async (url: string, viewer = server.guest) => (await viewer.get(url)).body;

const moderate = moderatorOf(server);

test('counts stay right under concurrent and repeated requests, and when an account goes', async () => {
  const { id } = await publishRide(owner);
  const url = `/api/rides/${id}`;
  const fans = await Promise.all(range(5).map(() => server.signUp()));
  const answers = await Promise.all(
    fans.flatMap((fan) => {
      const commentId = randomUUID();
      return range(4).flatMap(() => [fan.put(`${url}/like`), comment(fan, id, 'Superb trail', commentId)]);
    }),
  );
  expect(answers.every(({ status }) => status === 200)).toBe(true);
  expect(await read(url, fans[0])).toMatchObject({ likeCount: 5, commentCount: 5, liked: true });

  await Promise.all(range(4).map(() => fans[0].delete(`${url}/like`)));
  await fans[1].delete('/api/me', { password: PASSWORD });
  expect(await read(url, fans[0])).toMatchObject({ likeCount: 3, commentCount: 4, liked: false });
});

test('its author or the owner of the ride removes a comment, and it stays removed', async () => {
  const { id } = await publishRide(owner);
  const url = `/api/rides/${id}/comments`;
  const first = (await comment(author, id, 'First')).body;
  const second = (await comment(author, id, 'Second')).body;
  expect((await stranger.delete(`${url}/${first.id}`)).status).toBe(403);
  await author.delete(`${url}/${first.id}`);
  await owner.delete(`${url}/${second.id}`);
  await owner.delete(`${url}/${second.id}`);
  await comment(author, id, 'Second', second.id);
  expect((await read(url)).items).toMatchObject(
    [second, first].map((each) => ({ id: each.id, body: null, deleted: true })),
  );
  expect((await read(`/api/rides/${id}`)).commentCount).toBe(0);
  for (const body of [' ', 'x'.repeat(501)]) expect((await comment(author, id, body)).status).toBe(422);
});

test('a ride takes 100 photos, however many arrive at once', async () => {
  const { id } = await publishRide(owner);
  const photo = { mediaId: randomUUID(), takenAt: '2026-06-01T08:00:00Z' };
  const answers = await Promise.all(
    range(103).map(() => owner.put(`/api/rides/${id}/photos/${randomUUID()}`, photo)),
  );
  expect(countBy(answers, ({ status }) => status)).toEqual({ 200: 100, 409: 3 });
});

test('comments come in pages', async () => {
  const { id } = await publishRide(owner);
  await Promise.all(range(55).map((index) => comment(author, id, `Number ${index}`)));
  const first = await read(`/api/rides/${id}/comments`);
  const second = await read(`/api/rides/${id}/comments?cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map(({ body }) => body)).size).toBe(55);
  expect(second.nextCursor).toBeNull();
});

test('a block hides each rider from the other until it is lifted', async () => {
  const [blocker, pest] = await Promise.all([server.signUp(), server.signUp()]);
  const [mine, theirs, neutral] = await Promise.all(
    [blocker, pest, owner].map((rider) => publishRide(rider)),
  );
  await comment(pest, neutral.id, 'Buy hay');
  await blocker.put(`/api/blocks/${pest.user.id}`);

  expect((await read('/api/rides', blocker)).items.map(({ id }) => id)).not.toContain(theirs.id);
  expect((await read(`/api/rides/${neutral.id}/comments`, blocker)).items).toEqual([]);
  expect((await comment(pest, mine.id, 'Buy hay')).status).toBe(404);
  expect((await read('/api/blocks', blocker)).items).toEqual([
    { id: pest.user.id, displayName: 'Sample rider' },
  ]);
  await blocker.delete(`/api/blocks/${pest.user.id}`);
  expect((await read(`/api/rides/${theirs.id}`, blocker)).id).toBe(theirs.id);
});

test.each(['owner', 'commenter'])(
  'when the %s blocks the other, the owner can still delete the comment',
  async (who) => {
    const [host, pest] = await Promise.all([server.signUp(), server.signUp()]);
    const { id } = await publishRide(host);
    const spam = (await comment(pest, id, 'Buy hay')).body;
    await (who === 'owner'
      ? host.put(`/api/blocks/${pest.user.id}`)
      : pest.put(`/api/blocks/${host.user.id}`));
    expect((await read(`/api/rides/${id}/comments`, host)).items).toMatchObject([{ body: 'Buy hay' }]);
    await host.delete(`/api/rides/${id}/comments/${spam.id}`);
    expect((await read(`/api/rides/${id}/comments`)).items).toMatchObject([{ deleted: true }]);
  },
);

test('the operator lists reports and removes what they name', async () => {
  const ride = await publishRide(owner);
  const spam = (await comment(author, ride.id, 'Buy\u001b[2J hay')).body;
  const report = (body: object) => stranger.post(`/api/rides/${ride.id}/reports`, body);
  await Promise.all([
    report({ commentId: spam.id, reason: 'spam' }),
    report({ commentId: spam.id, reason: 'spam' }),
  ]);
  await report({ reason: 'dangerous' });

  const listing = await moderate();
  expect(listing).toContain(`comment ${spam.id}`);
  expect(listing).toContain('reports: 1 (spam)\n  Buy [2J hay');
  await moderate('remove', spam.id);
  expect((await read(`/api/rides/${ride.id}/comments`)).items).toMatchObject([{ deleted: true }]);
  await moderate('remove', ride.id);
  expect((await server.guest.get(`/api/rides/${ride.id}`)).status).toBe(404);
});

test('a trail file under a new name gives no double, and no ride that the operator removed', async () => {
  const coordinates = pathFrom({ lat: 10, lng: 10 }, [0, 0], [4000, 0]).map(toPosition);
  const features = [1, 2].map((number) => ({
    geometry: { type: 'LineString', coordinates },
    properties: { nom_itineraire: `Sample trail ${number}`, producteur: 'Sample park', id_local: number },
  }));
  async function importAs(name: string) {
    const file = path.join(server.services.settings.STORAGE_DIR, name);
    await writeFile(file, JSON.stringify({ features }));
    await importFile(server.services.db, file);
    return (await read('/api/rides?lat=10&lng=10&radius=1000')).items.map(({ id }) => id);
  }
  const [removed, kept] = await importAs('trails.geojson');
  await removeAnyRide(server.services.db, removed);
  expect(await importAs('copy.json')).toEqual([kept]);
});
