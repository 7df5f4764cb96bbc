import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { z } from 'zod';
import { careEventSchema, careOfKind, scheduleAt, type CareKind } from '../../care/careEvent';
import { shareCost } from '../../care/visit';
import { amount } from '../../common/fields';
import { bilingual } from '../../common/language';
import { fold } from '../../common/text';
import { momentAt, toInstant, type Day } from '../../common/time';
import { NOT_YET } from '../../common/validation';
import type { FieldsOf } from '../../records/collections';
import { expenseSchema } from '../expense';
import { journalEntrySchema } from '../journal';
import { checkMeasurement, measurementSchema, type MeasurementKind } from '../measurement';
import { CellFault, oneOf } from './cellFault';
import { meaningsOf, STATUS_WORDS, type Cells, type Column } from './columns';
import type { HorseFinder } from './horses';
import type { Ask } from './questions';
import { subjectReader, type RowSubject } from './subjects';
import { readTime, type DateOrder, type TypedDate } from './typedDate';
import { categoryOf, DISEASE_WORDS, diseasesIn, readingKindOf, wormerIn } from './words';

export const IMPORTED = ['careEvents', 'expenses', 'measurements', 'journalEntries'] as const;
export type Imported = (typeof IMPORTED)[number];

/** A record that a row asks for. With `isDayAssumed`, the row gave only its month. */
export type Draft = { [Name in Imported]: { collection: Name; fields: FieldsOf<Name> } }[Imported] & {
  day: Day;
  isDayAssumed: boolean;
  /** The owner's words for it, whatever they were taken to mean. */
  words: string;
};

const STATUSES = meaningsOf(STATUS_WORDS);
const UTC_OFFSET = /^UTC(?:[+-][01]?\d(?::[0-5]\d)?)?$/i;
const MIDDAY = '12:00';
/** How people, and accounting formats, show that there is no figure. */
const NO_FIGURE = /^(?:[\s€$£/?–—-]*|n\/?[ac])$/i;
const FREE = /^(?:gratuit|offert|inclus|free|included)e?$/i;
const FIGURE_WITH_UNIT = /^(\d[\d\s]{0,15}(?:[.,]\d+)?)\s?([^\d\s.,].{0,19})?$/;
const FIGURES: Record<MeasurementKind, RegExp> = {
  weight: /(?:^|\s)(\d{2,4}(?:[.,]\d)?)\s*(?:kg|$)/i,
  temperature: /\b([34]\d(?:[.,]\d\d?)?)\s*(?:°|$)/,
  egg_count: /(?<![<>]\s?|[\d.,])(\d{1,2}\s\d{3}|\d{1,5})\s*(?:opg|epg|[oœ]e?ufs|eggs)/i,
  other: /^(\d.{0,30})$/,
};
const COLUMN_OF: Record<string, Column> = {
  practitionerName: 'practitioner',
  scheduledAt: 'date',
  takenAt: 'date',
  notedAt: 'date',
  day: 'date',
  amount: 'cost',
  eggsPerGram: 'value',
  name: 'title',
};

const REASONS = {
  status: oneOf(STATUS_WORDS),
  diseases: oneOf(DISEASE_WORDS),
  date: bilingual(
    'Write a real date with its day, month and year, such as 2026-03-25, or give the column a date format.',
    'Écrivez une date réelle avec son jour, son mois et son année, comme 25/03/2026, ou mettez la colonne au format date.',
  ),
  dateOrder: bilingual(
    'The file has both day-first and month-first dates, so this one could be either.',
    'Le fichier mêle des dates jour/mois et mois/jour\u00a0: celle-ci peut se lire des deux façons.',
  ),
  time: bilingual('Write a time such as 14:30.', 'Écrivez une heure comme 14:30.'),
  zone: bilingual('Write a zone such as UTC+1.', 'Écrivez un fuseau comme UTC+1.'),
};

function refuse(column: Column, reason: string): never {
  throw new CellFault(column, reason);
}

function parsed<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>, column?: Column) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { path, message } = error.issues[0]!;
  const field = String(path[0]);
  return refuse(column ?? COLUMN_OF[field] ?? (field as Column), message);
}

interface Context {
  now: number;
  today: Day;
  zone: string;
  /** Null when the file has dates in both orders. */
  order: DateOrder | null;
  dateOf(typed: string): TypedDate | null;
  horses: HorseFinder;
  ask: Ask;
}

function whenOf(cells: Cells, { dateOf, order, zone }: Context) {
  const date = dateOf(cells.date) ?? refuse('date', REASONS.date);
  const { 'day-first': dayFirst, 'month-first': monthFirst } = date;
  const isPlain = !dayFirst || !monthFirst || dayFirst === monthFirst;
  const day = isPlain ? (dayFirst ?? monthFirst)! : date[order ?? refuse('date', REASONS.dateOrder)]!;
  const clock = cells.time ? (readTime(cells.time) ?? refuse('time', REASONS.time)) : date;
  if (cells.zone && !UTC_OFFSET.test(cells.zone)) refuse('zone', REASONS.zone);
  return {
    day,
    time: clock.time ?? null,
    zone: clock.zone ?? (cells.zone || zone),
    isDayAssumed: !!date.isDayAssumed,
  };
}

type When = ReturnType<typeof whenOf>;

/** Makes the function that turns a row's cells into records, or throws a CellFault. */
export function draftReader(context: Context) {
  const { now, today, horses, ask } = context;
  const subjectsOf = subjectReader(ask);
  const diseasesOf = memoize(diseasesIn);
  const statusOf = memoize((typed: string) => STATUSES.get(fold(typed))?.value);
  const amountOf = memoize((typed: string) =>
    NO_FIGURE.test(typed) ? null : parsed(amount, FREE.test(typed) ? '0' : typed, 'cost'),
  );

  function pastInstant({ day, time, zone }: When) {
    if (day > today) refuse('date', NOT_YET);
    return toInstant(Math.min(now, momentAt(day, time ?? MIDDAY, zone)));
  }

  function careOf(cells: Cells, { words, title, notes }: RowSubject, kind: CareKind, when: When) {
    const listed = diseasesOf(cells.diseases);
    if (listed.saysMore) refuse('diseases', REASONS.diseases);
    // Our own export leaves a cell empty only where the record has nothing.
    const mentions = cells.id ? [] : [words, cells.title, cells.product, cells.notes];
    const named =
      kind === 'vaccination' && mentions.map((text) => diseasesOf(text).diseases).find(([first]) => first);
    const eggs = kind === 'egg_count' && (cells.value || FIGURES.egg_count.exec(mentions.join('; '))?.[1]);
    const usualStatus = when.day > today ? 'planned' : 'done';
    // Spreading these would be a sixth of a large import's time.
    const { type, subtype } = careOfKind(kind);
    const { scheduledAt, allDay } = scheduleAt(when.day, when.time, when.zone);
    return {
      type, subtype, scheduledAt, allDay,
      title,
      notes,
      status: cells.status ? (statusOf(cells.status) ?? refuse('status', REASONS.status)) : usualStatus,
      practitionerName: cells.practitioner,
      diseases: named ? uniq([...named, ...listed.diseases]) : listed.diseases,
      product: cells.product || (kind === 'deworming' ? mentions.map(wormerIn).find(Boolean) : null),
      batch: cells.batch,
      eggsPerGram: eggs ? (FIGURE_WITH_UNIT.exec(eggs)?.[1] ?? eggs) : null,
    } as const;
  }

  function readingOf(
    horseId: string,
    kind: MeasurementKind,
    cells: Cells,
    typed: string,
    when: When,
    subject?: RowSubject,
  ) {
    const column = (kind === 'weight' || kind === 'temperature') && cells[kind] ? kind : 'value';
    const [, value = typed, unit] = FIGURE_WITH_UNIT.exec(typed) ?? [];
    const fields = parsed(measurementSchema, {
      horseId,
      kind,
      value: parsed(measurementSchema.shape.value, value, column),
      takenAt: pastInstant(when),
      notes: subject?.notes === typed ? null : subject?.notes,
      ...(kind === 'other' && { name: subject?.title ?? subject?.words, unit: cells.unit || unit }),
    });
    const [fault] = Object.values(checkMeasurement(fields) ?? {});
    return fault ? refuse(column, fault) : fields;
  }

  /** A reading's figure may be in a column of its own, among the words, or where a cost would be. */
  function figureOf(kind: MeasurementKind, cells: Cells, words: string) {
    const own = ((kind === 'weight' || kind === 'temperature') && cells[kind]) || cells.value;
    const mentioned = [words, cells.title, cells.notes]
      .map((text) => FIGURES[kind].exec(text)?.[1])
      .find(Boolean);
    if (own || mentioned) return { typed: own || mentioned!, isCost: false };
    const isFigure = kind === 'weight' ? /kg|^\d{3}/i.test(cells.cost) : kind === 'temperature';
    const typed = isFigure && FIGURES[kind].exec(cells.cost)?.[1];
    return typed ? { typed, isCost: true } : null;
  }

  return (cells: Cells): Draft[] => {
    const subjects = subjectsOf(cells);
    const measured = (['weight', 'temperature'] as const).filter(
      (kind) =>
        cells[kind] &&
        !NO_FIGURE.test(cells[kind]) &&
        !subjects.some(({ meaning }) => readingKindOf(meaning) === kind),
    );
    if (subjects.length + measured.length === 0) return [];
    const isExpense = subjects.some(({ meaning }) => categoryOf(meaning)) && amountOf(cells.cost) !== null;
    const isOfYard = isExpense && measured.length === 0 && (!cells.horse || horses.isEveryHorse(cells.horse));
    const named = isOfYard ? horses.keptIds : horses.idsOf(cells.horse);
    const horseIds = named.filter((id) => id !== null);
    if (horseIds.length === 0 && !isOfYard) return [];

    const when = whenOf(cells, context);
    const drafts: Draft[] = [];
    const add = <Name extends Imported>(collection: Name, words: string, fields: FieldsOf<Name>) =>
      drafts.push({ collection, fields, words, day: when.day, isDayAssumed: when.isDayAssumed } as Draft);

    for (const subject of subjects) {
      const { meaning, words, title, notes } = subject;
      const category = categoryOf(meaning);
      const kind = readingKindOf(meaning);
      const figure = kind && figureOf(kind, cells, words);
      // A row's amount counts once, however many cares and horses it names.
      const total = subject === subjects[0] && !figure?.isCost ? amountOf(cells.cost) : null;

      if (category && total) {
        const bearers =
          horseIds.length === 1 && !isOfYard ? { horseId: horseIds[0] } : { sharedBy: horseIds };
        const paidTo = [cells.practitioner, notes].filter(Boolean).join('\n');
        add(
          'expenses',
          words,
          parsed(expenseSchema, { ...bearers, category, title, amount: total, day: when.day, notes: paidTo }),
        );
        continue;
      }
      const isNote = !figure && (!!category || meaning === 'journal');
      // A weighing that was paid for is care as well as a reading.
      const care =
        (total || (!figure && !isNote)) &&
        careOf(cells, subject, kind || isNote ? 'other' : (meaning as CareKind), when);
      const costs = total && named.length > 1 ? shareCost(total, named.length) : [total];
      named.forEach((horseId, index) => {
        if (!horseId) return;
        if (figure) add('measurements', words, readingOf(horseId, kind, cells, figure.typed, when, subject));
        if (care) {
          const ownTitle = kind || isNote ? (title ?? words) : title;
          add(
            'careEvents',
            words,
            parsed(careEventSchema, { ...care, title: ownTitle, horseId, cost: costs[index] }),
          );
        } else if (isNote) {
          const text = [category ? (title ?? words) : title, notes].filter(Boolean).join('\n') || words;
          add(
            'journalEntries',
            words,
            parsed(journalEntrySchema, { horseId, notedAt: pastInstant(when), notes: text }),
          );
        }
      });
    }
    for (const kind of measured)
      for (const horseId of horseIds)
        add('measurements', kind, readingOf(horseId, kind, cells, cells[kind], when));
    return drafts;
  };
}
