import { row, rows, type Queryable } from '../config/db';

/** As a trigger noted it: see migrations/0250_withdrawals.sql. */
export interface Withdrawal {
  kind: string;
  details: unknown[];
}

export interface WithdrawalBatch {
  at: string;
  withdrawals: Withdrawal[];
}

/** Oldest first. Another process that asks meanwhile waits for this transaction. */
export const takeWithdrawals = (db: Queryable) =>
  row<WithdrawalBatch>(
    db,
    `WITH taken AS (DELETE FROM withdrawals RETURNING *)
     SELECT json_agg(json_build_object('kind', kind, 'details', details) ORDER BY position) AS withdrawals,
       clock_timestamp() AS at
     FROM taken HAVING count(*) > 0`,
  );

export const repeatedUntil = async (db: Queryable) =>
  (await row<{ until: string }>(db, 'SELECT until FROM withdrawals_repeated'))!.until;

/** Changes nothing if a restore has put another moment there since `from` was read. */
export const markRepeated = (db: Queryable, from: string, until: string) =>
  rows(db, 'UPDATE withdrawals_repeated SET until = $2 WHERE until = $1', [from, until]);

const narrowing = (table: string) =>
  `UPDATE ${table} SET horse_ids = $2 WHERE id = $1 AND horse_ids @> $2 AND horse_ids <> $2`;

const STATEMENTS: Record<string, string> = {
  password: `UPDATE users SET password_hash = pgp_sym_decrypt($3, password_hash)
    WHERE id = $1 AND digest(password_hash, 'sha256') = $2`,
  session: 'DELETE FROM sessions WHERE token_hash = $1',
  deletedAccountSession: 'INSERT INTO deleted_account_sessions VALUES ($1) ON CONFLICT DO NOTHING',
  ticket: 'DELETE FROM tickets WHERE token_hash = $1',
  identity: 'DELETE FROM identities WHERE user_id = $1 AND granted_at <= $2',
  calendarLink: 'DELETE FROM calendar_links WHERE user_id = $1 AND granted_at <= $2',
  careLink: 'DELETE FROM care_links WHERE id = $1',
  careLinkHorses: narrowing('care_links'),
  invitation: 'DELETE FROM horse_invitations WHERE id = $1',
  invitationHorses: narrowing('horse_invitations'),
  contactInvitation: 'DELETE FROM contact_invitations WHERE token_hash = $1',
  contactLink: 'DELETE FROM contact_links WHERE contact_id = $1 AND granted_at <= $2',
  alert: `UPDATE fall_alerts SET state = 'cancelled', tries = 0, route = null, due_at = raised_at
    WHERE id = $1 AND state <> 'cancelled'`,
  rideVisibility: `UPDATE rides SET visibility = $2, place = NULL, was_hidden_again = $2 = 'private',
      stamps = jsonb_set(stamps, '{visibility}', $3::jsonb -> 'visibility')
    WHERE id = $1 AND visibility <> $2 AND ($2 = 'private' OR was_hidden_again)
      AND coalesce(stamps -> 'visibility', '0') < $3::jsonb -> 'visibility'`,
  ride: `WITH removed AS (DELETE FROM rides WHERE id = $1 AND owner_id IS NOT DISTINCT FROM $2)
    INSERT INTO removed_rides SELECT $1, $2 WHERE $2 IS NULL OR EXISTS (SELECT FROM users WHERE id = $2)
    ON CONFLICT DO NOTHING`,
};

export const repeatInSql = (db: Queryable, { kind, details }: Withdrawal) =>
  rows(db, STATEMENTS[kind]!, details);
