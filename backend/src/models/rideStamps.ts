import { MAX_PHOTOS, rideDetailsSchema, SOURCE_STAMP, type Stamps } from '@licol/domain/rides/ride';
import { row, type Queryable } from '../config/db';

export const DETAILS = rideDetailsSchema.keyof().options;
/** The stamps of deleted photos are kept too, the oldest going first. */
const MAX_STAMPS = 3 * MAX_PHOTOS;

export const findStamps = async (db: Queryable, rideId: string) =>
  (await row<{ stamps: Stamps }>(db, 'SELECT stamps FROM rides WHERE id = $1 FOR NO KEY UPDATE', [rideId]))
    ?.stamps ?? {};

export async function saveStamps(db: Queryable, rideId: string, stamps: Stamps) {
  const kept = Object.entries(stamps)
    .sort((a, b) => b[1] - a[1])
    .filter(([key], rank) => rank < MAX_STAMPS || key in rideDetailsSchema.shape || key === SOURCE_STAMP);
  await row(db, 'UPDATE rides SET stamps = $2 WHERE id = $1', [rideId, Object.fromEntries(kept)]);
}

/** Notes that these details or photos have just changed, and returns their stamp. */
export async function stampNow(db: Queryable, rideId: string, keys: string[]) {
  const stamps = await findStamps(db, rideId);
  const stamp = Math.max(Date.now(), ...Object.values(stamps)) + 1;
  await saveStamps(db, rideId, { ...stamps, ...Object.fromEntries(keys.map((key) => [key, stamp])) });
  return stamp;
}
