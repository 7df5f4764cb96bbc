import type { CollectionName } from '@licol/domain/records/collections';
import { readCursor } from '@licol/domain/records/cursor';
import { rulesOf } from '@licol/domain/records/edit';
import { lossesToDeletion } from '@licol/domain/records/merge';
import { can } from '@licol/domain/sharing/can';
import { signatureBy } from '@licol/domain/sharing/signature';
import { groupBy, keyBy } from 'es-toolkit';
import { beyondRole, notFound } from '../utils/httpError';
import { keepForUndo } from './deletedCopies';
import { dependentsOf, type Dependent } from './dependents';
import type { SentEdit, Writer } from './editOrigin';
import { deletedAmong, logChanges, type AccountWrite } from './recordChanges';
import { deleteRecords, findStamped } from './records';
import { keepLosses } from './syncPhones';

type Deletion = Extract<SentEdit, { action: 'delete' }>;

/** The id is dead even if this database never held it: after a restore, another phone may still send it. */
export async function deleteForGood(write: AccountWrite, name: CollectionName, ids: string[]) {
  if (ids.length > 0 && (await deleteRecords(write, name, ids)) < ids.length)
    await logChanges(write, name, ids, { deleted: true });
}

/** What other phones typed under the deleted records, and the deleter's had not pulled. */
async function lossesBelow(
  { write, role, phoneId }: Writer,
  edits: Record<string, Deletion>,
  dependents: Dependent[],
) {
  const unseen = dependents.filter(({ rootId, clearedField, typedVersion }) => {
    const { cursor } = edits[rootId]!;
    return cursor && !clearedField && typedVersion > readCursor(cursor)[role === 'owner' ? 'own' : 'shared'];
  });
  const lost = [];
  for (const group of Object.values(groupBy(unseen, ({ collection }) => collection))) {
    const { collection } = group[0]!;
    const stored = await findStamped(
      write.db,
      [write.ownerId],
      collection,
      group.map(({ id }) => id),
    );
    const results = stored.map((each) => ({
      id: each.fields.id,
      losses: lossesToDeletion(rulesOf(collection), each, {}, phoneId),
    }));
    lost.push({ collection, results });
  }
  return lost;
}

/** Deletes records of one collection, within the writer's role, and tells whoever loses something by it. */
export async function applyDeletions(writer: Writer, run: SentEdit[]) {
  const { write, role, author, phoneId, now } = writer;
  const { collection: name, mustExist } = run[0]!;
  const edits = keyBy(run as Deletion[], ({ id }) => id);
  const gone = Object.keys(edits);
  const stored = await findStamped(write.db, [write.ownerId], name, gone);
  if (mustExist && stored.length === 0 && (await deletedAmong(write, name, gone)).size === 0)
    throw notFound();

  const [allowed, spared] = [[], []] as [typeof stored, string[]];
  for (const each of stored) {
    if (can(role, name, 'delete', each.fields, author.id)) allowed.push(each);
    else if (edits[each.fields.id]!.isRepeat) spared.push(each.fields.id);
    else throw beyondRole();
  }

  const isUndoable = role !== 'owner' && name !== 'horseMembers';
  const rootIds = allowed.map(({ fields }) => fields.id).filter((id) => isUndoable || edits[id]!.cursor);
  const dependents = await dependentsOf(write, name, rootIds);
  const results = allowed.flatMap((each) => {
    const { id, seen } = edits[each.fields.id]!;
    return seen ? { id, losses: lossesToDeletion(rulesOf(name), each, seen, phoneId) } : [];
  });
  const lost = [{ collection: name, results }, ...(await lossesBelow(writer, edits, dependents))];
  if (isUndoable) {
    const roots = allowed.map(({ fields }) => ({
      record: fields,
      signature: edits[fields.id]!.isRepeat ? {} : signatureBy(author, now),
    }));
    await keepForUndo(write, name, roots, dependents);
  }

  const deleted = gone.filter((id) => !spared.includes(id));
  await deleteForGood(write, name, deleted);
  for (const each of lost) await keepLosses(write, each.collection, each.results);
  return { living: [], gone: deleted };
}
