import { bilingual } from '@licol/domain/common/language';
import type { Cursor } from '@licol/domain/records/cursor';
import type { Merged } from '@licol/domain/records/merge';
import { SERVER_WENT_BACK, type LostEntry } from '@licol/domain/records/sync';
import { membersWhoSee } from '@licol/domain/sharing/can';
import { row, rows, type Queryable } from '../config/db';
import { HttpError } from '../utils/httpError';
import type { AccountWrite } from './recordChanges';

const MOST_PHONES = 50;
const MOST_LOST_BYTES = 1_000_000;
const WENT_BACK = bilingual(
  'The server was restored from a backup.',
  'Le serveur a été restauré à partir d’une sauvegarde.',
);

interface PhoneState {
  phoneId: string;
  turn: number;
  cursor?: number;
}

/** A phone that is forgotten here takes it for a restore, and only sends its records again. */
const firstTurn = (db: Queryable, ownerId: string, { phoneId, cursor = 0 }: PhoneState) =>
  row<{ turn: number }>(
    db,
    `WITH forgotten AS (
       DELETE FROM sync_phones WHERE owner_id = $1 AND phone_id IN (
         SELECT phone_id FROM sync_phones WHERE owner_id = $1 AND phone_id <> $2 ORDER BY seen_at DESC OFFSET $4))
     INSERT INTO sync_phones AS known SELECT id, $2 FROM users WHERE id = $1 AND sync_version >= $3
     ON CONFLICT (owner_id, phone_id) DO UPDATE SET turn = known.turn + 1 RETURNING turn`,
    [ownerId, phoneId, cursor, MOST_PHONES - 1],
  );

/** Gives the phone its next turn, or refuses one that has seen more than this database has. */
export async function takeTurn(db: Queryable, ownerId: string, phone: PhoneState): Promise<number> {
  const next = await (phone.turn === 0
    ? firstTurn(db, ownerId, phone)
    : row<{ turn: number }>(
        db,
        `UPDATE sync_phones SET turn = turn + 1, seen_at = now()
         WHERE owner_id = $1 AND phone_id = $2 AND turn >= $3 RETURNING turn`,
        [ownerId, phone.phoneId, phone.turn],
      ));
  if (!next) throw new HttpError(409, SERVER_WENT_BACK, WENT_BACK);
  return next.turn;
}

/** Call it after the records are logged: a loss travels with the page that holds their version. `feedMembers` gives a member's its own. */
export async function keepLosses(
  { db, ownerId }: AccountWrite,
  collection: LostEntry['collection'],
  results: (Pick<Merged, 'losses'> & { id: string })[],
) {
  // Whoever added a record passes for the typist of what an import filled in since, which may be hidden from them.
  const seenBy = (field: string) => (collection === 'profile' ? undefined : membersWhoSee(collection, field));
  const lost = results.flatMap(({ id, losses }) =>
    losses.map((loss) => ({ id, ...loss, seenBy: seenBy(loss.field) })),
  );
  if (lost.length === 0) return;
  await rows(
    db,
    `INSERT INTO lost_entries (owner_id, phone_id, version, collection, record_id, fields, is_shared)
     SELECT owner_id, phone_id, CASE WHEN owner_id = $1 THEN (SELECT sync_version FROM users WHERE id = $1) END,
       $2, lost.id, jsonb_object_agg(field, value), owner_id <> $1
     FROM jsonb_to_recordset($3) AS lost (id uuid, "phoneId" uuid, field text, value jsonb, "seenBy" text[])
     JOIN sync_phones ON phone_id = "phoneId" AND owner_id = ANY($1::uuid || ARRAY(
       SELECT user_id FROM member_changes WHERE record_id = lost.id AND collection = $2 AND is_held))
     WHERE owner_id = $1 OR "seenBy" IS NULL OR EXISTS (
       SELECT FROM record_changes JOIN horse_members USING (horse_id)
       WHERE record_id = lost.id AND collection = $2 AND user_id = sync_phones.owner_id AND role = ANY("seenBy"))
     GROUP BY owner_id, phone_id, lost.id`,
    [ownerId, collection, JSON.stringify(lost)],
  );
}

const partOf = (cursor: string) => `(${cursor}::bigint[])[1 + is_shared::integer]`;

/** A phone's losses within one page. Those before the page have reached it, and are dropped. */
export const lossesBetween = (db: Queryable, ownerId: string, phoneId: string, from: Cursor, to: Cursor) =>
  rows<LostEntry>(
    db,
    `WITH told AS (DELETE FROM lost_entries WHERE owner_id = $1 AND phone_id = $2 AND version <= ${partOf('$3')})
     SELECT id, collection, record_id AS "recordId", fields FROM (
       SELECT *, sum(octet_length(fields::text) + 150) OVER (ORDER BY version DESC, id) AS bytes FROM lost_entries
       WHERE owner_id = $1 AND phone_id = $2 AND version > ${partOf('$3')} AND version <= ${partOf('$4')}) AS lost
     WHERE bytes <= $5 ORDER BY version DESC`,
    [ownerId, phoneId, [from.own, from.shared], [to.own, to.shared], MOST_LOST_BYTES],
  );
