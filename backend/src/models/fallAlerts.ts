import { MINUTE, SECOND, toInstant } from '@licol/domain/common/time';
import type { FallAlert, FallReport } from '@licol/domain/safety/fallAlert';
import type { ViewedAlert } from '@licol/domain/safety/live';
import { row, rows, type Queryable } from '../config/db';

/** Longer than the slowest push and mail take to give up. */
const CLAIM = MINUTE;

const ALERT = `id, user_id AS "userId", session_id AS "sessionId", state, lat, lng, detected_at AS "detectedAt",
  zone, raised_at AS "raisedAt"`;

export type StoredAlert = Omit<FallAlert, 'sentTo'>;

export const findAlert = (db: Queryable, userId: string, id: string) =>
  row<StoredAlert>(db, `SELECT ${ALERT} FROM fall_alerts WHERE user_id = $1 AND id = $2`, [userId, id]);

/**
 * Reports may come twice or out of order: a deadline only ever comes closer, and a cancellation is final.
 * One that comes after the alert went out makes its all-clear due.
 */
export const saveReport = (db: Queryable, now: number, userId: string, id: string, report: FallReport) =>
  rows(
    db,
    `INSERT INTO fall_alerts AS known (user_id, id, session_id, state, lat, lng, detected_at, zone, reported_at, due_at)
     VALUES ($1, $2, (SELECT id FROM live_sessions WHERE user_id = $1 AND id = $3), $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET state = $4, lat = coalesce($5, known.lat), lng = coalesce($6, known.lng),
       due_at = CASE WHEN $4 = 'countdown' THEN least(known.due_at, $10) WHEN known.raised_at IS NOT NULL THEN $9 END
     WHERE known.user_id = $1 AND known.state <> 'cancelled' AND ($4 = 'cancelled' OR known.raised_at IS NULL)`,
    [
      userId,
      id,
      report.sessionId,
      report.state,
      report.lat,
      report.lng,
      report.detectedAt,
      report.zone,
      toInstant(now),
      report.state === 'countdown' ? toInstant(now + report.secondsLeft * SECOND) : null,
    ],
  );

/** Each due alert is given to one caller, however many processes ask. */
export const claimDueAlerts = (db: Queryable, now: number) =>
  rows<StoredAlert>(
    db,
    `UPDATE fall_alerts SET claimed_until = $2, raised_at = coalesce(raised_at, $1)
     WHERE id = ANY(ARRAY(
       SELECT id FROM fall_alerts WHERE due_at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1)
       FOR UPDATE SKIP LOCKED))
     RETURNING ${ALERT}`,
    [toInstant(now), toInstant(now + CLAIM)],
  );

export const attachSession = (db: Queryable, id: string, sessionId: string) =>
  rows(db, 'UPDATE fall_alerts SET session_id = $2 WHERE id = $1', [id, sessionId]);

/** An alert that was cancelled while it went out stays due, for its all-clear. */
export const settleAlert = (db: Queryable, claimed: StoredAlert, outcome: FallAlert['state']) =>
  rows(
    db,
    `UPDATE fall_alerts SET claimed_until = null, due_at = CASE WHEN state <> $2 THEN due_at END,
       state = CASE WHEN state = $2 THEN $3 ELSE state END
     WHERE id = $1`,
    [claimed.id, claimed.state, outcome],
  );

/** A countdown is never shown: the rider may yet cancel it. */
export const findViewedAlert = (db: Queryable, sessionId: string) =>
  row<ViewedAlert>(
    db,
    `SELECT lat, lng, detected_at AS "detectedAt", state = 'cancelled' AS cancelled FROM fall_alerts
     WHERE session_id = $1 AND raised_at IS NOT NULL ORDER BY raised_at DESC LIMIT 1`,
    [sessionId],
  );
