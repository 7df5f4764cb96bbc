import { collectionNames } from '@licol/domain/records/collections';
import { sharingOf } from '@licol/domain/sharing/declarations';
import { rows, type Queryable } from '../config/db';
import { logChanges, type AccountWrite } from './recordChanges';
import { tableOf } from './records';

const SIGNED = collectionNames.filter((name) => sharingOf(name)?.signed);
/** Spelt as the partial indexes are. */
const BY_MEMBER = '(added_by = $1 AND added_by <> owner_id OR done_by = $1 AND done_by <> owner_id)';
const COPY_BY_MEMBER = `$1::uuid::text IN (record ->> 'addedBy', record ->> 'doneBy')`;

/** The other accounts in which this one has signed something. */
export const ownersSignedFor = (db: Queryable, userId: string) =>
  rows<{ ownerId: string }>(
    db,
    [
      ...SIGNED.map((name) => `SELECT owner_id AS "ownerId" FROM ${tableOf(name).table} WHERE ${BY_MEMBER}`),
      `SELECT owner_id FROM deletions JOIN deleted_copies ON deletion_id = id WHERE owner_id <> $1 AND ${COPY_BY_MEMBER}`,
    ].join(' UNION '),
    [userId],
  );

/** What they logged stays, with its time. */
export async function eraseSignatures(write: AccountWrite, userId: string) {
  const values = [userId, write.ownerId];
  for (const name of SIGNED) {
    const erased = await rows<{ id: string }>(
      write.db,
      `UPDATE ${tableOf(name).table} SET added_by = nullif(added_by, $1), done_by = nullif(done_by, $1),
         done_by_name = CASE WHEN done_by <> $1 THEN done_by_name END
       WHERE owner_id = $2 AND ${BY_MEMBER} RETURNING id`,
      values,
    );
    await logChanges(
      write,
      name,
      erased.map(({ id }) => id),
    );
  }
  await rows(
    write.db,
    `UPDATE deleted_copies SET record = record
       - CASE WHEN record ->> 'addedBy' = $1::uuid::text THEN '{addedBy}' ELSE '{}' END::text[]
       - CASE WHEN record ->> 'doneBy' = $1::uuid::text THEN '{doneBy,doneByName}' ELSE '{}' END::text[]
     WHERE deletion_id IN (SELECT id FROM deletions WHERE owner_id = $2) AND ${COPY_BY_MEMBER}`,
    values,
  );
}
