import { hash } from 'node:crypto';
import path from 'node:path';
import type { Tile } from '@licol/domain/common/mercator';
import { LRUCache } from 'lru-cache';
import { regionBoxes, type RegionBox } from '../models/mapFeatures';
import type { CoreServices } from '../services';
import { overlaps, tileBox } from './frame';
import { POINT_LABEL_REACH } from './labels/placement';
import { STYLE_VERSION } from './style';
import { createTileCache } from './tileCache';
import type { TileJob } from './tileWorker';
import { createWorkerPool } from '../utils/workerPool';

const MAX_JOBS = 256;
const DISK_BYTES = 1e9;
const MEMORY_BYTES = 32e6;
/** How late an import by another process may be noticed. */
const REGIONS_TTL_MS = 100;

/** Tiles from memory, else from disk, else drawn by a worker. */
export function createTileSource({ db, settings, log }: CoreServices) {
  const disk = createTileCache(path.join(settings.STORAGE_DIR, 'tiles'), DISK_BYTES);
  const pool = createWorkerPool<TileJob, Uint8Array>(
    new URL('./tileWorker.ts', import.meta.url),
    settings.DATABASE_URL,
    MAX_JOBS,
  );
  let writing = Promise.resolve();

  const regions = new LRUCache<'all', RegionBox[]>({
    max: 1,
    ttl: REGIONS_TTL_MS,
    fetchMethod: () => regionBoxes(db),
  });

  // `fetch` also makes callers who want the same tile share one job.
  const memory = new LRUCache<string, Uint8Array, TileJob>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    async fetchMethod(name, _stale, { context: job }) {
      // Away from every region, tiles are countless and quick to draw.
      if (job.regions.length === 0) return pool.run(job);
      const kept = await disk.read(name);
      if (kept?.length) return kept;
      const png = await pool.run(job);
      writing = writing
        .then(() => disk.write(name, png))
        .catch((err: unknown) => log.warn({ err }, 'a tile could not be cached'));
      return png;
    },
  });

  return {
    /** The name changes when a region in or near the tile is imported. */
    async find(tile: Tile) {
      const surroundings = tileBox(tile, POINT_LABEL_REACH);
      const near = (await regions.forceFetch('all')).filter((region) => overlaps(region, surroundings));
      const version = hash('sha1', [STYLE_VERSION, ...near.map((region) => region.version)].join());
      const name = `${tile.z}-${tile.x}-${tile.y}-${version.slice(0, 12)}.png`;
      return { name, png: () => memory.forceFetch(name, { context: { tile, regions: near } }) };
    },

    async close() {
      await pool.close();
      await writing;
    },
  };
}
