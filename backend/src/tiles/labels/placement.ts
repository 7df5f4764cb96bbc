import type { Tile } from '@licol/domain/common/mercator';
import { overlaps, tileBox, worldPoints } from '../frame';
import type { Label } from './label';

/** No label's room reaches further from its position, in points. */
export const LABEL_RADIUS = 84;
const POINT_ROUNDS = 2;

// A label that shows in a tile is within one radius of it. It depends on rivals two radii away,
// and each round after the first adds the rivals' rivals and theirs.
export const LINE_LABEL_REACH = 3 * LABEL_RADIUS;
export const POINT_LABEL_REACH = LINE_LABEL_REACH + (2 * POINT_ROUNDS - 1) * 2 * LABEL_RADIUS;

const isCompact = ({ x, y, boxes }: Label) =>
  boxes.every((box) => Math.max(x - box.minX, box.maxX - x, y - box.minY, box.maxY - y) <= LABEL_RADIUS);

function areRivals(a: Label, b: Label) {
  if (Math.abs(a.x - b.x) >= 2 * LABEL_RADIUS || Math.abs(a.y - b.y) >= 2 * LABEL_RADIUS) return false;
  return (
    a.lettering.text === b.lettering.text ||
    a.boxes.some((box) => b.boxes.some((other) => overlaps(box, other)))
  );
}

const inOrder = (labels: Label[]) =>
  labels
    .filter(isCompact)
    .sort(
      (a, b) => a.rank - b.rank || a.x - b.x || a.y - b.y || a.lettering.text.localeCompare(b.lettering.text),
    );

/** Those that no better label stands in the way of, whether or not that one is shown. */
const unbeaten = (ordered: Label[]) =>
  ordered.filter((label) => ordered.find((other) => areRivals(label, other)) === label);

const clearOf = (shown: Label[], labels: Label[]) =>
  labels.filter((label) => !shown.some((other) => areRivals(label, other)));

/**
 * Placing labels one after the other would let a far label decide about a near one through a chain of collisions,
 * and two tiles would then disagree about a label across their edge. A fixed number of rounds keeps each
 * decision within a known reach.
 */
export function chooseLabels(tile: Tile, atPoints: Label[], alongLines: Label[]): Label[] {
  const shown: Label[] = [];
  const points = inOrder(atPoints);
  for (let round = 0; round < POINT_ROUNDS; round++) shown.push(...unbeaten(clearOf(shown, points)));
  shown.push(...clearOf(shown, unbeaten(inOrder(alongLines))));
  const frame = tileBox(tile, 0, worldPoints(tile.z));
  return shown.filter((label) => label.boxes.some((box) => overlaps(box, frame)));
}
