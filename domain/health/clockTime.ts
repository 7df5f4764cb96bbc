import { z } from 'zod';
import { day } from '../common/fields';
import { bilingual } from '../common/language';
import { localTime, toInstant, type Day } from '../common/time';

/** `YYYY-MM-DDTHH:mm` on the yard's clock, like a dose, so that it parts the same doses in every time zone. */
export type ClockTime = string;

const BAD_CLOCK_TIME = bilingual(
  'Give a day and a time with no zone, such as 2027-03-25T10:00.',
  'Indiquez un jour et une heure sans fuseau, comme 2027-03-25T10:00.',
);

export const dayAt = (at: ClockTime): Day => at.slice(0, 10);
export const clockTimeOn = (on: Day, time = '00:00'): ClockTime => `${on}T${time}`;

export function clockTimeOf(moment: number, zone: string): ClockTime {
  const shown = localTime(moment, zone);
  return clockTimeOn(shown.day, shown.time);
}

export const clockTimeAfter = (at: ClockTime, milliseconds: number): ClockTime =>
  toInstant(Date.parse(`${at}Z`) + milliseconds).slice(0, 16);

export const clockTime = z
  .string()
  .refine(
    (at) => /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(at) && day.safeParse(dayAt(at)).success,
    BAD_CLOCK_TIME,
  );
