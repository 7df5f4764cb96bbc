import { METRES_PER_DEGREE, toRadians, type Position } from '../common/geo';

/** Two passages this close were on one path: GPS is no surer, and a hedge or a ditch is rarely so narrow. */
const SAME_SPOT_M = 10;
const CELLS_PER_ROW = 2 ** 22;

/** A trail backwards, without the dead ends and circles that it made on the way. */
export function retrace(trail: readonly Position[]): Position[] {
  const squeeze = Math.cos(toRadians(trail[0]![1]));
  const xs = trail.map(([lng]) => (lng * squeeze * METRES_PER_DEGREE) / SAME_SPOT_M);
  const ys = trail.map(([, lat]) => (lat * METRES_PER_DEGREE) / SAME_SPOT_M);
  const cellOf = (index: number) => Math.floor(ys[index]!) * CELLS_PER_ROW + Math.floor(xs[index]!);
  const firstIn = new Map<number, number>();
  for (let index = trail.length - 1; index >= 0; index--) firstIn.set(cellOf(index), index);

  const line: Position[] = [];
  for (let index = trail.length - 1; index >= 0;) {
    line.push(trail[index]!);
    const cell = cellOf(index);
    let next = index - 1;
    for (let row = -1; row <= 1; row++) {
      for (let column = -1; column <= 1; column++) {
        const other = firstIn.get(cell + row * CELLS_PER_ROW + column) ?? next;
        if (other < next && Math.hypot(xs[other]! - xs[index]!, ys[other]! - ys[index]!) <= 1) next = other;
      }
    }
    index = next;
  }
  return line;
}
