import type { Position } from '@licol/domain/common/geo';

export type Cell = [column: number, row: number];
export type Window = [left: number, top: number, right: number, bottom: number];

/** A grid of heights in metres, as a file holds it. Whole numbers of a `Cell` are where a height was taken. */
export interface Raster {
  width: number;
  height: number;
  toCell(position: Position): Cell;
  toPosition(cell: Cell): Position;
  /** Row by row, with NaN where there is no height. The right and bottom edges are left out. */
  read(window: Window): Promise<Float32Array>;
}

/** For a grid that is all in memory. */
export const windowReader =
  (heights: Float32Array, width: number): Raster['read'] =>
  async ([left, top, right, bottom]) => {
    const part = new Float32Array((right - left) * (bottom - top));
    for (let row = top; row < bottom; row++) {
      part.set(heights.subarray(row * width + left, row * width + right), (row - top) * (right - left));
    }
    return part;
  };
