import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { whole } from '../common/fields';
import { bilingual } from '../common/language';
import { addToDay, DAY, toInstant, type Day } from '../common/time';

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const NO_WEEKDAY = bilingual('Choose at least one day.', 'Choisissez au moins un jour.');

/** The days on which a treatment is given. */
export const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('days'), every: whole(1, 365) }),
  z.object({
    kind: z.literal('weekdays'),
    weekdays: z
      .array(whole(1, 7))
      .min(1, NO_WEEKDAY)
      .max(WEEKDAYS.length)
      .transform((weekdays) => uniq(weekdays).sort()),
  }),
  z.object({ kind: z.literal('monthly'), lasting: whole(1, 28) }),
  z.object({ kind: z.literal('needed') }),
]);

export type Schedule = z.output<typeof scheduleSchema>;
export const DAILY: Schedule = { kind: 'days', every: 1 };

// Schedules are walked a day at a time, and reading or writing a date costs more than the rest of a step.
const numberOfDay = memoize((day: Day) => Date.parse(day) / DAY);
const dayOfNumber = memoize((number: number): Day => toInstant(number * DAY).slice(0, 10));

export const plusDays = (day: Day, days: number) => dayOfNumber(numberOfDay(day) + days);
export const weekdayOf = (day: Day) => new Date(numberOfDay(day) * DAY).getUTCDay() || 7;

const monthNumber = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
const monthsAfter = memoize((day: Day) => memoize((months: number) => addToDay(day, { months })));

/** The first day from `day` on that a schedule begun on `start` names. Null for "when needed". */
export function nextScheduledDay(schedule: Schedule, start: Day, day: Day): Day | null {
  switch (schedule.kind) {
    case 'days': {
      const past = (numberOfDay(day) - numberOfDay(start)) % schedule.every;
      return past === 0 ? day : plusDays(day, schedule.every - past);
    }
    case 'weekdays': {
      const weekday = weekdayOf(day);
      const next = schedule.weekdays.find((each) => each >= weekday) ?? schedule.weekdays[0]! + 7;
      return plusDays(day, next - weekday);
    }
    case 'monthly': {
      const months = monthNumber(day) - monthNumber(start);
      const first = [Math.max(0, months - 1), months, months + 1]
        .map((count) => monthsAfter(start)(count))
        .find((each) => plusDays(each, schedule.lasting) > day)!;
      return first > day ? first : day;
    }
    case 'needed':
      return null;
  }
}
