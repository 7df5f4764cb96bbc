import { SECOND } from '@licol/domain/common/time';
import type { Viewport } from '@licol/domain/map/camera';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useOnline, useStores } from '../useStores';

/** Where the map finds its tiles. A view that the rider rests on is also kept for when there is no signal. */
export function useTiles(viewport: Viewport | null) {
  const { serverUrl, mapTiles } = useStores();
  const online = useOnline();

  useEffect(() => {
    if (!viewport || !online) return;
    const leaving = new AbortController();
    const timer = setTimeout(() => mapTiles.remember(viewport, leaving.signal).catch(noop), SECOND);
    return () => {
      clearTimeout(timer);
      leaving.abort();
    };
  }, [mapTiles, viewport, online]);

  return { tileUrl: `${serverUrl}/tiles/{z}/{x}/{y}.png`, tileFolder: mapTiles.folder, online };
}
