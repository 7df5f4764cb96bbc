import { haversineM, type LatLng } from '@licol/domain/common/geo';
import type { Page } from '@licol/domain/common/page';
import type { Feature, NearbyQuery } from '@licol/domain/map/nearby';
import type { MapData } from '@licol/domain/places/dataset';
import type { Place } from '@licol/domain/places/place';
import { MAX_PATHS_PER_PAGE, MAX_PLACES_PER_PAGE } from '@licol/domain/places/queries';
import type { SearchResult } from '@licol/domain/places/search';
import { sortBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import type { Core } from '../core';
import type { FeatureCache } from './featureCache';
import { BROWSED } from './shelf';
import type { TileCache } from './tileCache';

const MOST_FOUND = 15;

export interface NearbyPage extends Page<Feature> {
  /** False where the server has no path data. */
  covered?: boolean;
}

function asResult(found: Place | SearchResult): Omit<SearchResult, 'distanceM'> {
  if ('id' in found) return found;
  const { sourceId: id, name, town: area, lat, lng } = found;
  return { id, kind: 'place', name, area, country: null, lat, lng, place: found };
}

export type Atlas = ReturnType<typeof createAtlas>;

/** Paths, places and towns, from the server or from this phone. What the server sends is remembered. */
export function createAtlas({ api, saved, queries, onStop }: Core, features: FeatureCache, tiles: TileCache) {
  let remembering = Promise.resolve();
  onStop(() => remembering);

  const mapDataQuery = {
    queryKey: ['map', 'data'],
    meta: { saved: true },
    async queryFn() {
      const { data } = await api.get<MapData>('/api/map-data');
      const known = await saved.read<number>('map.revision');
      if (known === data.revision) return data;
      // An import may have closed or removed a path, which must not live on here.
      if (known !== null) await Promise.all([features.drop(BROWSED), tiles.drop(BROWSED)]);
      await saved.write('map.revision', data.revision);
      return data;
    },
  };

  function remember(items: Parameters<FeatureCache['remember']>[0]) {
    // A cache that cannot be written loses nothing of the rider's.
    remembering = Promise.allSettled([remembering, queries.fetchQuery(mapDataQuery)])
      .then(() => features.remember(items))
      .catch(noop);
  }

  async function page(query: NearbyQuery & { limit: number; cursor?: string }, signal?: AbortSignal) {
    return (await api.get<NearbyPage>('/api/places', { params: query, signal })).data;
  }

  return {
    mapDataQuery,
    page,
    server: {
      async near(query: NearbyQuery, signal?: AbortSignal) {
        const limit = query.category === 'paths' ? MAX_PATHS_PER_PAGE : MAX_PLACES_PER_PAGE;
        const found = await page({ ...query, limit }, signal);
        remember(found.items);
        return found;
      },
      async search(q: string, from: LatLng | null, signal?: AbortSignal) {
        const params = { q, ...from, limit: MOST_FOUND };
        const { items } = (await api.get<Page<SearchResult>>('/api/places/search', { params, signal })).data;
        remember(items.map((result) => result.place ?? result));
        return { items };
      },
    },
    phone: {
      near: async (query: NearbyQuery): Promise<NearbyPage> => ({
        items: await features.near(query),
        nextCursor: null,
      }),
      async search(q: string, from: LatLng | null): Promise<{ items: SearchResult[] }> {
        const results = (await features.named(q)).map((found) => ({
          ...asResult(found),
          distanceM: from && haversineM(from, found),
        }));
        return {
          items: sortBy(results, [({ kind }) => kind === 'place', 'distanceM', 'name']).slice(0, MOST_FOUND),
        };
      },
    },
  };
}
