import { MAX_DELETED_IDS, type Ride } from '@licol/domain/rides/ride';
import type { RideSource } from '@licol/domain/rides/track';
import type { Statement } from '../../device/storage';
import type { Core } from '../core';

const RIDES_KEY = 'rides.own';
const DELETED_KEY = 'rides.deleted';

/** The rider's own rides as the server last told them, without their tracks, and those that were deleted. */
export interface OwnRides {
  confirmed: Ride[];
  deletedIds: string[];
}

export type OwnRideStorage = ReturnType<typeof createOwnRideStorage>;

/** Enough of the rider's rides to give them back to a server that has lost them. */
export function createOwnRideStorage({
  devices: { database },
  saved,
  ownerKey,
}: Pick<Core, 'devices' | 'saved' | 'ownerKey'>) {
  return {
    read: async (): Promise<OwnRides> => ({
      confirmed: (await saved.read<Ride[]>(RIDES_KEY)) ?? [],
      deletedIds: (await saved.read<string[]>(DELETED_KEY)) ?? [],
    }),

    /** What to store, and to show, once `confirmed` is the list and the rides in `goneIds` have left it. */
    change(before: OwnRides, confirmed: Ride[], goneIds: string[]) {
      const deletedIds = [...before.deletedIds, ...goneIds].slice(-MAX_DELETED_IDS);
      const statements = [saved.statement(RIDES_KEY, confirmed)];
      if (goneIds.length > 0)
        statements.push(saved.statement(DELETED_KEY, deletedIds), [
          'DELETE FROM ride_sources WHERE account_id = ? AND ride_id IN (SELECT value FROM json_each(?))',
          ownerKey,
          JSON.stringify(goneIds),
        ]);
      return { statements, own: { confirmed, deletedIds } };
    },

    keepSource: (rideId: string, source: RideSource): Statement => [
      'INSERT OR REPLACE INTO ride_sources VALUES (?, ?, ?)',
      ownerKey,
      rideId,
      JSON.stringify(source),
    ],

    async sourceOf(rideId: string) {
      const [kept] = await database.read<{ source: string }>(
        'SELECT source FROM ride_sources WHERE account_id = ? AND ride_id = ?',
        ownerKey,
        rideId,
      );
      return kept && (JSON.parse(kept.source) as RideSource);
    },

    async idsWithSource() {
      const kept = await database.read<{ id: string }>(
        'SELECT ride_id AS id FROM ride_sources WHERE account_id = ?',
        ownerKey,
      );
      return new Set(kept.map(({ id }) => id));
    },
  };
}
