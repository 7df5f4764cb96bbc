import { bilingual } from '../../common/language';
import { momentAt, toInstant, type Day } from '../../common/time';
import { NOT_YET } from '../../common/validation';
import { refuse } from './cellFault';
import type { Cells } from './columns';
import { readTime, type DateOrder, type TypedDate } from './typedDate';

const UTC_OFFSET = /^UTC(?:[+-][01]?\d(?::[0-5]\d)?)?$/i;
const MIDDAY = '12:00';

const REASONS = {
  date: bilingual(
    'Write a real date with its day, month and year, such as 2026-03-25, or give the column a date format.',
    'Écrivez une date réelle avec son jour, son mois et son année, comme 25/03/2026, ou mettez la colonne au format date.',
  ),
  dateOrder: bilingual(
    'The file has both day-first and month-first dates, so this one could be either.',
    'Le fichier mêle des dates jour/mois et mois/jour\u00a0: celle-ci peut se lire des deux façons.',
  ),
  time: bilingual('Write a time such as 14:30.', 'Écrivez une heure comme 14:30.'),
  zone: bilingual('Write a zone such as UTC+1.', 'Écrivez un fuseau comme UTC+1.'),
};

export interface DateContext {
  now: number;
  today: Day;
  zone: string;
  /** Null when the file has dates in both orders. */
  order: DateOrder | null;
  dateOf(typed: string): TypedDate | null;
}

export function whenOf(cells: Cells, { dateOf, order, zone }: DateContext) {
  const date = dateOf(cells.date) ?? refuse('date', REASONS.date);
  const { 'day-first': dayFirst, 'month-first': monthFirst } = date;
  const isPlain = !dayFirst || !monthFirst || dayFirst === monthFirst;
  const day = isPlain ? (dayFirst ?? monthFirst)! : date[order ?? refuse('date', REASONS.dateOrder)]!;
  const clock = cells.time ? (readTime(cells.time) ?? refuse('time', REASONS.time)) : date;
  if (cells.zone && !UTC_OFFSET.test(cells.zone)) refuse('zone', REASONS.zone);
  return {
    day,
    time: clock.time ?? null,
    zone: clock.zone ?? (cells.zone || zone),
    isDayAssumed: !!date.isDayAssumed,
  };
}

export type When = ReturnType<typeof whenOf>;

export function pastInstant({ day, time, zone }: When, { now, today }: DateContext) {
  if (day > today) refuse('date', NOT_YET);
  return toInstant(Math.min(now, momentAt(day, time ?? MIDDAY, zone)));
}
