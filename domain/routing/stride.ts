import type { GridPoint } from '../common/grid';
import type { ObstacleKind } from '../paths/way';
import type { Graph } from './graph';
import type { WayTraits } from './wayCost';

/** A step of a route, with all that describes it, so that it outlives its graph. */
export interface Stride {
  /** In the direction of travel. */
  line: number[];
  /** Null for a straight line across country. */
  way: { id: number; name: string | null; traits: WayTraits } | null;
  /** It runs against the line of its way. */
  isBackward: boolean;
  endsOnBusyRoad: boolean;
  endsAt: ObstacleKind | undefined;
}

function backwards(line: number[]) {
  const turned = [];
  for (let at = line.length - 2; at >= 0; at -= 2) turned.push(line[at]!, line[at + 1]!);
  return turned;
}

export function strideOf(graph: Graph, step: number): Stride {
  const { square, index } = graph.sourceOf(step >> 1);
  const line = graph.lineOf(step >> 1);
  const end = graph.target[step]!;
  const isBackward = (step & 1) === 1;
  return {
    line: isBackward ? backwards(line) : line,
    way: {
      id: square.wayId[index]!,
      name: square.names[square.nameIndex[index]!]!,
      traits: square.traits[square.traitsIndex[index]!]!,
    },
    isBackward,
    endsOnBusyRoad: graph.isOnBusyRoad[end] === 1,
    endsAt: graph.obstacles.get(end),
  };
}

/** None between a point and itself. */
export const straightStrides = (from: GridPoint, to: GridPoint): Stride[] =>
  from.x === to.x && from.y === to.y
    ? []
    : [
        {
          line: [from.x, from.y, to.x, to.y],
          way: null,
          isBackward: false,
          endsOnBusyRoad: false,
          endsAt: undefined,
        },
      ];
