import { lengthOf, metresPerUnitAt, nearestOnGridLine, type GridPoint } from '../common/grid';
import type { Foothold, Graph } from './graph';
import { inSlices, type Pause } from './pause';

/** A point this near to a vertex is taken to be on it. */
const SAME_SPOT_M = 2;
/** Most points lie beside a way, and looking further costs by the square. */
const FIRST_LOOK_M = 60;

/** Where each open edge within reach comes nearest to a point, nearest first. */
export async function footholdsWithin(
  graph: Graph,
  point: GridPoint,
  reachM: number,
  pause: Pause,
  firstEdge = 0,
) {
  const { x, y, target, cost, lengthM } = graph;
  const unitsPerMetre = 1 / metresPerUnitAt(point.y);
  const reach = reachM * unitsPerMetre;
  const [pointX, pointY] = [point.x, point.y];
  const found: Foothold[] = [];
  await inSlices(graph.edgeCount - firstEdge, pause, (first, end) => {
    for (let edge = firstEdge + first; edge < firstEdge + end; edge++) {
      if (cost[2 * edge] === 0) continue;
      const furthest = reach + lengthM[edge]! * unitsPerMetre;
      const east = x[target[2 * edge]!]! - pointX;
      if (east > furthest || east < -furthest) continue;
      if (lengthOf(east, y[target[2 * edge]!]! - pointY) > furthest) continue;
      const nearest = nearestOnGridLine(point, graph.lineOf(edge));
      if (nearest.units <= reach) found.push({ ...nearest, edge });
    }
  });
  return found.sort((a, b) => a.units - b.units || a.x - b.x || a.y - b.y || a.edge - b.edge);
}

/** The nearest foothold within reach that suits. */
export async function nearestFoothold(
  graph: Graph,
  point: GridPoint,
  reachM: number,
  pause: Pause,
  suits: (foothold: Foothold) => boolean,
): Promise<Foothold | undefined> {
  const near = await footholdsWithin(graph, point, Math.min(reachM, FIRST_LOOK_M), pause);
  return near.find(suits) ?? (await footholdsWithin(graph, point, reachM, pause)).find(suits);
}

/** The node at a foothold, which is made if there is none. Other footholds on its edge are then out of date. */
export function nodeAt(graph: Graph, foothold: Foothold): number {
  const { edge, vertex } = foothold;
  const isSameSpot = ({ x, y }: GridPoint) =>
    lengthOf(x - foothold.x, y - foothold.y) * metresPerUnitAt(y) <= SAME_SPOT_M;
  const ends = [graph.target[2 * edge]!, graph.target[2 * edge + 1]!];
  const end = ends.find((node) => isSameSpot(graph.pointOf(node)));
  if (end !== undefined) return end;
  const line = graph.lineOf(edge);
  const bends = [vertex, vertex + 1].map((at) => ({ x: line[2 * at]!, y: line[2 * at + 1]! }));
  const spot = { ...foothold, ...bends.find(isSameSpot) };
  const node = graph.addNode(spot);
  const { square, index } = graph.sourceOf(edge);
  graph.isOnBusyRoad[node] = Number(square.traits[square.traitsIndex[index]!]!.kind === 'busy_road');
  graph.cut(spot, node, node);
  return node;
}
