import type { GridLine } from '../common/grid';
import type { HeightAt } from './heights';

const SAMPLE_EVERY_M = 25;
/** Samples to each side that are averaged. With fewer, a level path across a hillside climbs in and out of cells. */
const SMOOTHED_OVER = 4;
/** A smaller rise or dip is taken for noise. */
const SMALLEST_CLIMB_M = 4;
/** A slope is measured over this length, since the ground's cells are too wide to tell of a shorter one. */
const SLOPE_OVER_M = 200;
/** With more of its heights missing, a line gets no figures rather than ones that are too low. */
const MOST_MISSING = 0.2;

/** Smoothed heights at even steps along a line, from its start to its end. */
export interface Profile {
  stepM: number;
  heightsM: number[];
  /** Where each was taken: x, y, x, y… */
  points: number[];
}

/** Joins the known heights by straight lines, and holds the first and the last out to the ends. */
function fillGaps(heights: number[]) {
  let known = -1;
  heights.forEach((height, at) => {
    if (Number.isNaN(height)) return;
    const before = heights[known] ?? height;
    for (let gap = known + 1; gap < at; gap++)
      heights[gap] = before + ((height - before) * (gap - known)) / (at - known);
    known = at;
  });
  return heights.fill(heights[known]!, known + 1);
}

/** The window narrows toward the ends, which therefore keep their heights. */
const smoothed = (heights: number[]) =>
  heights.map((_, at) => {
    const reach = Math.min(SMOOTHED_OVER, at, heights.length - 1 - at);
    let sum = 0;
    for (let near = at - reach; near <= at + reach; near++) sum += heights[near]!;
    return sum / (2 * reach + 1);
  });

/** `distancesM` is by vertex. `isOffGround` tells whether a bridge or a tunnel follows a vertex. */
export function profileOf(
  line: GridLine,
  distancesM: number[],
  heightAt: HeightAt,
  isOffGround: (vertex: number) => boolean = () => false,
): Profile | null {
  const steps = Math.max(1, Math.round(distancesM.at(-1)! / SAMPLE_EVERY_M));
  const stepM = distancesM.at(-1)! / steps;
  const heights = [];
  const points = [];
  let missing = 0;
  for (let step = 0, vertex = 0; step <= steps; step++) {
    while (vertex + 2 < distancesM.length && distancesM[vertex + 1]! < step * stepM) vertex++;
    const share = (step * stepM - distancesM[vertex]!) / (distancesM[vertex + 1]! - distancesM[vertex]! || 1);
    const x = line[2 * vertex]! + share * (line[2 * vertex + 2]! - line[2 * vertex]!);
    const y = line[2 * vertex + 1]! + share * (line[2 * vertex + 3]! - line[2 * vertex + 1]!);
    const height = heightAt(x, y);
    if (Number.isNaN(height) && ++missing > MOST_MISSING * (steps + 1)) return null;
    heights.push(step > 0 && step < steps && isOffGround(vertex) ? NaN : height);
    points.push(x, y);
  }
  return heights.every(Number.isNaN) ? null : { stepM, heightsM: smoothed(fillGaps(heights)), points };
}

export function climbOf({ heightsM }: Profile) {
  const [startM, endM] = [heightsM[0]!, heightsM.at(-1)!];
  let ascentM = 0;
  let counted = startM;
  let direction = 0;
  for (const height of heightsM) {
    const change = height - counted;
    if (change * direction <= 0 && Math.abs(change) < SMALLEST_CLIMB_M) continue;
    if (change > 0) ascentM += change;
    direction = change;
    counted = height;
  }
  ascentM = Math.round(ascentM + Math.max(0, endM - counted));
  return { ascentM, descentM: Math.max(0, ascentM - Math.round(endM - startM)) };
}

/** Between two samples. `percent` is negative downhill. */
export function steepestOf({ heightsM, stepM }: Profile) {
  const span = Math.min(heightsM.length - 1, SLOPE_OVER_M / SAMPLE_EVERY_M);
  const riseFrom = (sample: number) => heightsM[sample + span]! - heightsM[sample]!;
  let from = 0;
  for (let at = 1; at + span < heightsM.length; at++) {
    if (Math.abs(riseFrom(at)) > Math.abs(riseFrom(from)) + 0.001) from = at;
  }
  return { from, to: from + span, percent: Math.round((100 * riseFrom(from)) / (span * stepM)) || 0 };
}

export interface Slope {
  ascentM: number;
  descentM: number;
  /** Up or down. */
  steepestPercent: number;
}

export const slopeOf = (profile: Profile): Slope => ({
  ...climbOf(profile),
  steepestPercent: Math.abs(steepestOf(profile).percent),
});
