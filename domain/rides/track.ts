import { haversineM, type LatLng } from '../common/geo';
import { SECOND } from '../common/time';

/** A planned route has no times, and some receivers give no heights. */
export interface TrackPoint extends LatLng {
  at?: number | null;
  ele?: number | null;
}

export type Line = TrackPoint[];

export const MAX_SPEED_MPS = 60 / 3.6;
/** Fixes this close to their common centre are one place, seen through noise. */
const NOISE_M = 12;
/** This many fixes that agree with each other, and not with the line, show that the rider really is elsewhere. */
const FIXES_TO_BELIEVE = 4;
/** A line that a jump cuts off before this length was itself the error. */
const FALSE_START_M = 50;
const STALE_FIX_M = 1000;

/** The spec's "every 5 s or every 10 m". */
export const isWorthRecording = (last: TrackPoint | undefined, fix: TrackPoint) =>
  !last || Math.abs(fix.at! - last.at!) >= 5 * SECOND || haversineM(last, fix) >= 10;

export const isTimed = (point: TrackPoint) => typeof point.at === 'number';

const isJump = (from: TrackPoint, to: TrackPoint) =>
  isTimed(from) &&
  isTimed(to) &&
  haversineM(from, to) > MAX_SPEED_MPS * Math.max(1, (to.at! - from.at!) / SECOND);

/** One unbroken line: its first fix, the centre of each place passed through, and its last fix. */
function startLine(first: TrackPoint) {
  const settled = [first];
  let settledM = 0;
  let place = { centre: first, fixes: 1, isFirst: true };
  let last = first;
  let fixes = 1;

  function add(point: TrackPoint) {
    const { centre } = place;
    if (isTimed(point) && haversineM(centre, point) <= NOISE_M && Math.abs(centre.lng - point.lng) < 180) {
      const share = 1 / ++place.fixes;
      const blend = (from: number, to: number) => from + (to - from) * share;
      place.centre = {
        ...point,
        lat: blend(centre.lat, point.lat),
        lng: blend(centre.lng, point.lng),
        at: Math.round(blend(centre.at ?? point.at!, point.at!)),
      };
    } else {
      if (!place.isFirst) {
        settledM += haversineM(settled.at(-1)!, centre);
        settled.push(centre);
      }
      place = { centre: point, fixes: 1, isFirst: false };
    }
    last = point;
    fixes++;
  }

  const lengthM = () => (place.isFirst ? 0 : settledM + haversineM(settled.at(-1)!, last));
  return {
    add,
    lengthM,
    last: () => last,
    points: (most = Infinity): Line => (place.isFirst ? [] : [...settled.slice(-most), last]),
    /** A remembered position can be old enough for the way from it to look slow. */
    beganStale: (third: TrackPoint) =>
      fixes === 2 && isTimed(first) && lengthM() > Math.max(STALE_FIX_M, 50 * haversineM(last, third)),
  };
}

/** Turns fixes into lines without jumps or noise, at a constant cost for each fix. */
export function createTrackFilter() {
  const finished: Line[] = [];
  let finishedM = 0;
  let line: ReturnType<typeof startLine> | undefined;
  let doubted: TrackPoint[] = [];

  function endLine(shortestM = 0) {
    if (line && line.lengthM() > shortestM) {
      finished.push(line.points());
      finishedM += line.lengthM();
    }
    line = undefined;
    doubted = [];
  }

  function add(point: TrackPoint) {
    if (!line) return void (line = startLine(point));
    if (!isJump(line.last(), point)) {
      if (line.beganStale(point)) line = startLine(line.last());
      doubted = [];
      return line.add(point);
    }
    const run = doubted.length > 0 && !isJump(doubted.at(-1)!, point) ? [...doubted, point] : [point];
    doubted = run;
    if (run.length < (line.lengthM() > 0 ? FIXES_TO_BELIEVE : 2)) return;
    endLine(FALSE_START_M);
    run.forEach(add);
  }

  return {
    add,
    pause: () => endLine(),
    distanceM: () => finishedM + (line?.lengthM() ?? 0),
    lines: (): Line[] => (line?.lengthM() ? [...finished, line.points()] : [...finished]),
    finishedLines: () => finished.length,
    tail: (most: number): Line => line?.points(most) ?? [],
  };
}
