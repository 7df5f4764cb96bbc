import { LOOP_TOLERANCE } from '@licol/domain/loops/loop';
import { sumBy } from 'es-toolkit';
import type { Link, Network } from './network';

/** Links end to end from the start, with their totals. */
export interface Circuit {
  links: Link[];
  /** By pair of links, 1 if it is covered. */
  covers: Uint8Array;
  lengthM: number;
  /** Covered for the second time or more. */
  repeatedM: number;
  cost: number;
  area: number;
}

/** A fault of this much or more is not offered, but may be mended. */
export const UNFIT = 20;
/** A good loop is within 10% of the length and repeats at most 15%. These leave room for rounding. */
const GOOD_ERROR = 0.095;
const GOOD_REPEATED = 0.145;
/** Past this, a ride is an out-and-back rather than a loop. */
const MAX_REPEATED = 0.3;
/** Two loops that share more than this are the same ride. */
const MAX_SHARED = 0.6;

export function measure(network: Network, links: Link[]): Circuit {
  const covers = new Uint8Array(network.links.length / 2);
  const circuit = { links, covers, lengthM: 0, repeatedM: 0, cost: 0, area: 0 };
  for (const { id, lengthM, cost, area } of links) {
    if (covers[id >> 1]) circuit.repeatedM += lengthM;
    covers[id >> 1] = 1;
    circuit.lengthM += lengthM;
    circuit.cost += cost;
    circuit.area += area;
  }
  return circuit;
}

/** What is wrong with a loop, where 0 is a circle of the wanted length on good tracks. */
export function faultOf(wantedM: number, lengthM: number, repeatedM: number, cost: number, area: number) {
  const error = Math.abs(lengthM / wantedM - 1);
  const repeated = repeatedM / lengthM;
  if (repeated > MAX_REPEATED) return UNFIT + 10 * error + 20 * repeated;
  if (error > LOOP_TOLERANCE) return UNFIT + 10 * error;
  // 1 for a circle. The two halves of a figure of eight cancel out.
  const roundness = (4 * Math.PI * Math.abs(area)) / (lengthM * lengthM);
  const isGood = error <= GOOD_ERROR && repeated <= GOOD_REPEATED;
  return 3 * error + 4 * repeated + 1.6 * (1 - roundness) + 0.45 * (cost / lengthM - 1) + (isGood ? 0 : 1);
}

export const isLoop = ({ repeatedM, lengthM }: Circuit) => repeatedM <= MAX_REPEATED * lengthM;

function areAlike(one: Circuit, other: Circuit) {
  const sharedM = sumBy(one.links, (link) => other.covers[link.id >> 1]! * link.lengthM);
  return sharedM > MAX_SHARED * Math.min(one.lengthM, other.lengthM);
}

/** The first few that differ from each other. */
export function firstDifferent(circuits: Circuit[], count: number): Circuit[] {
  const chosen: Circuit[] = [];
  for (const circuit of circuits) {
    if (chosen.length < count && !chosen.some((other) => areAlike(circuit, other))) chosen.push(circuit);
  }
  return chosen;
}
