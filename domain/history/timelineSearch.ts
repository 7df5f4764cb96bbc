import { memoize } from 'es-toolkit/function';
import type { Disease } from '../care/careEvent';
import type { Treatment } from '../health/steps';
import type { ExpenseCategory } from './expense';
import type { Measure } from './measurement';
import type { Paper } from './paper';
import { searchPatterns } from './search';
import { isAboutHorse, type Entry, type EntryKind } from './timeline';
import type { Names } from './yard';

export interface TimelineFilter {
  horseId?: string;
  kind?: EntryKind;
  /** Narrows the kind `expense`. */
  category?: ExpenseCategory;
  /** A year, or a month as `YYYY-MM`. */
  period?: string;
}

/** The words that the rider sees for what is stored as a code. */
interface Labels extends Names {
  kind(kind: EntryKind): string;
  disease(disease: Disease): string;
  readingName(measure: Measure): string;
  paper(kind: Paper['kind']): string;
  category(category: ExpenseCategory): string;
  doses(treatment: Treatment): string;
}

function mentions(pattern: RegExp, labels: Labels) {
  const has = (text: string | null) => !!text && pattern.test(text);
  const hasName = memoize(has);
  function inDetails({ kind, record }: Entry) {
    if (kind === 'paper') return has(record.title) || hasName(labels.paper(record.kind));
    if (has(record.notes)) return true;
    switch (kind) {
      case 'journal':
        return false;
      case 'episode':
        return has(record.title);
      case 'expense':
        return hasName(record.title) || hasName(labels.category(record.category));
      case 'measurement':
        return hasName(labels.readingName(record));
      case 'treatment':
        return [record.product, record.prescription, record.givenBy, labels.doses(record)].some(has);
      default:
        return (
          hasName(labels.practitioner(record)) ||
          has(record.title) ||
          has(record.product) ||
          has(record.batch) ||
          record.diseases.some((disease) => hasName(labels.disease(disease)))
        );
    }
  }
  return (entry: Entry) =>
    hasName(labels.horse(entry.record)) || hasName(labels.kind(entry.kind)) || inDetails(entry);
}

/** The entries that pass the filter and mention every word of the query. */
export function searchTimeline(
  entries: readonly Entry[],
  { horseId, kind, category, period }: TimelineFilter,
  query: string,
  labels: Labels,
) {
  let found = entries;
  if (kind) found = found.filter((entry) => entry.kind === kind);
  if (category)
    found = found.filter((entry) => entry.kind === 'expense' && entry.record.category === category);
  if (horseId) found = found.filter((entry) => isAboutHorse(entry, horseId));
  if (period) found = found.filter(({ month }) => month.startsWith(period));
  for (const pattern of searchPatterns(query)) found = found.filter(mentions(pattern, labels));
  return found;
}
