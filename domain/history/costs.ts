import { range } from 'es-toolkit/math';
import type { CareEvent, CareType } from '../care/careEvent';
import { toCents } from '../common/money';
import { toInstant } from '../common/time';
import { monthOf, yearOf } from './periods';

const add = <Key>(totals: Map<Key, number>, key: Key, cents: number) =>
  totals.set(key, (totals.get(key) ?? 0) + cents);

/** What care that was done has cost, in cents. All but `byYear` cover the one year. */
export function costsOf(events: readonly CareEvent[], year: string, zone: string) {
  const byYear = new Map<string, number>();
  const byMonth = new Map(range(1, 13).map((month) => [`${year}-${String(month).padStart(2, '0')}`, 0]));
  const byHorse = new Map<string, number>();
  const byKind = new Map<CareType, number>();
  let unpriced = 0;

  for (const { status, scheduledAt, cost, horseId, type } of events) {
    if (status !== 'done') continue;
    const itsYear = yearOf(scheduledAt, zone);
    if (cost === null) {
      if (itsYear === year) unpriced++;
      continue;
    }
    const cents = toCents(cost);
    add(byYear, itsYear, cents);
    if (itsYear !== year) continue;
    add(byMonth, monthOf(scheduledAt, zone), cents);
    add(byHorse, horseId, cents);
    add(byKind, type, cents);
  }
  return { total: byYear.get(year) ?? 0, byYear, byMonth, byHorse, byKind, unpriced };
}

export function latestYearWithCosts(events: readonly CareEvent[], zone: string) {
  let latest = toInstant(0);
  for (const { status, cost, scheduledAt } of events)
    if (status === 'done' && cost && scheduledAt > latest) latest = scheduledAt;
  return yearOf(latest, zone);
}

export type Costs = ReturnType<typeof costsOf>;
