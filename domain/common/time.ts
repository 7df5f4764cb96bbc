import { DateTime, type DurationLike } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

export const toInstant = (milliseconds: number) => new Date(milliseconds).toISOString();

export const dayOf = (instant: string | number, zone: string): Day =>
  DateTime.fromMillis(new Date(instant).getTime(), { zone }).toISODate()!;

/** Months clamp: a month after 30 January is 28 February. */
export const addToDay = (day: Day, duration: DurationLike): Day =>
  DateTime.fromMillis(Date.parse(day), { zone: 'utc' }).plus(duration).toISODate()!;

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The moment when clocks in `zone` show `time` on `day`. A time that summer time skips or repeats still gives one. */
export const momentAt = (day: Day, time: string, zone: string): number =>
  DateTime.fromISO(`${day}T${time}`, { zone }).toMillis();
