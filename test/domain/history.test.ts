import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { fold } from '../../domain/common/text';
import { axisTicks } from '../../domain/history/axis';
import { careCalendar } from '../../domain/history/careCalendar';
import { costsByYear } from '../../domain/history/costs';
import { paymentsMade, repriced } from '../../domain/history/expense';
import { allSeriesOf, outsideUsual, readingsOf } from '../../domain/history/measurement';
import { searchPatterns } from '../../domain/history/search';
import { entriesOf, newestFirst } from '../../domain/history/timeline';
import { searchTimeline } from '../../domain/history/timelineSearch';
import { monthOf } from '../../domain/history/periods';
import { namesIn } from '../../domain/history/yard';
import { sample } from '../support/historySamples';

const PARIS = 'Europe/Paris';
const horses = ['Comète', 'Quartz'].map((name) => sample('horses', { name, sex: 'mare' }));
const [comete, quartz] = horses.map(({ id }) => id);
const care = (scheduledAt: string, fields = {}) =>
  sample('careEvents', {
    horseId: comete,
    type: 'vet',
    status: 'done',
    scheduledAt: `${scheduledAt}:00Z`,
    ...fields,
  });
const treatment = (firstDay: string, lastDay?: string) =>
  sample('treatments', {
    horseId: comete,
    product: 'Biotine',
    dose: '20 g',
    times: ['08:00'],
    firstDay,
    lastDay,
  });
const reading = (kind: string, value: unknown) =>
  sample('measurements', { horseId: comete, kind, value, takenAt: '2026-05-01T08:00:00Z' });

const expense = (fields) =>
  sample('expenses', { category: 'board', amount: 320, day: '2026-01-01', ...fields });
function costsOf({ careEvents = [], ...spending }: any, horseId?: string) {
  const careOf = (id: string) => careEvents.filter((each) => each.horseId === id);
  return costsByYear({ horses, careOf, expenses: [], ...spending }, '2026-12-31', PARIS, horseId);
}

afterEach(() => vi.unstubAllGlobals());

test('an instant falls in the month that the rider’s calendar shows', () => {
  const zones = fc.constantFrom(
    PARIS,
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Africa/Casablanca',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(zones, fc.integer({ min: 2.5e7, max: 3.2e7 }), (zone, minutes) => {
      const slow = DateTime.fromMillis(minutes * 60_000, { zone });
      const instant = slow.toUTC().toISO();
      expect(monthOf(instant, false, zone)).toBe(slow.toFormat('yyyy-MM'));
    }),
    { numRuns: 1000 },
  );
});

test('costs count what was done, exactly, in the rider’s own year', () => {
  const years = costsOf({
    careEvents: [
      care('2025-12-31T23:30', { cost: '85,50' }),
      care('2026-06-01T10:00', { cost: '1 200,00 €', horseId: quartz, type: 'farrier' }),
      care('2026-06-02T10:00'),
      ...['planned', 'cancelled'].map((status) => care('2026-07-01T10:00', { cost: 9, status })),
      ...Array.from({ length: 10 }, () => care('2025-03-01T10:00', { cost: '0.10' })),
    ],
  });
  const costs = years.get('2026');
  expect(costs).toMatchObject({ total: 128_550, unpriced: 1 });
  expect(years.get('2025').total).toBe(100);
  expect([costs.byMonth.get('2026-01'), costs.byHorse.get(quartz), costs.byKind.get('vet')]).toEqual([
    8550, 120_000, 8550,
  ]);
  expect(sum([...costs.byMonth.values()])).toBe(costs.total);
});

test('a board of 320.00 a month, and 340.00 from July, costs 3,960.00 and keeps its first six months', () => {
  const board = expense({ horseId: comete, repeat: 'monthly' });
  const costs = costsOf({ expenses: [{ ...board, ...repriced(board, '2026-07-01', '340.00') }] }).get('2026');
  expect(costs.total).toBe(396_000);
  expect([...costs.byMonth.values()]).toEqual([...Array(6).fill(32_000), ...Array(6).fill(34_000)]);
});

test('hay at 900.00 for a yard of three counts once, and a third for each', () => {
  const yard = {
    horses: [...horses, sample('horses', { name: 'Nougat', sex: 'gelding' })],
    expenses: [expense({ category: 'feed', amount: 900 })],
  };
  expect([costsOf(yard).get('2026').total, costsOf(yard, comete).get('2026').total]).toEqual([
    90_000, 30_000,
  ]);
});

test('payments keep to the calendar, and stop at their end, at today and when their horse leaves', () => {
  const days = (fields, yard = horses) =>
    paymentsMade(
      [expense({ horseId: comete, day: '2026-01-31', repeat: 'monthly', ...fields })],
      yard,
      '2026-04-29',
    ).map(({ day }) => day);
  expect(days({})).toEqual(['2026-01-31', '2026-02-28', '2026-03-31']);
  expect(days({ lastDay: '2026-03-30' })).toHaveLength(2);
  expect(days({}, [{ ...horses[0], archiveReason: 'sold', archivedOn: '2026-03-01' }])).toHaveLength(2);
  expect(days({ day: '2026-04-30' })).toEqual([]);
});

test('the horses’ true costs add up to the yard’s, month by month and to the cent', () => {
  const anyExpense = fc.record({
    horseId: fc.constantFrom(null, comete, quartz),
    amount: fc.nat(99_999).map((cents) => cents / 100),
    day: fc.constantFrom('2025-11-30', '2026-02-28', '2026-12-31'),
    repeat: fc.constantFrom(null, 'weekly', 'monthly', 'quarterly', 'yearly'),
  });
  fc.assert(
    fc.property(fc.array(anyExpense), (inputs) => {
      const spending = { expenses: [{}, ...inputs].map(expense) };
      const [yard, ...each] = [undefined, comete, quartz].map((horseId) =>
        costsOf(spending, horseId).get('2026'),
      );
      for (const [month, cents] of yard.byMonth)
        expect(sum(each.map(({ byMonth }) => byMonth.get(month)))).toBe(cents);
      expect([comete, quartz].map((id) => yard.byHorse.get(id))).toEqual(each.map(({ total }) => total));
    }),
  );
});

test('an all-day show keeps its day and has no hour, in any zone', () => {
  const show = { type: 'other', subtype: 'show', title: 'CSO', allDay: true };
  const sources = { horses, practitioners: [], routines: [], competitionProfiles: [] };
  const careEvents = [care('2027-03-28T12:00', { ...show, status: 'planned', reminderMinutes: 1440 })];
  const { text } = careCalendar(
    { ...sources, careEvents },
    { language: 'fr', zone: 'America/Martinique', now: 0, as: 'file' },
  );
  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270328', 'SUMMARY:CSO · Comète', 'TRIGGER:-PT900M']),
  );
  expect(
    entriesOf({ careEvents: [care('2026-03-31T12:00', show)] }, '2027-01-01', 'Pacific/Kiritimati')[0].month,
  ).toBe('2026-03');
});

test('a named reading has a series for its name and unit, and an egg count joins the readings', () => {
  const named = (name, unit) =>
    sample('measurements', { ...reading('weight', 40), kind: 'other', name, unit });
  const eggCount = care('2026-03-01T10:00', { type: 'other', subtype: 'egg_count', eggsPerGram: 350 });
  const readings = readingsOf(
    [named('ACTH', 'pg/ml'), named('acth', 'pg/mL'), named('ACTH', 'pmol/l'), reading('egg_count', 50)],
    [eggCount],
  );
  expect(allSeriesOf(readings).map((series) => series.map(({ value }) => value))).toEqual([
    [50, 350],
    [40, 40],
    [40],
  ]);
  expect(() => named('', 'pg/ml')).toThrow();
});

test('search finds a text by any spelling of it, and nothing else', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aàeéÈœŒoçcsйЙ.*[\\ ', 'e\u0301', 'aß'), maxLength: 6 });
  const finds = (query, within) => searchPatterns(query).every((pattern) => pattern.test(within));
  fc.assert(
    fc.property(text, text, (note, other) => {
      expect([finds(note, note), finds(fold(note), note), finds(note, fold(note))]).toEqual([
        true,
        true,
        true,
      ]);
      if (finds(other, note))
        expect(
          fold(other)
            .split(' ')
            .every((word) => fold(note).includes(word)),
        ).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('the timeline holds what has happened, newest first, and narrows by filter and words', () => {
  const abscess = care('2026-03-01T10:00', { notes: 'Abcès, œdème', practitionerName: 'Hélène' });
  const flu = care('2025-03-01T10:00', { horseId: quartz, type: 'vaccination', diseases: ['influenza'] });
  const [biotin, weight] = [treatment('2026-04-01'), reading('weight', 500)];
  const entries = entriesOf(
    {
      careEvents: [flu, abscess, care('2026-01-01T10:00', { status: 'planned' })],
      treatments: [biotin, treatment('2026-06-02')],
      measurements: [weight],
      papers: [],
    },
    '2026-06-01',
    PARIS,
  );
  const labels = {
    ...namesIn({ horses, practitioners: [] }),
    kind: String,
    readingName: ({ kind }) => kind,
    doses: ({ dose }) => dose,
    paper: String,
    disease: () => 'Grippe',
  };
  const find = (query: string, filter = {}) =>
    newestFirst(searchTimeline(entries, filter, query, labels)).map(({ record }) => record);

  expect(find('')).toEqual([weight, biotin, abscess, flu]);
  expect(find('20 g')).toEqual([biotin]);
  expect(find('OEDEME helene comete')).toEqual([abscess]);
  expect([find('grippe'), find('', { horseId: quartz }), find('', { period: '2025' })]).toEqual([
    [flu],
    [flu],
    [flu],
  ]);
  expect([find('bio', { kind: 'treatment' }), find('bio', { kind: 'vet' })]).toEqual([[biotin], []]);
});

test('a reading takes a decimal comma, and refuses what no horse has', () => {
  expect(['37,1', '38,5', '39,2'].map((typed) => outsideUsual(reading('temperature', typed)))).toEqual([
    'below',
    null,
    'above',
  ]);
  expect([80, '1 200'].map((typed) => reading('weight', typed).value)).toEqual([80, 1200]);
  expect(() => reading('temperature', 378)).toThrow();
});

test('an axis encloses its values in a few round steps', () => {
  expect(axisTicks(538, 572, 1)).toEqual([520, 540, 560, 580]);
  fc.assert(
    fc.property(fc.nat(1e6), fc.nat(1e6), (low, more) => {
      const ticks = axisTicks(low, low + more, 1);
      expect(ticks[0] <= low && ticks.at(-1) >= low + more && ticks.length >= 3 && ticks.length <= 5).toBe(
        true,
      );
    }),
  );
});

test('the calendar has one entry a booked visit, keeps text as text, and needs no crypto', () => {
  vi.stubGlobal('crypto', undefined);
  const visit = {
    type: 'farrier',
    status: 'planned',
    visitId: comete,
    reminderMinutes: 60,
    notes: `=1+1, <b>;\\\r\nEND:VEVENT\r${'é'.repeat(80)}`,
  };
  const careEvents = [
    care('2026-01-01T10:00'),
    ...[comete, quartz].map((horseId) => care('2027-02-01T09:30', { ...visit, horseId })),
  ];
  const ics = careCalendar(
    { horses, practitioners: [], careEvents, routines: [], competitionProfiles: [] },
    { language: 'en', zone: PARIS, now: 0, as: 'file' },
  ).text;
  const lines = ics.replaceAll('\r\n ', '').split('\r\n');

  expect(lines.filter((line) => line.startsWith('END:VEVENT'))).toHaveLength(1);
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270201T093000Z',
      'SUMMARY:Farrier · Comète\\, Quartz',
      String.raw`DESCRIPTION:=1+1\, <b>\;\\\nEND:VEVENT\n` + 'é'.repeat(80),
      'TRIGGER:-PT60M',
    ]),
  );
});
