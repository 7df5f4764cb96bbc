import { randomUUID } from 'node:crypto';
import { ageOf } from '@licol/domain/care/age';
import { agendaOf, needsOf } from '@licol/domain/care/agenda';
import {
  CARE_STATUSES,
  careEventSchema,
  careOfKind,
  dayOfEvent,
  hasPassed,
  scheduleAt,
  timeOfEvent,
} from '@licol/domain/care/careEvent';
import { duesOf } from '@licol/domain/care/due';
import { horseFormSchema, visitOutcomeSchema } from '@licol/domain/care/forms';
import { horseSchema } from '@licol/domain/care/horse';
import { careName } from '@licol/domain/care/names';
import { nextVisit } from '@licol/domain/care/nextVisit';
import { numberToDial, spacedPhone } from '@licol/domain/common/phone';
import { shareCost, totalCost } from '@licol/domain/care/visit';
import { fromCents, toCents } from '@licol/domain/common/money';
import { addToDay, daysBetween, momentAt, toInstant } from '@licol/domain/common/time';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createI18n } from '../../client/utils/i18n';

const PARIS = 'Europe/Paris';
const [COMETE, NOUGAT] = [randomUUID(), randomUUID()];
const horses = [COMETE, NOUGAT].map((id) => ({ id, archiveReason: null }));

const routine = (fields = {}): any => ({
  id: randomUUID(),
  horseId: COMETE,
  kind: 'farrier',
  every: 6,
  unit: 'weeks',
  startedOn: '2027-01-01',
  active: true,
  title: null,
  formerTitles: [],
  ...fields,
});
const event = (day: string, fields = {}): any => ({
  id: randomUUID(),
  ...careEventSchema.parse({
    horseId: COMETE,
    type: 'farrier',
    status: 'done',
    scheduledAt: `${day}T10:00:00Z`,
    ...fields,
  }),
});
const vaccine = (day: string, diseases: string[], fields = {}) =>
  event(day, { type: 'vaccination', diseases, ...fields });
const dues = (today: string, events, routines = [routine()], rest = {}) =>
  duesOf({ horses, routines, events, profiles: [], ...rest }, today, PARIS);

const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => addToDay('2020-01-01', { days }));

describe('due days', () => {
  test('follow the last time that the care was really done', () => {
    const first = event('2027-01-05');
    const dueOn = (...events) => dues('2027-02-24', events)[0].dueOn;
    expect(dueOn(first)).toBe('2027-02-16');
    expect(dueOn(first, event('2027-02-23'))).toBe('2027-04-06');
    expect(dueOn(first, event('2027-02-23', { status: 'planned' }))).toBe('2027-02-16');
    expect(dueOn(first, event('2026-11-20'))).toBe('2027-02-16');
  });

  test('a month after 30 January is 28 February', () => {
    expect(dues('2027-02-01', [event('2027-01-30')], [routine({ every: 1, unit: 'months' })])[0].dueOn).toBe(
      '2027-02-28',
    );
  });

  test('care done today, every 4 weeks, is not due soon', () => {
    expect(dues('2027-01-05', [event('2027-01-05')], [routine({ every: 4 })])[0].state).toBe('fine');
  });

  test.each([
    ['2027-02-01', null, 'fine'],
    ['2027-02-02', null, 'soon'],
    ['2027-02-16', null, 'soon'],
    ['2027-02-17', null, 'overdue'],
    ['2028-02-17', null, 'overdue'],
    ['2027-02-17', 'planned', 'booked'],
    ['2027-02-20', 'planned', 'booked'],
    ['2027-02-21', 'planned', 'overdue'],
    ['2027-02-17', 'cancelled', 'overdue'],
  ])('due on 16 February, seen on %s with a visit on the 20th that is %s: %s', (today, status, state) => {
    const events = [event('2027-01-05'), ...(status ? [event('2027-02-20', { status })] : [])];
    expect(dues(today, events)[0]).toMatchObject({ state, dueOn: '2027-02-16' });
  });

  test('care that was never done is due from the day that its routine started', () => {
    expect(dues('2027-01-02', [event('2027-01-01', { horseId: NOUGAT })])[0]).toMatchObject({
      state: 'overdue',
      dueOn: '2027-01-01',
    });
  });

  test('stopped routines and archived horses are never due', () => {
    expect(dues('2027-06-01', [], [routine({ active: false })])).toEqual([]);
    expect(dues('2027-06-01', [], [routine()], { horses: [{ id: COMETE, archiveReason: 'sold' }] })).toEqual(
      [],
    );
  });

  test('an injection meets the routines of its own diseases, and FEI rules bring influenza forward', () => {
    const routines = ['influenza', 'tetanus', 'ehv'].map((kind) =>
      routine({ kind, every: 12, unit: 'months' }),
    );
    const events = [vaccine('2027-04-01', ['influenza', 'tetanus'])];
    const days = (profiles) =>
      Object.fromEntries(
        dues('2027-04-02', events, routines, { profiles }).map((due) => [due.routine.kind, due.dueOn]),
      );
    expect(days([])).toEqual({ influenza: '2028-04-01', tetanus: '2028-04-01', ehv: '2027-01-01' });
    expect(days([{ horseId: COMETE, ruleSet: 'fei', influenzaAttestedOn: '2027-04-01' }])).toMatchObject({
      influenza: '2027-10-01',
      tetanus: '2028-04-01',
    });
  });

  test('a booster that the passport attests counts as done', () => {
    const profiles = [{ horseId: COMETE, ruleSet: 'fei', influenzaAttestedOn: '2027-04-01' }];
    const routines = [routine({ kind: 'influenza', every: 12, unit: 'months' })];
    expect(dues('2027-04-02', [vaccine('2025-01-01', ['influenza'])], routines, { profiles })).toMatchObject([
      { state: 'fine', dueOn: '2027-10-01', ruleSet: 'fei', lastDoneOn: '2027-04-01' },
    ]);
  });

  test('one dose under FFE rules, with no passport date, is unknown and never counted as late', () => {
    const profiles = [{ horseId: COMETE, ruleSet: 'ffe' }];
    const routines = [routine({ kind: 'influenza', every: 12, unit: 'months' })];
    const unknown = dues('2027-06-01', [vaccine('2027-01-01', ['influenza'])], routines, { profiles });
    expect(unknown).toMatchObject([{ state: 'unknown' }]);
    expect(needsOf(agendaOf([], unknown, PARIS), '2027-06-01', 4)).toMatchObject({
      shown: [{}],
      pressing: 0,
    });
  });

  test('in any log, in any order and zone, only the latest done day counts', () => {
    const entry = fc.record({
      day: anyDay,
      time: fc.constantFrom('00:00', '02:30', '23:59'),
      status: fc.constantFrom(...CARE_STATUSES),
    });
    const zones = fc.constantFrom(PARIS, 'America/Martinique', 'Pacific/Noumea');
    fc.assert(
      fc.property(
        fc.array(entry),
        fc.integer({ min: 1, max: 60 }),
        anyDay,
        zones,
        (log, every, today, zone) => {
          const events = log.map(({ day, time, status }) =>
            event(day, { status, scheduledAt: toInstant(momentAt(day, time, zone)) }),
          );
          const [{ dueOn, state }] = duesOf(
            { horses, routines: [routine({ every })], events, profiles: [] },
            today,
            zone,
          );
          const lastDone = log
            .filter(({ status }) => status === 'done')
            .map(({ day }) => day)
            .sort()
            .at(-1);
          const isBooked = log.some(({ day, status }) => status === 'planned' && day >= today);
          expect(daysBetween(lastDone ?? '2027-01-01', dueOn)).toBe(lastDone ? every * 7 : 0);
          expect(state === 'booked').toBe(isBooked);
          expect(state === 'overdue').toBe(!isBooked && dueOn < today);
        },
      ),
    );
  });

  test('whatever the interval, care done today is fine, and is "soon" before it is overdue', () => {
    fc.assert(
      fc.property(
        anyDay,
        fc.integer({ min: 1, max: 60 }),
        fc.constantFrom('weeks', 'months'),
        (day, every, unit) => {
          const on = (today) => dues(today, [event(day)], [routine({ every, unit })])[0];
          expect(on(day).state).toBe('fine');
          expect(on(addToDay(on(day).dueOn, { days: -1 })).state).toBe('soon');
        },
      ),
    );
  });
});

describe('routines of the owner’s own', () => {
  const acth = routine({ kind: 'vet', title: 'ACTH', every: 12, unit: 'months', fixedOn: '2027-10-01' });
  const tested = (day: string, title = 'ACTH') => event(day, { type: 'vet', title });

  test.each([
    [[], '2027-10-01'],
    [['2027-11-20'], '2028-10-01'],
    [['2027-09-20'], '2028-10-01'],
    [['2027-04-01'], '2027-10-01'],
    [['2027-09-20', '2027-10-05', '2027-11-20'], '2028-10-01'],
    [['2030-02-01'], '2030-10-01'],
  ])('each 1 October, done on %j, is due on %s', (days, dueOn) => {
    expect(
      dues(
        '2027-01-01',
        days.map((day) => tested(day)),
        [acth],
      )[0].dueOn,
    ).toBe(dueOn);
  });

  test('care from before a first turn was chosen does not meet it', () => {
    const chosenSince = { ...acth, startedOn: '2027-09-25' };
    expect(dues('2027-09-25', [tested('2027-09-20')], [chosenSince])[0].dueOn).toBe('2027-10-01');
  });

  test('the 31st of each month comes back after February', () => {
    const monthly = [routine({ every: 1, unit: 'months', fixedOn: '2027-01-31' })];
    const log = [event('2027-02-02'), event('2027-02-28')];
    expect(dues('2027-02-03', log.slice(0, 1), monthly)[0].dueOn).toBe('2027-02-28');
    expect(dues('2027-03-01', log, monthly)[0].dueOn).toBe('2027-03-31');
  });

  test('whenever it was done, a fixed routine is next due on one of its own days, after the last time', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 1, max: 365 }), fc.array(anyDay), (fixedOn, every, days) => {
        const [{ dueOn }] = dues(
          fixedOn,
          days.map((day) => event(day)),
          [routine({ every, unit: 'days', fixedOn, startedOn: '2019-01-01' })],
        );
        expect(daysBetween(fixedOn, dueOn) % every).toBe(0);
        expect(days.filter((day) => day >= dueOn)).toEqual([]);
      }),
    );
  });

  test('several of a kind are each met by care of their own name, old names included', () => {
    const routines = [routine({ kind: 'vet' }), { ...acth, formerTitles: ['Prise de sang'] }];
    const metBy = (done) =>
      dues('2027-12-01', [done], routines).flatMap((due) => (due.lastDone ? [due.routine.title] : []));
    expect(metBy(tested('2027-11-20', 'acth'))).toEqual(['ACTH']);
    expect(metBy(tested('2027-11-20', 'Prise de sang'))).toEqual(['ACTH']);
    expect(metBy(tested('2027-11-20', null))).toEqual([null]);
  });

  test('a paused routine is neither soon nor late until its pause ends', () => {
    const on = (today) => dues(today, [event('2027-10-01')], [routine({ pausedUntil: '2028-03-01' })]);
    expect(on('2028-02-29')).toMatchObject([{ state: 'paused', dueOn: '2028-03-01', noticeDays: 0 }]);
    expect(needsOf(agendaOf([], on('2028-02-29'), PARIS), '2028-02-29', 4).shown).toEqual([]);
    expect(on('2028-03-01')[0].state).toBe('soon');
    expect(on('2028-03-02')[0].state).toBe('overdue');
    expect(dues('2027-12-01', [], [{ ...acth, pausedUntil: '2027-11-01' }])[0].dueOn).toBe('2028-10-01');
  });

  test('an egg count meets the worming routine, and is not a worming', () => {
    const count = event('2027-04-01', { ...careOfKind('egg_count'), eggsPerGram: 50 });
    expect(dues('2027-04-02', [count], [routine({ kind: 'deworming' })])[0].state).toBe('fine');
    expect([count.type, careName(count, 'fr')]).toEqual(['other', 'Coproscopie']);
  });
});

test.each(['America/Martinique', 'Pacific/Tahiti', 'Pacific/Wallis', 'Pacific/Kiritimati'])(
  'an all-day show on 28 March is on that day in %s, with no hour, until midnight there',
  (zone) => {
    const show = scheduleAt('2027-03-28', null, PARIS);
    expect([dayOfEvent(show, zone), timeOfEvent(show, zone)]).toEqual(['2027-03-28', null]);
    expect(hasPassed(show, momentAt('2027-03-28', '23:59', zone), zone)).toBe(false);
    expect(hasPassed(show, momentAt('2027-03-29', '00:00', zone), zone)).toBe(true);
  },
);

describe('the agenda', () => {
  test('horses that are 3 and 49 days late share a row that knows both days', () => {
    const routines = [COMETE, NOUGAT].map((horseId) => routine({ horseId }));
    const log = [event('2027-01-24'), event('2026-12-09', { horseId: NOUGAT })];
    expect(agendaOf([], dues('2027-03-10', log, routines), PARIS)).toMatchObject([
      { due: { first: { dueOn: '2027-01-20' }, lastDueOn: '2027-03-07' } },
    ]);
  });

  test('joins the care that one visit would meet, and leaves out what is booked', () => {
    const routines = [COMETE, NOUGAT].flatMap((horseId) =>
      ['influenza', 'tetanus', 'farrier'].map((kind) => routine({ horseId, kind })),
    );
    const booked = [event('2027-02-03', { status: 'planned' })];
    expect(agendaOf(booked, dues('2027-02-01', booked, routines), PARIS)).toMatchObject([
      {
        due: {
          horseIds: [COMETE, NOUGAT],
          care: { type: 'vaccination', diseases: ['influenza', 'tetanus'] },
        },
      },
      { due: { horseIds: [NOUGAT], care: { type: 'farrier' } } },
      { day: '2027-02-03', visit: { events: booked } },
    ]);
  });

  test('late care never crowds out the visit of today', () => {
    const planned = ['01', '02', '03', '10', '17', '18'].map((day) =>
      event(`2027-02-${day}`, { status: 'planned' }),
    );
    const { shown, ...counts } = needsOf(agendaOf(planned, [], PARIS), '2027-02-10', 2);
    expect(shown.map(({ day }) => day)).toEqual(['2027-02-01', '2027-02-10']);
    expect(counts).toEqual({ more: 3, pressing: 4 });
  });

  test('the next visit is offered for what falls due first, until one is booked', () => {
    const done = vaccine('2027-04-01', ['influenza', 'tetanus']);
    expect(nextVisit(done, [done], [], PARIS)).toMatchObject({
      day: '2028-04-01',
      type: 'vaccination',
      diseases: ['influenza'],
    });
    expect(
      nextVisit(done, [done, vaccine('2028-03-20', done.diseases, { status: 'planned' })], [], PARIS),
    ).toBeUndefined();
    expect(nextVisit(event('2027-04-01', { type: 'vet' }), [], [], PARIS)).toBeUndefined();
  });
});

describe('age', () => {
  const age = (birthDate, today, birthYear = null) => ageOf({ birthDate, birthYear }, today);

  test('is not counted on after a death', () => {
    const horse = { birthDate: null, birthYear: 1990 };
    expect(ageOf({ ...horse, archiveReason: 'sold' }, '2027-01-01')).toBe(37);
    expect(ageOf({ ...horse, archiveReason: 'dead' }, '2027-01-01')).toBeNull();
  });

  test('of a horse born on 29 February, of one with a year alone, and of one with neither', () => {
    expect(age('2016-02-29', '2027-02-27')).toBe(10);
    expect(age('2016-02-29', '2027-03-01')).toBe(11);
    expect(age(null, '2027-01-01', 2015)).toBe(12);
    expect(age(null, '2027-01-01')).toBeNull();
  });

  test('goes up on each birthday and on no other day', () => {
    fc.assert(
      fc.property(
        anyDay.filter((day) => !day.endsWith('02-29')),
        fc.integer({ min: 1, max: 45 }),
        fc.nat(364),
        (born, years, days) => {
          const birthday = addToDay(born, { years });
          expect(age(born, addToDay(birthday, { days: -1 }))).toBe(years - 1);
          expect(age(born, addToDay(birthday, { days }))).toBe(years);
        },
      ),
    );
  });
});

describe('costs', () => {
  test('100.00 is shared by three as 33.34, 33.33 and 33.33', () => {
    expect(shareCost('100.00', 3)).toEqual(['33.34', '33.33', '33.33']);
  });

  test('shares add up to the total and differ by a cent at most', () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.integer({ min: 1, max: 60 }), (cents, count) => {
        const shares = shareCost(fromCents(cents), count).map(toCents);
        expect(sum(shares)).toBe(cents);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      }),
    );
  });

  test('are added as they were typed', () => {
    expect(totalCost(['85,50', '1 200,00 €', ''].map((cost) => event('2027-01-05', { cost })))).toBe(
      '1285.50',
    );
  });

  test('a mistyped amount blocks the save only while its field shows', () => {
    const typed = {
      day: '2027-01-05',
      seenIds: [COMETE],
      sharedCost: '100',
      costs: { [COMETE]: 'abc', [NOUGAT]: 'abc' },
    };
    const check = (isCostShared) => visitOutcomeSchema('2027-01-05').safeParse({ ...typed, isCostShared });
    expect(check(true).data.sharedCost).toBe('100.00');
    expect(check(false).error.issues.map(({ path }) => path)).toEqual([['costs', COMETE]]);
  });
});

describe('identity', () => {
  const comete = { name: 'Comète', sex: 'mare' };

  test('a microchip typed in groups is stored as 15 digits', () => {
    expect(horseSchema.parse({ ...comete, microchipNumber: '250 259 600 123 456' }).microchipNumber).toBe(
      '250259600123456',
    );
  });

  test.each([
    { microchipNumber: '250259600123' },
    { ueln: '25000115123' },
    { birthDate: '2027-02-30' },
    { birthDate: '2027-03-11' },
    { birthYear: '2028' },
    { birthYear: '15' },
    { heightCm: '1,68' },
  ])('the form refuses %o at that field', (fields) => {
    const { error } = horseFormSchema('2027-03-10').safeParse({ ...comete, ...fields });
    expect(error.issues[0].path).toEqual(Object.keys(fields));
  });

  test.each([
    ['02.61.91.00.01', '0261910001'],
    ['+33 (0)6 39 98 00 02', '+33639980002'],
    ['02 61 91 00 01 / 06 39 98 00 02', '0261910001'],
    ['02 61 91 00 01 - 06 39 98 00 02', '0261910001'],
    ['Tél. 02/123.45.67; 112', '021234567'],
    ['02 61 91 00 02 (24h/24)', '0261910002'],
    ['02 61 91 00 02 24/24 7j/7', '0261910002'],
    ['Urgences 24h/24 : 02 61 91 00 02', '0261910002'],
    ['02 61 91 00 01 06 39 98 00 02', '0261910001'],
    ['0261910001-0639980002', '0261910001'],
    ['+33 2 61 91 00 01;+33 6 39 98 00 02', '+33261910001'],
    ['+49 30 2312 5000', '+493023125000'],
    ['07700 900123', '07700900123'],
    ['3115', '3115'],
    ['ask at the yard', ''],
  ])('%s is dialled as %s', (typed, dialled) => expect(numberToDial(typed)).toBe(dialled));

  test('numbers typed in one block are shown spaced', () => {
    expect(spacedPhone('0261910002 (24h/24) ou +33639980002')).toBe(
      '02 61 91 00 02 (24h/24) ou +33 6 39 98 00 02',
    );
  });

  test.each([
    ['Hermès', 'qu’Hermès'],
    ['Éclair', 'qu’Éclair'],
    ['Ysée', 'qu’Ysée'],
    ['Yann', 'que Yann'],
    ['Comète', 'que Comète'],
  ])('French elides before %s: %s', (name, words) => {
    expect(createI18n('fr').t('care:mare.emptyQuestion', { name })).toContain(words);
  });
});
