import type { CollectionName } from '@licol/domain/records/collections';
import { inTransaction, row, rows, type Db, type Queryable } from '../config/db';
import { found, notFound } from '../utils/httpError';

/** A transaction that holds one account's lock. Every write to its records goes through one. */
export interface AccountWrite {
  db: Queryable;
  ownerId: string;
}

export interface Change {
  collection: CollectionName | 'profile';
  id: string;
  version: number;
  deleted: boolean;
}

/** The lock makes an account's versions commit in order, so a cursor never skips a slow transaction's row. */
export const writeAsOwner = <Result>(
  db: Db,
  ownerId: string,
  work: (write: AccountWrite) => Promise<Result>,
) =>
  inTransaction(db, async (transaction) => {
    found(await row(transaction, 'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [ownerId]));
    return work({ db: transaction, ownerId });
  });

/**
 * Gives each id a new version and returns how many it gave. An id that is deleted, or is another account's, gets none.
 * Versions keep up with the clock, so they are still ahead of every phone's cursor after a backup is restored.
 */
export async function logChanges(
  { db, ownerId }: AccountWrite,
  collection: Change['collection'],
  ids: string[],
  deleted = false,
): Promise<number> {
  const logged = await rows(
    db,
    `WITH account AS (
       UPDATE users
       SET sync_version = greatest(sync_version, (extract(epoch FROM now()) * 1e6)::bigint) + cardinality($3::uuid[])
       WHERE id = $1 RETURNING sync_version - cardinality($3::uuid[]) AS version)
     INSERT INTO record_changes AS known (collection, record_id, owner_id, version, deleted)
     SELECT $2, id, $1, version + position, $4 FROM account, unnest($3::uuid[]) WITH ORDINALITY AS ids (id, position)
     ON CONFLICT (record_id, collection) DO UPDATE SET version = excluded.version, deleted = excluded.deleted
     WHERE known.owner_id = $1 AND NOT known.deleted
     RETURNING 1`,
    [ownerId, collection, ids, deleted],
  );
  return logged.length;
}

export const changesSince = (db: Queryable, ownerId: string, version: number, limit: number) =>
  rows<Change>(
    db,
    `SELECT collection, record_id AS id, version, deleted FROM record_changes
     WHERE owner_id = $1 AND version > $2 ORDER BY version LIMIT $3`,
    [ownerId, version, limit],
  );

export const wasDeleted = async ({ db, ownerId }: AccountWrite, collection: CollectionName, id: string) =>
  !!(await row(
    db,
    'SELECT 1 FROM record_changes WHERE record_id = $1 AND collection = $2 AND owner_id = $3 AND deleted',
    [id, collection, ownerId],
  ));

/** Returns those of the edits that were not applied before. */
export async function claimEdits({ db, ownerId }: AccountWrite, editIds: string[]) {
  const claimed = await rows<{ id: string }>(
    db,
    'INSERT INTO applied_edits SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING RETURNING edit_id AS id',
    [ownerId, editIds],
  );
  return new Set(claimed.map(({ id }) => id));
}

export const claimEdit = async (write: AccountWrite, editId: string | undefined) =>
  !editId || (await claimEdits(write, [editId])).size > 0;

/** An id that is unknown passes: its row may be gone, or yet to come. */
export async function refuseOthers({ db, ownerId }: AccountWrite, table: string, ids: unknown[]) {
  const named = ids.filter(Boolean);
  const others = `SELECT 1 FROM ${table} WHERE id = ANY($2) AND owner_id <> $1 LIMIT 1`;
  if (named.length > 0 && (await row(db, others, [ownerId, named]))) throw notFound();
}
