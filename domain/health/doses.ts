import { minBy, sortBy } from 'es-toolkit/array';
import { daysBetween, HOUR, momentAt, type Day } from '../common/time';
import type { Dose, Treatment } from './treatment';

/** A dose is due for this long, and then missed. */
const GRACE = 2 * HOUR;

/** One dose of a treatment's schedule, ticked or not. */
export interface DoseSlot extends Pick<Dose, 'day' | 'time' | 'state'> {
  treatment: Treatment;
}

export type DoseStatus = 'given' | 'skipped' | 'later' | 'due' | 'missed' | 'unrecorded';

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function phaseOn({ firstDay, lastDay }: Treatment, day: Day) {
  if (day < firstDay) return 'upcoming';
  return lastDay && day > lastDay ? 'finished' : 'current';
}

/** Null while the treatment is ongoing. */
export const doseCount = ({ firstDay, lastDay, times }: Pick<Treatment, 'firstDay' | 'lastDay' | 'times'>) =>
  lastDay ? (daysBetween(firstDay, lastDay) + 1) * times.length : null;

/** A day's doses, earliest first. `ticks` may hold other treatments' and other days'. */
export function dosesOn(treatment: Treatment, day: Day, ticks: readonly Dose[]): DoseSlot[] {
  if (phaseOn(treatment, day) !== 'current') return [];
  const ticked = ticks.filter(
    (tick) => tick.treatmentId === treatment.id && tick.day === day && tick.state !== 'open',
  );
  let openTimes = treatment.times.filter((time) => !ticked.some((tick) => tick.time === time));
  // A tick at a time that has since been changed stands for the nearest new one, so no dose is asked for twice.
  for (const tick of ticked.filter(({ time }) => !treatment.times.includes(time))) {
    const nearest = minBy(openTimes, (time) => Math.abs(minutesOf(time) - minutesOf(tick.time)));
    openTimes = openTimes.filter((time) => time !== nearest);
  }
  const slots = [...ticked, ...openTimes.map((time) => ({ time, state: 'open' as const }))];
  return sortBy(slots, ['time']).map(({ time, state }) => ({ treatment, day, time, state }));
}

export function doseStatus({ treatment, day, time, state }: DoseSlot, now: number, zone: string): DoseStatus {
  if (state !== 'open') return state;
  const at = momentAt(day, time, zone);
  if (now < at) return 'later';
  if (now < at + GRACE) return 'due';
  return treatment.trackedFrom && at < Date.parse(treatment.trackedFrom) ? 'unrecorded' : 'missed';
}
