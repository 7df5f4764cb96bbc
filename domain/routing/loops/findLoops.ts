import { minBy } from 'es-toolkit/array';
import { haversineM, type LatLng } from '../../common/geo';
import { toGrid } from '../../common/grid';
import { MAX_LOOP_M, MIN_LOOP_M, type LoopAnswer, type LoopQuery } from '../../loops/loop';
import { describeRoute } from '../describeRoute';
import { nearestFoothold, nodeAt } from '../footholds';
import { NONE, widened, type Foothold } from '../graph';
import { snap } from '../leg';
import { createOpenGraph, type Ground } from '../openGraph';
import { MAX_APPROACH_M, SNAP_M, type RideRules } from '../query';
import { squaresAround } from '../square';
import { strideOf } from '../stride';
import { traceStrides } from '../trace';
import { WEIGHTS_IN_LOOPS } from '../wayCost';
import { chooseCircuits } from './choose';
import { labelLoops } from './labels';
import { buildNetwork, partAround } from './network';

/** The nearest way may be a fenced-in scrap. So many unconnected parts of the map are tried, nearest first. */
const MOST_PARTS = 24;

/** A circle of the wanted length reaches 0.32 of it from its start, and ways never run that straight. */
const reachOf = (lengthM: number) => 1.5 * MAX_APPROACH_M + 0.27 * lengthM;

/** The squares that any loop from this place can need. */
export const squaresForLoops = (centre: LatLng) => squaresAround(centre, reachOf(MAX_LOOP_M));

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
  const open = createOpenGraph(ground, query, WEIGHTS_IN_LOOPS);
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
    minBy(askable, (lengthM) => Math.abs(lengthM - query.distance)),
  );
}
