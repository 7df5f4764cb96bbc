import type { RidePhoto } from '@licol/domain/rides/ride';
import { row, rows, type Queryable } from '../config/db';
import type { RideWrite } from './rideAccess';

const PHOTO = `id, ride_id AS "rideId", owner_id AS "ownerId", media_id AS "mediaId", taken_at AS "takenAt", lat, lng, caption`;

/** A ride's photos in order. For anyone but their owner, `$1`, only those whose file has arrived. */
export const photosOf = (rideId: string) => `FROM ride_photos AS photo WHERE ride_id = ${rideId} AND (
  photo.owner_id = $1 OR
  photo.owner_id = (SELECT owner_id FROM media WHERE id = photo.media_id AND content_type LIKE 'image/%')
) ORDER BY taken_at, photo.id`;

export const listPhotos = (db: Queryable, viewerId: string | null, rideIds: string[]) =>
  rows<RidePhoto & { rideId: string }>(db, `SELECT ${PHOTO} ${photosOf('ANY($2)')}`, [viewerId, rideIds]);

/** Gives nothing when the id belongs to another ride. */
export const savePhoto = ({ db, userId, rideId }: RideWrite, photo: RidePhoto) =>
  row<RidePhoto>(
    db,
    `INSERT INTO ride_photos AS known VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET media_id = $4, taken_at = $5, lat = $6, lng = $7, caption = $8
     WHERE known.ride_id = $2 RETURNING ${PHOTO}`,
    [photo.id, rideId, userId, photo.mediaId, photo.takenAt, photo.lat, photo.lng, photo.caption],
  );

export const deletePhoto = ({ db, rideId }: RideWrite, photoId: string) =>
  rows(db, 'DELETE FROM ride_photos WHERE id = $1 AND ride_id = $2', [photoId, rideId]);
