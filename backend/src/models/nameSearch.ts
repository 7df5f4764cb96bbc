import type { LatLng } from '@licol/domain/common/geo';
import type { Place } from '@licol/domain/places/place';
import type { LocalityKind } from '@licol/domain/places/search';
import { rows, type Queryable } from '../config/db';

const CANDIDATES = 200;

export interface Locality extends LatLng {
  nodeId: number;
  kind: LocalityKind;
  name: string;
}

// A search key holds no punctuation, so its words need no escaping.
const values = (key: string, { lat, lng }: LatLng) => [
  key.replace(/\S+/g, "'$&':*").replaceAll(' ', '&'),
  key,
  lat,
  lng,
];

const bestMatches = (position: string) =>
  `WHERE search_words(search_key) @@ $1::tsquery
   ORDER BY search_key <> $2, ${position} <-> (SELECT unit_vector($3, $4)) LIMIT ${CANDIDATES}`;

export const localitiesNamed = (db: Queryable, key: string, near: LatLng) =>
  rows<Locality>(
    db,
    `SELECT node_id AS "nodeId", kind, name, lat, lng FROM localities ${bestMatches('unit_vector(lat, lng)')}`,
    values(key, near),
  );

export async function placesNamed(db: Queryable, key: string, near: LatLng): Promise<Place[]> {
  const found = await rows<{ listing: string }>(
    db,
    `SELECT listing FROM places ${bestMatches('position')}`,
    values(key, near),
  );
  return found.map(({ listing }) => JSON.parse(listing) as Place);
}
