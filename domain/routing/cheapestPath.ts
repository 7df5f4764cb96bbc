import FlatQueue from 'flatqueue';
import { lengthOf, metresPerUnitAt } from '../common/grid';
import { SQUARE_UNITS, squareKey } from '../terrain/heights';
import { NONE, widened } from './graph';
import type { OpenGraph } from './openGraph';
import { SLICE } from './pause';
import { squareHolding } from './square';
import { LEAST_COST_PER_METRE } from './wayCost';

/** The search keeps to an ellipse, so that a point across an estuary does not have it read a whole country. */
const longestDetourM = (directM: number) => 1.5 * directM + 20_000;
/** The map's scale changes a little within that ellipse, and an estimate must never be too high. */
const SCALE_MARGIN = 0.98;

const createSide = (root: number, sign: 1 | -1) => ({
  root,
  sign,
  queue: new FlatQueue<number>(),
  /** By node. Costs count from 1, so that 0 means "not reached". */
  cost: new Float64Array(0),
  arrival: new Int32Array(0),
  isSettled: new Uint8Array(0),
});
type Side = ReturnType<typeof createSide>;

export type PathOutcome = { steps: number[]; cost: number } | { cutOff: 'start' | 'end' };

/**
 * A* from both ends at once, each with half of the difference between the two estimates, so that they can stop as
 * soon as they have met. Squares are read as the search reaches them. The side that runs dry is the one cut off.
 */
export async function cheapestPath(open: OpenGraph, start: number, end: number): Promise<PathOutcome> {
  const { graph, asked } = open;
  const { x: startX, y: startY } = graph.pointOf(start);
  const { x: endX, y: endY } = graph.pointOf(end);
  const metresPerUnit = metresPerUnitAt(startY);
  const direct = lengthOf(endX - startX, endY - startY);
  const widest = longestDetourM(direct * metresPerUnit) / metresPerUnit;
  const pull = (SCALE_MARGIN * LEAST_COST_PER_METRE * metresPerUnit) / 2;
  const [forward, backward] = [createSide(start, 1), createSide(end, -1)];
  let meeting = start === end ? start : NONE;
  let leastCost = start === end ? 2 : Infinity;

  function makeRoom() {
    for (const side of [forward, backward]) {
      side.cost = widened(side.cost, graph.nodeCount);
      side.arrival = widened(side.arrival, graph.nodeCount);
      side.isSettled = widened(side.isSettled, graph.nodeCount);
    }
  }

  function settle({ cost, arrival, isSettled, queue, sign }: Side, otherCost: Float64Array, node: number) {
    const { x, y, firstStep, nextStep, target, cost: stepCost } = graph;
    // The side that starts from the end meets each step backwards.
    const flip = sign === 1 ? 0 : 1;
    isSettled[node] = 1;
    for (let step = firstStep[node]!; step !== NONE; step = nextStep[step]!) {
      const next = target[step]!;
      const total = cost[node]! + stepCost[step ^ flip]!;
      if (cost[next] !== 0 && total >= cost[next]!) continue;
      const toStart = lengthOf(x[next]! - startX, y[next]! - startY);
      const toEnd = lengthOf(x[next]! - endX, y[next]! - endY);
      if (toStart + toEnd > widest) continue;
      cost[next] = total;
      arrival[next] = step;
      queue.push(next, total + sign * pull * (toEnd - toStart));
      if (otherCost[next] === 0 || total + otherCost[next]! >= leastCost) continue;
      leastCost = total + otherCost[next]!;
      meeting = next;
    }
  }

  const isOver = () =>
    (forward.queue.peekValue() ?? Infinity) + (backward.queue.peekValue() ?? Infinity) >= leastCost;

  /** Goes on for a slice. Returns a node whose square must be read first, if it comes to one. */
  function advance(): number {
    for (let turn = 0; turn < SLICE && !isOver(); turn++) {
      const side = turn & 1 ? forward : backward;
      const node = side.queue.peek()!;
      const square = squareKey((graph.x[node]! / SQUARE_UNITS) | 0, (graph.y[node]! / SQUARE_UNITS) | 0);
      if (!asked.has(square)) return node;
      side.queue.pop();
      if (!side.isSettled[node]) settle(side, (turn & 1 ? backward : forward).cost, node);
    }
    return NONE;
  }

  function stepsFromMeeting({ root, arrival }: Side) {
    const steps = [];
    for (let node = meeting; node !== root; node = graph.target[steps.at(-1)!]!)
      steps.push(arrival[node]! ^ 1);
    return steps;
  }

  makeRoom();
  for (const side of [forward, backward]) {
    side.cost[side.root] = 1;
    side.queue.push(side.root, 1 + pull * direct);
  }
  while (!isOver()) {
    const waiting = advance();
    await (waiting === NONE ? open.pause() : open.include([squareHolding(graph.pointOf(waiting))]));
    makeRoom();
  }
  if (meeting === NONE) return { cutOff: backward.queue.length === 0 ? 'end' : 'start' };
  const out = stepsFromMeeting(forward).map((step) => step ^ 1);
  return { steps: [...out.reverse(), ...stepsFromMeeting(backward)], cost: leastCost - 2 };
}
