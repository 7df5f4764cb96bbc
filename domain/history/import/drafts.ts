import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { careEventSchema, careOfKind, scheduleAt, type CareKind } from '../../care/careEvent';
import { shareCost } from '../../care/visit';
import { amount } from '../../common/fields';
import { fold } from '../../common/text';
import type { Day } from '../../common/time';
import type { FieldsOf } from '../../records/collections';
import { expenseSchema } from '../expense';
import { journalEntrySchema } from '../journal';
import { fieldByField, oneOf, parsed, refuse } from './cellFault';
import { meaningsOf, STATUS_WORDS, type Cells } from './columns';
import type { HorseFinder } from './horses';
import type { Ask } from './questions';
import { eggCountIn, figureOf, readingOf } from './readings';
import { subjectReader, type RowSubject } from './subjects';
import { pastInstant, whenOf, type DateContext, type When } from './when';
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
/** How people, and accounting formats, show that there is no figure. */
const NO_FIGURE = /^(?:[\s€$£/?–—-]*|n\/?[ac])$/i;
const FREE = /^(?:gratuit|offert|inclus|free|included)e?$/i;

const adderTo =
  (drafts: Draft[], { day, isDayAssumed }: When) =>
  <Name extends Imported>(collection: Name, words: string, fields: FieldsOf<Name>) =>
    drafts.push({ collection, fields, words, day, isDayAssumed } as Draft);

/** Makes the function that turns a row's cells into records, or throws a CellFault. */
export function draftReader(context: DateContext & { horses: HorseFinder; ask: Ask }) {
  const { today, horses, ask } = context;
  const subjectsOf = subjectReader(ask);
  const parsedCare = fieldByField(careEventSchema);
  const diseasesOf = memoize(diseasesIn);
  const statusOf = memoize((typed: string) => STATUSES.get(fold(typed))?.value);
  const amountOf = memoize((typed: string) =>
    NO_FIGURE.test(typed) ? null : parsed(amount, FREE.test(typed) ? '0' : typed, 'cost'),
  );

  function careOf(cells: Cells, { words, title, notes }: RowSubject, kind: CareKind, when: When) {
    const listed = diseasesOf(cells.diseases);
    if (listed.saysMore) refuse('diseases', oneOf(DISEASE_WORDS));
    // Our own export leaves a cell empty only where the record has nothing.
    const mentions = cells.id ? [] : [words, cells.title, cells.product, cells.notes];
    const named =
      kind === 'vaccination' && mentions.map((text) => diseasesOf(text).diseases).find(([first]) => first);
    const usualStatus = when.day > today ? 'planned' : 'done';
    // Spreading these would be a sixth of a large import's time.
    const { type, subtype } = careOfKind(kind);
    const { scheduledAt, allDay } = scheduleAt(when.day, when.time, when.zone);
    return {
      type,
      subtype,
      scheduledAt,
      allDay,
      title,
      notes,
      status: cells.status ? (statusOf(cells.status) ?? refuse('status', oneOf(STATUS_WORDS))) : usualStatus,
      practitionerName: cells.practitioner,
      diseases: named ? uniq([...named, ...listed.diseases]) : listed.diseases,
      product: cells.product || (kind === 'deworming' ? mentions.map(wormerIn).find(Boolean) : null),
      batch: cells.batch,
      eggsPerGram: kind === 'egg_count' ? eggCountIn(cells, mentions) : null,
    } as const;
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
    const add = adderTo(drafts, when);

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
        if (figure)
          add(
            'measurements',
            words,
            readingOf(horseId, kind, cells, figure.typed, pastInstant(when, context), subject),
          );
        if (care) {
          const ownTitle = kind || isNote ? (title ?? words) : title;
          add(
            'careEvents',
            words,
            parsedCare(Object.assign(care, { title: ownTitle, horseId, cost: costs[index] })),
          );
        } else if (isNote) {
          const text = [category ? (title ?? words) : title, notes].filter(Boolean).join('\n') || words;
          add(
            'journalEntries',
            words,
            parsed(journalEntrySchema, { horseId, notedAt: pastInstant(when, context), notes: text }),
          );
        }
      });
    }
    for (const kind of measured)
      for (const horseId of horseIds)
        add('measurements', kind, readingOf(horseId, kind, cells, cells[kind], pastInstant(when, context)));
    return drafts;
  };
}
