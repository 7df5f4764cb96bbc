import { pick } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { CARE_STATUSES, CARE_TYPES, DISEASES } from '../../domain/care/careEvent';
import { inLanguage } from '../../domain/common/language';
import { careCsv } from '../../domain/history/careCsv';
import { planCareImport, readCareSheet } from '../../domain/history/careImport';
import { sample } from '../support/historySamples';

const horses = ['Comète', '=Éclair'].map((name) => sample('horses', { name, sex: 'mare' }));
const OPTIONS = { language: 'fr', zone: 'Europe/Paris', now: Date.parse('2027-01-08T09:00Z') };

const plan = (text: string, yard = {}, options = {}) =>
  planCareImport(
    readCareSheet(Buffer.from(text)),
    { horses, practitioners: [], careEvents: [], ...yard },
    { ...OPTIONS, ...options },
  );
const withDates = (...dates: string[]) =>
  ['cheval;type;date', ...dates.map((date) => `Comète;véto;${date}`)].join('\n');
const daysOf = ({ events }) => events.map(({ scheduledAt }) => scheduledAt.slice(0, 10));
const reasonsOf = ({ faults }) => faults.map(({ line, message }) => `${line} ${inLanguage(message, 'en')}`);

test('a French sheet with a title and a total reads like a clean one', () => {
  const farrier = sample('practitioners', { name: 'Paul Émery', trade: 'farrier' });
  const { events, faults } = plan(
    `\ufeffSoins 2026;;;;\r\n;;;;\r\nDATE;Cheval;Type de soin;Coût (€);Praticien\r
25/03/2026;COMETE;Maréchal-ferrant;1 200,00 €;paul emery\r\n05/02/2027;comète;Vaccin grippe + tétanos; -   € ;\r\nTotal;;;1 200,00 €;`,
    { practitioners: [farrier] },
  );
  expect(faults).toEqual([]);
  expect(events).toMatchObject([
    {
      horseId: horses[0].id,
      type: 'farrier',
      status: 'done',
      cost: '1200.00',
      practitionerId: farrier.id,
      scheduledAt: '2026-03-25T11:00:00.000Z',
    },
    { type: 'vaccination', status: 'planned', cost: null, diseases: ['influenza', 'tetanus'] },
  ]);
});

describe('dates', () => {
  test.each([
    ...[
      '2026-03-05',
      '2026/3/5',
      '20260305',
      '05/03/2026',
      '5/3/26',
      '05.03.2026',
      '05-03-2026',
      '05/03/2026 00:00:00',
    ],
    ...[
      '5 mars 2026',
      '05-mars-26',
      'jeudi 5 mars 2026',
      '5-Mar-26',
      'Mar 5, 26',
      'Thursday, March 5, 2026',
      '5th of March 2026',
    ],
  ])('%s is 5 March at midday', (typed) => {
    expect(plan(withDates(typed)).events[0].scheduledAt).toBe('2026-03-05T11:00:00.000Z');
  });

  test.each([
    ['1er août 2026 à 14h30', '2026-08-01T12:30'],
    ['03-févr.-98', '1998-02-03T11:00'],
    ['8/25/2026 2:30 PM', '2026-08-25T12:30'],
    ['2026-08-01T23:30:00-04:00', '2026-08-02T03:30'],
    ['2026-08-01T00:00:00.000Z', '2026-08-01T00:00'],
  ])('%s is %s in UTC', (typed, instant) => {
    expect(plan(withDates(typed)).events[0].scheduledAt).toBe(`${instant}:00.000Z`);
  });

  test.each(['30/02/2026', '05/03', 'mars-26', '46086', '5/3/202', '5 jui 2026', '05/03/2026 25:00', 'hier'])(
    '%s is refused',
    (typed) => {
      expect(reasonsOf(plan(withDates(typed)))).toEqual([expect.stringContaining(`2 Date “${typed}”`)]);
    },
  );

  test('one that could be either follows the language or the choice, and the plan says so', () => {
    const text = withDates('03/04/2026');
    expect(daysOf(plan(text))).toEqual(['2026-04-03']);
    expect(daysOf(plan(text, {}, { language: 'en' }))).toEqual(['2026-03-04']);
    expect(daysOf(plan(text, {}, { language: 'en', dateOrder: 'day-first' }))).toEqual(['2026-04-03']);
    expect(daysOf(plan(withDates('03.04.2026'), {}, { language: 'en' }))).toEqual(['2026-04-03']);
    expect(plan(text).doubt).toMatchObject({ typed: '03/04/2026', order: 'day-first' });
  });

  test('one that can only be read one way settles its file', () => {
    const settled = plan(withDates('03/04/2026', '25/04/2026'), {}, { language: 'en' });
    expect([daysOf(settled), settled.doubt]).toEqual([['2026-04-03', '2026-04-25'], null]);
    expect(reasonsOf(plan(withDates('03/04/2026', '25/04/2026', '04/26/2026')))).toEqual([
      expect.stringMatching(/^2 .*either/),
    ]);
  });
});

test('each bad row gets its reason', () => {
  const rows = [
    'Tornado,vet,2026-01-01,',
    'Comète,reiki,2026-01-01,',
    'Comète,vet,,',
    'Comète,vet,2026-01-01,"1,200"',
    'Comète,vet,2026-01-01,-5',
    ',vet,2026-01-01,',
  ];
  expect(reasonsOf(plan(['horse,type,date,cost', ...rows].join('\n')))).toEqual(
    [
      /^2 Horse “Tornado”: None/,
      /^3 Type “reiki”: Use one of: Vet, /,
      /^4 Date: This is required/,
      /^5 Cost “1,200”/,
      /^6 Cost/,
      /^7 Horse: This is required/,
    ].map((reason) => expect.stringMatching(reason)),
  );
});

test('a name that two horses share is never guessed', () => {
  const twins = [...horses, sample('horses', { name: 'Comète', sex: 'mare' })];
  expect(reasonsOf(plan(withDates('2026-01-01'), { horses: twins }))).toEqual([
    expect.stringContaining('Several'),
  ]);
});

test('like visits on one day are each kept, once', () => {
  const twice = withDates('2026-01-01', '2026-01-01');
  const careEvents = plan(twice).events;
  expect(careEvents).toHaveLength(2);
  expect(plan(twice, { careEvents })).toMatchObject({ events: [], skipped: 2 });
  expect(plan(twice, { careEvents: careEvents.slice(1) })).toMatchObject({ events: [{}], skipped: 1 });
});

test('an export holds no formula, and imports back unchanged in any language and zone', () => {
  const words = fc.string({ unit: fc.constantFrom(...'=+-@\'";,\t\n <b>é1🐴'), maxLength: 8 });
  const event = fc.record({
    horseId: fc.constantFrom(...horses.map(({ id }) => id)),
    type: fc.constantFrom(...CARE_TYPES),
    status: fc.constantFrom(...CARE_STATUSES),
    scheduledAt: fc
      .integer({ min: 2e7, max: 3.2e7 })
      .map((minutes) => new Date(minutes * 60_000).toISOString()),
    cost: fc.option(fc.nat(999_999_999).map((cents) => cents / 100)),
    diseases: fc.subarray([...DISEASES]),
    ...{ notes: words, practitionerName: words, product: words, batch: words },
  });
  const zone = fc.constantFrom('Europe/Paris', 'America/Martinique', 'Asia/Kolkata', 'UTC');
  fc.assert(
    fc.property(fc.array(event), fc.constantFrom('en', 'fr'), zone, (inputs, language, exportZone) => {
      const careEvents = inputs.map((input) => sample('careEvents', input));
      const csv = careCsv({ horses, practitioners: [], careEvents }, language, exportZone);
      const essence = (events) =>
        events.map((each) => JSON.stringify(pick(each, Object.keys(inputs[0])))).sort();

      const cells = Papa.parse(csv, { delimiter: language === 'fr' ? ';' : ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      expect(essence(plan(csv).events)).toEqual(essence(careEvents));
      expect(plan(csv, { careEvents })).toMatchObject({ events: [], faults: [], skipped: inputs.length });
    }),
  );
});
