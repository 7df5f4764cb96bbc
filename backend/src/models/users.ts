import type { ProfileChanges, User } from '@licol/domain/account/account';
import { inTransaction, row, rows, type Db, type Queryable } from '../config/db';

const DELETION_LOCK = 51_410;

const USER = `id, email, display_name AS "displayName", photo_url AS "photoUrl", home_lat AS "homeLat",
  home_lng AS "homeLng", language, currency, password_hash IS NOT NULL AS "hasPassword", created_at AS "createdAt",
  email_verified AS "emailConfirmed", hiding_secret AS "hidingSecret",
  coalesce((SELECT min(auth_subject) FROM identities WHERE user_id = id), id::text) AS "authSubject"`;

/** Gives nothing when the email is taken. */
export const insertUser = (
  db: Queryable,
  user: Pick<User, 'email' | 'displayName' | 'language'> & { passwordHash: string | null },
) =>
  row<User>(
    db,
    `INSERT INTO users (email, display_name, language, password_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING ${USER}`,
    [user.email, user.displayName, user.language, user.passwordHash],
  );

export const findUser = (db: Queryable, id: string) =>
  row<User>(db, `SELECT ${USER} FROM users WHERE id = $1`, [id]);

export const findCredentials = (db: Queryable, email: string) =>
  row<{ id: string; passwordHash: string | null; emailVerified: boolean }>(
    db,
    'SELECT id, password_hash AS "passwordHash", email_verified AS "emailVerified" FROM users WHERE email = $1',
    [email],
  );

export const isTrustedAddress = async (db: Queryable, email: string) =>
  !!(await row(db, 'SELECT 1 FROM users WHERE email = $1 AND (email_verified OR email_presumed)', [email]));

export const updateProfile = (db: Queryable, id: string, profile: Required<ProfileChanges>) =>
  row<User>(
    db,
    `UPDATE users SET display_name = $2, photo_url = $3, home_lat = $4, home_lng = $5, language = $6, currency = $7,
       hiding_secret = $8
     WHERE id = $1 RETURNING ${USER}`,
    [
      id,
      profile.displayName,
      profile.photoUrl,
      profile.homeLat,
      profile.homeLng,
      profile.language,
      profile.currency,
      profile.hidingSecret,
    ],
  );

export const setPasswordHash = (db: Queryable, id: string, passwordHash: string) =>
  row(db, 'UPDATE users SET password_hash = $2 WHERE id = $1', [id, passwordHash]);

export const markEmailVerified = (db: Queryable, id: string) =>
  row(db, 'UPDATE users SET email_verified = true WHERE id = $1', [id]);

/**
 * Every row of the account goes with it, by cascade. One at a time, or two riders who know each other deadlock.
 * Returns the hashes of its sessions' tokens.
 */
export const deleteUser = (db: Db, id: string) =>
  inTransaction(db, async (transaction) => {
    await row(transaction, 'SELECT pg_advisory_xact_lock($1)', [DELETION_LOCK]);
    const sessions = await rows<{ tokenHash: string }>(
      transaction,
      `INSERT INTO deleted_account_sessions SELECT token_hash FROM sessions WHERE user_id = $1
       ON CONFLICT DO NOTHING RETURNING token_hash AS "tokenHash"`,
      [id],
    );
    await row(transaction, 'INSERT INTO media_folders_to_delete VALUES ($1) ON CONFLICT DO NOTHING', [id]);
    await row(transaction, 'DELETE FROM users WHERE id = $1', [id]);
    return sessions.map(({ tokenHash }) => tokenHash);
  });
