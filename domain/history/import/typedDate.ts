import { deburr, trim } from 'es-toolkit/string';
import { day } from '../../common/fields';
import type { Day } from '../../common/time';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface TypedTime {
  time: string;
  zone?: string;
}

/** The day under each order, where that gives one. The two differ only for a date such as 03/04/2026. */
export type TypedDate = Record<DateOrder, Day | undefined> &
  Partial<TypedTime> & {
    /** Only the month was given, and its first day stands for it. */
    isDayAssumed?: boolean;
  };

const MONTHS = [
  'january janvier',
  'february fevrier',
  'march mars',
  'april avril',
  'may mai',
  'june juin',
  'july juillet',
  'august aout',
  'september septembre',
  'october octobre',
  'november novembre',
  'december decembre',
].map((names) => names.split(' '));

// "mar" is both mardi and March, so it counts as a weekday only when a whole date follows it.
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mar(?:di)?)$/;
const FILLERS = ['st', 'nd', 'rd', 'th', 'er', 'of', 'le', 'at', 'a', 't'];
const TIME =
  /(?<![\d:])(\d{1,2})(?: ?[:h] ?(\d\d)(?::\d\d(?:[.,]\d+)?)?| ?h|(?= ?[ap]m)) ?([ap]m)? ?(z|utc|[+-]\d\d(?::?\d\d)?)?$/;
/** As in mars 2025, 06/2025, 2025-06 or oct-25. "March 25" could be a day. */
const MONTH_ALONE = /^(?:(?:[a-z]+|\d\d?)[-/. ]+\d{4}|\d{4}[-/]\d\d?|[a-z]+\.?-\d\d)$/;
const NUMERIC_DATE = /\d{1,4}[-/.]\d\d?[-/.]\d{2,4}/g;
const LONGEST_DATE = 60;
const YEARS_AHEAD = 10;

const pad = (value: string | number) => String(value).padStart(2, '0');
const simplify = (typed: string) => deburr(typed.slice(0, LONGEST_DATE)).toLowerCase().replace(/\s+/g, ' ');

function timeFrom([, hours, minutes = '00', half, offset]: RegExpExecArray): TypedTime | null {
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : hours!;
  const zone = offset && `utc${offset.replace(/^[a-z]+/, '').replace(/(\d\d)(\d\d)/, '$1:$2')}`;
  return { time: `${pad(hour)}:${minutes}`, zone };
}

/** Reads 14:30, 14h30 or 2:30 PM. */
export function readTime(typed: string): TypedTime | null {
  const match = TIME.exec(simplify(typed));
  return match?.index === 0 ? timeFrom(match) : null;
}

function monthNamed(word: string) {
  if (!/^[a-z]{3}/.test(word)) return undefined;
  const matches = MONTHS.filter((names) => names.some((name) => name.startsWith(word)));
  return matches.length === 1 ? String(MONTHS.indexOf(matches[0]!) + 1) : undefined;
}

/** Reads a date as French and English spreadsheets show it, with or without a time. */
export function readDate(typed: string, thisYear: number): TypedDate | null {
  const text = simplify(typed).replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const clock = TIME.exec(text);
  const time = clock && timeFrom(clock);
  const words = (text.slice(0, clock?.index).match(/\d+|[a-z]+/g) ?? []).filter(
    (word) => !FILLERS.includes(word),
  );
  if (words.length === 4 && WEEKDAY.test(words[0]!)) words.shift();
  const isDayAssumed = words.length === 2 && MONTH_ALONE.test(text);
  if (isDayAssumed) words.splice(/^\d{4}/.test(text) ? 2 : 0, 0, '1');
  if (words.length !== 3 || (clock && !time)) return null;

  function dayFrom(date: string, month: string, year: string) {
    if (Number(month) > 12) return undefined;
    const century = year.length > 2 ? '' : 2000 + Number(year) > thisYear + YEARS_AHEAD ? '19' : '20';
    return day.safeParse(`${century}${year}-${pad(monthNamed(month) ?? month)}-${pad(date)}`).data;
  }

  const [first, second, third] = words as [string, string, string];
  const isYearFirst = /^\d{4}$/.test(first);
  const dayFirst = isYearFirst ? dayFrom(third, second, first) : dayFrom(first, second, third);
  const monthFirst = isYearFirst || isDayAssumed ? dayFirst : dayFrom(second, first, third);
  const either = dayFirst ?? monthFirst;
  if (!either) return null;

  const isSpelledOut = words.some(monthNamed);
  // A spreadsheet shows a plain day as its midnight.
  const hasTime = time && (time.time !== '00:00' || time.zone);
  return {
    'day-first': isSpelledOut ? either : dayFirst,
    'month-first': isSpelledOut ? either : monthFirst,
    isDayAssumed,
    ...(hasTime && time),
  };
}

const ANY_YEAR = 2000;

export const isDate = (typed: string) => /\d/.test(typed) && readDate(typed, ANY_YEAR) !== null;

export const isMonthName = (typed: string) => MONTHS.some((names) => names.includes(simplify(typed)));

/** The dates of a cell such as "12/01/2026, 15/03/2026 (Equest)", each with the words that go with it. */
export function datesIn(cell: string): { date: string; rest: string }[] {
  if (isDate(cell)) return [{ date: cell, rest: '' }];
  const [before = '', ...after] = cell.split(NUMERIC_DATE);
  return (cell.match(NUMERIC_DATE) ?? []).map((date, index) => ({
    date,
    rest: trim(`${index === 0 ? before : ''} ${after[index]}`.replace(/\s(?:et|and)\s$/, ''), [
      ...' \n,;:+-()',
    ]),
  }));
}
