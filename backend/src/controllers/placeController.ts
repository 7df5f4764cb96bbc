import { parseInput } from '@licol/domain/common/validation';
import {
  categoryQuery,
  pathsQuery,
  placesQuery,
  searchQuery,
  type PlacesQuery,
} from '@licol/domain/places/queries';
import type { RequestHandler } from 'express';
import { callerOf } from '../middleware/auth';
import { nearestPlaces } from '../models/places';
import { cursorAfter } from '../places/cursorAfter';
import type { Services } from '../services';

export function placeController({ db, placeWorkers }: Services) {
  async function placePageJson(query: PlacesQuery): Promise<string> {
    const { json, hasMore } = await nearestPlaces(db, query);
    return `{"items":[${json}],"nextCursor":${JSON.stringify(cursorAfter(query.cursor + query.limit, hasMore))}}`;
  }

  return {
    async nearby({ query }, response) {
      const page =
        parseInput(categoryQuery, query).category === 'paths'
          ? await placeWorkers.pathPageJson(callerOf(response), parseInput(pathsQuery, query))
          : await placePageJson(parseInput(placesQuery, query));
      response.type('json').send(page);
    },
    async search({ query }, response) {
      const items = await placeWorkers.searchNames(callerOf(response), parseInput(searchQuery, query));
      response.json({ items, nextCursor: null });
    },
  } satisfies Record<string, RequestHandler>;
}
