import { haversineM, type LatLng } from '@licol/domain/common/geo';
import type { Place } from '@licol/domain/places/place';
import type { SearchQuery } from '@licol/domain/places/queries';
import {
  areaCodeIn,
  LOCALITY_KINDS,
  matchesSearch,
  searchKey,
  unspaced,
  withoutAreaCodes,
  type SearchResult,
} from '@licol/domain/places/search';
import { maxBy, once, sortBy, uniqBy, uniqWith } from 'es-toolkit';
import type { Queryable } from '../config/db';
import { localitiesNamed, placesNamed, type Locality } from '../models/nameSearch';
import { townFinder } from './nearestTown';
import { communesOf } from './postcodes';
import { worldTowns } from './worldTowns';

const MIDDLE_OF_FRANCE = { lat: 46.6, lng: 2.4 };
const USUAL_POPULATION = { city: 100_000, town: 5000, village: 400, hamlet: 20, place: 100 };
const LANDMARK_POPULATION = 15_000;
const LANDMARK_WITHIN_M = 80_000;
const SAME_TOWN_WITHIN_M = 3000;
/** More than size and distance can make up for. */
const OUTSIDE_AREA_RANK = 20;

interface Match extends Pick<SearchResult, 'id' | 'kind' | 'name' | 'lat' | 'lng' | 'place'> {
  key: string;
  population?: number;
  country?: string;
  communeCode?: string;
}

const searchableTowns = once(() =>
  worldTowns().map(
    ({ cityId, name, lat, lng, population, country, communeCode }): Match & { letters: string } => {
      const kind = LOCALITY_KINDS.find((size) => population >= USUAL_POPULATION[size]) ?? 'village';
      const key = searchKey(name);
      const id = `geonames/${cityId}`;
      return { id, kind, name, key, letters: unspaced(key), lat, lng, population, country, communeCode };
    },
  ),
);

const nearestLandmark = townFinder(() =>
  worldTowns().filter((town) => town.population >= LANDMARK_POPULATION),
);

const localityMatch = ({ nodeId, ...locality }: Locality): Match => ({
  ...locality,
  id: `node/${nodeId}`,
  key: searchKey(locality.name),
});

const placeMatch = (place: Place): Match => ({
  ...place,
  id: place.sourceId,
  kind: 'place',
  key: searchKey(place.name),
  place,
});

async function findMatches(db: Queryable, key: string, from: LatLng): Promise<Match[]> {
  const [localities, places] = await Promise.all([
    localitiesNamed(db, key, from),
    placesNamed(db, key, from),
  ]);
  const longestWord = maxBy(key.split(' '), (word) => word.length)!;
  return [
    ...searchableTowns().filter((town) => town.letters.includes(longestWord)),
    ...localities.map(localityMatch),
    ...places.map(placeMatch),
  ].filter((match) => matchesSearch(match.key, key));
}

/** Lower is better. A town's whole name beats the start of one, unless the other is hundreds of times larger or nearer. */
function rank(match: Match, key: string, from: LatLng): number {
  const [name, typed] = [unspaced(match.key), unspaced(key)];
  const misfit = name === typed && !match.place ? 0 : name.startsWith(typed) ? 3 : 4;
  const population = match.population || USUAL_POPULATION[match.kind];
  return misfit + 1.5 * Math.log10(haversineM(from, match) + 5000) - Math.log10(population);
}

const ranked = (matches: Match[], key: string, from: LatLng) =>
  matches.map((match) => ({ match, rank: rank(match, key, from) }));

/** Villages and places are taken to lie in the department of their nearest town. */
const nearestCommuneCode = townFinder(() =>
  worldTowns().flatMap(({ communeCode: name, lat, lng }) => (name ? { name, lat, lng } : [])),
);
const communeCodeOf = (match: Match) =>
  (match.country ? match.communeCode : nearestCommuneCode(match, LANDMARK_WITHIN_M)) ?? '';

/** The towns and villages that have a postcode, largest first. */
async function withPostcode(db: Queryable, postcode: string) {
  const communes = communesOf(postcode);
  const department = communes[0]?.code.slice(0, 2);
  const towns = searchableTowns().filter(
    ({ communeCode }) => department && communeCode?.startsWith(department),
  );
  const found = [];
  for (const { code, name } of towns[0] ? communes : []) {
    const key = searchKey(name);
    const known = towns.filter((town) => town.communeCode === code || town.key === key);
    const villages = known.length > 0 ? [] : (await localitiesNamed(db, key, towns[0]!)).map(localityMatch);
    const local = villages.filter(
      (village) => village.key === key && communeCodeOf(village).startsWith(department!),
    );
    for (const match of [...known, ...local]) found.push({ match, rank: rank(match, key, match) });
  }
  return found;
}

/** A number may be a postcode, a department or part of a name. */
async function rankedMatches(db: Queryable, key: string, from: LatLng) {
  const asTyped = ranked(await findMatches(db, key, from), key, from);
  const [areaCode, name] = [areaCodeIn(key), withoutAreaCodes(key)];
  if (!areaCode) return asTyped;
  if (name === key) return [...(await withPostcode(db, areaCode)), ...asTyped];

  const department = (communesOf(areaCode)[0]?.code ?? areaCode).slice(0, 2);
  const there = searchableTowns().find(({ communeCode }) => communeCode?.startsWith(department));
  const named = ranked(await findMatches(db, name, there ?? from), name, from);
  for (const each of named)
    if (!communeCodeOf(each.match).startsWith(department)) each.rank += OUTSIDE_AREA_RANK;
  return [...asTyped, ...named];
}

const isSameTown = (one: Match, other: Match) =>
  !one.place && !other.place && one.key === other.key && haversineM(one, other) < SAME_TOWN_WITHIN_M;

export async function searchNames(db: Queryable, query: SearchQuery): Promise<SearchResult[]> {
  const key = searchKey(query.q);
  if (key.length < 2) return [];
  const position =
    query.lat === undefined || query.lng === undefined ? null : { lat: query.lat, lng: query.lng };
  const from = position ?? MIDDLE_OF_FRANCE;
  const best = sortBy(await rankedMatches(db, key, from), ['rank'])
    .slice(0, query.limit * 3)
    .map(({ match }) => match);

  return uniqWith(
    uniqBy(best, ({ id }) => id),
    isSameTown,
  )
    .slice(0, query.limit)
    .map(({ id, kind, name, lat, lng, place, country = null, population = 0 }) => {
      const area =
        place?.town ??
        (population < LANDMARK_POPULATION ? nearestLandmark({ lat, lng }, LANDMARK_WITHIN_M) : null);
      const distanceM = position && Math.round(haversineM(position, { lat, lng }));
      return { id, kind, name, lat, lng, area: area === name ? null : area, country, distanceM, place };
    });
}
