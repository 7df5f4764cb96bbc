import type { Tile } from '@licol/domain/common/mercator';
import type { MapFiles } from './mapFiles';

export const createBrowsedTiles = (tiles: MapFiles) => ({
  folder: tiles.folder,
  hasNoneOf: async (wanted: Tile[]) => (await tiles.missing(wanted)).length === wanted.length,
  /** Keeps tiles for when there is no signal. `onLoading` is called if any has to be fetched. */
  async remember(wanted: Tile[], signal: AbortSignal, onLoading?: () => void) {
    if (wanted.length === 0) return;
    await tiles.markUsed(wanted);
    const missing = await tiles.missing(wanted);
    if (missing.length === 0) return;
    onLoading?.();
    await tiles.putBrowsed(missing, await tiles.fetch(missing, signal));
  },
});
