import { distancesAlong, type GridPoint, type PointOnGridLine } from '../common/grid';
import type { ObstacleKind } from '../paths/way';
import { lineOfEdge, type Square } from './square';

export const NONE = -1;

/** A square's edges are numbered from `firstEdge` in the graph. */
export interface PlacedSquare {
  square: Square;
  firstEdge: number;
}

export interface Foothold extends PointOnGridLine {
  edge: number;
}

export function widened<Column extends Int32Array | Float32Array | Float64Array | Uint8Array>(
  column: Column,
  length: number,
) {
  if (column.length >= length) return column;
  const wider = new (column.constructor as new (length: number) => Column)(Math.ceil(1.5 * length));
  wider.set(column);
  return wider;
}

/** The ways that one search may use. An edge is two steps, one each way, so `step ^ 1` is the way back. */
export class Graph {
  nodeCount = 0;
  x = new Int32Array(0);
  y = new Int32Array(0);
  isOnBusyRoad = new Uint8Array(0);
  firstStep = new Int32Array(0);
  readonly obstacles = new Map<number, ObstacleKind>();

  /** By step: the node it reaches, and the next step that leaves the same node. */
  target = new Int32Array(0);
  nextStep = new Int32Array(0);
  /** By step, and 0 for an edge that is closed or was cut in two. Against a one-way street it is far higher. */
  cost = new Float64Array(0);

  edgeCount = 0;
  lengthM = new Float32Array(0);

  readonly squares: PlacedSquare[] = [];
  private readonly halves = new Map<number, { line: number[]; wholeEdge: number }>();

  /** Makes room for so many more. Columns may be replaced, so read them again afterwards. */
  reserve(moreNodes: number, moreEdges: number) {
    const [nodes, edges] = [this.nodeCount + moreNodes, this.edgeCount + moreEdges];
    this.x = widened(this.x, nodes);
    this.y = widened(this.y, nodes);
    this.isOnBusyRoad = widened(this.isOnBusyRoad, nodes);
    this.firstStep = widened(this.firstStep, nodes);
    this.target = widened(this.target, 2 * edges);
    this.nextStep = widened(this.nextStep, 2 * edges);
    this.lengthM = widened(this.lengthM, edges);
    this.cost = widened(this.cost, 2 * edges);
  }

  pointOf = (node: number): GridPoint => ({ x: this.x[node]!, y: this.y[node]! });

  addNode({ x, y }: GridPoint): number {
    this.reserve(1, 0);
    this.x[this.nodeCount] = x;
    this.y[this.nodeCount] = y;
    this.firstStep[this.nodeCount] = NONE;
    return this.nodeCount++;
  }

  link(edge: number, from: number, to: number, cost: number, costBack: number) {
    const { target, nextStep, firstStep } = this;
    const step = 2 * edge;
    this.cost[step] = cost;
    this.cost[step + 1] = costBack;
    target[step] = to;
    nextStep[step] = firstStep[from]!;
    firstStep[from] = step;
    target[step + 1] = from;
    nextStep[step + 1] = firstStep[to]!;
    firstStep[to] = step + 1;
  }

  unlink(edge: number) {
    const { target, nextStep, firstStep } = this;
    for (const step of [2 * edge, 2 * edge + 1]) {
      this.cost[step] = 0;
      const node = target[step ^ 1]!;
      if (firstStep[node] === step) firstStep[node] = nextStep[step]!;
      for (let other = firstStep[node]!; other !== NONE; other = nextStep[other]!) {
        if (nextStep[other] === step) nextStep[other] = nextStep[step]!;
      }
    }
  }

  /** The square that an edge came from, and its index there. */
  sourceOf(edge: number) {
    const wholeEdge = this.halves.get(edge)?.wholeEdge ?? edge;
    const { square, firstEdge } = this.squares.findLast((placed) => placed.firstEdge <= wholeEdge)!;
    return { square, index: wholeEdge - firstEdge };
  }

  lineOf(edge: number): number[] {
    const half = this.halves.get(edge);
    if (half) return half.line;
    const { square, index } = this.sourceOf(edge);
    return lineOfEdge(square, index);
  }

  /** Replaces an edge by its two halves. They end at the given nodes: one node joins them, and two leave a gap. */
  cut({ edge, vertex, x, y }: Foothold, endOfFirst: number, startOfSecond: number) {
    const line = this.lineOf(edge);
    const wholeEdge = this.halves.get(edge)?.wholeEdge ?? edge;
    const halves = [
      { from: this.target[2 * edge + 1]!, to: endOfFirst, line: [...line.slice(0, 2 * vertex + 2), x, y] },
      { from: startOfSecond, to: this.target[2 * edge]!, line: [x, y, ...line.slice(2 * vertex + 2)] },
    ];
    this.reserve(0, 2);
    const [cost, costBack] = [this.cost[2 * edge]!, this.cost[2 * edge + 1]!];
    for (const half of halves) {
      const share = (distancesAlong(half.line, 1).at(-1) || 1) / distancesAlong(line, 1).at(-1)!;
      this.halves.set(this.edgeCount, { line: half.line, wholeEdge });
      this.lengthM[this.edgeCount] = share * this.lengthM[edge]!;
      this.link(this.edgeCount++, half.from, half.to, share * cost, share * costBack);
    }
    this.unlink(edge);
  }
}
