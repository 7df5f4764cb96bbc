import { groupBy } from 'es-toolkit/array';
import { allDayAt, CARE_KINDS, dayOfEvent, kindOf, type CareEvent, type CareKind } from '../care/careEvent';
import type { Day } from '../common/time';
import type { Treatment } from '../health/steps';
import type { Episode } from './episode';
import { paymentsMade, type Expense, type Payment, type Payer } from './expense';
import type { JournalEntry } from './journal';
import type { Measurement } from './measurement';
import type { Paper } from './paper';
import { monthOf } from './periods';

export const RECORD_KINDS = ['treatment', 'episode', 'journal', 'measurement', 'expense', 'paper'] as const;
export const ENTRY_KINDS = [...CARE_KINDS, ...RECORD_KINDS] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export type Entry = { at: string; allDay: boolean; month: string } & (
  | { kind: CareKind; record: CareEvent }
  | { kind: 'treatment'; record: Treatment }
  | { kind: 'episode'; record: Episode }
  | { kind: 'journal'; record: JournalEntry }
  | { kind: 'measurement'; record: Measurement }
  | { kind: 'expense'; record: Expense; payment: Payment }
  | { kind: 'paper'; record: Paper }
);

export interface Sources {
  careEvents?: readonly CareEvent[];
  treatments?: readonly Treatment[];
  episodes?: readonly Episode[];
  journalEntries?: readonly JournalEntry[];
  measurements?: readonly Measurement[];
  papers?: readonly Paper[];
  expenses?: readonly Expense[];
  /** Needed with expenses. */
  horses?: readonly Payer[];
}

/** All that has happened, in no order. Bookings and treatments to come are left out, unless asked for. */
export function entriesOf(sources: Sources, today: Day, zone: string, withPlans = false): Entry[] {
  const entries: Entry[] = [];
  const add = (kind: EntryKind, record: Entry['record'], at: string, allDay: boolean, payment?: Payment) =>
    entries.push({ kind, record, at, allDay, month: monthOf(at, allDay, zone), payment } as Entry);

  for (const event of sources.careEvents ?? [])
    if (withPlans || event.status !== 'planned') add(kindOf(event), event, event.scheduledAt, event.allDay);
  for (const treatment of sources.treatments ?? [])
    if (withPlans || treatment.firstDay <= today)
      add('treatment', treatment, allDayAt(treatment.firstDay), true);
  for (const episode of sources.episodes ?? []) add('episode', episode, allDayAt(episode.startedOn), true);
  for (const note of sources.journalEntries ?? []) add('journal', note, note.notedAt, false);
  for (const reading of sources.measurements ?? []) add('measurement', reading, reading.takenAt, false);
  for (const paper of sources.papers ?? []) add('paper', paper, paper.createdAt, false);
  for (const payment of paymentsMade(sources.expenses ?? [], sources.horses ?? [], today))
    add('expense', payment.expense, allDayAt(payment.day), true, payment);
  return entries;
}

// A save changes one horse's care or a few, so the others' entries still hold.
const lastEntries = new WeakMap<readonly CareEvent[], { zone: string; entries: Entry[] }>();

/** The same for a yard's care, given horse by horse. */
export function careEntriesOf(logs: readonly (readonly CareEvent[])[], today: Day, zone: string) {
  for (const careEvents of logs)
    if (lastEntries.get(careEvents)?.zone !== zone)
      lastEntries.set(careEvents, { zone, entries: entriesOf({ careEvents }, today, zone) });
  return ([] as Entry[]).concat(...logs.map((log) => lastEntries.get(log)!.entries));
}

/** Sorts only the months that the first `most` entries need. */
export function newestFirst(entries: readonly Entry[], most = Infinity): Entry[] {
  const byMonth = groupBy(entries, ({ month }) => month);
  const sorted: Entry[] = [];
  for (const month of Object.keys(byMonth).sort().reverse()) {
    if (sorted.length >= most) break;
    for (const entry of byMonth[month]!.sort((a, b) => (a.at < b.at ? 1 : -1))) sorted.push(entry);
  }
  return sorted.slice(0, most);
}

export const entryDay = ({ at, allDay }: Entry, zone: string) =>
  dayOfEvent({ scheduledAt: at, allDay }, zone);

/** A repeating expense has an entry for each payment. */
export const entryKey = ({ record, at }: Entry) => record.id + at;

export const episodeIdOf = ({ record }: Entry) => ('episodeId' in record ? record.episodeId : null);

export const isAboutHorse = (entry: Entry, horseId: string) =>
  entry.kind === 'expense' ? entry.payment.horseIds.includes(horseId) : entry.record.horseId === horseId;
