import { meanBy, sumBy } from 'es-toolkit/math';
import { METRES_PER_DEGREE, toRadians } from '../../common/geo';
import type { LoopLabel, OfferedLoop } from '../../loops/loop';
import type { Route } from '../route';

const BUSY_ROAD_WEIGHT = 5;
const WRONG_WAY_WEIGHT = 100;
const CROSSING_AS_ROAD_M = 100;
/** As a share of the loop's length. */
const CLEAR_SHIFT = 0.04;

/** How much traffic a metre of the loop meets, where quiet road counts 1. */
const exposureOf = ({ roadShare, busyRoadM, busyCrossings, wrongWayM, distanceM }: Route) =>
  roadShare +
  (BUSY_ROAD_WEIGHT * busyRoadM + CROSSING_AS_ROAD_M * busyCrossings + WRONG_WAY_WEIGHT * wrongWayM) /
    distanceM;

const isGood = ({ distanceM, repeatedShare }: Route, wantedM: number) =>
  Math.abs(distanceM / wantedM - 1) < 0.1 && repeatedShare < 0.15;

const softShare = ({ surfaces, distanceM }: Route) =>
  sumBy(surfaces, ({ surface, lengthM }) => (['paved', 'rock', 'unknown'].includes(surface) ? 0 : lengthM)) /
  distanceM;

const climbsMuchMore = ({ ascentM }: Route, other: Route) =>
  ascentM !== null && other.ascentM !== null && ascentM >= Math.max(1.3 * other.ascentM, other.ascentM + 30);

/** Which way the middle of a loop lies from that of another, the clearer direction first. */
function shifts(loop: Route, other: Route): [LoopLabel, boolean][] {
  const middle = ({ geometry }: Route, axis: 0 | 1) =>
    meanBy(geometry.coordinates, (position) => position[axis]);
  const shiftM = (axis: 0 | 1) => (middle(loop, axis) - middle(other, axis)) * METRES_PER_DEGREE;
  const [eastM, northM] = [shiftM(0) * Math.cos(toRadians(middle(loop, 1))), shiftM(1)];
  const both: [LoopLabel, boolean][] = [
    [eastM > 0 ? 'east' : 'west', Math.abs(eastM) > CLEAR_SHIFT * loop.distanceM],
    [northM > 0 ? 'north' : 'south', Math.abs(northM) > CLEAR_SHIFT * loop.distanceM],
  ];
  return Math.abs(eastM) > Math.abs(northM) ? both : both.reverse();
}

/** All that a rider would notice between a loop and the first, the most telling first. */
function differences(loop: Route, first: Route): LoopLabel[] {
  const holds: [LoopLabel, boolean][] = [
    ['flatter', climbsMuchMore(first, loop)],
    ['fewer_crossings', loop.busyCrossings < first.busyCrossings],
    ['softer', softShare(loop) >= softShare(first) + 0.1],
    ['less_repeated', loop.repeatedShare <= first.repeatedShare - 0.05],
    ['no_gates', loop.gates === 0 && first.gates > 0],
    ['hillier', climbsMuchMore(loop, first)],
    ...shifts(loop, first),
    ['shorter', loop.distanceM <= 0.93 * first.distanceM],
    ['longer', loop.distanceM >= 1.07 * first.distanceM],
  ];
  return holds.flatMap(([label, isTrue]) => (isTrue ? label : []));
}

/** Puts the safest good loop first, and gives each other one a reason of its own. */
export function labelLoops(loops: Route[], wantedM: number): OfferedLoop[] {
  const [first, ...others] = [...loops].sort(
    (a, b) => Number(isGood(b, wantedM)) - Number(isGood(a, wantedM)) || exposureOf(a) - exposureOf(b),
  );
  const labelled: OfferedLoop[] = [{ ...first!, label: 'safest' }];
  for (const loop of others) {
    const unused = differences(loop, first!).find(
      (label) => !labelled.some((other) => other.label === label),
    );
    labelled.push({ ...loop, label: unused ?? 'other_paths' });
  }
  return labelled;
}
