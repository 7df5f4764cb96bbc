import { derivedId } from '@licol/domain/common/derivedId';
import { rows, type Queryable } from '../config/db';
import { MEASURED_COLUMNS, measuredValues, type MeasuredRide } from './measuredRide';
import { publicValues } from './rideShapes';

const RIDES_AT_ONCE = 50;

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

const COLUMNS = `visibility, dataset_id, public_lines, public_sketch, place, ${MEASURED_COLUMNS}`;

/** Each ride is its id, its `publicValues` and its `measuredValues`. */
function insertRides(db: Queryable, datasetId: number, rides: unknown[][]) {
  let parameter = 1;
  const tuples = rides.map((values) => {
    const [id, lines, sketch, lat, lng, ...measured] = values.map(() => `$${++parameter}`);
    return `(${id}, 'public', $1, ${lines}, ${sketch}, unit_vector(${lat}, ${lng}), ${measured})`;
  });
  return rows(
    db,
    `INSERT INTO rides AS known (id, ${COLUMNS}) VALUES ${tuples}
     ON CONFLICT (id) DO UPDATE SET (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')}) WHERE known.owner_id IS NULL`,
    [datasetId, ...rides.flat()],
  );
}

/** Makes a dataset's rides match its routes, and returns how many there are. */
export async function replaceCatalogue(
  db: Queryable,
  datasetId: number,
  routes: Iterable<CatalogueRoute> | AsyncIterable<CatalogueRoute>,
): Promise<number> {
  const ids = new Set<string>();
  const batch = new Map<string, unknown[]>();
  let underWay: Promise<unknown> = Promise.resolve();

  /** PostgreSQL stores one batch while the next is measured. */
  async function send() {
    await underWay;
    const removed = await rows<{ id: string }>(db, 'SELECT id FROM removed_rides WHERE id = ANY($1)', [
      [...batch.keys()],
    ]);
    for (const { id } of removed) batch.delete(id);
    for (const id of batch.keys()) ids.add(id);
    if (batch.size > 0) underWay = insertRides(db, datasetId, [...batch.values()]);
    // Its failure is thrown by the next call.
    underWay.catch(() => {});
    batch.clear();
  }

  for await (const route of routes) {
    const id = derivedId('catalogue', route.key);
    batch.set(id, [id, ...publicValues({ ...route, start: route.lines[0]![0]! }), ...measuredValues(route)]);
    if (batch.size === RIDES_AT_ONCE) await send();
  }
  await send();
  await underWay;
  await withdrawOthers(db, datasetId, [...ids]);
  return ids.size;
}
