import { maxBy } from 'es-toolkit/array';
import { meanBy, medianBy } from 'es-toolkit/math';
import { haversineM, nearestOnLine, toPosition, type LatLng } from '../common/geo';
import { watchMovement, type Movement } from './arenaWork';
import { createClimb } from './climb';
import { startStopwatch } from './stopwatch';
import { isTimed, isWorthRecording, type Line, type TrackPoint } from './track';

/** Fixes this close to the last bend may be that same place, seen through noise. */
const NOISE_M = 14;
/** During a halt the position drifts further than that. */
const DRIFT_M = 30;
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
    (each) => each === fix || (haversineM(fix, each) <= NEIGHBOUR_M && Math.abs(fix.lng - each.lng) < 180),
  );
  return { ...fix, lat: meanBy(near, ({ lat }) => lat), lng: meanBy(near, ({ lng }) => lng) };
}

/** Where the line must bend on its way to `to`, if it must, and the steps that come after. */
function bendAmong(steps: Step[], from: LatLng, to: LatLng) {
  if (steps.length === 0) return undefined;
  const straight = [toPosition(from), toPosition(to)];
  const isBent = steps.some(({ averaged }) => nearestOnLine(averaged, straight).distanceM > WOBBLE_M);
  const isLong = haversineM(from, to) > LONGEST_STRAIGHT.metres || steps.length > LONGEST_STRAIGHT.fixes;
  if (!isBent && !isLong) return undefined;
  const isClean = medianBy(steps, ({ fix, averaged }) => haversineM(fix, averaged)) < CLEAN_M;
  const points = steps.map(({ fix, averaged }) => (isClean ? fix : averagedWith(fix, [fix, averaged])));
  const point = isBent
    ? maxBy(points, (each) => nearestOnLine(each, straight).distanceM)!
    : points[Math.floor((points.length - 1) / 2)]!;
  return { point, later: steps.slice(points.indexOf(point) + 1) };
}

export type SteadyLine = ReturnType<typeof startSteadyLine>;

/** One unbroken line without its noise: the first fix, each bend, every fix of arena work, and the last fix. */
export function startSteadyLine(first: TrackPoint) {
  const bends = [first];
  /** The length of the line up to each bend. */
  const alongM = [0];
  const stopwatch = startStopwatch(first);
  const climb = createClimb();
  const movementAt = watchMovement(first);
  let sinceBend: Step[] = [];
  let recent = [first];
  let last = first;
  let fixes = 1;
  let hasLeft = false;
  let haltedAt: LatLng | undefined;
  let arenaUntil = -Infinity;
  climb.add(first);

  const isPastBend = (point: LatLng) => haversineM(bends.at(-1)!, point) > NOISE_M;

  function bendAt(point: TrackPoint, later: Step[], stepM = haversineM(bends.at(-1)!, point)) {
    alongM.push(alongM.at(-1)! + stepM);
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

  /** Arena work is known only after a lap or two, which were taken for noise until then. */
  function retrace({ strides, lengthM }: Extract<Movement, { kind: 'arena' }>) {
    const fresh = strides.filter(({ fix }) => fix.at! > arenaUntil);
    if (fresh.length === 0) return;
    while (bends.length > 1 && bends.at(-1)!.at! >= fresh[0]!.fix.at!)
      for (const list of [bends, alongM]) list.pop();
    for (const stride of fresh) bendAt(stride.fix, [], stride === strides[0] ? undefined : lengthM(stride));
    arenaUntil = last.at!;
    hasLeft = true;
  }

  function add(point: TrackPoint) {
    const previous = recent.at(-1)!;
    const isPlanned = !isTimed(previous) || !isTimed(point);
    last = point;
    fixes++;
    stopwatch.add(point);
    if (!isPlanned && !isWorthRecording(previous, point)) return;
    climb.add(point);
    recent = [...recent.slice(-2), point];
    if (isPlanned) {
      hasLeft = true;
      if (previous !== bends.at(-1)) bendAt(previous, []);
      return;
    }
    if (point.at! < arenaUntil) arenaUntil = point.at!;
    const movement = movementAt(point);
    haltedAt = movement.kind === 'halt' ? (haltedAt ?? previous) : undefined;
    if (movement.kind === 'arena') return retrace(movement);
    if (haltedAt && haversineM(haltedAt, point) < DRIFT_M) return;
    const averaged = averagedWith(previous, recent);
    if (isPastBend(averaged)) sinceBend.push({ fix: previous, averaged });
    reach(averagedWith(point, recent));
  }

  return {
    add,
    last: () => last,
    fixes: () => fixes,
    points: (most = Infinity): Line =>
      hasLeft ? bends.slice(-most).concat(last === bends.at(-1) ? [] : last) : [],
    lengthM: () => (hasLeft ? alongM.at(-1)! + haversineM(bends.at(-1)!, last) : 0),
    climbM: climb.metres,
    time: stopwatch.read,
  };
}
