import { bilingual } from '@licol/domain/common/language';
import { toInstant } from '@licol/domain/common/time';
import { InvalidInput } from '@licol/domain/common/validation';
import {
  checkRecord,
  parseChanges,
  parseRecord,
  referencesOf,
  type CollectionName,
  type Fields,
  type InputOf,
} from '@licol/domain/records/collections';
import { rulesOf, updateFor, type Edit } from '@licol/domain/records/edit';
import type { Made } from '@licol/domain/records/editTime';
import { pick } from 'es-toolkit/object';
import { recordNames, type FindRecord, type RecordNames } from '@licol/domain/records/names';

export type QueuedEdit = Edit & { names?: RecordNames };

export const GONE = bilingual(
  'This was deleted on another phone.',
  'Cet élément a été supprimé sur un autre téléphone.',
);

export interface EditOptions<Name extends CollectionName> {
  /** Fields that nobody typed, or all of them. They never beat what someone entered on another phone. */
  implied?: boolean | readonly (keyof InputOf<Name> & string)[];
}

/** Collects the edits of one save. Each is checked against its schema at once, and sees those before it. */
export interface Batch {
  /** Returns the id. Given an id that is in use, it changes the fields that differ. */
  create<Name extends CollectionName>(
    name: Name,
    input: InputOf<Name>,
    id?: string,
    options?: EditOptions<Name>,
  ): string;
  update<Name extends CollectionName>(
    name: Name,
    id: string,
    changes: Partial<InputOf<Name>>,
    options?: EditOptions<Name>,
  ): void;
  /** Shows, until the server has answered, changes that it works out by itself. */
  expect<Name extends CollectionName>(name: Name, id: string, changes: Partial<InputOf<Name>>): void;
  remove(name: CollectionName, id: string): void;
}

interface Sources {
  shown: FindRecord;
  newId(): string;
  made: Made;
}

type Implied = { implied?: boolean | readonly string[] };

export function collectEdits<Result>({ shown, newId, made }: Sources, describe: (batch: Batch) => Result) {
  const edits: QueuedEdit[] = [];
  const edited = new Map<string, Fields>();
  const find = (name: CollectionName, id: string) => edited.get(name + id) ?? shown(name, id);
  const entryOf = (fields: Fields, { implied }: Implied = {}) => ({
    fields,
    made,
    ...(implied && { implied: implied === true ? Object.keys(fields) : [...implied] }),
  });

  function existing(name: CollectionName, id: string) {
    const current = find(name, id);
    if (!current) throw new InvalidInput(GONE);
    return current;
  }

  function change(collection: CollectionName, id: string, fields: Fields, options?: Implied) {
    const current = existing(collection, id);
    edited.set(collection + id, checkRecord(collection, { ...current, ...fields }));
    const update = updateFor(rulesOf(collection), current, entryOf(fields, options));
    if (update) edits.push({ ...update, collection, id });
  }

  const result = describe({
    create(collection, input, id = newId(), options) {
      const fields = parseRecord(collection, input);
      for (const { field, parent, onDelete, copies } of referencesOf(collection)) {
        const parentId = fields[field] as string | null;
        if (parentId && onDelete === 'delete')
          Object.assign(fields, pick(existing(parent, parentId), copies));
      }
      if (find(collection, id)) change(collection, id, fields, options);
      else {
        edited.set(collection + id, fields);
        edits.push({
          action: 'create',
          collection,
          id,
          createdAt: toInstant(made.at),
          ...entryOf(fields, options),
        });
      }
      return id;
    },
    update: (collection, id, changes, options) =>
      change(collection, id, parseChanges(collection, existing(collection, id), changes), options),
    expect(collection, id, changes) {
      const fields = parseChanges(collection, existing(collection, id), changes);
      edits.push({ action: 'expect', collection, id, fields });
    },
    remove: (collection, id) => void edits.push({ action: 'delete', collection, id }),
  });
  for (const edit of edits) edit.names = recordNames(find, edit.collection, find(edit.collection, edit.id));
  return { edits, result };
}
