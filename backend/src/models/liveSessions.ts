import { randomUUID } from 'node:crypto';
import { toInstant } from '@licol/domain/common/time';
import {
  MAX_TRAIL_POINTS,
  SESSION_LIFETIME,
  type LivePosition,
  type LiveSession,
  type LiveView,
} from '@licol/domain/safety/live';
import { inTransaction, row, rows, type Db, type Queryable } from '../config/db';
import { randomToken } from '../utils/tokens';

// `$1` is the time in every statement here, so a session is over on the dot, whenever the sweep comes by.
const ACTIVE = `state = 'active' AND ends_at > $1`;
const STATE = `CASE WHEN state = 'active' AND ends_at <= $1 THEN 'expired' ELSE state END AS state`;
const LAST = 'last_lat AS "lastLat", last_lng AS "lastLng", last_at AS "lastAt"';
const SESSION = `id, user_id AS "userId", ride_id AS "rideId", token, ${STATE},
  started_at AS "startedAt", ends_at AS "endsAt", ${LAST}`;

export const findSession = (db: Queryable, now: number, userId: string, by: 'id' | 'token', value: string) =>
  row<LiveSession>(db, `SELECT ${SESSION} FROM live_sessions WHERE user_id = $2 AND ${by} = $3`, [
    toInstant(now),
    userId,
    value,
  ]);

/** `preferredId` if that session is active, or else the rider's newest that is. */
export const findActiveSession = (db: Queryable, now: number, userId: string, preferredId: string | null) =>
  row<LiveSession>(
    db,
    `SELECT ${SESSION} FROM live_sessions WHERE user_id = $2 AND ${ACTIVE}
     ORDER BY id = $3 DESC, started_at DESC LIMIT 1`,
    [toInstant(now), userId, preferredId],
  );

/** A repeat changes nothing, so an ended session stays ended. Gives nothing when the id or token is another's. */
export async function openSession(
  db: Queryable,
  now: number,
  userId: string,
  { id = randomUUID(), token, rideId }: { id?: string; token?: string | null; rideId?: string | null } = {},
) {
  await rows(
    db,
    `INSERT INTO live_sessions (started_at, ends_at, user_id, id, token, ride_id)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [toInstant(now), toInstant(now + SESSION_LIFETIME), userId, id, token ?? randomToken(), rideId],
  );
  return findSession(db, now, userId, 'id', id);
}

/** Forgets where the rider was, and returns the sessions' tokens. */
const closeSessions = (db: Db, state: LiveSession['state'], condition: string, values: unknown[]) =>
  inTransaction(db, async (transaction) => {
    const closed = await rows<{ id: string; token: string }>(
      transaction,
      `UPDATE live_sessions SET state = '${state}', last_lat = null, last_lng = null, last_at = null
       WHERE ${condition} RETURNING id, token`,
      values,
    );
    // A statement of its own sees the positions whose commit the update had to wait for.
    await rows(transaction, 'DELETE FROM live_positions WHERE session_id = ANY($1)', [
      closed.map(({ id }) => id),
    ]);
    return closed.map(({ token }) => token);
  });

/** With no id, ends all of the rider's. */
export const endSessions = (db: Db, now: number, userId: string, id?: string) =>
  closeSessions(db, 'ended', `${ACTIVE} AND user_id = $2 AND id = coalesce($3, id)`, [
    toInstant(now),
    userId,
    id,
  ]);

export const expireSessions = (db: Db, now: number) =>
  closeSessions(db, 'expired', `state = 'active' AND ends_at <= $1`, [toInstant(now)]);

/** Takes the positions of many sessions at once, and returns the ids of those that are still active. */
export async function storePositions(
  db: Queryable,
  now: number,
  positions: (LivePosition & { id: string })[],
) {
  const active = await rows<{ id: string }>(
    db,
    `WITH sent AS (SELECT * FROM json_to_recordset($2) AS sent (id uuid, at timestamptz, lat float8, lng float8)),
     newest AS (SELECT DISTINCT ON (id) *, count(*) OVER (PARTITION BY id) FROM sent ORDER BY id, at DESC),
     moved AS (
       UPDATE live_sessions session SET
         last_lat = CASE WHEN at < last_at THEN last_lat ELSE lat END,
         last_lng = CASE WHEN at < last_at THEN last_lng ELSE lng END,
         last_at = greatest(last_at, least(at, $1)),
         position_count = position_count + count
       FROM newest WHERE session.id = newest.id AND session.id = ANY($3) AND ${ACTIVE}
       RETURNING session.id, position_count),
     trail AS (
       INSERT INTO live_positions SELECT id, at, lat, lng FROM sent JOIN moved USING (id)
       WHERE position_count <= ${MAX_TRAIL_POINTS} ON CONFLICT DO NOTHING)
     SELECT id FROM moved`,
    [toInstant(now), JSON.stringify(positions), positions.map(({ id }) => id)],
  );
  return new Set(active.map(({ id }) => id));
}

export const findViewedSession = (db: Queryable, now: number, token: string) =>
  row<{ id: string } & Omit<LiveView, 'now' | 'trail' | 'fallAlert'>>(
    db,
    `SELECT session.id, ${STATE}, display_name AS "riderName", ${LAST}
     FROM live_sessions session JOIN users ON users.id = user_id WHERE token = $2`,
    [toInstant(now), token],
  );

export const trailOf = (db: Queryable, sessionId: string) =>
  rows<LivePosition>(db, 'SELECT lat, lng, at FROM live_positions WHERE session_id = $1 ORDER BY at', [
    sessionId,
  ]);
