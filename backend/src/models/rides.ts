import { bilingual } from '@licol/domain/common/language';
import { toInstant } from '@licol/domain/common/time';
import { MAX_RIDES, type RideDetails } from '@licol/domain/rides/ride';
import type { Line, RideSource } from '@licol/domain/rides/track';
import { row, type Queryable } from '../config/db';
import { found, HttpError, notFound } from '../utils/httpError';
import { hasHeld } from './memberFeeds';
import { MEASURED_COLUMNS, measuredValues, type MeasuredRide } from './measuredRide';
import { refuseOthers, type AccountWrite } from './recordChanges';
import { cutRide, shapeValues } from './rideShapes';

const TOO_MANY_RIDES = bilingual(
  'An account holds at most 10,000 rides. Delete some to add more.',
  'Un compte contient 10\u00a0000 balades au plus. Supprimez-en pour en ajouter.',
);

export const findRemoval = (db: Queryable, id: string) =>
  row<{ ownerId: string | null }>(db, 'SELECT owner_id AS "ownerId" FROM removed_rides WHERE id = $1', [id]);

export const findDetails = ({ db, ownerId }: AccountWrite, id: string) =>
  row<RideDetails>(
    db,
    'SELECT title, description, visibility, horse_id AS "horseId" FROM rides WHERE id = $1 AND owner_id = $2',
    [id, ownerId],
  );

/** A horse that is gone, or no longer shared, is left out. A route ridden with a horse is a horse route. */
export async function saveDetails(write: AccountWrite, id: string, details: RideDetails) {
  if (details.horseId && !(await hasHeld(write.db, write.ownerId, details.horseId)))
    await refuseOthers(write, 'horses', [details.horseId]);
  await row(
    write.db,
    `WITH horse AS (SELECT id FROM horses WHERE id = $6
       AND (owner_id = $2 OR id IN (SELECT horse_id FROM horse_members WHERE user_id = $2)))
     UPDATE rides SET title = $3, description = $4, visibility = $5, place = CASE WHEN $5 = 'public' THEN place END,
       horse_id = (SELECT id FROM horse), activity = coalesce((SELECT 'horse' FROM horse), activity)
     WHERE id = $1 AND owner_id = $2`,
    [id, write.ownerId, details.title, details.description, details.visibility, details.horseId],
  );
  await cutRide(write, id);
}

export async function saveRide(
  write: AccountWrite,
  id: string,
  ride: MeasuredRide & RideDetails & { source: RideSource },
) {
  if (await findRemoval(write.db, id)) throw notFound();
  const atLimit = 'SELECT 1 FROM rides WHERE owner_id = $1 AND id <> $2 OFFSET $3 LIMIT 1';
  if (await row(write.db, atLimit, [write.ownerId, id, MAX_RIDES - 1]))
    throw new HttpError(409, 'limit_reached', TOO_MANY_RIDES);
  const { lines, ends, source, startedAt } = ride;
  const columns = `visibility, place, started_at, ends, source, lines, sketch, ${MEASURED_COLUMNS}`;
  const values = `'private', NULL, coalesce($3, now()), $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14`;
  const saved = await row(
    write.db,
    `INSERT INTO rides AS known (id, owner_id, ${columns}) VALUES ($1, $2, ${values})
     ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values}) WHERE known.owner_id = $2 RETURNING 1`,
    [
      id,
      write.ownerId,
      startedAt ? toInstant(startedAt) : null,
      JSON.stringify(ends),
      JSON.stringify(source),
      ...shapeValues({ lines, start: lines[0]![0]! }),
      ...measuredValues(ride),
    ],
  );
  found(saved);
  await saveDetails(write, id, ride);
}

/** What one of the rider's own rides was made from or, where that was not kept, its line. */
export async function findSource(db: Queryable, ownerId: string | null, id: string) {
  const ride = await row<{ source: RideSource | null; lines: Line[] }>(
    db,
    'SELECT source, CASE WHEN source IS NULL THEN lines END AS lines FROM rides WHERE id = $1 AND owner_id = $2',
    [id, ownerId],
  );
  return ride && (ride.source ?? { segments: ride.lines, waypoints: [] });
}

/** The stored, compressed sizes of a ride's line and of its source, found without reading either. */
export const findStoredBytes = (db: Queryable, id: string) =>
  row<{ lines: number; source: number }>(
    db,
    `SELECT coalesce(pg_column_size(lines), pg_column_size(public_lines), 0) AS lines,
       coalesce(pg_column_size(source), pg_column_size(lines), pg_column_size(public_lines), 0) AS source
     FROM rides WHERE id = $1`,
    [id],
  );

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
