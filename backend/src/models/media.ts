import { bilingual } from '@licol/domain/common/language';
import { row, rows, type Queryable } from '../config/db';
import { HttpError } from '../utils/httpError';

export interface Media {
  id: string;
  ownerId: string;
  contentType: string;
  bytes: number;
}

const MEDIA = 'id, owner_id AS "ownerId", content_type AS "contentType", bytes';

export const findMedia = (db: Queryable, id: string) =>
  row<Media>(db, `SELECT ${MEDIA} FROM media WHERE id = $1`, [id]);

export const listMedia = (db: Queryable, ownerId: string) =>
  rows<Media>(db, `SELECT ${MEDIA} FROM media WHERE owner_id = $1`, [ownerId]);

/** Gives nothing when the id is another account's. */
export const saveMedia = (db: Queryable, { id, ownerId, contentType, bytes }: Media) =>
  row(
    db,
    `INSERT INTO media VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET content_type = $3, bytes = $4 WHERE media.owner_id = $2 RETURNING 1`,
    [id, ownerId, contentType, bytes],
  );

/** An export must fit in a zip file, which holds 4 GB. */
const ACCOUNT_GIGABYTES = 3;
const STORAGE_FULL = bilingual(
  `Your photos and papers have reached the limit of ${ACCOUNT_GIGABYTES} GB.`,
  `Vos photos et documents ont atteint la limite de ${ACCOUNT_GIGABYTES} Go.`,
);

export async function requireRoom(db: Queryable, ownerId: string, addedBytes = 0) {
  const stored = await row<{ total: number }>(
    db,
    'SELECT coalesce(sum(bytes), 0) AS total FROM media WHERE owner_id = $1',
    [ownerId],
  );
  if (stored!.total + addedBytes > ACCOUNT_GIGABYTES * 1e9)
    throw new HttpError(409, 'limit_reached', STORAGE_FULL);
}

export const foldersToDelete = (db: Queryable) =>
  rows<{ ownerId: string }>(db, 'SELECT owner_id AS "ownerId" FROM media_folders_to_delete');

export const forgetDeletedFolder = (db: Queryable, ownerId: string) =>
  rows(db, 'DELETE FROM media_folders_to_delete WHERE owner_id = $1', [ownerId]);
