import type { Viewport } from '@licol/domain/map/camera';
import { browsedTiles } from '@licol/domain/map/offlineArea';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { ApiError } from '../../utils/api';
import { logIfFault } from '../../utils/errors';
import { useOnline, useStores } from '../useStores';

/** The map view's own requests go first, and a view that is only passed through is not kept. */
const AT_REST_MS = 400;

function useHasNoTiles(viewport: Viewport | null, isCutOff: boolean) {
  const { mapTiles } = useStores();
  const enabled = isCutOff && !!viewport;
  const tiles = enabled ? browsedTiles(viewport) : [];
  const { data } = useQuery({
    queryKey: ['hasNoTiles', tiles],
    queryFn: () => mapTiles.hasNoneOf(tiles),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return enabled && !!data;
}

/**
 * Where the map finds its tiles. `isLoading` while part of the view has none yet, not even a coarse one.
 * `isUnavailable` when the phone has none of the view's own, and cannot get them.
 */
export function useTiles(viewport: Viewport | null) {
  const { serverUrl, mapTiles } = useStores();
  const online = useOnline();
  const [loading, setLoading] = useState<string>();
  const [unanswered, setUnanswered] = useState<string>();
  const tiles = viewport && online ? browsedTiles(viewport) : [];
  const key = JSON.stringify(tiles);
  const isUnavailable = useHasNoTiles(viewport, !online || unanswered === key);

  const remember = useEffectEvent((signal: AbortSignal) =>
    mapTiles
      .remember(tiles, signal, () => setLoading(key))
      .then(() => setUnanswered(undefined))
      .catch((error: unknown) => {
        if (signal.aborted) return;
        logIfFault('map.tiles', error);
        if (error instanceof ApiError) setUnanswered(key);
      })
      .finally(() => setLoading((last) => (last === key ? undefined : last))),
  );
  useEffect(() => {
    const leaving = new AbortController();
    const timer = setTimeout(() => remember(leaving.signal), AT_REST_MS);
    return () => {
      clearTimeout(timer);
      leaving.abort();
    };
  }, [mapTiles, key]);

  const tileUrl = `${serverUrl}/tiles/{z}/{x}/{y}.png`;
  return { tileUrl, tileFolder: mapTiles.folder, online, isLoading: loading === key, isUnavailable };
}
