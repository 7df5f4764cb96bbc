import { LOOP_TOLERANCE } from '@licol/domain/loops/loop';
import { sumBy } from 'es-toolkit';
import type { Link } from './network';

/** Links end to end from the start, with their totals. */
export interface Circuit {
  links: Link[];
  /** The pairs of links that it covers. */
  covered: Set<number>;
  lengthM: number;
  /** Covered for the second time or more. */
  repeatedM: number;
  cost: number;
  area: number;
}

/** Past this, a ride is an out-and-back rather than a loop. */
const MAX_REPEATED = 0.3;
/** Two loops that share more than this are the same ride. */
const MAX_SHARED = 0.6;

export function measure(links: Link[]): Circuit {
  const circuit = { links, covered: new Set<number>(), lengthM: 0, repeatedM: 0, cost: 0, area: 0 };
  for (const { id, lengthM, cost, area } of links) {
    if (circuit.covered.has(id >> 1)) circuit.repeatedM += lengthM;
    circuit.covered.add(id >> 1);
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
  // 1 for a circle. The two halves of a figure of eight cancel out.
  const roundness = (4 * Math.PI * Math.abs(area)) / (lengthM * lengthM);
  const isPoor = error > 0.095 || repeated > 0.145;
  const isUnfit = error > LOOP_TOLERANCE || repeated > MAX_REPEATED;
  if (isUnfit) return 20 + 10 * error + (repeated > MAX_REPEATED ? 20 : 4) * repeated;
  return 3 * error + 4 * repeated + 1.2 * (1 - roundness) + 0.45 * (cost / lengthM - 1) + (isPoor ? 1 : 0);
}

export const isLoop = ({ repeatedM, lengthM }: Circuit) => repeatedM <= MAX_REPEATED * lengthM;

function areAlike(one: Circuit, other: Circuit) {
  const sharedM = sumBy(one.links, (link) => (other.covered.has(link.id >> 1) ? link.lengthM : 0));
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
