import { sumBy } from 'es-toolkit/math';
import { metresPerUnitAt, toGrid, type GridPoint } from '../common/grid';
import type { Tile } from '../common/mercator';
import { squareKey } from '../terrain/heights';
import { footholdsWithin } from './footholds';
import { Graph, NONE } from './graph';
import { inSlices, type Pause } from './pause';
import type { RideRules } from './query';
import { squaresAround, type Square } from './square';
import { blocks, CROSSING_COST, isWrongWay, wayCost, WRONG_WAY_COST } from './wayCost';

/** A blocked spot is placed by a phone's GPS. It closes the nearest way within this distance… */
export const BLOCKS_WITHIN_M = 30;
/** …and any other that is hardly further, as at a junction. */
const AS_NEAR_M = 3;

/** What a search runs on. */
export interface Ground {
  /** Null for a square that is not to be had. */
  squareAt(tile: Tile): Promise<Square | null>;
  pause: Pause;
}

/** An edge that leaves a square is held by it to its end, so a spot in the next square can lie on it. */
function mayReachOut({ nodeX, nodeY, borderNodes }: Square, spot: GridPoint) {
  const reach = BLOCKS_WITHIN_M / metresPerUnitAt(spot.y);
  const spans = (column: Int32Array, at: number) =>
    borderNodes.some((node) => column[node]! <= at + reach) &&
    borderNodes.some((node) => column[node]! >= at - reach);
  return spans(nodeX, spot.x) && spans(nodeY, spot.y);
}

export type OpenGraph = ReturnType<typeof createOpenGraph>;

/** A graph of the ways that are open under the rules, which grows square by square. No other edge is ever linked. */
export function createOpenGraph(
  { squareAt, pause }: Ground,
  { mode, day, avoid, blocked = [] }: RideRules,
  weights = { traffic: 1, steepness: 1 },
) {
  const graph = new Graph();
  const avoided = new Set(avoid);
  const asked = new Set<number>();
  const borderNodeAt = new Map<string, number>();
  const cuts: GridPoint[] = [];
  const spots = blocked.map((spot) => ({ ...toGrid(spot), tiles: squaresAround(spot, BLOCKS_WITHIN_M) }));

  /** By node of the square, its node in the graph, or NONE where an obstacle stops the rider. */
  function addNodes({ nodeX, nodeY, isOnBusyRoad, borderNodes, obstacles }: Square) {
    const first = graph.nodeCount;
    graph.nodeCount += nodeX.length;
    graph.x.set(nodeX, first);
    graph.y.set(nodeY, first);
    graph.isOnBusyRoad.set(isOnBusyRoad, first);
    graph.firstStep.fill(NONE, first, graph.nodeCount);
    const nodes = new Int32Array(nodeX.length);
    for (let node = 0; node < nodes.length; node++) nodes[node] = first + node;
    for (const node of borderNodes) {
      const key = `${nodeX[node]} ${nodeY[node]}`;
      nodes[node] = borderNodeAt.get(key) ?? nodes[node]!;
      borderNodeAt.set(key, nodes[node]);
    }
    for (const obstacle of obstacles) {
      if (blocks(obstacle, mode, day)) nodes[obstacle.node] = NONE;
      else graph.obstacles.set(nodes[obstacle.node]!, obstacle.kind);
    }
    return nodes;
  }

  async function addEdges(square: Square, nodes: Int32Array) {
    const { from, to, lengthM, steepCost, wayId, traitsIndex, isOnBusyRoad, mayHaveTwin } = square;
    const costs = square.traits.map((traits) => wayCost(traits, mode, day, weights.traffic) ?? 0);
    const crossingCosts = square.traits.map(({ kind }) =>
      kind === 'busy_road' ? 0 : (weights.traffic * CROSSING_COST) / 2,
    );
    const wrongWayCosts = (isBackward: boolean) =>
      square.traits.map((traits) =>
        isWrongWay(traits, mode, isBackward) ? weights.traffic * WRONG_WAY_COST : 0,
      );
    const [extraCosts, extraCostsBack] = [wrongWayCosts(false), wrongWayCosts(true)];
    // Each edge that meets an obstacle gets an end of its own there, which leads nowhere.
    const deadEnd = (node: number) => graph.addNode({ x: square.nodeX[node]!, y: square.nodeY[node]! });
    const isAvoiding = avoided.size > 0;
    const firstEdge = graph.edgeCount;
    graph.squares.push({ square, firstEdge });
    graph.edgeCount += from.length;
    graph.lengthM.set(lengthM, firstEdge);

    await inSlices(from.length, pause, (first, end) => {
      for (let edge = first; edge < end; edge++) {
        const traits = traitsIndex[edge]!;
        if (costs[traits] === 0 || (isAvoiding && avoided.has(wayId[edge]!))) continue;
        const one = from[edge]!;
        const other = to[edge]!;
        const start = nodes[one] === NONE ? deadEnd(one) : nodes[one]!;
        const finish = nodes[other] === NONE ? deadEnd(other) : nodes[other]!;
        if (mayHaveTwin[edge] && areJoinedStraight(start, finish)) continue;
        const crossing = (isOnBusyRoad[one]! + isOnBusyRoad[other]!) * crossingCosts[traits]!;
        const metres = lengthM[edge]!;
        const cost = metres * costs[traits]! + weights.steepness * steepCost[edge]! + crossing;
        graph.link(
          firstEdge + edge,
          start,
          finish,
          cost + metres * extraCosts[traits]!,
          cost + metres * extraCostsBack[traits]!,
        );
      }
    });
    return firstEdge;
  }

  /** Two ways drawn over each other, or one edge in two squares, must not pass for a way out and another back. */
  function areJoinedStraight(from: number, to: number) {
    for (let step = graph.firstStep[from]!; step !== NONE; step = graph.nextStep[step]!) {
      if (graph.target[step] === to && graph.lineOf(step >> 1).length === 4) return true;
    }
    return false;
  }

  async function cutAtBlockedSpots(square: Square, firstEdge: number) {
    for (const spot of spots) {
      const isOnSquare = spot.tiles.some(({ x, y }) => x === square.x && y === square.y);
      if (!isOnSquare && !mayReachOut(square, spot)) continue;
      const near = await footholdsWithin(graph, spot, BLOCKS_WITHIN_M, pause, firstEdge);
      for (const foothold of near) {
        if ((foothold.units - near[0]!.units) * metresPerUnitAt(spot.y) > AS_NEAR_M) break;
        graph.cut(foothold, graph.addNode(foothold), graph.addNode(foothold));
        cuts.push(foothold);
      }
    }
  }

  return {
    graph,
    pause,
    /** The keys of the squares that it has asked for, whether or not they were to be had. */
    asked,
    /** Where blocked spots have cut its ways. */
    cuts,
    async include(tiles: Tile[]) {
      const wanted = tiles.filter(({ x, y }) => !asked.has(squareKey(x, y)) && asked.add(squareKey(x, y)));
      const squares = (await Promise.all(wanted.map(squareAt))).filter((square) => square !== null);
      graph.reserve(
        sumBy(squares, ({ nodeX }) => nodeX.length),
        sumBy(squares, ({ from }) => from.length),
      );
      for (const square of squares) {
        graph.reserve(square.nodeX.length, square.from.length);
        await cutAtBlockedSpots(square, await addEdges(square, addNodes(square)));
      }
    },
  };
}
