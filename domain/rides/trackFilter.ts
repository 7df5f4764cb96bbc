import { haversineM } from '../common/geo';
import { startSteadyLine, type SteadyLine } from './steadyLine';
import { isTimed, MAX_SPEED_MPS, secondsBetween, type Line, type TrackPoint } from './track';

/** So many fixes that agree with each other for so long, and not with the line, show that the rider really is elsewhere. */
const BELIEF = { fixes: 4, seconds: 60 };
/** A line that a jump cuts off before this length was itself the error. */
const FALSE_START_M = 50;

const isJump = (from: TrackPoint, to: TrackPoint) =>
  isTimed(from) &&
  isTimed(to) &&
  haversineM(from, to) > MAX_SPEED_MPS * Math.max(1, secondsBetween(from, to));

/** A remembered position can be old enough for the way from it to look slow. Its step dwarfs the next one. */
const beganStale = (line: SteadyLine, next: TrackPoint) =>
  line.fixes() === 2 && isTimed(next) && line.lengthM() > Math.max(2000, 50 * haversineM(line.last(), next));

/** Turns fixes into lines without jumps or noise, at a constant cost for each fix. */
export function createTrackFilter() {
  const finished: Line[] = [];
  const totals = {
    distanceM: 0,
    seconds: 0,
    untimedM: 0,
    startedAt: null as number | null,
    climbM: null as number | null,
  };
  let line: SteadyLine | undefined;
  let doubted: Line = [];

  function endLine(shortestM: number) {
    if (!line) return;
    // Standing leaves no line, but its time counts.
    const { seconds, untimedM, startedAt } = line.time();
    totals.seconds += seconds;
    if (line.fixes() > 1) totals.startedAt ??= startedAt;
    if (line.lengthM() > shortestM) {
      finished.push(line.points());
      totals.distanceM += line.lengthM();
      totals.untimedM += untimedM;
      const climbM = line.climbM();
      if (climbM !== null) totals.climbM = (totals.climbM ?? 0) + climbM;
    }
    line = undefined;
    doubted = [];
  }

  function believeDoubted() {
    const believed = doubted;
    endLine(FALSE_START_M);
    believed.forEach(add);
  }

  function add(point: TrackPoint) {
    if (!line) return void (line = startSteadyLine(point));
    if (!isJump(line.last(), point)) {
      if (beganStale(line, point)) line = startSteadyLine(line.last());
      doubted = [];
      return line.add(point);
    }
    if (doubted.length > 0 && isJump(doubted.at(-1)!, point)) doubted = [];
    doubted.push(point);
    const outnumbersLine = doubted.length > line.fixes();
    const hasLasted = doubted.length >= BELIEF.fixes && secondsBetween(doubted[0]!, point) >= BELIEF.seconds;
    if (outnumbersLine || hasLasted) believeDoubted();
  }

  return {
    add,
    pause() {
      if (doubted.length >= (line?.lengthM() ? BELIEF.fixes : 2)) believeDoubted();
      endLine(0);
    },
    /** Of the lines that a pause has ended. */
    totals,
    distanceM: () => totals.distanceM + (line?.lengthM() ?? 0),
    lines: (): Line[] => (line?.lengthM() ? [...finished, line.points()] : [...finished]),
    finishedLines: () => finished.length,
    tail: (most: number): Line => line?.points(most) ?? [],
  };
}
