import { sumBy } from 'es-toolkit/math';
import type { LatLng } from '../common/geo';
import { toGrid, type GridPoint } from '../common/grid';
import { cheapestPath } from './cheapestPath';
import { nearestFoothold, nodeAt } from './footholds';
import { NONE, type Foothold, type Graph } from './graph';
import { createOpenGraph, type Ground, type OpenGraph } from './openGraph';
import type { RideRules } from './query';
import { squareHolding, squaresAround } from './square';
import { strideOf, type Stride } from './stride';

/** Ways that add up to less than this and join no other, such as a fenced car park, lead nowhere. */
const SCRAP_M = 500;

export type Leg =
  | { start: GridPoint; end: GridPoint; strides: Stride[]; lengthM: number; cost: number }
  | { failsAt: 'start' | 'end'; why: 'no_way_nearby' | 'cut_off' };

function isOnScrap(graph: Graph, foothold: Foothold): boolean {
  const home = squareHolding(foothold);
  const nodes = new Set([graph.target[2 * foothold.edge]!]);
  let lengthM = 0;
  for (const node of nodes) {
    const { x, y } = squareHolding(graph.pointOf(node));
    // What lies over the border may not have been read.
    if (x !== home.x || y !== home.y) return false;
    for (let step = graph.firstStep[node]!; step !== NONE; step = graph.nextStep[step]!) {
      nodes.add(graph.target[step]!);
      lengthM += graph.lengthM[step >> 1]! / 2;
    }
    if (lengthM >= SCRAP_M) return false;
  }
  return true;
}

/** It depends on the point alone, so the legs before and after a point meet. */
export async function snap({ graph, pause }: OpenGraph, point: LatLng, reachM: number): Promise<number> {
  const nearest = (suits: (foothold: Foothold) => boolean) =>
    nearestFoothold(graph, toGrid(point), reachM, pause, suits);
  const foothold = (await nearest((found) => !isOnScrap(graph, found))) ?? (await nearest(() => true));
  return foothold ? nodeAt(graph, foothold) : NONE;
}

/** The cheapest open way between two points. */
export async function findLeg(
  ground: Ground,
  rules: RideRules,
  from: LatLng,
  to: LatLng,
  reachM: number,
): Promise<Leg> {
  const open = createOpenGraph(ground, rules);
  const { graph } = open;
  await open.include([from, to].flatMap((point) => squaresAround(point, reachM)));
  const start = await snap(open, from, reachM);
  if (start === NONE) return { failsAt: 'start', why: 'no_way_nearby' };
  const end = await snap(open, to, reachM);
  if (end === NONE) return { failsAt: 'end', why: 'no_way_nearby' };
  const path = await cheapestPath(open, start, end);
  if ('cutOff' in path) return { failsAt: path.cutOff, why: 'cut_off' };
  const strides = path.steps.map((step) => strideOf(graph, step));
  const lengthM = sumBy(path.steps, (step) => graph.lengthM[step >> 1]!);
  return { start: graph.pointOf(start), end: graph.pointOf(end), strides, lengthM, cost: path.cost };
}
