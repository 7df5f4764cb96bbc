import type { AnyRecord, CollectionName } from '@licol/domain/records/collections';
import type { Stamped } from '@licol/domain/records/merge';
import type { RecordChanges } from '@licol/domain/records/sync';
import { seenAs } from '@licol/domain/sharing/can';
import { uniq } from 'es-toolkit';
import { notFound } from '../utils/httpError';
import type { SentEdit, Writer } from './editOrigin';
import { routeEdits, type Sender } from './editRouting';
import { claimEdits, refuseTooLarge } from './recordChanges';
import { applyDeletions } from './recordDeletions';
import { applyWrites } from './recordWrites';
import { keepWaiting } from './waitingCopies';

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

interface Outcome {
  writer: Writer;
  collection: CollectionName;
  living: Stamped<AnyRecord>[];
  gone: string[];
}

/** A member can change their own access only by ending it. */
const hasLeft = ({ write, author }: Writer) =>
  write.accessChanges.some(({ horseId, userId }) => horseId === write.onlyHorseId && userId === author.id);

function answerFor(outcomes: Outcome[]) {
  const changes: RecordChanges = { records: {}, stamps: {}, deleted: [] };
  for (const { writer, collection, living, gone } of outcomes) {
    const seen = hasLeft(writer) ? [] : living.flatMap((each) => seenAs(writer.role, collection, each) ?? []);
    for (const { fields, stamps } of seen) {
      (changes.records[collection] ??= []).push(fields);
      (changes.stamps[collection] ??= []).push(stamps);
    }
    changes.deleted.push(...gone.map((id) => ({ collection, id, sharedHorseId: writer.write.onlyHorseId })));
  }
  return changes;
}

/** Applies edits in order, by the rules of `merge` and `can`, and tells what became of each record. */
export async function applyEdits(sender: Sender, sent: SentEdit[]) {
  const { write, author } = sender.own;
  const ownerIds = uniq([sender.own, ...sender.byHorse.values()].map((writer) => writer.write.ownerId));
  await refuseTooLarge(
    write.db,
    ownerIds,
    sent.map(({ id }) => id),
  );
  const editIds = sent.flatMap(({ editId }) => editId || []);
  const fresh = editIds.length > 0 ? await claimEdits(write, editIds) : new Set<string>();
  const edits = sent.map((edit) =>
    edit.editId && !fresh.has(edit.editId) ? { ...edit, wasApplied: true } : edit,
  );

  const outcomes: Outcome[] = [];
  for (const run of runsOf(edits)) {
    const { collection, action } = run[0]!;
    const { groups, waiting } = await routeEdits(sender, run);
    // A guest has no account for anything else to go to.
    if (author.id !== write.ownerId && (groups.has(sender.own) || waiting.length > 0)) throw notFound();
    await keepWaiting(write, waiting);
    for (const [writer, group] of groups) {
      const applied = await (action === 'delete' ? applyDeletions : applyWrites)(writer, group);
      outcomes.push({ ...applied, writer, collection });
      if (hasLeft(writer)) sender.byHorse.delete(writer.write.onlyHorseId!);
    }
  }
  return answerFor(outcomes);
}
