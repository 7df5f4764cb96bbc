import { lengthOf } from '@licol/domain/common/grid';
import type { Tile } from '@licol/domain/common/mercator';
import type { Contour } from '../contours';
import { overlaps, pointsPerUnit, tileBox, worldPoints } from '../frame';
import type { Label } from './label';
import { setInType } from './lettering';
import { CONTOUR_TYPE } from './typefaces';

const FIRST_ZOOM = 14;
const MOST_IN_A_TILE = 3;
/** Half of the room that a height takes, in points. */
const RADIUS = 14;
const STRAIGHT_ENOUGH = 0.97;

/** Straight stretches of a line that are as long as a label. */
function* straightStretches({ line }: Contour, scale: number) {
  for (let from = 0, to = 2, length = 0; to < line.length; to += 2) {
    length += lengthOf(line[to]! - line[to - 2]!, line[to + 1]! - line[to - 1]!);
    if (length * scale < 2 * RADIUS) continue;
    const [stepX, stepY] = [line[to]! - line[from]!, line[to + 1]! - line[from + 1]!];
    if (lengthOf(stepX, stepY) > STRAIGHT_ENOUGH * length)
      yield {
        x: (line[from]! + stepX / 2) * scale,
        y: (line[from + 1]! + stepY / 2) * scale,
        angle: Math.atan(stepY / stepX),
      };
    from = to;
    length = 0;
  }
}

/** Heights along the bold contours, or any where there are none. Each lies within the tile, clear of the names. */
export function contourLabels(tile: Tile, contours: Contour[], names: Label[]): Label[] {
  if (tile.z < FIRST_ZOOM) return [];
  const inner = tileBox(tile, -3 * RADIUS, worldPoints(tile.z));
  const bold = contours.filter(({ isIndex }) => isIndex);
  const labels: Label[] = [];
  for (const contour of bold.length > 0 ? bold : contours) {
    const text = String(contour.heightM);
    if (labels.length >= (bold.length > 0 ? MOST_IN_A_TILE : 1)) break;
    if (labels.some(({ lettering }) => lettering.text === text)) continue;
    for (const { x, y, angle } of straightStretches(contour, pointsPerUnit(tile.z))) {
      const box = { minX: x - RADIUS, minY: y - RADIUS, maxX: x + RADIUS, maxY: y + RADIUS };
      const isTaken = [...names, ...labels].some(({ boxes }) => boxes.some((other) => overlaps(box, other)));
      if (isTaken || !overlaps(box, inner)) continue;
      const lettering = setInType(text, CONTOUR_TYPE, tile.z);
      labels.push({ x, y, lettering, phrases: [{ x, y, angle, text }], rank: Infinity, boxes: [box] });
      break;
    }
  }
  return labels;
}
