import { collectionNames, type CollectionName } from '@licol/domain/records/collections';
import { writeCursor, type Cursor } from '@licol/domain/records/cursor';
import type { RecordChanges, SyncPage } from '@licol/domain/records/sync';
import { groupBy, pick } from 'es-toolkit';
import type { Queryable } from '../config/db';
import type { CoreServices } from '../coreServices';
import type { Change } from '../models/recordChanges';
import { findStampedProfile } from '../models/recordProfile';
import { lossesBetween, takeTurn } from '../models/syncPhones';
import { findVisible, type Reader } from '../models/visibleRecords';

/** A few milliseconds of parsing and writing JSON. */
const LIGHT_PAGE_BYTES = 300_000;

interface PageJob {
  reader: Reader;
  bytes: number;
}

export interface SyncPageJob extends PageJob {
  changes: Change[];
  more: boolean;
  since: Cursor;
  phoneId: string | null;
  turn: number;
  /** Of the server's clock from `Date.now()`. A time would go stale while the job waits. */
  clockOffset: number;
}

export interface ListPageJob extends PageJob {
  collection: CollectionName;
  ids: string[];
  nextCursor: string | null;
}

async function contentsOf(db: Queryable, reader: Reader, changes: Change[]) {
  const contents: RecordChanges = { records: {}, stamps: {}, deleted: [] };
  const byCollection = groupBy(changes, ({ collection }) => collection);
  for (const collection of collectionNames) {
    const ids = [];
    for (const { id, deleted, isHeld, sharedHorseId } of byCollection[collection] ?? []) {
      // A phone remembers that a membership ended, so that a restore does not bring it back.
      if (deleted && (isHeld !== false || collection === 'horseMembers'))
        contents.deleted.push({ collection, id, sharedHorseId: sharedHorseId ?? undefined });
      else if (isHeld === false) (contents.withdrawn ??= []).push({ collection, id });
      else ids.push(id);
    }
    if (ids.length === 0) continue;
    const found = await findVisible(db, reader, collection, ids);
    contents.records[collection] = found.map(({ fields }) => fields);
    contents.stamps[collection] = found.map(({ stamps }) => stamps);
  }
  return contents;
}

export async function syncPageJson(db: Queryable, job: SyncPageJob) {
  const { reader, changes, more, since, phoneId, turn, clockOffset } = job;
  const ownerId = reader.userId;
  const until = { ...since };
  for (const { isHeld, version } of changes) until[isHeld === null ? 'own' : 'shared'] = version;
  const { stamps, ...contents } = await contentsOf(db, reader, changes);
  const profileChanged = changes.some(({ collection }) => collection === 'profile');
  const page = { ...contents, profileChanged, cursor: writeCursor(until), more };
  if (!phoneId) return JSON.stringify(page);

  return JSON.stringify({
    ...page,
    stamps,
    profile: profileChanged ? pick(await findStampedProfile(db, ownerId), ['user', 'stamps']) : undefined,
    lost: changes.length > 0 ? await lossesBetween(db, ownerId, phoneId, since, until) : [],
    // Last, so that a backup which holds this turn also holds all that the page told.
    turn: await takeTurn(db, ownerId, { phoneId, turn, cursor: since.own }),
    serverTime: Date.now() + clockOffset,
  } satisfies SyncPage);
}

export async function listPageJson(db: Queryable, { reader, collection, ids, nextCursor }: ListPageJob) {
  const items = (await findVisible(db, reader, collection, ids)).map(({ fields }) => fields);
  return JSON.stringify({ items: items.sort((a, b) => (a.id < b.id ? -1 : 1)), nextCursor });
}

/** A small page is written on the spot, and a large one waits its account's turn for a thread. */
export function pageWriters({ db, workers }: Pick<CoreServices, 'db' | 'workers'>) {
  function bySize<Job extends PageJob>(write: (db: Queryable, job: Job) => Promise<string>, name: string) {
    const inThread = workers.task<(job: Job) => string>(
      new URL('./recordPageWorker.ts', import.meta.url),
      name,
    );
    return (job: Job) => (job.bytes > LIGHT_PAGE_BYTES ? inThread(job.reader.userId, job) : write(db, job));
  }
  return { syncPage: bySize(syncPageJson, 'syncPage'), listPage: bySize(listPageJson, 'listPage') };
}
