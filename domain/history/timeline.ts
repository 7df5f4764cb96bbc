import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { CARE_TYPES, type CareEvent, type CareType, type Disease } from '../care/careEvent';
import type { Day } from '../common/time';
import type { Treatment } from '../health/treatment';
import type { Measurement, MeasurementKind } from './measurement';
import { monthOf } from './periods';
import type { Paper } from './paper';
import { searchPatterns } from './search';
import type { Names } from './yard';

export const ENTRY_KINDS = [...CARE_TYPES, 'treatment', 'measurement', 'paper'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export type Entry = { at: string; month: string } & (
  | { kind: CareType; record: CareEvent }
  | { kind: 'treatment'; record: Treatment }
  | { kind: 'measurement'; record: Measurement }
  | { kind: 'paper'; record: Paper }
);

interface Sources {
  careEvents: readonly CareEvent[];
  treatments: readonly Treatment[];
  measurements: readonly Measurement[];
  papers: readonly Paper[];
}

/** All that has happened, newest first. Bookings are the agenda's. */
export function timelineOf(sources: Sources, today: Day, zone: string): Entry[] {
  const month = (instant: string) => monthOf(instant, zone);
  const entries: Entry[] = [];
  for (const record of sources.careEvents) {
    const { type: kind, scheduledAt: at, status } = record;
    if (status !== 'planned') entries.push({ kind, record, at, month: month(at) });
  }
  for (const record of sources.treatments) {
    const at = record.firstDay;
    if (at <= today) entries.push({ kind: 'treatment', record, at: `${at}T12`, month: at.slice(0, 7) });
  }
  for (const record of sources.measurements)
    entries.push({ kind: 'measurement', record, at: record.takenAt, month: month(record.takenAt) });
  for (const record of sources.papers)
    entries.push({ kind: 'paper', record, at: record.createdAt, month: month(record.createdAt) });

  const byMonth = groupBy(entries, (entry) => entry.month);
  return Object.keys(byMonth)
    .sort()
    .reverse()
    .flatMap((each) => byMonth[each]!.sort((a, b) => (a.at < b.at ? 1 : -1)));
}

export interface TimelineFilter {
  horseId?: string;
  kind?: EntryKind;
  /** A year, or a month as `YYYY-MM`. */
  period?: string;
}

/** The words that the rider sees for what is stored as a code. */
interface Labels extends Names {
  kind(kind: EntryKind): string;
  disease(disease: Disease): string;
  measurement(kind: MeasurementKind): string;
  paper(kind: Paper['kind']): string;
}

function mentions(pattern: RegExp, labels: Labels) {
  const has = (text: string | null) => !!text && pattern.test(text);
  const hasName = memoize(has);
  function inDetails({ kind, record }: Entry) {
    if (kind === 'paper') return has(record.title) || hasName(labels.paper(record.kind));
    if (has(record.notes)) return true;
    if (kind === 'measurement') return hasName(labels.measurement(record.kind));
    if (kind === 'treatment') return has(record.product) || has(record.prescription) || has(record.givenBy);
    return (
      hasName(labels.practitioner(record)) ||
      has(record.product) ||
      has(record.batch) ||
      record.diseases.some((disease) => hasName(labels.disease(disease)))
    );
  }
  return (entry: Entry) =>
    hasName(labels.horse(entry.record)) || hasName(labels.kind(entry.kind)) || inDetails(entry);
}

/** The entries that pass the filter and mention every word of the query. */
export function searchTimeline(
  entries: readonly Entry[],
  { horseId, kind, period }: TimelineFilter,
  query: string,
  labels: Labels,
) {
  const filtered = entries.filter(
    (entry) =>
      (!horseId || entry.record.horseId === horseId) &&
      (!kind || entry.kind === kind) &&
      (!period || entry.month.startsWith(period)),
  );
  return searchPatterns(query).reduce((found, pattern) => found.filter(mentions(pattern, labels)), filtered);
}
