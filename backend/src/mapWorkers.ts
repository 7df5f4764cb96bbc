import { hash } from 'node:crypto';
import type { Tile } from '@licol/domain/common/mercator';
import type { CoreServices } from './coreServices';
import { mapDataVersion } from './models/mapVersions';
import { SQUARE_VERSION } from './routing/readSquare';
import type { gzippedSquare, gzippedLoops, gzippedRoute } from './routing/routeWorker';
import { STYLE_VERSION } from './tiles/style';
import { createTileSource } from './tiles/tileSource';
import type tileWorker from './tiles/tileWorker';
import { createWorkers, threadsFor } from './utils/workerPool';

const MAX_TILE_JOBS = 256;
export const MAX_ROUTE_JOBS = 32;

const TILE_WORKER = new URL('./tiles/tileWorker.ts', import.meta.url);
const ROUTE_WORKER = new URL('./routing/routeWorker.ts', import.meta.url);

const nameOf = ({ z, x, y }: Tile, versions: unknown[], ending: string) =>
  `${z}-${x}-${y}-${hash('sha1', versions.join()).slice(0, 12)}.${ending}`;

export type MapWorkers = Awaited<ReturnType<typeof startMapWorkers>>;

/**
 * Tiles and squares have one pool and searches another, so that long searches never hold up the map. That leaves a
 * quarter of the cores that the API never has to wait for.
 */
export async function startMapWorkers(services: CoreServices) {
  const { db, settings } = services;
  const drawers = createWorkers(settings.DATABASE_URL, { atOnce: threadsFor(1 / 2), maxJobs: MAX_TILE_JOBS });
  const routers = createWorkers(settings.DATABASE_URL, {
    atOnce: threadsFor(1 / 4),
    maxJobs: MAX_ROUTE_JOBS,
  });
  const drawTile = drawers.task<typeof tileWorker>(TILE_WORKER);
  const packSquare = drawers.task<typeof gzippedSquare>(ROUTE_WORKER, 'gzippedSquare');
  const source = createTileSource(services);

  return {
    /** Its name changes when something in or near the tile is imported. */
    async findTile(caller: string, tile: Tile) {
      const versions = await source.versionsNear(tile);
      const name = nameOf(tile, [STYLE_VERSION, ...versions], 'png');
      // Away from all that was imported, tiles are countless and quick to draw.
      const recipe = { make: () => drawTile(caller, tile), isWorthDisk: versions.length > 0 };
      return { name, read: () => source.read(name, recipe) };
    },

    async findSquare(caller: string, tile: Tile) {
      const name = nameOf(tile, [SQUARE_VERSION, await mapDataVersion(db)], 'gz');
      return {
        name,
        read: () => source.read(name, { make: () => packSquare(caller, tile), isWorthDisk: true }),
      };
    },

    gzippedLoops: routers.task<typeof gzippedLoops>(ROUTE_WORKER, 'gzippedLoops'),
    gzippedRoute: routers.task<typeof gzippedRoute>(ROUTE_WORKER, 'gzippedRoute'),

    async close() {
      await Promise.all([drawers.close(), routers.close()]);
      await source.close();
    },
  };
}
