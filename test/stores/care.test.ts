import { practitionerFormSchema } from '@licol/domain/care/forms';
import { routineId } from '@licol/domain/care/routine';
import { afterAll, expect, test } from 'vitest';
import { finishVisit, markRoutineDone, markVisitDone } from '../../client/stores/care/markDone';
import { savePractitioner, usualPractitioner } from '../../client/stores/care/practitioners';
import { saveRoutines } from '../../client/stores/care/routines';
import { openYard as openYardOn, TODAY } from '../support/openYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const openYard = (account?) => openYardOn(server, account);

test('the farrier is booked for three horses, two are shod, and the third stays due', async () => {
  const { records, run, book, planned, farrier } = await openYard();
  await book();
  const events = planned();
  const shared = {
    visitId: events[0].visitId,
    practitionerName: 'Yann Morvan',
    reminderMinutes: 60,
    extraReminderMinutes: [1440],
  };
  expect(events).toMatchObject([shared, shared, shared]);
  expect(farrier()).toEqual(['booked', 'booked', 'booked']);

  await run(finishVisit, events, {
    day: TODAY,
    seenIds: [events[0].id, events[1].id],
    isCostShared: true,
    sharedCost: '100.01',
    costs: {},
  });
  expect(farrier()).toEqual(['fine', 'fine', 'overdue']);
  expect(events.map(({ id }) => records.get('careEvents', id).cost).sort()).toEqual(['50.00', '50.01', null]);
});

test('a routine marked done twice in a day is logged once, and Undo or deletion brings its due day back', async () => {
  const { app, records, horseIds, run, farrier } = await openYard();
  const id = routineId(horseIds[0], 'farrier');
  const undo = await records.saveUndoable((batch) => markRoutineDone(batch, app.stores, id));
  expect(farrier('dueOn')[0]).toBe('2027-04-21');
  await undo();
  expect(farrier('dueOn')[0]).toBe('2027-03-07');

  await run(markRoutineDone, id);
  await run(markRoutineDone, id);
  await records.remove('careEvents', farrier('lastDone')[0].id);
  expect(farrier('dueOn')[0]).toBe('2027-03-07');
});

test('a visit marked done ahead of its day counts from today', async () => {
  const { run, book, planned, farrier } = await openYard();
  await book({ day: '2027-03-20' });
  await run(markVisitDone, planned()[0].id);
  expect(farrier('dueOn')).toEqual(['2027-04-21', '2027-04-21', '2027-04-21']);
});

test('one phone moves a visit while another adds a note, and both edits survive', async () => {
  const first = await openYard();
  await first.book();
  await first.app.sync();
  const second = await openYard(first.rider);
  second.app.setOnline(false);
  await second.edit({ notes: 'Bring studs' });
  await first.edit({ day: '2027-03-12' });
  await first.app.sync();
  second.app.setOnline(true);
  await second.app.sync();
  const merged = { scheduledAt: '2027-03-12T14:00:00.000Z', notes: 'Bring studs' };
  expect(second.planned()).toMatchObject([merged, merged, merged]);
});

test('marking a visit done keeps a cost that another phone gave while the form was open', async () => {
  const { records, run, book, planned } = await openYard();
  await book();
  const shown = planned();
  await records.update('careEvents', shown[0].id, { cost: '90' });
  await run(finishVisit, shown, { day: TODAY, seenIds: shown.map(({ id }) => id), costs: {} });
  expect(records.get('careEvents', shown[0].id)).toMatchObject({ status: 'done', cost: '90.00' });
});

test('killed at any step of a save, the app has the whole visit or none of it, and the server gets it once', async () => {
  const outcomes = new Set();
  for (let step = 0, wasKilled = true; wasKilled; step++) {
    const { rider, app, book } = await openYard();
    const { database } = app.devices;
    const { write } = database;
    let stepsLeft = step;
    const survive = () => (stepsLeft-- > 0 ? Promise.resolve() : Promise.reject(new Error('Killed')));
    database.write = (statements) =>
      survive()
        .then(() => write(statements))
        .then(survive);
    const wasAcknowledged = await book({ practitionerName: 'Forge Kerbrat' }).then(
      () => true,
      () => false,
    );
    await app.sync();
    await app.runtime.stop();
    wasKilled = stepsLeft < 0;

    database.write = write;
    await app.reopen();
    const countIn = (events) =>
      events.filter(({ practitionerName }) => practitionerName === 'Forge Kerbrat').length;
    const onPhone = countIn(app.stores.records.list('careEvents'));
    await app.sync();
    expect(countIn((await rider.get('/api/care-events')).body.items)).toBe(onPhone);
    expect(app.stores.outbox.state.getState().jobs).toEqual([]);
    outcomes.add(`${wasAcknowledged ? 'acknowledged' : 'cut short'}: ${onPhone}`);
  }
  expect([...outcomes]).toEqual(['cut short: 0', 'cut short: 3', 'acknowledged: 3']);
});

test('horses join and leave a booked visit', async () => {
  const { horseIds, book, edit, planned, farrier } = await openYard();
  await book({ horseIds: [horseIds[0]] });
  await edit({ horseIds });
  expect(new Set(planned().map(({ visitId }) => visitId))).toEqual(new Set([expect.any(String)]));
  await edit({ horseIds: horseIds.slice(1) });
  expect(farrier()).toEqual(['overdue', 'booked', 'booked']);
});

test('a new name joins the book once, and becomes usual only where there was nobody', async () => {
  const { records, horseIds, book } = await openYard();
  await book({ kind: 'dentist', practitionerName: 'Élise Roux' });
  await book({ kind: 'dentist', practitionerName: 'elise roux' });
  await book({ practitionerName: 'A stand-in' });
  expect(records.list('practitioners')).toHaveLength(4);
  expect(usualPractitioner(records, horseIds[2], 'dentist').name).toBe('Élise Roux');
  expect(usualPractitioner(records, horseIds[2], 'farrier').name).toBe('Yann Morvan');
});

test('a renamed practitioner is renamed on booked visits, and a deleted one leaves the name there', async () => {
  const { app, rider, records, horseIds, book, planned } = await openYard();
  await book();
  const practitioner = usualPractitioner(records, horseIds[0], 'farrier');
  const changes = { name: 'Yann Le Morvan', usualFor: [horseIds[0]] };
  await records.save((batch) =>
    savePractitioner(batch, app.stores, practitionerFormSchema.parse({ ...practitioner, ...changes }), {
      practitioner,
      changes,
    }),
  );
  expect(horseIds.map((id) => usualPractitioner(records, id, 'farrier')?.name)).toEqual([
    'Yann Le Morvan',
    undefined,
    undefined,
  ]);

  await records.remove('practitioners', practitioner.id);
  await app.sync();
  const { body } = await rider.get(`/api/horses/${horseIds[0]}/care-events`);
  expect(body.items.find(({ id }) => id === planned()[0].id)).toMatchObject({
    practitionerId: null,
    practitionerName: 'Yann Le Morvan',
  });
});

test('editing a visit does not put its deleted practitioner back in the book', async () => {
  const { records, book, edit, planned } = await openYard();
  await book();
  await records.remove('practitioners', planned()[0].practitionerId);
  await edit({ notes: 'Bring studs' });
  expect(records.list('practitioners')).toHaveLength(1);
});

test('a horse archived since the booking is not marked done with the others', async () => {
  const { records, horseIds, run, book, planned } = await openYard();
  await book();
  await records.update('horses', horseIds[2], { archiveReason: 'sold' });
  await run(markVisitDone, planned()[0].id);
  expect(planned()).toMatchObject([{ horseId: horseIds[2] }]);
});

test('a vaccine’s fields are not kept on another kind of care', async () => {
  const { book, edit, planned } = await openYard();
  await book({ kind: 'vaccination', diseases: ['tetanus'], product: 'Sample vaccine', batch: 'A1' });
  expect(planned()[0]).toMatchObject({ diseases: ['tetanus'], batch: 'A1', practitionerName: 'Dr Le Gall' });
  await edit({ kind: 'vet' });
  expect(planned()[0]).toMatchObject({ diseases: [], product: null, batch: null });
});

test('two phones that add the same routine make one, and vaccines of one day make one injection', async () => {
  const first = await openYard();
  const second = await openYard(first.rider);
  const [horseId] = first.horseIds;
  const choice = (kind, lastDoneOn = null) => ({ kind, every: 12, unit: 'months', active: true, lastDoneOn });
  await first.run(saveRoutines, horseId, [choice('ehv', '2026-06-01'), choice('rabies', '2026-06-01')]);
  await second.run(saveRoutines, horseId, [choice('ehv')]);
  await first.app.sync();
  await second.app.sync();
  expect(second.records.where('routines', 'kind', 'ehv')).toHaveLength(1);
  expect(second.records.where('careEvents', 'scheduledAt', '2026-06-01T12:00:00.000Z')).toMatchObject([
    { status: 'done', diseases: ['ehv', 'rabies'] },
  ]);
});
