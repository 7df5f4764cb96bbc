import { round } from 'es-toolkit/math';
import { z } from 'zod';
import { id } from '../common/fields';
import { dayOf, type Day } from '../common/time';
import { clockTimeOn, dayAt, type ClockTime } from './clockTime';
import { doseDays, endOfPast, phaseOn, timesGiven } from './doses';
import { quantity } from './quantity';
import { plusDays } from './schedule';
import { stepOn, type Treatment } from './steps';
import { stockSchema, type Dose } from './treatment';

export const STOCK_WARNING_DAYS = 14;
/** No day is given for a stock that lasts longer. */
const DAYS_AHEAD = 400;
/** Three thirds make a whole. */
const SLACK = 1e-6;

export const stockFormSchema = stockSchema
  .omit({ countedAt: true })
  .extend({ uses: z.array(z.object({ stepId: id, stockPerDose: quantity(0.001) })) });

export type StockForm = z.output<typeof stockFormSchema>;

export interface StockLevel {
  /** Before the doses still to give today. */
  left: number;
  /** The day of the first dose that it cannot cover. Null if it sees the treatment out. */
  shortOn: Day | null;
  /** The day of the last dose that it covers, when it falls short. */
  lastDoseOn: Day | null;
  state: 'enough' | 'low' | 'empty';
}

function levelAfter(
  treatment: Treatment,
  ticks: readonly Dose[],
  today: Day,
  pastEndsAt: ClockTime,
): StockLevel {
  const { countedAt, left: counted } = treatment.stock!;
  let remaining = counted;
  let left = remaining;
  let lastDoseOn: Day | null = null;
  let shortOn: Day | null = null;

  for (const { day, doses } of doseDays(treatment, ticks, dayAt(countedAt), plusDays(today, DAYS_AHEAD))) {
    for (const dose of doses) {
      const { time, state, step } = dose;
      const at = clockTimeOn(day, time);
      if (state === 'skipped' || at < countedAt) continue;
      remaining -= (step.stockPerDose ?? 1) * (state === 'given' ? timesGiven(dose) : 1);
      if (at < pastEndsAt) left = remaining;
      if (remaining < -SLACK) shortOn = day;
      else lastDoseOn = day;
    }
    if (shortOn) break;
  }

  const { schedule, stockPerDose } = stepOn(treatment, today);
  const isWanted = !!shortOn || schedule.kind === 'needed';
  const isEmpty = left + SLACK < (stockPerDose ?? 1);
  const isLow = !!shortOn && (lastDoseOn ?? shortOn) <= plusDays(today, STOCK_WARNING_DAYS);
  return {
    left: round(Math.max(0, left), 6),
    shortOn,
    lastDoseOn: shortOn && lastDoseOn,
    state: isWanted && isEmpty ? 'empty' : isWanted && isLow ? 'low' : 'enough',
  };
}

// Working a level out walks months of doses, and it is asked for after each save.
const lastLevels = new WeakMap<Treatment, { ticks: readonly Dose[]; asOf: string; level: StockLevel }>();

/** Every dose that was not skipped uses the stock, ticked or not. `ticks` are the treatment's own. */
export function stockLevel(
  treatment: Treatment,
  ticks: readonly Dose[],
  now: number,
  zone: string,
): StockLevel | null {
  const today = dayOf(now, zone);
  if (!treatment.stock || phaseOn(treatment, today) === 'finished') return null;
  const pastEndsAt = endOfPast(treatment, ticks, now, zone);
  const last = lastLevels.get(treatment);
  if (last?.ticks === ticks && last.asOf === today + pastEndsAt) return last.level;
  const level = levelAfter(treatment, ticks, today, pastEndsAt);
  lastLevels.set(treatment, { ticks, asOf: today + pastEndsAt, level });
  return level;
}
