import type { Day } from '../common/time';
import { isPassable } from '../paths/access';
import { isOpenOn } from '../paths/timetable';
import type { Obstacle, TravelMode, WayFacts, WayKind } from '../paths/way';
import type { Profile } from '../terrain/profile';

/** All that routing knows of a way. Thousands of ways share a few dozen of these. */
export interface WayTraits extends Omit<WayFacts, 'name' | 'accessReason' | 'routes'> {
  isPath: boolean;
  isLongRoadTunnel: boolean;
  /** A waymarked or published horse route follows it. */
  isOnHorseRoute: boolean;
}

// A cost is a length: the metres of good track that are worth riding to go round.
const COST_PER_METRE: Record<WayKind, number> = {
  bridleway: 1,
  track: 1,
  path: 1.1,
  footway: 1.2,
  pedestrian: 1.5,
  cycleway: 1.5,
  steps: 2,
  service: 2.7,
  quiet_road: 2.75,
  busy_road: 18,
};
const PAVEMENT_COST = 2.6;
const PAVED_PATH_EXTRA = 0.3;
const DEMANDING_EXTRA = 8;
const HORSE_ROUTE_FACTOR = 0.8;
/** For each time that a route comes to a busy road. */
export const CROSSING_COST = 150;
/** Added to a metre against a one-way street. It is not closed, so that a rider who has no other way out gets one. */
export const WRONG_WAY_COST = 300;
export const LEAST_COST_PER_METRE = HORSE_ROUTE_FACTOR;

/**
 * A loop has its length to spend anyway, so going round costs it nothing, and these weigh so much more. At a grade of
 * 30%, it would rather take a quiet road.
 */
export const WEIGHTS_IN_LOOPS = { traffic: 12, steepness: 3 };

const EASY_GRADE = 0.15;
const COST_PER_GRADE = 50;

export const accessFor = (way: WayTraits, mode: TravelMode) =>
  mode === 'horse' ? way.horseAccess : way.footAccess;

/** Whether the mode may not follow a way along its line, or with `isBackward` against it. */
export const isWrongWay = ({ oneWay }: WayTraits, mode: TravelMode, isBackward: boolean) =>
  mode === 'horse' && oneWay === (isBackward ? 'forward' : 'backward');

export function blocks({ timetables, blocksHorse, blocksFoot }: Obstacle, mode: TravelMode, day: Day) {
  const timetable = timetables?.[mode];
  return timetable ? !isOpenOn(timetable, day) : mode === 'horse' ? blocksHorse : blocksFoot;
}

function isLawful(way: WayTraits, mode: TravelMode, day: Day) {
  const timetable = way.timetables?.[mode];
  return timetable ? isOpenOn(timetable, day) : isPassable(accessFor(way, mode));
}

/** A road that turns walkers away is no place for a horse. A private drive that names horses as welcome is one. */
function isUnfitForHorses(way: WayTraits, day: Day) {
  if (way.terrain === 'dangerous' || way.isLongRoadTunnel) return true;
  if (way.isPath || isLawful(way, 'foot', day)) return false;
  return way.horseAccess !== 'allowed' || (way.kind !== 'service' && way.footAccess === 'forbidden');
}

/** The cost of one metre. Null where a route may not go. */
export function wayCost(way: WayTraits, mode: TravelMode, day: Day, trafficWeight = 1): number | null {
  const isRidden = mode === 'horse';
  if (!isLawful(way, mode, day) || (isRidden && isUnfitForHorses(way, day))) return null;
  if (way.terrain === 'dangerous') return COST_PER_METRE.busy_road;
  const usual = way.kind === 'footway' && !way.isPath ? PAVEMENT_COST : COST_PER_METRE[way.kind];
  const cost =
    (way.isPath
      ? usual + (way.surface === 'paved' ? PAVED_PATH_EXTRA : 0)
      : 1 + (usual - 1) * trafficWeight) + (isRidden && way.terrain === 'demanding' ? DEMANDING_EXTRA : 0);
  return isRidden && way.isOnHorseRoute && way.kind !== 'busy_road' ? cost * HORSE_ROUTE_FACTOR : cost;
}

/** What very steep ground adds to a stretch. It is as bad down as up. */
export function steepCost({ heightsM, stepM }: Profile): number {
  let cost = 0;
  for (let at = 1; at < heightsM.length; at++) {
    cost += COST_PER_GRADE * Math.max(0, Math.abs(heightsM[at]! - heightsM[at - 1]!) - EASY_GRADE * stepM);
  }
  return cost;
}
