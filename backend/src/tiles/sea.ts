import { TILE_POINTS, type Tile } from '@licol/domain/common/mercator';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { sumBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { Shape } from '../utils/shapes';
import { pointsPerMetre, pointsPerUnit } from './frame';
import type { Pen } from './pen';
import { LAND, WATER } from './style';

/** The world's outline can be this far off, so within this distance an imported coastline overrules it. */
export const COAST_REACH_M = 4000;
const LARGEST_SQUARE = 32;
const SMALLEST_SQUARE = 1;
const TIE = 1e-7;

type Segment = [x: number, y: number, stepX: number, stepY: number];

/**
 * Tells land from sea by the side of the nearest piece of coast. Unlike filling rings, this works on the loose
 * ends that an extract's edge leaves. Beyond such an end there is no telling, and no colour.
 */
function createSounder(tile: Tile, coastline: Shape[]) {
  const scale = pointsPerUnit(tile.z);
  const reach = COAST_REACH_M * pointsPerMetre(tile);
  const segments: Segment[] = [];
  const index = new Flatbush(sumBy(coastline, (line) => line.length / 2 - 1));
  for (const line of coastline) {
    for (let at = 2; at < line.length; at += 2) {
      const x = line[at - 2]! * scale - tile.x * TILE_POINTS;
      const y = line[at - 1]! * scale - tile.y * TILE_POINTS;
      const stepX = (line[at]! - line[at - 2]!) * scale;
      const stepY = (line[at + 1]! - line[at - 1]!) * scale;
      segments.push([x, y, stepX, stepY]);
      index.add(
        x + Math.min(0, stepX),
        y + Math.min(0, stepY),
        x + Math.max(0, stepX),
        y + Math.max(0, stepY),
      );
    }
  }
  index.finish();

  function measure(pointX: number, pointY: number, segment: number) {
    const [x, y, stepX, stepY] = segments[segment]!;
    const squared = stepX ** 2 + stepY ** 2;
    const along = Math.min(1, Math.max(0, ((pointX - x) * stepX + (pointY - y) * stepY) / squared || 0));
    return {
      along,
      distance: Math.sqrt((x + along * stepX - pointX) ** 2 + (y + along * stepY - pointY) ** 2),
      seaward: (stepX * (pointY - y) - stepY * (pointX - x)) / Math.sqrt(squared) || 0,
    };
  }

  return (x: number, y: number) => {
    const atMost = measure(x, y, index.neighbors(x, y, 1)[0]!).distance + TIE;
    const near = index.neighbors(x, y, Infinity, atMost).map((segment) => measure(x, y, segment));
    const distance = Math.min(...near.map((piece) => piece.distance));
    // At a corner, the segments on both sides of it are nearest, and decide together.
    const nearest = near.filter((piece) => piece.distance <= distance + TIE);
    const isLooseEnd = nearest.every(({ along }) => along === 0) || nearest.every(({ along }) => along === 1);
    if (isLooseEnd || distance > reach) return { distance };
    return { distance, colour: sumBy(nearest, (piece) => piece.seaward) > 0 ? WATER : LAND };
  };
}

/** Paints land and sea near an imported coastline, in squares that get smaller toward the shore. */
export function drawCoast(context: SKRSContext2D, pen: Pen, tile: Tile, coastline: Shape[]) {
  if (coastline.length === 0) return;
  const sound = createSounder(tile, coastline);

  function paint(x: number, y: number, side: number): void {
    const half = side / 2;
    const { colour, distance } = sound(x + half, y + half);
    const corners = (step: number) =>
      [
        [x, y],
        [x + step, y],
        [x, y + step],
        [x + step, y + step],
      ] as const;
    const isPlain =
      side === SMALLEST_SQUARE ||
      (distance > half * Math.SQRT2 &&
        corners(side).every(([atX, atY]) => sound(atX, atY).colour === colour));
    if (!isPlain) return corners(half).forEach(([atX, atY]) => paint(atX, atY, half));
    if (!colour) return;
    context.fillStyle = colour;
    context.fillRect(x, y, side, side);
  }

  for (let y = 0; y < TILE_POINTS; y += LARGEST_SQUARE) {
    for (let x = 0; x < TILE_POINTS; x += LARGEST_SQUARE) paint(x, y, LARGEST_SQUARE);
  }
  // Hides the steps of the smallest squares.
  pen.stroke(coastline, WATER, SMALLEST_SQUARE * Math.SQRT2);
}
