import type { WorldBox } from '@licol/domain/common/mercator';
import { inTransaction, row, rows, type Db, type Queryable } from '../config/db';

const IMPORT_LOCK = 51_470;

export interface Source {
  name: string;
  /** Changes when the file does. */
  fingerprint: string;
  credit: string;
  licence: string | null;
  sample: boolean;
}

/** How many of each thing an import found, by the words that its summary uses. */
export type Counts = Record<string, number>;

export interface Dataset {
  id: number;
  revision: number;
  /** An earlier import of this name had paths or roads. */
  hadWays: boolean;
  earlierCounts: Counts;
}

/** One import at a time, each in one transaction. */
export const inImport = <Result>(db: Db, work: (transaction: Queryable) => Promise<Result>) =>
  inTransaction(db, async (transaction) => {
    // Where PostgreSQL has LZ4, it stores a ride's line several times faster.
    await transaction.query(
      `SELECT pg_advisory_xact_lock(${IMPORT_LOCK}); SET LOCAL work_mem = '64MB';
       SELECT set_config(name, 'lz4', true) FROM pg_settings WHERE name = 'default_toast_compression' AND 'lz4' = ANY(enumvals)`,
    );
    return work(transaction);
  });

export async function reviseDataset(db: Queryable, { name, fingerprint, credit, licence, sample }: Source) {
  const dataset = await row<Dataset>(
    db,
    `INSERT INTO datasets (name, fingerprint, credit, licence, sample) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (name) DO UPDATE SET (fingerprint, credit, licence, sample, revision, imported_at)
       = ($2, $3, $4, $5, excluded.revision, now())
     RETURNING id, revision, bounds IS NOT NULL AS "hadWays", counts AS "earlierCounts"`,
    [name, fingerprint, credit, licence, sample],
  );
  return dataset!;
}

export const saveCounts = (db: Queryable, id: number, counts: Counts) =>
  rows(db, 'UPDATE datasets SET counts = $2 WHERE id = $1', [id, counts]);

export const deleteDataset = (db: Queryable, id: number) =>
  rows(db, 'DELETE FROM datasets WHERE id = $1', [id]);

export const listDatasets = (db: Queryable) =>
  rows<Source & { id: number; revision: number; dataDate: string | null; bounds: WorldBox | null }>(
    db,
    `SELECT id, revision, name, fingerprint, credit, licence, sample, data_date AS "dataDate",
       CASE WHEN bounds IS NOT NULL THEN json_build_object(
         'minX', (bounds[1])[0], 'minY', (bounds[1])[1], 'maxX', (bounds[0])[0], 'maxY', (bounds[0])[1]
       ) END AS bounds
     FROM datasets ORDER BY name`,
  );
