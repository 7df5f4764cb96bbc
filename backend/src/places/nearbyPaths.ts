import { lineLengthM, nearestOnLine, toLatLng, type Position } from '@licol/domain/common/geo';
import { boxAround, toWorld, type WorldBox } from '@licol/domain/common/mercator';
import { describePath } from '@licol/domain/paths/describePath';
import { locatePath, matchesPathFilter, type NearbyPath, type Path } from '@licol/domain/paths/path';
import { createPathNetwork, type Chain, type Piece } from '@licol/domain/paths/pathNetwork';
import type { PathsQuery } from '@licol/domain/places/queries';
import { clamp, uniq } from 'es-toolkit';
import type { Queryable } from '../config/db';
import { pathWaysIn, type DatedWay } from '../models/ways';
import { positionsOf } from '../utils/shapes';
import { slopesOf } from './pathSlopes';

/** Well-mapped country has about this many paths to a square kilometre. */
const USUAL_DENSITY = 15;
const JUNCTION_RADIUS_M = 1;
/** A path is followed for at most this many ways beyond the area searched. */
const MAX_WAYS_BEYOND = 100;
const SHORTEST_UNNAMED_M = 40;

function toPiece({ id, facts, line: shape, obstacles, dataDate, fetchedAt, sample }: DatedWay): Piece {
  const line = positionsOf(shape);
  const located = obstacles.map(({ vertex, ...obstacle }) => ({ ...obstacle, ...toLatLng(line[vertex]!) }));
  return { id, facts, line, lengthM: lineLengthM(line), obstacles: located, dataDate, fetchedAt, sample };
}

const endsOf = ({ line }: Piece) => [line[0]!, line.at(-1)!];

function isInside(position: Position, { minX, minY, maxX, maxY }: WorldBox): boolean {
  const { x, y } = toWorld(toLatLng(position));
  return x > minX && x < maxX && y > minY && y < maxY;
}

const isWorthListing = (path: Path) => !path.unnamed || path.lengthM >= SHORTEST_UNNAMED_M;

/** Returns a function that gives the whole paths within a distance, and remembers what it has read. */
function createExplorer(db: Queryable, query: PathsQuery) {
  const network = createPathNetwork();
  const knownIds = new Set<number>();
  const distances = new Map<Piece, number>();
  /** The pieces at whose ends every other way is known, so that how they join is certain. */
  const settled = new Set<Piece>();
  let searched: WorldBox | null = null;

  async function read(boxes: WorldBox[]) {
    for (const way of await pathWaysIn(db, boxes, searched)) {
      if (knownIds.has(way.id)) continue;
      const piece = toPiece(way);
      knownIds.add(way.id);
      distances.set(piece, Math.round(nearestOnLine(query, piece.line).distanceM));
      network.add(piece);
    }
  }

  return async function chainsWithin(reachM: number): Promise<Chain[]> {
    const [inner, outer] = [boxAround(query, reachM), boxAround(query, reachM + JUNCTION_RADIUS_M)];
    await read([outer]);
    searched = outer;
    const near = [...distances.keys()].filter((piece) => distances.get(piece)! <= reachM);

    let unsettled = near.filter((piece) => !settled.has(piece));
    for (let step = 0; step < MAX_WAYS_BEYOND && unsettled.length > 0; step++) {
      const beyond = unsettled.flatMap(endsOf).filter((end) => !isInside(end, inner));
      if (beyond.length > 0) await read(beyond.map((end) => boxAround(toLatLng(end), JUNCTION_RADIUS_M)));
      for (const piece of unsettled) settled.add(piece);
      unsettled = uniq(unsettled.flatMap(network.joinedTo)).filter((piece) => !settled.has(piece));
    }
    return network.chainsThrough(near);
  };
}

/** Nearest first: more than `wanted` of them, or else all that the radius holds. Those on the page get slopes. */
export async function nearbyPaths(db: Queryable, query: PathsQuery, wanted: number): Promise<NearbyPath[]> {
  const chainsWithin = createExplorer(db, query);
  let reachM = 1000 * Math.sqrt(wanted / USUAL_DENSITY / Math.PI);
  for (;;) {
    const paths = (await chainsWithin(Math.min(reachM, query.radius)))
      .map((chain) => ({ chain, path: describePath(chain) }))
      .filter(({ path }) => isWorthListing(path) && matchesPathFilter(path, query));
    if (paths.length > wanted || reachM >= query.radius) {
      const located = paths
        .map(({ chain, path }) => ({ chain, path: locatePath(query, path) }))
        .sort(({ path: a }, { path: b }) => a.distanceM - b.distanceM || a.wayIds[0]! - b.wayIds[0]!);
      const page = located.slice(query.cursor, wanted);
      const slopes = await slopesOf(
        db,
        page.map(({ chain }) => chain),
      );
      page.forEach(({ path }, index) => (path.slope = slopes[index]));
      return located.map(({ path }) => path);
    }
    reachM *= clamp(1.2 * Math.sqrt(wanted / paths.length), 1.3, 3);
  }
}
