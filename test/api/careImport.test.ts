import { afterAll, expect, test } from 'vitest';
import { careLines, sampleSheet, SHEET_CASES, SHEET_HORSES } from '../support/careSheets';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const SHEET = 'cheval;type;date;coût\nComète;maréchal;03/04/2026;85,50\nComète;véto;05/04/2026;\n';

async function owner(profile = {}) {
  const rider = await server.signUp(profile);
  const horse = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  return {
    ...rider,
    horse,
    send: (body?: string | Buffer, query = '') =>
      rider.post(`/api/care-events/import${query}`, body, { 'Content-Type': 'text/csv' }),
    events: async () =>
      (await rider.get('/api/care-events')).body.items.toSorted((a, b) => a.type.localeCompare(b.type)),
  };
}

test('two imports of one file at once store it once, and phones hear of it', async () => {
  const rider = await owner({ language: 'fr' });
  const answers = await Promise.all([rider.send(SHEET), rider.send(SHEET)]);
  expect(answers.map(({ body }) => body)).toEqual(
    expect.arrayContaining([
      { imported: 2, skipped: 0 },
      { imported: 0, skipped: 2 },
    ]),
  );
  expect(await rider.events()).toMatchObject([
    { scheduledAt: '2026-04-03T12:00:00.000Z', cost: '85.50' },
    { cost: null },
  ]);
  expect((await rider.get('/api/sync')).body.records.careEvents).toHaveLength(2);
});

test.each([
  ['', '2026-03-04T11:00:00.000Z'],
  ['?dateOrder=day-first&zone=America/Martinique', '2026-04-03T16:00:00.000Z'],
])('an English account with the query "%s" reads 03/04/2026 as %s', async (query, instant) => {
  const rider = await owner({ language: 'en' });
  await rider.send(SHEET.replace('2026', '2026 12:00'), query);
  expect((await rider.events())[0].scheduledAt).toBe(instant);
});

test('bad rows are named, another account’s horse among them, and nothing is stored', async () => {
  await (await server.signUp()).create('horses', { name: 'Tornado', sex: 'gelding' });
  const rider = await owner();
  const { status, body } = await rider.send(`${SHEET}Tornado;véto;06/04/2026;\nComète;véto;31/04/2026;`);
  expect(status).toBe(422);
  expect(body.error.fields).toEqual({
    'rows.4': expect.stringContaining('Tornado'),
    'rows.5': expect.stringContaining('31/04/2026'),
  });
  expect(await rider.events()).toEqual([]);
});

test('what is no care sheet is refused', async () => {
  const rider = await owner();
  const answers = await Promise.all([
    rider.send(Buffer.from('PK\x03\x04')),
    rider.send(),
    rider.send('horse,type,date,notes\nComète,vet,2026-01-01,a\0b'),
    rider.send(SHEET, '?zone=Nowhere'),
    server.guest.post('/api/care-events/import', SHEET),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([422, 422, 422, 422, 401]);
  expect(answers[0].body.error.message).toContain('.xlsx');
});

test.each(SHEET_CASES)('%s gives its right result, also when sent twice', async (files, care) => {
  const rider = await owner({ language: 'fr' });
  const horses = [rider.horse];
  for (const name of SHEET_HORSES.slice(1))
    horses.push(await rider.create('horses', { name, sex: 'gelding' }));
  for (const file of [...files, ...files]) expect((await rider.send(sampleSheet(file))).status).toBe(200);
  expect(careLines(await rider.events(), horses)).toEqual(care);
});

test('an unknown word is other care under its title, and a row finds its event however that was edited', async () => {
  const rider = await owner({ language: 'fr' });
  const sheet = 'Cheval;Soin;Date;Prix;Notes\nComète;Bemer;mars 2026;40;Dos';
  expect((await rider.send(sheet)).body).toEqual({ imported: 1, skipped: 0, daysAssumed: 1 });
  const [event] = await rider.events();
  expect(event).toMatchObject({ type: 'other', title: 'Bemer' });

  const edits = { type: 'osteopath', scheduledAt: '2025-11-02T12:00:00.000Z', cost: '45.00', notes: null };
  await rider.patch(`/api/care-events/${event.id}`, edits);
  expect((await rider.send(sheet)).body).toEqual({ imported: 0, skipped: 1 });
  expect(await rider.events()).toMatchObject([edits]);
});

test('the answer tells of a column and a cost that were not taken', async () => {
  const rider = await owner({ language: 'fr' });
  await rider.send('Cheval;Soin;Date;Prix\nComète;parage;15/04/2026;45');
  const { body } = await rider.send('Cheval;Soin;Date;Prix;Facture\nComète;parage;15/04/2026;50;F-12');
  expect(body).toEqual({ imported: 0, skipped: 1, otherCosts: 1, unreadColumns: ['Facture'] });
});

test('an import is undone whole, and can then be made again', async () => {
  const rider = await owner({ language: 'fr' });
  await rider.create('care-events', {
    horseId: rider.horse.id,
    type: 'vet',
    scheduledAt: '2026-04-15T08:00Z',
  });
  const sheet =
    'Cheval;Soin;Date;Prix;Praticien\nComète;véto;15/04/2026;90;Dr Exemple\nComète;foin;16/04/2026;60';
  const count = async (path) => (await rider.get(`/api/${path}`)).body.items.length;
  expect((await rider.send(sheet)).body).toEqual({ imported: 1, skipped: 1, completed: 1 });
  expect(await rider.events()).toMatchObject([{ status: 'done', cost: '90.00' }]);

  const [{ id }] = (await rider.get('/api/imports')).body.items;
  for (let time = 0; time < 2; time++) expect((await rider.post(`/api/imports/${id}/undo`)).status).toBe(204);
  expect(await rider.events()).toMatchObject([{ status: 'planned', cost: null, practitionerName: null }]);
  expect([await count('expenses'), await count('practitioners')]).toEqual([0, 0]);
  expect((await rider.send(sheet)).body).toEqual({ imported: 1, skipped: 1, completed: 1 });
});

test('a paper outlives its event, but not its horse', async () => {
  const rider = await owner();
  await rider.send(SHEET);
  const [event] = await rider.events();
  await rider.create('papers', {
    horseId: rider.horse.id,
    careEventId: event.id,
    mediaId: event.id,
    format: 'pdf',
  });
  await rider.delete(`/api/care-events/${event.id}`);
  expect((await rider.get('/api/papers')).body.items).toMatchObject([{ careEventId: null }]);
  await rider.delete(`/api/horses/${rider.horse.id}`);
  expect((await rider.get('/api/papers')).body.items).toEqual([]);
});
