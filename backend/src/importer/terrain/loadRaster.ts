import { haversineM, toLatLng, type Position } from '@licol/domain/common/geo';
import { fromWorld, tilesIn, type Tile } from '@licol/domain/common/mercator';
import {
  packHeight,
  PATCH_CELLS,
  PATCH_SIDE,
  SEA,
  SQUARE_ZOOM,
  type PlacedPatch,
} from '@licol/domain/terrain/heights';
import { chunk, clamp, groupBy, range } from 'es-toolkit';
import type { Queryable } from '../../config/db';
import { SetupError } from '../../config/settings';
import type { Counts, Dataset } from '../../models/datasets';
import { replaceTerrain } from '../../models/terrain';
import { boundsOf, toShape } from '../../utils/shapes';
import type { Cell, Raster, Window } from './raster';
import { coastFinder } from './seaCells';

/** One square of a finer file would not fit in memory. */
const SMALLEST_CELL_M = 0.9;
const WIDEST_CELL_M = 300;
/** Squares are read several at a time, up to about this many cells, since a file in strips unpacks whole rows. */
const CELLS_AT_ONCE = 8e6;
const SQUARE_M = 7000;
const POINTS_ALONG_AN_EDGE = 16;

function outlineOf({ width, height, toPosition }: Raster): Position[] {
  const shares = range(POINTS_ALONG_AN_EDGE + 1).map((step) => step / POINTS_ALONG_AN_EDGE);
  return shares
    .flatMap((share): Cell[] => [
      [share, 0],
      [share, 1],
      [0, share],
      [1, share],
    ])
    .map(([across, down]) => toPosition([across * width - 0.5, down * height - 0.5]));
}

function positionIn({ z, x, y }: Tile, across: number, down: number): Position {
  const { lat, lng } = fromWorld({ x: (x + across) / 2 ** z, y: (y + down) / 2 ** z });
  return [lng, lat];
}

function windowAround({ width, height, toCell }: Raster, tiles: Tile[]): Window {
  const cells = tiles.flatMap((tile) =>
    range(9).map((point) => toCell(positionIn(tile, (point % 3) / 2, Math.floor(point / 3) / 2))),
  );
  const [columns, rows] = [cells.map((cell) => cell[0]), cells.map((cell) => cell[1])];
  const first = (values: number[], limit: number) => clamp(Math.floor(Math.min(...values)) - 1, 0, limit);
  const end = (values: number[], limit: number) => clamp(Math.ceil(Math.max(...values)) + 2, 0, limit);
  return [first(columns, width), first(rows, height), end(columns, width), end(rows, height)];
}

/** Between the four nearest heights, leaving out those that are missing. A file reaches half a cell past its last. */
const samplerOf =
  (heights: Float32Array, [left, top, right, bottom]: Window) =>
  ([column, row]: Cell) => {
    let sum = 0;
    let weights = 0;
    for (let corner = 0; corner < 4; corner++) {
      const x = Math.floor(column) + (corner & 1);
      const y = Math.floor(row) + (corner >> 1);
      if (x < left || x >= right || y < top || y >= bottom) continue;
      const height = heights[(y - top) * (right - left) + x - left]!;
      if (Number.isNaN(height)) continue;
      const weight = (1 - Math.abs(column - x)) * (1 - Math.abs(row - y));
      sum += weight * height;
      weights += weight;
    }
    return weights >= 1 / 4 ? sum / weights : NaN;
  };

function patchOf({ toCell, width, height }: Raster, tile: Tile, heightAt: (cell: Cell) => number) {
  const diagonal = range(PATCH_SIDE).map((step) => positionIn(tile, step / PATCH_CELLS, step / PATCH_CELLS));
  const isNearCoast = coastFinder(tile);
  return new Uint16Array(PATCH_SIDE ** 2).map((_, at) => {
    const column = at % PATCH_SIDE;
    const row = Math.floor(at / PATCH_SIDE);
    const cell = toCell([diagonal[column]![0], diagonal[row]![1]]);
    const heightM = heightAt(cell);
    const isInFile = cell[0] >= -0.5 && cell[1] >= -0.5 && cell[0] <= width - 0.5 && cell[1] <= height - 0.5;
    return !heightM && isInFile && isNearCoast(column, row) ? SEA : packHeight(heightM);
  });
}

async function* patchesOf(raster: Raster, tiles: Tile[], cellM: number): AsyncGenerator<PlacedPatch> {
  const atOnce = Math.ceil(CELLS_AT_ONCE / (SQUARE_M / cellM) ** 2);
  const runs = Object.values(groupBy(tiles, ({ y }) => y)).flatMap((row) => chunk(row, Math.min(atOnce, 32)));
  for (const run of runs) {
    const window = windowAround(raster, run);
    if (window[0] === window[2] || window[1] === window[3]) continue;
    const heightAt = samplerOf(await raster.read(window), window);
    for (const tile of run) {
      const heights = patchOf(raster, tile, heightAt);
      if (heights.some(Boolean)) yield { x: tile.x, y: tile.y, heights };
    }
  }
}

/** Stores a file's heights on the map's own squares, whatever its projection and its cells. */
export async function loadRaster(transaction: Queryable, dataset: Dataset, raster: Raster): Promise<Counts> {
  const outline = outlineOf(raster);
  if (!outline.every(([lng, lat]) => Math.abs(lng) <= 181 && Math.abs(lat) <= 91))
    throw new SetupError('its corners are not on the Earth. Check its projection.');
  const cellM = haversineM(toLatLng(raster.toPosition([0, 0])), toLatLng(raster.toPosition([0, 1])));
  if (cellM < SMALLEST_CELL_M)
    throw new SetupError('its cells are under a metre wide. Make them wider with "gdalwarp -tr 25 25".');
  if (cellM > WIDEST_CELL_M)
    throw new SetupError(`its cells are too wide to tell a path's slope: over ${WIDEST_CELL_M} m.`);
  const bounds = boundsOf([toShape(outline)]);
  const patches = patchesOf(raster, tilesIn(bounds, SQUARE_ZOOM), cellM);
  const count = await replaceTerrain(transaction, dataset.id, { cellM, bounds }, patches);
  if (count === 0) throw new SetupError('it holds no height.');
  return { 'squares of heights': count };
}
