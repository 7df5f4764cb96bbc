import { randomUUID } from 'node:crypto';
import {
  anchorsOf,
  fieldNamesOf,
  fileIdsOf,
  parentsFirst,
  withDefaults,
  type AnyRecord,
  type CollectionName,
} from '@licol/domain/records/collections';
import { withNewIds } from '@licol/domain/sharing/copies';
import { sharingOf } from '@licol/domain/sharing/declarations';
import { UNDO_PARENT_FIRST } from '@licol/domain/sharing/deletion';
import type { Signature } from '@licol/domain/sharing/signature';
import { groupBy, partition, pick } from 'es-toolkit';
import { rows, type Queryable } from '../config/db';
import { found, HttpError } from '../utils/httpError';
import type { AccountWrite } from './accountWrites';
import type { Dependent } from './dependents';
import { SERVER_EXTRAS } from './recordExtras';
import { deleteRecords, findRecords, listOfHorse, saveRecords } from './records';

interface Copy {
  collection: CollectionName;
  record: AnyRecord;
  clearedField?: string | null;
}

async function copiesOf({ db, ownerId }: AccountWrite, dependents: Dependent[]) {
  const copies: Copy[][] = [];
  for (const group of Object.values(
    groupBy(dependents, (each) => `${each.collection} ${each.clearedField}`),
  )) {
    const { collection, clearedField } = group[0]!;
    const records: AnyRecord[] = await findRecords(
      db,
      ownerId,
      collection,
      group.map(({ id }) => id),
    );
    const kept = (record: AnyRecord) =>
      clearedField ? (pick(record, ['id', clearedField]) as AnyRecord) : record;
    copies.push(records.map((record) => ({ collection, clearedField, record: kept(record) })));
  }
  return copies.flat();
}

/** Call it before a member's deletion. It tells the owner, and keeps all that undoing it needs. */
export async function keepForUndo(
  write: AccountWrite,
  collection: CollectionName,
  roots: { record: AnyRecord; signature: Signature }[],
  dependents: Dependent[],
) {
  const byRoot = groupBy(
    dependents.filter((each) => sharingOf(each.collection)),
    ({ rootId }) => rootId,
  );
  for (const { record, signature } of roots) {
    const id = randomUUID();
    const below = await copiesOf(write, byRoot[record.id] ?? []);
    const attached = below.filter(({ clearedField }) => !clearedField).length;
    const fields = pick(record, fieldNamesOf(collection));
    await saveRecords(write, 'deletions', [
      { ...signature, id, horseId: record.horseId, collection, fields, attached },
    ]);
    const copies = [{ collection, record }, ...below].map((copy) => ({
      ...copy,
      mediaId: fileIdsOf(copy.collection, copy.record)[0],
    }));
    await rows(
      write.db,
      `INSERT INTO deleted_copies SELECT $1, * FROM json_to_recordset($2)
         AS copy (collection text, record jsonb, "clearedField" text, "mediaId" uuid)`,
      [id, JSON.stringify(copies)],
    );
  }
}

/** A link is put back only where nobody has set another since. */
async function relink(write: AccountWrite, links: Copy[], newIds: Map<string, string>) {
  for (const group of Object.values(groupBy(links, (each) => `${each.collection} ${each.clearedField}`))) {
    const [collection, field] = [group[0]!.collection, group[0]!.clearedField!];
    const targets = new Map(group.map(({ record }) => [record.id, newIds.get(record[field] as string)]));
    const stored: AnyRecord[] = await findRecords(write.db, write.ownerId, collection, [...targets.keys()]);
    const unlinked = stored.filter((record) => !record[field]);
    await saveRecords(
      write,
      collection,
      unlinked.map((record) => ({ ...record, [field]: targets.get(record.id) })),
    );
  }
}

/** A deleted id never returns, so the records come back under new ones, signed as they were. */
export async function undoDeletion(write: AccountWrite, deletionId: string) {
  const { db, ownerId } = write;
  const deletion = found((await findRecords(db, ownerId, 'deletions', [deletionId]))[0]);
  for (const { field, parent } of anchorsOf(deletion.collection as CollectionName))
    if ((await findRecords(db, ownerId, parent, [deletion.fields[field] as string])).length === 0)
      throw new HttpError(409, 'parent_deleted', UNDO_PARENT_FIRST);

  const copies = await rows<Copy>(
    db,
    'SELECT collection, record, cleared_field AS "clearedField" FROM deleted_copies WHERE deletion_id = $1',
    [deletionId],
  );
  const [links, whole] = partition(copies, ({ clearedField }) => !!clearedField);
  const newIds = new Map(whole.map(({ record }) => [record.id, randomUUID()]));
  const byCollection = groupBy(whole, ({ collection }) => collection);
  for (const name of parentsFirst) {
    const records = (byCollection[name] ?? []).map(({ record }) =>
      withNewIds(withDefaults(name, record), newIds),
    );
    const saved = await saveRecords(write, name, records);
    if (saved.length > 0)
      await SERVER_EXTRAS[name]?.afterWrite?.(
        write,
        saved.map((after) => ({ after })),
      );
  }
  await relink(write, links, newIds);
  await deleteRecords(write, 'deletions', [deletionId]);

  // What was deleted from under it earlier can now be undone too.
  const { id } = byCollection[deletion.collection as CollectionName][0]!.record;
  await rows(
    db,
    `UPDATE deleted_copies SET record = replace(record::text, $2, $3)::jsonb
     WHERE deletion_id IN (SELECT id FROM deletions WHERE horse_id = $1) AND strpos(record::text, $2) > 0`,
    [deletion.horseId, id, newIds.get(id)],
  );
  const earlier = (await listOfHorse(write, 'deletions', deletion.horseId)).filter(({ fields }) =>
    Object.values(fields).includes(id),
  );
  await saveRecords(
    write,
    'deletions',
    earlier.map((each) => ({ ...each, fields: withNewIds(each.fields, newIds) })),
  );
}

export const deletionsBefore = (db: Queryable, instant: string) =>
  rows<{ id: string; ownerId: string }>(
    db,
    'SELECT id, owner_id AS "ownerId" FROM deletions WHERE created_at < $1',
    [instant],
  );
