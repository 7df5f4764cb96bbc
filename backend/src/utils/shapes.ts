import { toLatLng, type Position } from '@licol/domain/common/geo';
import { fromGrid, gridX, gridY, WORLD_UNITS } from '@licol/domain/common/grid';
import type { WorldBox } from '@licol/domain/common/mercator';

export { gridX, gridY, WORLD_UNITS };

/** A stored point, line or ring, as x, y, x, y… on the grid. */
export type Shape = Int32Array;

/** To be filled. It comes from Node's pool of buffers, since an allocation of its own is several times slower. */
export function newShape(vertices: number): Shape {
  const { buffer, byteOffset } = Buffer.allocUnsafe(vertices * 8);
  return new Int32Array(buffer, byteOffset, vertices * 2);
}

export function toShape(positions: readonly Position[]): Shape {
  const shape = newShape(positions.length);
  positions.forEach(([lng, lat], index) => {
    shape[index * 2] = gridX(lng);
    shape[index * 2 + 1] = gridY(lat);
  });
  return shape;
}

export const positionAt = (shape: Shape, vertex: number) =>
  fromGrid(shape[vertex * 2]!, shape[vertex * 2 + 1]!);

export function positionsOf(shape: Shape): Position[] {
  const positions = [];
  for (let vertex = 0; vertex * 2 < shape.length; vertex++) positions.push(positionAt(shape, vertex));
  return positions;
}

export const centreOf = ({ minX, minY, maxX, maxY }: WorldBox) =>
  toLatLng(fromGrid(((minX + maxX) / 2) * WORLD_UNITS, ((minY + maxY) / 2) * WORLD_UNITS));

export function boundsOf(shapes: readonly Shape[]): WorldBox {
  let minX = WORLD_UNITS;
  let minY = WORLD_UNITS;
  let maxX = 0;
  let maxY = 0;
  for (const shape of shapes) {
    for (let at = 0; at < shape.length; at += 2) {
      minX = Math.min(minX, shape[at]!);
      maxX = Math.max(maxX, shape[at]!);
      minY = Math.min(minY, shape[at + 1]!);
      maxY = Math.max(maxY, shape[at + 1]!);
    }
  }
  return {
    minX: minX / WORLD_UNITS,
    minY: minY / WORLD_UNITS,
    maxX: maxX / WORLD_UNITS,
    maxY: maxY / WORLD_UNITS,
  };
}

export function encodeShapes(shapes: readonly Shape[]): Buffer {
  const geometry = Buffer.allocUnsafe(shapes.reduce((bytes, shape) => bytes + 4 + shape.byteLength, 0));
  const values = new Int32Array(geometry.buffer, geometry.byteOffset, geometry.length / 4);
  let at = 0;
  for (const shape of shapes) {
    values[at] = shape.length;
    values.set(shape, at + 1);
    at += shape.length + 1;
  }
  return geometry;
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
