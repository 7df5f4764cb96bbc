import { compact, groupBy, sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { HOUR, MINUTE, type Day } from '../common/time';
import { clockTimeAfter, clockTimeOn, dayAt, type ClockTime } from './clockTime';
import { plusDays } from './schedule';
import type { Regimen, StepRecord, TreatmentRecord } from './treatment';

/** A dose is due for this long, and then missed. */
export const GRACE = 2 * HOUR;

export interface Step extends Regimen {
  id: string;
  trackedFrom: string | null;
  startsAt: ClockTime;
  /** The first time that it no longer covers. */
  endsAt: ClockTime | null;
  firstDay: Day;
  lastDay: Day | null;
  /** Its schedule counts from this day, so that a new amount keeps the rhythm. */
  countsFrom: Day;
}

/** What every rule reads: the steps, oldest first, stand in for the record's own regimen. */
export interface Treatment extends Omit<TreatmentRecord, keyof Regimen | 'trackedFrom'> {
  steps: Step[];
}

type Start = Regimen & Pick<Step, 'id' | 'startsAt' | 'trackedFrom'>;
type Span = Pick<TreatmentRecord, 'firstDay' | 'lastDay' | 'stoppedAt'>;

const earliest = (...times: (string | null | undefined)[]) => compact(times).sort()[0] ?? null;

export const regimenOf = ({ dose, times, schedule, stockPerDose }: Regimen): Regimen => ({
  dose,
  times: schedule.kind === 'needed' ? [] : times,
  schedule,
  stockPerDose,
});

/** Of two changes made for one day, on two phones, the one made later holds from its own start. */
const isOverruled = ({ startsAt, trackedFrom }: Start, sameDay: Start[]) =>
  !!trackedFrom &&
  sameDay.some((other) => other.startsAt <= startsAt && (other.trackedFrom ?? '') > trackedFrom);

/** The steps that fall within a treatment's days. There is always one. */
export function stepsOf({ firstDay, lastDay, stoppedAt }: Span, first: Start, later: Start[]): Step[] {
  const beginsAt = clockTimeOn(firstDay);
  const afterLastDay = lastDay && clockTimeOn(plusDays(lastDay, 1));
  const closesAt = earliest(afterLastDay, stoppedAt && clockTimeAfter(stoppedAt, MINUTE));
  // Stopping also withdraws the doses that were due and not yet missed.
  const dosesEndAt = earliest(afterLastDay, stoppedAt && clockTimeAfter(stoppedAt, MINUTE - GRACE));

  const byDay = groupBy([first, ...later], ({ startsAt }) => dayAt(startsAt));
  const standing = later.filter(
    (start) => (!closesAt || start.startsAt < closesAt) && !isOverruled(start, byDay[dayAt(start.startsAt)]!),
  );
  const starts = [first, ...sortBy(standing, ['startsAt', 'id'])]
    .map((start) => (start.startsAt < beginsAt ? { ...start, startsAt: beginsAt } : start))
    .filter((start, index, all) => start.startsAt !== all[index + 1]?.startsAt);

  const steps: Step[] = [];
  for (const [index, start] of starts.entries()) {
    const { id, startsAt, trackedFrom } = start;
    const regimen = regimenOf(start);
    const [previous, nextAt] = [steps[index - 1], starts[index + 1]?.startsAt];
    const startDay = dayAt(startsAt);
    const isTooLateThatDay = clockTimeOn(startDay, regimen.times.at(-1) ?? '23:59') < startsAt;
    const endDay = nextAt
      ? dayAt(clockTimeAfter(nextAt, -MINUTE))
      : earliest(lastDay, stoppedAt && dayAt(stoppedAt));
    steps.push({
      ...regimen,
      id,
      trackedFrom,
      startsAt,
      endsAt: earliest(nextAt, dosesEndAt),
      firstDay: isTooLateThatDay && startDay !== endDay ? plusDays(startDay, 1) : startDay,
      lastDay: endDay,
      countsFrom: previous && isEqual(previous.schedule, regimen.schedule) ? previous.countsFrom : startDay,
    });
  }
  return steps;
}

function join(record: TreatmentRecord, later: StepRecord[]): Treatment {
  const { dose, times, schedule, stockPerDose, trackedFrom, ...fields } = record;
  const first = { dose, times, schedule, stockPerDose, trackedFrom };
  const startsAt = clockTimeOn(record.firstDay);
  return { ...fields, steps: stepsOf(record, { ...first, id: record.id, startsAt }, later) };
}

// Asked after each save, though a treatment seldom changes.
const joined = new WeakMap<TreatmentRecord, { later: StepRecord[]; treatment: Treatment }>();

/** `steps` may hold other treatments'. */
export function withSteps(records: readonly TreatmentRecord[], steps: readonly StepRecord[]): Treatment[] {
  const byTreatment = groupBy(steps, ({ treatmentId }) => treatmentId);
  return records.map((record) => {
    const later = byTreatment[record.id] ?? [];
    const known = joined.get(record);
    if (known?.later.length === later.length && later.every((step, index) => step === known.later[index]))
      return known.treatment;
    const treatment = join(record, later);
    joined.set(record, { later, treatment });
    return treatment;
  });
}

/** The step that holds at a time: the first before the treatment begins, and the last after it ends. */
export const stepAt = ({ steps }: Pick<Treatment, 'steps'>, at: ClockTime): Step =>
  steps.findLast(({ startsAt }) => startsAt <= at) ?? steps[0]!;

/** The step that a day ends on. */
export const stepOn = (treatment: Treatment, day: Day) => stepAt(treatment, clockTimeOn(day, '23:59'));

/** That step, and those still to come. */
export const stepsFrom = (treatment: Treatment, day: Day) =>
  treatment.steps.slice(treatment.steps.indexOf(stepOn(treatment, day)));

/** Care with no dose has no route. */
export const routeOf = ({ route, steps }: Treatment) => (steps.some(({ dose }) => dose) ? route : null);
