import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { fold } from '../../domain/common/text';
import { axisTicks } from '../../domain/history/axis';
import { careCalendar } from '../../domain/history/careCalendar';
import { costsOf } from '../../domain/history/costs';
import { outsideUsual } from '../../domain/history/measurement';
import { registerOf } from '../../domain/history/register';
import { searchPatterns } from '../../domain/history/search';
import { searchTimeline, timelineOf } from '../../domain/history/timeline';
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
      expect(monthOf(instant, zone)).toBe(slow.toFormat('yyyy-MM'));
    }),
    { numRuns: 1000 },
  );
});

test('costs count what was done, exactly, in the rider’s own year', () => {
  const costs = costsOf(
    [
      care('2025-12-31T23:30', { cost: '85,50' }),
      care('2026-06-01T10:00', { cost: '1 200,00 €', horseId: quartz, type: 'farrier' }),
      care('2026-06-02T10:00'),
      ...['planned', 'cancelled'].map((status) => care('2026-07-01T10:00', { cost: 9, status })),
      ...Array.from({ length: 10 }, () => care('2025-03-01T10:00', { cost: '0.10' })),
    ],
    '2026',
    PARIS,
  );
  expect(costs).toMatchObject({ total: 128_550, unpriced: 1 });
  expect(Object.fromEntries(costs.byYear)).toEqual({ 2025: 100, 2026: 128_550 });
  expect([costs.byMonth.get('2026-01'), costs.byHorse.get(quartz), costs.byKind.get('vet')]).toEqual([
    8550, 120_000, 8550,
  ]);
  expect(sum([...costs.byMonth.values()])).toBe(costs.total);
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
  const entries = timelineOf(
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
    measurement: String,
    paper: String,
    disease: () => 'Grippe',
  };
  const find = (query: string, filter = {}) =>
    searchTimeline(entries, filter, query, labels).map(({ record }) => record);

  expect(find('')).toEqual([weight, biotin, abscess, flu]);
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

test('a year’s register has the treatments that touch it and the medical care done in it', () => {
  const kept = [treatment('2020-01-01'), treatment('2025-12-28', '2026-01-01')];
  const visit = care('2026-03-01T10:00');
  const sources = {
    horses,
    practitioners: [],
    treatments: [treatment('2025-12-01', '2025-12-31'), ...kept, treatment('2027-01-01')],
    careEvents: [visit, care('2026-03-01T10:00', { type: 'farrier' }), care('2026-12-31T23:30')],
  };
  expect(registerOf(sources, '2026', PARIS)).toEqual({ horses, treatments: kept, visits: [visit] });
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
  const ics = careCalendar({ horses, practitioners: [], careEvents }, () => 'Farrier', 0);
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
