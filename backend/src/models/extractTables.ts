import type { WorldBox } from '@licol/domain/common/mercator';
import { searchKey } from '@licol/domain/places/search';
import { zip } from 'es-toolkit/array';
import { rows, type Queryable } from '../config/db';
import { boundsOf, decodeShapes, encodeShapes, type Shape } from '../utils/shapes';
import { createCopier } from './copy';
import type { Dataset } from './datasets';
import type { Locality } from './nameSearch';
import { EXTRACT_TABLES } from './replacedTables';
import type { Way } from './ways';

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
  for (const table of EXTRACT_TABLES) {
    await transaction.query(
      `CREATE TABLE ${table}_${revision} (LIKE ${table} INCLUDING STORAGE, CHECK (revision = ${revision}))`,
    );
  }
  await transaction.query('CREATE TEMP TABLE unsorted_ways (LIKE ways INCLUDING STORAGE) ON COMMIT DROP');
  await rows(transaction, 'UPDATE datasets SET data_date = $2 WHERE id = $1', [id, dataDate]);
  const [features, localities] = [`map_features_${revision}`, `localities_${revision}`];
  const { add, sendFullBatches, finish } = await createCopier(
    transaction,
    features,
    'unsorted_ways',
    localities,
  );
  /** Attaching a table builds its indexes. */
  const attaching = (table: string) =>
    `ALTER TABLE ${table} ATTACH PARTITION ${table}_${revision} FOR VALUES IN (${revision})`;

  return {
    sendFullBatches,

    addPack: ({ level, minZoom, kind, name, bounds, geometry }: Pack) =>
      add(features, [revision, level, minZoom, kind, name, bounds, geometry]),

    addWay({ id, isPath, facts, line, obstacles }: Way) {
      const bounds = boundsOf([line]);
      const details = [JSON.stringify(facts), obstacles.length > 0 ? JSON.stringify(obstacles) : null];
      add('unsorted_ways', [revision, dataDate, id, isPath, bounds, ...details, encodeShapes([line])]);
    },

    addLocality: ({ nodeId, kind, name, lat, lng }: Locality) =>
      add(localities, [revision, nodeId, kind, name, searchKey(name), lat, lng]),

    /** After this, `importedLines` finds the ways. */
    async finishWays() {
      await finish();
      await transaction.query('CREATE UNIQUE INDEX ON unsorted_ways (way_id)');
    },

    /** Neighbouring ways are stored together, so that a search reads few pages. */
    attachWays: () =>
      transaction.query(
        `INSERT INTO ways_${revision} SELECT * FROM unsorted_ways ORDER BY floor((bounds[0])[1] * 16384), (bounds[0])[0];
         ${attaching('ways')};
         UPDATE datasets SET bounds = (
           SELECT box(point(min((bounds[1])[0]), min((bounds[1])[1])), point(max((bounds[0])[0]), max((bounds[0])[1])))
           FROM ways_${revision}
         ) WHERE id = ${id}`,
      ),

    async attachMap() {
      await finish();
      await transaction.query(`${attaching('map_features')}; ${attaching('localities')}`);
    },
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
