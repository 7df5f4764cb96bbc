import type { LatLng } from '@licol/domain/common/geo';
import type { Tile } from '@licol/domain/common/mercator';
import type { Page } from '@licol/domain/common/page';
import { SECOND } from '@licol/domain/common/time';
import type { Feature, NearbyQuery } from '@licol/domain/map/nearby';
import type { SharedNote } from '@licol/domain/map/pathNote';
import type { MapData } from '@licol/domain/places/dataset';
import type { HorseRoute } from '@licol/domain/places/horseRoute';
import type { SearchQuery } from '@licol/domain/places/queries';
import type { SearchResult } from '@licol/domain/places/search';
import { decodeSquare, squareAddress } from '@licol/domain/routing/square';
import type { AxiosInstance } from 'axios';
import { retry } from 'es-toolkit/function';
import { ApiError, hasStatus, TRANSFER_TIMEOUT } from '../utils/api';

/** A rider is waiting for a route, and would rather have it from what the phone holds. */
const SQUARE_TIMEOUT = 30 * SECOND;

export interface NearbyPage extends Page<Feature> {
  /** False where the server has no path data. */
  covered?: boolean;
}

export type MapApi = ReturnType<typeof mapApi>;

export function mapApi(api: AxiosInstance) {
  const get = async <Answer>(path: string, params?: object, signal?: AbortSignal) =>
    (await api.get<Answer>(path, { params, signal })).data;

  const getFile = (path: string, timeout: number, signal?: AbortSignal) =>
    retry(() => api.get<ArrayBuffer>(path, { responseType: 'arraybuffer', timeout, signal }), {
      retries: 5,
      delay: SECOND,
      shouldRetry: (error) => hasStatus(error, 503),
      signal,
    });

  return {
    mapData: () => get<MapData>('/api/map-data'),
    nearby: (query: NearbyQuery & { limit: number; cursor?: string }, signal?: AbortSignal) =>
      get<NearbyPage>('/api/places', query, signal),
    search: (query: SearchQuery, signal?: AbortSignal) =>
      get<Page<SearchResult>>('/api/places/search', query, signal),
    horseRoutes: (around: LatLng, signal?: AbortSignal) =>
      get<Page<HorseRoute>>('/api/horse-routes', around, signal),
    sharedNotes: (around: LatLng) => get<Page<SharedNote>>('/api/shared-notes', around),
    async tile({ z, x, y }: Tile, signal?: AbortSignal) {
      const { data, headers } = await getFile(`/tiles/${z}/${x}/${y}.png`, TRANSFER_TIMEOUT, signal);
      // A Wi-Fi portal answers every address with its own page.
      if (headers['content-type'] !== 'image/png') throw new ApiError(null);
      return new Uint8Array(data);
    },
    /** With a signal to cancel it, it may take as long as any download. */
    async square(tile: Tile, signal?: AbortSignal) {
      const { data } = await getFile(squareAddress(tile), signal ? TRANSFER_TIMEOUT : SQUARE_TIMEOUT, signal);
      const bytes = new Uint8Array(data);
      if (!decodeSquare(bytes)) throw new ApiError(null);
      return bytes;
    },
  };
}
