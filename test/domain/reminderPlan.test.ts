import { duesOf } from '@licol/domain/care/due';
import { addToDay, DAY, dayOf, HOUR, MINUTE, toInstant } from '@licol/domain/common/time';
import { doseCount } from '@licol/domain/health/doses';
import { planReminders } from '@licol/domain/health/reminders/plan';
import { keyOf, openTasks } from '@licol/domain/health/reminders/tasks';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleTreatment } from '../support/sampleTreatment';

const PARIS = 'Europe/Paris';
const HORSES = [
  { id: 'comete', archiveReason: null },
  { id: 'ulysse', archiveReason: null },
  { id: 'sold', archiveReason: 'sold' },
];

const tablet = (fields = {}) => sampleTreatment({ id: 'tablet', horseId: 'comete', ...fields });
const routine = (fields = {}) => ({
  id: 'routine',
  horseId: 'comete',
  kind: 'farrier',
  every: 6,
  unit: 'weeks',
  active: true,
  ...fields,
});
const event = (fields = {}) => ({
  id: 'event',
  horseId: 'comete',
  type: 'farrier',
  status: 'planned',
  diseases: [],
  reminderMinutes: null,
  extraReminderMinutes: [],
  visitId: null,
  ...fields,
});

function tasksOf(records, now: string | number, zone = PARIS) {
  const yard = { horses: HORSES, routines: [], events: [], profiles: [], treatments: [], ...records };
  const dues = duesOf(yard, dayOf(now, zone), zone);
  return openTasks({ ...yard, dues, ticksOn: () => [], ticksOf: () => [] }, new Date(now).getTime(), zone);
}
const plan = (records, now: string | number, { limit = 46, zone = PARIS } = {}) =>
  planReminders(tasksOf(records, now, zone), { dueTime: '09:00', snoozes: [], limit });
const timesOf = (reminders) => reminders.map(({ at }) => toInstant(at).slice(0, 16));

describe('doses', () => {
  test('08:00 stays 08:00 when summer time begins', () => {
    const reminders = plan({ treatments: [tablet()] }, '2027-03-27T00:00Z');
    expect(timesOf(reminders).slice(0, 2)).toEqual(['2027-03-27T07:00', '2027-03-28T06:00']);
  });

  test.each(['2027-03-28', '2027-10-31'])('02:30 comes once on %s, whenever the plan is made', (day) => {
    const records = { treatments: [tablet({ times: ['02:30'], firstDay: day, lastDay: day })] };
    const reminders = plan(records, Date.parse(day) - DAY);
    expect(reminders).toHaveLength(1);
    expect(plan(records, reminders[0].at)).toEqual([]);
  });

  test('twice a day for five days is ten doses, then none', () => {
    const course = tablet({ times: ['08:00', '20:00'], firstDay: '2027-06-01', lastDay: '2027-06-05' });
    expect(doseCount(course)).toBe(10);
    expect(plan({ treatments: [course] }, '2027-01-01')).toHaveLength(10);
    expect(plan({ treatments: [course] }, '2027-06-05T18:00Z')).toEqual([]);
  });

  test('a weekly dose calls on its days alone, and one for when it is needed never does', () => {
    const weekly = tablet({ schedule: { kind: 'weekdays', weekdays: [7] } });
    expect(timesOf(plan({ treatments: [weekly] }, '2027-01-01')).slice(0, 2)).toEqual([
      '2027-01-03T07:00',
      '2027-01-10T07:00',
    ]);
    expect(plan({ treatments: [tablet({ schedule: { kind: 'needed' } })] }, '2027-01-01')).toEqual([]);
  });

  test('on an iPhone, due days months away take no slot from the doses of the next three weeks', () => {
    const routines = Array.from({ length: 20 }, (_, index) =>
      routine({
        id: `routine${index}`,
        title: `Sample ${index}`,
        formerTitles: [],
        startedOn: addToDay('2027-04-01', { days: index * 3 }),
      }),
    );
    const reminders = plan({ treatments: [tablet({ times: ['08:00', '20:00'] })], routines }, '2027-01-01', {
      limit: 60,
    });
    const near = reminders.filter(({ at }) => at < Date.parse('2027-01-22'));
    expect(near.filter(({ tasks }) => tasks[0]?.kind === 'dose')).toHaveLength(42);
    expect(reminders.filter(({ tasks }) => tasks[0]?.kind === 'due').length).toBeGreaterThan(10);
  });
});

describe('routines', () => {
  test('a daily tablet with no end leaves room for a booster due in five months', () => {
    const booster = routine({ kind: 'influenza', every: 12, unit: 'months', startedOn: '2027-06-01' });
    const reminders = plan(
      { treatments: [tablet({ times: ['08:00', '20:00'] })], routines: [booster] },
      '2027-01-01',
    );
    expect(timesOf(reminders.filter(({ tasks }) => tasks[0]?.kind === 'due'))).toEqual([
      '2027-05-02T07:00',
      '2027-06-01T07:00',
    ]);
  });

  test('a booked routine is silent, and nudges again if the booking passes without being done', () => {
    const records = {
      routines: [routine({ startedOn: '2027-02-01' })],
      events: [event({ scheduledAt: '2027-02-09T10:00:00.000Z' })],
    };
    expect(timesOf(plan(records, '2027-01-01')).slice(0, 2)).toEqual([
      '2027-02-15T08:00',
      '2027-02-22T08:00',
    ]);
  });

  test('horses due together share a reminder, and many routines become one list', () => {
    const due = (horseId, kind) => routine({ id: horseId + kind, horseId, kind, startedOn: '2027-01-02' });
    const sizes = (routines) =>
      plan({ routines }, '2027-01-02')
        .filter(({ at }) => at < Date.parse('2027-01-03'))
        .map(({ tasks }) => tasks.length);
    expect(sizes([due('comete', 'dentist'), due('comete', 'farrier'), due('ulysse', 'farrier')])).toEqual([
      1, 2,
    ]);
    expect(sizes(['farrier', 'dentist', 'vet', 'tetanus'].map((kind) => due('comete', kind)))).toEqual([4]);
  });
});

test('when one horse of a visit is changed to other care, Done on its reminder concerns that horse alone', () => {
  const booked = { visitId: 'visit', scheduledAt: '2027-03-12T09:00:00.000Z', reminderMinutes: 60 };
  const events = [event(booked), event({ ...booked, id: 'other', horseId: 'ulysse', type: 'vet' })];
  const yard = { events };
  const { find } = tasksOf(yard, '2027-03-10');
  const concerned = plan(yard, '2027-03-10').map(({ tasks }) =>
    find(keyOf(tasks[0])).flatMap((task: any) => task.visit.events),
  );
  expect(concerned).toEqual([[events[0]], [events[1]]]);
});

describe('any yard', () => {
  const START = Date.parse('2027-03-10');
  const horseId = fc.constantFrom(...HORSES.map(({ id }) => id));
  const kind = fc.constantFrom('farrier', 'dentist', 'vet');
  const day = fc.integer({ min: -20, max: 40 }).map((days) => addToDay('2027-03-10', { days }));
  const lead = fc.constantFrom(0, 60, 1440, 10_080);
  const numbered = (make, name) => (list) =>
    list.map((fields, index) => make({ ...fields, id: name + index }));
  const yards = fc.record({
    routines: fc
      .uniqueArray(fc.record({ horseId, kind, startedOn: day, active: fc.boolean() }), {
        selector: (each) => each.horseId + each.kind,
      })
      .map(numbered(routine, 'routine')),
    events: fc
      .array(
        fc.record({
          horseId,
          type: kind,
          status: fc.constantFrom('planned', 'planned', 'done', 'cancelled'),
          scheduledAt: fc.integer({ min: -10, max: 30 }).map((step) => toInstant(START + step * 31 * HOUR)),
          reminderMinutes: fc.option(lead),
          extraReminderMinutes: fc.array(lead, { maxLength: 3 }),
          visitId: fc.option(fc.constant('visit')),
        }),
      )
      .map(numbered(event, 'event')),
    treatments: fc
      .array(
        fc.record({
          horseId,
          times: fc.subarray(['00:00', '02:30', '03:30', '09:00', '23:59'], { minLength: 1, maxLength: 3 }),
          firstDay: day,
          lastDay: fc.option(fc.constant('2027-04-20')),
          schedule: fc.constantFrom(
            { kind: 'days', every: 1 },
            { kind: 'days', every: 3 },
            { kind: 'needed' },
          ),
        }),
        { maxLength: 3 },
      )
      .map(numbered(tablet, 'treatment')),
  });
  const zones = fc.constantFrom(PARIS, 'America/Martinique', 'Pacific/Auckland');
  const limits = fc.integer({ min: 12, max: 61 });
  const told = (reminders) =>
    reminders.flatMap(({ at, tasks }) => tasks.map((task) => `${toInstant(at)} ${keyOf(task)}`));

  test('its plan fits the limit, lies ahead, repeats nothing and spares archived horses', () => {
    fc.assert(
      fc.property(yards, zones, limits, (yard, zone, limit) => {
        const reminders = plan(yard, START, { zone, limit });
        expect(reminders.length).toBeLessThanOrEqual(limit);
        expect(reminders.every(({ at }) => at > START)).toBe(true);
        expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
        expect(new Set(told(reminders)).size).toBe(told(reminders).length);
        expect(JSON.stringify(reminders)).not.toContain('sold');
      }),
    );
  });

  test('a rider who opens the app when asked, and at any other time, is told of everything once and on time', () => {
    const END = START + 30 * DAY;
    const openings = fc.array(
      fc.integer({ min: 1, max: 30 * 48 }).map((step) => START + step * 30 * MINUTE),
      { maxLength: 4 },
    );
    fc.assert(
      fc.property(yards, zones, limits, openings, (yard: any, zone, limit, opened) => {
        const fired = [];
        for (let now = START; now < END;) {
          const reminders = plan(yard, now, { zone, limit });
          const asked = reminders.filter(({ tasks }) => tasks.length === 0).map(({ at }) => at);
          now = Math.min(END, ...asked, ...opened.filter((at) => at > now));
          fired.push(...reminders.filter(({ at }) => at <= now));
        }
        const unlimited = plan(yard, START, { zone, limit: 300 }).filter(({ at }) => at <= END);
        expect(told(fired).sort()).toEqual(told(unlimited).sort());

        for (const each of yard.events.filter(
          ({ status, horseId: id }) => status === 'planned' && id !== 'sold',
        )) {
          const sameVisit = yard.events.filter(
            (other) =>
              other === each ||
              (each.visitId &&
                ['visitId', 'type', 'status', 'scheduledAt'].every((field) => other[field] === each[field]) &&
                other.horseId !== 'sold'),
          );
          const leads = [
            ...new Set<number>(
              sameVisit.flatMap((one) => [one.reminderMinutes, ...one.extraReminderMinutes]),
            ),
          ].filter((minutes) => minutes !== null);
          const expected = leads.map((minutes) => Date.parse(each.scheduledAt) - minutes * MINUTE);
          const about = fired.filter(({ tasks }) => tasks[0]?.visit?.events.includes(each));
          expect(about.map(({ at }) => at)).toEqual(expected.filter((at) => at > START && at <= END).sort());
        }
      }),
      { numRuns: 60 },
    );
  });
});
