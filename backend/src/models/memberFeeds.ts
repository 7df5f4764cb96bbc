import { RIGHTS } from '@licol/domain/sharing/roles';
import { row, rows, type Queryable } from '../config/db';

export interface AccessChange {
  horseId: string;
  userId: string;
}

const ROLE_RIGHTS = JSON.stringify(RIGHTS);
const CLOCK = '(extract(epoch FROM statement_timestamp()) * 1e6)::bigint';

/**
 * Passes what the owners logged after `version` to those who may read it, and withdraws it from those who no longer may.
 * It is a transaction's last statement and locks the feeds in order of id, so they commit in order and never deadlock.
 * A horse comes after its history and leaves before it, so a phone never shows half of one.
 */
export const feedMembers = (
  db: Queryable,
  owners: { ownerId: string; version: number }[],
  accessChanges: AccessChange[],
) =>
  // Each OFFSET 0 keeps a look-up on its index, whatever the planner guesses of the lists.
  rows<{ userId: string; hasWaitingCopies: boolean }>(
    db,
    `WITH changed AS (
       SELECT logged.*, null::uuid AS only_for FROM json_to_recordset($1) AS since ("ownerId" uuid, version bigint),
         LATERAL (SELECT record_id, collection, horse_id, needs, version FROM record_changes
           WHERE owner_id = "ownerId" AND version > since.version OFFSET 0) AS logged
       UNION ALL
       SELECT logged.*, "userId" FROM json_to_recordset($2) AS access ("horseId" uuid, "userId" uuid),
         LATERAL (SELECT record_id, collection, horse_id, needs, version FROM record_changes
           WHERE horse_id = "horseId" OFFSET 0) AS logged
     ), told AS (
       SELECT DISTINCT user_id, version, record_id, collection, is_held FROM changed, LATERAL (
         SELECT user_id, bool_or(may_read) AS is_held FROM (
           SELECT user_id, true AS may_read FROM horse_members WHERE horse_id = changed.horse_id AND $3::jsonb -> role ? needs
           UNION ALL
           SELECT user_id, false FROM member_changes
           WHERE record_id = changed.record_id AND collection = changed.collection AND is_held
         ) AS people WHERE user_id = coalesce(only_for, user_id) GROUP BY user_id) AS readers
     ), feeds AS (
       INSERT INTO member_feeds AS feed SELECT user_id, ${CLOCK} + count(*) FROM told GROUP BY user_id ORDER BY user_id
       ON CONFLICT (user_id) DO UPDATE SET version = excluded.version + greatest(feed.version - ${CLOCK}, 0)
       RETURNING user_id, version
     ), fed AS (
       INSERT INTO member_changes
       SELECT record_id, collection, user_id, is_held, feeds.version + 1 - row_number() OVER (
         PARTITION BY user_id ORDER BY is_held DESC, (collection = 'horses') = is_held DESC, told.version DESC)
       FROM told JOIN feeds USING (user_id)
       ON CONFLICT (record_id, collection, user_id) DO UPDATE SET is_held = excluded.is_held, version = excluded.version
     ), lost AS (
       UPDATE lost_entries SET version = feeds.version FROM feeds WHERE owner_id = user_id AND lost_entries.version IS NULL
     )
     SELECT user_id AS "userId",
       (SELECT true FROM waiting_copies WHERE user_id = feeds.user_id LIMIT 1) IS NOT NULL AS "hasWaitingCopies"
     FROM feeds`,
    [JSON.stringify(owners), JSON.stringify(accessChanges), ROLE_RIGHTS],
  );

/** Whether a record is shared with this account, or once was. */
export const hasHeld = async (db: Queryable, userId: string, recordId: string) =>
  !!(await row(db, 'SELECT 1 FROM member_changes WHERE record_id = $2 AND user_id = $1', [userId, recordId]));
