import { inTransaction, rows, type Db, type Queryable } from '../config/db';
import { createFairQueue } from '../utils/fairQueue';
import { found } from '../utils/httpError';
import { feedMembers, type AccessChange } from './memberFeeds';

/** A transaction that holds one account's lock. Every write to its records goes through one. */
export interface AccountWrite {
  db: Queryable;
  ownerId: string;
  ownerName: string;
  /** The members whose whole view of a horse is worked out again before the commit. */
  accessChanges: AccessChange[];
  /** Set when the writer is not the owner, and reaches this horse alone. */
  onlyHorseId?: string;
  /** True while copies come back after a restore. What is derived from some must not beat those still to come. */
  isRestoring?: boolean;
}

export interface Accounts {
  callerId: string;
  otherIds?: string[];
  /** Their owners are locked too, if they share a horse with the caller. */
  recordIds?: string[];
}

export type AccountsWork<Result> = (own: AccountWrite, others: Map<string, AccountWrite>) => Promise<Result>;

const MOST_WAITING = 1000;
const queues = new WeakMap<Db, ReturnType<typeof createFairQueue>>();

const lockInOrder = (db: Queryable, { callerId, otherIds = [], recordIds = [] }: Accounts) =>
  rows<{ ownerId: string; ownerName: string; version: number; hasShared: boolean }>(
    db,
    `SELECT id AS "ownerId", display_name AS "ownerName", sync_version AS version, has_shared AS "hasShared"
     FROM users WHERE id = ANY($2::uuid[] || ARRAY(
       SELECT owner_id FROM horse_members WHERE user_id = $1
       AND owner_id = ANY(ARRAY(SELECT owner_id FROM record_changes WHERE record_id = ANY($3)))))
     ORDER BY id FOR NO KEY UPDATE`,
    [callerId, [callerId, ...otherIds], recordIds],
  );

/**
 * The lock makes an account's versions commit in order, so a cursor never skips a slow transaction's row.
 * Writes wait their turn in memory, so a caller holds one connection at most, and some are always left for reads.
 */
export function writeAccounts<Result>(pool: Db, accounts: Accounts, work: AccountsWork<Result>) {
  const { callerId } = accounts;
  const atOnce = Math.ceil(pool.options.max * 0.7);
  if (!queues.has(pool))
    queues.set(pool, createFairQueue({ atOnce, atOncePerCaller: 1, maxJobs: MOST_WAITING }));
  return queues.get(pool)!.run(callerId, () =>
    inTransaction(pool, async (db) => {
      const locked = await lockInOrder(db, accounts);
      const accessChanges: AccessChange[] = [];
      const writes = new Map<string, AccountWrite>(
        locked.map(({ ownerId, ownerName }) => [ownerId, { db, ownerId, ownerName, accessChanges }]),
      );
      const own = found(writes.get(callerId));
      writes.delete(callerId);
      const result = await work(own, writes);
      const sharers = locked.filter(({ hasShared }) => hasShared || accessChanges.length > 0);
      const fed = sharers.length > 0 ? await feedMembers(db, sharers, accessChanges) : [];
      return { result, fed, ownerIds: sharers.map(({ ownerId }) => ownerId) };
    }),
  );
}
