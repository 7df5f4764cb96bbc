import { groupBy, minBy } from 'es-toolkit/array';
import { derivedId } from '../common/derivedId';
import { dayOf, MINUTE, momentAt, toInstant, type Day } from '../common/time';
import type { Signature } from '../sharing/signature';
import { clockTimeAfter, clockTimeOn, dayAt, type ClockTime } from './clockTime';
import { nextScheduledDay, plusDays } from './schedule';
import { GRACE, stepAt, stepOn, type Step, type Treatment } from './steps';
import type { Dose } from './treatment';

/** For this many days, a dose says what it replaced. */
const NEW_FOR_DAYS = 3;
const NO_TICKS: readonly Dose[] = [];

/** One dose of a treatment, ticked or not. */
export interface DoseSlot extends Pick<Dose, 'day' | 'time' | 'state'> {
  treatment: Treatment;
  step: Step;
  /** Several when several people marked it. */
  ticks: readonly (Dose & Signature)[];
}

export type DoseStatus = 'given' | 'skipped' | 'later' | 'due' | 'missed' | 'unrecorded';

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const earliestFirst = (a: DoseSlot, b: DoseSlot) => (a.time < b.time ? -1 : Number(a.time > b.time));

export const doseKey = ({ treatment, day, time }: DoseSlot) => `${treatment.id} ${day} ${time}`;

/** One for each person, on all of their phones, so that two people who give a dose make two records. The owner has no `memberId`. */
export const tickId = (dose: DoseSlot, memberId?: string | null) =>
  derivedId('dose', doseKey(dose), ...(memberId ? [memberId] : []));

/** What a tick says of a dose. */
export const markOf = ({ step }: DoseSlot, state: DoseSlot['state'], now: number) => ({
  state,
  stepId: step.id,
  stepAsShown: { dose: step.dose, trackedFrom: step.trackedFrom },
  markedAt: state === 'open' ? null : toInstant(now),
});

export const timesGiven = ({ ticks }: Pick<DoseSlot, 'ticks'>) =>
  ticks.filter(({ state }) => state === 'given').length;

/** A stopped treatment is finished at once, not at midnight. */
export function phaseOn(
  { firstDay, lastDay, stoppedAt }: Pick<Treatment, 'firstDay' | 'lastDay' | 'stoppedAt'>,
  day: Day,
) {
  if ((stoppedAt && day >= dayAt(stoppedAt)) || (lastDay && day > lastDay)) return 'finished';
  return day < firstDay ? 'upcoming' : 'current';
}

export const isGivenWhenNeeded = (treatment: Treatment, day: Day) =>
  phaseOn(treatment, day) === 'current' && stepOn(treatment, day).schedule.kind === 'needed';

function nextDayOfStep({ schedule, countsFrom, firstDay, lastDay }: Step, from: Day): Day | null {
  if (lastDay && from > lastDay) return null;
  const day = nextScheduledDay(schedule, countsFrom, from > firstDay ? from : firstDay);
  return day && (!lastDay || day <= lastDay) ? day : null;
}

/** The first day from `from` on that the schedule names. */
export function nextDoseDay({ steps }: Pick<Treatment, 'steps'>, from: Day): Day | null {
  for (const step of steps) {
    const day = nextDayOfStep(step, from);
    if (day) return day;
  }
  return null;
}

/** A tick follows a correction of its step. If the step was replaced instead, it keeps the amount that it was shown. */
export function stepOfTick(treatment: Treatment, { stepId, stepAsShown: shown, day, time }: Dose): Step {
  const named = treatment.steps.find(({ id }) => id === stepId);
  const step = named ?? stepAt(treatment, clockTimeOn(day, time));
  const wasReplaced = shown && shown.dose !== step.dose && shown.trackedFrom !== named?.trackedFrom;
  return wasReplaced ? { ...step, ...shown } : step;
}

function tickedSlots(treatment: Treatment, day: Day, ticks: readonly Dose[]): DoseSlot[] {
  const { id, firstDay, lastDay } = treatment;
  // What was given stays on record, even if another phone had ended the treatment by then.
  const isWithin = day >= firstDay && (!lastDay || day <= lastDay);
  const marked = ticks.filter(
    (tick) =>
      tick.day === day &&
      tick.treatmentId === id &&
      (tick.state === 'given' || (tick.state === 'skipped' && isWithin)),
  );
  return Object.entries(groupBy(marked, ({ time }) => time)).map(([time, together]) => {
    const tick = together.find(({ state }) => state === 'given') ?? together[0]!;
    return { treatment, step: stepOfTick(treatment, tick), day, time, state: tick.state, ticks: together };
  });
}

/** A dose at a time that has since been changed stands for the nearest new one, so that none is asked for twice. */
function timesLeft(step: Step, earlier: DoseSlot[]): string[] {
  let times = step.times.filter((time) => !earlier.some((slot) => slot.time === time));
  for (const slot of earlier) {
    if (step.times.includes(slot.time) || slot.step.startsAt > step.startsAt) continue;
    const nearest = minBy(times, (time) => Math.abs(minutesOf(time) - minutesOf(slot.time)));
    times = times.filter((time) => time !== nearest);
  }
  return times;
}

/** A day's doses, earliest first. `ticks` may hold other treatments' and other days'. */
export function dosesOn(treatment: Treatment, day: Day, ticks: readonly Dose[] = NO_TICKS): DoseSlot[] {
  const slots = ticks.length > 0 ? tickedSlots(treatment, day, ticks) : [];
  for (const step of treatment.steps) {
    if (step.firstDay > day || nextDayOfStep(step, day) !== day) continue;
    for (const time of slots.length > 0 ? timesLeft(step, slots) : step.times) {
      const at = clockTimeOn(day, time);
      if (at >= step.startsAt && (!step.endsAt || at < step.endsAt))
        slots.push({ treatment, step, day, time, state: 'open', ticks: NO_TICKS });
    }
  }
  return slots.sort(earliestFirst);
}

/** Each day that has doses, from `first` to `last`. `ticks` are the treatment's own. */
export function* doseDays(treatment: Treatment, ticks: readonly Dose[], first: Day, last: Day) {
  const byDay = groupBy(
    ticks.filter(({ day }) => day >= first && day <= last),
    ({ day }) => day,
  );
  const tickedDays = Object.keys(byDay).sort().reverse();
  for (let from = first; ;) {
    const [planned, ticked] = [nextDoseDay(treatment, from), tickedDays.at(-1)];
    const day = ticked && (!planned || ticked <= planned) ? tickedDays.pop() : planned;
    if (!day || day > last) return;
    const doses = dosesOn(treatment, day, byDay[day]);
    if (doses.length > 0) yield { day, doses };
    from = plusDays(day, 1);
  }
}

/** Null while the treatment is ongoing, or given when needed. */
export function doseCount(treatment: Treatment, ticks: readonly Dose[] = NO_TICKS): number | null {
  const { firstDay, lastDay, steps } = treatment;
  if (!lastDay || steps.some(({ schedule }) => schedule.kind === 'needed')) return null;
  const days = [firstDay, lastDay, ...ticks.map(({ day }) => day)].sort();
  let count = 0;
  for (const { doses } of doseDays(treatment, ticks, days[0]!, days.at(-1)!)) count += doses.length;
  return count;
}

export function doseStatus({ step, day, time, state }: DoseSlot, now: number, zone: string): DoseStatus {
  if (state !== 'open') return state;
  const at = momentAt(day, time, zone);
  if (now < at) return 'later';
  if (now < at + GRACE) return 'due';
  return step.trackedFrom && at < Date.parse(step.trackedFrom) ? 'unrecorded' : 'missed';
}

/** Where the past ends: just after the last of today's doses that is settled. A change starts there. */
export function endOfPast(
  treatment: Treatment,
  ticks: readonly Dose[],
  now: number,
  zone: string,
): ClockTime {
  const today = dayOf(now, zone);
  const settled = dosesOn(treatment, today, ticks).findLast((dose) =>
    dose.state === 'skipped'
      ? momentAt(today, dose.time, zone) <= now
      : ['given', 'missed'].includes(doseStatus(dose, now, zone)),
  );
  return settled ? clockTimeAfter(clockTimeOn(today, settled.time), MINUTE) : clockTimeOn(today);
}

/** The amount that this one replaced, while a carer may still have the old one in mind. */
export function replacedDose({ treatment: { steps }, step, day }: DoseSlot): string | null {
  const previous = steps[steps.indexOf(step) - 1]?.dose;
  return previous && previous !== step.dose && day < plusDays(step.firstDay, NEW_FOR_DAYS) ? previous : null;
}
