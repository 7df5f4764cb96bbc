import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { dayOfEvent, type CareEvent } from '../../care/careEvent';
import { isOwn } from '../../care/horse';
import { careName } from '../../care/names';
import { TRADE_FOR, type Trade } from '../../care/practitioner';
import { asPart, type Steps } from '../../common/steps';
import { fold } from '../../common/text';
import { dayOf } from '../../common/time';
import { collections, type CollectionName, type Fields, type FieldsOf } from '../../records/collections';
import { COMPLETED_FIELDS } from '../importRecord';
import { IMPORTED } from './drafts';
import { importedId, rowPartOf } from './ids';
import { matchRows, type Logged } from './match';
import { createQuestions, type Question } from './questions';
import { readRows, type IdentifiedDraft, type ImportOptions, type ReadRows } from './readRows';
import type { Sheet } from './workbook';

type Care = FieldsOf<'careEvents'>;

/** The answer that makes a matched row a care of its own. */
export const ADD_TOO = 'addToo';
export const SAME_CARE = 'same';

/** An answer may settle the questions of the kinds after it. */
const QUESTION_ORDER: Question['about'][] = ['horse', 'heading', 'dateOrder', 'cell', 'likeness', 'word'];
const NOBODY = /^(?:moi|moi meme|nous|proprietaire|proprio|aucun|personne|me|myself|self|owner|none|n a|)$/;

export interface ImportPlan extends Omit<ReadRows, 'drafts'> {
  added: IdentifiedDraft[];
  /** Logged care whose blanks a row fills in. */
  completed: { id: string; event: CareEvent; changes: Partial<Care> }[];
  /** How many rows were logged already, the completed ones among them. */
  known: number;
  newPractitioners: { id: string; name: string; trade: Trade }[];
}

export interface Write {
  action: 'create' | 'update' | 'delete';
  collection: CollectionName;
  id: string;
  fields: Fields;
}

/** What a row adds to an event. It never replaces what the owner entered. */
function blanksFilled(event: CareEvent, row: Care): Partial<Care> {
  const fields = COMPLETED_FIELDS.filter((field) => {
    if (field === 'status') return event.status === 'planned' && row.status === 'done';
    if (field === 'diseases')
      return (
        row.diseases.length > event.diseases.length &&
        event.diseases.every((each) => row.diseases.includes(each))
      );
    return (
      event[field] === null && row[field] !== null && (field !== 'practitionerName' || !event.practitionerId)
    );
  });
  return pick(row, fields);
}

function practitionerBook({ practitioners }: Logged, idFor: (name: string) => string) {
  const ids = new Map(practitioners.map(({ id, name }) => [fold(name), id]));
  const added = new Map<string, ImportPlan['newPractitioners'][number]>();
  const folded = memoize(fold);
  return {
    added: () => [...added.values()],
    /** Finds the name in the book, or adds it. */
    idOf({ practitionerName: name, type }: Care) {
      const key = folded(name ?? '');
      if (!name || NOBODY.test(key)) return null;
      if (!ids.has(key) && practitioners.length + added.size < collections.practitioners.limit) {
        added.set(key, { id: idFor(key), name, trade: 'other' });
        ids.set(key, added.get(key)!.id);
      }
      const newcomer = added.get(key);
      if (newcomer?.trade === 'other') newcomer.trade = TRADE_FOR[type];
      return ids.get(key) ?? null;
    },
  };
}

/** Sets the rows that were read against what is logged. It stores nothing. */
export function* planRows(
  { drafts, ...read }: ReadRows,
  logged: Logged,
  options: ImportOptions,
): Steps<ImportPlan> {
  const { now, zone, language, answers } = options;
  const today = dayOf(now, zone);
  const matches = yield* asPart(matchRows(drafts, logged, today, zone), 0, 0.8);
  const { ask, list } = createQuestions(answers);
  const book = practitionerBook(logged, (name) => importedId(read.id, `practitioner ${name}`));
  const added: ImportPlan['added'] = [];
  const completed: ImportPlan['completed'] = [];

  function isWantedToo({ id, day }: IdentifiedDraft, row: Care, { cost: loggedCost }: CareEvent) {
    const { cost, horseId } = row;
    if (!cost || !loggedCost || cost === loggedCost) return false;
    return (
      ask(
        { about: 'likeness', horseId, day, cost, loggedCost },
        rowPartOf(id),
        careName(row, language),
        SAME_CARE,
      ).answer === ADD_TOO
    );
  }

  for (const [index, draft] of drafts.entries()) {
    yield 0.8 + (0.2 * index) / drafts.length;
    const event = matches.get(draft.id);
    if (draft.collection !== 'careEvents') {
      if (event === undefined) added.push(draft);
    } else if (event === undefined || (event && isWantedToo(draft, draft.fields, event))) {
      draft.fields.practitionerId = book.idOf(draft.fields);
      added.push(draft);
    } else if (event) {
      const changes = blanksFilled(event, draft.fields);
      // A row of today does not say that this afternoon's visit has taken place.
      if (dayOfEvent(event, zone) >= today) delete changes.status;
      if (changes.practitionerName) changes.practitionerId = book.idOf(draft.fields);
      if (Object.keys(changes).length > 0) completed.push({ id: draft.id, event, changes });
    }
  }

  return {
    ...read,
    added,
    completed,
    known: drafts.length - added.length,
    newPractitioners: book.added(),
    questions: sortBy([...read.questions, ...list()], [({ about }) => QUESTION_ORDER.indexOf(about)]),
  };
}

export function* planImport(
  sheets: readonly Sheet[],
  onPhone: Logged,
  options: ImportOptions,
): Steps<ImportPlan> {
  // An import and its undoing stay within one account.
  const logged = { ...onPhone, horses: onPhone.horses.filter(isOwn) };
  const read = yield* asPart(readRows(sheets, logged, options), 0, 0.85);
  return yield* asPart(planRows(read, logged, options), 0.85, 1);
}

/** Parents come before what names them, and the import's own record first, so that half an import can be undone. */
export function writesOf(plan: ImportPlan, fileName: string): Write[] {
  const { id: importId, fingerprint, added, completed } = plan;
  if (added.length + completed.length === 0) return [];
  const create = (collection: CollectionName, id: string, fields: Fields): Write => ({
    action: 'create',
    collection,
    id,
    fields,
  });
  return [
    create('imports', importId, { fileName, fingerprint, added: added.length, completed: completed.length }),
    ...plan.newHorses.map(({ id, ...fields }) => create('horses', id, fields)),
    ...plan.newPractitioners.map(({ id, ...fields }) => create('practitioners', id, fields)),
    ...IMPORTED.flatMap((name) =>
      added.filter(({ collection }) => collection === name).map(({ id, fields }) => create(name, id, fields)),
    ),
    ...completed.map(({ id, event, changes }) => {
      const fields = COMPLETED_FIELDS.filter((field) => field in changes);
      return create('importChanges', id, {
        importId,
        careEventId: event.id,
        before: pick(event, fields),
        filled: pick(changes, fields),
      });
    }),
    ...completed.map(({ event, changes }): Write => ({
      action: 'update',
      collection: 'careEvents',
      id: event.id,
      fields: changes,
    })),
  ];
}
