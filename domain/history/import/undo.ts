import { isEqual } from 'es-toolkit/predicate';
import {
  collectionNames,
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type Fields,
} from '../../records/collections';
import type { ImportChange } from '../importRecord';
import { IMPORTED } from './drafts';
import { importPartOf } from './ids';
import type { Write } from './plan';

const PARENTS: CollectionName[] = ['horses', 'practitioners'];

const referencesToParents = (name: CollectionName) =>
  referencesOf(name).filter(({ parent }) => PARENTS.includes(parent));

/** The collections that `undoWrites` reads. */
export const READ_BY_UNDO = collectionNames.filter(
  (name) => PARENTS.includes(name) || name === 'importChanges' || referencesToParents(name).length > 0,
);

/** Puts back what the import filled in, except where the owner has changed it since. */
function restored({ filled, before }: ImportChange, event: Fields): Fields {
  const untouched = Object.entries(filled).filter(([field, value]) => isEqual(event[field], value));
  const fields: Fields = Object.fromEntries(
    untouched.map(([field]) => [field, (before as Fields)[field] ?? null]),
  );
  return 'practitionerName' in fields ? { ...fields, practitionerId: null } : fields;
}

/** Takes an import back. A horse or a practitioner that it added stays if anything else has come to name it. */
export function undoWrites(importId: string, list: (name: CollectionName) => readonly AnyRecord[]): Write[] {
  const start = importPartOf(importId);
  const isAdded = ({ id }: { id: string }) => id.startsWith(start);
  const stillNamed = new Set<unknown>();
  for (const name of READ_BY_UNDO) {
    const references = referencesToParents(name);
    for (const record of list(name))
      if (!isAdded(record)) for (const { field } of references) stillNamed.add(record[field]);
  }

  for (const expense of list('expenses'))
    if (!isAdded(expense)) for (const horseId of expense.sharedBy as string[]) stillNamed.add(horseId);

  const changes = list('importChanges').filter(isAdded) as unknown as ImportChange[];
  const events = new Map(changes.length > 0 ? list('careEvents').map((event) => [event.id, event]) : []);
  const update = (collection: CollectionName, id: string, fields: Fields): Write => ({
    action: 'update',
    collection,
    id,
    fields,
  });
  return [
    ...changes.map((change) =>
      update('careEvents', change.careEventId, restored(change, events.get(change.careEventId)!)),
    ),
    ...(['importChanges', ...IMPORTED, ...PARENTS] as const).flatMap((collection) =>
      list(collection)
        .filter((record) => isAdded(record) && !stillNamed.has(record.id))
        .map(({ id }): Write => ({ action: 'delete', collection, id, fields: {} })),
    ),
    update('imports', importId, { undone: true }),
  ];
}
