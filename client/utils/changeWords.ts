import type { CareEvent } from '@licol/domain/care/careEvent';
import { careName, DISEASE_NAMES, KIND_NAMES, ROUTINE_NAMES } from '@licol/domain/care/names';
import { day, id, instant } from '@licol/domain/common/fields';
import { CATEGORY_NAMES } from '@licol/domain/history/names';
import {
  collections,
  referencesOf,
  type CollectionName,
  type Fields,
} from '@licol/domain/records/collections';
import type { i18n as I18n } from 'i18next';
import type { FindRecord, RecordNames } from '@licol/domain/records/names';
import { dotted } from './dotted';
import type { Format } from './format';

/** Where the words for a field's codes are, by `collection.field` or by field. */
const CODE_WORDS: Record<string, string> = {
  sex: 'care:sexes',
  trade: 'care:trades',
  status: 'care:statuses',
  archiveReason: 'care:archive.reasons',
  route: 'health:routes',
  state: 'health:doses.status',
  ruleSet: 'health:vaccines.ruleSets',
  repeat: 'history:expenses.repeats',
  visibility: 'rides:visibility',
  'measurements.kind': 'history:measurements.kinds',
  'pathNotes.kind': 'map:note.kinds',
  'placeSuggestions.kind': 'places:own.kinds',
  'placeSuggestions.category': 'map:categories',
  'papers.kind': 'history:papers.kinds',
};
const UNSHOWN = ['zone', 'fingerprint'];
const MONEY_FIELD = /(cost|amount)$/i;

const isCollection = (subject: string): subject is CollectionName => subject in collections;

/** Puts any record's fields in the rider's words. A collection or a field that it has no word for gets a general one. */
export function changeWords(i18n: I18n, format: Format, find: FindRecord) {
  const t = i18n.getFixedT(null, 'account', 'changes');
  const { language } = format;

  function wordAt(path: string): string | undefined {
    const [namespace, key] = path.split(':') as [string, string];
    const word: unknown = i18n.getResource(language, namespace, key);
    return typeof word === 'string' ? word : undefined;
  }

  function codeWord(subject: string, field: string, code: string) {
    const names: Record<string, Record<string, string>> = {
      type: KIND_NAMES[language],
      subtype: KIND_NAMES[language],
      category: CATEGORY_NAMES[language],
      diseases: DISEASE_NAMES[language],
      'routines.kind': ROUTINE_NAMES[language],
    };
    const place = `${subject}.${field}`;
    const path = CODE_WORDS[place] ?? CODE_WORDS[field];
    return (names[place] ?? names[field])?.[code] ?? (path && wordAt(`${path}.${code}`));
  }

  function textWords(subject: string, field: string, text: string): string | undefined {
    const collection = isCollection(subject) ? subject : undefined;
    if (field === 'photoUrl') return t('changed');
    if (id.safeParse(text).success) {
      const reference = collection && referencesOf(collection).find((each) => each.field === field);
      const other = reference?.onDelete === 'clear' && find(reference.parent, text);
      return other ? nameOf(reference.parent, other) : undefined;
    }
    if (instant.safeParse(text).success) return `${format.date(text)}, ${format.time(text)}`;
    if (instant.safeParse(`${text}Z`).success)
      return `${format.day(text.slice(0, 10))}, ${text.slice(11, 16)}`;
    if (day.safeParse(text).success) return format.day(text);
    if (MONEY_FIELD.test(field)) return format.money(text);
    const schema = collection && collections[collection].schema.shape[field];
    const isCode = /^[a-z_]+$/.test(text) && schema?.safeParse(`${text}x`).success === false;
    return codeWord(subject, field, text) ?? (isCode ? wordAt(`account:changes.codes.${text}`) : text);
  }

  /** Nothing for a value that would mean nothing to the rider, such as an id. */
  function valueOf(subject: string, field: string, value: unknown): string | undefined {
    if (typeof value === 'string') return textWords(subject, field, value);
    if (typeof value === 'number') return format.toEdit(value);
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (value === undefined) return undefined;
    if (value === null && field === 'time') return t('fields.allDay');
    if (value === null || (Array.isArray(value) && value.length === 0)) return t('empty');
    if (!Array.isArray(value) || typeof value[0] === 'object') return t('changed');
    return value.flatMap((each) => valueOf(subject, field, each) ?? []).join(', ') || undefined;
  }

  const subjectOf = (subject: string) => wordAt(`account:changes.subjects.${subject}`) ?? t('otherSubject');

  function nameOf(subject: string, record: Fields): string | undefined {
    if (record.type && subject === 'careEvents') return careName(record as CareEvent, language);
    return ['name', 'title', 'product', 'kind', 'category']
      .map((field) => valueOf(subject, field, record[field] ?? undefined))
      .find(Boolean);
  }

  return {
    subjectOf,
    /** Such as "Comète · Farrier", and under it "Care · 4 Mar 2027". */
    headingOf(subject: string, names: RecordNames) {
      const named = Object.entries(names);
      const { scheduledAt, day: on, time } = (named.at(-1)?.[1] ?? {}) as Record<string, string | undefined>;
      const when = dotted(scheduledAt && format.date(scheduledAt), on && format.day(on), time);
      const title = dotted(...named.map(([collection, record]) => nameOf(collection, record)));
      return title
        ? { title, detail: dotted(subjectOf(subject), when) }
        : { title: subjectOf(subject), detail: when };
    },
    /** One line for each field. `kept` is the record that won over them, if any. */
    linesOf: (subject: string, fields: Fields, kept?: Fields) =>
      Object.entries(fields).flatMap(([field, entered]) => {
        const label = wordAt(`account:changes.fields.${field}`);
        const value = valueOf(subject, field, entered);
        // With no label, only typed text speaks for itself.
        if (!value || UNSHOWN.includes(field) || (!label && value !== entered)) return [];
        return {
          field,
          label: label ?? t('otherField'),
          value,
          kept: valueOf(subject, field, kept?.[field]),
        };
      }),
  };
}
