import { readFileSync } from 'node:fs';
import { escape } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { kindOf } from '../../domain/care/careEvent';

export const SHEET_HORSES = ['Comète', 'Ulysse', 'Nougat'];

export const sampleSheet = (name: string) => readFileSync(`test/support/careSheets/${name}`);

/** Each event as one line, in order. */
export const careLines = (events, horses) =>
  events
    .map((event) =>
      [
        event.scheduledAt.slice(0, 10),
        horses.find(({ id }) => id === event.horseId).name,
        kindOf(event),
        ...event.diseases,
        event.cost,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .sort();

const [FLU, FLU_AND_TETANUS] = ['vaccination influenza', 'vaccination influenza tetanus'];
const OWNERS_WORDS = [
  ...[
    'farrier',
    'osteopath',
    FLU,
    'deworming',
    'deworming',
    'deworming',
    FLU,
    FLU_AND_TETANUS,
    FLU_AND_TETANUS,
  ],
  ...['vaccination', FLU, 'farrier', 'farrier', 'farrier', 'egg_count', 'vet', 'other', 'vaccination ehv'],
  ...['farrier', 'farrier'],
];

/** Invented files of a French owner, and the care that importing them in turn must leave. */
export const SHEET_CASES: [files: string[], care: string[]][] = [
  [
    ['same-day-1.csv', 'same-day-2.csv'],
    ['2026-04-20 Comète vaccination ehv', `2026-04-20 Comète ${FLU}`],
  ],
  [['cost-added-1.csv', 'cost-added-2.csv'], ['2026-05-18 Comète osteopath 90.00']],
  [['vaccine-disease-in-notes.csv'], [`2026-12-20 Comète ${FLU_AND_TETANUS}`]],
  [
    ['owners-words.csv'],
    OWNERS_WORDS.map((care, index) => `2026-03-${String(index + 1).padStart(2, '0')} Comète ${care}`),
  ],
  [
    ['excel-windows-1252.csv'],
    [
      '2026-01-12 Comète farrier 45.00',
      `2026-04-01 Ulysse ${FLU} 62.00`,
      '2026-05-18 Comète osteopath 90.00',
    ],
  ],
  [
    ['sheet-per-horse.xlsx'],
    ['2026-01-12 Comète farrier 45.00', `2026-04-03 Comète ${FLU} 62.50`, '2026-06-22 Ulysse dentist 70.00'],
  ],
  [
    ['column-per-kind.csv'],
    [
      ...['2026-01-12 Comète farrier', '2026-01-12 Ulysse farrier'],
      ...['2026-03-15 Comète deworming', '2026-03-15 Ulysse deworming'],
      ...[`2026-04-20 Comète ${FLU}`, '2026-05-18 Comète osteopath', '2026-06-22 Ulysse dentist'],
    ],
  ],
  [['horse-in-title.csv'], ['2026-01-12 Comète farrier 45.00', `2026-04-20 Comète ${FLU} 62.00`]],
  [
    ['two-horses-one-row.csv'],
    [
      ...['Comète', 'Ulysse'].map((name) => `2026-03-15 ${name} deworming`),
      ...['Comète', 'Nougat', 'Ulysse'].map((name) => `2026-03-16 ${name} farrier`),
    ],
  ],
  [['heading-nom.csv'], ['2026-01-13 Comète farrier 45.00']],
  [
    ['month-only.csv'],
    ['2025-03-01 Comète dentist', '2025-06-01 Comète osteopath', '2025-10-01 Comète deworming'],
  ],
];

/** The least that makes an .xlsx file. Each sheet is a list of rows of texts, numbers and errors, or else its rows' XML. */
export function sampleWorkbook(sheets: Record<string, unknown[][] | string>) {
  function cell(value, address) {
    if (value instanceof Error) return `<c r="${address}" t="e"><f>Z1/Z2</f><v>${value.message}</v></c>`;
    return typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escape(value ?? '')}</t></is></c>`;
  }
  const row = (cells, index) =>
    `<row r="${index + 1}">${cells.map((value, at) => cell(value, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;
  const each = (write) => Object.keys(sheets).map(write).join('');
  const relationship = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationship}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Type="${relationship}/worksheet" Target="worksheets/${at}.xml"/>`)}</Relationships>`,
  };
  for (const [at, rows] of Object.values(sheets).entries())
    parts[`xl/worksheets/${at}.xml`] =
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(row).join('')}</sheetData></worksheet>`;
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
