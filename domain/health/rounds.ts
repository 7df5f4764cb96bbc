import { groupBy } from 'es-toolkit/array';
import { dayOf, HOUR, momentAt, type Day } from '../common/time';
import { dosesOn, doseStatus, earliestFirst, minutesOf, type DoseSlot } from './doses';
import { plusDays } from './schedule';
import type { Treatment } from './steps';
import type { Dose } from './treatment';

const ROUND_MINUTES = 3 * 60;
/** A later round can be ticked whole from this long before it. */
const ROUND_OPENS = 3 * HOUR;
/** Looking back ends after this many days in a row with nothing missed... */
const CLEAN_DAYS = 7;
/** ...or after this many in all. */
const MOST_DAYS_BACK = 62;

export type TicksOn = (day: Day) => readonly Dose[];

/** What the yard is asked for on a day, and what it has ticked. A stopped treatment asks for nothing. */
export function yardDosesOn(treatments: readonly Treatment[], day: Day, ticks: readonly Dose[]): DoseSlot[] {
  const byTreatment = groupBy(ticks, ({ treatmentId }) => treatmentId);
  const doses: DoseSlot[] = [];
  for (const treatment of treatments) {
    const own = byTreatment[treatment.id];
    if (!own && treatment.lastDay && treatment.lastDay < day) continue;
    for (const dose of dosesOn(treatment, day, own))
      if (!treatment.stoppedAt || dose.state === 'given') doses.push(dose);
  }
  return doses.sort(earliestFirst);
}

/** Parts a day's doses into walks round the yard. A round never holds one treatment twice. */
export function roundsOf(doses: readonly DoseSlot[]): DoseSlot[][] {
  const rounds: DoseSlot[][] = [];
  for (const together of Object.values(groupBy(doses, ({ time }) => time))) {
    const round = rounds.at(-1);
    const inRound = new Set(round?.map(({ treatment }) => treatment));
    const joins =
      round &&
      minutesOf(together[0]!.time) - minutesOf(round[0]!.time) <= ROUND_MINUTES &&
      !together.some(({ treatment }) => inRound.has(treatment));
    if (joins) round.push(...together);
    else rounds.push(together);
  }
  return rounds;
}

/** The rounds that may be ticked whole by now. The evening's never is at breakfast. */
export const openRounds = (rounds: DoseSlot[][], now: number, zone: string) =>
  rounds.filter(
    ([first], index) => index === 0 || now >= momentAt(first!.day, first!.time, zone) - ROUND_OPENS,
  );

/** The doses missed before today, oldest first. */
export function missedDoses(
  treatments: readonly Treatment[],
  ticksOn: TicksOn,
  now: number,
  zone: string,
): DoseSlot[] {
  const today = dayOf(now, zone);
  const days: DoseSlot[][] = [];
  for (let back = 1, clean = 0; back <= MOST_DAYS_BACK && clean < CLEAN_DAYS; back++) {
    const day = plusDays(today, -back);
    // Late last night's dose is still due after midnight.
    const missed = yardDosesOn(treatments, day, ticksOn(day)).filter((dose) =>
      ['missed', 'due'].includes(doseStatus(dose, now, zone)),
    );
    clean = missed.length > 0 ? 0 : clean + 1;
    days.unshift(missed);
  }
  return days.flat();
}
