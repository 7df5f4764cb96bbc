import { WORLD_UNITS } from '@licol/domain/common/grid';
import type { Tile } from '@licol/domain/common/mercator';
import { CELL_UNITS, PATCH_CELLS } from '@licol/domain/terrain/heights';
import { contours } from 'd3-contour';
import { pointsPerUnit, tileBox } from './frame';

/** Lines are traced this far round the tile, so that they are rounded alike on both sides of its edge. */
const MARGIN_CELLS = 2;
/** Corners are cut until a line's pieces are about this long, in points. */
const SMOOTH_PIECE = 6;

/** A wide view skips cells. */
const cellUnitsAt = (zoom: number) => Math.max(CELL_UNITS, WORLD_UNITS / 2 ** zoom / PATCH_CELLS);

/** In points. */
export const heightGridReach = (zoom: number) => (MARGIN_CELLS + 1) * cellUnitsAt(zoom) * pointsPerUnit(zoom);

/** Chaikin's corner cutting. */
function cutCorners(line: number[]): number[] {
  const cut = [];
  for (let at = 2; at < line.length; at += 2) {
    const stepX = (line[at]! - line[at - 2]!) / 4;
    const stepY = (line[at + 1]! - line[at - 1]!) / 4;
    cut.push(line[at - 2]! + stepX, line[at - 1]! + stepY, line[at]! - stepX, line[at + 1]! - stepY);
  }
  const isRing = line[0] === line.at(-2) && line[1] === line.at(-1);
  return isRing ? cut.concat(cut.slice(0, 2)) : line.slice(0, 2).concat(cut, line.slice(-2));
}

/** A value at each corner of the height cells in and around a tile, and the means to trace lines through them. */
export function sampleGrid(tile: Tile, valueAt: (x: number, y: number) => number) {
  const cell = cellUnitsAt(tile.z);
  const box = tileBox(tile, MARGIN_CELLS * cell * pointsPerUnit(tile.z), WORLD_UNITS);
  const side = (box.maxX - box.minX) / cell + 1;
  const values: number[] = [];
  for (let y = box.minY; y <= box.maxY; y += cell) {
    for (let x = box.minX; x <= box.maxX; x += cell) values.push(valueAt(x, y));
  }
  const tracer = contours().size([side, side]);

  /** The library puts each value in the middle of a cell. */
  function onGrid(ring: number[][]) {
    const line = [];
    for (const point of ring)
      line.push(box.minX + (point[0]! - 0.5) * cell, box.minY + (point[1]! - 0.5) * cell);
    return line;
  }

  return {
    box,
    values,
    /** Around the values above a level. They close outside the box, and along the edge of what is known. */
    ringsAt: (level: number) => tracer.contour(values, level).coordinates.flat().map(onGrid),
    smooth(line: number[]) {
      for (let piece = cell * pointsPerUnit(tile.z); piece > SMOOTH_PIECE; piece /= 2)
        line = cutCorners(line);
      return new Int32Array(line);
    },
  };
}
