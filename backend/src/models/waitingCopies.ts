import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import { parseRecord } from '@licol/domain/records/collections';
import { MEMBER_ROLES, outranks, type MemberRole } from '@licol/domain/sharing/roles';
import { signatureSchema } from '@licol/domain/sharing/signature';
import { row, rows, type Queryable } from '../config/db';
import { HttpError } from '../utils/httpError';
import type { AccountWrite } from './accountWrites';
import type { SentEdit } from './editOrigin';
import { membershipsOf } from './horseMembers';

const MOST_KEPT = 100_000;
const TOO_MANY = bilingual(
  'Too many changes wait for the owner’s phone. Try again once it has synced.',
  'Trop de modifications attendent le téléphone du propriétaire. Réessayez après sa synchronisation.',
);

export interface WaitingCopy {
  edit: SentEdit;
  horseId: string;
  awaitedId: string;
  awaitedRole?: MemberRole;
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
       INSERT INTO waiting_copies (user_id, horse_id, awaited_id, awaited_role, edit)
       SELECT $1, * FROM json_to_recordset($2) AS copy ("horseId" uuid, "awaitedId" uuid, "awaitedRole" text, edit json))
     SELECT count(*) AS total FROM waiting_copies WHERE user_id = $1`,
    [ownerId, JSON.stringify(copies.map((copy) => ({ ...copy, edit: checked(copy.edit) })))],
  );
  if (kept!.total + copies.length > MOST_KEPT) throw new HttpError(409, 'limit_reached', TOO_MANY);
}

/** Oldest first. */
export async function readyCopies(db: Queryable, userId: string, now: number, limit: number) {
  const rolesMet = (await membershipsOf(db, userId, now)).map(({ horseId, role }) => [
    horseId,
    MEMBER_ROLES.filter((each) => !outranks(each, role)),
  ]);
  return rows<{ position: number; edit: SentEdit }>(
    db,
    `SELECT position, edit FROM waiting_copies WHERE user_id = $1 AND $3::jsonb -> horse_id::text ? coalesce(awaited_role, 'viewer')
     AND EXISTS (SELECT FROM record_changes WHERE record_id = awaited_id OFFSET 0) ORDER BY position LIMIT $2`,
    [userId, limit, Object.fromEntries(rolesMet)],
  );
}

export const forgetCopies = (db: Queryable, userId: string, positions: number[]) =>
  rows(db, 'DELETE FROM waiting_copies WHERE user_id = $1 AND position = ANY($2)', [userId, positions]);
