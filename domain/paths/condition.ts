import { DateTime } from 'luxon';
import type { Day } from '../common/time';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = 'mo tu we th fr sa su'.split(' ');

const DATE = `(?:\\d{4} )?(?:${MONTHS.join('|')})(?: \\d\\d?(?!:?\\d))?`;
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const TIME = '(?:\\d\\d?:\\d\\d|sunrise|sunset|dawn|dusk)';
const listOf = (first: string, last = first) => `${first}(?:-(?:${last}))?(?:,${first}(?:-(?:${last}))?)*`;

/** Dates, weeks, weekdays and hours, each optional: the part of OpenStreetMap's opening hours that closures use. */
const PERIOD = new RegExp(
  `^(${listOf(DATE, `${DATE}|\\d\\d?`)})?:? ?(?:week (${listOf('\\d\\d?')}))? ?(${listOf(WEEKDAY)})? ?((?:${TIME}-${TIME},?)+)?$`,
);
const AT_NIGHT = /^(sunset|dusk|2[0-4]:\d\d|0?[0-3]:\d\d)-(sunrise|dawn|0?[4-6]:\d\d|0?7:00)$/;
const ABOUT_VEHICLES = /^(max)?(weight|weightrating|axleload|length|width) ?>=? ?[\d.]+ ?[a-z]?$/;

const periodsIn = (condition: string) =>
  condition
    .toLowerCase()
    .replace(/[()]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,]) ?/g, '$1')
    .split(';')
    .map((period) => period.trim())
    .filter((period) => !AT_NIGHT.test(period) && !ABOUT_VEHICLES.test(period));

/** It holds only at night, or only for lorries. */
export const isIrrelevant = (condition: string) => periodsIn(condition).length === 0;

/** A range may wrap round the end of the year or the week. */
const isWithin = (value: number, first: number, last = first) =>
  first <= last ? value >= first && value <= last : value >= first || value <= last;

/** A list that is left out holds always. */
const anyRange = (list: string | undefined, holds: (first: string, last: string) => boolean) =>
  !list ||
  list.split(',').some((range) => {
    const [first, last = first] = range.split('-');
    return holds(first!, last!);
  });

function readDate(text: string) {
  const [, year, month, day] = /^(?:(\d{4}) )?([a-z]+)? ?(\d+)?$/.exec(text)!;
  return { year: Number(year), month: MONTHS.indexOf(month!) + 1, day: Number(day) };
}

function isWithinDates({ year, month, day }: DateTime, firstText: string, lastText: string) {
  const [first, last] = [readDate(firstText), readDate(lastText)];
  const from = first.month * 100 + (first.day || 1);
  const to = (last.month || first.month) * 100 + (last.day || 31);
  if (!first.year) return isWithin(month * 100 + day, from, to);
  const lastYear = last.year || first.year + Number(to < from);
  return isWithin(year * 10_000 + month * 100 + day, first.year * 10_000 + from, lastYear * 10_000 + to);
}

type Coverage = 'none' | 'part' | 'whole';

function coverageOf(period: string, date: DateTime): Coverage {
  const [read, dates, weeks, weekdays, hours] = PERIOD.exec(period) ?? [];
  if (!read) return 'part';
  const isThatDay =
    anyRange(dates, (first, last) => isWithinDates(date, first, last)) &&
    anyRange(weeks, (first, last) => isWithin(date.weekNumber, Number(first), Number(last))) &&
    anyRange(weekdays, (first, last) =>
      isWithin(date.weekday - 1, WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last)),
    );
  if (!isThatDay || AT_NIGHT.test(hours ?? '')) return 'none';
  return hours ? 'part' : 'whole';
}

/** How much of a day's riding hours a condition covers. One that cannot be read may cover part of any day. */
export function coverageOn(condition: string, day: Day): Coverage {
  const date = DateTime.fromISO(day, { zone: 'utc', locale: 'en' });
  const coverages = periodsIn(condition).map((period) => coverageOf(period, date));
  return coverages.includes('whole') ? 'whole' : coverages.includes('part') ? 'part' : 'none';
}
