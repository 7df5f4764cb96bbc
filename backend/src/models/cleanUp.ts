import { mediaUrl } from '@licol/domain/common/media';
import { DAY, toInstant } from '@licol/domain/common/time';
import { rows, type Queryable } from '../config/db';

/** Longer than a phone can stay away and still be signed in. */
const EDITS_KEPT = 365 * DAY;
/** A file travels apart from the record that names it, and may arrive long before. */
const UNUSED_MEDIA_KEPT = 30 * DAY;
/** As long as the files that they name. */
const COPIES_KEPT = UNUSED_MEDIA_KEPT;

export async function deleteExpiredRows(db: Queryable, now: number) {
  await rows(db, 'DELETE FROM sessions WHERE expires_at < $1', [toInstant(now)]);
  await rows(db, 'DELETE FROM tickets WHERE expires_at < $1', [toInstant(now)]);
  await rows(db, 'DELETE FROM horse_invitations WHERE expires_at < $1', [toInstant(now)]);
  await rows(db, 'DELETE FROM care_links WHERE expires_at < $1', [toInstant(now)]);
  await rows(db, 'DELETE FROM waiting_copies WHERE created_at < $1', [toInstant(now - COPIES_KEPT)]);
  await rows(db, 'DELETE FROM rate_limits WHERE expire < $1', [now]);
  await rows(db, 'DELETE FROM applied_edits WHERE applied_at < $1', [toInstant(now - EDITS_KEPT)]);
}

/** Any column named `media_id` or `photo_url` keeps a file alive, so a new table needs no change here. */
export async function deleteUnusedMedia(db: Queryable, now: number) {
  const pointers = await rows<{ selection: string }>(
    db,
    `SELECT format('SELECT replace(%I::text, %L, %L) AS id FROM %I', column_name, $1::text, '', table_name) AS selection
     FROM information_schema.columns WHERE table_schema = current_schema AND column_name IN ('media_id', 'photo_url')
     ORDER BY 1`,
    [mediaUrl('')],
  );
  await rows(
    db,
    `DELETE FROM media WHERE created_at < $1 AND NOT EXISTS (
       SELECT FROM (${pointers.map(({ selection }) => selection).join(' UNION ALL ')}) AS used WHERE used.id = media.id::text)`,
    [toInstant(now - UNUSED_MEDIA_KEPT)],
  );
}
