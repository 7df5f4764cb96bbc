import { fromWorld, TILE_POINTS, worldSideM, type Tile, type WorldBox } from '@licol/domain/common/mercator';
import { WORLD_UNITS } from '../utils/shapes';

/** The side of the whole map at a zoom, in points. */
export const worldPoints = (zoom: number) => TILE_POINTS * 2 ** zoom;

export const pointsPerUnit = (zoom: number) => worldPoints(zoom) / WORLD_UNITS;

export const pointsPerMetre = ({ z, y }: Tile) =>
  worldPoints(z) / worldSideM(fromWorld({ x: 0, y: (y + 0.5) / 2 ** z }).lat);

/** The tile and a margin in points, on a square world of the given side. */
export function tileBox({ z, x, y }: Tile, margin: number, worldSide = 1): WorldBox {
  const scale = worldSide / worldPoints(z);
  return {
    minX: (x * TILE_POINTS - margin) * scale,
    minY: (y * TILE_POINTS - margin) * scale,
    maxX: ((x + 1) * TILE_POINTS + margin) * scale,
    maxY: ((y + 1) * TILE_POINTS + margin) * scale,
  };
}

export const overlaps = (a: WorldBox, b: WorldBox) =>
  a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
