import { derivedId } from '@licol/domain/common/derivedId';
import { bilingual } from '@licol/domain/common/language';
import { SECOND } from '@licol/domain/common/time';
import { InvalidInput } from '@licol/domain/common/validation';
import { collectionNames, type CollectionName, type InputOf } from '@licol/domain/records/collections';
import { readCursor, writeCursor } from '@licol/domain/records/cursor';
import { correctedTime } from '@licol/domain/records/editTime';
import type { SyncPage } from '@licol/domain/records/sync';
import type { Author } from '@licol/domain/sharing/signature';
import { difference, uniq } from 'es-toolkit/array';
import type { Statement } from '../../device/storage';
import { createListeners } from '../../utils/listeners';
import { oneAtATime } from '../../utils/oneAtATime';
import type { AccountBase } from '../accountBase';
import { collectEdits, type Batch, type EditOptions } from './batch';
import { loadConfirmedRecords } from './confirmedRecords';
import { editsRestoring } from './editsRestoring';
import { expiredHorses } from './expiredHorses';
import { createHorseAccess } from './horseAccess';
import { createRecordQueue } from './recordQueue';
import { createRecordViews } from './recordViews';
import type { ServerLink } from './serverLink';

export type { Batch } from './batch';

const CURSOR_KEY = 'sync.cursor';
/** Longer than the toast that offers Undo. */
const UNDO_WINDOW = 6 * SECOND;
const TOO_LATE = bilingual('It is too late to undo this.', 'Il est trop tard pour annuler.');

export type Records = Awaited<ReturnType<typeof createRecords>>;

export async function createRecords(
  {
    devices,
    outbox,
    saved,
    accountId,
    ownerKey,
  }: Pick<AccountBase, 'devices' | 'outbox' | 'saved' | 'accountId' | 'ownerKey'>,
  link: ServerLink,
  authorNow: () => Author | undefined,
  /** Takes what a page holds besides records. */
  takePage: (page: SyncPage) => Promise<unknown>,
) {
  const confirmed = await loadConfirmedRecords(devices.database, ownerKey);
  let cursor = await saved.read<string>(CURSOR_KEY);
  const listeners = createListeners<CollectionName[]>();
  const upToDate = createListeners<void>();
  const queue = createRecordQueue(outbox, link, confirmed);

  let unsent = queue.pending().map(({ payload }) => payload);
  const { reads, touch } = createRecordViews(confirmed.of, () => unsent);
  confirmed.onChange(touch);
  const access = createHorseAccess(reads, accountId);
  const announce = (names: CollectionName[]) => void listeners.emit(names);

  let unsentDeletions: Set<string> | undefined;
  queue.onPendingChange((now, before) => {
    unsent = now.map(({ payload }) => payload);
    unsentDeletions = undefined;
    const changed = [...difference(before, now), ...difference(now, before)].map(({ payload }) => payload);
    for (const { collection, id } of changed) touch(collection, id);
    announce(uniq(changed.map(({ collection }) => collection)));
  });

  function isDeleted(name: CollectionName, id: string) {
    unsentDeletions ??= new Set(unsent.filter(({ action }) => action === 'delete').map((edit) => edit.id));
    return confirmed.of(name).deleted.has(id) || unsentDeletions.has(id);
  }

  async function pull() {
    let nextPage = link.startPull(cursor);
    for (let more = true; more;) {
      const page = await nextPage();
      if (page.cursor === cursor) break;
      // The next page travels while this one is stored.
      if (page.more) nextPage = link.startPull(page.cursor);
      await takePage(page);
      await devices.database.write([
        ...confirmed.statementsFor(page),
        saved.statement(CURSOR_KEY, page.cursor),
      ]);
      ({ cursor, more } = page);
      announce(confirmed.remember(page));
      queue.retryAwaiting(page);
    }
    await upToDate.emit();
  }
  const inTurn = oneAtATime();
  if (accountId) outbox.afterRecords(() => inTurn(pull));

  /** The feed is then read again from its start, in case the owner gave more days or this clock is wrong. */
  async function dropExpiredHorses() {
    const changes = expiredHorses(confirmed, accountId, correctedTime(link.madeNow()));
    if (!changes) return;
    const rewound = writeCursor({ ...readCursor(cursor), shared: 0 });
    await devices.database.write([...confirmed.statementsFor(changes), saved.statement(CURSOR_KEY, rewound)]);
    cursor = rewound;
    announce(confirmed.remember(changes));
    await upToDate.emit();
  }

  const collect = <Result>(describe: (batch: Batch) => Result) =>
    collectEdits(
      {
        shown: reads.get,
        isDeleted,
        newId: devices.system.newId,
        made: link.madeNow(),
        access,
        author: authorNow(),
        cursor: cursor ?? undefined,
      },
      describe,
    );

  /** Stores all of the edits or none. */
  async function save<Result>(describe: (batch: Batch) => Result): Promise<Result> {
    const { edits, result } = collect(describe);
    if (edits.length > 0) await queue.add(edits);
    return result;
  }

  return {
    ...reads,
    ...access,
    subscribe: listeners.add,
    dropExpiredHorses: () => inTurn(dropExpiredHorses),
    /** Called when the phone holds all that it should, and no more. */
    onUpToDate: upToDate.add,
    /** Waiting or refused. */
    queuedEdits: () => queue.all().map(({ payload }) => payload),
    /** False until this phone has heard from the server, when "no horses" may only mean "not yet". */
    hasSynced: () => !accountId || cursor !== null,
    /** The id that every phone gives to the record that `parts` name. Once that is deleted, it is the next. */
    derivedId(name: CollectionName, ...parts: string[]): string {
      let id = derivedId(...parts);
      while (isDeleted(name, id)) id = derivedId('after', id);
      return id;
    },
    save,
    /** Like `save`, but holds the edits back for a moment and returns the function that undoes them. */
    async saveUndoable(describe: (batch: Batch) => unknown) {
      const { edits } = collect(describe);
      const newIds = new Set(edits.filter(({ action }) => action === 'create').map(({ id }) => id));
      const jobIds = await queue.add(edits, { holdMs: UNDO_WINDOW });
      return async () => {
        const editsSince = queue.pending().flatMap(({ id, payload }) => (newIds.has(payload.id) ? id : []));
        if (!(await outbox.withdraw(jobIds, editsSince))) throw new InvalidInput(TOO_LATE);
      };
    },
    create: <Name extends CollectionName>(
      name: Name,
      input: InputOf<Name>,
      id?: string,
      options?: EditOptions<Name>,
    ) => save((batch) => batch.create(name, input, id, options)),
    update: <Name extends CollectionName>(
      name: Name,
      id: string,
      changes: Partial<InputOf<Name>>,
      options?: EditOptions<Name>,
    ) => save((batch) => batch.update(name, id, changes, options)),
    remove: (name: CollectionName, id: string) => save((batch) => batch.remove(name, id)),
    /** Puts all that the phone holds back in the queue, and then pulls from the start. */
    async sendAgain(statement: Statement) {
      const statements = [statement, confirmed.forgetting.statement, saved.statement(CURSOR_KEY, '0')];
      await queue.add(editsRestoring(confirmed, access), { first: true, statements });
      cursor = '0';
      confirmed.forgetting.apply();
      announce(collectionNames);
    },
  };
}
