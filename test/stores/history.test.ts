import { afterAll, expect, test } from 'vitest';
import { bringHorseBack, deleteHorse } from '../../client/stores/care/horses';
import { addExpense, changeExpense } from '../../client/stores/history/expenses';
import { listsOf } from '../../client/stores/history/exports';
import { previewImport, saveImport, undoImport } from '../../client/stores/history/imports';
import { addJournalPhoto, setEpisodeOf } from '../../client/stores/history/journal';
import { costsByYear } from '../../domain/history/costs';
import { expenseFormSchema } from '../../domain/history/expense';
import { readWorkbook } from '../../domain/history/import/workbook';
import { careLines, sampleSheet, SHEET_CASES, SHEET_HORSES } from '../support/careSheets';
import { startHeadlessApp } from '../support/headlessApp';
import { samplePhoto } from '../support/rides';
import { startTestServer } from '../support/server';

const NOW = '2027-01-08T09:00Z';
const startedAt = Date.now();
const server = await startTestServer({ clock: { now: () => Date.parse(NOW) + Date.now() - startedAt } });
afterAll(() => server.close());

async function phonesOfOneOwner(count: number) {
  const rider = await server.signUp();
  for (const name of SHEET_HORSES) await rider.create('horses', { name, sex: 'mare' });
  const phones = await Promise.all(
    Array.from({ length: count }, () => startHeadlessApp(server, { as: rider, now: NOW })),
  );
  async function syncAll() {
    for (const phone of phones) phone.setOnline(true);
    for (const phone of [...phones, ...phones]) await phone.sync();
    for (const phone of phones) expect(phone.stores.outbox.state.getState().jobs).toEqual([]);
    for (const phone of phones) phone.setOnline(false);
  }
  await syncAll();
  return {
    rider,
    phones,
    syncAll,
    horseId: phones[0].stores.records.where('horses', 'name', 'Comète')[0].id,
  };
}

async function importFile({ stores }, file: string | Buffer, answers = {}) {
  const sheets = await readWorkbook(Buffer.from(file));
  const plan = await previewImport(stores, sheets, {
    language: 'fr',
    answers: new Map(Object.entries(answers)),
  });
  await saveImport(stores, plan, 'sample.csv');
  return plan;
}

const countsOn = ({ stores }, ...names) => names.map((name) => stores.records.list(name).length);

test.each(SHEET_CASES)('%s gives its right result with no signal, and syncs', async (files, care) => {
  const { phones, syncAll } = await phonesOfOneOwner(1);
  for (const file of files) expect((await importFile(phones[0], sampleSheet(file))).questions).toEqual([]);
  await syncAll();
  const { records } = phones[0].stores;
  expect(careLines(records.list('careEvents'), records.list('horses'))).toEqual(care);
});

const SHEET = `Cheval;Soin;Date;Prix;Praticien;Poids
Tornado;parage;13/01/2026;45;Paul Exemple;480
Tornado;parage;13/01/2026;45;Paul Exemple
Comète;pension;14/01/2026;320`;
const NEW_HORSE = { 'horse tornado': 'gelding' };
const ADDED_TO = ['horses', 'practitioners', 'careEvents', 'expenses', 'measurements'];

test('two offline phones that import one file add everything once, and either can undo it', async () => {
  const { phones, syncAll } = await phonesOfOneOwner(2);
  for (const phone of phones) await importFile(phone, SHEET, NEW_HORSE);
  await syncAll();
  for (const phone of phones) expect(countsOn(phone, 'imports', ...ADDED_TO)).toEqual([1, 4, 1, 2, 1, 1]);

  const { stores } = phones[1];
  await undoImport(stores, stores.records.list('imports')[0].id);
  await syncAll();
  expect(countsOn(phones[0], ...ADDED_TO)).toEqual([3, 0, 0, 0, 0]);
  await importFile(phones[0], SHEET, NEW_HORSE);
  await syncAll();
  expect(countsOn(phones[1], ...ADDED_TO)).toEqual([4, 1, 2, 1, 1]);
});

test('a later import on an offline phone does not replace what the owner has corrected since', async () => {
  const { phones, syncAll } = await phonesOfOneOwner(2);
  const { records } = phones[0].stores;
  await importFile(phones[0], sampleSheet('heading-nom.csv'));
  await records.update('careEvents', records.list('careEvents')[0].id, { cost: '54.00' });
  await importFile(phones[1], sampleSheet('heading-nom.csv'));
  await syncAll();
  expect(phones[1].stores.records.list('careEvents')).toMatchObject([{ cost: '54.00' }]);
});

test('undoing keeps a new horse that has since been given something else', async () => {
  const [phone] = (await phonesOfOneOwner(1)).phones;
  const { id, newHorses } = await importFile(phone, SHEET, NEW_HORSE);
  await phone.stores.records.create('journalEntries', {
    horseId: newHorses[0].id,
    notedAt: NOW,
    notes: 'Calme',
  });
  await undoImport(phone.stores, id);
  expect(countsOn(phone, 'journalEntries', ...ADDED_TO)).toEqual([1, 4, 0, 0, 0, 0]);
});

test('the board counts once when two phones are offline over the first of the month, and both raise it', async () => {
  const { phones, syncAll, horseId } = await phonesOfOneOwner(2);
  const form = expenseFormSchema.parse({
    horseIds: [horseId],
    category: 'board',
    amount: 320,
    day: '2027-01-01',
    repeat: 'monthly',
  });
  await phones[0].stores.records.save((batch) => addExpense(batch, phones[0].stores.records, form));
  await syncAll();
  const raise = { amount: '340.00', changeFrom: '2027-02-01' };
  for (const { records } of phones.map(({ stores }) => stores))
    await records.save((batch) =>
      changeExpense(batch, records, records.list('expenses')[0], { ...form, ...raise }, raise),
    );
  await syncAll();
  for (const { stores } of phones) {
    const spending = { ...listsOf(stores.records, ['horses', 'expenses']), careOf: () => [] };
    expect(costsByYear(spending, '2027-02-02', 'Europe/Paris').get('2027').total).toBe(66_000);
  }
});

test.for([
  ['from a day, earlier payments keep their horse and price', '2027-02-10', [26_000, 6000]],
  ['as a correction, every payment follows', null, [18_000, 18_000]],
] as const)('when two phones add a horse to the hay %s', async ([, changeFrom, cents]) => {
  const { phones, syncAll } = await phonesOfOneOwner(2);
  const horseIds = phones[0].stores.records
    .list('horses')
    .slice(0, 2)
    .map(({ id }) => id);
  const hay = {
    horseIds: [horseIds[0]],
    category: 'feed',
    amount: 100,
    day: '2027-01-01',
    repeat: 'monthly',
  };
  const form = expenseFormSchema.parse(hay);
  await phones[0].stores.records.save((batch) => addExpense(batch, phones[0].stores.records, form));
  await syncAll();
  const edited = { horseIds, amount: '120.00', changeFrom };
  for (const { records } of phones.map(({ stores }) => stores))
    await records.save((batch) =>
      changeExpense(batch, records, records.list('expenses')[0], { ...form, ...edited }, edited),
    );
  await syncAll();
  for (const { stores } of phones) {
    const spending = { ...listsOf(stores.records, ['horses', 'expenses']), careOf: () => [] };
    const { byHorse } = costsByYear(spending, '2027-03-02', 'Europe/Paris').get('2027');
    expect(horseIds.map((id) => byHorse.get(id))).toEqual(cents);
  }
});

test('a horse that two phones bring back bears none of the hay of its months away', async () => {
  const { phones, syncAll } = await phonesOfOneOwner(2);
  const { records } = phones[0].stores;
  const sharedBy = records
    .list('horses')
    .slice(0, 2)
    .map(({ id }) => id);
  await records.create('expenses', {
    sharedBy,
    category: 'feed',
    amount: '100',
    day: '2026-09-01',
    repeat: 'monthly',
  });
  await records.update('horses', sharedBy[0], { archiveReason: 'other', archivedOn: '2026-10-15' });
  await syncAll();
  for (const { stores } of phones)
    await stores.records.save((batch) =>
      bringHorseBack(batch, stores, stores.records.get('horses', sharedBy[0]), { wasAway: true }),
    );
  await syncAll();
  const years = costsByYear(
    { ...listsOf(records, ['horses', 'expenses']), careOf: () => [] },
    '2027-02-02',
    'Europe/Paris',
  );
  expect(['2026', '2027'].map((year) => sharedBy.map((id) => years.get(year).byHorse.get(id)))).toEqual([
    [10_000, 30_000],
    [5000, 15_000],
  ]);
});

test.each(['on a phone with no signal', 'over the API'])(
  'a horse that is deleted %s leaves the others’ past costs as they were',
  async (how) => {
    const { rider, phones, syncAll } = await phonesOfOneOwner(2);
    const { records } = phones[0].stores;
    const sharedBy = records
      .list('horses')
      .map(({ id }) => id)
      .sort();
    const hay = { category: 'feed', amount: '100', day: '2020-11-01', repeat: 'monthly' } as const;
    await records.create('expenses', { ...hay, sharedBy });
    await records.create('expenses', { ...hay, amount: '30', repeat: null });
    await syncAll();
    const costs = ({ stores }, year: string) => {
      const spending = { ...listsOf(stores.records, ['horses', 'expenses']), careOf: () => [] };
      const { byHorse } = costsByYear(spending, '2099-12-31', 'Europe/Paris').get(year);
      return [null, ...sharedBy.slice(1)].map((id) => byHorse.get(id));
    };
    expect(costs(phones[0], '2020')).toEqual([undefined, 7666, 7666]);

    if (how === 'over the API') await rider.delete(`/api/horses/${sharedBy[0]}`);
    else {
      await records.save((batch) => deleteHorse(batch, phones[0].stores, sharedBy[0]));
      expect(costs(phones[0], '2020')).toEqual([7668, 7666, 7666]);
    }
    await syncAll();
    for (const phone of phones)
      expect([costs(phone, '2020'), costs(phone, '2099')]).toEqual([
        [7668, 7666, 7666],
        [undefined, 60_000, 60_000],
      ]);
  },
);

test('undoing an import keeps a horse that has come to share an expense', async () => {
  const { phones, horseId } = await phonesOfOneOwner(1);
  const { id, newHorses } = await importFile(phones[0], SHEET, NEW_HORSE);
  const hay = { sharedBy: [horseId, newHorses[0].id], category: 'feed', amount: '90', day: '2027-01-01' };
  await phones[0].stores.records.create('expenses', hay as any);
  await undoImport(phones[0].stores, id);
  expect(countsOn(phones[0], ...ADDED_TO)).toEqual([4, 0, 0, 1, 0]);
});

test('a photo joins the one open episode, and deleting the episode keeps what it gathered', async () => {
  const { phones, syncAll, horseId } = await phonesOfOneOwner(2);
  const { records } = phones[0].stores;
  const eventId = await records.create('careEvents', {
    horseId,
    type: 'vet',
    status: 'done',
    scheduledAt: NOW,
  });
  const episodeId = await records.create('episodes', { horseId, title: 'Abscess', startedOn: '2027-01-07' });
  await records.save((batch) => setEpisodeOf(batch, records, [eventId], episodeId));
  const photo = await samplePhoto();
  await addJournalPhoto(phones[0].stores, { size: photo.length, bytes: async () => photo }, horseId);
  await syncAll();

  const other = phones[1].stores;
  const gathered = () => [...other.records.list('journalEntries'), ...other.records.list('careEvents')];
  expect(gathered()).toMatchObject([{ episodeId }, { episodeId }]);
  await records.remove('episodes', episodeId);
  await syncAll();
  expect(gathered()).toMatchObject([{ episodeId: null }, { episodeId: null }]);
});
