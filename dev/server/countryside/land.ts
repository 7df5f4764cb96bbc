import { METRES_PER_DEGREE, toRadians, type Position } from '@licol/domain/common/geo';
import { SAMPLE_YARD } from '../../standIns/samplePosition';
import { ROADS, YARD, type Spot } from './plan';

// The countryside is laid out on squared paper, which is then crumpled, so that lines wind
// and fields lose their right angles, while what met on the paper still meets.

const SQUARE_M = 620;
const RADIUS = 12.5;
const TILT = 0.45;
/** Wavelength and height, in metres. */
const CREASES = [
  [11_000, 420],
  [3902, 105],
  [1100, 42],
  [450, 16],
] as const;

export type Metres = [east: number, north: number];

/** A number from 0 to 1 that depends on its arguments alone. */
export function chance(...seeds: number[]): number {
  let hash = 17;
  for (const seed of [...seeds, 0]) {
    hash = Math.imul(hash ^ Math.round(seed * 64), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

export const pick = <Item>(items: readonly Item[], ...seeds: number[]) =>
  items[Math.floor(chance(...seeds) * items.length)]!;

export const isOnPaper = ([u, v]: Spot) => Math.hypot(u, v) <= RADIUS;

export const CORNERS = Array.from({ length: 27 * 27 }, (_, at): Spot => [
  (at % 27) - 13,
  Math.floor(at / 27) - 13,
]).filter(isOnPaper);

/** Straight lines through the spots, with a vertex at each `step`. */
export function trace(spots: readonly Spot[], step = 1 / 8): Spot[] {
  return spots.flatMap(([u, v], index): Spot[] => {
    const [nextU, nextV] = spots[index + 1] ?? [u, v];
    const steps = Math.max(1, Math.round(Math.max(Math.abs(nextU - u), Math.abs(nextV - v)) / step));
    return Array.from({ length: steps }, (_, at) => [
      u + ((nextU - u) * at) / steps,
      v + ((nextV - v) * at) / steps,
    ]);
  });
}

const roadCorners = new Set(ROADS.flatMap(({ through }) => trace(through, 1)).map(([u, v]) => u * 100 + v));

/** Each corner is nudged, except on a road, and the inside of a square follows its corners. */
function nudged([u, v]: Spot): Spot {
  const spot: Spot = [u, v];
  for (const cornerU of [Math.floor(u), Math.floor(u) + 1]) {
    for (const cornerV of [Math.floor(v), Math.floor(v) + 1]) {
      if (roadCorners.has(cornerU * 100 + cornerV)) continue;
      const weight = 0.48 * (1 - Math.abs(u - cornerU)) * (1 - Math.abs(v - cornerV));
      spot[0] += weight * (chance(cornerU, cornerV, 1) - 0.5);
      spot[1] += weight * (chance(cornerU, cornerV, 2) - 0.5);
    }
  }
  return spot;
}

export function toMetres(spot: Spot): Metres {
  const [u, v] = nudged(spot);
  let east = SQUARE_M * (u * Math.cos(TILT) - v * Math.sin(TILT));
  let north = SQUARE_M * (u * Math.sin(TILT) + v * Math.cos(TILT));
  for (const [length, height] of CREASES) {
    east += height * Math.sin((2 * Math.PI * (north + 0.4 * east)) / length + length);
    north += height * Math.sin((2 * Math.PI * (east - 0.3 * north)) / (1.17 * length) + height);
  }
  return [east, north];
}

const yard = toMetres(YARD);

export const fromMetres = ([east, north]: Metres): Position => [
  SAMPLE_YARD.lng + (east - yard[0]) / (METRES_PER_DEGREE * Math.cos(toRadians(SAMPLE_YARD.lat))),
  SAMPLE_YARD.lat + (north - yard[1]) / METRES_PER_DEGREE,
];
