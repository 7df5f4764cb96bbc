import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { afterAll, expect, test, vi } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { waitingSuggestions } from '../../backend/src/models/placeSuggestions';
import {
  approveSuggestion,
  dismissSuggestion,
  removePlace,
  undoDecision,
} from '../../backend/src/places/review';
import { startHeadlessApp } from '../support/headlessApp';
import { moderatorOf } from '../support/moderator';
import { scratchFiles } from '../support/scratchFiles';
import { PASSWORD, startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { db } = server.services;
const rider = await server.signUp();
const write = scratchFiles();
const importList = (rows: object[]) => importFile(db, write('list.csv', Papa.unparse(rows)));
const listed = async (query) =>
  (await server.guest.get(`/api/places?${new URLSearchParams(query)}`)).body.items;
const reviewIdOf = async ({ id }) => (await waitingSuggestions(db)).find((each) => each.id === id).reviewId;
const suggest = async (fields: object, as = rider) =>
  reviewIdOf(await as.create('place-suggestions', fields));

const LANNION = { lat: 48.7326, lng: -3.4566 };
const FARRIER = { kind: 'new', category: 'farrier', name: 'Sample forge', town: 'lannion', rangeKm: 40 };

test('a travelling farrier is listed once approved, at their town and as far as they go, and outlives the account', async () => {
  const author = await server.signUp();
  const reviewId = await suggest({ ...FARRIER, lat: 48.7, lng: -3.5, note: 'Very\u009b2J good' }, author);
  const farriersFrom = (northKm: number) =>
    listed({ category: 'farrier', radius: 25_000, lat: LANNION.lat + northKm / 111.2, lng: LANNION.lng });
  expect(await farriersFrom(0)).toEqual([]);

  const moderate = moderatorOf(server);
  expect(await moderate()).toMatch(
    new RegExp(
      `new place ${reviewId}\n.*\n  adds farrier . Sample forge . Lannion . travels 40 km.*\n  note: Very 2J good`,
    ),
  );
  await moderate('approve', reviewId);
  await expect(approveSuggestion(db, reviewId)).rejects.toThrow('No suggestion');
  expect((await author.get('/api/place-suggestions')).body.items).toMatchObject([{ outcome: 'approved' }]);
  expect((await author.delete('/api/me', { password: PASSWORD })).status).toBe(204);

  expect(await farriersFrom(0)).toMatchObject([
    {
      town: 'Lannion',
      address: null,
      townOnly: true,
      rangeKm: 40,
      source: 'Licol riders',
      distanceM: expect.closeTo(0, -3),
    },
  ]);
  expect([(await farriersFrom(35)).length, (await farriersFrom(45)).length]).toEqual([1, 0]);
});

test.each([
  [{ ...FARRIER, address: '3 rue des Prés' }, 'address'],
  [{ ...FARRIER, town: null }, 'town'],
  [{ ...FARRIER, rangeKm: 900 }, 'rangeKm'],
  [{ ...FARRIER, category: 'stable' }, 'lat'],
  [{ kind: 'closed', category: 'vet' }, 'placeId'],
])('%j is refused for its %s', async (fields, field) => {
  const { status, body } = await rider.put(`/api/place-suggestions/${randomUUID()}`, fields);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('nothing is approved unread, and the operator can name a town that the server knows', async () => {
  const made = await rider.create('place-suggestions', { ...FARRIER, category: 'dentist' });
  const read = await reviewIdOf(made);
  await rider.patch(`/api/place-suggestions/${made.id}`, { town: 'Zzq' });
  await expect(approveSuggestion(db, read)).rejects.toThrow('edited or withdrawn');
  await expect(approveSuggestion(db, await reviewIdOf(made))).rejects.toThrow('No town "Zzq"');
  await approveSuggestion(db, await reviewIdOf(made), '22300');
  expect(await listed({ category: 'dentist', ...LANNION })).toMatchObject([{ town: 'Lannion' }]);

  await rider.patch(`/api/place-suggestions/${made.id}`, { name: 'Sample spam' });
  expect(await dismissSuggestion(db, await reviewIdOf(made))).toBe(true);
  expect(await listed({ category: 'dentist', ...LANNION })).toMatchObject([{ name: 'Sample forge' }]);
});

test('corrections and closures outlast an import, even under new ids, reach the phone’s copy and can be undone', async () => {
  const VETS = { category: 'vet', lat: 45, lng: 1, radius: 25_000 } as const;
  const rows = (prefix: string) =>
    ['du Val', 'du Gué', 'du Pont'].map((name, index) => ({
      ...{
        source_id: `${prefix}/${index}`,
        category: 'vet',
        name: `Clinique ${name}`,
        lat: 45 + index / 100,
        lng: 1,
      },
      ...{ phone: `02 61 91 00 0${index}`, address: '3 rue des Prés, Villechêne' },
    }));
  await importList(rows('a'));
  const { mapLookup } = (await startHeadlessApp(server, { as: rider })).stores;
  async function expectOnPhone(count: number) {
    await mapLookup.server.near(VETS);
    await vi.waitFor(
      async () => expect((await mapLookup.phone.near(VETS)).items).toHaveLength(count),
      20_000,
    );
  }
  await expectOnPhone(3);

  const closure = await suggest({ kind: 'closed', category: 'vet', placeId: 'a/1' });
  await approveSuggestion(db, closure);
  await removePlace(db, 'a/2');
  const report = { kind: 'wrong', category: 'vet', placeId: 'a/0', name: 'Clinique du Val' };
  await expect(approveSuggestion(db, await suggest(report))).rejects.toThrow('changes nothing');
  await approveSuggestion(db, await suggest({ ...report, phone: '02 61 91 00 09', removes: ['address'] }));
  await expectOnPhone(1);

  for (const prefix of ['a', 'b']) {
    await importList(rows(prefix));
    expect(await listed(VETS)).toMatchObject([
      { sourceId: `${prefix}/0`, name: 'Clinique du Val', phone: '02 61 91 00 09', address: null },
    ]);
  }
  await undoDecision(db, closure);
  expect((await listed(VETS)).map(({ sourceId }) => sourceId)).toEqual(['b/0', 'b/1']);
});
