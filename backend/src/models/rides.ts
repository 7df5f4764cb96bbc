import { toInstant } from '@licol/domain/common/time';
import type { Activity, Measures } from '@licol/domain/rides/figures';
import type { RideDetails } from '@licol/domain/rides/ride';
import { row, type Queryable } from '../config/db';
import { found, notFound } from '../utils/httpError';
import { refuseOthers, type AccountWrite } from './recordChanges';
import { cutRide, shapeValues } from './rideShapes';

/** A ride or a catalogue route, measured and ready to store. */
export interface MeasuredRide extends Measures, Pick<RideDetails, 'title' | 'description'> {
  activity: Activity;
}

export const MEASURED_COLUMNS =
  'title, description, activity, distance_m, duration_s, duration_estimated, elevation_gain_m';

export const measuredValues = (ride: MeasuredRide) => [
  ...[ride.title, ride.description, ride.activity],
  ...[ride.distanceM, ride.durationS, ride.durationEstimated, ride.elevationGainM],
];

export const findRemoval = (db: Queryable, id: string) =>
  row<{ ownerId: string | null }>(db, 'SELECT owner_id AS "ownerId" FROM removed_rides WHERE id = $1', [id]);

export const findDetails = ({ db, ownerId }: AccountWrite, id: string) =>
  row<RideDetails>(
    db,
    'SELECT title, description, visibility, horse_id AS "horseId" FROM rides WHERE id = $1 AND owner_id = $2',
    [id, ownerId],
  );

/** A horse that is gone is left out. A route ridden with a horse is a horse route. */
export async function saveDetails(write: AccountWrite, id: string, details: RideDetails) {
  await refuseOthers(write, 'horses', [details.horseId]);
  await row(
    write.db,
    `WITH horse AS (SELECT id FROM horses WHERE id = $6 AND owner_id = $2)
     UPDATE rides SET title = $3, description = $4, visibility = $5, place = CASE WHEN $5 = 'public' THEN place END,
       horse_id = (SELECT id FROM horse), activity = coalesce((SELECT 'horse' FROM horse), activity)
     WHERE id = $1 AND owner_id = $2`,
    [id, write.ownerId, details.title, details.description, details.visibility, details.horseId],
  );
  await cutRide(write, id);
}

export async function saveRide(write: AccountWrite, id: string, ride: MeasuredRide & RideDetails) {
  if (await findRemoval(write.db, id)) throw notFound();
  const { lines, ends } = ride;
  const start = lines[0]![0]!;
  const startedAt = start.at ? toInstant(start.at) : null;
  const columns = `visibility, place, started_at, ends, lines, sketch, ${MEASURED_COLUMNS}`;
  const values = `'private', NULL, coalesce($3, now()), $4, $5, $6, $7, $8, $9, $10, $11, $12, $13`;
  const saved = await row(
    write.db,
    `INSERT INTO rides AS known (id, owner_id, ${columns}) VALUES ($1, $2, ${values})
     ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values}) WHERE known.owner_id = $2 RETURNING 1`,
    [
      id,
      write.ownerId,
      startedAt,
      JSON.stringify(ends),
      ...shapeValues({ lines, start }),
      ...measuredValues(ride),
    ],
  );
  found(saved);
  await saveDetails(write, id, ride);
}

export const removeAnyRide = (db: Queryable, id: string) =>
  row(
    db,
    `WITH removed AS (DELETE FROM rides WHERE id = $1 RETURNING id, owner_id)
     INSERT INTO removed_rides SELECT * FROM removed ON CONFLICT (id) DO UPDATE SET id = $1 RETURNING 1`,
    [id],
  );

/** Can be repeated. */
export async function deleteRide(write: AccountWrite, id: string) {
  if (await findDetails(write, id)) await removeAnyRide(write.db, id);
  else if ((await findRemoval(write.db, id))?.ownerId !== write.ownerId) throw notFound();
}
