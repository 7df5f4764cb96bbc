import { MINUTE, toInstant } from '@licol/domain/common/time';
import { ALERT_LIFETIME, type Alert, type AlertKind } from '@licol/domain/safety/alert';
import type { PlannedRoute } from '@licol/domain/safety/backBy';
import type { ViewedFall, ViewedLateness } from '@licol/domain/safety/live';
import { row, rows, type Queryable } from '../config/db';

/** Longer than the slowest push and mail take to give up. */
const CLAIM = MINUTE;

const ALERT = `id, kind, user_id AS "userId", session_id AS "sessionId", state, lat, lng, detected_at AS "detectedAt",
  zone, back_by AS "backBy", route ->> 'title' AS "routeTitle", raised_at AS "raisedAt",
  stands_until AS "standsUntil", due_at AS "dueAt"`;

/** SQL for the moment until which an alert stands on a session: raised, and given no all-clear. */
export const standsUntil = (sessionId: string) =>
  `(SELECT max(stands_until) FROM fall_alerts WHERE session_id = ${sessionId} AND fall_alerts.state <> 'cancelled')`;

export type ClaimedAlert = Alert & { standsUntil: string; tries: number };

export interface AlertReport extends Pick<
  Alert,
  'kind' | 'sessionId' | 'lat' | 'lng' | 'detectedAt' | 'zone'
> {
  state: 'countdown' | 'cancelled';
  dueAt: string;
  backBy?: string;
  revision?: number;
  route?: PlannedRoute | null;
}

export const findAlert = (db: Queryable, userId: string, kind: AlertKind, id: string) =>
  row<Alert>(db, `SELECT ${ALERT} FROM fall_alerts WHERE user_id = $1 AND kind = $2 AND id = $3`, [
    userId,
    kind,
    id,
  ]);

/** Reports may come twice or out of order. A fall's deadline only comes closer; a Back by follows its last revision. */
const ON_COUNTDOWN = `lat = coalesce(excluded.lat, known.lat), lng = coalesce(excluded.lng, known.lng),
  session_id = coalesce(excluded.session_id, known.session_id),
  detected_at = CASE WHEN known.kind = 'late' AND excluded.lat IS NOT NULL THEN excluded.detected_at ELSE known.detected_at END,
  due_at = CASE known.kind WHEN 'late' THEN excluded.due_at ELSE least(known.due_at, excluded.due_at) END,
  back_by = excluded.back_by, revision = excluded.revision, route = excluded.route
  WHERE known.raised_at IS NULL AND known.revision <= excluded.revision AND`;

/** A cancellation is final. One that comes after the alert went out makes its all-clear due. */
const ON_CANCEL = `state = 'cancelled', tries = 0, route = null,
  due_at = CASE WHEN known.raised_at IS NOT NULL THEN excluded.reported_at END WHERE`;

export function saveReport(db: Queryable, now: number, userId: string, id: string, report: AlertReport) {
  const isCancelled = report.state === 'cancelled';
  return rows(
    db,
    `INSERT INTO fall_alerts AS known
       (user_id, id, session_id, state, lat, lng, detected_at, zone, reported_at, due_at, kind, back_by, revision, route)
     VALUES ($1, $2, (SELECT id FROM live_sessions WHERE user_id = $1 AND id = $3),
       $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (id) DO UPDATE SET ${isCancelled ? ON_CANCEL : ON_COUNTDOWN}
       known.user_id = $1 AND known.kind = $11 AND known.state <> 'cancelled'`,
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
      isCancelled ? null : report.dueAt,
      report.kind,
      report.backBy,
      report.revision ?? 0,
      isCancelled ? null : report.route,
    ],
  );
}

/** Each due alert is given to one caller, however many processes ask. With an id, only that alert is looked at. */
export const claimDueAlerts = (db: Queryable, now: number, id?: string) =>
  rows<ClaimedAlert>(
    db,
    `UPDATE fall_alerts SET claimed_until = $2, raised_at = coalesce(raised_at, $1), stands_until = coalesce(stands_until, $3)
     WHERE id = ANY(ARRAY(
       SELECT id FROM fall_alerts
       WHERE due_at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1) AND id = coalesce($4, id)
       FOR UPDATE SKIP LOCKED))
     RETURNING ${ALERT}, tries`,
    [toInstant(now), toInstant(now + CLAIM), toInstant(now + ALERT_LIFETIME), id],
  );

export const attachSession = (db: Queryable, id: string, sessionId: string) =>
  rows(db, 'UPDATE fall_alerts SET session_id = $2 WHERE id = $1', [id, sessionId]);

/** An alert that was cancelled while it went out stays due, for its all-clear. */
export const settleAlert = (
  db: Queryable,
  claimed: ClaimedAlert,
  outcome: Alert['state'],
  retryAt: string | null,
) =>
  rows(
    db,
    `UPDATE fall_alerts SET claimed_until = null, due_at = CASE state WHEN $2 THEN $4 ELSE due_at END,
       tries = CASE state WHEN $2 THEN tries + 1 ELSE tries END, state = CASE state WHEN $2 THEN $3 ELSE state END
     WHERE id = $1`,
    [claimed.id, claimed.state, outcome, retryAt],
  );

/** A Back by time may outlast its session, and must still say where the rider was last seen. */
export const keepLastPositions = (db: Queryable, sessionIds: string[]) =>
  rows(
    db,
    `UPDATE fall_alerts alert SET lat = last_lat, lng = last_lng, detected_at = last_at FROM live_sessions session
     WHERE session.id = ANY($1) AND session_id = session.id AND kind = 'late' AND alert.state = 'countdown'
       AND last_at IS NOT NULL AND (lat IS NULL OR last_at > detected_at)`,
    [sessionIds],
  );

/** For each kind, the alert that a link speaks of: one that stands before one that is over. Never a countdown. */
export const viewedAlertsOf = (db: Queryable, sessionId: string) =>
  rows<{ kind: AlertKind } & ViewedFall & ViewedLateness>(
    db,
    `SELECT DISTINCT ON (kind) kind, lat, lng, detected_at AS "detectedAt", back_by AS "backBy", route,
       state = 'cancelled' AS cancelled
     FROM fall_alerts WHERE session_id = $1 AND raised_at IS NOT NULL ORDER BY kind, cancelled, raised_at DESC`,
    [sessionId],
  );

export const deleteAlertsOf = (db: Queryable, userId: string) =>
  rows(db, 'DELETE FROM fall_alerts WHERE user_id = $1', [userId]);
