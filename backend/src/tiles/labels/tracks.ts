import { lengthOf } from '@licol/domain/common/grid';
import type { WorldPoint } from '@licol/domain/common/mercator';
import { range } from 'es-toolkit';
import type { Shape } from '../../utils/shapes';

/** A line to write along. */
export class Track {
  readonly length: number;
  /** How far along each straight piece ends. */
  private readonly ends: number[];

  constructor(private readonly points: WorldPoint[]) {
    let length = 0;
    this.ends = points
      .slice(1)
      .map(({ x, y }, index) => (length += lengthOf(x - points[index]!.x, y - points[index]!.y)));
    this.length = length;
  }

  pointAt(distance: number): WorldPoint {
    const index = this.ends.findIndex((end) => end >= Math.min(distance, this.length));
    const from = this.points[index]!;
    const to = this.points[index + 1]!;
    const left = (this.ends[index]! - distance) / lengthOf(to.x - from.x, to.y - from.y) || 0;
    return { x: to.x + (from.x - to.x) * left, y: to.y + (from.y - to.y) * left };
  }
}

const keyOf = ({ x, y }: WorldPoint) => `${x} ${y}`;

/** Joins lines that meet end to end, since a street comes in pieces that are each too short for its name. */
export function joinLines(shapes: Shape[], scale: number): Track[] {
  const lines = new Set<WorldPoint[]>();
  const endingAt = new Map<string, WorldPoint[]>();
  for (const shape of shapes) {
    const line = range(0, shape.length, 2).map((at) => ({
      x: shape[at]! * scale,
      y: shape[at + 1]! * scale,
    }));
    for (let side = 0; side < 2; side++) {
      const end = keyOf(line.reverse().at(-1)!);
      const other = endingAt.get(end);
      if (other && lines.delete(other))
        line.push(...(keyOf(other[0]!) === end ? other : other.reverse()).slice(1));
    }
    lines.add(line);
    endingAt.set(keyOf(line[0]!), line).set(keyOf(line.at(-1)!), line);
  }
  return [...lines].map((line) => new Track(line));
}
