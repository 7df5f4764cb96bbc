import { haversineM, toLatLng } from '@licol/domain/common/geo';
import type { Loop, LoopQuery } from '@licol/domain/loops/loop';
import { timeAtWalkS } from '@licol/domain/loops/pace';
import { accessFor } from '@licol/domain/loops/wayCost';
import type { ObstacleKind } from '@licol/domain/paths/way';
import { round, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { Way } from '../models/ways';
import { positionAt } from '../utils/shapes';
import type { Mesh } from './mesh';

/** The two halves of a dual carriageway are one crossing. */
const SAME_CROSSING_M = 50;

interface Stride {
  step: number;
  way: Way;
  lengthM: number;
  /** The vertex it reaches. */
  end: number;
}

/** Each time that the loop comes to a busy road, to cross it or to follow it. */
function countBusyCrossings(mesh: Mesh, strides: Stride[]): number {
  let count = 0;
  let quietM = Infinity;
  for (const { way, lengthM, end } of strides) {
    if (way.facts.kind !== 'busy_road') quietM += lengthM;
    if (!mesh.isOnBusyRoad[end]) continue;
    if (quietM > SAME_CROSSING_M) count++;
    quietM = 0;
  }
  return count;
}

function countObstacles({ points }: Mesh, strides: Stride[], kinds: ObstacleKind[]): number {
  const standsAt = (end: number, { obstacles, line }: Way) =>
    obstacles.some(
      ({ kind, vertex }) =>
        kinds.includes(kind) &&
        line[2 * vertex] === points[2 * end] &&
        line[2 * vertex + 1] === points[2 * end + 1],
    );
  return strides.filter(
    ({ end, way }, index) => standsAt(end, way) || standsAt(end, strides[(index + 1) % strides.length]!.way),
  ).length;
}

export function describeLoop(mesh: Mesh, steps: number[], query: LoopQuery): Loop {
  const coordinates = [steps.at(-1)!, ...steps].map((step) => positionAt(mesh.points, mesh.target[step]!));
  const places = coordinates.map(toLatLng);
  const strides = steps.map((step, index): Stride => ({
    step,
    way: mesh.wayOf(step),
    lengthM: haversineM(places[index]!, places[index + 1]!),
    end: mesh.target[step]!,
  }));
  const lengthOf = (some: Stride[]) => Math.round(sumBy(some, (stride) => stride.lengthM));
  const lengthOn = (isCounted: (way: Way) => boolean) =>
    lengthOf(strides.filter(({ way }) => isCounted(way)));
  const distanceM = lengthOf(strides);
  const share = (lengthM: number) => round(lengthM / distanceM, 3);
  const ways = uniq(strides.map(({ way }) => way));

  return {
    geometry: { type: 'LineString', coordinates },
    distanceM,
    durationS: timeAtWalkS(distanceM, query.mode),
    approachM: Math.round(haversineM(query, places[0]!)),
    roadShare: share(lengthOn((way) => !way.isPath)),
    unstatedShare: share(lengthOn((way) => way.isPath && accessFor(way.facts, query.mode) === 'unstated')),
    repeatedShare: share(distanceM - lengthOf(uniqBy(strides, ({ step }) => step >> 1))),
    surfaces: uniq(ways.map((way) => way.facts.surface))
      .map((surface) => ({ surface, lengthM: lengthOn((way) => way.facts.surface === surface) }))
      .sort((a, b) => b.lengthM - a.lengthM),
    busyRoadM: lengthOn((way) => way.facts.kind === 'busy_road'),
    difficultM: lengthOn((way) => way.facts.terrain !== 'easy'),
    gates: countObstacles(mesh, strides, ['gate', 'locked_gate', 'kissing_gate']),
    fords: countObstacles(mesh, strides, ['ford']),
    busyCrossings: countBusyCrossings(mesh, strides),
    wayIds: uniq(ways.map((way) => way.id)),
  };
}
