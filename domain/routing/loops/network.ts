import { metresPerUnitAt, type GridPoint } from '../../common/grid';
import { NONE, type Graph } from '../graph';
import { inSlices, SLICE, type Pause } from '../pause';

/**
 * The graph reduced to the places where there is a choice. Junction 0 is the start. A link runs from one junction to
 * the next. Links come in pairs, so `link ^ 1` is the way back and `link >> 1` names both.
 */
export interface Network {
  /** By junction: metres east and south of the start. */
  x: number[];
  y: number[];
  firstLink: number[];
  /** By link. */
  nextLink: number[];
  to: number[];
  lengthM: number[];
  cost: number[];
  /** Signed, and swept as seen from the start. Round a loop it adds up to the area within. */
  area: number[];
  /** The junction that every loop must pass, which is the start if none was asked for. */
  via: number;
  stepsOf(link: number): number[];
}

/** The nodes joined to `start` within a circle, breadth first. They are marked in `isReached`. */
export async function partAround(
  { x, y, firstStep, nextStep, target }: Graph,
  start: number,
  circle: GridPoint & { radiusM: number },
  isReached: Uint8Array,
  pause: Pause,
): Promise<number[]> {
  const furthest = (circle.radiusM / metresPerUnitAt(circle.y)) ** 2;
  const part = [start];
  isReached[start] = 1;
  function spread(first: number) {
    for (let at = first; at < part.length && at < first + SLICE; at++) {
      for (let step = firstStep[part[at]!]!; step !== NONE; step = nextStep[step]!) {
        const node = target[step]!;
        if (isReached[node]) continue;
        const east = x[node]! - circle.x;
        const south = y[node]! - circle.y;
        if (east * east + south * south > furthest) continue;
        isReached[node] = 1;
        part.push(node);
      }
    }
  }
  for (let first = 0; first < part.length; first += SLICE) {
    spread(first);
    await pause();
  }
  return part;
}

const A_JUNCTION = 3;

/** By node, how many ways leave it once dead ends are cut off. The start and `via` count as junctions. */
async function countExits(
  { firstStep, nextStep, target, nodeCount }: Graph,
  part: number[],
  via: number,
  pause: Pause,
) {
  const exits = new Uint8Array(nodeCount);
  for (let at = 0; at < part.length; at++) exits[part[at]!] = A_JUNCTION;
  await inSlices(part.length - 1, pause, (first, end) => {
    for (let fromLast = first; fromLast < end; fromLast++) {
      const node = part[part.length - 1 - fromLast]!;
      if (node === via) continue;
      let count = 0;
      for (let step = firstStep[node]!; step !== NONE; step = nextStep[step]!) {
        if (exits[target[step]!]) count++;
      }
      exits[node] = count > 1 ? count : 0;
    }
  });
  return exits;
}

export async function buildNetwork(
  graph: Graph,
  part: number[],
  via: number,
  pause: Pause,
): Promise<Network> {
  const { x, y, firstStep, nextStep, target, lengthM: edgeLengthM, cost: stepCost } = graph;
  const { x: startX, y: startY } = graph.pointOf(part[0]!);
  const scale = metresPerUnitAt(startY);
  const exits = await countExits(graph, part, via, pause);
  const nodes = part.filter((node) => exits[node]! >= A_JUNCTION);
  const junctionAt = new Int32Array(graph.nodeCount);
  nodes.forEach((node, junction) => (junctionAt[node] = junction));

  /** The only way on, or NONE at a junction. */
  function stepAfter(step: number) {
    if (exits[target[step]!] !== 2) return NONE;
    let next = firstStep[target[step]!]!;
    while (next === (step ^ 1) || !exits[target[next]!]) next = nextStep[next]!;
    return next;
  }

  const openingSteps: number[] = [];
  const isLinked = new Uint8Array(2 * graph.edgeCount);
  const network: Network = {
    x: nodes.map((node) => (x[node]! - startX) * scale),
    y: nodes.map((node) => (y[node]! - startY) * scale),
    firstLink: nodes.map(() => NONE),
    nextLink: [],
    to: [],
    lengthM: [],
    cost: [],
    area: [],
    via: junctionAt[via]!,
    stepsOf(link) {
      const steps = [];
      for (let step = openingSteps[link]!; step !== NONE; step = stepAfter(step)) steps.push(step);
      return steps;
    },
  };

  function add(from: number, to: number, lengthM: number, cost: number, area: number, step: number) {
    network.nextLink.push(network.firstLink[from]!);
    network.firstLink[from] = network.to.push(to) - 1;
    network.lengthM.push(lengthM);
    network.cost.push(cost);
    network.area.push(area);
    openingSteps.push(step);
    isLinked[step] = 1;
  }

  function follow(from: number, first: number) {
    let lengthM = 0;
    let cost = 0;
    let costBack = 0;
    let swept = 0;
    let last = first;
    for (let step = first; step !== NONE; step = stepAfter(step)) {
      const here = target[step ^ 1]!;
      const there = target[step]!;
      lengthM += edgeLengthM[step >> 1]!;
      cost += stepCost[step]!;
      costBack += stepCost[step ^ 1]!;
      swept += (x[here]! - startX) * (y[there]! - startY) - (x[there]! - startX) * (y[here]! - startY);
      last = step;
    }
    const to = junctionAt[target[last]!]!;
    const area = (swept * scale * scale) / 2;
    add(from, to, lengthM, cost, area, first);
    add(to, from, lengthM, costBack, -area, last ^ 1);
  }

  await inSlices(nodes.length, pause, (first, end) => {
    for (let junction = first; junction < end; junction++) {
      for (let step = firstStep[nodes[junction]!]!; step !== NONE; step = nextStep[step]!) {
        if (exits[target[step]!] && !isLinked[step]) follow(junction, step);
      }
    }
  });
  return network;
}

export const reversed = (links: number[]) => links.map((link) => link ^ 1).reverse();
