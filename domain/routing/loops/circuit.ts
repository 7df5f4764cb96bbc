import { LOOP_TOLERANCE } from '../../loops/loop';
import type { Network } from './network';

/** Links end to end from the start, with their totals. */
export interface Circuit {
  links: number[];
  /** By pair of links, 1 if it is covered. */
  covers: Uint8Array;
  /** By junction, 1 if it is passed. */
  passes: Uint8Array;
  lengthM: number;
  /** Covered for the second time or more. */
  repeatedM: number;
  cost: number;
  area: number;
}

/** A loop with a penalty of this much or more is not offered, but may be mended. */
export const UNFIT = 1000;
const NOT_GOOD = 40;
/** A good loop is within 10% of the length and repeats at most 15%. These leave room for rounding. */
const GOOD_ERROR = 0.097;
const GOOD_REPEATED = 0.147;
/** Past this, a ride is an out-and-back rather than a loop. */
const MAX_REPEATED = 0.3;
/** Two loops that share more than this are the same ride. */
const MAX_SHARED = 0.6;
/** Below this roundness, the way back is in sight of the way out. */
const THIN = 0.12;

/** For each time that a loop runs into itself. Without it, loops make up their length with little side rounds. */
export const CURL_COST = 1500;

export function measure(network: Network, links: number[]): Circuit {
  const covers = new Uint8Array(network.to.length / 2);
  const passes = new Uint8Array(network.x.length);
  const circuit = { links, covers, passes, lengthM: 0, repeatedM: 0, cost: 0, area: 0 };
  for (const link of links) {
    const end = network.to[link]!;
    passes[network.to[link ^ 1]!] = 1;
    if (covers[link >> 1]) circuit.repeatedM += network.lengthM[link]!;
    else if (passes[end]) circuit.cost += CURL_COST;
    covers[link >> 1] = passes[end] = 1;
    circuit.lengthM += network.lengthM[link]!;
    circuit.cost += network.cost[link]!;
    circuit.area += network.area[link]!;
  }
  return circuit;
}

/**
 * Lower is better. It is mostly the cost for each metre of new ground, so that 1% more of quiet road adds 0.12, and a
 * spur ridden out and back makes no loop look safer. Length and shape decide between loops that are about as safe.
 */
export function loopPenalty(wantedM: number, lengthM: number, repeatedM: number, cost: number, area: number) {
  const error = (lengthM > wantedM ? lengthM - wantedM : wantedM - lengthM) / wantedM;
  const repeated = repeatedM / lengthM;
  if (repeated > MAX_REPEATED) return UNFIT + 10 * error + 20 * repeated;
  if (error > LOOP_TOLERANCE) return UNFIT + 10 * error;
  // 1 for a circle. The two halves of a figure of eight cancel out.
  const roundness = (4 * Math.PI * (area < 0 ? -area : area)) / (lengthM * lengthM);
  const shape = 0.8 * (1 - roundness) + (roundness < THIN ? 8 * (THIN - roundness) : 0);
  const isGood = error <= GOOD_ERROR && repeated <= GOOD_REPEATED;
  return cost / (lengthM - repeatedM) + 2 * error + 0.5 * repeated + shape + (isGood ? 0 : NOT_GOOD);
}

export const isLoop = ({ repeatedM, lengthM }: Circuit) => repeatedM <= MAX_REPEATED * lengthM;

export function areAlike({ lengthM }: Network, one: Circuit, other: Circuit) {
  const sharedM = ({ links }: Circuit, { covers }: Circuit) => {
    let sum = 0;
    for (let at = 0; at < links.length; at++) if (covers[links[at]! >> 1]) sum += lengthM[links[at]!]!;
    return sum;
  };
  const mostM = MAX_SHARED * Math.min(one.lengthM, other.lengthM);
  return sharedM(one, other) > mostM || sharedM(other, one) > mostM;
}

/** The first few that differ from each other, and from those already `taken`. */
export function firstDifferent(network: Network, circuits: Circuit[], count: number, taken: Circuit[] = []) {
  const chosen = [...taken];
  for (const circuit of circuits) {
    if (chosen.length - taken.length >= count) break;
    if (!chosen.some((other) => areAlike(network, circuit, other))) chosen.push(circuit);
  }
  return chosen.slice(taken.length);
}
