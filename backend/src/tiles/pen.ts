import type { Tile } from '@licol/domain/common/mercator';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { WORLD_UNITS, type Shape } from '../utils/shapes';
import { pointsPerUnit, tileBox } from './frame';

/** More than half of the widest stroke, in points. */
export const STROKE_REACH = 12;
const SHORTEST_STEP = 0.6;

export type Pen = ReturnType<typeof createPen>;

/** Draws stored shapes on a tile. Each call to the canvas is dear, so vertices that would not show are left out. */
export function createPen(context: SKRSContext2D, tile: Tile) {
  const scale = pointsPerUnit(tile.z);
  const { minX: left, minY: top } = tileBox(tile, 0, WORLD_UNITS);
  const { minX, minY, maxX, maxY } = tileBox(tile, STROKE_REACH, WORLD_UNITS);

  /** A bit for each side of the tile that the vertex lies beyond. */
  function sidesAt(shape: Shape, at: number) {
    const x = shape[at]!;
    const y = shape[at + 1]!;
    return (x < minX ? 1 : x > maxX ? 2 : 0) | (y < minY ? 4 : y > maxY ? 8 : 0);
  }

  function mayShow(shape: Shape) {
    let sides = 15;
    for (let at = 0; at < shape.length && sides; at += 2) sides &= sidesAt(shape, at);
    return sides === 0;
  }

  function trace(shape: Shape, keepLength = false) {
    context.moveTo((shape[0]! - left) * scale, (shape[1]! - top) * scale);
    for (let last = 0, at = 2; at < shape.length; at += 2) {
      if (at + 2 < shape.length) {
        if (!keepLength && sidesAt(shape, last) & sidesAt(shape, at) & sidesAt(shape, at + 2)) continue;
        const step = Math.abs(shape[at]! - shape[last]!) + Math.abs(shape[at + 1]! - shape[last + 1]!);
        if (step * scale < SHORTEST_STEP) continue;
      }
      context.lineTo((shape[at]! - left) * scale, (shape[at + 1]! - top) * scale);
      last = at;
    }
  }

  return {
    /** Each area is its rings, holes included. */
    fill(areas: Shape[][], colour: string) {
      context.fillStyle = colour;
      for (const rings of areas) {
        context.beginPath();
        for (const ring of rings) if (mayShow(ring)) trace(ring);
        context.fill();
      }
    },

    stroke(lines: Shape[], colour: string, width: number, dash: number[] = []) {
      const shown = lines.filter(mayShow);
      if (shown.length === 0) return;
      const isDashed = dash.length > 0;
      context.strokeStyle = colour;
      context.lineWidth = width;
      context.lineCap = isDashed || width < 2 ? 'butt' : 'round';
      context.lineJoin = width < 3 ? 'bevel' : 'round';
      context.setLineDash(dash);
      for (const line of shown) {
        context.beginPath();
        // Dashes must fall alike in neighbouring tiles.
        trace(line, isDashed);
        context.stroke();
      }
    },
  };
}
