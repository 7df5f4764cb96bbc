import { intersection, maxBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { dayOfEvent, kindOf, type CareEvent } from '../../care/careEvent';
import type { Horse } from '../../care/horse';
import type { Practitioner } from '../../care/practitioner';
import type { Steps } from '../../common/steps';
import { fold } from '../../common/text';
import { addToDay, dayOf, HOUR, type Day } from '../../common/time';
import type { FieldsOf } from '../../records/collections';
import { paymentsMade, type Expense } from '../expense';
import type { Import } from '../importRecord';
import type { JournalEntry } from '../journal';
import { seriesKey, type Measurement } from '../measurement';
import { IMPORTED, type Draft } from './drafts';
import { importPartOf, rowPartOf } from './ids';
import type { IdentifiedDraft } from './readRows';

export interface Logged {
  horses: readonly Horse[];
  practitioners: readonly Practitioner[];
  imports: readonly Import[];
  careEvents: readonly CareEvent[];
  expenses: readonly Expense[];
  measurements: readonly Measurement[];
  journalEntries: readonly JournalEntry[];
}

type Care = FieldsOf<'careEvents'>;
type Described = Draft extends infer Each
  ? Each extends Draft
    ? Pick<Each, 'collection' | 'fields'>
    : never
  : never;
type Candidate = Described & { id: string; day: Day };

/** Bounds the work on a file that has thousands of rows for one horse, kind and month. */
const MOST_COMPARED = 100;
const SAME_VISIT_WITHIN = 3 * HOUR;
const TITLES = ['dr', 'docteur', 'mr', 'mme', 'de', 'du', 'la', 'le', 'des', 'et', 'the', 'and'];

/** Only records with the same key can be the same thing. */
function keyOf({ collection, fields }: Described, day: Day) {
  const start = `${collection} ${fields.horseId} ${day.slice(0, 7)}`;
  if (collection === 'careEvents') return `${start} ${kindOf(fields)}`;
  if (collection === 'expenses') return `${start} ${fields.category} ${fields.amount}`;
  return `${start} ${collection === 'measurements' ? `${seriesKey(fields)} ${fields.value}` : fields.notes}`;
}

function careComparer() {
  const wordsOf = memoize((text: string) =>
    fold(text)
      .split(' ')
      .filter((word) => !TITLES.includes(word)),
  );
  /** 1 when both say it and agree, -1 when they disagree, and 0 when one says nothing. */
  const compare = (a: string | null, b: string | null) =>
    !a || !b ? 0 : a === b || intersection(wordsOf(a), wordsOf(b)).length > 0 ? 1 : -1;

  /** How much two events of one horse, kind and day agree. Null when they are two different cares. */
  return (row: Care, logged: Care) => {
    const diseases = compare(row.diseases.join(' '), logged.diseases.join(' '));
    const who = compare(row.practitionerName, logged.practitionerName);
    const product = compare(row.product, logged.product);
    const title = compare(row.title, logged.title);
    const notes = row.notes && logged.notes ? (row.notes === logged.notes ? 1 : -1) : 0;
    const cost = row.cost && logged.cost ? (row.cost === logged.cost ? 1 : -1) : 0;
    const apart =
      row.allDay || logged.allDay
        ? 0
        : Math.abs(Date.parse(row.scheduledAt) - Date.parse(logged.scheduledAt));
    const isAnother =
      Math.min(diseases, who, product) < 0 ||
      apart > SAME_VISIT_WITHIN ||
      (row.status === 'cancelled') !== (logged.status === 'cancelled') ||
      (title < 0 && kindOf(row) === 'other') ||
      (cost < 0 && Math.min(title, notes) < 0);
    if (isAnother) return null;
    const isSame = (['title', 'cost', 'notes'] as const).every((field) => row[field] === logged[field]);
    return { score: diseases + who + product + title + notes + cost, isSame };
  };
}

/**
 * Finds the logged record that each row is about, and gives no record to two rows. Returns, by the draft's id, the
 * event that the row may have more to say about, or else null. A draft that is missing from it is new.
 */
export function* matchRows(
  drafts: readonly IdentifiedDraft[],
  logged: Logged,
  today: Day,
  zone: string,
): Steps<Map<string, CareEvent | null>> {
  const matches = new Map<string, CareEvent | null>();
  const taken = new Set<string>();
  const imports = new Set(logged.imports.map(({ id }) => importPartOf(id)));
  const byRowPart = new Map(drafts.map((draft) => [rowPartOf(draft.id), draft]));
  const byExportedId = new Map<string, IdentifiedDraft | null>();
  const repeating = new Set(logged.expenses.filter(({ repeat }) => repeat).map(({ id }) => id));
  for (const draft of drafts) {
    if (repeating.has(draft.exportedId)) matches.set(draft.id, null);
    // Any other id on two rows says nothing: one row was copied to make the other.
    byExportedId.set(draft.exportedId, byExportedId.has(draft.exportedId) ? null : draft);
  }

  const candidates = new Map<string, Candidate[]>();
  function offer(described: Described, id: string, day: Day) {
    const key = keyOf(described, day);
    if (!candidates.has(key)) candidates.set(key, []);
    candidates.get(key)!.push(Object.assign(described, { id, day }));
  }

  for (const collection of IMPORTED) {
    for (const record of logged[collection]) {
      const { id } = record;
      const source = byExportedId.get(id) ?? (imports.has(importPartOf(id)) && byRowPart.get(rowPartOf(id)));
      if (source && !matches.has(source.id)) {
        // An event that came from this very row is as its owner now wants it. An exported row may have been added to.
        const isExportedCare =
          source.exportedId === id && source.collection === 'careEvents' && 'scheduledAt' in record;
        matches.set(source.id, isExportedCare ? record : null);
        taken.add(id);
      } else if ('scheduledAt' in record)
        offer({ collection: 'careEvents', fields: record }, id, dayOfEvent(record, zone));
      else if ('takenAt' in record)
        offer({ collection: 'measurements', fields: record }, id, dayOf(record.takenAt, zone));
      else if ('notedAt' in record)
        offer({ collection: 'journalEntries', fields: record }, id, dayOf(record.notedAt, zone));
      yield 0;
    }
  }
  const expenses = logged.expenses.filter(({ id }) => !taken.has(id));
  for (const { expense, day, amount } of paymentsMade(expenses, logged.horses, addToDay(today, { years: 1 })))
    offer({ collection: 'expenses', fields: { ...expense, amount } }, expense.id, day);
  if (candidates.size === 0) return matches;

  const compareCare = careComparer();
  function likeness(draft: IdentifiedDraft, candidate: Candidate) {
    // The board is rarely paid on the very day that it falls due.
    const repeat = candidate.collection === 'expenses' && candidate.fields.repeat;
    const isSameDay = draft.day === candidate.day;
    if (!isSameDay && !draft.isDayAssumed && !repeat) return null;
    if (draft.collection !== 'careEvents') return { score: 0, isSame: isSameDay };
    return compareCare(draft.fields, candidate.fields as Care);
  }

  // Rows that are the same as a record take theirs first, then those that agree with one, then the rest.
  const passes = [
    (found: { isSame: boolean }) => found.isSame,
    (found: { score: number }) => found.score > 0,
    () => true,
  ];
  for (const [pass, isEnough] of passes.entries()) {
    for (const [index, draft] of drafts.entries()) {
      if (matches.has(draft.id)) continue;
      yield (pass + index / drafts.length) / passes.length;
      const group = candidates.get(keyOf(draft, draft.day));
      if (!group) continue;
      const alike = group.slice(0, MOST_COMPARED).flatMap((candidate, at) => {
        const found = likeness(draft, candidate);
        return found && isEnough(found) ? [{ ...found, at }] : [];
      });
      const best = maxBy(alike, ({ score }) => score);
      if (!best) continue;
      const [{ collection, fields }] = group.splice(best.at, 1) as [Candidate];
      matches.set(draft.id, collection === 'careEvents' ? (fields as CareEvent) : null);
    }
  }
  return matches;
}
