import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { bilingual, inLanguage, type Language } from '../common/language';
import { fold } from '../common/text';
import { momentAt, toInstant, type Day } from '../common/time';
import { InvalidInput, REQUIRED } from '../common/validation';
import { careEventSchema } from '../care/careEvent';
import {
  DISEASE_WORDS,
  HEADINGS,
  meaningsOf,
  STATUS_WORDS,
  TYPE_WORDS,
  withoutFormulaGuard,
  wordIn,
  type CareCells,
  type CareColumn,
  type Words,
} from './careSheet';
import { readTime, type DateOrder, type TypedDate } from './typedDate';

const TYPES = meaningsOf(TYPE_WORDS);
const STATUSES = meaningsOf(STATUS_WORDS);
const DISEASES = meaningsOf(DISEASE_WORDS);
const DISEASE = new RegExp(`\\b(?:${[...DISEASES.keys()].join('|')})\\b`, 'g');
const UTC_OFFSET = /^UTC(?:[+-][01]?\d(?::[0-5]\d)?)?$/i;
/** Care with no time stays on its day in the zones around. */
const MIDDAY = '12:00';
/** How people, and accounting formats, show no cost. */
const NO_AMOUNT = /^(?:[\s€$£/–—-]*|n\/?[ac])$/i;

const inBoth = (say: (language: Language) => string) => bilingual(say('en'), say('fr'));

const oneOf = (words: Words<string>) =>
  inBoth((language) => {
    const choices = Object.values(words).map((each) => wordIn(language, each));
    return `${wordIn(language, ['Use one of:', 'Choisissez parmi :'])} ${choices.join(', ')}.`;
  });

const REASONS = {
  type: oneOf(TYPE_WORDS),
  status: oneOf(STATUS_WORDS),
  diseases: oneOf(DISEASE_WORDS),
  date: bilingual(
    'Write a real date with its day, month and year, such as 2026-03-25, or give the column a date format.',
    'Écrivez une date réelle avec son jour, son mois et son année, comme 25/03/2026, ou mettez la colonne au format date.',
  ),
  dateOrder: bilingual(
    'The file has both day-first and month-first dates, so this one could be either.',
    'Le fichier mêle des dates jour/mois et mois/jour : celle-ci peut se lire des deux façons.',
  ),
  time: bilingual('Write a time such as 14:30.', 'Écrivez une heure comme 14:30.'),
  zone: bilingual('Write a zone such as UTC+1.', 'Écrivez un fuseau comme UTC+1.'),
};

/** Names the column and what it holds, then the reason. */
export function cellFault(cells: CareCells, column: CareColumn, reason: string) {
  const [en, fr] = HEADINGS[column];
  const typed = cells[column].length > 40 ? `${cells[column].slice(0, 40)}…` : cells[column];
  const subject = typed ? [`${en} “${typed}”:`, `${fr} « ${typed} » :`] : [`${en}:`, `${fr} :`];
  return inBoth(
    (language) => `${wordIn(language, subject)} ${inLanguage(typed ? reason : REQUIRED, language)}`,
  );
}

/** Splits "Vaccin grippe + tétanos" into its diseases and the rest. */
function splitDiseases(typed: string) {
  const folded = fold(typed);
  return {
    diseases: (folded.match(DISEASE) ?? []).map((word) => DISEASES.get(word)!),
    rest: fold(folded.replace(DISEASE, '').replace(/\b(?:and|et)\b/g, '')),
  };
}

const rowSchema = careEventSchema.omit({ horseId: true });

interface Reading {
  today: Day;
  zone: string;
  /** Null when the file has dates in both orders. */
  order: DateOrder | null;
  dateOf(typed: string): TypedDate | null;
}

/** Makes the function that turns a row into an event's fields, horse aside, or throws InvalidInput. */
export function careRowReader({ today, zone, order, dateOf }: Reading) {
  const split = memoize(splitDiseases);
  const statusOf = memoize((typed: string) => STATUSES.get(fold(typed)));

  return (cells: CareCells) => {
    function refuse(column: CareColumn, reason: string): never {
      throw new InvalidInput(cellFault(cells, column, reason));
    }

    const named = split(cells.type);
    const listed = split(cells.diseases);
    const type = TYPES.get(named.rest) ?? refuse('type', REASONS.type);
    if (listed.rest) refuse('diseases', REASONS.diseases);

    const date = dateOf(cells.date) ?? refuse('date', REASONS.date);
    const days = uniq([date['day-first'], date['month-first']]).filter((each) => each !== undefined);
    const day = days.length === 1 ? days[0]! : date[order ?? refuse('date', REASONS.dateOrder)]!;
    const clock = cells.time ? (readTime(cells.time) ?? refuse('time', REASONS.time)) : date;
    if (cells.zone && !UTC_OFFSET.test(cells.zone)) refuse('zone', REASONS.zone);
    const moment = momentAt(day, clock.time ?? MIDDAY, clock.zone ?? (cells.zone || zone));

    const usualStatus = day > today ? 'planned' : 'done';
    const { data, error } = rowSchema.safeParse({
      type,
      scheduledAt: toInstant(moment),
      status: cells.status ? (statusOf(cells.status) ?? refuse('status', REASONS.status)) : usualStatus,
      practitionerName: withoutFormulaGuard(cells.practitioner),
      cost: NO_AMOUNT.test(cells.cost) ? null : cells.cost,
      notes: withoutFormulaGuard(cells.notes),
      diseases: uniq([...named.diseases, ...listed.diseases]),
      product: withoutFormulaGuard(cells.product),
      batch: withoutFormulaGuard(cells.batch),
    });
    if (data) return data;
    const { path, message } = error.issues[0]!;
    const field = String(path[0]);
    return refuse(
      ({ practitionerName: 'practitioner', scheduledAt: 'date' }[field] ?? field) as CareColumn,
      message,
    );
  };
}
