import type { LoopQuery } from '@licol/domain/loops/loop';
import type { CoreServices } from '../coreServices';
import { createTileSource } from './tileSource';
import { createWorkerPool } from '../utils/workerPool';

export const MAX_LOOP_JOBS = 32;

export type MapWorkers = Awaited<ReturnType<typeof startMapWorkers>>;

/** Tiles and loops have a pool each, so that long searches never hold up the map. */
export async function startMapWorkers(services: CoreServices) {
  const tiles = createTileSource(services);
  const loops = createWorkerPool<LoopQuery, string>(
    new URL('../loops/loopWorker.ts', import.meta.url),
    services.settings.DATABASE_URL,
    MAX_LOOP_JOBS,
  );
  return {
    findTile: tiles.find,
    loopsAsJson: loops.run,
    close: () => Promise.all([tiles.close(), loops.close()]),
  };
}
