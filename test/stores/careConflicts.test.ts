import { routineId } from '@licol/domain/care/routine';
import { settleVisit } from '@licol/domain/care/settleVisit';
import { groupVisits, totalCost } from '@licol/domain/care/visit';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { finishVisit, markRoutineDone, markVisitDone } from '../../client/stores/care/markDone';
import { setUsualPractitioner, usualPractitioner } from '../../client/stores/care/practitioners';
import { eventsOfVisit } from '../../client/stores/care/visitMembers';
import { removeEvents, setStatus } from '../../client/stores/care/visits';
import { openYard, TODAY } from '../support/openYard';
import { ROUNDS } from '../support/rounds';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const newEvents = ({ records, rider }) =>
  sortBy(
    records.list('careEvents').filter(({ id }) => !rider.yard.careEvents.some((old) => old.id === id)),
    ['id'],
  ) as any[];
const logOf = (phone) =>
  newEvents(phone).map((event) => pick(event, ['id', 'status', 'scheduledAt', 'allDay', 'cost', 'visitId']));
const lostOn = ({ app }) => app.stores.lostEntries.state.getState().entries;

describe.each(['A', 'B'])('with phone %s the first to find a signal', (first) => {
  /** Both phones know what `prepare` saved, then each acts with no signal. */
  async function apart(prepare, onA, onB) {
    const a = await openYard(server);
    await prepare?.(a);
    await a.app.sync();
    const b = await openYard(server, a.rider);
    for (const { app } of [a, b]) app.setOnline(false);
    await onA(a);
    await onB(b);
    for (const { app } of first === 'A' ? [a, b, a] : [b, a, b]) {
      app.setOnline(true);
      await app.sync();
    }
    expect(logOf(b)).toEqual(logOf(a));
    for (const { app } of [a, b]) expect(app.stores.outbox.state.getState().jobs).toEqual([]);
    return { a, b, events: newEvents(a), lost: [...lostOn(a), ...lostOn(b)] };
  }
  const booking =
    (horses: number, fields = {}) =>
    ({ book, horseIds }) =>
      book({ horseIds: horseIds.slice(0, horses), day: '2027-03-20', ...fields });

  test('a routine marked done on both is done once', async () => {
    const act = ({ run, horseIds }) => run(markRoutineDone, routineId(horseIds[0], 'farrier'));
    expect(await apart(null, act, act)).toMatchObject({ events: [{ status: 'done' }], lost: [] });
  });

  test('so it is when one marks the whole yard and the other one horse', async () => {
    const { events } = await apart(
      null,
      ({ book }) => book({ status: 'done', time: '08:30' }, { isRoutine: true }),
      ({ run, horseIds }) => run(markRoutineDone, routineId(horseIds[0], 'farrier')),
    );
    expect(events).toHaveLength(3);
  });

  test('a new practitioner typed on both joins the book once', async () => {
    const typing = (practitionerName) => booking(1, { kind: 'dentist', practitionerName });
    const { a, lost } = await apart(null, typing('Élise Roux'), typing('elise roux'));
    expect(a.records.where('practitioners', 'trade', 'dentist')).toHaveLength(1);
    expect(lost).toEqual([]);
  });

  test.each([1, 3])(
    'a new date and a new time both hold, for %i horses and across summer time',
    async (horses) => {
      const { events, lost } = await apart(
        booking(horses),
        ({ edit }) => edit({ day: '2027-04-02' }),
        ({ edit }) => edit({ time: '09:30' }),
      );
      expect(events.map(({ scheduledAt }) => scheduledAt)).toEqual(
        Array(horses).fill('2027-04-02T07:30:00.000Z'),
      );
      expect(lost).toEqual([]);
    },
  );

  test.each([1, 2])('a horse added to a visit of %i follows its move', async (horses) => {
    const { events } = await apart(
      booking(horses, horses > 1 && { cost: '100', isCostShared: true }),
      ({ edit }) => edit({ day: '2027-03-25' }),
      ({ edit, horseIds }) => edit({ horseIds }),
    );
    expect(groupVisits(events)).toMatchObject([
      { lead: { scheduledAt: '2027-03-25T14:00:00.000Z' }, events: [{}, {}, {}] },
    ]);
    expect(totalCost(events)).toBe(horses > 1 ? '100.00' : null);
  });

  test('a visit marked done on both stays one, at its shared cost', async () => {
    const act = ({ run, planned }) => run(markVisitDone, planned()[0].id);
    const { events, lost } = await apart(booking(3, { cost: '100', isCostShared: true }), act, act);
    expect([groupVisits(events).length, totalCost(events), lost]).toEqual([1, '100.00', []]);
  });

  test('a horse added on both is there once, and follows the move that one of them made', async () => {
    const { events, lost } = await apart(
      booking(2),
      ({ edit, horseIds }) => edit({ horseIds, day: '2027-04-02' }),
      ({ edit, horseIds }) => edit({ horseIds }),
    );
    expect(events.map(({ scheduledAt }) => scheduledAt.slice(0, 10))).toEqual(Array(3).fill('2027-04-02'));
    expect(lost).toEqual([]);
  });

  test.each([1, 3])(
    'a visit of %i done on one and moved on the other stays done on its day, and the mover is told',
    async (horses) => {
      const { a, b, events } = await apart(
        booking(horses, { day: TODAY, time: '08:00' }),
        ({ run, planned }) => run(markVisitDone, planned()[0].id),
        ({ edit }) => edit({ day: '2027-05-10' }),
      );
      expect(events).toMatchObject(
        Array(horses).fill({ status: 'done', scheduledAt: '2027-03-10T07:00:00.000Z' }),
      );
      expect(JSON.stringify(lostOn(b))).toContain('2027-05-10');
      expect(lostOn(a)).toEqual([]);
    },
  );

  test('a dentist booked once does not replace the usual one chosen on the other phone', async () => {
    const { a } = await apart(
      null,
      ({ records, horseIds }) =>
        records.save((batch) => {
          const id = batch.create('practitioners', { name: 'Élise Roux', trade: 'dentist' });
          setUsualPractitioner(batch, records, horseIds[0], 'dentist', id);
        }),
      booking(1, { kind: 'dentist', practitionerName: 'A stand-in' }),
    );
    expect(usualPractitioner(a.records, a.horseIds[0], 'dentist').name).toBe('Élise Roux');
  });
});

const someHorses = fc.subarray([0, 1, 2], { minLength: 1 });
const anyDay = fc.constantFrom('2027-03-08', TODAY, '2027-03-20', '2027-04-02');
const anyCost = fc.record({ cost: fc.constantFrom('', '100', '45.50'), isCostShared: fc.boolean() });
const anyAction = fc.record({
  name: fc.constantFrom('book', 'day', 'time', 'horses', 'cost', 'done', 'done', 'turn', 'delete'),
  target: fc.nat(),
  horses: someHorses,
  day: anyDay,
  price: anyCost,
  allDay: fc.boolean(),
});

function play(phone, { name, target, horses, day, price, allDay }) {
  const { records, run, book, edit } = phone;
  const horseIds = horses.map((index) => phone.horseIds[index]);
  const all = newEvents(phone);
  const event = all[target % all.length];
  if (name === 'book' || !event) return book({ horseIds, day, allDay, ...price });
  const shown = event.status === 'done' ? [event] : eventsOfVisit(records, event);
  if (name === 'day') return edit({ day: event.status === 'done' ? '2027-03-01' : day }, event);
  if (name === 'time') return edit({ time: '07:15', allDay }, event);
  if (name === 'cost') return edit(price, event);
  if (name === 'delete') return run(removeEvents, shown);
  if (name === 'turn' || event.status !== 'planned')
    return run(setStatus, shown, event.status === 'planned' ? 'cancelled' : 'planned');
  if (name === 'horses') return edit({ horseIds }, event);
  const seenIds = shown
    .filter((each) => each === event || horseIds.includes(each.horseId))
    .map(({ id }) => id);
  return run(finishVisit, shown, { day: TODAY, seenIds });
}

test(
  'whatever is done to visits with no signal, the server ends with what the phone showed',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyAction, { minLength: 12, maxLength: 20 }), async (actions) => {
        const phone = await openYard(server);
        phone.app.setOnline(false);
        for (const action of actions) await play(phone, action);
        const shown = logOf(phone);
        phone.app.setOnline(true);
        await phone.app.sync();
        expect(phone.app.stores.outbox.state.getState().jobs).toEqual([]);
        expect(logOf(phone)).toEqual(shown);
      }),
      { numRuns: 2 * ROUNDS, endOnFailure: true },
    ),
  600_000,
);

test(
  'whatever two phones do to the same visits, they agree, and each visit’s events fit it',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(anyAction, fc.nat(1), fc.boolean()), { minLength: 12, maxLength: 20 }),
        async (steps) => {
          const first = await openYard(server);
          const phones = [first, await openYard(server, first.rider)];
          async function findSignal({ app }) {
            app.setOnline(true);
            await app.sync();
            app.setOnline(false);
          }
          for (const phone of phones) phone.app.setOnline(false);
          for (const [action, index, syncs] of steps) {
            await play(phones[index], action);
            if (syncs) await findSignal(phones[index]);
          }
          for (const phone of [...phones, first]) await findSignal(phone);
          expect(logOf(phones[1])).toEqual(logOf(first));
          for (const visit of first.records.list('visits'))
            expect(
              settleVisit(visit, first.records.where('careEvents', 'visitId', visit.id), []).events,
            ).toEqual([]);
        },
      ),
      { numRuns: ROUNDS, endOnFailure: true },
    ),
  600_000,
);
