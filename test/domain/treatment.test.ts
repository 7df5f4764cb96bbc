import { addToDay } from '@licol/domain/common/time';
import { doseCount, doseDays, dosesOn, doseStatus, endOfPast, timesGiven } from '@licol/domain/health/doses';
import { givenSteps, whileKept, withdrawalEnd } from '@licol/domain/health/given';
import { quantity, quantityIn } from '@licol/domain/health/quantity';
import { missedDoses, openRounds, roundsOf, yardDosesOn } from '@licol/domain/health/rounds';
import { stockLevel } from '@licol/domain/health/stock';
import { plannedDoseCount } from '@licol/domain/health/treatmentForm';
import { registerOf } from '@licol/domain/history/register';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleTreatment as tablet } from '../support/sampleTreatment';

const PARIS = 'Europe/Paris';
const at = (winterTime: string) => Date.parse(`2027-${winterTime}:00+01:00`);
const tick = (day: string, state = 'given', time = '08:00'): any => ({
  treatmentId: 'treatment',
  day: `2027-${day}`,
  time,
  state,
});
const daysOf = (treatment, last: string) =>
  [...doseDays(treatment, [], '2027-01-01', `2027-${last}`)].map(({ day }) => day.slice(5));
const told = (doses) => doses.map(({ time, state, step }) => `${time} ${state} ${step.dose}`);
const EVERY_OTHER_DAY = { kind: 'days', every: 2 };

describe('schedules', () => {
  test('every other day from 30 January, with nothing missed between', () => {
    const supplement = tablet({ firstDay: '2027-01-30', schedule: EVERY_OTHER_DAY });
    expect(daysOf(supplement, '02-04')).toEqual(['01-30', '02-01', '02-03']);
    const ticks = daysOf(supplement, '02-04').map((day) => tick(day));
    expect(missedDoses([supplement], () => ticks, at('02-05T07:00'), PARIS)).toEqual([]);
  });

  test('chosen weekdays', () => {
    const schedule = { kind: 'weekdays', weekdays: [1, 4] };
    expect(daysOf(tablet({ schedule }), '01-12')).toEqual(['01-04', '01-07', '01-11']);
  });

  test('part of each month keeps its date through February', () => {
    const cure = tablet({ firstDay: '2027-01-31', schedule: { kind: 'monthly', lasting: 2 } });
    expect(daysOf(cure, '04-05')).toEqual(['01-31', '02-01', '02-28', '03-01', '03-31', '04-01']);
  });

  test('when needed asks for nothing, and keeps what was given', () => {
    const relief = tablet({ schedule: { kind: 'needed' }, withdrawalDays: 10 });
    const ticks = [tick('01-05', 'given', '15:20')];
    expect(daysOf(relief, '12-31')).toEqual([]);
    expect(told(dosesOn(relief, '2027-01-05', ticks))).toEqual(['15:20 given 1 tablet']);
    expect([withdrawalEnd(relief, []), withdrawalEnd(relief, ticks)]).toEqual([null, '2027-01-15']);
  });

  test('a new amount on a day off keeps the rhythm', () => {
    const halved = tablet({ schedule: EVERY_OTHER_DAY }, { startsAt: '2027-01-04T00:00', dose: '½' });
    expect(daysOf(halved, '01-08')).toEqual(['01-01', '01-03', '01-05', '01-07']);
  });

  test('two equal times count once', () => {
    const form = { horseId: crypto.randomUUID(), firstDay: '2027-01-01', lastDay: '2027-01-05' };
    expect(plannedDoseCount({ ...form, steps: [{ times: ['08:00', '08:00'] }] })).toBe(5);
  });
});

describe('doses', () => {
  test('one is due for two hours and then missed, unless it is from before the treatment was entered', () => {
    const statusAt = (now, fields = {}) =>
      doseStatus(dosesOn(tablet(fields), '2027-01-05')[0], at(now), PARIS);
    const statuses = ['07:59', '08:00', '09:59', '10:00'].map((time) => statusAt(`01-05T${time}`));
    expect(statuses).toEqual(['later', 'due', 'due', 'missed']);
    expect(statusAt('01-06T00:00', { trackedFrom: '2027-01-05T14:00:00.000Z' })).toBe('unrecorded');
  });

  test.each([
    ['corrected', tablet({ times: ['09:00', '21:00'] })],
    [
      'changed',
      tablet({ times: ['08:00', '20:00'] }, { startsAt: '2027-01-05T08:01', times: ['09:00', '21:00'] }),
    ],
  ])('times %s after the morning dose do not ask for it again', (_, treatment) => {
    expect(told(dosesOn(treatment, '2027-01-05', [tick('01-05')]))).toEqual([
      '08:00 given 1 tablet',
      '21:00 open 1 tablet',
    ]);
  });

  test('two people’s ticks of one dose are both kept, and both use the stock', () => {
    const ticks = [tick('01-01'), tick('01-01', 'skipped'), tick('01-01')];
    const treatment = tablet({ stock: { left: 10, countedAt: '2027-01-01T00:00' } });
    expect(dosesOn(treatment, '2027-01-01', ticks).map(timesGiven)).toEqual([2]);
    expect(stockLevel(treatment, ticks, at('01-01T12:00'), PARIS).left).toBe(8);
  });

  test('of two changes made for one day, the one made later holds', () => {
    const changed = tablet(
      {},
      { startsAt: '2027-01-05T08:01', dose: 'earlier', trackedFrom: '2027-01-05T07:10:00.000Z' },
      { startsAt: '2027-01-05T00:00', dose: 'later', trackedFrom: '2027-01-05T07:40:00.000Z' },
    );
    expect(told(dosesOn(changed, '2027-01-06'))).toEqual(['08:00 open later']);
  });

  test('no change or stop alters an earlier day, a mark or a missed dose, or overfills a day', () => {
    const regimen = fc.record({
      dose: fc.constantFrom('1', '2', null),
      times: fc.subarray(['00:00', '08:00', '09:00', '14:00', '20:00', '23:59'], {
        minLength: 1,
        maxLength: 4,
      }),
      schedule: fc.constantFrom({ kind: 'days', every: 1 }, EVERY_OTHER_DAY, { kind: 'needed' }),
    });
    const action = fc.record({
      minutes: fc.integer({ min: 1, max: 1500 }),
      regimen,
      mark: fc.nat(5),
      stops: fc.nat(9),
    });
    fc.assert(
      fc.property(regimen, fc.array(action, { maxLength: 8 }), (first: any, actions) => {
        const [later, ticks] = [[], []];
        let now = at('01-02T00:00');
        for (const { minutes, regimen: next, mark, stops } of actions) {
          now += minutes * 60_000;
          const clock = new Date(now + 3_600_000).toISOString().slice(0, 16);
          const today = clock.slice(0, 10);
          const marked = dosesOn(tablet(first, ...later), today, ticks)[mark];
          if (marked) ticks.push({ ...tick(today.slice(5), 'given', marked.time), stepId: marked.step.id });
          const past = () =>
            [...doseDays(tablet(first, ...later), ticks, '2027-01-01', today)].flatMap(({ day, doses }) =>
              told(doses.filter((dose) => ['given', 'missed'].includes(doseStatus(dose, now, PARIS)))).map(
                (each) => day + each,
              ),
            );
          const before = past();
          const startsAt = endOfPast(tablet(first, ...later), ticks, now, PARIS);
          if (stops === 0) first = { ...first, lastDay: today, stoppedAt: clock };
          else later.push({ ...next, startsAt, trackedFrom: new Date(now).toISOString() });
          expect(past()).toEqual(before);
          const doses = dosesOn(tablet(first, ...later), today, ticks);
          const behind = doses.filter(({ time }) => `${today}T${time}` < startsAt).length;
          const asked = doses.filter((dose) => ['due', 'later'].includes(doseStatus(dose, now, PARIS)));
          if (stops === 0) return void expect(asked).toEqual([]);
          expect(doses.length).toBeLessThanOrEqual(Math.max(behind, next.times.length));
        }
      }),
      { numRuns: 400 },
    );
  });
});

test('a round joins the morning’s times, never one product twice, and the evening’s waits', () => {
  const yard = [
    tablet({ id: 'a', times: ['07:30', '19:00'] }),
    tablet({ id: 'b', times: ['08:00', '10:00'] }),
    tablet({ id: 'c', times: ['08:00', '20:00'] }),
  ];
  const rounds = roundsOf(yardDosesOn(yard, '2027-01-05', []));
  expect(rounds.map((round) => round.map(({ time }) => time))).toEqual([
    ['07:30', '08:00', '08:00'],
    ['10:00'],
    ['19:00', '20:00'],
  ]);
  expect(openRounds(rounds, at('01-05T08:05'), PARIS)).toHaveLength(2);
});

describe('stock', () => {
  const pergolide = (fields = {}, ...later) =>
    tablet(
      {
        firstDay: '2027-01-08',
        stockPerDose: 0.5,
        stock: { left: 60, countedAt: '2027-01-08T00:00' },
        ...fields,
      },
      ...later,
    );
  const levelOn = (day: string, ticks = [], treatment = pergolide()) =>
    stockLevel(treatment, ticks, at(`${day}T06:00`), PARIS);

  test('60 tablets at half a day last until 7 May, and two skipped doses make it 9 May', () => {
    expect(levelOn('01-08')).toMatchObject({ left: 60, lastDoseOn: '2027-05-07' });
    const ticks = [tick('01-09'), tick('01-10', 'skipped'), tick('01-11', 'skipped')];
    expect(levelOn('01-12', ticks)).toMatchObject({ left: 59, lastDoseOn: '2027-05-09' });
  });

  test('it is low two weeks before, then empty, unless it sees the treatment out', () => {
    expect(['04-22', '04-23', '05-07', '05-08'].map((day) => levelOn(day).state)).toEqual([
      'enough',
      'low',
      'low',
      'empty',
    ]);
    expect(levelOn('05-07', [], pergolide({ lastDay: '2027-05-07' }))).toMatchObject({
      state: 'enough',
      shortOn: null,
    });
  });

  test('each step uses its own amount, thirds included', () => {
    const lowered = pergolide(
      { stock: { left: 2, countedAt: '2027-01-08T00:00' } },
      { startsAt: '2027-01-10T00:00', stockPerDose: 1 / 3 },
    );
    expect(levelOn('01-08', [], lowered).lastDoseOn).toBe('2027-01-12');
  });

  test.each(['1,5', '1.5', '1 1/2', '1½', '3/2'])('%s is read from a dose', (typed) => {
    expect(quantity(0).parse(quantityIn(`${typed} comprimé`))).toBe(1.5);
  });
});

describe('the register', () => {
  const comete: any = { id: 'comete', archiveReason: null };
  const rowsOf = (treatment, year: string, now: string, { ticks = [] } = {}) =>
    registerOf(
      {
        horses: [comete],
        careEvents: [],
        treatments: [{ ...treatment, horseId: 'comete' }],
        ticksOf: () => ticks,
      },
      year,
      at(now),
      PARIS,
    ).given.map(({ step, firstDay, lastDay }) => [step.dose, firstDay, lastDay]);

  test('two sachets for 3 days, then one for 4, shows each amount once it has been given', () => {
    const course = tablet(
      { dose: '2 sachets', lastDay: '2027-01-07' },
      { startsAt: '2027-01-04T00:00', dose: '1 sachet' },
    );
    expect(doseCount(course)).toBe(7);
    expect(rowsOf(course, '2027', '01-02T12:00')).toEqual([['2 sachets', '2027-01-01', null]]);
    expect(rowsOf(course, '2027', '01-20T12:00')).toEqual([
      ['2 sachets', '2027-01-01', '2027-01-03'],
      ['1 sachet', '2027-01-04', '2027-01-07'],
    ]);
  });

  test('it holds nothing to come, wholly skipped, or stopped before its first dose', () => {
    expect(rowsOf(tablet({ firstDay: '2027-06-01' }), '2027', '01-20T12:00')).toEqual([]);
    expect(rowsOf(tablet(), '2028', '01-20T12:00')).toEqual([]);
    const once = { lastDay: '2027-01-01' };
    expect(rowsOf(tablet(once), '2027', '01-20T12:00', { ticks: [tick('01-01', 'skipped')] })).toEqual([]);
    expect(rowsOf(tablet({ ...once, stoppedAt: '2027-01-01T08:30' }), '2027', '01-20T12:00')).toEqual([]);
  });

  test('a year has the treatments that touch it, and a sold horse’s end when it left', () => {
    const years = (treatment) =>
      ['2025', '2026', '2027'].filter((year) => rowsOf(treatment, year, '01-20T12:00')[0]);
    expect(years(tablet({ firstDay: '2025-12-28', lastDay: '2026-01-01' }))).toEqual(['2025', '2026']);
    const horse: any = { archiveReason: 'sold', archivedOn: '2026-05-01' };
    expect(years(tablet(whileKept({ firstDay: '2025-12-28' } as any, horse, () => [])))).toEqual([
      '2025',
      '2026',
    ]);
  });

  test('a dose given after another phone’s stop is on record, and withdrawal counts from it', () => {
    const stopped = tablet({ lastDay: '2027-01-03', stoppedAt: '2027-01-03T12:00', withdrawalDays: 10 });
    const ticks = [tick('01-05')];
    expect(givenSteps(stopped, ticks, at('01-20T12:00'), PARIS)).toMatchObject([{ lastDay: '2027-01-05' }]);
    expect(withdrawalEnd(stopped, ticks)).toBe(addToDay('2027-01-05', { days: 10 }));
  });
});
