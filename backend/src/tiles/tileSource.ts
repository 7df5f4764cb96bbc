import path from 'node:path';
import type { Tile } from '@licol/domain/common/mercator';
import { LRUCache } from 'lru-cache';
import type { CoreServices } from '../coreServices';
import { importedBoxes, type VersionedBox } from '../models/mapVersions';
import { overlaps, pointsPerMetre, tileBox } from './frame';
import { POINT_LABEL_REACH } from './labels/placement';
import { createTileCache } from './tileCache';

const DISK_BYTES = 1e9;
const MEMORY_BYTES = 32e6;
/** What an entry costs besides its bytes, which counts when most squares are empty. */
const ENTRY_BYTES = 500;
/** A region's box is around its ways. Its woods, rivers and sea go further. */
const OVERHANG_M = 20_000;
/** A smaller file is next to empty, and as quick to make as to keep. */
const SMALLEST_KEPT_BYTES = 1500;
/** How late an import by another process may be noticed. */
const BOXES_TTL_MS = 100;

interface Recipe {
  make(): Promise<Uint8Array>;
  isWorthDisk: boolean;
}

/** Tiles and squares from memory, else from disk, else made afresh. */
export function createTileSource({ db, settings, log }: CoreServices) {
  const disk = createTileCache(path.join(settings.STORAGE_DIR, 'tiles'), DISK_BYTES);
  let writing = Promise.resolve();

  const boxes = new LRUCache<'all', VersionedBox[]>({
    max: 1,
    ttl: BOXES_TTL_MS,
    fetchMethod: () => importedBoxes(db),
  });

  // `fetch` also makes callers who want the same file share one job.
  const memory = new LRUCache<string, Uint8Array, Recipe>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_BYTES,
    ignoreFetchAbort: true,
    async fetchMethod(name, _stale, { context: { make, isWorthDisk } }) {
      if (!isWorthDisk) return make();
      const kept = await disk.read(name);
      if (kept?.length) return kept;
      const bytes = await make();
      if (bytes.length < SMALLEST_KEPT_BYTES) return bytes;
      writing = writing
        .then(() => disk.write(name, bytes))
        .catch((err: unknown) => log.warn({ err }, 'a tile could not be cached'));
      return bytes;
    },
  });

  return {
    /** Of the extracts and heights that may show on a tile. */
    async versionsNear(tile: Tile) {
      const surroundings = tileBox(tile, POINT_LABEL_REACH + OVERHANG_M * pointsPerMetre(tile));
      const near = (await boxes.forceFetch('all')).filter((box) => overlaps(box, surroundings));
      return near.map(({ version }) => version);
    },
    read: (name: string, recipe: Recipe) => memory.forceFetch(name, { context: recipe }),
    close: () => writing,
  };
}
