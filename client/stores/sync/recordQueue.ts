import { derivedId } from '@licol/domain/common/derivedId';
import { bilingual } from '@licol/domain/common/language';
import { collections, referencesOf } from '@licol/domain/records/collections';
import { rulesOf, type Edit } from '@licol/domain/records/edit';
import { withSeen, withSeenNow } from '@licol/domain/records/merge';
import { ID_TAKEN, type RecordChanges } from '@licol/domain/records/sync';
import {
  ACCESS_ENDED,
  NO_LONGER_SHARED,
  NOT_THERE_YET,
  WAITS_FOR_RECORD,
} from '@licol/domain/sharing/member';
import { groupBy } from 'es-toolkit/array';
import { ApiError, isRefusal } from '../../utils/api';
import { loggingFailure } from '../../utils/failureLog';
import { GONE, type QueuedEdit } from './batch';
import type { ConfirmedRecords } from './confirmedRecords';
import type { Confirmation, Job } from './jobs';
import type { Outbox } from './outbox';
import type { ServerLink } from './serverLink';

const DELETED = { code: 'deleted', message: GONE };
const RESTS_ON_REFUSED = {
  code: 'rests_on_refused',
  message: bilingual(
    'This rests on another change that was refused. Try that one first.',
    'Ceci dépend d’une autre modification refusée. Réessayez d’abord celle-ci.',
  ),
};
const AWAITING = [
  { code: ACCESS_ENDED, message: NO_LONGER_SHARED },
  { code: NOT_THERE_YET, message: WAITS_FOR_RECORD },
];

const awaitingWith = (code?: string | null) => AWAITING.find((each) => each.code === code);

/** False for an edit whose record was deleted, or whose horse is no longer shared. */
export const isWorthRetrying = ({ refusalCode }: Job) =>
  refusalCode !== DELETED.code && refusalCode !== ACCESS_ENDED;

const parentIdsOf = (edit: Edit) =>
  edit.action === 'delete' ? [] : referencesOf(edit.collection).map(({ field }) => edit.fields?.[field]);

/** The outbox's channel for edits to records. */
export function createRecordQueue(outbox: Outbox, link: ServerLink, confirmed: ConfirmedRecords) {
  function forServer({ id: editId, payload: { names: _, ...edit } }: Job<QueuedEdit>) {
    if (edit.action === 'delete')
      return { ...edit, editId, seen: confirmed.stamped(edit.collection, edit.id)?.stamps };
    if (edit.action === 'expect') return { ...edit, editId, fields: undefined };
    if (edit.action !== 'update') return { ...edit, editId, author: undefined };
    const { collection, id } = edit;
    const update = withSeen(rulesOf(collection), confirmed.stamped(collection, id), edit);
    return {
      ...update,
      editId,
      author: undefined,
      was: collections[collection].resolve ? edit.was : undefined,
    };
  }

  function whyNotFound(edit: Edit) {
    const needed = [edit.id, ...parentIdsOf(edit)];
    const refused = queue
      .all()
      .filter(
        ({ refusal, refusalCode, payload }) =>
          refusal && refusalCode !== DELETED.code && payload.action !== 'update',
      );
    return refused.some(({ payload }) => needed.includes(payload.id)) ? RESTS_ON_REFUSED : DELETED;
  }

  async function sendTogether(jobs: Job<Edit>[]): Promise<Confirmation> {
    const changes = await link.push({ edits: jobs.map(forServer) }).catch((error: unknown) => {
      if (!isRefusal(error) || error.status !== 404 || error.code === ID_TAKEN) throw error;
      throw new ApiError(404, awaitingWith(error.code) ?? whyNotFound(jobs[0]!.payload));
    });
    return { statements: confirmed.statementsFor(changes), apply: () => confirmed.remember(changes) };
  }

  /** Whoever has seen a horse can work out its derived ids and take one first. Nobody else knows a job's id. */
  async function queueUnderAnotherId(creation: QueuedEdit, jobId: string) {
    const id = derivedId('in place of', jobId);
    const renamed = (edit: QueuedEdit): QueuedEdit =>
      JSON.parse(JSON.stringify(edit).replaceAll(creation.id, id));
    await queue.add([renamed(creation)], { first: true });
    for (const job of queue.pending())
      if (job.id !== jobId && JSON.stringify(job.payload).includes(creation.id))
        await queue.replace(job.id, renamed(job.payload));
  }

  const sendAlone = (payload: QueuedEdit, id: string): Promise<Confirmation | void> =>
    sendTogether([{ id, payload, kind: 'record', refusal: null }]).catch((error: unknown) => {
      if (!isRefusal(error) || error.code !== ID_TAKEN || payload.action !== 'create') throw error;
      return queueUnderAnotherId(payload, id);
    });

  const queue = outbox.channel<QueuedEdit>('record', {
    lane: 'records',
    checksServer: true,
    sendTogether,
    send: sendAlone,
    // A failing change to a record that the server has holds up nothing that points to it.
    subject: ({ collection, id }) => (confirmed.of(collection).records.has(id) ? collection + id : id),
    needs: parentIdsOf,
  });

  /** What was refused for want of a shared horse or of one of its records goes again once that arrives. */
  function retryAwaiting({ records }: RecordChanges) {
    const awaiting = queue.all().filter(({ refusalCode }) => awaitingWith(refusalCode));
    if (awaiting.length === 0) return;
    const arrived = new Set<unknown>(Object.values(records).flatMap((list) => list.map(({ id }) => id)));
    const horseIds = awaiting
      .map(({ payload }) => payload)
      .filter((edit) => [edit.id, edit.sharedHorseId, ...parentIdsOf(edit)].some((id) => arrived.has(id)))
      .map(({ sharedHorseId }) => sharedHorseId);
    for (const { id, payload } of awaiting)
      if (horseIds.includes(payload.sharedHorseId)) outbox.retry(id).catch(loggingFailure('sync.retry'));
  }

  const add: typeof queue.add = (edits, options) => {
    const earlier = groupBy(
      queue.pending().map(({ payload }) => payload),
      ({ id }) => id,
    );
    const stamped = edits.map((edit) => {
      const { collection, id } = edit;
      const unsent = (earlier[id] ??= []);
      const noted =
        edit.action === 'update'
          ? withSeenNow(rulesOf(collection), confirmed.stamped(collection, id), edit, unsent)
          : edit;
      unsent.push(edit);
      return noted;
    });
    return queue.add(stamped, options);
  };

  return { ...queue, add, retryAwaiting };
}
