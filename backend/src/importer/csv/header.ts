import { headingKey, SEPARATORS } from '@licol/domain/common/spreadsheet';
import { maxBy, uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { SetupError } from '../../config/settings';

const SEARCHED_ROWS = 50;

export interface Layout<Column extends string = string> {
  /** The headings that each column goes by, best first. Case, accents and punctuation do not count. */
  headings: Record<Column, readonly string[]>;
  required: readonly NoInfer<Column>[];
  maxRows: number;
}

/** The separator and the row that show the most known headings. A title above them would mislead a guess. */
export function findHeader<Column extends string>(head: string, { headings, required }: Layout<Column>) {
  const known = (Object.keys(headings) as Column[]).map((name) => ({
    name,
    keys: headings[name].map(headingKey),
  }));
  const text = `${head}\n`;
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: SEARCHED_ROWS }).data.map((cells, row) => {
      const shown = cells.map(headingKey);
      const columns = known.map(({ name, keys }) => ({
        name,
        at: keys.map((key) => shown.indexOf(key)).find((at) => at >= 0) ?? -1,
      }));
      return { delimiter, row, cells, shown, columns, found: columns.filter(({ at }) => at >= 0) };
    }),
  );
  const header = maxBy(candidates, ({ found }) => found.length)!;
  return {
    ...header,
    missing: required.filter((column) => !header.found.some(({ name }) => name === column)),
  };
}

export function requireHeader<Column extends string>(head: string, layout: Layout<Column>) {
  const header = findHeader(head, layout);
  const missing = header.missing.map((column) => uniq(layout.headings[column].slice(0, 2)).join(' / '));
  if (missing.length > 0) throw new SetupError(`Missing column headings: ${missing.join(', ')}.`);
  const twice = header.found.find(({ at }) => header.shown.lastIndexOf(header.shown[at]!) !== at);
  if (twice) throw new SetupError(`Two columns are headed “${header.cells[twice.at]}”.`);
  return header;
}
