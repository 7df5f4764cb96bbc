import type { CoreServices } from '../services';
import { createTileSource } from './tileSource';

export type MapWorkers = Awaited<ReturnType<typeof startMapWorkers>>;

export async function startMapWorkers(services: CoreServices) {
  const tiles = createTileSource(services);
  return { findTile: tiles.find, close: tiles.close };
}
