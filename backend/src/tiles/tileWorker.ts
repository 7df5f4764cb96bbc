import type { Tile } from '@licol/domain/common/mercator';
import { Piscina } from 'piscina';
import { createPool } from '../config/db';
import type { RegionBox } from '../models/mapFeatures';
import { drawTile } from './drawTile';
import { readTileContent } from './tileContent';
import type { WorkerData } from './workerPool';

export interface TileJob {
  tile: Tile;
  /** The imported regions in or near it. */
  regions: RegionBox[];
}

const db = createPool((Piscina.workerData as WorkerData).databaseUrl, 1);

export default async function tileWorker({ tile }: TileJob): Promise<Uint8Array> {
  return drawTile(tile, await readTileContent(db, tile));
}
