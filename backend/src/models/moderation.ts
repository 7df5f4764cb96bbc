import type { BlockedRider, Report } from '@licol/domain/rides/ride';
import { row, rows, type Queryable } from '../config/db';
import type { RideWrite } from './rideAccess';

interface Reported {
  id: string;
  kind: 'ride' | 'comment';
  rideId: string;
  author: string;
  text: string;
  reports: number;
  reasons: string;
}

export const insertReport = ({ db, userId, rideId }: RideWrite, { commentId, reason }: Report) =>
  rows(db, 'INSERT INTO ride_reports VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING', [
    rideId,
    commentId,
    userId,
    reason,
  ]);

/** The most reported first. */
export const listReported = (db: Queryable) =>
  rows<Reported>(
    db,
    `SELECT coalesce(comment.id, ride.id) AS id, CASE WHEN comment.id IS NULL THEN 'ride' ELSE 'comment' END AS kind,
       ride.id AS "rideId", coalesce(users.email, 'the catalogue') AS author,
       coalesce(comment.body, concat_ws(': ', ride.title, ride.description)) AS text,
       count(*) AS reports, string_agg(DISTINCT reason, ', ') AS reasons
     FROM ride_reports AS report JOIN rides AS ride ON ride.id = report.ride_id
     LEFT JOIN ride_comments AS comment ON comment.id = report.comment_id
     LEFT JOIN users ON users.id = coalesce(comment.author_id, ride.owner_id)
     WHERE comment.id IS NULL OR comment.body IS NOT NULL
     GROUP BY ride.id, comment.id, users.id ORDER BY reports DESC, min(report.created_at)`,
  );

export const dismissReports = (db: Queryable, contentId: string) =>
  row(db, 'DELETE FROM ride_reports WHERE coalesce(comment_id, ride_id) = $1 RETURNING 1', [contentId]);

export const listBlocked = (db: Queryable, userId: string) =>
  rows<BlockedRider>(
    db,
    'SELECT id, display_name AS "displayName" FROM blocks JOIN users ON id = blocked_id WHERE user_id = $1 ORDER BY 2',
    [userId],
  );

export const setBlocked = (db: Queryable, userId: string, riderId: string, blocked: boolean) =>
  rows(
    db,
    blocked
      ? 'INSERT INTO blocks SELECT $1, id FROM users WHERE id = $2 AND id <> $1 ON CONFLICT DO NOTHING'
      : 'DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2',
    [userId, riderId],
  );
