import { WORLD_UNITS } from '../common/grid';

/** Heights and ways are both cut into the Web Mercator squares of this zoom, about 6.5 km wide in France. */
export const SQUARE_ZOOM = 12;
export const SQUARE_UNITS = WORLD_UNITS / 2 ** SQUARE_ZOOM;

/** Cells to a side of a square, each about 50 m wide. */
export const PATCH_CELLS = 128;
export const PATCH_SIDE = PATCH_CELLS + 1;
export const CELL_UNITS = SQUARE_UNITS / PATCH_CELLS;

/** The packed heights at the corners of a square's cells, in rows from the north-west. Neighbours share an edge. */
export type HeightPatch = Uint16Array;

export const NO_HEIGHT = 0;
const LOWEST_M = -500;
const HIGHEST_M = 9000;
const STEPS_PER_M = 5;

export const isOnEarth = (heightM: number) => heightM > LOWEST_M && heightM < HIGHEST_M;
export const packHeight = (heightM: number) =>
  isOnEarth(heightM) ? Math.round((heightM - LOWEST_M) * STEPS_PER_M) : NO_HEIGHT;

/** Metres above the sea at a point of the grid, or NaN where that is not known. */
export type HeightAt = (x: number, y: number) => number;

export const squareKey = (x: number, y: number) => (x << SQUARE_ZOOM) + y;

export function heightsFrom(patches: { x: number; y: number; heights: HeightPatch }[]): HeightAt {
  const bySquare = new Map(patches.map(({ x, y, heights }) => [squareKey(x, y), heights]));
  return (x, y) => {
    const patch = bySquare.get(squareKey(Math.floor(x / SQUARE_UNITS), Math.floor(y / SQUARE_UNITS)));
    if (!patch?.length) return NaN;
    const across = (x % SQUARE_UNITS) / CELL_UNITS;
    const down = (y % SQUARE_UNITS) / CELL_UNITS;
    const at = (down | 0) * PATCH_SIDE + (across | 0);
    const east = across % 1;
    const above = (patch[at] || NaN) * (1 - east) + (patch[at + 1] || NaN) * east;
    const below = (patch[at + PATCH_SIDE] || NaN) * (1 - east) + (patch[at + PATCH_SIDE + 1] || NaN) * east;
    return (above + (below - above) * (down % 1)) / STEPS_PER_M + LOWEST_M;
  };
}
