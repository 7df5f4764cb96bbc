import { memoize } from 'es-toolkit/function';
import { DateTime, Info } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** No zone changes its clocks twice within the longest of these. */
const SPANS = [14 * DAY, DAY];

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

export type Period = Partial<Record<'years' | 'months' | 'weeks' | 'days', number>>;

export const toInstant = (milliseconds: number) => new Date(milliseconds).toISOString();

/** Empty for a date that a form has left blank. */
const readUtc = (milliseconds: number) => (Number.isNaN(milliseconds) ? '' : toInstant(milliseconds));

/** A zone's minutes ahead of UTC at any moment. Asking Intl is slow, so it is asked only at the ends of a span. */
export const offsetsOf = memoize((zoneName: string) => {
  const zone = Info.normalizeZone(zoneName);
  const offsetOnDay = memoize((days: number) => zone.offset(days * DAY));
  return (moment: number) => {
    for (const span of SPANS) {
      const start = Math.floor(moment / span) * span;
      const offset = offsetOnDay(start / DAY);
      if (offset === offsetOnDay((start + span) / DAY)) return offset;
    }
    return zone.offset(moment);
  };
});

/** What calendars and clocks in `zone` show at an instant. */
export function localTime(instant: string | number, zone: string): { day: Day; time: string } {
  const moment = new Date(instant).getTime();
  const shown = readUtc(moment + offsetsOf(zone)(moment) * MINUTE);
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

export const dayOf = (instant: string | number, zone: string): Day => localTime(instant, zone).day;

/** Months come first, and clamp: a month after 30 January is 28 February. */
export function addToDay(day: Day, { years, months, weeks = 0, days = 0 }: Period): Day {
  const start = Date.parse(day);
  const moved =
    years || months ? DateTime.fromMillis(start, { zone: 'utc' }).plus({ years, months }).toMillis() : start;
  return readUtc(moved + (weeks * 7 + days) * DAY).slice(0, 10);
}

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY;

/**
 * The moment when clocks in `zone` show `time` on `day`. A time that summer time skips comes an hour on, and one that
 * it repeats is always the first: Luxon would choose by the season in which the app was started.
 */
export function momentAt(day: Day, time: string, zone: string): number {
  const offsetAt = offsetsOf(zone);
  const shown = Date.parse(`${day}T${time}Z`);
  const offsets = [offsetAt(shown - DAY), offsetAt(shown + DAY)] as const;
  const offset = offsets.find((each) => offsetAt(shown - each * MINUTE) === each) ?? offsets[0];
  return shown - offset * MINUTE;
}
