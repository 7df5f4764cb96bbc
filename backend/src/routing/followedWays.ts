import type { Position } from '@licol/domain/common/geo';
import { lengthOf, metresPerUnitAt, nearestOnGridLine } from '@licol/domain/common/grid';
import Flatbush from 'flatbush';
import { toShape, type Shape } from '../utils/shapes';

/** Publishers draw on other maps than OpenStreetMap. */
const BESIDE_M = 20;
const SAMPLED_EVERY_M = 20;
/** Within 45 degrees, so that a short way across the route is not taken for part of it. */
const LEAST_COSINE = Math.SQRT1_2;
const FOLLOWED_SHARE = 0.5;

/** Returns the test of whether these routes run along most of a way. */
export function followedBy(routes: Position[][]): (way: Shape) => boolean {
  const segments = routes
    .map(toShape)
    .flatMap((line) =>
      Array.from({ length: line.length / 2 - 1 }, (_, at) => line.subarray(at * 2, at * 2 + 4)),
    );
  if (segments.length === 0) return () => false;
  const unitsPerMetre = 1 / metresPerUnitAt(segments[0]![1]!);
  const reach = BESIDE_M * unitsPerMetre;
  const index = new Flatbush(segments.length);
  for (const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] of segments)
    index.add(
      Math.min(x1, x2) - reach,
      Math.min(y1, y2) - reach,
      Math.max(x1, x2) + reach,
      Math.max(y1, y2) + reach,
    );
  index.finish();

  const isFollowedAt = (x: number, y: number, stepX: number, stepY: number) =>
    index.search(x, y, x, y).some((at) => {
      const segment = segments[at]!;
      const [alongX, alongY] = [segment[2]! - segment[0]!, segment[3]! - segment[1]!];
      const cosine =
        Math.abs(alongX * stepX + alongY * stepY) / lengthOf(alongX, alongY) / lengthOf(stepX, stepY);
      return cosine >= LEAST_COSINE && nearestOnGridLine({ x, y }, segment).units <= reach;
    });

  return (way) => {
    let [length, followed] = [0, 0];
    for (let at = 0; at + 2 < way.length; at += 2) {
      const [stepX, stepY] = [way[at + 2]! - way[at]!, way[at + 3]! - way[at + 1]!];
      const units = lengthOf(stepX, stepY);
      const samples = Math.ceil(units / unitsPerMetre / SAMPLED_EVERY_M);
      for (let share = 0.5 / samples; share < 1; share += 1 / samples) {
        if (isFollowedAt(way[at]! + share * stepX, way[at + 1]! + share * stepY, stepX, stepY))
          followed += units / samples;
      }
      length += units;
    }
    return followed > FOLLOWED_SHARE * length;
  };
}
