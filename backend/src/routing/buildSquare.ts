import { distancesAlong, lengthOf, metresPerUnitAt } from '@licol/domain/common/grid';
import type { Tile } from '@licol/domain/common/mercator';
import type { Obstacle } from '@licol/domain/paths/way';
import { COLUMN_NAMES, encodeSquare, type ColumnName, type Town } from '@licol/domain/routing/square';
import { steepCost } from '@licol/domain/routing/wayCost';
import { heightsFrom, SQUARE_UNITS, type PlacedPatch } from '@licol/domain/terrain/heights';
import { profileOf } from '@licol/domain/terrain/profile';
import type { Way } from '../models/ways';
import { numberVertices } from './vertices';
import { tabulateTraits } from './wayTraits';

/** About 300 m. An edge ends at the first vertex past it, so its ends tell where it lies and its bends fit 16 bits. */
const LONGEST_RUN_UNITS = 12_000;
const MAX_STEEP_COST = 0xffff;

export interface SquareContent {
  /** In the order of their ids. */
  ways: Way[];
  patches: PlacedPatch[];
  towns: Town[];
  /** Such a stretch of a way costs a rider less. It is never opened by this. */
  isOnHorseRoute: (way: Way, stretch: Int32Array) => boolean;
}

/**
 * Cuts ways into edges. A segment that is not wholly inside is an edge of its own, which every square near it holds.
 * So a square knows every edge that meets one of the nodes inside it.
 */
export function buildSquare(tile: Tile, { ways, patches, towns, isOnHorseRoute }: SquareContent): Uint8Array {
  const { byWay, count, xs, ys, isShared, isOnBusyRoad } = numberVertices(ways);
  const traits = tabulateTraits(ways);
  const heightAt = heightsFrom(patches);
  const columns = Object.fromEntries(COLUMN_NAMES.map((name) => [name, [] as number[]])) as Record<
    ColumnName,
    number[]
  >;
  const names = new Map<string | null, number>();
  const obstacles = new Map<number, Obstacle>();
  const borderNodes = new Set<number>();
  const nodes = new Int32Array(count).fill(-1);
  const straightEdges = new Set<number>();

  /** A bit for each side of the square that the vertex lies beyond. */
  function sidesOf(vertex: number) {
    const x = Math.floor(xs[vertex]! / SQUARE_UNITS);
    const y = Math.floor(ys[vertex]! / SQUARE_UNITS);
    return (x < tile.x ? 1 : x > tile.x ? 2 : 0) | (y < tile.y ? 4 : y > tile.y ? 8 : 0);
  }

  function nodeOf(vertex: number) {
    if (nodes[vertex]! < 0) {
      nodes[vertex] = columns.nodeX.push(xs[vertex]!) - 1;
      columns.nodeY.push(ys[vertex]!);
      columns.isOnBusyRoad.push(isOnBusyRoad[vertex]!);
    }
    return nodes[vertex]!;
  }

  function addEdge(
    way: Way,
    traitsIndex: number,
    line: Int32Array,
    from: number,
    to: number,
    isBorder: boolean,
  ) {
    const distancesM = distancesAlong(line, metresPerUnitAt((line[1]! + line.at(-1)!) / 2));
    const profile = patches.length > 0 && !way.facts.structure && profileOf(line, distancesM, heightAt);
    const ends = Math.min(from, to) * count + Math.max(from, to);
    if (!names.has(way.facts.name)) names.set(way.facts.name, names.size);
    if (isBorder) borderNodes.add(from).add(to);
    columns.mayHaveTwin.push(Number(isBorder || (line.length === 4 && straightEdges.has(ends))));
    if (line.length === 4) straightEdges.add(ends);
    columns.from.push(from);
    columns.to.push(to);
    columns.lengthM.push(distancesM.at(-1)!);
    columns.steepCost.push(profile ? Math.min(MAX_STEEP_COST, steepCost(profile)) : 0);
    columns.wayId.push(way.id);
    columns.traitsIndex.push(traitsIndex);
    columns.nameIndex.push(names.get(way.facts.name)!);
    columns.firstBend.push(columns.bends.length);
    for (let at = 2; at < line.length - 2; at++) columns.bends.push(line[at]! - line[at - 2]!);
  }

  function addWay(way: Way, vertices: Int32Array) {
    const traitsIndexes: number[] = [];
    for (let first = 0, last = 1, run = 0; last < vertices.length; last++) {
      const before = vertices[last - 1]!;
      const here = vertices[last]!;
      const next = vertices[last + 1];
      const isBorder = (sidesOf(before) | sidesOf(here)) !== 0;
      run += lengthOf(xs[here]! - xs[before]!, ys[here]! - ys[before]!);
      const isNode = isShared[here] || obstacles.has(here) || run >= LONGEST_RUN_UNITS;
      if (!isNode && !isBorder && next !== undefined && sidesOf(next) === 0) continue;
      const isOutside = (sidesOf(before) & sidesOf(here)) !== 0;
      if (!isOutside && vertices[first] !== here) {
        const line = way.line.subarray(2 * first, 2 * last + 2);
        const isFollowed = isOnHorseRoute(way, line);
        addEdge(
          way,
          (traitsIndexes[Number(isFollowed)] ??= traits.indexOf(way, isFollowed)),
          line,
          nodeOf(vertices[first]!),
          nodeOf(here),
          isBorder,
        );
      }
      first = last;
      run = 0;
    }
  }

  ways.forEach((way, index) => {
    for (const { vertex, ...obstacle } of way.obstacles) {
      // A way that is a ford marks one of its vertices, where a gate may stand too.
      if (obstacle.kind !== 'ford' || !obstacles.has(byWay[index]![vertex]!))
        obstacles.set(byWay[index]![vertex]!, obstacle);
    }
  });
  ways.forEach((way, index) => addWay(way, byWay[index]!));
  columns.firstBend.push(columns.bends.length);

  const { x, y } = tile;
  const hasWays = columns.from.length > 0;
  const heights = patches.find((patch) => hasWays && patch.x === x && patch.y === y)?.heights;
  return encodeSquare(
    {
      x,
      y,
      traits: traits.table,
      names: [...names.keys()],
      obstacles: [...obstacles].flatMap(([vertex, obstacle]) =>
        nodes[vertex]! < 0 ? [] : { ...obstacle, node: nodes[vertex]! },
      ),
      towns,
    },
    { ...columns, borderNodes: [...borderNodes], heights: heights ?? [] },
  );
}
