import { derivedId } from '@licol/domain/common/derivedId';
import { rows, type Queryable } from '../config/db';
import { findRemoval, MEASURED_COLUMNS, measuredValues, type MeasuredRide } from './rides';
import { publicValues } from './rideShapes';

export interface CatalogueRoute extends MeasuredRide {
  /** The same from one import to the next, so that a route keeps its likes and comments. */
  key: string;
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
       ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values}) WHERE known.owner_id IS NULL`,
      [id, datasetId, ...publicValues({ ...route, start: route.lines[0]![0]! }), ...measuredValues(route)],
    );
  }
  await rows(db, 'DELETE FROM rides WHERE dataset_id = $1 AND id NOT IN (SELECT unnest($2::uuid[]))', [
    datasetId,
    [...ids],
  ]);
  return ids.size;
}
