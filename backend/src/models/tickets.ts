import type { Language } from '@licol/domain/common/language';
import { MINUTE, toInstant } from '@licol/domain/common/time';
import { row, rows } from '../config/db';
import type { CoreServices } from '../coreServices';
import { hashToken, randomToken } from '../utils/tokens';

interface Details {
  passwordReset: object;
  emailConfirmation: object;
  export: object;
  socialAttempt: {
    providerId: string;
    verifier: string;
    nonce: string;
    returnUrl: string;
    challenge: string;
    language: Language;
  };
  socialCode: { challenge: string };
}

export const TICKET_MINUTES: Record<keyof Details, number> = {
  passwordReset: 60,
  emailConfirmation: 30,
  export: 5,
  socialAttempt: 15,
  socialCode: 2,
};

export function ticketsFor<Purpose extends keyof Details>({ db, clock }: CoreServices, purpose: Purpose) {
  const valid = 'token_hash = $1 AND purpose = $2 AND expires_at > $3';
  const columns = 'user_id AS "userId", details';
  const reading = (statement: string) => (token: unknown) =>
    row<{ userId: string; details: Details[Purpose] }>(db, statement, [
      hashToken(typeof token === 'string' ? token : ''),
      purpose,
      toInstant(clock.now()),
    ]);

  return {
    async issue(userId: string | null, details: Details[Purpose], token = randomToken()): Promise<string> {
      const expiresAt = toInstant(clock.now() + TICKET_MINUTES[purpose] * MINUTE);
      await rows(
        db,
        'INSERT INTO tickets VALUES ($1, $2, $3, $4, $5) ON CONFLICT (token_hash) DO UPDATE SET expires_at = $5',
        [hashToken(token), purpose, userId, details, expiresAt],
      );
      return token;
    },
    look: reading(`SELECT ${columns} FROM tickets WHERE ${valid}`),
    /** Works once. */
    redeem: reading(`DELETE FROM tickets WHERE ${valid} RETURNING ${columns}`),
  };
}

export const revokeTickets = ({ db }: CoreServices, userId: string) =>
  rows(db, 'DELETE FROM tickets WHERE user_id = $1', [userId]);
