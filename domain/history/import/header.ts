import { maxBy } from 'es-toolkit/array';
import { headingKey } from '../../common/spreadsheet';
import { HEADINGS, meaningsOf } from './columns';
import { isDate } from './typedDate';
import { meaningOf } from './words';

export const HEADER_SEARCH_ROWS = 50;
export const LONGEST_HEADING = 80;

export interface Row {
  /** As a spreadsheet numbers its rows. */
  line: number;
  /** Trimmed. At least one is filled. */
  cells: string[];
  /** Bilingual. Set when the cells cannot be trusted. */
  fault?: string;
}

const COLUMN_HEADED = meaningsOf(HEADINGS, headingKey);

export const columnHeaded = (heading: string) => COLUMN_HEADED.get(headingKey(heading));

/** The first row that shows the most known headings. A title above it has one cell, and a row of care has a date. */
export function findHeader(rows: readonly Row[]) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).flatMap(({ cells }, index) => {
    const headings = cells.filter((cell) => cell && cell.length <= LONGEST_HEADING);
    if (headings.length < 2 || headings.some(isDate)) return [];
    const columns = headings.filter(columnHeaded).length;
    return [{ index, score: 2 * columns + headings.filter((heading) => meaningOf(heading)).length }];
  });
  return maxBy(candidates, ({ score }) => score);
}
