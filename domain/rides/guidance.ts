import { clamp } from 'es-toolkit/math';
import { bearingOf, haversineM, nearestOnLine, toLatLng, type LatLng, type Position } from '../common/geo';
import type { TravelMode } from '../paths/way';
import type { RouteDetails } from '../routing/route';
import { HIDDEN_AREA_M } from './hiddenArea';

const OFF_ROUTE_M = 50;
/** Nearer than the limit, so that riding along it does not vibrate again and again. */
const BACK_ON_ROUTE_M = 35;
const SET_OFF_M = 30;
const TURNED_ROUND_M = 150;
const LOOP_GAP_M = 100;
/** Over less, GPS noise would pass for a heading. */
const HEADING_OVER_M = 15;
const SIDES = ['ahead', 'right', 'behind', 'left'] as const;
/** How far from a cut a hidden stretch can lead, through areas that overlap. */
const HIDDEN_REACH_M = 3 * HIDDEN_AREA_M;

export interface Homeward {
  by: 'ways' | 'trail';
  /** Why it is the trail, when the best way was asked for. */
  noWay?: 'no_way' | 'no_map';
  secondsPerM: number;
  /** Of the best way, against one-way streets. */
  wrongWayM?: number;
  /** What was being followed before. */
  setAside: RouteToFollow | null;
}

export interface RouteToFollow extends Partial<Pick<RouteDetails, 'stretches' | 'marks'>> {
  title: string;
  lines: Position[][];
  /** Another rider's ride, whose line stops short of their places. */
  partlyHidden?: boolean;
  mode?: TravelMode;
  /** Set on a way home, which always leads to its last point. */
  homeward?: Homeward;
}

/** The route that the rider chose, also while a way home has set it aside. */
export const chosenRoute = (followed: RouteToFollow | null) =>
  followed?.homeward ? followed.homeward.setAside : followed;

/** Metres along the route. On a loop they go on counting past its ends. */
export interface Progress {
  joinedM: number;
  alongM: number;
  furthestM: number;
  direction: number;
  hasSetOff: boolean;
}

export interface Guidance {
  leftM: number;
  awayM: number;
  /** The route's nearest point, and where that lies for the rider once they have a heading. */
  nearest: LatLng;
  side: (typeof SIDES)[number] | null;
  isOff: boolean;
  /** Away from the line, but where the route may well go on unseen. */
  isInHiddenPart: boolean;
  /** Null until the rider has reached the route. */
  progress: Progress | null;
}

/** Follows a rider along a route, in either direction. A loop ends where it was joined. */
export function createGuide(
  { lines, partlyHidden, homeward }: Omit<RouteToFollow, 'title'>,
  progress: Progress | null = null,
) {
  let totalM = 0;
  const legs = lines.flatMap((line) =>
    line.slice(1).map((end, index) => {
      const [start, startM] = [toLatLng(line[index]!), totalM];
      totalM += haversineM(start, toLatLng(end));
      return { ends: [line[index]!, end], start, startM, endM: totalM, beginsLine: index === 0 };
    }),
  );
  const cuts = lines.flatMap((line) => [line[0]!, line.at(-1)!]);
  const gapM = haversineM(toLatLng(cuts[0]!), toLatLng(cuts.at(-1)!));
  const isLoop = !homeward && gapM < Math.min(totalM / 3, partlyHidden ? 2.2 * HIDDEN_AREA_M : LOOP_GAP_M);
  const withinLap = (metres: number) => (isLoop ? metres - totalM * Math.round(metres / totalM) : metres);
  let lastOnRoute: LatLng | undefined;
  let nearest = toLatLng(cuts[0]!);
  let isAway = false;
  let course: { from: LatLng; heading?: number } | undefined;

  /** Where the route passes a spot twice, the passage just ahead is the likelier one. */
  function locate(position: LatLng) {
    const { alongM = 0, direction = 1 } = progress ?? {};
    let awayM = haversineM(position, nearest);
    let best: { doubt: number; atM: number } | undefined;
    let tooFarUntilM = 0;
    for (const leg of legs) {
      if (leg.endM < tooFarUntilM && !leg.beginsLine) continue;
      const { ends, start, startM, endM } = leg;
      const { point, distanceM } = nearestOnLine(position, ends);
      if (distanceM < awayM) [awayM, nearest] = [distanceM, point];
      tooFarUntilM = endM + distanceM - Math.max(awayM, OFF_ROUTE_M);
      if (distanceM > OFF_ROUTE_M) continue;
      const movedM = withinLap(startM + haversineM(start, point) - alongM);
      const aheadM = movedM * direction;
      const unlikelyM = aheadM > 0 ? aheadM / 10 : -aheadM / 2;
      const doubt = distanceM + (progress ? unlikelyM : Math.min(10, unlikelyM));
      if (!best || doubt < best.doubt - 1e-3) best = { doubt, atM: alongM + movedM };
    }
    return { awayM, atM: best?.atM };
  }

  function advance(alongM: number): Progress {
    // Until the rider moves, the longer way is the likelier one.
    const longerWay = isLoop || alongM <= totalM / 2 ? 1 : -1;
    if (!progress)
      return { joinedM: alongM, alongM, furthestM: alongM, direction: longerWay, hasSetOff: false };
    const { joinedM, furthestM, hasSetOff } = progress;
    const behindM = (furthestM - alongM) * progress.direction;
    const hasTurned = behindM > (hasSetOff ? TURNED_ROUND_M : SET_OFF_M);
    return {
      joinedM,
      alongM,
      furthestM: hasTurned || behindM < 0 ? alongM : furthestM,
      direction: hasTurned ? -progress.direction : progress.direction,
      hasSetOff: hasSetOff || Math.abs(alongM - joinedM) > TURNED_ROUND_M,
    };
  }

  function leftM() {
    if (!progress) return totalM;
    const { joinedM, alongM, direction, hasSetOff } = progress;
    if (!isLoop) return clamp(direction > 0 || homeward ? totalM - alongM : alongM, 0, totalM);
    const doneM = (alongM - joinedM) * direction;
    const isGoingBack = hasSetOff && doneM < 0;
    return clamp(isGoingBack ? -doneM : totalM - doneM, 0, totalM);
  }

  /** A hidden stretch is entered by one of its cuts. Leaving the line anywhere else is a wrong turn. */
  const mayBeHidden = (position: LatLng) =>
    cuts.some((cut, index) => {
      const across = cuts[index % 2 ? index + 1 : index - 1] ?? cut;
      const leftHere = !lastOnRoute || haversineM(lastOnRoute, toLatLng(cut)) < 2 * OFF_ROUTE_M;
      return leftHere && nearestOnLine(position, [cut, across]).distanceM < HIDDEN_REACH_M;
    });

  function sideFor(position: LatLng) {
    course ??= { from: position };
    if (haversineM(course.from, position) >= HEADING_OVER_M)
      course = { from: position, heading: bearingOf(course.from, position) };
    if (course.heading === undefined) return null;
    return SIDES[(Math.round((2 * (bearingOf(position, nearest) - course.heading)) / Math.PI) + 4) % 4]!;
  }

  return (position: LatLng): Guidance => {
    const { awayM, atM } = locate(position);
    if (atM !== undefined) progress = advance(atM);
    isAway = awayM > (isAway ? BACK_ON_ROUTE_M : OFF_ROUTE_M);
    if (!isAway) lastOnRoute = position;
    const isInHiddenPart = isAway && !!partlyHidden && mayBeHidden(position);
    const isOff = isAway && !isInHiddenPart;
    return { leftM: leftM(), awayM, nearest, side: sideFor(position), isOff, isInHiddenPart, progress };
  };
}
