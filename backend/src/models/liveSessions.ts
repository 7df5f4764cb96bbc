import { randomUUID } from 'node:crypto';
import { toInstant } from '@licol/domain/common/time';
import {
  MAX_TRAIL_POINTS,
  MAX_VIEWED_POINTS,
  SESSION_LIFETIME,
  type LivePosition,
  type LiveSession,
  type LiveView,
} from '@licol/domain/safety/live';
import { inTransaction, row, rows, type Db, type Queryable } from '../config/db';
import { randomToken } from '../utils/tokens';
import { keepLastPositions, standsUntil } from './alerts';

// `$1` is the time in every statement here, so a session is over on the dot, whenever the sweep comes by.
const SHARING = `state = 'active' AND ends_at > $1`;
/** A link works while the rider shares, and for as long as an alert stands on it. `held` is the second alone. */
const OPEN_UNTIL = `CASE session.state WHEN 'active' THEN greatest(ends_at, ${standsUntil('session.id')})
  WHEN 'held' THEN ${standsUntil('session.id')} END`;
const OPEN = `coalesce(${OPEN_UNTIL} > $1, false)`;
const HOW_IT_ENDS = `CASE WHEN ends_at <= $1 THEN 'expired' ELSE 'ended' END`;
const STATE = `CASE WHEN ${OPEN} THEN 'active' WHEN state IN ('active', 'held') THEN ${HOW_IT_ENDS} ELSE state END AS state`;
const LAST = 'last_lat AS "lastLat", last_lng AS "lastLng", last_at AS "lastAt"';
const SESSIONS = `SELECT id, user_id AS "userId", ride_id AS "rideId", token, ${STATE},
  started_at AS "startedAt", coalesce(${OPEN_UNTIL}, ends_at) AS "endsAt", ${LAST} FROM live_sessions session`;

export const findSession = (db: Queryable, now: number, userId: string, by: 'id' | 'token', value: string) =>
  row<LiveSession>(db, `${SESSIONS} WHERE user_id = $2 AND ${by} = $3`, [toInstant(now), userId, value]);

/** `preferredId` if the rider still shares that session, or else the newest that they do. */
export const findSharedSession = (db: Queryable, now: number, userId: string, preferredId: string | null) =>
  row<LiveSession>(
    db,
    `${SESSIONS} WHERE user_id = $2 AND ${SHARING} ORDER BY id = $3 DESC, started_at DESC LIMIT 1`,
    [toInstant(now), userId, preferredId],
  );

/**
 * A repeat changes nothing, so an ended session stays ended. Gives nothing when the id, the token or the ride is
 * another's. A ride that is still being recorded is nobody's yet.
 */
export async function openSession(
  db: Queryable,
  now: number,
  userId: string,
  { id = randomUUID(), token, rideId }: { id?: string; token?: string | null; rideId?: string | null } = {},
) {
  const othersRide = 'SELECT FROM rides WHERE id = $1 AND owner_id IS DISTINCT FROM $2';
  if (rideId && (await row(db, othersRide, [rideId, userId]))) return undefined;
  await rows(
    db,
    `INSERT INTO live_sessions (started_at, ends_at, user_id, id, token, ride_id)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [toInstant(now), toInstant(now + SESSION_LIFETIME), userId, id, token ?? randomToken(), rideId],
  );
  return findSession(db, now, userId, 'id', id);
}

/** Lets an alert open a link that had closed. It does not make the rider share again. */
export const reopenForAlert = (db: Queryable, id: string) =>
  rows(
    db,
    `UPDATE live_sessions SET state = CASE state WHEN 'active' THEN state ELSE 'held' END WHERE id = $1`,
    [id],
  );

export interface StoppedSessions {
  ids: string[];
  /** Those of the links that no alert holds open. */
  closedTokens: string[];
}

/** Where no alert stands, this also forgets where the rider was. */
const stopSharing = (db: Db, now: number, condition: string, values: unknown[]) =>
  inTransaction(db, async (transaction): Promise<StoppedSessions> => {
    const stopped = await rows<{ id: string }>(
      transaction,
      `UPDATE live_sessions SET state = 'held' WHERE ${condition} RETURNING id`,
      values,
    );
    const ids = stopped.map(({ id }) => id);
    if (ids.length === 0) return { ids, closedTokens: [] };
    // Statements of their own see the alerts and positions whose commit the first had to wait for.
    await keepLastPositions(transaction, ids);
    const closed = await rows<{ token: string }>(
      transaction,
      `WITH closed AS (
         UPDATE live_sessions session SET state = ${HOW_IT_ENDS}, last_lat = null, last_lng = null, last_at = null
         WHERE id = ANY($2) AND NOT ${OPEN} RETURNING id, token),
       trails AS (DELETE FROM live_positions WHERE session_id IN (SELECT id FROM closed))
       SELECT token FROM closed`,
      [toInstant(now), ids],
    );
    return { ids, closedTokens: closed.map(({ token }) => token) };
  });

/** With no id, ends all of the rider's. */
export const endSessions = (db: Db, now: number, userId: string, id?: string) =>
  stopSharing(db, now, `state IN ('active', 'held') AND user_id = $1 AND id = coalesce($2, id)`, [
    userId,
    id,
  ]);

/** Closes the link if only an alert was holding it open. */
export const releaseSession = (db: Db, now: number, id: string) =>
  stopSharing(db, now, `state = 'held' AND id = $1`, [id]);

export const expireSessions = (db: Db, now: number) =>
  stopSharing(db, now, `state = 'held' OR (state = 'active' AND ends_at <= $1)`, [toInstant(now)]);

/** Takes the positions of many sessions at once, and returns the ids of those that are still open. */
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
       FROM newest WHERE session.id = newest.id AND session.id = ANY($3) AND ${OPEN}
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

/** PostgreSQL thins it and writes the JSON, which spares the thread that answers fall reports. */
export async function trailOf(db: Queryable, sessionId: string) {
  const found = await row<{ trail: LivePosition[] | null }>(
    db,
    `SELECT json_agg(json_build_object(
       'lat', lat, 'lng', lng, 'at', to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) ORDER BY at) AS trail
     FROM (SELECT *, row_number() OVER (ORDER BY at DESC) - 1 AS age, count(*) OVER () AS total
           FROM live_positions WHERE session_id = $1) AS numbered
     WHERE age % ((total - 1) / ${MAX_VIEWED_POINTS} + 1) = 0`,
    [sessionId],
  );
  return found?.trail ?? [];
}
