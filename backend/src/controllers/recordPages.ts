import { collectionNames, type CollectionName } from '@licol/domain/records/collections';
import type { RecordChanges, SyncPage } from '@licol/domain/records/sync';
import { groupBy, partition, pick } from 'es-toolkit';
import type { Queryable } from '../config/db';
import type { CoreServices } from '../coreServices';
import type { Change } from '../models/recordChanges';
import { findStampedProfile } from '../models/recordProfile';
import { findRecords, findStamped } from '../models/records';
import { lossesBetween, takeTurn } from '../models/syncPhones';

/** A few milliseconds of parsing and writing JSON. */
const LIGHT_PAGE_BYTES = 300_000;

interface PageJob {
  ownerId: string;
  bytes: number;
}

export interface SyncPageJob extends PageJob {
  changes: Change[];
  more: boolean;
  since: number;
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

async function contentsOf(db: Queryable, ownerId: string, changes: Change[]) {
  const contents: RecordChanges = { records: {}, stamps: {}, deleted: [] };
  const byCollection = groupBy(changes, ({ collection }) => collection);
  for (const collection of collectionNames) {
    const [deleted, living] = partition(byCollection[collection] ?? [], (change) => change.deleted);
    contents.deleted.push(...deleted.map((change) => ({ collection, id: change.id })));
    if (living.length === 0) continue;
    const ids = living.map((change) => change.id);
    const found = await findStamped(db, ownerId, collection, ids);
    contents.records[collection] = found.map(({ fields }) => fields);
    contents.stamps[collection] = found.map(({ stamps }) => stamps);
  }
  return contents;
}

export async function syncPageJson(db: Queryable, job: SyncPageJob) {
  const { ownerId, changes, more, since, phoneId, turn, clockOffset } = job;
  const until = changes.at(-1)?.version ?? since;
  const { stamps, ...contents } = await contentsOf(db, ownerId, changes);
  const profileChanged = changes.some(({ collection }) => collection === 'profile');
  const page = { ...contents, profileChanged, cursor: String(until), more };
  if (!phoneId) return JSON.stringify(page);

  return JSON.stringify({
    ...page,
    stamps,
    profile: profileChanged ? pick(await findStampedProfile(db, ownerId), ['user', 'stamps']) : undefined,
    lost: until > since ? await lossesBetween(db, ownerId, phoneId, since, until) : [],
    // Last, so that a backup which holds this turn also holds all that the page told.
    turn: await takeTurn(db, ownerId, { phoneId, turn, cursor: since }),
    serverTime: Date.now() + clockOffset,
  } satisfies SyncPage);
}

export async function listPageJson(db: Queryable, { ownerId, collection, ids, nextCursor }: ListPageJob) {
  const items = await findRecords(db, ownerId, collection, ids);
  return JSON.stringify({ items: items.sort((a, b) => (a.id < b.id ? -1 : 1)), nextCursor });
}

/** A small page is written on the spot, and a large one waits its account's turn for a thread. */
export function pageWriters({ db, workers }: Pick<CoreServices, 'db' | 'workers'>) {
  function bySize<Job extends PageJob>(write: (db: Queryable, job: Job) => Promise<string>, name: string) {
    const inThread = workers.task<(job: Job) => string>(
      new URL('./recordPageWorker.ts', import.meta.url),
      name,
    );
    return (job: Job) => (job.bytes > LIGHT_PAGE_BYTES ? inThread(job.ownerId, job) : write(db, job));
  }
  return { syncPage: bySize(syncPageJson, 'syncPage'), listPage: bySize(listPageJson, 'listPage') };
}
