import { row, type Queryable } from '../config/db';
import { isSharedWith } from './horseFiles';
import type { Media } from './media';
import { MAY_SEE_RIDE } from './rideAccess';
import { readerFor } from './visibleRecords';

/** A file is seen by others only through a ride or a horse of its own owner. */
export const maySeeMedia = async (
  db: Queryable,
  viewerId: string | null,
  media: Media,
  now: number,
): Promise<boolean> =>
  media.ownerId === viewerId ||
  (media.contentType.startsWith('image/') &&
    !!(await row(
      db,
      `SELECT 1 FROM ride_photos AS photo JOIN rides AS ride ON ride.id = photo.ride_id
       WHERE photo.owner_id = $2 AND photo.media_id = $3 AND ride.owner_id = $2 AND ${MAY_SEE_RIDE} LIMIT 1`,
      [viewerId, media.ownerId, media.id],
    ))) ||
  (!!viewerId && isSharedWith(db, await readerFor(db, viewerId, now), media));
