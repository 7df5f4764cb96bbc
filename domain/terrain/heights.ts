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
export const SEA = 1;
const LOWEST_M = -500;
const HIGHEST_M = 9000;
const STEPS_PER_M = 5;

export const isOnEarth = (heightM: number) => heightM > LOWEST_M && heightM < HIGHEST_M;
export const packHeight = (heightM: number) =>
  isOnEarth(heightM) ? Math.round((heightM - LOWEST_M) * STEPS_PER_M) : NO_HEIGHT;

/** Metres above the sea at a point of the grid, or NaN where that is not known. */
export type HeightAt = (x: number, y: number) => number;

export const squareKey = (x: number, y: number) => (x << SQUARE_ZOOM) + y;

export interface PlacedPatch {
  x: number;
  y: number;
  heights: HeightPatch;
}

function patchFinder(patches: PlacedPatch[]) {
  const bySquare = new Map(patches.map(({ x, y, heights }) => [squareKey(x, y), heights]));
  return (x: number, y: number) => bySquare.get(squareKey((x / SQUARE_UNITS) | 0, (y / SQUARE_UNITS) | 0));
}

/** Of the cell that holds a point. */
const northWestCorner = (x: number, y: number) =>
  (((y % SQUARE_UNITS) / CELL_UNITS) | 0) * PATCH_SIDE + (((x % SQUARE_UNITS) / CELL_UNITS) | 0);

export function heightsFrom(patches: PlacedPatch[]): HeightAt {
  const patchAt = patchFinder(patches);
  return (x, y) => {
    const patch = patchAt(x, y);
    if (!patch?.length) return NaN;
    const top = northWestCorner(x, y);
    const bottom = top + PATCH_SIDE;
    if (patch[top]! <= SEA || patch[top + 1]! <= SEA || patch[bottom]! <= SEA || patch[bottom + 1]! <= SEA)
      return NaN;
    const east = (x / CELL_UNITS) % 1;
    const above = patch[top]! * (1 - east) + patch[top + 1]! * east;
    const below = patch[bottom]! * (1 - east) + patch[bottom + 1]! * east;
    return (above + (below - above) * ((y / CELL_UNITS) % 1)) / STEPS_PER_M + LOWEST_M;
  };
}

/** The stored value at a corner of a cell, which may be `SEA` or `NO_HEIGHT`. */
export function packedHeightsFrom(patches: PlacedPatch[]) {
  const patchAt = patchFinder(patches);
  return (x: number, y: number) => patchAt(x, y)?.[northWestCorner(x, y)] ?? NO_HEIGHT;
}

/** From its lowest ground to its highest, in metres. */
export function reliefOf(heights: HeightPatch): number {
  let [lowest, highest] = [Infinity, 0];
  for (const height of heights) {
    if (height > SEA && height < lowest) lowest = height;
    if (height > highest) highest = height;
  }
  return Math.max(0, highest - lowest) / STEPS_PER_M;
}
