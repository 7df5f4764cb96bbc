import { addToDay, daysBetween, type Day } from '../common/time';
import type { Interval, Routine } from './routine';

const LONGEST_NOTICE_DAYS = 30;
const USUAL_DAYS = { days: 1, weeks: 7, months: 30 };
const MOST_DAYS = { ...USUAL_DAYS, months: 31 };

export const dueAfter = (doneOn: Day, { every, unit }: Interval) => addToDay(doneOn, { [unit]: every });

/** Care is "soon" for the last third of its interval. */
export const noticeDaysFor = ({ every, unit }: Interval) =>
  Math.min(LONGEST_NOTICE_DAYS, Math.floor((every * USUAL_DAYS[unit]) / 3));

/** Each turn is counted from the first, so that the 31st comes back after a short month. */
function turnFrom(earliest: Day, first: Day, { every, unit }: Interval): Day {
  let turns = Math.max(0, Math.floor(daysBetween(first, earliest) / (every * MOST_DAYS[unit])));
  for (; ; turns++) {
    const turn = addToDay(first, { [unit]: every * turns });
    if (turn >= earliest) return turn;
  }
}

/** Care meets the turn that is open, however late, or a little ahead of it. Done at any other time, it is an extra. */
function openTurn(first: Day, interval: Interval, doneDays: readonly Day[]): Day {
  const noticeDays = noticeDaysFor(interval);
  return doneDays.reduce((turn, doneOn) => {
    if (daysBetween(doneOn, turn) > noticeDays) return turn;
    return turnFrom(addToDay(doneOn > turn ? doneOn : turn, { days: 1 }), first, interval);
  }, first);
}

/** When a routine next falls due by its own rhythm. `doneDays` are distinct and in order. */
export function nextDueDay(routine: Routine, doneDays: readonly Day[]): Day {
  const { fixedOn, startedOn } = routine;
  // The owner chose the first turn knowing of the care before it, so that care does not meet it.
  if (fixedOn)
    return openTurn(
      fixedOn,
      routine,
      doneDays.filter((day) => day >= fixedOn || day >= startedOn),
    );
  const lastDoneOn = doneDays.at(-1);
  return lastDoneOn ? dueAfter(lastDoneOn, routine) : startedOn;
}

/** What falls in a pause waits for its end, or for the first turn after it. */
export function afterPause(dueOn: Day, routine: Routine): Day {
  const { pausedUntil, fixedOn } = routine;
  if (!pausedUntil || dueOn >= pausedUntil) return dueOn;
  return fixedOn ? turnFrom(pausedUntil, fixedOn, routine) : pausedUntil;
}
