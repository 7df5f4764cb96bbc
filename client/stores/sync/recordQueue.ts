import { bilingual } from '@licol/domain/common/language';
import { collections, parentsFirst, referencesOf } from '@licol/domain/records/collections';
import { rulesOf, type Edit } from '@licol/domain/records/edit';
import { withSeen } from '@licol/domain/records/merge';
import { ApiError, isRefusal } from '../../utils/api';
import { GONE, type QueuedEdit } from './batch';
import type { ConfirmedRecords } from './confirmedRecords';
import type { Confirmation, Job } from './jobs';
import type { Outbox } from './outbox';
import type { ServerLink } from './serverLink';

const RESTS_ON_REFUSED = bilingual(
  'This rests on another change that was refused. Try that one first.',
  'Ceci dépend d’une autre modification refusée. Réessayez d’abord celle-ci.',
);

const parentIdsOf = (edit: Edit) =>
  edit.action === 'delete' ? [] : referencesOf(edit.collection).map(({ field }) => edit.fields?.[field]);

/** The outbox's channel for edits to records. */
export function createRecordQueue(outbox: Outbox, link: ServerLink, confirmed: ConfirmedRecords) {
  function forServer({ id: editId, payload: { names: _, ...edit } }: Job<QueuedEdit>) {
    if (edit.action === 'delete')
      return { ...edit, editId, seen: confirmed.stamped(edit.collection, edit.id)?.stamps };
    if (edit.action === 'expect') return { ...edit, editId, fields: undefined };
    if (edit.action !== 'update') return { ...edit, editId };
    const { collection, id } = edit;
    const update = withSeen(rulesOf(collection), confirmed.stamped(collection, id), edit);
    return { ...update, editId, was: collections[collection].resolve ? edit.was : undefined };
  }

  function whyNotFound(edit: Edit) {
    const needed = [edit.id, ...parentIdsOf(edit)];
    const refused = queue
      .all()
      .filter(({ refusal, payload }) => refusal && refusal !== GONE && payload.action !== 'update');
    return refused.some(({ payload }) => needed.includes(payload.id)) ? RESTS_ON_REFUSED : GONE;
  }

  async function sendTogether(jobs: Job<Edit>[]): Promise<Confirmation> {
    const changes = await link.push({ edits: jobs.map(forServer) }).catch((error: unknown) => {
      const isGone = isRefusal(error) && error.status === 404;
      throw isGone ? new ApiError(404, { code: 'not_found', message: whyNotFound(jobs[0]!.payload) }) : error;
    });
    return { statements: confirmed.statementsFor(changes), apply: () => confirmed.remember(changes) };
  }

  const queue = outbox.channel<QueuedEdit>('record', {
    lane: 'records',
    checksServer: true,
    sendTogether,
    send: (payload, id) => sendTogether([{ id, payload, kind: 'record', refusal: null }]),
    // A failing change to a record that the server has holds up nothing that points to it.
    subject: ({ collection, id }) => (confirmed.of(collection).records.has(id) ? collection + id : id),
    needs: parentIdsOf,
  });
  return queue;
}

/** All that the phone holds, as edits. */
export const editsRestoring = (confirmed: ConfirmedRecords): Edit[] =>
  parentsFirst.flatMap((collection) => {
    const { records, stamps, deleted } = confirmed.of(collection);
    const deletions = [...deleted].map((id): Edit => ({ action: 'delete', collection, id }));
    const copies = [...records.values()].map(({ id, createdAt, ...fields }): Edit => ({
      action: 'restore',
      collection,
      id,
      createdAt,
      fields,
      stamps: stamps.get(id)!,
    }));
    // Deleting first could empty a group, such as a visit, that a newer record belongs to.
    const needsRoom = records.size + deleted.size > collections[collection].limit;
    return needsRoom ? deletions.concat(copies) : copies.concat(deletions);
  });
