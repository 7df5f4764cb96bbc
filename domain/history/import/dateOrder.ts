import { uniq } from 'es-toolkit/array';
import type { Language } from '../../common/language';
import { DATE_ORDERS, type DateOrder, type TypedDate } from './typedDate';

interface FileOrder {
  /** Null when the file has dates in both orders. */
  order: DateOrder | null;
  /** A date to ask about, when nothing in the file says which of day and month comes first. */
  doubt: { order: DateOrder; typed: string; date: TypedDate } | null;
}

/** One date such as 25/03/2026 settles the order for its whole file. */
export function dateOrderOf(
  cells: string[],
  dateOf: (typed: string) => TypedDate | null,
  language: Language,
  chosen?: DateOrder | null,
): FileOrder {
  const telling = uniq(cells).flatMap((typed) => {
    const date = dateOf(typed);
    return date && date['day-first'] !== date['month-first'] ? [{ typed, date }] : [];
  });
  const possible = DATE_ORDERS.filter((order) => telling.every(({ date }) => date[order]));
  const [example] = telling;
  if (possible.length < 2 || !example) return { order: possible[0] ?? null, doubt: null };

  // No spreadsheet writes the month first between dots.
  const order = chosen ?? (language === 'en' && !example.typed.includes('.') ? 'month-first' : 'day-first');
  return { order, doubt: { order, ...example } };
}
