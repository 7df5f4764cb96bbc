import type { HandOverChoices, OpenInvitation } from '@licol/domain/sharing/invitation';
import { row, rows, type Queryable } from '../config/db';

export interface HorseInvitation extends OpenInvitation {
  ownerId: string;
  zone: string;
  choices: HandOverChoices | null;
}

const OPEN = 'id, horse_ids AS "horseIds", role, last_day AS "lastDay", expires_at AS "expiresAt"';
const IS_OPEN = 'expires_at > $2 AND EXISTS (SELECT FROM horses WHERE id = ANY(horse_ids))';

export const insertHorseInvitation = (
  db: Queryable,
  tokenHash: string,
  invitation: Omit<HorseInvitation, 'id'>,
) => {
  const { ownerId, horseIds, role, lastDay, zone, choices, expiresAt } = invitation;
  return row<{ id: string }>(
    db,
    `INSERT INTO horse_invitations (owner_id, token_hash, horse_ids, role, last_day, zone, choices, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [ownerId, tokenHash, horseIds, role, lastDay, zone, choices, expiresAt],
  );
};

export const findHorseInvitation = (db: Queryable, tokenHash: string, now: string) =>
  row<HorseInvitation & { ownerName: string; horseNames: string[] }>(
    db,
    `SELECT ${OPEN}, owner_id AS "ownerId", zone, choices,
       (SELECT display_name FROM users WHERE id = owner_id) AS "ownerName",
       ARRAY(SELECT name FROM horses WHERE id = ANY(horse_ids) ORDER BY name) AS "horseNames"
     FROM horse_invitations WHERE token_hash = $1 AND ${IS_OPEN}`,
    [tokenHash, now],
  );

export const openInvitationsOf = (db: Queryable, ownerId: string, now: string) =>
  rows<OpenInvitation>(
    db,
    `SELECT ${OPEN} FROM horse_invitations WHERE owner_id = $1 AND ${IS_OPEN} ORDER BY expires_at`,
    [ownerId, now],
  );

export const deleteHorseInvitation = (db: Queryable, ownerId: string, id: string) =>
  row<Pick<OpenInvitation, 'horseIds'>>(
    db,
    'DELETE FROM horse_invitations WHERE owner_id = $1 AND id = $2 RETURNING horse_ids AS "horseIds"',
    [ownerId, id],
  );

export const deleteHorseInvitationsOf = (db: Queryable, ownerId: string) =>
  rows(db, 'DELETE FROM horse_invitations WHERE owner_id = $1', [ownerId]);

/** With a role, only out of the invitations for that role. */
export const takeOutOfInvitations = (db: Queryable, ownerId: string, horseId: string, role?: string) =>
  rows(
    db,
    `UPDATE horse_invitations SET horse_ids = array_remove(horse_ids, $2)
     WHERE owner_id = $1 AND $2 = ANY(horse_ids) AND role = coalesce($3, role)`,
    [ownerId, horseId, role],
  );
