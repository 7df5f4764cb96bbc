import { minBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { haversineM, type LatLng } from '../../common/geo';
import { toGrid } from '../../common/grid';
import { LOOP_TOLERANCE, MAX_LOOP_M, MIN_LOOP_M, type LoopAnswer, type LoopQuery } from '../../loops/loop';
import { describeRoute } from '../describeRoute';
import { nearestFoothold, nodeAt } from '../footholds';
import { NONE, widened, type Foothold } from '../graph';
import { snap } from '../leg';
import { createOpenGraph, type Ground } from '../openGraph';
import type { Pause } from '../pause';
import { MAX_APPROACH_M, SNAP_M, type RideRules } from '../query';
import { squaresAround } from '../square';
import { strideOf } from '../stride';
import { traceStrides } from '../trace';
import { firstDifferent, isLoop, type Circuit } from './circuit';
import { labelLoops } from './labels';
import { buildNetwork, partAround, type Network } from './network';
import { createSearch } from './search';

const MAX_LOOPS = 3;
/** A variant works out those before it, so as to differ from them. After this many it forgets all but the first. */
const VARIANTS_REMEMBERED = 4;
/** Added to the cost of a metre that an earlier variant has offered. */
const OFFERED_COST = 1;
/** The nearest way may be a fenced-in scrap. So many unconnected parts of the map are tried, nearest first. */
const MOST_PARTS = 24;

/** A circle of the wanted length reaches 0.32 of it from its start, and ways never run that straight. */
const reachOf = (lengthM: number) => 1.5 * MAX_APPROACH_M + 0.27 * lengthM;

/** The squares that any loop from this place can need. */
export const squaresForLoops = (centre: LatLng) => squaresAround(centre, reachOf(MAX_LOOP_M));

const errorOf = (lengthM: number, wantedM: number) => Math.abs(lengthM / wantedM - 1);

async function chooseCircuits(network: Network, { distance, variant = 0 }: LoopQuery, pause: Pause) {
  const search = createSearch(network, distance, pause);
  const fits = (circuit: Circuit) =>
    isLoop(circuit) && errorOf(circuit.lengthM, distance) < LOOP_TOLERANCE - 0.001;
  const found = await search(0, []);
  const first = firstDifferent(network, found.filter(fits), MAX_LOOPS);
  const lengthsM = found.filter(isLoop).map(({ lengthM }) => lengthM);
  if (variant === 0 || first.length === 0) return { chosen: first, lengthsM };

  const offered: Circuit[] = [];
  let chosen = first;
  for (const next of range(variant - ((variant - 1) % VARIANTS_REMEMBERED), variant + 1)) {
    offered.push(...chosen);
    for (const pair of new Set(chosen.flatMap(({ links }) => links.map((link) => link >> 1)))) {
      for (const link of [2 * pair, 2 * pair + 1])
        network.cost[link]! += OFFERED_COST * network.lengthM[link]!;
    }
    const candidates = [...(await search(next, offered)), ...found].filter(fits);
    chosen = firstDifferent(network, candidates, MAX_LOOPS, offered);
  }
  return chosen.length > 0 ? { chosen, lengthsM } : { chosen: first, lengthsM, exhausted: true as const };
}

const noLoop = (reason: LoopAnswer['reason'], closestM: number | null = null): LoopAnswer => ({
  items: [],
  nextCursor: null,
  reason,
  closestM,
});

export async function findLoops(ground: Ground, query: LoopQuery & RideRules): Promise<LoopAnswer> {
  const { pause } = ground;
  const viaM = query.via ? haversineM(query, query.via) : 0;
  if (viaM > MAX_LOOP_M / 2) return noLoop('via_unreachable');
  const centre = { ...toGrid(query), radiusM: Math.max(reachOf(query.distance), viaM + reachOf(0)) };
  const open = createOpenGraph(ground, query);
  const { graph } = open;
  await open.include(squaresAround(query, centre.radiusM));
  const via = query.via && (await snap(open, query.via, SNAP_M));

  let isReached = new Uint8Array(0);
  const isUntried = ({ edge }: Foothold) =>
    !isReached[graph.target[2 * edge]!] && !isReached[graph.target[2 * edge + 1]!];
  const otherLengthsM: number[] = [];
  let reason: LoopAnswer['reason'] = 'no_way_nearby';

  for (let tries = 0; tries < MOST_PARTS; tries++) {
    const foothold = await nearestFoothold(graph, centre, MAX_APPROACH_M, pause, isUntried);
    if (!foothold) break;
    if (via === NONE) return noLoop('via_unreachable');
    const start = nodeAt(graph, foothold);
    isReached = widened(isReached, graph.nodeCount);
    const part = await partAround(graph, start, centre, isReached, pause);
    if (via !== undefined && !part.includes(via)) {
      if (reason === 'no_way_nearby') reason = 'via_unreachable';
      continue;
    }
    const network = await buildNetwork(graph, part, via ?? start, pause);
    const { chosen, lengthsM, ...rest } = await chooseCircuits(network, query, pause);
    const loops = [];
    for (const { links } of chosen) {
      const strides = links.flatMap(network.stepsOf).map((step) => strideOf(graph, step));
      const trace = await traceStrides(graph.pointOf(start), strides, pause);
      loops.push(await describeRoute(ground, trace, query, query));
    }
    if (loops.length > 0) return { ...noLoop(null), items: labelLoops(loops, query.distance), ...rest };
    otherLengthsM.push(...lengthsM.map((lengthM) => Math.round(lengthM / 10) * 10));
    reason = 'no_such_length';
  }
  const askable = otherLengthsM.filter((lengthM) => lengthM >= MIN_LOOP_M && lengthM <= MAX_LOOP_M);
  return noLoop(
    reason,
    minBy(askable, (lengthM) => errorOf(lengthM, query.distance)),
  );
}
