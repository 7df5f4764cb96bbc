import type { Tile } from '@licol/domain/common/mercator';
import type { SqlValue } from '../../device/storage';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import { BROWSED, type Download } from './download';

/** A tile is a picture of the map. A square holds the ways, heights and towns that routes are made from. */
export const MAP_FILE_KINDS = {
  tile: { nameOf: ({ z, x, y }: Tile) => `${z}/${x}/${y}`, names: '[0-9]*', mostBrowsed: 600 },
  square: { nameOf: ({ x, y }: Tile) => `squares/${x}/${y}`, names: 'squares/*', mostBrowsed: 100 },
};

const INSERT = 'INSERT OR REPLACE INTO map_tiles VALUES (?, ?, ?, ?, ?)';
const IS_LISTED = 'tile IN (SELECT value FROM json_each(?))';

export type MapFiles = ReturnType<typeof createMapFiles>;

/** One file for each tile or square, which lasts for as long as any download lists it. */
export function createMapFiles(
  { devices: { database, files, clock }, ownerKey, ...core }: Pick<Core, 'devices' | 'ownerKey' | 'folder'>,
  kind: keyof typeof MAP_FILE_KINDS,
  fetch: (tile: Tile, signal?: AbortSignal) => Promise<Uint8Array>,
) {
  const { nameOf, names, mostBrowsed } = MAP_FILE_KINDS[kind];
  const folder = `${core.folder}/tiles`;
  const inTurn = oneAtATime();
  const listOf = (tiles: Tile[]) => JSON.stringify(tiles.map(nameOf));

  const put = ({ areaId, stamp }: Download, tiles: Tile[], contents: Uint8Array[]) =>
    inTurn(async () => {
      await Promise.all(tiles.map((tile, at) => files.write(`${folder}/${nameOf(tile)}`, contents[at]!)));
      await database.write(
        tiles.map((tile, at) => [INSERT, ownerKey, areaId, stamp, nameOf(tile), contents[at]!.length]),
      );
    });

  const rowsOf = (tiles: Tile[]) =>
    database.read<Download & { tile: string }>(
      `SELECT tile, area_id AS areaId, stamp FROM map_tiles WHERE account_id = ? AND ${IS_LISTED}`,
      ownerKey,
      listOf(tiles),
    );

  async function missing(tiles: Tile[], counts: (holder: Download) => boolean = () => true) {
    const held = new Set((await rowsOf(tiles)).filter(counts).map(({ tile }) => tile));
    return tiles.filter((tile) => !held.has(nameOf(tile)));
  }

  const forget = (areaId: string, which: string, value: SqlValue) =>
    inTurn(async () => {
      const chosen = `FROM map_tiles AS own WHERE account_id = ?1 AND area_id = ?2 AND tile GLOB '${names}' ${which}`;
      const doomed = await database.read<{ tile: string; holders: number }>(
        `SELECT tile, (SELECT count(*) FROM map_tiles WHERE account_id = ?1 AND tile = own.tile) AS holders ${chosen}`,
        ownerKey,
        areaId,
        value,
      );
      if (doomed.length === 0) return;
      await database.write([
        [`DELETE FROM map_tiles WHERE rowid IN (SELECT rowid ${chosen})`, ownerKey, areaId, value],
      ]);
      for (const { tile, holders } of doomed) if (holders === 1) await files.remove(`${folder}/${tile}`);
    });

  return {
    folder,
    put,
    /** Those that no download holds, of the downloads that count. */
    missing,
    holdersOf: async (tile: Tile) => (await rowsOf([tile])).map(({ areaId }) => areaId),
    fetch: (tiles: Tile[], signal?: AbortSignal) => Promise.all(tiles.map((tile) => fetch(tile, signal))),
    /** In turn, so that it never finds a file half written. */
    read: (tile: Tile) => inTurn(() => files.read(`${folder}/${nameOf(tile)}`)),
    async putBrowsed(tiles: Tile[], contents: Uint8Array[]) {
      await put({ areaId: BROWSED, stamp: clock.now() }, tiles, contents);
      await forget(BROWSED, 'ORDER BY stamp DESC, rowid DESC LIMIT -1 OFFSET ?3', mostBrowsed);
    },
    /** Makes them the last to be pushed out. */
    markUsed: (tiles: Tile[]) =>
      database.write([
        [
          `UPDATE map_tiles SET stamp = ? WHERE account_id = ? AND area_id = ? AND ${IS_LISTED}`,
          clock.now(),
          ownerKey,
          BROWSED,
          listOf(tiles),
        ],
      ]),
    async bytesOf(areaId: string) {
      const [sum] = await database.read<{ bytes: number }>(
        `SELECT total(bytes) AS bytes FROM map_tiles WHERE account_id = ? AND area_id = ? AND tile GLOB '${names}'`,
        ownerKey,
        areaId,
      );
      return sum!.bytes;
    },
    drop: (areaId: string, exceptStamp: number | null = null) =>
      forget(areaId, 'AND stamp IS NOT ?3', exceptStamp),
  };
}
