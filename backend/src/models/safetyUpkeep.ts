import { DAY, toInstant } from '@licol/domain/common/time';
import { rows, type Queryable } from '../config/db';

/** Alerts and notices say where a rider was. */
const KEPT_FOR = 7 * DAY;

export const forgetOldAlerts = (db: Queryable, now: number) =>
  rows(
    db,
    `WITH alerts AS (DELETE FROM fall_alerts WHERE reported_at < $2 AND due_at IS NULL),
     notices AS (DELETE FROM safety_notices WHERE created_at < $2)
     DELETE FROM contact_invitations WHERE expires_at <= $1`,
    [toInstant(now), toInstant(now - KEPT_FOR)],
  );

/** Those of the sign-in tokens that no longer hold. */
export async function endedSignIns(db: Queryable, now: number, tokenHashes: string[]) {
  const ended = await rows<{ hash: string }>(
    db,
    `SELECT hash FROM json_array_elements_text($2) AS hash
     WHERE NOT EXISTS (SELECT FROM sessions WHERE token_hash = hash AND expires_at > $1)`,
    [toInstant(now), JSON.stringify(tokenHashes)],
  );
  return new Set(ended.map(({ hash }) => hash));
}

/** The hashes of the sign-in tokens that hold at this moment. */
export async function signInsOf(db: Queryable, now: number, userIds: string[]) {
  const signIns = await rows<{ hash: string }>(
    db,
    'SELECT token_hash AS hash FROM sessions WHERE user_id = ANY($2) AND expires_at > $1',
    [toInstant(now), userIds],
  );
  return signIns.map(({ hash }) => hash);
}
