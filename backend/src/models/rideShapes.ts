import type { LatLng } from '@licol/domain/common/geo';
import type { Measures } from '@licol/domain/rides/figures';
import { publicViewOf, type PublicShape } from '@licol/domain/rides/privacy';
import { outlineOf } from '@licol/domain/rides/shape';
import { row, rows, type Db } from '../config/db';
import type { AccountWrite } from './recordChanges';

const UNCUT = `visibility = 'public' AND place IS NULL`;

/** Values for a `lines` column and its `sketch`. */
export const shapeValues = ({ lines, start }: PublicShape) => [
  JSON.stringify(lines),
  JSON.stringify({ startLat: start.lat, startLng: start.lng, outline: outlineOf(lines) }),
];

/** Values for `public_lines`, `public_sketch` and the latitude and longitude of `place`. */
export function publicValues(shape: PublicShape) {
  // A few centimetres, so that no two rides are equally far and a distance can be the feed's cursor.
  const nudged = (degrees: number) => degrees + Math.random() * 1e-6;
  return [...shapeValues(shape), nudged(shape.start.lat), nudged(shape.start.lng)];
}

/** Works out what others may see of a public ride. The owner's lock keeps their places from changing meanwhile. */
export async function cutRide({ db, ownerId }: AccountWrite, rideId: string) {
  const ride = await row<Omit<Measures, 'startedAt' | 'durationEstimated'>>(
    db,
    `SELECT lines, ends, distance_m AS "distanceM", duration_s AS "durationS", elevation_gain_m AS "elevationGainM"
     FROM rides WHERE id = $1 AND ${UNCUT}`,
    [rideId],
  );
  if (!ride) return;
  const places = await rows<LatLng>(
    db,
    `SELECT lat, lng FROM saved_places WHERE owner_id = $1
     UNION ALL SELECT home_lat, home_lng FROM users WHERE id = $1 AND (home_lat, home_lng) IS NOT NULL`,
    [ownerId],
  );
  const rider = await row<{ secret: string }>(db, 'SELECT hiding_secret AS secret FROM users WHERE id = $1', [
    ownerId,
  ]);
  const view = publicViewOf(ride, [...ride.ends, ...places], rider!.secret);
  await rows(
    db,
    `UPDATE rides SET public_figures = $2, public_lines = $3, public_sketch = $4, place = unit_vector($5, $6)
     WHERE id = $1`,
    [rideId, view.figures, ...publicValues(view)],
  );
}

/** The public rides withdrawn when a rider saved a place or moved home: all, one rider's, or one. */
export const listUncutRides = (db: Db, only: { ownerId?: string; rideId?: string }) =>
  rows<{ rideId: string; ownerId: string }>(
    db,
    `SELECT id AS "rideId", owner_id AS "ownerId" FROM rides WHERE ${UNCUT}
     AND owner_id = coalesce($1, owner_id) AND id = coalesce($2, id)`,
    [only.ownerId, only.rideId],
  );
