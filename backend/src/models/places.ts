import { EARTH_RADIUS_M } from '@licol/domain/common/geo';
import type { PlacesQuery } from '@licol/domain/places/queries';
import { row, type Queryable } from '../config/db';

const METRES = `${2 * EARTH_RADIUS_M}::float8 * asin(least(1, chord / 2))`;

/**
 * A page of NearbyPlace as JSON text without its brackets,
 * and whether there is more. The category and a rounded-up limit are written out,
 * so that one plan on that category's index serves every call. The radius is applied after the limit, or a search
 * with few matches would read that whole index. After the radius come the professionals who travel in from beyond it.
 */
export async function nearestPlaces(
  db: Queryable,
  { lat, lng, category, equine, radius, cursor, limit }: PlacesQuery,
) {
  const ofCategory = `SELECT listing, range_m, position <-> (SELECT unit_vector($1, $2)) AS chord FROM places
    WHERE category = '${category}' ${equine ? 'AND equine' : ''}`;
  const page = await row<{ json: string; hasMore: boolean }>(
    db,
    `SELECT cardinality(found) > $5::integer AS "hasMore", array_to_string(found[:$5], ',') AS json
     FROM (SELECT ARRAY(
       SELECT '{"distanceM":' || metres::integer::text || ',' || right(listing, -1) FROM (
         SELECT listing, ${METRES} AS metres
         FROM (${ofCategory} ORDER BY chord LIMIT ${2 ** Math.ceil(Math.log2(cursor + limit + 1))}) nearest
         WHERE ${METRES} <= $3
         UNION ALL (
           SELECT listing, ${METRES} AS metres FROM (${ofCategory} AND range_m IS NOT NULL OFFSET 0) travelling
           WHERE ${METRES} > $3 AND ${METRES} <= range_m ORDER BY metres
         )
       ) reached OFFSET $4 LIMIT $5 + 1
     ) AS found OFFSET 0) page`,
    [lat, lng, radius, cursor, limit],
  );
  return page!;
}
