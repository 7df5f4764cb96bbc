import { derivedId } from '@licol/domain/common/derivedId';
import { chunk } from 'es-toolkit/array';
import { rows, type Queryable } from '../config/db';
import { MEASURED_COLUMNS, measuredValues, type MeasuredRide } from './measuredRide';
import { publicValues } from './rideShapes';

/** So many rides wait to be stored, or fewer with so many points. */
const AT_ONCE = { rides: 2000, points: 1_000_000 };
/** pg copies a statement's values each time that they outgrow its buffer. */
const RIDES_IN_A_STATEMENT = 50;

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
  return db.query(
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
  let points = 0;

  async function send() {
    const removed = await rows<{ id: string }>(db, 'SELECT id FROM removed_rides WHERE id = ANY($1)', [
      [...batch.keys()],
    ]);
    for (const { id } of removed) batch.delete(id);
    for (const id of batch.keys()) ids.add(id);
    for (const some of chunk([...batch.values()], RIDES_IN_A_STATEMENT))
      await insertRides(db, datasetId, some);
    batch.clear();
    points = 0;
  }

  for await (const route of routes) {
    const id = derivedId('catalogue', route.key);
    batch.set(id, [id, ...publicValues({ ...route, start: route.lines[0]![0]! }), ...measuredValues(route)]);
    for (const line of route.lines) points += line.length;
    if (batch.size === AT_ONCE.rides || points > AT_ONCE.points) await send();
  }
  await send();
  await withdrawOthers(db, datasetId, [...ids]);
  return ids.size;
}
