import type { Tile } from '@licol/domain/common/mercator';
import { drawTile } from './drawTile';
import { readTileContent } from './tileContent';
import { workerDb } from '../utils/workerDb';

export default async function tileWorker(tile: Tile): Promise<Uint8Array> {
  return drawTile(tile, await readTileContent(workerDb, tile));
}
