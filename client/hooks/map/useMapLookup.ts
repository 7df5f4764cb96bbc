import type { LatLng } from '@licol/domain/common/geo';
import { MINUTE } from '@licol/domain/common/time';
import { boxOf, overlap, type Viewport } from '@licol/domain/map/camera';
import type { NearbyQuery } from '@licol/domain/map/nearby';
import { searchKey } from '@licol/domain/places/search';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { MapLookup } from '../../stores/map/mapLookup';
import { useSettled } from '../useSettled';
import { useOnline, useStores } from '../useStores';

const FRESH_FOR = 10 * MINUTE;

/** Asks the phone and the server at once, so that one bar of signal never hides what the phone holds. */
export function useAnswer<Answer extends { items: unknown[] }>(
  question: unknown,
  ask: ((source: MapLookup['server'], signal: AbortSignal) => Promise<Answer>) | null,
) {
  const { mapLookup } = useStores();
  const online = useOnline();
  const server = useQuery({
    queryKey: ['map', 'server', question],
    queryFn: ask ? ({ signal }) => ask(mapLookup.server, signal) : skipToken,
    staleTime: FRESH_FOR,
    gcTime: MINUTE,
  });
  const phone = useQuery({
    queryKey: ['map', 'phone', question],
    queryFn: ask && !server.data ? ({ signal }) => ask(mapLookup.phone, signal) : skipToken,
    gcTime: 0,
  });
  const isOffline = server.isError && !online;
  const answer = server.data ?? (isOffline || phone.data?.items.length ? phone.data : undefined);
  return {
    answer,
    fromPhone: !server.data,
    error: answer ? null : isOffline ? phone.error : server.error,
    retry: server.refetch,
  };
}

export const useNearby = (query: NearbyQuery | null) =>
  useAnswer(query, query && ((source, signal) => source.near(query, signal)));

export function useNameSearch(typed: string, near: LatLng | null) {
  const text = useSettled(typed.trim());
  const from = near && { lat: near.lat, lng: near.lng };
  const asked = searchKey(text) !== '';
  return {
    asked,
    ...useAnswer([text, from], asked ? (source, signal) => source.search(text, from, signal) : null),
  };
}

export const useMapData = () => useQuery(useStores().mapLookup.mapDataQuery);

/** Whether the view lies outside every region that has paths. */
export function useIsUncharted(viewport: Viewport | null) {
  const boxes = useMapData().data?.regions.map(({ bounds: { west, south, east, north } }) =>
    boxOf([
      [west, south],
      [east, north],
    ]),
  );
  return !!viewport && !!boxes && !boxes.some((box) => overlap(box, viewport.box));
}
