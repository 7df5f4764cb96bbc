import { createHmac } from 'node:crypto';
import type { AnyRecord } from '@licol/domain/records/collections';
import { hasAccess, type HorseMember } from '@licol/domain/sharing/member';
import { row, rows, type Queryable } from '../config/db';
import type { AccountWrite } from './accountWrites';

export type Membership = Pick<HorseMember, 'id' | 'horseId' | 'userId' | 'role' | 'lastDay' | 'zone'> & {
  ownerId: string;
};

const membershipsWhere = (db: Queryable, condition: string, value: string) =>
  rows<Membership>(
    db,
    `SELECT id, owner_id AS "ownerId", horse_id AS "horseId", user_id AS "userId", role, last_day AS "lastDay", zone
     FROM horse_members WHERE ${condition}`,
    [value],
  );

/** Access ends on time, whether or not the expired membership has been deleted yet. */
export const membershipsOf = async (db: Queryable, userId: string, now: number) =>
  (await membershipsWhere(db, 'user_id = $1', userId)).filter((member) => hasAccess(member, now));

export const membersOfYard = (db: Queryable, ownerId: string) =>
  membershipsWhere(db, 'owner_id = $1', ownerId);

export const membershipsWith = (db: Queryable, accountId: string) =>
  membershipsWhere(db, 'owner_id = $1 OR user_id = $1', accountId);

export const expiredMemberships = async (db: Queryable, now: number) =>
  (await membershipsWhere(db, 'last_day <= $1', new Date(now).toISOString())).filter(
    (member) => !hasAccess(member, now),
  );

/** Those that still show an earlier name of this account. */
export const misnamedMemberships = (db: Queryable, accountId: string) =>
  membershipsWhere(
    db,
    `(owner_id = $1 OR user_id = $1)
     AND (SELECT display_name FROM users WHERE id = $1) <> CASE WHEN user_id = $1 THEN display_name ELSE owner_name END`,
    accountId,
  );

/** Returns the ids of those that are still there. */
export const renameMembers = async ({ db }: AccountWrite, ids: string[]) =>
  (
    await rows<{ id: string }>(
      db,
      `UPDATE horse_members SET display_name = (SELECT display_name FROM users WHERE id = user_id),
         owner_name = (SELECT display_name FROM users WHERE id = owner_id) WHERE id = ANY($1) RETURNING id`,
      [ids],
    )
  ).map(({ id }) => id);

/** Only the server can work it out, so an owner's phone cannot make up a member. Nothing if the account is gone. */
export async function consentTo(
  { db, ownerId }: AccountWrite,
  { id, horseId, userId }: Pick<HorseMember, 'id' | 'horseId' | 'userId'>,
) {
  const user = await row<{ secret: string }>(db, 'SELECT consent_secret AS secret FROM users WHERE id = $1', [
    userId,
  ]);
  return user && createHmac('sha256', user.secret).update(`${id} ${horseId} ${ownerId}`).digest('base64url');
}

export async function noteAccessChanges(
  write: AccountWrite,
  changed: { before?: AnyRecord; after?: AnyRecord }[],
) {
  for (const { before, after } of changed) {
    if (['role', 'lastDay', 'zone'].every((term) => before?.[term] === after?.[term])) continue;
    const { horseId, userId } = (after ?? before) as HorseMember;
    write.accessChanges.push({ horseId, userId });
  }
  if (changed.some(({ before }) => !before))
    await rows(write.db, 'UPDATE users SET has_shared = true WHERE id = $1', [write.ownerId]);
}
