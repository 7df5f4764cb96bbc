import { boxAround } from '@licol/domain/common/mercator';
import { parseInput } from '@licol/domain/common/validation';
import type { PathPage } from '@licol/domain/paths/path';
import {
  categoryQuery,
  MAX_NEARBY,
  pathsQuery,
  placesQuery,
  searchQuery,
  type PathsQuery,
  type PlacesQuery,
} from '@licol/domain/places/queries';
import type { RequestHandler } from 'express';
import { nearestPlaces } from '../models/places';
import { hasWaysIn } from '../models/ways';
import { nearbyPaths } from '../places/nearbyPaths';
import { searchNames } from '../places/searchNames';
import type { Services } from '../services';

/** Inside an imported region, some path or road is this close. */
const COVERED_WITHIN_M = 2000;

const cursorAfter = (end: number, hasMore: boolean) => (hasMore && end < MAX_NEARBY ? String(end) : null);

export function placeController({ db }: Services) {
  async function pathPage(query: PathsQuery): Promise<PathPage> {
    const end = query.cursor + query.limit;
    const paths = await nearbyPaths(db, query, end);
    return {
      items: paths.slice(query.cursor, end),
      nextCursor: cursorAfter(end, paths.length > end),
      covered: paths.length > 0 || (await hasWaysIn(db, boxAround(query, COVERED_WITHIN_M))),
    };
  }

  async function placePageJson(query: PlacesQuery): Promise<string> {
    const { json, hasMore } = await nearestPlaces(db, query);
    return `{"items":${json},"nextCursor":${JSON.stringify(cursorAfter(query.cursor + query.limit, hasMore))}}`;
  }

  return {
    async nearby({ query }, response) {
      const { category } = parseInput(categoryQuery, query);
      if (category === 'paths') response.json(await pathPage(parseInput(pathsQuery, query)));
      else response.type('json').send(await placePageJson(parseInput(placesQuery, query)));
    },
    async search({ query }, response) {
      response.json({ items: await searchNames(db, parseInput(searchQuery, query)), nextCursor: null });
    },
  } satisfies Record<string, RequestHandler>;
}
