import { searchKey } from '@licol/domain/places/search';
import type { Queryable } from '../config/db';
import { entryOfDecision, mergeEntries, type Decision, type SourcedEntry } from '../places/mergeEntries';

const latest = (column: string) =>
  `(array_agg(record.${column} ORDER BY revision DESC) FILTER (WHERE record.${column} IS NOT NULL))[1]`;

/** These ids, those in and around these cells, and all that are listed with any of them. */
const CONCERNED = `
  WITH cells AS (
    SELECT DISTINCT cell + north + east AS cell
    FROM unnest($2::integer[]) cell, unnest(ARRAY[-10000, 0, 10000]) north, unnest(ARRAY[-1, 0, 1]) east
  ), near AS (
    SELECT source_id FROM place_records WHERE place_cell(lat, lng) = ANY(ARRAY(TABLE cells))
    UNION SELECT source_id FROM place_decisions WHERE cell IN (TABLE cells)
    UNION SELECT unnest($1::text[])
  ), listed AS (SELECT coalesce(place_id, source_id) AS id FROM near LEFT JOIN place_aliases USING (source_id))
  TABLE listed UNION SELECT source_id FROM place_aliases WHERE place_id IN (TABLE listed)`;

/** In order of trust: mappers and lists have seen a place, where the business register has its legal address. */
const ENTRIES = `
  SELECT source_id AS "sourceId", json_agg(DISTINCT category) AS categories,
    ${['name', 'lat', 'lng', 'address', 'town', 'phone'].map((column) => `${latest(column)} AS ${column}`)},
    ${latest('town_only')} AS "townOnly", bool_or(equine) AS equine, json_agg(DISTINCT credit) AS credits,
    bool_or(sample) AS sample, to_char(max(imported_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "fetchedAt"
  FROM place_records record JOIN datasets ON datasets.id = dataset_id
  WHERE source_id = ANY($1) GROUP BY source_id HAVING NOT bool_or(absorbed)
  ORDER BY source_id LIKE 'sirene/%', source_id`;

const DECISIONS = `SELECT kind, entry, changes, decided_at AS "decidedAt" FROM place_decisions
  WHERE source_id = ANY($1) ORDER BY decided_at`;

/** Lists these entries again, with their neighbours. `cells` are those where they lie, or lay. */
export async function mergeAround(transaction: Queryable, sourceIds: string[], cells: number[]) {
  // Not prepared, since the best plan depends on how many ids there are.
  const select = async <Row>(text: string, ...values: unknown[]) =>
    (await transaction.query(text, values)).rows as Row[];
  const concerned = (await select<{ id: string }>(CONCERNED, sourceIds, cells)).map(({ id }) => id);
  const places = mergeEntries([
    ...(await select<SourcedEntry>(ENTRIES, concerned)),
    ...(await select<Decision & { decidedAt: string }>(DECISIONS, concerned)).map(entryOfDecision),
  ]);

  await select(
    'WITH unlisted AS (DELETE FROM places WHERE source_id = ANY($1)) DELETE FROM place_aliases WHERE source_id = ANY($1)',
    concerned,
  );
  await select(
    'INSERT INTO place_aliases SELECT value ->> 0, value ->> 1 FROM json_array_elements($1)',
    JSON.stringify(places.flatMap(({ ids: [placeId, ...others] }) => others.map((id) => [id, placeId]))),
  );
  const listed = places.flatMap(({ listings }) =>
    listings.map((listing, index) => {
      const { sourceId: id, category, equine, lat, lng, rangeKm: km, unnamed, name } = listing;
      return {
        id,
        category,
        equine,
        lat,
        lng,
        km,
        listing,
        key: unnamed || index > 0 ? null : searchKey(name),
      };
    }),
  );
  await select(
    `INSERT INTO places SELECT id, category, equine, unit_vector(lat, lng), key, listing, km * 1000
     FROM json_to_recordset($1)
       AS listed (id text, category text, equine boolean, lat float8, lng float8, km integer, key text, listing json)
     ORDER BY category, floor(lat * 4), lng`,
    JSON.stringify(listed),
  );
}
