import type { RideComment } from '@licol/domain/rides/ride';
import { row, rows, type Queryable } from '../config/db';
import { notBlocked, type RideWrite } from './rideAccess';

const COMMENT = `id, ride_id AS "rideId", author_id AS "authorId", body, body IS NULL AS deleted, created_at AS "createdAt",
  (SELECT display_name FROM users WHERE id = author_id) AS "authorName"`;

export async function setLike({ db, userId, rideId }: RideWrite, liked: boolean) {
  await rows(
    db,
    liked
      ? 'INSERT INTO ride_likes VALUES ($1, $2) ON CONFLICT DO NOTHING'
      : 'DELETE FROM ride_likes WHERE ride_id = $1 AND user_id = $2',
    [rideId, userId],
  );
  return row(db, 'SELECT like_count AS "likeCount", $2::boolean AS liked FROM rides WHERE id = $1', [
    rideId,
    liked,
  ]);
}

/** Newest first. A ride's owner sees through blocks, since they answer for what others read there. */
export async function listComments(
  db: Queryable,
  viewerId: string | null,
  rideId: string,
  before: number,
  limit: number,
) {
  const comments = await rows<RideComment & { cursor: number }>(
    db,
    `SELECT ${COMMENT}, position AS cursor FROM ride_comments
     WHERE ride_id = $2 AND position < $3
       AND (${notBlocked('author_id')} OR (SELECT owner_id FROM rides WHERE id = $2) = $1)
     ORDER BY position DESC LIMIT $4`,
    [viewerId, rideId, before, limit],
  );
  return comments.map(({ cursor, ...item }) => ({ cursor, item }));
}

export const findComment = ({ db, rideId }: RideWrite, id: string) =>
  row<RideComment>(db, `SELECT ${COMMENT} FROM ride_comments WHERE id = $1 AND ride_id = $2`, [id, rideId]);

/** A comment is never rewritten, so sending it again cannot bring back one that was removed. */
export const insertComment = ({ db, userId, rideId }: RideWrite, id: string, body: string) =>
  rows(
    db,
    'INSERT INTO ride_comments (id, ride_id, author_id, body) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [id, rideId, userId, body],
  );

export const removeComment = (db: Queryable, id: string) =>
  row(db, 'UPDATE ride_comments SET body = NULL WHERE id = $1 RETURNING 1', [id]);
