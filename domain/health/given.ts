import { compact, groupBy, sortBy } from 'es-toolkit/array';
import { isKept, type Horse } from '../care/horse';
import { dayOf, MINUTE, type Day } from '../common/time';
import { clockTimeAfter, clockTimeOn } from './clockTime';
import { doseDays, doseStatus, phaseOn, stepOfTick } from './doses';
import { plusDays } from './schedule';
import { GRACE, type Step, type Treatment } from './steps';
import type { Dose, TreatmentRecord } from './treatment';

/** A step of which something was given. */
export interface GivenStep {
  step: Step;
  firstDay: Day;
  /** Null while it goes on. */
  lastDay: Day | null;
  given: number;
  skipped: number;
}

const daysGiven = (ticks: readonly Dose[]) =>
  ticks
    .filter(({ state }) => state === 'given')
    .map(({ day }) => day)
    .sort();

/** What was given of amounts that another phone had replaced. */
function givenOtherwise(treatment: Treatment, ticks: readonly Dose[]): GivenStep[] {
  const apart = ticks.filter(
    (tick) => tick.state === 'given' && !treatment.steps.includes(stepOfTick(treatment, tick)),
  );
  return Object.values(groupBy(apart, ({ stepAsShown }) => `of ${stepAsShown?.dose}`)).map((alike) => {
    const days = daysGiven(alike);
    const step = stepOfTick(treatment, alike[0]!);
    return { step, firstDay: days[0]!, lastDay: days.at(-1)!, given: days.length, skipped: 0 };
  });
}

/**
 * What a record may say was given by now. Many owners never tick, so a dose whose time has gone by counts unless it
 * was skipped. `ticks` are the treatment's own.
 */
export function givenSteps(
  treatment: Treatment,
  ticks: readonly Dose[],
  now: number,
  zone: string,
): GivenStep[] {
  const today = dayOf(now, zone);
  const isFinished = phaseOn(treatment, today) === 'finished';

  function hasDoseGoneBy(step: Step) {
    const last = step.lastDay && step.lastDay < today ? step.lastDay : today;
    for (const { doses } of doseDays(treatment, ticks, step.firstDay, last)) {
      const statuses = doses.filter((dose) => dose.step === step).map((dose) => doseStatus(dose, now, zone));
      if (statuses.includes('missed') || statuses.includes('unrecorded')) return true;
    }
    return false;
  }

  const ofSteps = treatment.steps.flatMap((step, index) => {
    const own = ticks.filter((tick) => stepOfTick(treatment, tick) === step);
    const given = daysGiven(own);
    if (given.length === 0 && !hasDoseGoneBy(step)) return [];
    const isPlanned = step.schedule.kind !== 'needed';
    const days = compact([
      given[0],
      given.at(-1),
      ...(isPlanned ? [step.firstDay, step.lastDay] : []),
    ]).sort();
    const next = treatment.steps[index + 1];
    const isOver = isFinished || !isPlanned || (!!next && next.startsAt <= clockTimeOn(today, '23:59'));
    const lastDay = days.at(-1)!;
    return {
      step,
      firstDay: days[0]!,
      lastDay: isOver || (step.lastDay && given.at(-1) === lastDay) ? lastDay : null,
      given: given.length,
      skipped: own.filter(({ state }) => state === 'skipped').length,
    };
  });
  return sortBy([...givenOtherwise(treatment, ticks), ...ofSteps], ['firstDay']);
}

/** The last day of the withdrawal period, counted from the last day or from a dose given after it. */
export function withdrawalEnd({ withdrawalDays, steps }: Treatment, ticks: readonly Dose[]): Day | null {
  const lastPlanned = steps.findLast(({ schedule }) => schedule.kind !== 'needed');
  if (!withdrawalDays || lastPlanned?.lastDay === null) return null;
  const lastDay = compact([lastPlanned?.lastDay, daysGiven(ticks).at(-1)])
    .sort()
    .at(-1);
  return lastDay ? plusDays(lastDay, withdrawalDays) : null;
}

/** A treatment stops when its horse is archived. If that day was not kept, the last tick stands for it. */
export function whileKept(
  record: TreatmentRecord,
  horse: Pick<Horse, 'archiveReason' | 'archivedOn'> | undefined,
  ticksOf: (record: TreatmentRecord) => readonly Dose[],
): TreatmentRecord {
  if (!horse || isKept(horse)) return record;
  const { firstDay, lastDay } = record;
  const hadEnded = lastDay && (!horse.archivedOn || lastDay < horse.archivedOn);
  if (record.stoppedAt || hadEnded) return record;
  const leftOn = horse.archivedOn ?? daysGiven(ticksOf(record)).at(-1) ?? firstDay;
  return {
    ...record,
    lastDay: leftOn < firstDay ? firstDay : leftOn,
    // This withdraws the unticked doses of that day, and of no other.
    stoppedAt: clockTimeAfter(clockTimeOn(leftOn), GRACE - MINUTE),
  };
}
