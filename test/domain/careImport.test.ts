import { mapValues, omit } from 'es-toolkit';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { allDayAt, CARE_KINDS, CARE_STATUSES, careOfKind, DISEASES } from '../../domain/care/careEvent';
import { decodeText } from '../../domain/common/decodeText';
import { inLanguage } from '../../domain/common/language';
import { runToEnd } from '../../domain/common/steps';
import { careCsv } from '../../domain/history/careCsv';
import { EXPENSE_CATEGORIES } from '../../domain/history/expense';
import { planImport } from '../../domain/history/import/plan';
import { readWorkbook } from '../../domain/history/import/workbook';
import { careLines, sampleSheet, sampleWorkbook } from '../support/careSheets';
import { sample } from '../support/historySamples';

const horses = ['Comète', '=Éclair'].map((name) => sample('horses', { name, sex: 'mare' }));
const [comete, eclair] = horses.map(({ id }) => id);
const OPTIONS = {
  accountId: 'sample',
  language: 'fr',
  zone: 'Europe/Paris',
  now: Date.parse('2027-01-08T09:00Z'),
};
const NOTHING_LOGGED = {
  horses,
  practitioners: [],
  imports: [],
  careEvents: [],
  expenses: [],
  measurements: [],
  journalEntries: [],
};

async function plan(file: string | Buffer, logged = {}, { answers = {}, ...options }: any = {}) {
  const sheets = await readWorkbook(Buffer.from(file));
  const given = { ...OPTIONS, ...options, answers: new Map(Object.entries(answers)) };
  const planned = runToEnd(planImport(sheets, { ...NOTHING_LOGGED, ...logged }, given));
  const addedTo = (name): any[] =>
    planned.added
      .filter(({ collection }) => collection === name)
      .map(({ id, fields }) => ({ id, ...fields }));
  const events = addedTo('careEvents');
  return {
    ...planned,
    events,
    care: careLines(events, [...horses, ...planned.newHorses]),
    expenses: addedTo('expenses'),
    measurements: addedTo('measurements'),
    journalEntries: addedTo('journalEntries'),
    asked: planned.questions.map(({ key, rows, answer }) => [key, rows, answer]),
  };
}
const withDates = (...dates: string[]) =>
  ['cheval;type;date', ...dates.map((date) => `Comète;véto;${date}`)].join('\n');
const daysOf = ({ events }) => events.map(({ scheduledAt }) => scheduledAt.slice(0, 10));
const reasonsOf = ({ faults }) => faults.map(({ line, message }) => `${line} ${inLanguage(message, 'en')}`);

test('a French sheet with a title and a total reads like a clean one', async () => {
  const farrier = sample('practitioners', { name: 'Paul Émery', trade: 'farrier' });
  const { events, faults } = await plan(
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
      scheduledAt: allDayAt('2026-03-25'),
      allDay: true,
    },
    { type: 'vaccination', status: 'planned', cost: null, diseases: ['influenza', 'tetanus'] },
  ]);
});

describe('dates', async () => {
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
  ])('%s is 5 March', async (typed) => {
    expect((await plan(withDates(typed))).events[0].scheduledAt).toBe(allDayAt('2026-03-05'));
  });

  test.each([
    ['1er août 2026 à 14h30', '2026-08-01T12:30'],
    ['03-févr.-98', '1998-02-03T12:00'],
    ['8/25/2026 2:30 PM', '2026-08-25T12:30'],
    ['2026-08-01T23:30:00-04:00', '2026-08-02T03:30'],
    ['2026-08-01T00:00:00.000Z', '2026-08-01T00:00'],
  ])('%s is %s in UTC', async (typed, instant) => {
    expect((await plan(withDates(typed))).events[0].scheduledAt).toBe(`${instant}:00.000Z`);
  });

  test.each([
    '30/02/2026',
    '05/03',
    'March 25',
    '13/2026',
    '46086',
    '5/3/202',
    '5 jui 2026',
    '05/03/2026 25:00',
    'hier',
  ])('%s is refused', async (typed) => {
    expect(reasonsOf(await plan(withDates(typed)))).toEqual([expect.stringContaining(`2 Date “${typed}”`)]);
  });

  test('one that could be either follows the language or the choice, and the plan says so', async () => {
    const text = withDates('03/04/2026');
    expect(daysOf(await plan(text))).toEqual(['2026-04-03']);
    expect(daysOf(await plan(text, {}, { language: 'en' }))).toEqual(['2026-03-04']);
    expect(daysOf(await plan(text, {}, { language: 'en', dateOrder: 'day-first' }))).toEqual(['2026-04-03']);
    expect(daysOf(await plan(withDates('03.04.2026'), {}, { language: 'en' }))).toEqual(['2026-04-03']);
    expect((await plan(text)).questions).toMatchObject([{ typed: '03/04/2026', answer: 'day-first' }]);
  });

  test('one that can only be read one way settles its file', async () => {
    const settled = await plan(withDates('03/04/2026', '25/04/2026'), {}, { language: 'en' });
    expect([daysOf(settled), settled.asked]).toEqual([['2026-04-03', '2026-04-25'], []]);
    expect(reasonsOf(await plan(withDates('03/04/2026', '25/04/2026', '04/26/2026')))).toEqual([
      expect.stringMatching(/^2 .*either/),
    ]);
  });
});

test('each bad row gets its reason', async () => {
  const rows = [
    'Tornado,vet,2026-01-01,',
    'Comète,reiki,2026-01-01,',
    'Comète,vet,,',
    'Comète,vet,2026-01-01,"1,200"',
    'Comète,vet,2026-01-01,-5',
    ',vet,2026-01-01,',
  ];
  expect(reasonsOf(await plan(['horse,type,date,cost', ...rows].join('\n')))).toEqual(
    [
      /^2 Horse “Tornado”: None/,
      /^4 Date: This is required/,
      /^5 Cost “1,200”/,
      /^6 Cost/,
      /^7 Horse: This is required/,
    ].map((reason) => expect.stringMatching(reason)),
  );
});

test('a cell beyond the columns that are read is never dropped in silence', async () => {
  const gap = ';'.repeat(200);
  const text = `Cheval;Soin;Date${gap}Prix\nComète;parage;13/01/2026${gap}45\nComète;véto;14/01/2026${gap}`;
  const planned = await plan(text);
  expect(reasonsOf(planned)).toEqual([expect.stringMatching(/^2 .*beyond column 200/)]);
  expect(planned.care).toEqual(['2026-01-14 Comète vet']);
});

test('a name that two horses share is never guessed', async () => {
  const twins = [...horses, sample('horses', { name: 'Comète', sex: 'mare' })];
  expect(reasonsOf(await plan(withDates('2026-01-01'), { horses: twins }))).toEqual([
    expect.stringContaining('Several'),
  ]);
});

test('like visits on one day are each kept, once', async () => {
  const twice = withDates('2026-01-01', '2026-01-01');
  const careEvents = (await plan(twice)).events;
  expect(careEvents).toHaveLength(2);
  expect(await plan(twice, { careEvents })).toMatchObject({ events: [], known: 2 });
  expect(await plan(twice, { careEvents: careEvents.slice(1) })).toMatchObject({ events: [{}], known: 1 });
});

describe('the owner’s words', () => {
  test('are kept as the title, give a wormer its product, and raise no question', async () => {
    const file = sampleSheet('owners-words.csv');
    const { events, asked } = await plan(file);
    expect(events.map(({ title }) => title)).toEqual(
      String(file)
        .trim()
        .split('\n')
        .slice(1)
        .map((row) => row.split(';')[1]),
    );
    expect(events.flatMap(({ product }) => product ?? [])).toEqual([
      'Equest Pramox',
      'Equest Pramox',
      'Eqvalan',
    ]);
    expect(asked).toEqual([]);
  });

  test.each([
    ['rappel dentiste', ['dentist']],
    ['véto pour une grippe', ['vet']],
    ['suspicion gourme', ['other']],
    ['échographie', ['vet']],
    ['vaccin grippe + vermifuge', ['deworming', 'vaccination influenza']],
    ['flu & tet booster', ['vaccination influenza tetanus']],
  ])('“%s” is %j', async (words, kinds) => {
    const { care } = await plan(`Cheval;Soin;Date\nComète;${words};2026-03-01`);
    expect(care).toEqual(kinds.map((kind) => `2026-03-01 Comète ${kind}`));
  });

  test('make expenses, readings, notes and practitioners too, and a row’s amount counts once', async () => {
    const planned = await plan(`Date;Cheval;Libellé;Montant;Poids (kg);Intervenant;Remarques
2026-03-01;Comète;Pension mars;320
2026-03-02;;Foin;900
2026-03-03;Comète;pesée;;;;540 kg
2026-03-04;Comète;vermifuge;18;552;moi
2026-03-05;tous;parage;100,01;;Paul Exemple
2026-03-06;Comète;copro;25;;PAUL EXEMPLE;350 opg
2026-03-07;Comète;;;;;Tousse un peu`);
    expect(planned).toMatchObject({
      faults: [],
      asked: [],
      expenses: [
        { horseId: comete, category: 'board', title: 'Pension mars', amount: '320.00', day: '2026-03-01' },
        { horseId: null, sharedBy: [comete, eclair].sort(), category: 'feed', amount: '900.00' },
      ],
      measurements: [540, 552].map((value) => ({ kind: 'weight', value })),
      events: [{ cost: '18.00' }, { cost: '50.01' }, { cost: '50.00' }, { eggsPerGram: 350 }],
      journalEntries: [{ notes: 'Tousse un peu' }],
      newPractitioners: [{ name: 'Paul Exemple', trade: 'farrier' }],
    });
    expect(planned.events[1].visitId).toBe(planned.events[2].visitId ?? 'missing');
  });
});

describe('layouts', () => {
  test.each([
    [
      'amounts under each kind',
      'Date;Cheval;Maréchal;Véto\n13/01/2026;Comète;45;\n14/01/2026;Comète;-;90\nTotal;;45;90',
    ],
    ['a column for each horse', 'Soin;Comète\nparage;13/01/2026 (45 €)\nvéto;14/01/2026 90'],
    [
      'a horse and a year above their rows',
      'Date;Soin;Prix\nComète\n2026\nJanvier\n13/01;parage;45\n14 janv.;véto;90\n;;135',
    ],
    [
      'headings that only their cells explain',
      'Qui ça;Fait quoi;Le;Prix\nComète;parage;13/01/2026;45\nComète;véto;14/01/2026;90',
    ],
    [
      'UTF-16 and tabs',
      Buffer.from(
        '\ufeffCheval\tSoin\tDate\tPrix\nComète\tMF\t13/1/26\t45\nComète\tvéto\t14/1/26\t90',
        'utf16le',
      ),
    ],
    [
      'a sheet for each kind, and one of sums',
      sampleWorkbook({
        Maréchal: [
          ['Cheval', 'Date', 'Prix'],
          ['Comète', '13/01/2026', 44.99999999],
        ],
        Véto: [
          ['Cheval', 'Date', 'Prix'],
          ['Comète', '14/01/2026', 90],
        ],
        Récap: [
          ['Cheval', 'Maréchal', 'Véto', 'Date de naissance'],
          ['Comète', 45, 90, '01/04/2015'],
        ],
      }),
    ],
  ])('%s', async (_layout, file) => {
    expect(await plan(file)).toMatchObject({
      faults: [],
      care: ['2026-01-13 Comète farrier 45.00', '2026-01-14 Comète vet 90.00'],
    });
  });

  test('a second column for the kind gives the title', async () => {
    const { events } = await plan('Cheval;Date;Type;Soin\nComète;13/01/2026;Vaccination;Rappel GT');
    expect(events).toMatchObject([{ title: 'Rappel GT', diseases: ['influenza', 'tetanus'] }]);
  });

  test('a cell may hold several dates, and a column of due days is not care', async () => {
    const { care, asked } = await plan(
      'Cheval;Vermifuge;Prochain vermifuge\nComète;13/01/2026, 15/06/2026;15/12/2026',
    );
    expect(care).toEqual(['2026-01-13 Comète deworming', '2026-06-15 Comète deworming']);
    expect(asked).toEqual([['heading prochain vermifuge', 1, 'leaveOut']]);
  });

  test('a short file reads the same in UTF-8 and in Windows-1252', () => {
    const word = fc.constantFrom(
      'Comète',
      'Éclair',
      'Noël',
      'Caïd',
      'œdème',
      'véto',
      'Coût',
      '45 €',
      'parage',
      'trim',
      '12/01/2026',
    );
    fc.assert(
      fc.property(fc.array(word), fc.constantFrom('utf8', 'win1252'), (words, encoding) => {
        expect(decodeText(iconv.encode(words.join(';'), encoding))).toBe(words.join(';'));
      }),
    );
  });

  test('Windows-1252 keeps a € that comes long after the first accent', async () => {
    const text = `horse;type;date;cost\n${'Comète;vet;2026-01-01;5\n'.repeat(300)}Comète;vet;2026-01-02;62 \x80`;
    expect((await plan(Buffer.from(text, 'latin1'))).events.at(-1).cost).toBe('62.00');
  });

  test.each([
    ['an old .xls', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), /neither an Excel/],
    ['a broken workbook', sampleSheet('sheet-per-horse.xlsx').subarray(0, 3000), /neither an Excel/],
    [
      'a cell at the far corner',
      sampleWorkbook({ A: '<row r="999999"><c r="XFD999999"><v>1</v></c></row>' }),
      /too large/,
    ],
    ['a list with no dates', 'Cheval;Race\nComète;Mérens', /No table with dates/],
    ['too many rows', `horse,type,date${'\nComète,vet,2026-01-01'.repeat(50_001)}`, /more than 50000 rows/],
  ])('%s is refused with its reason', (_what, file, reason) => expect(plan(file)).rejects.toThrow(reason));
});

test('the preview asks once for each unknown horse, heading, word and value, and the answers mend the rows', async () => {
  const text = `Cheval;Soin;Date;Prix;Payé
Tornado;parage;13/01/2026;45;oui
TORNADO;Bemer;14/01/2026;env. 30;oui
Coco;bemer;hier;env. 30;non`;
  expect((await plan(text)).asked).toEqual([
    ['horse tornado', 2, undefined],
    ['horse coco', 1, undefined],
    ['heading paye', 1, 'leaveOut'],
    ['word bemer', 2, 'other'],
  ]);
  const answers = {
    'horse tornado': 'gelding',
    'horse coco': comete,
    'heading paye': 'notes',
    'word bemer': 'osteopath',
  };
  expect(
    (await plan(text, {}, { answers })).questions.filter(({ isOpen }) => isOpen).map(({ key }) => key),
  ).toEqual(['cell cost env. 30', 'cell date hier']);
  const mended = await plan(
    text,
    {},
    { answers: { ...answers, 'cell cost env. 30': '30', 'cell date hier': '2026-01-15' } },
  );
  expect(mended).toMatchObject({
    faults: [],
    newHorses: [{ name: 'Tornado', sex: 'gelding' }],
    care: [
      '2026-01-13 Tornado farrier 45.00',
      '2026-01-14 Tornado osteopath 30.00',
      '2026-01-15 Comète osteopath 30.00',
    ],
    events: [{ notes: 'Payé: oui' }, { title: 'Bemer' }, {}],
  });
  expect(mended.asked).toContainEqual(['word bemer', 2, 'osteopath']);
});

describe('a formula that failed', () => {
  test('is asked about in each row of a workbook, and passed over below the last', async () => {
    const file = sampleWorkbook({
      Soins: [
        ['Cheval', 'Soin', 'Date', 'Prix', 'Praticien'],
        ['Comète', 'parage', '13/01/2026', Error('#REF!')],
        ['Comète', 'dentiste', '14/01/2026', Error('#REF!')],
        ['Comète', 'véto', '15/01/2026', 60, Error('#N/A')],
        ['', '', '', Error('#DIV/0!')],
      ],
    });
    expect(reasonsOf(await plan(file))).toEqual([
      expect.stringMatching(/^2 Cost “#REF!”: The spreadsheet’s formula failed/),
      expect.stringMatching(/^3 Cost “#REF!”/),
      expect.stringMatching(/^4 Practitioner “#N\/A”/),
    ]);
    const answers = { 'cell cost null 2': '45', 'cell cost null 3': '70', 'cell practitioner null 4': '' };
    expect(await plan(file, {}, { answers })).toMatchObject({
      care: [
        '2026-01-13 Comète farrier 45.00',
        '2026-01-14 Comète dentist 70.00',
        '2026-01-15 Comète vet 60.00',
      ],
      newPractitioners: [],
    });
  });

  test('is a lost amount in a column for one kind', async () => {
    expect(reasonsOf(await plan('Cheval;Date;Maréchal;Dentiste\nComète;13/01/2026;45;#VALEUR!'))).toEqual([
      expect.stringMatching(/^2 Cost “#VALEUR!”/),
    ]);
  });
});

describe('a row beside care that was logged in the app', () => {
  const logged = { horseId: comete, type: 'vet', status: 'done', scheduledAt: '2026-01-13T09:00Z' };
  const beside = (fields, row: string, answers = {}) =>
    plan(
      `Cheval;Soin;Date;Prix;Notes;Praticien\nComète;${row}`,
      { careEvents: [sample('careEvents', { ...logged, ...fields })] },
      { answers },
    );

  test.each([
    ['another note', { cost: 90, notes: 'Abcès' }, 'véto;13/01/2026;90;abcès AG', []],
    ['its month alone', { cost: 90 }, 'véto;janvier 2026;90', []],
    [
      'a shorter name',
      { practitionerName: 'Dr Hélène Exemple' },
      'véto;13/01/2026;90;;Exemple',
      [{ cost: '90.00' }],
    ],
    ['a booking never marked done', { status: 'planned' }, 'véto;13/01/2026', [{ status: 'done' }]],
  ])('is matched with %s', async (_how, fields, row, changes) => {
    const planned = await beside(fields, row);
    expect([planned.known, planned.completed.map((each) => each.changes)]).toEqual([1, changes]);
  });

  test.each([
    ['day', {}, 'véto;14/01/2026'],
    ['hour', {}, 'véto;13/01/2026 22:00'],
    ['vet', { practitionerName: 'Dr Exemple' }, 'véto;13/01/2026;;;Dr Modèle'],
    ['cost and reason', { cost: 90, notes: 'Abcès' }, 'véto;13/01/2026;250;Colique'],
    ['name', { type: 'other', title: 'Tonte' }, 'shiatsu;13/01/2026'],
  ])('is kept with another %s', async (_what, fields, row) => {
    expect((await beside(fields, row)).events).toHaveLength(1);
  });

  test('is asked about when only its cost differs', async () => {
    const { known, questions } = await beside({ cost: 90 }, 'véto;13/01/2026;95');
    expect([known, questions]).toMatchObject([
      1,
      [{ about: 'likeness', cost: '95.00', loggedCost: '90.00' }],
    ]);
    expect(
      (await beside({ cost: 90 }, 'véto;13/01/2026;95', { [questions[0].key]: 'addToo' })).events,
    ).toHaveLength(1);
  });

  test('does not double a board that repeats', async () => {
    const expenses = [
      sample('expenses', {
        horseId: comete,
        category: 'board',
        amount: 320,
        day: '2026-02-01',
        repeat: 'monthly',
      }),
    ];
    const rows = ['01', '02', '03'].map((month) => `Comète;pension;2026-${month}-05;320`);
    expect(await plan(['Cheval;Soin;Date;Prix', ...rows].join('\n'), { expenses })).toMatchObject({
      known: 2,
      expenses: [{ day: '2026-01-05' }],
    });
  });
});

test('an export holds no formula, and imports back unchanged in any language and zone', async () => {
  const words = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'=+-@\'";,\t\n <b>é1🐴'), maxLength: 8 }),
    fc.constantFrom('Total', 'pension', 'grippe', 'Equest', '540 kg'),
  );
  const horseId = fc.constantFrom(comete, eclair);
  const instant = fc
    .integer({ min: 2e7, max: 2.99e7 })
    .map((minutes) => new Date(minutes * 60_000).toISOString());
  const amount = fc.nat(999_999_999).map((cents) => cents / 100);
  const event = fc
    .record({
      horseId,
      kind: fc.constantFrom(...CARE_KINDS),
      status: fc.constantFrom(...CARE_STATUSES),
      ...{ at: instant, allDay: fc.boolean(), cost: fc.option(amount), diseases: fc.subarray([...DISEASES]) },
      ...{ title: words, notes: words, practitionerName: words, product: words, batch: words },
    })
    .map(({ kind, at, ...fields }) => ({
      ...fields,
      ...careOfKind(kind),
      eggsPerGram: kind === 'egg_count' ? 0 : null,
      scheduledAt: fields.allDay ? allDayAt(at.slice(0, 10)) : at,
    }));
  const inputs = fc.record({
    careEvents: fc.array(event),
    expenses: fc.array(
      fc.record({
        horseId,
        amount,
        category: fc.constantFrom(...EXPENSE_CATEGORIES),
        title: words,
        notes: words,
        day: instant.map((at) => at.slice(0, 10)),
      }),
    ),
    measurements: fc.array(
      fc
        .tuple(
          fc.record({ horseId, takenAt: instant, notes: words }),
          fc.constantFrom(
            { kind: 'weight', value: 540 },
            { kind: 'egg_count', value: 0 },
            { kind: 'other', name: 'ACTH', unit: '10⁹/l', value: 0.125 },
          ),
        )
        .map(([where, what]) => ({ ...where, ...what })),
    ),
    journalEntries: fc.array(
      fc.record({ horseId, notedAt: instant, notes: words.filter((text) => !!text.trim()) }),
    ),
  });
  const zones = fc.constantFrom('Europe/Paris', 'America/Martinique', 'Asia/Kolkata', 'UTC');
  const essence = (records) =>
    records.map((each) => JSON.stringify(omit(each, ['id', 'createdAt', 'practitionerId']))).sort();

  await fc.assert(
    fc.asyncProperty(inputs, fc.constantFrom('en', 'fr'), zones, async (input, language, zone) => {
      const logged = mapValues(input, (records, name) => records.map((fields) => sample(name, fields)));
      const csv = careCsv({ ...NOTHING_LOGGED, ...logged }, { ...OPTIONS, language, zone });
      const cells = Papa.parse(csv, { delimiter: language === 'fr' ? ';' : ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);

      const read = await plan(csv);
      for (const [name, records] of Object.entries(logged))
        expect(essence(read[name] ?? read.events)).toEqual(essence(records));
      expect(await plan(csv, logged)).toMatchObject({ added: [], completed: [], faults: [], asked: [] });
    }),
    { numRuns: 50 },
  );
});
