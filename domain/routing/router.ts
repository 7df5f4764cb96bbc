import type { Tile } from '../common/mercator';
import type { Loop, LoopQuery } from '../loops/loop';
import { squareKey } from '../terrain/heights';
import { checkRoute } from './checkRoute';
import { findRoute } from './findRoute';
import { findLeg, type Leg } from './leg';
import { findLoops } from './loops/findLoops';
import type { Ground } from './openGraph';
import { pauseNowAndThen, type Pause } from './pause';
import { MAX_WAYPOINTS, SNAP_M, type RideRules, type RouteQuery } from './query';
import { decodeSquare, type Square } from './square';

/** A square's bytes as the server sent them, or null where they are not to be had. */
export type LoadSquare = (tile: Tile) => Promise<Uint8Array | null>;

interface RouterOptions {
  /** How many stay in memory. */
  squaresKept?: number;
  legsKept?: number;
  createPause?: (signal?: AbortSignal) => Pause;
}

/** Keeps what was used last. */
function remember<Key, Value>(cache: Map<Key, Value>, most: number, key: Key, value: Value) {
  cache.delete(key);
  cache.set(key, value);
  if (cache.size > most) cache.delete(cache.keys().next().value!);
}

export type Router = ReturnType<typeof createRouter>;

/**
 * The router of the phone and of the server. It remembers squares, and the legs of the route being drawn, so make a
 * new one when the map data changes. An answer's `missing` lists the squares that it wanted and could not load:
 * with none, it is the server's answer.
 */
export function createRouter(
  loadSquare: LoadSquare,
  { squaresKept = 48, legsKept = 2 * MAX_WAYPOINTS, createPause = pauseNowAndThen }: RouterOptions = {},
) {
  const squares = new Map<number, Square>();
  const legs = new Map<string, Leg>();

  async function run<Answer>(
    signal: AbortSignal | undefined,
    search: (ground: Ground, missing: Map<number, Tile>) => Promise<Answer>,
  ) {
    const missing = new Map<number, Tile>();
    async function squareAt(tile: Tile) {
      const key = squareKey(tile.x, tile.y);
      if (missing.has(key)) return null;
      const square = squares.get(key) ?? decodeSquare((await loadSquare(tile)) ?? new Uint8Array());
      if (square) remember(squares, squaresKept, key, square);
      else missing.set(key, tile);
      return square;
    }
    const answer = await search({ squareAt, pause: createPause(signal) }, missing);
    return { ...answer, missing: [...missing.values()] };
  }

  return {
    loops: (query: LoopQuery & RideRules, signal?: AbortSignal) =>
      run(signal, (ground) => findLoops(ground, query)),

    /** Rejects with `InvalidInput` for points that lie too far apart. */
    route: (query: RouteQuery, signal?: AbortSignal) =>
      run(signal, (ground, missing) => {
        const { mode, day, avoid, blocked, reach = SNAP_M } = query;
        const rules = JSON.stringify([mode, day, avoid, blocked, reach]);
        return findRoute(ground, query, async (from, to) => {
          const key = [from.lat, from.lng, to.lat, to.lng, rules].join();
          const leg = legs.get(key) ?? (await findLeg(ground, query, from, to, reach));
          if (missing.size === 0) remember(legs, legsKept, key, leg);
          return leg;
        });
      }),

    check: (route: Pick<Loop, 'geometry' | 'stretches'>, rules: RideRules, signal?: AbortSignal) =>
      run(signal, (ground) => checkRoute(ground, route, rules)),
  };
}
