import { maxBy } from 'es-toolkit/array';
import { meanBy, medianBy } from 'es-toolkit/math';
import { haversineM, nearestOnLine, toPosition, type LatLng } from '../common/geo';
import { isTimed, isWorthRecording, type Line, type TrackPoint } from './track';

/** Fixes this close to the last bend may be that same place, seen through noise. */
const NOISE_M = 14;
/** Fixes that stay this close to a short straight are measured as that straight. */
const WOBBLE_M = 7;
const LONGEST_STRAIGHT = { metres: 100, fixes: 60 };
const NEIGHBOUR_M = 25;
/** Averaging rounds corners off. So a bend is only half averaged, and not at all where that moves fixes less than this. */
const CLEAN_M = 1.8;

interface Step {
  fix: TrackPoint;
  averaged: TrackPoint;
}

function averagedWith(fix: TrackPoint, recent: Line): TrackPoint {
  const near = recent.filter(
    (each) => haversineM(fix, each) <= NEIGHBOUR_M && Math.abs(fix.lng - each.lng) < 180,
  );
  return { ...fix, lat: meanBy(near, ({ lat }) => lat), lng: meanBy(near, ({ lng }) => lng) };
}

/** Where the line must bend on its way to `to`, if it must, and the steps that come after. */
function bendAmong(steps: Step[], from: LatLng, to: LatLng) {
  if (steps.length === 0) return undefined;
  const straight = [toPosition(from), toPosition(to)];
  const offM = (point: LatLng) => nearestOnLine(point, straight).distanceM;
  const isBent = steps.some(({ averaged }) => offM(averaged) > WOBBLE_M);
  const isLong = haversineM(from, to) > LONGEST_STRAIGHT.metres || steps.length > LONGEST_STRAIGHT.fixes;
  if (!isBent && !isLong) return undefined;
  const isClean = medianBy(steps, ({ fix, averaged }) => haversineM(fix, averaged)) < CLEAN_M;
  const points = steps.map(({ fix, averaged }) => (isClean ? fix : averagedWith(fix, [fix, averaged])));
  const point = isBent ? maxBy(points, offM)! : points[Math.floor((points.length - 1) / 2)]!;
  return { point, later: steps.slice(points.indexOf(point) + 1) };
}

export type SteadyLine = ReturnType<typeof startSteadyLine>;

/** One unbroken line without its noise: the first fix, each bend, and the last fix. */
export function startSteadyLine(first: TrackPoint) {
  const bends = [first];
  let bendsM = 0;
  let sinceBend: Step[] = [];
  let recent = [first];
  let last = first;
  let fixes = 1;
  let hasLeft = false;

  const isPastBend = (point: LatLng) => haversineM(bends.at(-1)!, point) > NOISE_M;

  function bendAt(point: TrackPoint, later: Step[]) {
    bendsM += haversineM(bends.at(-1)!, point);
    bends.push(point);
    sinceBend = later.filter(({ averaged }) => isPastBend(averaged));
  }

  function reach(end: LatLng) {
    hasLeft ||= isPastBend(end);
    const bend = bendAmong(sinceBend, bends.at(-1)!, end);
    if (!bend) return;
    bendAt(bend.point, bend.later);
    reach(end);
  }

  function add(point: TrackPoint) {
    const previous = recent.at(-1)!;
    const isPlanned = !isTimed(previous) || !isTimed(point);
    last = point;
    fixes++;
    if (!isPlanned && !isWorthRecording(previous, point)) return;
    recent = [...recent.slice(-2), point];
    if (isPlanned) {
      hasLeft = true;
      if (previous !== first) bendAt(previous, []);
      return;
    }
    const averaged = averagedWith(previous, recent);
    if (isPastBend(averaged)) sinceBend.push({ fix: previous, averaged });
    reach(averagedWith(point, recent));
  }

  return {
    add,
    last: () => last,
    fixes: () => fixes,
    points: (most = Infinity): Line => (hasLeft ? [...bends.slice(-most), last] : []),
    lengthM: () => (hasLeft ? bendsM + haversineM(bends.at(-1)!, last) : 0),
  };
}
