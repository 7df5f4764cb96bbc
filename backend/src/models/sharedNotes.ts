import { METRES_PER_DEGREE, toRadians, type LatLng } from '@licol/domain/common/geo';
import type { Day } from '@licol/domain/common/time';
import {
  GONE_AFTER_VOTES,
  HIDDEN_AFTER_REPORTS,
  MAX_SHARED_BY_ONE_RIDER,
  MAX_SHARED_NOTES,
  SHARED_FOR_DAYS,
  type SharedNote,
} from '@licol/domain/map/pathNote';
import { row, rows, type Queryable } from '../config/db';

const IS_SHARED = 'note.shared AND NOT note.taken_down';
const IS_ON_NOTE = 'vote.note_id = note.public_id AND vote.owner_id <> note.owner_id';
const IS_OPEN_REPORT = "verdict = 'reported' AND NOT dismissed";

const votersWhere = (condition: string) =>
  `(SELECT count(DISTINCT vote.owner_id) FROM note_votes AS vote WHERE ${IS_ON_NOTE} AND ${condition})`;

/** Nearest first. Nothing in it tells who wrote a note, or that two are by one rider. */
export const sharedNotesAround = (
  db: Queryable,
  viewerId: string | null,
  { lat, lng, radius }: LatLng & { radius: number },
  today: Day,
) =>
  rows<SharedNote>(
    db,
    `WITH standing AS (
       SELECT note.*, away, last_seen, last_seen + ($7::jsonb ->> kind)::integer AS shown_until,
         ${votersWhere("verdict = 'there'")} AS confirmations,
         ${votersWhere("verdict = 'gone' AND day >= last_seen")} AS gone_votes
       FROM path_notes AS note,
         LATERAL (SELECT point((lng - $2) * $4, lat - $1) <-> point(0, 0) AS away) AS placed,
         LATERAL (SELECT greatest(seen_on, max(day)) AS last_seen FROM note_votes AS vote
                  WHERE ${IS_ON_NOTE} AND verdict = 'there') AS seen
       WHERE ${IS_SHARED} AND away <= $3 AND ${votersWhere(IS_OPEN_REPORT)} < ${HIDDEN_AFTER_REPORTS}
         AND point(lng, lat) <@ box(point($2::float8 - $3::float8 / $4::float8, $1::float8 - $3), point($2 + $3 / $4, $1 + $3))
     ), shown AS (
       SELECT *, row_number() OVER (PARTITION BY owner_id ORDER BY last_seen DESC, public_id) AS rank
       FROM standing WHERE shown_until >= $6 AND gone_votes < ${GONE_AFTER_VOTES}
     )
     SELECT public_id AS id, CASE WHEN owner_id = $5 THEN id END AS "ownId", kind, lat, lng, text, weekdays,
       first_day AS "firstDay", last_day AS "lastDay", last_seen AS "seenOn", shown_until AS "shownUntil",
       confirmations, gone_votes AS "goneVotes"
     FROM shown WHERE rank <= ${MAX_SHARED_BY_ONE_RIDER} ORDER BY away, public_id LIMIT ${MAX_SHARED_NOTES}`,
    [lat, lng, radius / METRES_PER_DEGREE, Math.cos(toRadians(lat)), viewerId, today, SHARED_FOR_DAYS],
  );

/** The most reported first. */
export const listReportedNotes = (db: Queryable) =>
  rows<{ id: string; author: string; text: string; reports: number }>(
    db,
    `SELECT public_id AS id, coalesce(users.email, users.id::text) AS author, count(DISTINCT vote.owner_id) AS reports,
       concat_ws(': ', format('%s at %s,%s', kind, lat, lng), text) AS text
     FROM path_notes AS note JOIN note_votes AS vote ON ${IS_ON_NOTE} JOIN users ON users.id = note.owner_id
     WHERE ${IS_SHARED} AND ${IS_OPEN_REPORT} GROUP BY note.id, users.id ORDER BY reports DESC, note.created_at`,
  );

export const dismissNoteReports = (db: Queryable, publicId: string) =>
  row(db, `UPDATE note_votes SET dismissed = true WHERE note_id = $1 AND ${IS_OPEN_REPORT} RETURNING 1`, [
    publicId,
  ]);

export const takeNoteDown = (db: Queryable, publicId: string) =>
  row(db, 'UPDATE path_notes SET taken_down = true WHERE public_id = $1 RETURNING 1', [publicId]);
