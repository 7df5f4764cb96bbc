import { parseAmount } from '../../common/money';
import { TOO_MANY_CELLS } from '../../common/spreadsheet';
import { fold } from '../../common/text';
import { isFormulaError } from './cellFault';
import { NO_CELLS, withoutFormulaGuard, type Cells } from './columns';
import { columnHeaded, findHeader, type Row } from './header';
import type { HorseFinder } from './horses';
import { LEAVE_OUT, type Ask } from './questions';
import { rolesOf } from './roles';
import { datesIn, isDate, isMonthName } from './typedDate';
import { meaningOf } from './words';
import type { Sheet } from './workbook';

const TOTAL = /^(?:grand |sous.|sub.?)?tota(?:l|ls|ux)\b/i;
const YEAR = /\b(?:19|20)\d\d\b/g;
const DAY_WITHOUT_YEAR = /^\d{1,2}(?:er)?[-/. ]+(?:\d{1,2}|[^\d\s]+)$/;
const TICK = /^(?:[x✓✔☑✅]|oui|yes|ok|fait|done|vrai|true)$/i;
const NOTHING = /^(?:[\s€$£/–—0.,-]*|non|no|n\/?[ac]|faux|false)$/i;
/** A sheet whose name has only such words is no horse's. */
const PLAIN_WORD =
  /^(?:feuil\w*|sheet\d*|tab\w*|soins?|care|suivi|sante|health|carnet|chevaux|horses|depenses?|expenses|frais|costs|budget|comptes?|historique|history|log|de|des|\d+)$/;

/** The sum under a table is no care. */
const isTotal = ({ cells }: Row) => cells.some((cell) => TOTAL.test(cell)) && !cells.some(isDate);

/** A formula was copied down past the last row. */
const isOnlyErrors = ({ cells }: Row) => cells.every((cell) => !cell || isFormulaError(cell));

function onlyYearIn(text: string) {
  const years = text.match(YEAR) ?? [];
  return new Set(years).size === 1 ? years[0] : undefined;
}

/** What one cell of a column for a kind or a horse says: its dates, or else an amount, a tick or some words. */
function spread(base: Cells, cell: string, hasDateColumn: boolean): Cells[] {
  if (NOTHING.test(cell)) return [];
  const withWords = (cells: Cells, words: string): Cells => {
    if (!words || TICK.test(words)) return cells;
    if (parseAmount(words) || isFormulaError(words)) return { ...cells, cost: words };
    return cells.type ? { ...cells, notes: `${words}\n${cells.notes}`.trim() } : { ...cells, type: words };
  };
  if (hasDateColumn && !isDate(cell)) return [withWords(base, cell)];
  const dates = datesIn(cell);
  return dates.length > 0
    ? dates.map(({ date, rest }) => withWords({ ...base, date }, rest))
    : [{ ...base, date: cell }];
}

/**
 * Brings a sheet of any layout to one: a set of cells for each thing that happened. `cellsOf` must be given the rows
 * in order, since a row that holds only a horse or a year is about those under it. Null for a sheet with no dates.
 */
export function readLayout({ name, rows: allRows }: Sheet, horses: HorseFinder, ask: Ask) {
  const header = findHeader(allRows);
  if (!header) return null;
  const headings = allRows[header.index]!.cells;
  const rows = allRows.slice(header.index + 1);
  const titles = [name ?? '', ...allRows.slice(0, header.index).map(({ cells }) => cells.join(' '))];
  const titledHorse = titles.map(horses.mentionedIn).find(Boolean);
  const roles = rolesOf({ headings, rows, namesHorse: !!titledHorse }, horses, ask);
  if (!roles) return null;

  const isNamedForKind = !!name && !horses.isHorse(name) && !!meaningOf(name);
  const mayBeNewHorse =
    !!name &&
    !isNamedForKind &&
    !roles.includes('horse') &&
    !fold(name)
      .split(' ')
      .every((word) => PLAIN_WORD.test(word));
  const sheetKind = isNamedForKind && !roles.includes('type') ? name : '';
  const spreadColumns = roles.flatMap((role, at) => (role === 'ofKind' || role === 'ofHorse' ? [at] : []));
  const hasDateColumn = roles.includes('date');
  const noteLabels = headings.map((heading) => (!heading || columnHeaded(heading) ? '' : `${heading}: `));
  let horse = titledHorse ?? (mayBeNewHorse ? name : '');
  let year = onlyYearIn(titles.join(' '));

  /** A lone horse, year, month or sum. */
  function isDivider(filled: string[]) {
    const [only = ''] = filled;
    if (filled.length > 1) return false;
    if (horses.isHorse(only)) horse = only;
    if (onlyYearIn(only) === only) year = only;
    return horses.isHorse(only) || isMonthName(only) || (!sheetKind && isDate(only)) || !!parseAmount(only);
  }

  const plainCells = (row: Row) => {
    const cells = { ...NO_CELLS };
    roles.forEach((role, at) => {
      const cell = row.cells[at];
      if (!cell || role === LEAVE_OUT || role === 'ofKind' || role === 'ofHorse') return;
      if (role !== 'notes') cells[role] ||= withoutFormulaGuard(cell);
      else cells.notes += `${cells.notes && '\n'}${noteLabels[at]}${withoutFormulaGuard(cell)}`;
    });
    cells.horse ||= horse;
    cells.type ||= sheetKind;
    if (year && DAY_WITHOUT_YEAR.test(cells.date)) cells.date += ` ${year}`;
    return cells;
  };

  return {
    rows,
    whyUnreadable: ({ cells, fault }: Row) =>
      fault ??
      (cells.length > headings.length && cells.slice(headings.length).some(Boolean)
        ? TOO_MANY_CELLS
        : undefined),
    cellsOf(row: Row): Cells[] {
      const isHeaderAgain = headings.every((heading, at) => heading === (row.cells[at] ?? ''));
      if (isHeaderAgain || isTotal(row) || isOnlyErrors(row)) return [];
      if (!spreadColumns.some((at) => row.cells[at]) && isDivider(row.cells.filter(Boolean))) return [];
      const plain = plainCells(row);
      if (spreadColumns.length === 0) return [plain];

      const { weight, temperature, cost, date } = plain;
      const shared = { ...plain, weight: '', temperature: '', cost: '' };
      const found = spreadColumns.flatMap((at) =>
        spread(
          { ...shared, [roles[at] === 'ofKind' ? 'type' : 'horse']: headings[at] },
          row.cells[at] ?? '',
          hasDateColumn,
        ),
      );
      // The row's one amount counts once.
      if (found[0] && !found.some((cells) => cells.cost)) found[0].cost = cost;
      if (found.length === 0 && date && (plain.notes || cost)) return [plain];
      return date && (weight || temperature)
        ? [...found, { ...NO_CELLS, horse: plain.horse, date, weight, temperature }]
        : found;
    },
  };
}
