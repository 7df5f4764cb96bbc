import { compact, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { leadsOf, momentOfEvent } from '../../care/careEvent';
import { daysBetween, MINUTE, momentAt, type Day } from '../../common/time';
import { nextDoseDay } from '../doses';
import { plusDays } from '../schedule';
import { STOCK_WARNING_DAYS } from '../stock';
import type { OpenTasks, Task } from './tasks';

const WEEK = 7;
/** A treatment for life may never fall on the weekdays that someone chose. */
const MOST_DAYS_PASSED_OVER = 100;

/** A moment at which one task wants the rider's attention. */
export interface Call {
  at: number;
  task: Task;
  /** One of a series that may never end: a dose or a weekly nudge. */
  repeats: boolean;
}

// Each list below is complete up to at least its first `enough` moments after now.

const lowest = (numbers: number[], count: number) =>
  uniq(numbers)
    .sort((a, b) => a - b)
    .slice(0, count);

export const visitCalls = ({ visits, zone }: OpenTasks): Call[] =>
  visits.flatMap((visit) =>
    uniq(visit.events.flatMap(leadsOf)).map((minutes) => ({
      at: momentOfEvent(visit.lead, zone) - minutes * MINUTE,
      task: { kind: 'visit', visit },
      repeats: false,
    })),
  );

/** An unbooked routine calls when it becomes "soon", on its due day, and each week after. */
export function dueCalls({ dues, today, zone }: OpenTasks, dueTime: string, enough: number): Call[] {
  // Days are counted from today, so that only those kept pay for a time zone look-up.
  const schedules = dues.map((due) => {
    const booked = due.booking && due.bookedUntil;
    const from = booked ? daysBetween(today, booked) + 1 : 0;
    const dueIn = daysBetween(today, due.dueOn);
    const firstNudge = dueIn + WEEK * Math.max(1, Math.ceil((from - dueIn) / WEEK));
    return { due, firstNudge, notices: [dueIn - due.noticeDays, dueIn].filter((day) => day >= from) };
  });
  // One more than enough, since today's hour may have passed.
  const count = enough + 1;
  const noticeDays = lowest(
    schedules.flatMap(({ notices }) => notices),
    count,
  );
  const nudgeDays = lowest(
    lowest(
      schedules.map(({ firstNudge }) => firstNudge),
      count,
    ).flatMap((first) => range(first, first + count * WEEK, WEEK)),
    count,
  );
  return uniq([...noticeDays, ...nudgeDays]).flatMap((days) => {
    const at = momentAt(plusDays(today, days), dueTime, zone);
    return schedules
      .filter(
        ({ notices, firstNudge }) =>
          notices.includes(days) || (days >= firstNudge && (days - firstNudge) % WEEK === 0),
      )
      .map(({ due, notices }): Call => ({
        at,
        task: { kind: 'due', due },
        repeats: !notices.includes(days),
      }));
  });
}

/** A stock calls two weeks before its last dose, a week before, and on the day. */
export const stockCalls = ({ shortages, zone }: OpenTasks, dueTime: string): Call[] =>
  shortages.flatMap((shortage) =>
    [STOCK_WARNING_DAYS, WEEK, 0].map((days) => ({
      at: momentAt(plusDays(shortage.level.lastDoseOn ?? shortage.level.shortOn!, -days), dueTime, zone),
      task: { kind: 'stock', shortage },
      repeats: false,
    })),
  );

export function doseCalls({ treatments, doses, today, now, zone }: OpenTasks, enough: number): Call[] {
  const ahead = treatments.filter((treatment) => nextDoseDay(treatment, today));
  const firstDayFrom = (day: Day): Day | undefined =>
    compact(ahead.map((treatment) => nextDoseDay(treatment, day))).sort()[0];
  const calls: Call[] = [];
  const moments = new Set<number>();
  let day = firstDayFrom(today);
  let passedOver = 0;
  while (day && moments.size < enough && passedOver < MOST_DAYS_PASSED_OVER) {
    const open = doses(day);
    passedOver = open.length > 0 ? 0 : passedOver + 1;
    for (const time of uniq(open.map((dose) => dose.time))) {
      const at = momentAt(day, time, zone);
      if (at > now) moments.add(at);
      for (const dose of open)
        if (dose.time === time) calls.push({ at, task: { kind: 'dose', dose }, repeats: true });
    }
    day = firstDayFrom(plusDays(day, 1));
  }
  return calls;
}
