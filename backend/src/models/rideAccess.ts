import type { Ride } from '@licol/domain/rides/ride';
import { inTransaction, row, type Db, type Queryable } from '../config/db';
import { found } from '../utils/httpError';

// In these fragments, `$1` is the viewer, or null for a guest.

/** A block hides each of the two riders from the other. */
export const notBlocked = (riderId: string) => `(${riderId} = ANY(ARRAY(
  SELECT blocked_id FROM blocks WHERE user_id = $1 UNION ALL SELECT user_id FROM blocks WHERE blocked_id = $1
))) IS NOT TRUE`;

/** The one rule for who may see a ride, and with it its photos, likes and comments. */
export const MAY_SEE_RIDE = `(ride.owner_id = $1 OR ride.visibility = 'public' AND ${notBlocked('ride.owner_id')})`;

export const requireRide = async (db: Queryable, viewerId: string | null, rideId: string, lock = '') =>
  found(
    await row<Pick<Ride, 'ownerId'>>(
      db,
      `SELECT owner_id AS "ownerId" FROM rides AS ride WHERE id = $2 AND ${MAY_SEE_RIDE} ${lock}`,
      [viewerId, rideId],
    ),
  );

/** A transaction on a ride that the rider may see, which cannot be hidden or deleted meanwhile. */
export interface RideWrite {
  db: Queryable;
  userId: string;
  rideId: string;
  ownerId: string | null;
}

export const writeOnRide = <Result>(
  db: Db,
  userId: string,
  rideId: string,
  work: (write: RideWrite) => Promise<Result>,
) =>
  inTransaction(db, async (transaction) => {
    // The rider before the ride, in the order that deleting an account locks them.
    found(await row(transaction, 'SELECT 1 FROM users WHERE id = $1 FOR KEY SHARE', [userId]));
    const { ownerId } = await requireRide(transaction, userId, rideId, 'FOR NO KEY UPDATE');
    return work({ db: transaction, userId, rideId, ownerId });
  });
