import { bilingual } from '@licol/domain/common/language';
import { measureTrack } from '@licol/domain/rides/figures';
import { laterStamps, MAX_PHOTOS, MAX_RIDES, SOURCE_STAMP, type RideCopy } from '@licol/domain/rides/ride';
import { withRealTimes } from '@licol/domain/rides/trackFile';
import { pick } from 'es-toolkit';
import { row } from '../config/db';
import { HttpError, notFound } from '../utils/httpError';
import { refuseOthers, type AccountWrite } from './recordChanges';
import { deletePhoto, listPhotos, savePhoto } from './ridePhotos';
import { findDetails, findRemoval, saveDetails, saveRide } from './rides';
import { DETAILS, findStamps, saveStamps } from './rideStamps';

const SOURCE_NEEDED = bilingual(
  'The server no longer has this ride. Send its points with it.',
  'Le serveur n’a plus cette balade. Envoyez-la avec ses points.',
);

async function saveLostRide(write: AccountWrite, id: string, { source, ...copy }: RideCopy) {
  const drawable = source?.segments.filter(({ length }) => length > 1) ?? [];
  if (!source || drawable.length === 0) throw new HttpError(409, 'source_needed', SOURCE_NEEDED);
  // The figures are the phone's, because all that it has of an old ride may be its outline.
  const { lines, ends } = measureTrack(source.segments.map(withRealTimes));
  const startedAt = Date.parse(copy.startedAt);
  await saveRide(write, id, { ...copy, source, ends, startedAt, lines: lines.length > 0 ? lines : drawable });
}

async function mergePhotos(
  write: AccountWrite,
  rideId: string,
  copy: RideCopy,
  isLater: (id: string) => boolean,
) {
  const { db, ownerId } = write;
  const onRide = { db, ownerId, userId: ownerId, rideId };
  const stored = new Set((await listPhotos(db, ownerId, [rideId])).map(({ id }) => id));
  for (const id of stored) {
    if (!copy.stamps[id] || !isLater(id) || copy.photos.some((photo) => photo.id === id)) continue;
    await deletePhoto(onRide, id);
    stored.delete(id);
  }
  for (const photo of copy.photos.filter(({ id }) => isLater(id))) {
    await refuseOthers(write, 'media', [photo.mediaId]);
    if (stored.has(photo.id) || stored.add(photo.id).size <= MAX_PHOTOS) await savePhoto(onRide, photo);
  }
}

/** Takes from a phone's copy what is later than the server's. The phone may be behind, so it never publishes a private ride. */
export async function mergeRideCopy(write: AccountWrite, id: string, copy: RideCopy) {
  await refuseOthers(write, 'rides', [id]);
  if (await findRemoval(write.db, id)) throw notFound();
  const stamps = await findStamps(write.db, id);
  const later = Object.fromEntries(laterStamps(copy.stamps, stamps));
  const stored = await findDetails(write, id);
  const changed = DETAILS.filter((key) => later[key] && (key !== 'visibility' || copy[key] === 'private'));
  const details = { ...copy, ...stored, ...pick(copy, changed) };
  if (stored && !later[SOURCE_STAMP]) await saveDetails(write, id, details);
  else await saveLostRide(write, id, details);
  await mergePhotos(write, id, copy, (photoId) => photoId in later || !stamps[photoId]);
  await saveStamps(write.db, id, { ...stamps, ...later });
}

/** Also marks rides that the server does not know, so that another phone's copy cannot bring them back. */
export async function deleteRidesAgain({ db, ownerId }: AccountWrite, ids: string[]) {
  await row(
    db,
    `WITH removed AS (DELETE FROM rides WHERE owner_id = $1 AND id = ANY($2) RETURNING id)
     INSERT INTO removed_rides
     SELECT id, $1 FROM removed UNION
     SELECT named.id, $1 FROM unnest($2) AS named (id)
     WHERE NOT EXISTS (SELECT FROM rides WHERE id = named.id)
       AND (SELECT count(*) FROM removed_rides WHERE owner_id = $1) < $3
     ON CONFLICT DO NOTHING`,
    [ownerId, ids, MAX_RIDES],
  );
}
