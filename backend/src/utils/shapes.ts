import type { Position } from '@licol/domain/common/geo';
import { fromWorld, worldX, worldY, type WorldBox } from '@licol/domain/common/mercator';

/** Shapes are stored on a grid of this many units to a side of the world, each under 4 cm. */
export const WORLD_UNITS = 2 ** 30;

/** A point, a line or a ring, as x, y, x, y… on that grid. */
export type Shape = Int32Array;

export function toShape(positions: readonly Position[]): Shape {
  const shape = new Int32Array(positions.length * 2);
  positions.forEach((position, index) => {
    shape[index * 2] = Math.round(worldX(position[0]) * WORLD_UNITS);
    shape[index * 2 + 1] = Math.round(worldY(position[1]) * WORLD_UNITS);
  });
  return shape;
}

/** Rounded to six decimals, about 10 cm. */
export function positionAt(shape: Shape, vertex: number): Position {
  const { lat, lng } = fromWorld({
    x: shape[vertex * 2]! / WORLD_UNITS,
    y: shape[vertex * 2 + 1]! / WORLD_UNITS,
  });
  return [Math.round(lng * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

/** Reads a `geometry` column: 32-bit integers, each shape's length and then its values. */
export function decodeShapes(geometry: Uint8Array): Shape[] {
  const aligned = geometry.byteOffset % 4 === 0 ? geometry : new Uint8Array(geometry);
  const values = new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length / 4);
  const shapes = [];
  for (let at = 0; at < values.length; at += values[at]! + 1) {
    shapes.push(values.subarray(at + 1, at + 1 + values[at]!));
  }
  return shapes;
}

/** As PostgreSQL reads a `box`. */
export const boxText = ({ minX, minY, maxX, maxY }: WorldBox) => `(${minX},${minY}),(${maxX},${maxY})`;
