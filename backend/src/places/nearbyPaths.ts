import { lineLengthM, nearestOnLine, toLatLng, type Position } from '@licol/domain/common/geo';
import { boxAround, toWorld, type WorldBox } from '@licol/domain/common/mercator';
import { describePath } from '@licol/domain/paths/describePath';
import { locatePath, matchesPathFilter, type NearbyPath, type Path } from '@licol/domain/paths/path';
import { createPathNetwork, type Chain, type Piece } from '@licol/domain/paths/pathNetwork';
import type { PathsQuery } from '@licol/domain/places/queries';
import { clamp } from 'es-toolkit';
import type { Queryable } from '../config/db';
import { pathWaysIn, type DatedWay } from '../models/ways';
import { positionsOf } from '../utils/shapes';

/** Well-mapped country has about this many paths to a square kilometre. */
const USUAL_DENSITY = 15;
const JUNCTION_RADIUS_M = 1;
/** A path is followed for at most this many ways beyond the area searched. */
const MAX_WAYS_BEYOND = 100;
const SHORTEST_UNNAMED_M = 40;

function toPiece({ line: shape, obstacles, ...way }: DatedWay): Piece {
  const line = positionsOf(shape);
  const located = obstacles.map(({ vertex, ...obstacle }) => ({ ...obstacle, ...toLatLng(line[vertex]!) }));
  return { ...way, line, lengthM: lineLengthM(line), obstacles: located };
}

function tipsOf(chain: Chain): Position[] {
  const [first, last] = [chain[0]!, chain.at(-1)!];
  return [first.piece.line.at(first.reversed ? -1 : 0)!, last.piece.line.at(last.reversed ? 0 : -1)!];
}

function isInside(position: Position, { minX, minY, maxX, maxY }: WorldBox): boolean {
  const { x, y } = toWorld(toLatLng(position));
  return x > minX && x < maxX && y > minY && y < maxY;
}

const isWorthListing = (path: Path) => path.name !== null || path.lengthM >= SHORTEST_UNNAMED_M;

/** Returns a function that gives the whole paths within a distance, and remembers what it has read. */
function createExplorer(db: Queryable, query: PathsQuery) {
  const network = createPathNetwork();
  const known = new Map<number, { piece: Piece; distanceM: number }>();
  const exploredTips = new Set<Position>();
  let searched: WorldBox | null = null;

  async function read(boxes: WorldBox[]) {
    for (const way of await pathWaysIn(db, boxes, searched)) {
      if (known.has(way.id)) continue;
      const piece = toPiece(way);
      known.set(way.id, { piece, distanceM: nearestOnLine(query, piece.line).distanceM });
      network.add(piece);
    }
  }

  return async function chainsWithin(reachM: number): Promise<Chain[]> {
    const box = boxAround(query, reachM + JUNCTION_RADIUS_M);
    await read([box]);
    searched = box;
    const inner = boxAround(query, reachM);
    const near = [...known.values()]
      .filter(({ distanceM }) => Math.round(distanceM) <= reachM)
      .map(({ piece }) => piece);
    const whole = [];
    let chains = network.chainsThrough(near);
    for (let step = 0; step < MAX_WAYS_BEYOND && chains.length > 0; step++) {
      const unexplored = [];
      const unfinished = [];
      for (const chain of chains) {
        const tips = tipsOf(chain).filter((tip) => !exploredTips.has(tip) && !isInside(tip, inner));
        if (tips.length === 0) whole.push(chain);
        else unfinished.push(chain[0]!.piece);
        unexplored.push(...tips);
      }
      for (const tip of unexplored) exploredTips.add(tip);
      if (unexplored.length > 0)
        await read(unexplored.map((tip) => boxAround(toLatLng(tip), JUNCTION_RADIUS_M)));
      chains = network.chainsThrough(unfinished);
    }
    return [...whole, ...chains];
  };
}

/** Nearest first: more than `wanted` of them, or else all that the radius holds. */
export async function nearbyPaths(db: Queryable, query: PathsQuery, wanted: number): Promise<NearbyPath[]> {
  const chainsWithin = createExplorer(db, query);
  let reachM = 1000 * Math.sqrt(wanted / USUAL_DENSITY / Math.PI);
  for (;;) {
    const paths = (await chainsWithin(Math.min(reachM, query.radius)))
      .map(describePath)
      .filter((path) => isWorthListing(path) && matchesPathFilter(path, query));
    if (paths.length > wanted || reachM >= query.radius) {
      return paths
        .map((path) => locatePath(query, path))
        .sort((a, b) => a.distanceM - b.distanceM || a.wayIds[0]! - b.wayIds[0]!);
    }
    reachM *= clamp(1.2 * Math.sqrt(wanted / paths.length), 1.3, 3);
  }
}
