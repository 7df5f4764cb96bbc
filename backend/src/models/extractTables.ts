import type { WorldBox } from '@licol/domain/common/mercator';
import { searchKey } from '@licol/domain/places/search';
import { zip } from 'es-toolkit/array';
import { retry } from 'es-toolkit/function';
import { rows, type Queryable } from '../config/db';
import { boundsOf, boxText, decodeShapes, encodeShapes, type Shape } from '../utils/shapes';
import { createCopier } from './copy';
import type { Dataset } from './datasets';
import type { Locality } from './nameSearch';
import type { Way } from './ways';

const TABLES = ['map_features', 'ways', 'localities'];
const LOCK_NOT_AVAILABLE = '55P03';

/** A row of map_features. */
export interface Pack {
  level: number;
  minZoom: number;
  kind: string;
  name: string | null;
  bounds: WorldBox;
  geometry: Uint8Array;
}

/** New tables for one extract, which the server does not see until they are attached and committed. */
export async function createExtractTables(
  transaction: Queryable,
  { id, revision }: Dataset,
  dataDate: string | null,
) {
  for (const table of TABLES) {
    await transaction.query(
      `CREATE TABLE ${table}_${revision} (LIKE ${table} INCLUDING STORAGE, CHECK (revision = ${revision}))`,
    );
  }
  await transaction.query('CREATE TEMP TABLE unsorted_ways (LIKE ways INCLUDING STORAGE) ON COMMIT DROP');
  await rows(transaction, 'UPDATE datasets SET data_date = $2 WHERE id = $1', [id, dataDate]);
  const { add, sendFullBatches, finish } = createCopier(transaction);

  return {
    sendFullBatches,

    addPack: ({ level, minZoom, kind, name, bounds, geometry }: Pack) =>
      add(`map_features_${revision}`, [revision, level, minZoom, kind, name, boxText(bounds), geometry]),

    addWay({ id, isPath, facts, line, obstacles }: Way) {
      const bounds = boxText(boundsOf([line]));
      const details = [JSON.stringify(facts), obstacles.length > 0 ? JSON.stringify(obstacles) : null];
      add('unsorted_ways', [revision, dataDate, id, isPath, bounds, ...details, encodeShapes([line])]);
    },

    addLocality: ({ nodeId, kind, name, lat, lng }: Locality) =>
      add(`localities_${revision}`, [revision, nodeId, kind, name, searchKey(name), lat, lng]),

    /** After this, `importedLines` finds the ways. */
    async finish() {
      await finish();
      await transaction.query('CREATE UNIQUE INDEX ON unsorted_ways (way_id)');
    },

    /** Neighbouring ways are stored together, so that a search reads few pages. Attaching builds the indexes. */
    attach: () =>
      transaction.query(
        `INSERT INTO ways_${revision} SELECT * FROM unsorted_ways ORDER BY floor((bounds[0])[1] * 16384), (bounds[0])[0];
         ${TABLES.map((table) => `ALTER TABLE ${table} ATTACH PARTITION ${table}_${revision} FOR VALUES IN (${revision});`).join('')}
         UPDATE datasets SET bounds = (
           SELECT box(point(min((bounds[1])[0]), min((bounds[1])[1])), point(max((bounds[0])[0]), max((bounds[0])[1])))
           FROM ways_${revision}
         ) WHERE id = ${id}`,
      ),
  };
}

/** Those of these ways that the extract being imported holds, each with its line. */
export async function importedLines(transaction: Queryable, wayIds: number[]): Promise<[number, Shape][]> {
  const [found] = await rows<{ ids: number[]; geometry: Buffer | null }>(
    transaction,
    `SELECT json_agg(id) AS ids, string_agg(geometry, '') AS geometry
     FROM unnest($1::bigint[]) id, LATERAL (SELECT geometry FROM unsorted_ways WHERE way_id = id LIMIT 1) way`,
    [wayIds],
  );
  return found?.geometry ? zip(found.ids, decodeShapes(found.geometry)) : [];
}

/**
 * Readers wait from here to the commit, so this is an import's last step. They also queue behind it while it waits,
 * for a backup perhaps, so it gives up its place quickly and tries again.
 */
export async function dropReplacedTables(transaction: Queryable): Promise<void> {
  const replaced = await rows<{ name: string }>(
    transaction,
    `SELECT inhrelid::regclass::text AS name FROM pg_inherits
     WHERE inhparent = ANY($1::regclass[])
       AND substring(inhrelid::regclass::text FROM '\\d+$')::integer NOT IN (SELECT revision FROM datasets)`,
    [TABLES],
  );
  if (replaced.length === 0) return;
  await transaction.query(`SET LOCAL lock_timeout = '300ms'; SAVEPOINT swap`);
  await retry(() => transaction.query(`ROLLBACK TO swap; DROP TABLE ${replaced.map(({ name }) => name)}`), {
    delay: 1000,
    shouldRetry: (error) => (error as { code?: string }).code === LOCK_NOT_AVAILABLE,
  });
}
