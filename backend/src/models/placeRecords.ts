import { UNNAMED_PLACES, type Place } from '@licol/domain/places/place';
import { searchKey } from '@licol/domain/places/search';
import type { Queryable } from '../config/db';
import { createCopier } from './copy';

export type PlaceRecord = Omit<Place, 'category' | 'name' | 'unnamed' | 'source' | 'sample' | 'fetchedAt'> & {
  name: string | null;
  absorbed?: boolean;
};

const latest = (column: string) =>
  `(array_agg(record.${column} ORDER BY revision DESC) FILTER (WHERE record.${column} IS NOT NULL))[1] AS ${column}`;

const MERGE_TOUCHED = `
  INSERT INTO places
  SELECT "sourceId", category, equine, unit_vector(lat, lng), CASE WHEN category = categories[1] THEN search_key END,
    (SELECT row_to_json(listing)::text FROM (
      SELECT "sourceId", category, categories, lat, lng, address, town, phone, equine, source, sample, "fetchedAt",
        coalesce(name, concat_ws(', ', $$${JSON.stringify(UNNAMED_PLACES)}$$::jsonb ->> category, town)) AS name,
        name IS NULL AS unnamed
    ) listing)
  FROM (
    SELECT source_id AS "sourceId", array_agg(DISTINCT category ORDER BY category DESC) AS categories,
      ${['name', 'search_key', 'lat', 'lng', 'address', 'town', 'phone'].map(latest).join(', ')},
      bool_or(equine) AS equine, string_agg(DISTINCT credit, ' · ') AS source, bool_or(sample) AS sample,
      to_char(max(imported_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "fetchedAt"
    FROM place_records record JOIN datasets ON datasets.id = dataset_id
    WHERE source_id IN (SELECT source_id FROM touched_places)
    GROUP BY source_id HAVING NOT bool_or(absorbed)
  ) merged, unnest(categories) category
  ORDER BY category, floor(lat * 4), lng`;

/** Replaces what one file says, then merges again each place that it spoke of, before or now. */
export async function replacePlaces(transaction: Queryable, datasetId: number, records: PlaceRecord[]) {
  const ofDataset = `FROM place_records WHERE dataset_id = ${datasetId}`;
  await transaction.query(
    `CREATE TEMP TABLE touched_places ON COMMIT DROP AS SELECT source_id ${ofDataset}; DELETE ${ofDataset}`,
  );
  const copier = createCopier(transaction);
  for (const {
    sourceId,
    categories,
    name,
    lat,
    lng,
    address,
    town,
    phone,
    equine,
    absorbed = false,
  } of records) {
    const details = [name, name && searchKey(name), lat, lng, address, town, phone, equine, absorbed];
    for (const category of categories)
      copier.add('place_records', [datasetId, sourceId, category, ...details]);
    await copier.sendFullBatches();
  }
  await copier.finish();
  await transaction.query(
    `INSERT INTO touched_places SELECT source_id ${ofDataset};
     ANALYZE touched_places, place_records (source_id);
     DELETE FROM places WHERE source_id IN (SELECT source_id FROM touched_places);
     ${MERGE_TOUCHED};
     ANALYZE places (category, equine)`,
  );
}
