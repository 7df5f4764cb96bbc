import {
  checkRecord,
  parseChanges,
  parseRecord,
  referencesOf,
  refuseFuture,
  type CollectionName,
} from '@licol/domain/records/collections';
import { rulesOf, type Edit } from '@licol/domain/records/edit';
import { trueTime, type Made } from '@licol/domain/records/editTime';
import { lossesToDeletion, merge, type Merged, type Origin, type Stamped } from '@licol/domain/records/merge';
import type { RecordChanges } from '@licol/domain/records/sync';
import { uniq } from 'es-toolkit';
import { found } from '../utils/httpError';
import { claimEdits, deletedAmong, logChanges, refuseTooLarge, type AccountWrite } from './recordChanges';
import { SERVER_EXTRAS } from './recordExtras';
import { deleteRecords, findStamped, saveRecords } from './records';
import { keepLosses } from './syncPhones';

/** An edit whose `editId` was seen before changes nothing, and is answered with the record as it now is. */
export type SentEdit = Edit & { editId?: string };
type Write = Exclude<SentEdit, { action: 'delete' | 'expect' }>;

/** When edits arrived, and from which phone with what on its clock. */
export interface Arrival {
  now: number;
  phoneId?: string;
  sentAt?: number;
}

export const originOf = (
  change: { action: string; made?: Made },
  { now, phoneId, sentAt = now }: Arrival,
): Origin => ({
  phoneId,
  at: change.made ? trueTime(change.made, { phoneTime: sentAt, serverTime: now }) : now,
});

/** Edits that follow each other, and can share their statements. */
function runsOf(edits: SentEdit[]): SentEdit[][] {
  const kindOf = ({ collection, action }: SentEdit) =>
    `${collection} ${action === 'delete'} ${action === 'restore'}`;
  const runs: SentEdit[][] = [];
  for (const edit of edits) {
    const run = runs.at(-1);
    if (run && kindOf(run[0]!) === kindOf(edit)) run.push(edit);
    else runs.push([edit]);
  }
  return runs;
}

function parsed(edit: Write, stored: Stamped | undefined): Write {
  const name = edit.collection;
  if (edit.action !== 'update') return { ...edit, fields: parseRecord(name, edit.fields) };
  const { fields } = found(stored);
  const was = edit.was && parseChanges(name, fields, edit.was);
  return { ...edit, fields: parseChanges(name, fields, edit.fields), was };
}

/** The id is dead even if this database never held it: after a restore, another phone may still send it. */
async function deleteForGood(write: AccountWrite, name: CollectionName, ids: string[]) {
  if (ids.length > 0 && (await deleteRecords(write, name, ids)) < ids.length)
    await logChanges(write, name, ids, { deleted: true });
}

/** Those of the records that were deleted, or hang on one that was. */
async function deadAmong(write: AccountWrite, name: CollectionName, records: Write[]) {
  const dead = await deletedAmong(
    write,
    name,
    records.map(({ id }) => id),
  );
  for (const { field, parent } of referencesOf(name).filter(({ onDelete }) => onDelete === 'delete')) {
    const deadParents = await deletedAmong(write, parent, uniq(records.map(({ fields }) => fields[field])));
    for (const { id, fields } of records) if (deadParents.has(fields[field])) dead.add(id);
  }
  return [...dead] as string[];
}

async function applyWrites(write: AccountWrite, edits: SentEdit[], fresh: Set<string>, arrival: Arrival) {
  const name = edits[0]!.collection;
  const ids = uniq(edits.map(({ id }) => id));
  const read = async () =>
    new Map((await findStamped(write.db, write.ownerId, name, ids)).map((each) => [each.fields.id, each]));
  let living = await read();
  const merged = new Map<string, Merged & { id: string }>();
  const returning: Write[] = [];

  for (const sent of edits.filter(({ editId }) => !editId || fresh.has(editId))) {
    if (sent.action === 'delete' || sent.action === 'expect') continue;
    const before = merged.get(sent.id) ?? living.get(sent.id);
    const edit = parsed(sent, before);
    if (edit.action !== 'restore') refuseFuture(name, edit.fields, arrival.now);
    const after = merge(rulesOf(name), before, edit, originOf(edit, arrival));
    if (before) checkRecord(name, after.fields);
    else if (edit.action === 'restore') {
      after.fields.createdAt = edit.createdAt;
      returning.push(edit);
    }
    after.losses.push(...(merged.get(edit.id)?.losses ?? []));
    merged.set(edit.id, { ...after, id: edit.id });
  }

  const dead = returning.length > 0 ? await deadAmong(write, name, returning) : [];
  await deleteForGood(write, name, dead);
  for (const id of dead) merged.delete(id);

  const results = [...merged.values()];
  const saved = await saveRecords(
    write,
    name,
    results.map(({ id, fields }) => ({ ...fields, id })),
    results.map(({ stamps, typists }) => ({ stamps, typists })),
  );
  await keepLosses(write, name, results);
  const { afterWrite } = SERVER_EXTRAS[name] ?? {};
  if (afterWrite) {
    // A copy that comes back is nobody's action on the stored record, so it is passed on as new.
    const isRestoring = edits[0]!.action === 'restore';
    await afterWrite(
      { ...write, isRestoring },
      saved.map((after) => ({
        before: isRestoring ? undefined : living.get(after.id)?.fields,
        after,
      })),
    );
    living = await read();
  } else for (const fields of saved) living.set(fields.id, { fields, stamps: merged.get(fields.id)!.stamps });
  return { living: [...living.values()], gone: dead };
}

async function applyDeletions(write: AccountWrite, edits: SentEdit[], { phoneId }: Arrival) {
  const name = edits[0]!.collection;
  const gone = uniq(edits.map(({ id }) => id));
  const seen = new Map(
    edits.flatMap((edit) => (edit.action === 'delete' && edit.seen ? [[edit.id, edit.seen]] : [])),
  );
  const lost = (await findStamped(write.db, write.ownerId, name, [...seen.keys()])).map((stored) => ({
    id: stored.fields.id,
    losses: lossesToDeletion(rulesOf(name), stored, seen.get(stored.fields.id)!, phoneId),
  }));
  await deleteForGood(write, name, gone);
  await keepLosses(write, name, lost);
  return { living: [], gone };
}

/** Applies edits in order, by the rules of `merge`, and tells what became of each record. */
export async function applyEdits(write: AccountWrite, edits: SentEdit[], arrival: Arrival) {
  await refuseTooLarge(
    write,
    edits.map(({ id }) => id),
  );
  const editIds = edits.flatMap(({ editId }) => editId || []);
  const fresh = editIds.length > 0 ? await claimEdits(write, editIds) : new Set<string>();
  const changes: RecordChanges = { records: {}, stamps: {}, deleted: [] };
  for (const run of runsOf(edits)) {
    const { collection, action } = run[0]!;
    const { living, gone } = await (action === 'delete'
      ? applyDeletions(write, run, arrival)
      : applyWrites(write, run, fresh, arrival));
    for (const { fields, stamps } of living) {
      (changes.records[collection] ??= []).push(fields);
      (changes.stamps[collection] ??= []).push(stamps);
    }
    changes.deleted.push(...gone.map((id) => ({ collection, id })));
  }
  return changes;
}
