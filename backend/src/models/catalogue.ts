import { derivedId } from '@licol/domain/common/derivedId';
import { rows, type Queryable } from '../config/db';
import { findRemoval, MEASURED_COLUMNS, measuredValues, type MeasuredRide } from './rides';
import { publicValues } from './rideShapes';

export interface CatalogueRoute extends MeasuredRide {
  /** The same from one import to the next, so that a route keeps its likes and comments. */
  key: string;
}

/** A route that riders have liked or commented on is hidden and not deleted, since it may come back. */
async function withdrawOthers(db: Queryable, datasetId: number, keptIds: string[]) {
  const others = 'dataset_id = $1 AND id NOT IN (SELECT unnest($2::uuid[]))';
  await rows(db, `DELETE FROM rides WHERE ${others} AND like_count + comment_count = 0`, [
    datasetId,
    keptIds,
  ]);
  await rows(db, `UPDATE rides SET visibility = 'private', dataset_id = NULL, place = NULL WHERE ${others}`, [
    datasetId,
    keptIds,
  ]);
}

/** Makes a dataset's rides match its routes, and returns how many there are. */
export async function replaceCatalogue(
  db: Queryable,
  datasetId: number,
  routes: Iterable<CatalogueRoute> | AsyncIterable<CatalogueRoute>,
): Promise<number> {
  const columns = `dataset_id, public_lines, public_sketch, place, ${MEASURED_COLUMNS}`;
  const values = '$2, $3, $4, unit_vector($5, $6), $7, $8, $9, $10, $11, $12, $13';
  const ids = new Set<string>();
  for await (const route of routes) {
    const id = derivedId('catalogue', route.key);
    if (await findRemoval(db, id)) continue;
    ids.add(id);
    await rows(
      db,
      `INSERT INTO rides AS known (id, visibility, ${columns}) VALUES ($1, 'public', ${values})
       ON CONFLICT (id) DO UPDATE SET visibility = 'public', (${columns}) = (${values}) WHERE known.owner_id IS NULL`,
      [id, datasetId, ...publicValues({ ...route, start: route.lines[0]![0]! }), ...measuredValues(route)],
    );
  }
  await withdrawOthers(db, datasetId, [...ids]);
  return ids.size;
}
