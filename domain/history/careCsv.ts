import { memoize } from 'es-toolkit/function';
import { FixedOffsetZone } from 'luxon';
import Papa from 'papaparse';
import { allDayAt, kindOf } from '../care/careEvent';
import { shownCare } from '../care/log';
import type { Language } from '../common/language';
import { fromCents } from '../common/money';
import { dayOf, localTime, offsetsOf } from '../common/time';
import { paymentsMade, shareOf, type Expense } from './expense';
import { COLUMNS, FORMULA, HEADINGS, STATUS_WORDS, wordIn, type Column } from './import/columns';
import { DISEASE_WORDS, meaningName, type Meaning } from './import/words';
import type { JournalEntry } from './journal';
import type { Measurement } from './measurement';
import { namesIn, type CareLog } from './yard';

/** Without it Excel takes the file for Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const MARKS = { en: { delimiter: ',', decimal: '.' }, fr: { delimiter: ';', decimal: ',' } };
const WRITTEN = COLUMNS.filter((column) => column !== 'weight' && column !== 'temperature');
const UNITS = { weight: 'kg', temperature: '°C', egg_count: null };

export interface ExportScope {
  language: Language;
  zone: string;
  now: number;
  /** Left out for the whole yard. */
  horseId?: string;
}

interface Exported extends CareLog {
  expenses: readonly Expense[];
  measurements: readonly Measurement[];
  journalEntries: readonly JournalEntry[];
}

type Line = Partial<Record<Column, string | null>> & { at: string; allDay?: boolean; meaning: Meaning };

/** Care, payments, readings and notes, oldest first, as a spreadsheet in that language opens them and the import reads them. */
export function careCsv(yard: Exported, { language, zone, now, horseId }: ExportScope): string {
  const { delimiter, decimal } = MARKS[language];
  const names = namesIn(yard);
  const figure = memoize((value: string | number | null) =>
    value === null ? null : String(value).replace('.', decimal),
  );
  const diseaseName = (disease: keyof typeof DISEASE_WORDS) => wordIn(language, DISEASE_WORDS[disease]);
  const wanted = <Item extends { horseId: string }>(items: readonly Item[]) =>
    horseId ? items.filter((item) => item.horseId === horseId) : items;

  const lines: Line[] = [
    ...shownCare(wanted(yard.careEvents), yard.horses).map((event): Line => ({
      id: event.id,
      at: event.scheduledAt,
      allDay: event.allDay,
      meaning: kindOf(event),
      horse: names.horse(event),
      title: event.title,
      status: wordIn(language, STATUS_WORDS[event.status]),
      practitioner: names.practitioner(event),
      cost: figure(event.cost),
      notes: event.notes,
      diseases: event.diseases.length > 0 ? event.diseases.map(diseaseName).join(' + ') : null,
      product: event.product,
      batch: event.batch,
      value: figure(event.eggsPerGram),
    })),
    ...paymentsMade(yard.expenses, yard.horses, dayOf(now, zone))
      .filter(({ horseIds }) => !horseId || horseIds.includes(horseId))
      .map((payment): Line => ({
        id: payment.expense.id,
        at: allDayAt(payment.day),
        allDay: true,
        meaning: `expense:${payment.expense.category}`,
        horse: (horseId ? [horseId] : payment.horseIds)
          .map((id) => names.horse({ horseId: id }))
          .filter(Boolean)
          .sort()
          .join(' + '),
        title: payment.expense.title,
        cost: figure(horseId ? fromCents(shareOf(payment, horseId)) : payment.amount),
        notes: payment.expense.notes,
      })),
    ...wanted(yard.measurements).map((reading): Line => ({
      id: reading.id,
      at: reading.takenAt,
      meaning: `reading:${reading.kind}`,
      horse: names.horse(reading),
      title: reading.name,
      value: figure(reading.value),
      unit: reading.kind === 'other' ? reading.unit : UNITS[reading.kind],
      notes: reading.notes,
    })),
    ...wanted(yard.journalEntries)
      .filter(({ notes }) => notes)
      .map((entry): Line => ({
        id: entry.id,
        at: entry.notedAt,
        meaning: 'journal',
        horse: names.horse(entry),
        notes: entry.notes,
      })),
  ];

  const offsetName = memoize((minutes: number) => FixedOffsetZone.instance(minutes).name);
  // The horses of one visit share its time.
  const clockAt = memoize((at: string) => {
    const moment = Date.parse(at);
    const { day, time } = localTime(moment, zone);
    return { day, time, offset: offsetName(offsetsOf(zone)(moment)) };
  });
  const typeName = memoize((meaning: Meaning) => meaningName(meaning, language));
  const rows = lines
    .sort((a, b) => (a.at < b.at ? -1 : 1))
    .map((line) => {
      line.type = typeName(line.meaning);
      if (line.allDay) line.date = line.at.slice(0, 10);
      else ({ day: line.date, time: line.time, offset: line.zone } = clockAt(line.at));
      return WRITTEN.map((column) => line[column]);
    });
  const headings = WRITTEN.map((column) => wordIn(language, HEADINGS[column]));
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { delimiter, escapeFormulae: FORMULA })}\r\n`;
}
