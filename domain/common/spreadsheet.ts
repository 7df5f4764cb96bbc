import { maxBy, uniq } from 'es-toolkit/array';
import Papa from 'papaparse';
import { bilingual } from './language';
import { fold } from './text';
import { InvalidInput } from './validation';

export const SEPARATORS = [',', ';', '\t', '|'];
/** Excel saves every row of a column that was formatted to its end. */
export const MAX_EMPTY_ROWS = 2 ** 20;
const HEADER_SEARCH = { rows: 50, characters: 50_000 };

export interface SheetLayout<Column extends string> {
  /** The headings that each column goes by, best first. Case, accents and punctuation do not count. */
  headings: Record<Column, readonly string[]>;
  required: readonly NoInfer<Column>[];
  maxRows: number;
}

export interface SheetRow<Column extends string> {
  /** As a spreadsheet numbers its rows. */
  line: number;
  /** Trimmed, and empty where the file has no such column. */
  cells: Record<Column, string>;
  /** Bilingual. Set when the cells cannot be trusted. */
  fault?: string;
}

const NOT_UTF8 = bilingual(
  'This file is not UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”.',
  'Ce fichier n’est pas du texte UTF-8. Dans votre tableur, choisissez Enregistrer sous, puis « CSV UTF-8 ».',
);
export const BAD_QUOTES = bilingual(
  'A quotation mark is not closed, or has text after it.',
  'Un guillemet n’est pas refermé, ou est suivi de texte.',
);
export const TOO_MANY_CELLS = bilingual(
  'This row has more cells than there are headings.',
  'Cette ligne a plus de cellules qu’il n’y a d’en-têtes.',
);
export const tooLong = (maxRows: number) =>
  new InvalidInput(
    bilingual(
      `This file has more than ${maxRows} rows. Split it.`,
      `Ce fichier dépasse ${maxRows} lignes. Scindez-le.`,
    ),
  );

const isFilled = (cell: string) => cell.trim() !== '';
/** "Coût (€)" is the heading "cout". */
export const headingKey = (cell: string) => fold(cell.replace(/[([].*|[€£]/g, '')).replaceAll(' ', '');

function decode(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r+\n?/g, '\n');
  } catch {
    throw new InvalidInput(NOT_UTF8);
  }
}

/** The separator and the row that show the most known headings. A title above them would mislead a guess. */
function findHeader<Column extends string>(text: string, { headings, required }: SheetLayout<Column>) {
  const known = (Object.keys(headings) as Column[]).map((name) => ({
    name,
    keys: headings[name].map(headingKey),
  }));
  const head = text.slice(0, HEADER_SEARCH.characters);
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(head, { delimiter, preview: HEADER_SEARCH.rows }).data.map((cells, row) => {
      const shown = cells.map(headingKey);
      const columns = known.map(({ name, keys }) => ({
        name,
        at: keys.map((key) => shown.indexOf(key)).find((at) => at >= 0) ?? -1,
      }));
      return { delimiter, row, cells, shown, columns, found: columns.filter(({ at }) => at >= 0) };
    }),
  );
  const header = maxBy(candidates, ({ found }) => found.length);

  const missing = required.filter((column) => !header?.found.some(({ name }) => name === column));
  if (!header || missing.length > 0) {
    const names = missing.map((column) => uniq(headings[column].slice(0, 2)).join(' / ')).join(', ');
    throw new InvalidInput(
      bilingual(`Missing column headings: ${names}.`, `En-têtes de colonne manquants : ${names}.`),
    );
  }
  const twice = header.found.find(({ at }) => header.shown.lastIndexOf(header.shown[at]!) !== at);
  if (twice) {
    const name = header.cells[twice.at];
    throw new InvalidInput(
      bilingual(`Two columns are headed “${name}”.`, `Deux colonnes s’appellent « ${name} ».`),
    );
  }
  return header;
}

/** Reads a CSV file as a spreadsheet saves it. A fault of the whole file is thrown as InvalidInput. */
export function readSpreadsheet<Column extends string>(bytes: Uint8Array, layout: SheetLayout<Column>) {
  const text = decode(bytes);
  const header = findHeader(text, layout);
  const rows: SheetRow<Column>[] = [];
  let line = 0;
  let lastWidth = 0;

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (line - rows.length > MAX_EMPTY_ROWS) throw tooLong(layout.maxRows);
      lastWidth = data.length;
      if (line++ <= header.row || !data.some(isFilled)) return;
      if (header.found.every(({ at }) => data[at] === header.cells[at])) return;
      const cells = {} as Record<Column, string>;
      for (const { name, at } of header.columns) cells[name] = at < 0 ? '' : (data[at]?.trim() ?? '');
      const spills = data.slice(header.cells.length).some(isFilled);
      rows.push({ line, cells, fault: errors.length > 0 ? BAD_QUOTES : spills ? TOO_MANY_CELLS : undefined });
      if (rows.length > layout.maxRows) throw tooLong(layout.maxRows);
    },
  });

  const ignoredHeadings = header.cells.filter(
    (cell, index) => isFilled(cell) && !header.found.some(({ at }) => at === index),
  );
  return {
    rows,
    ignoredHeadings,
    /** The text stops in the middle of a row, as a broken download does. So may a file typed by hand. */
    endsMidRow: !text.endsWith('\n') && lastWidth < header.cells.length,
  };
}
