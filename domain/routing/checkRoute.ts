import { sumBy } from 'es-toolkit/math';
import Flatbush from 'flatbush';
import { lineLengthM, toLatLng, type LatLng } from '../common/geo';
import { fromGrid, gridX, gridY, metresPerUnitAt, nearestOnGridLine, type GridPoint } from '../common/grid';
import type { Loop } from '../loops/loop';
import { createOpenGraph, type Ground } from './openGraph';
import { inSlices } from './pause';
import type { RideRules } from './query';
import { lineOfEdge, squaresAlong, type Square } from './square';
import { blocks, isWrongWay, wayCost } from './wayCost';

/** Mappers redraw ways, and split them under new ids. So a route is matched by where it runs, within this much. */
const REDRAWN_WITHIN_M = 20;
/** An obstacle further from the line stands on a side way. */
const ON_THE_LINE_M = 1;

export interface RouteCheck {
  /** Parts of the line, by index, whose way is now closed or is no longer on the map. */
  closed: { from: number; to: number; why: 'closed' | 'gone' }[];
  closedM: number;
  /** Shut gates, stiles and the rider's own blocked spots that stand in its way. */
  blockedAt: LatLng[];
  /** Parts of the line, by index, that run against a one-way street. */
  wrongWay: { from: number; to: number }[];
  wrongWayM: number;
}

function indexSegments(line: number[], margin: number) {
  const index = new Flatbush(line.length / 2 - 1);
  for (let at = 2; at < line.length; at += 2) {
    const x = (line[at - 2]! + line[at]!) / 2;
    const y = (line[at - 1]! + line[at + 1]!) / 2;
    index.add(x - margin, y - margin, x + margin, y + margin);
  }
  index.finish();
  return index;
}

/** Whether two segments, each given by its line and its first vertex, point away from each other. */
function areOpposed(one: number[], oneVertex: number, other: number[], otherVertex: number) {
  const along = (axis: 0 | 1) =>
    (one[2 * oneVertex + 2 + axis]! - one[2 * oneVertex + axis]!) *
    (other[2 * otherVertex + 2 + axis]! - other[2 * otherVertex + axis]!);
  return along(0) + along(1) < 0;
}

/** By segment, the state of the way nearest to its middle. */
async function statesAlong({ pause }: Ground, line: number[], squares: Square[], { mode, day }: RideRules) {
  const unitsPerMetre = 1 / metresPerUnitAt(line[1]!);
  const index = indexSegments(line, REDRAWN_WITHIN_M * unitsPerMetre);
  const gaps = new Float64Array(index.numItems).fill(REDRAWN_WITHIN_M * unitsPerMetre);
  const states = new Array<'open' | 'wrong_way' | 'closed' | 'gone'>(index.numItems).fill('gone');

  function match(square: Square, edge: number, isOpen: boolean) {
    const { nodeX, nodeY, from, to } = square;
    const x = (nodeX[from[edge]!]! + nodeX[to[edge]!]!) / 2;
    const y = (nodeY[from[edge]!]! + nodeY[to[edge]!]!) / 2;
    const reach = (square.lengthM[edge]! * unitsPerMetre) / 2;
    const traits = square.traits[square.traitsIndex[edge]!]!;
    let way: number[] | undefined;
    for (const segment of index.search(x - reach, y - reach, x + reach, y + reach)) {
      const at = 2 * segment;
      const middle = { x: (line[at]! + line[at + 2]!) / 2, y: (line[at + 1]! + line[at + 3]!) / 2 };
      const { units, vertex } = nearestOnGridLine(middle, (way ??= lineOfEdge(square, edge)));
      const isAgainst = isWrongWay(traits, mode, areOpposed(line, segment, way, vertex));
      const state = !isOpen ? 'closed' : isAgainst ? 'wrong_way' : 'open';
      // Of two ways drawn over each other, the open one counts.
      const gap = units + (state === 'open' ? 0 : unitsPerMetre / (isOpen ? 8 : 4));
      if (gap >= gaps[segment]!) continue;
      gaps[segment] = gap;
      states[segment] = state;
    }
  }

  for (const square of squares) {
    const isOpen = square.traits.map((traits) => wayCost(traits, mode, day) !== null);
    await inSlices(square.from.length, pause, (first, end) => {
      for (let edge = first; edge < end; edge++) match(square, edge, isOpen[square.traitsIndex[edge]!]!);
    });
  }
  return states;
}

/** Checks a saved route against today's map. Its straight stretches follow no way, and are left alone. */
export async function checkRoute(
  ground: Ground,
  { geometry: { coordinates }, stretches = [] }: Pick<Loop, 'geometry' | 'stretches'>,
  rules: RideRules,
): Promise<RouteCheck> {
  const line = coordinates.flatMap(([lng, lat]) => [gridX(lng), gridY(lat)]);
  const open = createOpenGraph(ground, { ...rules, avoid: [] });
  const wanted = squaresAlong(line);
  await open.include(wanted);
  const isMapWhole = (await Promise.all(wanted.map(ground.squareAt))).every(Boolean);
  const squares = open.graph.squares.map(({ square }) => square);
  const states = await statesAlong(ground, line, squares, rules);
  for (const { kind, from, to } of stretches) if (kind === 'straight') states.fill('open', from, to);

  const closed: RouteCheck['closed'] = [];
  const wrongWay: RouteCheck['wrongWay'] = [];
  states.forEach((why, from) => {
    // A way that seems gone may only lie in a square that is not to be had.
    if (why === 'open' || (why === 'gone' && !isMapWhole)) return;
    if (states[from - 1] === why) (why === 'wrong_way' ? wrongWay : closed).at(-1)!.to++;
    else if (why === 'wrong_way') wrongWay.push({ from, to: from + 1 });
    else closed.push({ from, to: from + 1, why });
  });

  const shut = squares.flatMap(({ obstacles, nodeX, nodeY }) =>
    obstacles
      .filter((obstacle) => blocks(obstacle, rules.mode, rules.day))
      .map(({ node }): GridPoint => ({ x: nodeX[node]!, y: nodeY[node]! })),
  );
  const near = ON_THE_LINE_M / metresPerUnitAt(line[1]!);
  const isOn = (spot: GridPoint, part: number[]) => nearestOnGridLine(spot, part).units <= near;
  const ends = [line.slice(0, 2), line.slice(-2)].map((end) => [...end, ...end]);
  const blockedAt = new Map<string, LatLng>();
  for (const spot of [...shut, ...open.cuts]) {
    // A route may start or end at a shut gate.
    if (isOn(spot, line) && !ends.some((end) => isOn(spot, end)))
      blockedAt.set(`${spot.x} ${spot.y}`, toLatLng(fromGrid(spot.x, spot.y)));
    await ground.pause();
  }

  const metresOf = (parts: RouteCheck['wrongWay']) =>
    Math.round(sumBy(parts, ({ from, to }) => lineLengthM(coordinates.slice(from, to + 1))));
  return {
    closed,
    closedM: metresOf(closed),
    blockedAt: [...blockedAt.values()],
    wrongWay,
    wrongWayM: metresOf(wrongWay),
  };
}
