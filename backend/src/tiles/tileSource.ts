import { hash } from 'node:crypto';
import path from 'node:path';
import type { Tile } from '@licol/domain/common/mercator';
import { LRUCache } from 'lru-cache';
import { regionBoxes, type RegionBox } from '../models/mapFeatures';
import type { CoreServices } from '../coreServices';
import { overlaps, pointsPerMetre, tileBox } from './frame';
import { POINT_LABEL_REACH } from './labels/placement';
import { STYLE_VERSION } from './style';
import { createTileCache } from './tileCache';
import { createWorkerPool } from '../utils/workerPool';

const MAX_JOBS = 256;
/** With a quarter for loops, this leaves a quarter that the API never has to wait for. */
const SHARE_OF_CORES = 1 / 2;
const DISK_BYTES = 1e9;
const MEMORY_BYTES = 32e6;
/** A region's box is around its ways. Its woods, rivers and sea go further. */
const OVERHANG_M = 20_000;
/** A smaller tile is next to empty, and as quick to draw as to keep. */
const SMALLEST_KEPT_BYTES = 1500;
/** How late an import by another process may be noticed. */
const REGIONS_TTL_MS = 100;

/** Tiles from memory, else from disk, else drawn by a worker. */
export function createTileSource({ db, settings, log }: CoreServices) {
  const disk = createTileCache(path.join(settings.STORAGE_DIR, 'tiles'), DISK_BYTES);
  const pool = createWorkerPool<Tile, Uint8Array>(
    new URL('./tileWorker.ts', import.meta.url),
    settings.DATABASE_URL,
    MAX_JOBS,
    SHARE_OF_CORES,
  );
  let writing = Promise.resolve();

  const regions = new LRUCache<'all', RegionBox[]>({
    max: 1,
    ttl: REGIONS_TTL_MS,
    fetchMethod: () => regionBoxes(db),
  });

  // `fetch` also makes callers who want the same tile share one job.
  const memory = new LRUCache<string, Uint8Array, { tile: Tile; isNearRegion: boolean }>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    async fetchMethod(name, _stale, { context: { tile, isNearRegion } }) {
      // Away from every region, tiles are countless and quick to draw.
      if (!isNearRegion) return pool.run(tile);
      const kept = await disk.read(name);
      if (kept?.length) return kept;
      const png = await pool.run(tile);
      if (png.length < SMALLEST_KEPT_BYTES) return png;
      writing = writing
        .then(() => disk.write(name, png))
        .catch((err: unknown) => log.warn({ err }, 'a tile could not be cached'));
      return png;
    },
  });

  return {
    /** The name changes when a region in or near the tile is imported. */
    async find(tile: Tile) {
      const surroundings = tileBox(tile, POINT_LABEL_REACH + OVERHANG_M * pointsPerMetre(tile));
      const near = (await regions.forceFetch('all')).filter((region) => overlaps(region, surroundings));
      const version = hash('sha1', [STYLE_VERSION, ...near.map((region) => region.version)].join());
      const name = `${tile.z}-${tile.x}-${tile.y}-${version.slice(0, 12)}.png`;
      return {
        name,
        png: () => memory.forceFetch(name, { context: { tile, isNearRegion: near.length > 0 } }),
      };
    },

    async close() {
      await pool.close();
      await writing;
    },
  };
}
