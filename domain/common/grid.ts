import type { LatLng, Position } from './geo';
import { fromWorld, worldSideM, worldX, worldY } from './mercator';

/** Map data lies on a Web Mercator grid of this many units to a side of the world, each under 4 cm. */
export const WORLD_UNITS = 2 ** 30;

export interface GridPoint {
  x: number;
  y: number;
}

/** x, y, x, y… on the grid. */
export type GridLine = ArrayLike<number>;

export const gridX = (lng: number) => Math.round(worldX(lng) * WORLD_UNITS);
export const gridY = (lat: number) => Math.round(worldY(lat) * WORLD_UNITS);
export const toGrid = ({ lat, lng }: LatLng): GridPoint => ({ x: gridX(lng), y: gridY(lat) });

/** Rounded to six decimals, about 10 cm. */
export function fromGrid(x: number, y: number): Position {
  const { lat, lng } = fromWorld({ x: x / WORLD_UNITS, y: y / WORLD_UNITS });
  return [Math.round(lng * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

/** Rounded, since JavaScript engines differ in the last digit of a cosine and routes must not. */
export const metresPerUnitAt = (y: number) => Math.round(worldSideM(fromGrid(0, y)[1])) / WORLD_UNITS;

/** Where a segment from the origin comes nearest to a point: 0 at its start, 1 at its end. */
export const nearestShare = (x: number, y: number, stepX: number, stepY: number) =>
  Math.min(1, Math.max(0, (x * stepX + y * stepY) / (stepX * stepX + stepY * stepY) || 0));

/** Several times faster than Math.hypot. */
export const lengthOf = (x: number, y: number) => Math.sqrt(x * x + y * y);

/** For each vertex, how far along the line it lies. */
export function distancesAlong(line: GridLine, metresPerUnit: number): number[] {
  const distances = [0];
  for (let at = 2, soFar = 0; at < line.length; at += 2) {
    soFar += lengthOf(line[at]! - line[at - 2]!, line[at + 1]! - line[at - 1]!) * metresPerUnit;
    distances.push(soFar);
  }
  return distances;
}

export interface PointOnGridLine extends GridPoint {
  /** The point lies between this vertex and the next. */
  vertex: number;
  units: number;
}

export function nearestOnGridLine({ x, y }: GridPoint, line: GridLine): PointOnGridLine {
  let best = { x, y, vertex: 0, units: Infinity };
  for (let at = 0; at + 2 < line.length; at += 2) {
    const stepX = line[at + 2]! - line[at]!;
    const stepY = line[at + 3]! - line[at + 1]!;
    const share = nearestShare(x - line[at]!, y - line[at + 1]!, stepX, stepY);
    const nearX = Math.round(line[at]! + share * stepX);
    const nearY = Math.round(line[at + 1]! + share * stepY);
    const units = lengthOf(nearX - x, nearY - y);
    if (units < best.units) best = { x: nearX, y: nearY, vertex: at / 2, units };
  }
  return best;
}
