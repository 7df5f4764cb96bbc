import { haversineM, type LatLng } from '@licol/domain/common/geo';
import type { SearchQuery } from '@licol/domain/places/queries';
import { LOCALITY_KINDS, matchesSearch, searchKey, type SearchResult } from '@licol/domain/places/search';
import { maxBy, once, sortBy, uniqWith } from 'es-toolkit';
import type { Queryable } from '../config/db';
import { localitiesNamed, placesNamed } from '../models/nameSearch';
import { townFinder } from './nearestTown';
import { worldTowns } from './worldTowns';

const MIDDLE_OF_FRANCE = { lat: 46.6, lng: 2.4 };
const USUAL_POPULATION = { city: 100_000, town: 5000, village: 400, hamlet: 20, place: 100 };
const LANDMARK_POPULATION = 15_000;
const LANDMARK_WITHIN_M = 80_000;
const SAME_TOWN_WITHIN_M = 3000;

interface Match extends Pick<SearchResult, 'id' | 'kind' | 'name' | 'lat' | 'lng' | 'place'> {
  key: string;
  population?: number;
  country?: string;
}

const searchableTowns = once(() =>
  worldTowns().map(({ cityId, name, lat, lng, population, country }): Match => {
    const kind = LOCALITY_KINDS.find((size) => population >= USUAL_POPULATION[size]) ?? 'village';
    return { id: `geonames/${cityId}`, kind, name, key: searchKey(name), lat, lng, population, country };
  }),
);

const nearestLandmark = townFinder(() =>
  worldTowns().filter((town) => town.population >= LANDMARK_POPULATION),
);

async function findMatches(db: Queryable, key: string, from: LatLng): Promise<Match[]> {
  const [localities, places] = await Promise.all([
    localitiesNamed(db, key, from),
    placesNamed(db, key, from),
  ]);
  const imported = [
    ...localities.map((locality) => ({ ...locality, id: `node/${locality.nodeId}` })),
    ...places.map((place) => ({
      ...place,
      id: place.sourceId,
      kind: 'place' as const,
      name: place.name!,
      place,
    })),
  ];
  const longestWord = maxBy(key.split(' '), (word) => word.length)!;
  return [
    ...searchableTowns().filter((town) => town.key.includes(longestWord) && matchesSearch(town.key, key)),
    ...imported.map((match) => ({ ...match, key: searchKey(match.name) })),
  ];
}

/** Lower is better. A town's whole name beats the start of one, unless the other is hundreds of times larger or nearer. */
function rank(match: Match, key: string, from: LatLng): number {
  const misfit = match.key === key && !match.place ? 0 : match.key.startsWith(key) ? 3 : 4;
  const population = match.population || USUAL_POPULATION[match.kind];
  return misfit + 1.5 * Math.log10(haversineM(from, match) + 5000) - Math.log10(population);
}

const isSameTown = (one: Match, other: Match) =>
  !one.place && !other.place && one.key === other.key && haversineM(one, other) < SAME_TOWN_WITHIN_M;

export async function searchNames(db: Queryable, query: SearchQuery): Promise<SearchResult[]> {
  const key = searchKey(query.q);
  if (key.length < 2) return [];
  const position =
    query.lat === undefined || query.lng === undefined ? null : { lat: query.lat, lng: query.lng };
  const from = position ?? MIDDLE_OF_FRANCE;
  const ranked = (await findMatches(db, key, from)).map((match) => ({ match, rank: rank(match, key, from) }));
  const best = sortBy(ranked, ['rank'])
    .slice(0, query.limit * 3)
    .map(({ match }) => match);

  return uniqWith(best, isSameTown)
    .slice(0, query.limit)
    .map(({ id, kind, name, lat, lng, place, country = null, population = 0 }) => {
      const area =
        place?.town ??
        (population < LANDMARK_POPULATION ? nearestLandmark({ lat, lng }, LANDMARK_WITHIN_M) : null);
      const distanceM = position && Math.round(haversineM(position, { lat, lng }));
      return { id, kind, name, lat, lng, area: area === name ? null : area, country, distanceM, place };
    });
}
