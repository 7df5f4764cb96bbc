import type { Tile } from '@licol/domain/common/mercator';
import type { RegionBox } from '../models/mapFeatures';
import { drawTile } from './drawTile';
import { readTileContent } from './tileContent';
import { workerDb } from '../utils/workerDb';

export interface TileJob {
  tile: Tile;
  /** The imported regions in or near it. */
  regions: RegionBox[];
}

export default async function tileWorker({ tile }: TileJob): Promise<Uint8Array> {
  return drawTile(tile, await readTileContent(workerDb, tile));
}
