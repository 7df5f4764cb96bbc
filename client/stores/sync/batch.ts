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
import { recordNames, type FindRecord, type RecordNames } from '@licol/domain/records/names';
import { can, canWrite, setsHiddenCost } from '@licol/domain/sharing/can';
import { sharingOf } from '@licol/domain/sharing/declarations';
import { NO_LONGER_SHARED } from '@licol/domain/sharing/member';
import { BEYOND_ROLE } from '@licol/domain/sharing/roles';
import type { Author } from '@licol/domain/sharing/signature';
import { remove } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { HorseAccess } from './horseAccess';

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
  /** Leaves out what this save has done to a record so far. */
  leaveOut(name: CollectionName, id: string): void;
  accessTo: HorseAccess['accessTo'];
}

interface Sources {
  shown: FindRecord;
  isDeleted(name: CollectionName, id: string): boolean;
  newId(): string;
  made: Made;
  access: HorseAccess;
  author?: Author;
  cursor?: string;
}

type Implied = { implied?: boolean | readonly string[] };

export function collectEdits<Result>(sources: Sources, describe: (batch: Batch) => Result) {
  const { shown, isDeleted, newId, made, access, author, cursor } = sources;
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
    if (!current) throw new InvalidInput(name === 'horses' && !isDeleted(name, id) ? NO_LONGER_SHARED : GONE);
    return current;
  }

  /** Refuses at once what the server would refuse. */
  function add(edit: Edit, before: Fields | undefined, after?: Fields) {
    const { collection, action } = edit;
    const sharedHorseId = access.sharedHorseOf(collection, before) ?? access.sharedHorseOf(collection, after);
    if (sharedHorseId && action !== 'expect') {
      const { role, userId } = access.accessTo(sharedHorseId);
      const isAllowed = after
        ? canWrite(role, collection, before, after, userId) && !setsHiddenCost(role, collection, after)
        : can(role, collection, 'delete', before, userId);
      if (!isAllowed) throw new InvalidInput(BEYOND_ROLE);
    }
    const isSigned = author && after && sharingOf(collection)?.signed;
    edits.push({ ...edit, ...(sharedHorseId && { sharedHorseId }), ...(isSigned && { author }) });
  }

  function change(collection: CollectionName, id: string, fields: Fields, options?: Implied) {
    const current = existing(collection, id);
    const after = checkRecord(collection, { ...current, ...fields });
    edited.set(collection + id, after);
    const update = updateFor(rulesOf(collection), current, entryOf(fields, options));
    if (update) add({ ...update, collection, id }, current, after);
  }

  const result = describe({
    create(collection, input, id = newId(), options) {
      const fields = parseRecord(collection, input);
      for (const { field, parent, onDelete, copies } of referencesOf(collection)) {
        const parentId = fields[field] as string | null;
        const source = parentId && (onDelete === 'delete' ? existing : find)(parent, parentId);
        if (source) Object.assign(fields, pick(source, copies));
      }
      if (find(collection, id)) change(collection, id, fields, options);
      else {
        edited.set(collection + id, { ...fields, addedBy: author?.id });
        add(
          {
            action: 'create',
            collection,
            id,
            createdAt: toInstant(made.at),
            ...entryOf(fields, options),
          },
          undefined,
          fields,
        );
      }
      return id;
    },
    update: (collection, id, changes, options) =>
      change(collection, id, parseChanges(collection, existing(collection, id), changes), options),
    expect(collection, id, changes) {
      const fields = parseChanges(collection, existing(collection, id), changes);
      add({ action: 'expect', collection, id, fields }, find(collection, id));
    },
    remove: (collection, id) => add({ action: 'delete', collection, id, cursor }, find(collection, id)),
    leaveOut: (collection, id) =>
      void remove(edits, (edit) => edit.collection === collection && edit.id === id),
    accessTo: access.accessTo,
  });
  for (const edit of edits) edit.names = recordNames(find, edit.collection, find(edit.collection, edit.id));
  return { edits, result };
}
