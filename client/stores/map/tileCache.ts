import { tilesIn, type Tile } from '@licol/domain/common/mercator';
import { SECOND } from '@licol/domain/common/time';
import { wholeZoom, type Viewport } from '@licol/domain/map/camera';
import { CLOSEST_KEPT_ZOOM } from '@licol/domain/map/offlineArea';
import { retry } from 'es-toolkit/function';
import type { SqlValue } from '../../device/storage';
import { ApiError, TRANSFER_TIMEOUT } from '../../utils/api';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import { BROWSED, type Shelf } from './shelf';

export const MOST_BROWSED_TILES = 600;
const INSERT = 'INSERT OR REPLACE INTO map_tiles VALUES (?, ?, ?, ?, ?)';

const nameOf = ({ z, x, y }: Tile) => `${z}/${x}/${y}`;
const isBusy = (error: unknown) => error instanceof ApiError && error.status === 503;

export type TileCache = ReturnType<typeof createTileCache>;

/** One file for each tile, which lasts for as long as any shelf lists it. */
export function createTileCache({ devices: { database, files, clock }, api, ownerKey, ...core }: Core) {
  const folder = `${core.folder}/tiles`;
  const inTurn = oneAtATime();

  async function fetchTile(name: string, signal: AbortSignal) {
    const request = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT, signal } as const;
    const { data, headers } = await retry(() => api.get<ArrayBuffer>(`/tiles/${name}.png`, request), {
      retries: 5,
      delay: SECOND,
      shouldRetry: isBusy,
      signal,
    });
    // A Wi-Fi portal answers every address with its own page.
    if (headers['content-type'] !== 'image/png') throw new ApiError(null);
    return { name, bytes: new Uint8Array(data) };
  }

  /** Fetches the tiles at once, and keeps all of them or none. */
  async function download({ areaId, stamp }: Shelf, tiles: Tile[], signal: AbortSignal) {
    const fetched = await Promise.all(tiles.map((tile) => fetchTile(nameOf(tile), signal)));
    await inTurn(async () => {
      await Promise.all(fetched.map(({ name, bytes }) => files.write(`${folder}/${name}`, bytes)));
      await database.write(
        fetched.map(({ name, bytes }) => [INSERT, ownerKey, areaId, stamp, name, bytes.length]),
      );
    });
  }

  async function lacking(tiles: Tile[], condition: string, ...values: SqlValue[]) {
    const held = await database.read<{ tile: string }>(
      `SELECT tile FROM map_tiles WHERE account_id = ? AND ${condition}`,
      ownerKey,
      ...values,
    );
    const names = new Set(held.map(({ tile }) => tile));
    return tiles.filter((tile) => !names.has(nameOf(tile)));
  }

  const forget = (areaId: string, which: string, value: SqlValue) =>
    inTurn(async () => {
      const chosen = `FROM map_tiles AS own WHERE account_id = ?1 AND area_id = ?2 ${which}`;
      const doomed = await database.read<{ tile: string; shelves: number }>(
        `SELECT tile, (SELECT count(*) FROM map_tiles WHERE account_id = ?1 AND tile = own.tile) AS shelves ${chosen}`,
        ownerKey,
        areaId,
        value,
      );
      if (doomed.length === 0) return;
      await database.write([
        [`DELETE FROM map_tiles WHERE rowid IN (SELECT rowid ${chosen})`, ownerKey, areaId, value],
      ]);
      for (const { tile, shelves } of doomed) if (shelves === 1) await files.remove(`${folder}/${tile}`);
    });

  return {
    folder,
    download,
    missingFrom: ({ areaId, stamp }: Shelf, tiles: Tile[]) =>
      lacking(tiles, 'area_id = ? AND stamp = ?', areaId, stamp),
    async remember({ box, zoom }: Viewport, signal: AbortSignal) {
      const shelf = { areaId: BROWSED, stamp: clock.now() };
      const tiles = tilesIn(box, Math.min(CLOSEST_KEPT_ZOOM, wholeZoom(zoom)));
      const inView = 'tile IN (SELECT value FROM json_each(?))';
      const names = JSON.stringify(tiles.map(nameOf));
      await database.write([
        [
          `UPDATE map_tiles SET stamp = ? WHERE account_id = ? AND area_id = ? AND ${inView}`,
          shelf.stamp,
          ownerKey,
          BROWSED,
          names,
        ],
      ]);
      const missing = await lacking(tiles, inView, names);
      if (missing.length === 0) return;
      await forget(BROWSED, 'ORDER BY stamp DESC LIMIT -1 OFFSET ?3', MOST_BROWSED_TILES - missing.length);
      await download(shelf, missing, signal);
    },
    async bytesOf(areaId: string) {
      const [sum] = await database.read<{ bytes: number }>(
        'SELECT total(bytes) AS bytes FROM map_tiles WHERE account_id = ? AND area_id = ?',
        ownerKey,
        areaId,
      );
      return sum!.bytes;
    },
    drop: (areaId: string, exceptStamp: number | null = null) =>
      forget(areaId, 'AND stamp IS NOT ?3', exceptStamp),
  };
}
