import type { LatLng } from '@licol/domain/common/geo';
import type { Place } from '@licol/domain/places/place';
import { unspaced, type LocalityKind } from '@licol/domain/places/search';
import { rows, type Queryable } from '../config/db';

const CANDIDATES = 200;

export interface Locality extends LatLng {
  nodeId: number;
  kind: LocalityKind;
  name: string;
}

/** As many as `search_words` keeps. The index finds candidates, and `matchesSearch` has the last word. */
const INDEXED_CHARACTERS = 16;

// A search key holds no punctuation, so its words need no escaping.
const startingWith = (word: string) => `'${[...word].slice(0, INDEXED_CHARACTERS).join('')}':*`;

const values = (key: string, { lat, lng }: LatLng) => [
  `${key.split(' ').map(startingWith).join('&')}|${startingWith(unspaced(key))}`,
  unspaced(key),
  lat,
  lng,
];

const bestMatches = (position: string) =>
  `WHERE search_words(search_key) @@ $1::tsquery
   ORDER BY replace(search_key, ' ', '') <> $2, ${position} <-> (SELECT unit_vector($3, $4)) LIMIT ${CANDIDATES}`;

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
