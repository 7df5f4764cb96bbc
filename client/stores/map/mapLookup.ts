import { haversineM, type LatLng } from '@licol/domain/common/geo';
import type { NearbyQuery } from '@licol/domain/map/nearby';
import type { Place } from '@licol/domain/places/place';
import { MAX_PATHS_PER_PAGE, MAX_PLACES_PER_PAGE } from '@licol/domain/places/queries';
import { LOCALITY_KINDS, type SearchResult } from '@licol/domain/places/search';
import { sortBy } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { MapApi, NearbyPage } from '../../api/map';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { BROWSED } from './download';
import type { FeatureCache } from './featureCache';
import type { MapFiles } from './mapFiles';

const MOST_FOUND = 15;
const LISTED_IN_ORDER = [...LOCALITY_KINDS, 'place'];

/** All that the phone holds of the map. */
export interface MapCaches {
  features: FeatureCache;
  tiles: MapFiles;
  squares: MapFiles;
}

export const allOf = ({ features, tiles, squares }: MapCaches) => [features, tiles, squares];

function asResult(found: Place | SearchResult): Omit<SearchResult, 'distanceM'> {
  if ('id' in found) return found;
  const { sourceId: id, name, town: area, lat, lng } = found;
  return { id, kind: 'place', name, area, country: null, lat, lng, place: found };
}

export type MapLookup = Awaited<ReturnType<typeof createMapLookup>>;

/** Paths, places and towns, from the server or from this phone. What the server sends is remembered. */
export async function createMapLookup(
  { saved, queries, onStop }: Pick<Core, 'saved' | 'queries' | 'onStop'>,
  api: MapApi,
  caches: MapCaches,
) {
  const { features } = caches;
  const stored = await saved.read<number>('map.revision');
  const state = createStore(() => ({ revision: stored }));
  let remembering = Promise.resolve();
  onStop(() => remembering);

  const mapDataQuery = {
    queryKey: ['map', 'data'],
    meta: { saved: true },
    async queryFn() {
      const data = await api.mapData();
      const known = state.getState().revision;
      if (known === data.revision) return data;
      // An import may have closed or removed a path, which must not live on here.
      if (known !== null) await Promise.all(allOf(caches).map((cache) => cache.drop(BROWSED)));
      await saved.write('map.revision', data.revision);
      state.setState({ revision: data.revision });
      return data;
    },
  };

  function remember(items: Parameters<FeatureCache['remember']>[0], forgetOthers?: () => Promise<void>) {
    remembering = Promise.allSettled([remembering, queries.fetchQuery(mapDataQuery)])
      .then(() => features.remember(items))
      .then(forgetOthers)
      .catch(loggingFailure('map.remember'));
  }

  return {
    /** The latest revision of the server's data that this phone has heard of. */
    state,
    mapDataQuery,
    page: api.nearby,
    horseRoutePage: api.horseRoutes,
    server: {
      async near(query: NearbyQuery, signal?: AbortSignal) {
        const limit = query.category === 'paths' ? MAX_PATHS_PER_PAGE : MAX_PLACES_PER_PAGE;
        const found = await api.nearby({ ...query, limit }, signal);
        const isWholeList = query.category !== 'paths' && !found.nextCursor;
        remember(found.items, isWholeList ? () => features.forgetOthers(query, found.items) : undefined);
        return found;
      },
      async horseRoutes(around: LatLng, signal?: AbortSignal) {
        const { items } = await api.horseRoutes(around, signal);
        remember(items);
        return { items };
      },
      async search(q: string, from: LatLng | null, signal?: AbortSignal) {
        const { items } = await api.search({ q, ...from, limit: MOST_FOUND }, signal);
        remember(items.map((result) => result.place ?? result));
        return { items };
      },
    },
    phone: {
      near: async (query: NearbyQuery): Promise<NearbyPage> => ({
        items: await features.near(query),
        nextCursor: null,
      }),
      horseRoutes: async (around: LatLng) => ({ items: await features.horseRoutes(around) }),
      async search(q: string, from: LatLng | null): Promise<{ items: SearchResult[] }> {
        const results = (await features.named(q)).map((found) => ({
          ...asResult(found),
          distanceM: from && haversineM(from, found),
        }));
        const byKind = LISTED_IN_ORDER.flatMap((listed) =>
          sortBy(
            results.filter(({ kind }) => kind === listed),
            ['distanceM', 'name'],
          ),
        );
        return { items: byKind.slice(0, MOST_FOUND) };
      },
    },
  };
}
