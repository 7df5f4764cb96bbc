import { range, sumBy } from 'es-toolkit/math';
import { kindOf, type CareEvent, type CareKind } from '../care/careEvent';
import { doneCare } from '../care/log';
import { toCents } from '../common/money';
import type { Day } from '../common/time';
import { paymentsMade, shareOf, type Expense, type ExpenseCategory, type Payer } from './expense';
import { monthOf } from './periods';

export interface Spending {
  horses: readonly Payer[];
  careOf: (horseId: string) => readonly CareEvent[];
  expenses: readonly Expense[];
}

/** In cents. */
export type YearCosts = ReturnType<typeof emptyYear>;

export const emptyYear = (year: string) => ({
  total: 0,
  byMonth: new Map(range(1, 13).map((month) => [`${year}-${String(month).padStart(2, '0')}`, 0])),
  /** Each horse's own costs, with its share of the yard's. Null holds what no horse bears, or one that was deleted. */
  byHorse: new Map<string | null, number>(),
  byKind: new Map<CareKind, number>(),
  byCategory: new Map<ExpenseCategory, number>(),
  /** How much care was done with no cost given. */
  unpriced: 0,
});

const add = <Key>(totals: Map<Key, number>, key: Key, cents: number) =>
  totals.set(key, (totals.get(key) ?? 0) + cents);

type Years = Map<string, YearCosts>;

function yearIn(years: Years, year: string) {
  let costs = years.get(year);
  if (!costs) years.set(year, (costs = emptyYear(year)));
  return costs;
}

function spend(years: Years, month: string, cents: number) {
  const costs = yearIn(years, month.slice(0, 4));
  costs.total += cents;
  add(costs.byMonth, month, cents);
  return costs;
}

// A save changes one horse's care or a few, so the others' sums still hold.
const lastSums = new WeakMap<readonly CareEvent[], { zone: string; years: Years }>();

function careByYear(events: readonly CareEvent[], zone: string): Years {
  const last = lastSums.get(events);
  if (last?.zone === zone) return last.years;
  const years: Years = new Map();
  for (const event of doneCare(events)) {
    const cents = toCents(event.cost ?? '0');
    const costs = spend(years, monthOf(event.scheduledAt, event.allDay, zone), cents);
    if (event.cost === null) costs.unpriced++;
    add(costs.byKind, kindOf(event), cents);
  }
  lastSums.set(events, { zone, years });
  return years;
}

/** What the care that was done and the payments made so far have cost, for the yard or for one horse. */
export function costsByYear(
  { horses, careOf, expenses }: Spending,
  today: Day,
  zone: string,
  horseId?: string,
) {
  const years: Years = new Map();
  for (const id of horseId ? [horseId] : horses.map((horse) => horse.id)) {
    for (const [year, care] of careByYear(careOf(id), zone)) {
      const costs = yearIn(years, year);
      costs.unpriced += care.unpriced;
      add(costs.byHorse, id, care.total);
      for (const [month, cents] of care.byMonth) spend(years, month, cents);
      for (const [kind, cents] of care.byKind) add(costs.byKind, kind, cents);
    }
  }
  const known = new Set(horses.map(({ id }) => id));
  for (const payment of paymentsMade(expenses, horses, today)) {
    const bearers = horseId ? [horseId] : payment.horseIds;
    const cents = horseId ? shareOf(payment, horseId) : toCents(payment.amount);
    const costs = spend(years, payment.day.slice(0, 7), cents);
    add(costs.byCategory, payment.expense.category, cents);
    for (const bearer of bearers)
      add(costs.byHorse, known.has(bearer) ? bearer : null, shareOf(payment, bearer));
    if (bearers.length === 0) add(costs.byHorse, null, cents);
  }
  return years;
}

/** In cents, for the care among these that was done. */
export const spentOn = (events: readonly CareEvent[]) =>
  sumBy(doneCare(events), ({ cost }) => toCents(cost ?? '0'));
