import type { User } from '@licol/domain/account/account';
import { inTransaction, row, rows, type Db } from '../config/db';
import { findCredentials, insertUser, markEmailVerified } from './users';

export interface Identity {
  issuer: string;
  subject: string;
}

export const findUserIdBy = async (db: Db, { issuer, subject }: Identity) =>
  (
    await row<{ id: string }>(
      db,
      'SELECT user_id AS id FROM identities WHERE issuer = $1 AND auth_subject = $2',
      [issuer, subject],
    )
  )?.id;

/** Gives a new identity its account. It joins an existing one only when both sides have verified the email. */
export const adoptIdentity = (
  db: Db,
  { issuer, subject }: Identity,
  profile: Pick<User, 'email' | 'displayName' | 'language'> & { emailVerified: boolean },
) =>
  inTransaction(db, async (transaction) => {
    const created = await insertUser(transaction, { ...profile, passwordHash: null });
    if (created && profile.emailVerified) await markEmailVerified(transaction, created.id);
    const account = await findCredentials(transaction, profile.email);
    if (!account || !(created || (account.emailVerified && profile.emailVerified))) return undefined;
    await rows(transaction, 'INSERT INTO identities VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
      issuer,
      subject,
      account.id,
    ]);
    return account.id;
  });

export const deleteIdentities = (db: Db, userId: string) =>
  rows(db, 'DELETE FROM identities WHERE user_id = $1', [userId]);
