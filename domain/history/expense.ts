import { compact, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { isKept, isOwn, type Horse } from '../care/horse';
import { amount, day, id, optional, text } from '../common/fields';
import { partOf, toCents } from '../common/money';
import { addToDay, type Day } from '../common/time';
import { ENDS_BEFORE_START } from './episode';

export const EXPENSE_CATEGORIES = [
  'board',
  'feed',
  'insurance',
  'tack',
  'shows',
  'lessons',
  'transport',
  'other',
] as const;
export const EXPENSE_REPEATS = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseSchema = z.object({
  /** Null for an expense of the yard. */
  horseId: optional(id),
  /** The horses that share an expense of the yard. Empty for all of one's own. */
  sharedBy: z
    .array(id)
    .max(1000)
    .transform((ids) => uniq(ids).sort())
    .default([]),
  /** Those of `sharedBy` that were deleted, with the last day on which each bore its part. */
  deletedBearers: z
    .array(z.object({ horseId: id, lastDay: day }))
    .max(1000)
    .default([]),
  category: z.enum(EXPENSE_CATEGORIES),
  title: optional(text(1, 120)),
  amount,
  /** When it repeats, the day of the first payment. */
  day,
  repeat: optional(z.enum(EXPENSE_REPEATS)),
  /** The date of later payments, when the first one's month was too short for it. */
  dayOfMonth: optional(z.int().min(29).max(31)),
  lastDay: optional(day),
  priceChanges: z
    .array(z.object({ from: day, amount }))
    .max(200)
    .transform((changes) =>
      sortBy(
        uniqBy(changes, ({ from }) => from),
        ['from'],
      ),
    )
    .default([]),
  notes: optional(text(1, 5000)),
});

export const expenseFormSchema = expenseSchema
  .omit({ horseId: true, sharedBy: true, deletedBearers: true, dayOfMonth: true, priceChanges: true })
  .extend({
    horseIds: z.array(id),
    /** When a change of amount or of horses takes effect. Null corrects every payment. */
    changeFrom: optional(day),
  });

export type ExpenseForm = z.output<typeof expenseFormSchema>;
export type Expense = z.output<typeof expenseSchema> & { id: string; createdAt: string };
type Prices = Pick<Expense, 'day' | 'amount' | 'priceChanges'>;

/** Worked out from its expense and never stored, so two phones cannot count one twice. */
export interface Payment {
  expense: Expense;
  day: Day;
  amount: string;
  /** The horses that bear it, in equal parts. Some may have been deleted since. */
  horseIds: string[];
}

export const checkExpense = ({ day: first, lastDay }: Pick<Expense, 'day' | 'lastDay'>) =>
  lastDay && lastDay < first ? { lastDay: ENDS_BEFORE_START } : undefined;

export const latestAmount = (expense: Prices) => expense.priceChanges.at(-1)?.amount ?? expense.amount;

const amountOn = ({ amount: first, priceChanges }: Prices, on: Day) =>
  priceChanges.reduce((current, change) => (change.from <= on ? change.amount : current), first);

/** The fields that give an expense a new price from a day on. Earlier payments keep theirs. */
export function repriced(
  expense: Prices,
  from: Day,
  price: string,
): Pick<Expense, 'amount' | 'priceChanges'> {
  if (from <= expense.day) return { amount: price, priceChanges: [] };
  const earlier = expense.priceChanges.filter((change) => change.from < from);
  const isSame = amountOn({ ...expense, priceChanges: earlier }, from) === price;
  return { amount: expense.amount, priceChanges: isSame ? earlier : [...earlier, { from, amount: price }] };
}

const MONTHS_APART = { monthly: 1, quarterly: 3, yearly: 12 };

// Adding a month is slow on a phone, so each month is worked out once for all expenses.
const monthAfter = memoize((month: string) => addToDay(`${month}-01`, { months: 1 }).slice(0, 7));
const lastDayOf = memoize((month: string) => addToDay(`${monthAfter(month)}-01`, { days: -1 }));

const usualDate = ({ day: first, dayOfMonth }: Expense) =>
  Math.max(Number(first.slice(8)), dayOfMonth && first === lastDayOf(first.slice(0, 7)) ? dayOfMonth : 0);

/** On the usual date where the month has it, so that the 31st comes back after February. */
function monthsLater(previous: Day, months: number, date: number): Day {
  let month = previous.slice(0, 7);
  for (let count = 0; count < months; count++) month = monthAfter(month);
  const sameDate = `${month}-${String(date).padStart(2, '0')}`;
  return sameDate < lastDayOf(month) ? sameDate : lastDayOf(month);
}

function* paymentDays(expense: Expense): Generator<Day> {
  const { day: first, repeat, lastDay } = expense;
  const date = usualDate(expense);
  for (let on = first; !lastDay || on <= lastDay;) {
    yield on;
    if (!repeat) return;
    on = repeat === 'weekly' ? addToDay(on, { weeks: 1 }) : monthsLater(on, MONTHS_APART[repeat], date);
  }
}

/** The fields of an expense that holds only the payments from a day on, if there are any. */
export function paymentsFrom(expense: Expense, from: Day) {
  const date = usualDate(expense);
  for (const on of paymentDays(expense)) {
    if (on < from) continue;
    const priceChanges = expense.priceChanges.filter((change) => change.from > on);
    const isCutShort = expense.repeat !== 'weekly' && date > Number(on.slice(8));
    return { day: on, dayOfMonth: isCutShort ? date : null, amount: amountOn(expense, on), priceChanges };
  }
  return undefined;
}

/** The fields that leave an expense only its payments before a day. */
export const endingBefore = ({ amount: first, priceChanges }: Prices, end: Day) => ({
  amount: first,
  priceChanges: priceChanges.filter((change) => change.from < end),
  lastDay: addToDay(end, { days: -1 }),
});

// A record keeps its identity until it is edited.
const counted = new WeakMap<Expense, { today: Day; paid: Day[]; next?: Day }>();

function scheduleOf(expense: Expense, today: Day) {
  let schedule = counted.get(expense);
  if (schedule?.today === today) return schedule;
  counted.set(expense, (schedule = { today, paid: [] }));
  for (const on of paymentDays(expense)) {
    if (on > today) return Object.assign(schedule, { next: on });
    schedule.paid.push(on);
  }
  return schedule;
}

export const nextPaymentDay = (expense: Expense, today: Day) => scheduleOf(expense, today).next;

export type Payer = Pick<Horse, 'id' | 'archiveReason' | 'archivedOn' | 'sharedAs'>;

/** The horses that share an expense of the yard. */
export const namedBy = ({ sharedBy }: Pick<Expense, 'sharedBy'>, everyone: string[]) =>
  sharedBy.length > 0 ? sharedBy : everyone;

/** What the yard's expenses must remember of horses that are deleted, so that the others' past parts do not change. */
export function keepingPartsOf<Shared extends Pick<Expense, 'horseId' | 'sharedBy' | 'deletedBearers'>>(
  deleted: readonly Payer[],
  otherIds: readonly string[],
  expenses: readonly Shared[],
  today: Day,
) {
  const everyone = uniq([...deleted.map((horse) => horse.id), ...otherIds]).sort();
  return expenses.flatMap((expense) => {
    const sharedBy = namedBy(expense, everyone);
    const leaving = deleted
      .filter((horse) => !expense.horseId && sharedBy.includes(horse.id))
      .map((horse) => ({ horseId: horse.id, lastDay: isKept(horse) ? today : horse.archivedOn }))
      .flatMap(({ horseId, lastDay }) => (lastDay ? { horseId, lastDay } : []));
    const deletedBearers = uniqBy([...expense.deletedBearers, ...leaving], ({ horseId }) => horseId);
    return leaving.length > 0 ? { expense, changes: { sharedBy, deletedBearers } } : [];
  });
}

/**
 * The payments on the given days. A horse that has left the yard bears no more: its part of a shared expense goes to
 * the others, and its own repeating expense stops.
 */
function paymentsOn(
  expenses: readonly Expense[],
  horses: readonly Payer[],
  daysOf: (expense: Expense) => Day[],
) {
  const lastDays = new Map(
    horses.map((horse) => [horse.id, isKept(horse) ? '9999' : (horse.archivedOn ?? '')]),
  );
  const everyone = horses
    .filter(isOwn)
    .map(({ id }) => id)
    .sort();
  const payments: Payment[] = [];
  for (const expense of expenses) {
    const { horseId, deletedBearers } = expense;
    const named = horseId ? [horseId] : namedBy(expense, everyone);
    const lastDayFor = (each: string) =>
      lastDays.get(each) ?? deletedBearers.find((bearer) => bearer.horseId === each)?.lastDay ?? '';
    for (const on of daysOf(expense)) {
      const isOwnFirst = horseId && on === expense.day;
      const horseIds = isOwnFirst ? named : named.filter((each) => on <= lastDayFor(each));
      if (!horseId || horseIds.length > 0)
        payments.push({ expense, day: on, amount: amountOn(expense, on), horseIds });
    }
  }
  return payments;
}

/** Every payment up to today. */
export const paymentsMade = (expenses: readonly Expense[], horses: readonly Payer[], today: Day) =>
  paymentsOn(expenses, horses, (expense) => scheduleOf(expense, today).paid);

/** The next payment of each expense that has one, soonest first. */
export const nextPayments = (expenses: readonly Expense[], horses: readonly Payer[], today: Day) =>
  sortBy(
    paymentsOn(expenses, horses, (expense) => compact([nextPaymentDay(expense, today)])),
    ['day'],
  );

/** One horse's part of a payment, in cents. */
export function shareOf({ amount: total, horseIds }: Payment, horseId: string) {
  const index = horseIds.indexOf(horseId);
  return index < 0 ? 0 : partOf(toCents(total), horseIds.length, index);
}
