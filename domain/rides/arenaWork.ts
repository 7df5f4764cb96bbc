import { haversineM } from '../common/geo';
import { secondsBetween, type TrackPoint } from './track';

/** About two laps of a 20 m circle. */
const WINDOW_STEPS = 16;
const LONGEST_STEP = { metres: 40, seconds: 12 };
const SLOWEST_WALK_MPS = 1;
const STANDING_MPS = 0.6;
/** Work in an arena ends no further from where it began than this share of its length. */
const WINDING_SHARE = 0.4;
/** Cut corners look like jitter. They take up to this share of a step's square, and more of it at speed. */
const CORNER_SHARE = { perMps: 0.035, most: 0.15 };
/** A horse that walks gets this far within three fixes. */
const UNDER_WAY_M = 9;

/** A fix, and its distance from each of the three before it. */
export interface Stride {
  fix: TrackPoint;
  seconds: number;
  chordsM: number[];
}

export type Movement =
  { kind: 'trail' | 'halt' } | { kind: 'arena'; strides: Stride[]; lengthM(stride: Stride): number };

/**
 * On a circle, the chords over one, two and three steps give the turn and so the arc. Only their differences are used,
 * which takes out the fixes' jitter. Drift has no steady turn, and comes out as a crawl.
 */
function fitArc([one = 0, two = 0, three = 0]: number[], stepS: number) {
  // Under jitter alone, two steps lead no further than one.
  if (two <= 1.5 * one) return { arcM: 0, stretch: 0 };
  const ratio = (three - one) / (two - one);
  // 4 cos²(turn / 2), between a straight and a third of a lap for each step.
  const straightness = Math.min(4, Math.max(1.5, (2 + ratio + Math.hypot(2, ratio)) / 2));
  const squaredChord = Math.min(one, (two - one) / (straightness - 1));
  const halfTurn = Math.acos(Math.sqrt(straightness) / 2);
  const arcM = Math.sqrt(squaredChord) * (halfTurn / Math.sin(halfTurn) || 1);
  const cornerShare = Math.min(CORNER_SHARE.most, (CORNER_SHARE.perMps * arcM) / stepS);
  const corners = Math.min(one - squaredChord, one * cornerShare);
  const jitter = one - squaredChord - corners;
  return { arcM, stretch: arcM / Math.sqrt(squaredChord + jitter / 2 - corners / 4) };
}

function sumUp(strides: Stride[]) {
  let seconds = 0;
  let reportedM = 0;
  const meanSquares = [0, 0, 0];
  for (let index = 0; index < strides.length; index++) {
    const { fix, seconds: stepS, chordsM } = strides[index]!;
    seconds += stepS;
    reportedM += (fix.speed ?? NaN) * stepS;
    for (let lag = 0; lag <= index && lag < 3; lag++)
      meanSquares[lag]! += (chordsM[lag]! * chordsM[lag]!) / (strides.length - lag);
  }
  return { seconds, reportedM, meanSquares };
}

const isUnderWay = ({ chordsM }: Stride) => chordsM.some((metres) => metres >= UNDER_WAY_M);

/** Tells small circles from a halt, which no single fix can: both stay within the error of GPS. */
export function watchMovement(first: TrackPoint) {
  const fixes = [first];
  const strides: Stride[] = [];
  let isHalted = false;

  return (fix: TrackPoint): Movement => {
    const chordsM = fixes.slice(-3).map((earlier) => haversineM(earlier, fix));
    const stride = { fix, seconds: secondsBetween(fixes.at(-1)!, fix), chordsM: chordsM.reverse() };
    if (stride.seconds > 0 && stride.seconds <= LONGEST_STEP.seconds && chordsM[0]! <= LONGEST_STEP.metres)
      strides.push(stride);
    else fixes.length = strides.length = 0;
    fixes.push(fix);
    if (strides.length > WINDOW_STEPS) for (const list of [fixes, strides]) list.shift();
    if (strides.length < WINDOW_STEPS) return { kind: 'trail' };

    const { seconds, reportedM, meanSquares } = sumUp(strides);
    const { arcM, stretch } = fitArc(meanSquares, seconds / WINDOW_STEPS);
    const fittedM = arcM * WINDOW_STEPS;
    // Android reports zero when it has no speed, and a speed can outlast the movement.
    const leastM = fittedM > SLOWEST_WALK_MPS * seconds && strides.every(isUnderWay) ? fittedM / 2 : 0;
    const trustsSpeed = reportedM > leastM && reportedM < 2 * WINDOW_STEPS * Math.sqrt(meanSquares[0]!);
    const riddenM = trustsSpeed ? reportedM : fittedM;

    isHalted = riddenM < (isHalted ? SLOWEST_WALK_MPS : STANDING_MPS) * seconds;
    if (isHalted) return { kind: 'halt' };
    const isWinding = haversineM(fixes[0]!, fix) <= WINDING_SHARE * riddenM;
    if (!isWinding || riddenM < SLOWEST_WALK_MPS * seconds) return { kind: 'trail' };
    const edges = [...strides.slice(2, 4), ...strides.slice(-2)];
    if (!edges.every(isUnderWay)) return { kind: 'trail' };
    return {
      kind: 'arena',
      strides,
      lengthM(each) {
        const metres = trustsSpeed ? each.fix.speed! * each.seconds : each.chordsM[0]! * stretch;
        return metres < STANDING_MPS * each.seconds ? 0 : metres;
      },
    };
  };
}
