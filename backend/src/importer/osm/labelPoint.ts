import type { Shape } from '../../utils/shapes';

/** Where an area's name goes: the middle of its widest span at a given height, so never in a hole or a bay. */
export function labelPoint(rings: Shape[], y: number): Shape {
  const crossings: number[] = [];
  for (const ring of rings) {
    for (let at = 2; at < ring.length; at += 2) {
      const [fromY, toY] = [ring[at - 1]!, ring[at + 1]!];
      if (fromY < y === toY < y) continue;
      crossings.push(ring[at - 2]! + ((ring[at]! - ring[at - 2]!) * (y - fromY)) / (toY - fromY));
    }
  }
  crossings.sort((a, b) => a - b);
  let widest = { width: -1, x: rings[0]![0]! };
  for (let at = 1; at < crossings.length; at += 2) {
    const width = crossings[at]! - crossings[at - 1]!;
    if (width > widest.width) widest = { width, x: crossings[at]! - width / 2 };
  }
  return Int32Array.of(widest.x, y);
}
