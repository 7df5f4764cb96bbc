import { bilingual } from '@licol/domain/common/language';
import { SECOND, toInstant } from '@licol/domain/common/time';
import { InvalidInput } from '@licol/domain/common/validation';
import {
  collectionPath,
  parseChanges,
  parseRecord,
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type InputOf,
  type SyncPage,
} from '@licol/domain/records/collections';
import type { Edit } from '@licol/domain/records/overlay';
import { xor } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { ApiError, isRefusal, TRANSFER_TIMEOUT } from '../../utils/api';
import { createListeners } from '../../utils/listeners';
import type { AccountBase } from '../accountBase';
import { loadConfirmedRecords, type ServerChanges } from './confirmedRecords';
import type { Job } from './outbox';
import { createRecordViews } from './recordViews';

/** Longer than the toast that offers Undo. */
const UNDO_WINDOW = 6 * SECOND;
const GONE = bilingual(
  'This was deleted on another phone.',
  'Cet élément a été supprimé sur un autre téléphone.',
);
const TOO_LATE = bilingual('It is too late to undo this.', 'Il est trop tard pour annuler.');

const isNotFound = (error: unknown) => isRefusal(error) && error.status === 404;

/** Collects the edits of one save. Each is checked against its schema at once. */
export interface Batch {
  /** Returns the id. Given an id that is in use, it replaces that record. */
  create<Name extends CollectionName>(name: Name, input: InputOf<Name>, id?: string): string;
  update<Name extends CollectionName>(name: Name, id: string, changes: Partial<InputOf<Name>>): void;
  remove(name: CollectionName, id: string): void;
}

export type Records = Awaited<ReturnType<typeof createRecords>>;

export async function createRecords(
  { devices, api, outbox, saved, accountId, ownerKey }: AccountBase,
  refreshProfile: () => Promise<void>,
) {
  const confirmed = await loadConfirmedRecords(devices.database, ownerKey);
  let cursor = await saved.read<string>('sync.cursor');
  const listeners = createListeners<CollectionName[]>();

  const confirming = (changes: ServerChanges) => ({
    statements: confirmed.statementsFor(changes),
    apply: () => confirmed.remember(changes),
  });

  const queue = outbox.channel<Edit>('record', {
    lane: 'records',
    send: (edit, jobId) => send(edit, jobId).then(confirming),
    together: {
      fits: (first, next) =>
        first.action === 'create' && next.action === 'create' && first.collection === next.collection,
      send: (jobs) => createAll(jobs as Job<Edit & { action: 'create' }>[]).then(confirming),
    },
  });

  let unsent = queue.pending();
  const { reads, invalidate } = createRecordViews(confirmed.of, () => unsent.map(({ payload }) => payload));

  function announce(names: CollectionName[]) {
    names.forEach(invalidate);
    void listeners.emit(names);
  }

  outbox.state.subscribe(() => {
    const before = unsent;
    unsent = queue.pending();
    const names = new Set(xor(before, unsent).map(({ payload }) => payload.collection));
    if (names.size > 0) announce([...names]);
  });

  async function send(edit: Edit, jobId: string): Promise<ServerChanges> {
    const { collection, id } = edit;
    const url = `${collectionPath(collection)}/${id}`;
    if (edit.action === 'delete') {
      await api.delete(url).catch((error: unknown) => {
        if (!isNotFound(error)) throw error;
      });
      return { records: {}, deleted: [{ collection, id }] };
    }
    const method = edit.action === 'create' ? 'put' : 'patch';
    const { data } = await api[method]<AnyRecord>(url, edit.fields, {
      headers: { 'Idempotency-Key': jobId },
    }).catch((error: unknown) => {
      throw isNotFound(error) ? new ApiError(404, { code: 'not_found', message: GONE }) : error;
    });
    return { records: { [collection]: [data] }, deleted: [] };
  }

  async function createAll(jobs: Job<Edit & { action: 'create' }>[]): Promise<ServerChanges> {
    const { collection } = jobs[0]!.payload;
    const items = jobs.map(({ id: editId, payload: { id, fields } }) => ({ editId, id, fields }));
    const { data } = await api.put<{ items: AnyRecord[] }>(
      collectionPath(collection),
      { items },
      { timeout: TRANSFER_TIMEOUT },
    );
    return { records: { [collection]: data.items }, deleted: [] };
  }

  async function pull() {
    const pageAfter = (after: string | null) => api.get<SyncPage>('/api/sync', { params: { cursor: after } });
    let coming = pageAfter(cursor);
    for (let more = true; more;) {
      const { data: page } = await coming;
      if (page.cursor === cursor) return;
      // The next page travels while this one is stored. If it fails, that is met at the next turn.
      if (page.more) (coming = pageAfter(page.cursor)).catch(noop);
      if (page.profileChanged) await refreshProfile();
      await devices.database.write([
        ...confirmed.statementsFor(page),
        saved.statement('sync.cursor', page.cursor),
      ]);
      ({ cursor, more } = page);
      announce(confirmed.remember(page));
    }
  }
  if (accountId) outbox.afterRecords(pull);

  function collect<Result>(describe: (batch: Batch) => Result) {
    const edits: Edit[] = [];
    const created = new Set<unknown>();
    const createdAt = toInstant(devices.clock.now());
    const result = describe({
      create(collection, input, id = devices.system.newId()) {
        const fields = parseRecord(collection, input);
        for (const { field, parent, onDelete } of referencesOf(collection)) {
          const parentId = fields[field] as string | null;
          const isGone = parentId && !created.has(parentId) && !reads.get(parent, parentId);
          if (isGone && onDelete === 'delete') throw new InvalidInput(GONE);
        }
        created.add(id);
        edits.push({ action: 'create', collection, id, fields, createdAt });
        return id;
      },
      update(collection, id, changes) {
        const current = reads.get(collection, id);
        if (!current) throw new InvalidInput(GONE);
        const fields = parseChanges(collection, current, changes);
        if (Object.keys(fields).length > 0) edits.push({ action: 'update', collection, id, fields });
      },
      remove: (collection, id) => void edits.push({ action: 'delete', collection, id }),
    });
    return { edits, result };
  }

  /** Stores all of the edits or none. */
  async function save<Result>(describe: (batch: Batch) => Result): Promise<Result> {
    const { edits, result } = collect(describe);
    if (edits.length > 0) await queue.add(edits);
    return result;
  }

  return {
    ...reads,
    subscribe: listeners.add,
    /** False until this phone has heard from the server, when "no horses" may only mean "not yet". */
    hasSynced: () => !accountId || cursor !== null,
    save,
    /** Like `save`, but holds the edits back for a moment and returns the function that undoes them. */
    async saveUndoable(describe: (batch: Batch) => unknown) {
      const { edits } = collect(describe);
      const newIds = new Set(
        edits.filter(({ collection, id }) => !reads.get(collection, id)).map(({ id }) => id),
      );
      const jobIds = await queue.add(edits, { holdMs: UNDO_WINDOW });
      return async () => {
        const editsSince = queue
          .pending()
          .filter(({ payload }) => payload.action === 'update' && newIds.has(payload.id));
        if (
          !(await outbox.withdraw(
            jobIds,
            editsSince.map(({ id }) => id),
          ))
        )
          throw new InvalidInput(TOO_LATE);
      };
    },
    create: <Name extends CollectionName>(name: Name, input: InputOf<Name>, id?: string) =>
      save((batch) => batch.create(name, input, id)),
    update: <Name extends CollectionName>(name: Name, id: string, changes: Partial<InputOf<Name>>) =>
      save((batch) => batch.update(name, id, changes)),
    remove: (name: CollectionName, id: string) => save((batch) => batch.remove(name, id)),
  };
}
