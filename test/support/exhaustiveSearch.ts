import { NONE } from '@licol/domain/routing/graph';
import { snap } from '@licol/domain/routing/leg';
import { createOpenGraph } from '@licol/domain/routing/openGraph';
import { SNAP_M } from '@licol/domain/routing/query';
import { squaresAround } from '@licol/domain/routing/square';

/** The least cost between two points over every way within a radius, with no estimate and no early stop. */
export async function exhaustiveCost(ground, rules, from, to, radiusM: number) {
  const open = createOpenGraph(ground, rules);
  await open.include(squaresAround(from, radiusM));
  const [start, end] = [await snap(open, from, SNAP_M), await snap(open, to, SNAP_M)];
  if (start === NONE || end === NONE) return Infinity;
  const { nodeCount, firstStep, nextStep, target, cost } = open.graph;
  const costs = new Float64Array(nodeCount).fill(Infinity);
  costs[start] = 0;
  const improved = new Set([start]);
  for (const node of improved) {
    improved.delete(node);
    for (let step = firstStep[node]; step !== NONE; step = nextStep[step]) {
      if (costs[node] + cost[step] >= costs[target[step]]) continue;
      costs[target[step]] = costs[node] + cost[step];
      improved.add(target[step]);
    }
  }
  return costs[end];
}
