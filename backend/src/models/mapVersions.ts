import type { WorldBox } from '@licol/domain/common/mercator';
import { row, rows, type Queryable } from '../config/db';
import { boxText } from '../utils/shapes';

export interface VersionedBox extends WorldBox {
  /** Differs after each import, also from one database to another. */
  version: string;
}

/** Where each extract and each file of heights lies. */
export const importedBoxes = (db: Queryable) =>
  rows<VersionedBox>(
    db,
    `SELECT concat(revision, ' ', imported_at) AS version,
       (box[1])[0] AS "minX", (box[1])[1] AS "minY", (box[0])[0] AS "maxX", (box[0])[1] AS "maxY"
     FROM datasets LEFT JOIN terrain_sources ON dataset_id = id, coalesce(datasets.bounds, terrain_sources.bounds) box
     WHERE box IS NOT NULL ORDER BY revision`,
  );

/** Changes with any import or removal. */
export async function mapDataVersion(db: Queryable): Promise<string> {
  const sql = `SELECT concat(sum(revision), ' ', max(imported_at)) AS version FROM datasets`;
  return (await row<{ version: string }>(db, sql))!.version;
}

export const touchesExtract = async (db: Queryable, box: WorldBox) =>
  (await rows(db, 'SELECT FROM datasets WHERE bounds && $1::box LIMIT 1', [boxText(box)])).length > 0;
