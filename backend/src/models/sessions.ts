import { DAY, SECOND, toInstant } from '@licol/domain/common/time';
import { LRUCache } from 'lru-cache';
import { row, rows, type Db } from '../config/db';
import type { AccountEvents } from '../utils/accountEvents';
import { hashToken, randomToken } from '../utils/tokens';

/** Counted from last use. */
const LIFETIME = 180 * DAY;
/** How long another server process may still honour a session that has ended. */
const REMEMBERED_FOR = SECOND;

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions(db: Db, clock: { now(): number }, events: AccountEvents) {
  const recent = new LRUCache<string, Promise<string | undefined>>({ max: 10_000, ttl: REMEMBERED_FOR });
  const nextExpiry = () => toInstant(clock.now() + LIFETIME);
  events.on('sessionsEnded', () => recent.clear());

  async function endWhere(condition: string, values: string[]) {
    const ended = await row<{ userId: string; tokenHashes: string[] }>(
      db,
      `WITH ended AS (DELETE FROM sessions WHERE ${condition} RETURNING *)
       SELECT user_id AS "userId", array_agg(token_hash) AS "tokenHashes" FROM ended GROUP BY user_id`,
      values,
    );
    if (ended) await events.emit('sessionsEnded', ended);
  }

  async function lookUp(tokenHash: string) {
    const session = await row<{ userId: string; expiresAt: string }>(
      db,
      'SELECT user_id AS "userId", expires_at AS "expiresAt" FROM sessions WHERE token_hash = $1 AND expires_at > $2',
      [tokenHash, toInstant(clock.now())],
    );
    if (session && session.expiresAt < toInstant(clock.now() + LIFETIME - DAY)) {
      await rows(db, 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [tokenHash, nextExpiry()]);
    }
    return session?.userId;
  }

  return {
    async open(userId: string): Promise<string> {
      const token = randomToken();
      await rows(db, 'INSERT INTO sessions VALUES ($1, $2, $3)', [hashToken(token), userId, nextExpiry()]);
      return token;
    },

    userIdFor(token: string): Promise<string | undefined> {
      const known = recent.get(token);
      if (known) return known;
      const userId = lookUp(hashToken(token));
      recent.set(token, userId);
      userId.catch(() => recent.delete(token));
      return userId;
    },

    end: (token: string) => endWhere('token_hash = $1', [hashToken(token)]),

    endAll: (userId: string, exceptToken = '') =>
      endWhere('user_id = $1 AND token_hash <> $2', [userId, hashToken(exceptToken)]),

    wasOfDeletedAccount: async (token: string) =>
      !!(await row(db, 'SELECT 1 FROM deleted_account_sessions WHERE token_hash = $1', [hashToken(token)])),
  };
}
