import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import {
  haversineM,
  lineLengthM,
  nearestOnLine,
  toLatLng,
  toPosition,
  type LatLng,
  type Position,
} from '../common/geo';
import type { Loop } from '../loops/loop';
import type { RideRules } from '../routing/query';
import type { DrawnRoute, Waypoint } from '../routing/route';
import type { Router } from '../routing/router';
import { pointsAlong } from './alongRoute';

const FIRST_LEG_M = 2000;
const FEWEST_LEGS = 3;
/** Leaves the rider room to add points of their own. */
const MOST_POINTS = 60;
const FEWEST_POINTS = 3;
const MOST_ROUNDS = 5;
/** So much of the line around a barred part is left free for the way round. */
const DETOUR_M = 800;
const SAME_WAY_M = 15;
const COMPARED_EVERY_M = 100;

function runTogether(one: Position[], other: Position[]) {
  const lengthM = lineLengthM(one);
  if (Math.abs(lineLengthM(other) - lengthM) > SAME_WAY_M) return false;
  const distancesM = range(0, lengthM, COMPARED_EVERY_M);
  const spots = pointsAlong(one, distancesM);
  return pointsAlong(other, distancesM).every(
    (spot, at) => haversineM(spot, spots[at] ?? spot) <= SAME_WAY_M,
  );
}

/** The parts of the line, by index, that the rules no longer let a route follow. */
async function barredParts(router: Router, route: Loop, rules: RideRules) {
  const { closed, wrongWay, blockedAt } = await router.check(route, rules);
  return [
    ...closed,
    ...wrongWay,
    ...(route.stretches ?? []).filter(({ wayId }) => wayId !== null && rules.avoid?.includes(wayId)),
    ...blockedAt
      .map((spot) => nearestOnLine(spot, route.geometry.coordinates).index)
      .map((from) => ({ from, to: from + 1 })),
  ];
}

/** A point on the line, after the vertex `index`. */
type Spot = LatLng & { index: number; atM: number };

const pointsOf = (spots: Spot[]) => spots.map(({ lat, lng }) => ({ lat, lng }));

/**
 * The points by which a route can be edited. A loop that was not drawn gets as few as give its line back, since a leg
 * that takes another way is halved. It leaves that line only to go round a barred part.
 */
export async function editablePoints(router: Router, route: Loop, rules: RideRules): Promise<Waypoint[]> {
  if (route.waypoints) return route.waypoints.map(({ lat, lng, straight }) => ({ lat, lng, straight }));
  const line = route.geometry.coordinates;
  const lengthM = lineLengthM(line);
  const barred = await barredParts(router, route, rules);
  const isBarred = (first: Spot, last = first) =>
    barred.some(({ from, to }) => from <= last.index && first.index < to);
  const spotsAt = (distancesM: number[]): Spot[] =>
    pointsAlong(line, distancesM)
      .map((spot, at) => ({ ...spot, atM: distancesM[at]! }))
      .filter((spot) => !isBarred(spot));

  const halveStrayLegs = (spots: Spot[], { waypoints, geometry }: DrawnRoute) =>
    spots.flatMap((from, at) => {
      const to = spots[at + 1];
      if (!to || (isBarred(from, to) && to.atM - from.atM < DETOUR_M)) return from;
      const ownLeg = [toPosition(from), ...line.slice(from.index + 1, to.index + 1), toPosition(to)];
      const drawnLeg = geometry.coordinates.slice(waypoints[at]!.index, waypoints[at + 1]!.index + 1);
      return runTogether(ownLeg, drawnLeg) ? from : [from, ...spotsAt([(from.atM + to.atM) / 2])];
    });

  /** A point just short of a barred part would be ridden to for nothing. */
  const dropDeadEnds = (spots: Spot[], { waypoints, geometry: { coordinates } }: DrawnRoute) =>
    spots.filter((_, at) => {
      const [before, after, { index }] = [spots[at - 1], spots[at + 1], waypoints[at]!];
      return !(
        before &&
        after &&
        isBarred(before, after) &&
        isEqual(coordinates[index - 1], coordinates[index + 1])
      );
    });

  const legs = Math.max(FEWEST_LEGS, Math.ceil(lengthM / FIRST_LEG_M));
  let spots = [
    { ...toLatLng(line[0]!), index: 0, atM: 0 },
    ...spotsAt(range(1, legs).map((leg) => (leg * lengthM) / legs)),
    { ...toLatLng(line.at(-1)!), index: line.length - 2, atM: lengthM },
  ];
  for (const improve of [halveStrayLegs, dropDeadEnds]) {
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const { route: drawn, unreachable } = await router.route({ ...rules, points: pointsOf(spots) });
      const next = drawn
        ? improve(spots, drawn)
        : spots.filter(({ atM }, at) => at !== unreachable.index || atM === 0 || atM === lengthM);
      if (next.length === spots.length || next.length < FEWEST_POINTS || next.length > MOST_POINTS) break;
      spots = next;
    }
  }
  return pointsOf(spots);
}
