import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import { parseRecord } from '@licol/domain/records/collections';
import { signatureSchema } from '@licol/domain/sharing/signature';
import { row, rows, type Queryable } from '../config/db';
import { HttpError } from '../utils/httpError';
import type { AccountWrite } from './accountWrites';
import type { SentEdit } from './editOrigin';

const MOST_KEPT = 100_000;
const TOO_MANY = bilingual(
  'Too many changes wait for the owner’s phone. Try again once it has synced.',
  'Trop de modifications attendent le téléphone du propriétaire. Réessayez après sa synchronisation.',
);

export interface WaitingCopy {
  edit: SentEdit;
  horseId: string;
  awaitedId: string;
}

function checked({ editId: _, ...edit }: SentEdit) {
  if (edit.action !== 'restore') return edit;
  const fields = {
    ...parseRecord(edit.collection, edit.fields),
    ...parseInput(signatureSchema, edit.fields),
  };
  return { ...edit, fields };
}

export async function keepWaiting({ db, ownerId }: AccountWrite, copies: WaitingCopy[]) {
  if (copies.length === 0) return;
  const kept = await row<{ total: number }>(
    db,
    `WITH added AS (
       INSERT INTO waiting_copies (user_id, horse_id, awaited_id, edit)
       SELECT $1, * FROM json_to_recordset($2) AS copy ("horseId" uuid, "awaitedId" uuid, edit json))
     SELECT count(*) AS total FROM waiting_copies WHERE user_id = $1`,
    [ownerId, JSON.stringify(copies.map((copy) => ({ ...copy, edit: checked(copy.edit) })))],
  );
  if (kept!.total + copies.length > MOST_KEPT) throw new HttpError(409, 'limit_reached', TOO_MANY);
}

/** Oldest first. */
export const readyCopies = (db: Queryable, userId: string, horseIds: string[], limit: number) =>
  rows<{ position: number; edit: SentEdit }>(
    db,
    `SELECT position, edit FROM waiting_copies WHERE user_id = $1 AND horse_id = ANY($3)
     AND EXISTS (SELECT FROM record_changes WHERE record_id = awaited_id OFFSET 0) ORDER BY position LIMIT $2`,
    [userId, limit, horseIds],
  );

export const forgetCopies = (db: Queryable, userId: string, positions: number[]) =>
  rows(db, 'DELETE FROM waiting_copies WHERE user_id = $1 AND position = ANY($2)', [userId, positions]);
