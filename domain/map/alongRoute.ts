import { sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { haversineM, lineLengthM, nearestOnLine, toLatLng, type LatLng, type Position } from '../common/geo';
import { toWorld, worldSideM } from '../common/mercator';
import { BLOCKS_WITHIN_M } from '../routing/openGraph';
import type { Stretch } from '../routing/route';
import { boxOf } from './camera';

const POINTS_PER_PIECE = 40;

/** The points at rising distances from a line's start, each after the vertex `index`. */
export function pointsAlong(line: readonly Position[], distancesM: number[]): (LatLng & { index: number })[] {
  const points = [];
  for (let index = 0, doneM = 0; index < line.length - 1 && points.length < distancesM.length; index++) {
    const [from, to] = [toLatLng(line[index]!), toLatLng(line[index + 1]!)];
    const stepM = haversineM(from, to);
    while (distancesM[points.length]! < doneM + stepM) {
      const share: number = (distancesM[points.length]! - doneM) / stepM;
      const lat = from.lat + (to.lat - from.lat) * share;
      points.push({ lat, lng: from.lng + (to.lng - from.lng) * share, index });
    }
    doneM += stepM;
  }
  return points;
}

/** The spots that a line passes, in order, with how far along it first does. */
export function spotsAlong<Spot extends LatLng>(line: readonly Position[], spots: readonly Spot[]) {
  const margin = BLOCKS_WITHIN_M / worldSideM(line[0]![1]);
  const placed = spots.map((spot) => ({ spot, ...toWorld(spot) }));
  function beside(piece: readonly Position[], among: typeof placed) {
    const { minX, minY, maxX, maxY } = boxOf(piece);
    return among.filter(
      ({ x, y }) => x > minX - margin && x < maxX + margin && y > minY - margin && y < maxY + margin,
    );
  }

  const near = beside(line, placed);
  const passed = new Map<Spot, number>();
  for (let first = 0, doneM = 0; first < line.length && near.length > 0; first += POINTS_PER_PIECE) {
    const piece = line.slice(first, first + POINTS_PER_PIECE + 1);
    for (const { spot } of beside(piece, near)) {
      const { distanceM, index, point } = nearestOnLine(spot, piece);
      if (distanceM > BLOCKS_WITHIN_M || passed.has(spot)) continue;
      passed.set(spot, doneM + lineLengthM([...piece.slice(0, index + 1), [point.lng, point.lat]]));
    }
    doneM += lineLengthM(piece);
  }
  return sortBy(
    [...passed].map(([spot, atM]) => ({ spot, atM })),
    ['atM'],
  );
}

/** Stretches that follow each other, taken as one. */
export interface RoutePart extends Pick<Stretch, 'from' | 'to' | 'lengthM' | 'kind' | 'name'> {
  wayIds: number[];
}

function joined(stretches: readonly Stretch[], areOne: (a: Stretch, b: Stretch) => boolean): RoutePart[] {
  const runs: Stretch[][] = [];
  for (const stretch of stretches) {
    const run = runs.at(-1);
    if (run && run[0]!.kind === stretch.kind && areOne(run.at(-1)!, stretch)) run.push(stretch);
    else runs.push([stretch]);
  }
  return runs.map((run) => ({
    from: run[0]!.from,
    to: run.at(-1)!.to,
    kind: run[0]!.kind,
    name: run[0]!.name,
    lengthM: sumBy(run, ({ lengthM }) => lengthM),
    wayIds: uniq(run.flatMap(({ wayId }) => wayId ?? [])),
  }));
}

/** For drawing: one part for each run of path, road, busy road or straight line. */
export const partsByKind = (stretches: readonly Stretch[]) => joined(stretches, () => true);

/** What a rider would call one path or one lane. */
export const partsByWay = (stretches: readonly Stretch[]) =>
  joined(stretches, (a, b) => a.wayId === b.wayId || (!!a.name && a.name === b.name));
