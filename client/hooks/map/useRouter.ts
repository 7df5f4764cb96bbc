import { MINUTE } from '@licol/domain/common/time';
import type { Loop, LoopQuery } from '@licol/domain/loops/loop';
import type { RideRules, RouteQuery } from '@licol/domain/routing/query';
import type { Router } from '@licol/domain/routing/router';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { useStore } from 'zustand';
import { useStores } from '../useStores';

const BETWEEN_TAPS_MS = 150;

/** Asked again when the map data changes. The last answer stays in view meanwhile, as `isPlaceholderData`. */
function useRouterAnswer<Answer extends { missing: unknown[] }>(
  question: unknown[],
  ask: (router: Router, signal: AbortSignal) => Promise<Answer>,
) {
  const { router, mapLookup } = useStores();
  const { revision } = useStore(mapLookup.state);
  return useQuery<Answer>({
    queryKey: ['map', 'router', revision, ...question],
    queryFn: ({ signal }) => ask(router, signal),
    // One made with part of the map missing is made again when the signal returns.
    staleTime: ({ state }) => (state.data?.missing.length ? 0 : Infinity),
    gcTime: MINUTE,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
}

export const useLoops = (query: LoopQuery & RideRules) =>
  useRouterAnswer(['loops', query], async (router, signal) => {
    // The lengths that a rider taps past are never searched.
    await delay(BETWEEN_TAPS_MS, { signal });
    return router.loops(query, signal);
  });

/** Where a point cannot be reached, `route` goes as far as the one before. */
export const useDrawnRoute = (query: RouteQuery) =>
  useRouterAnswer(['route', query], async (router, signal) => {
    const { points } = query;
    const through = async (count: number) =>
      count < 2
        ? { route: null, unreachable: null, missing: [] }
        : router.route({ ...query, points: points.slice(0, count) }, signal);
    const { route, unreachable, missing } = await through(points.length);
    return {
      points,
      unreachable,
      missing,
      route: unreachable ? (await through(unreachable.index)).route : route,
    };
  });

/** What stands in a saved route's way today. It is `unchecked` where part of its map is not to be had. */
export function useRouteCheck(id: string, loop: Loop, rules: RideRules) {
  const question = ['check', id, loop.distanceM, loop.wayIds, loop.waypoints, rules];
  const search = useRouterAnswer(question, (router, signal) => router.check(loop, rules, signal));
  const check = search.isPlaceholderData ? undefined : search.data;
  const { closed = [], closedM = 0, blockedAt = [], wrongWay = [] } = check ?? {};
  const state = check?.missing.length === 0 ? 'checked' : check || search.isError ? 'unchecked' : 'checking';
  // Until the whole line is checked, the figure that it was saved with stands.
  const wrongWayM = state === 'checked' ? check?.wrongWayM : check?.wrongWayM || loop.wrongWayM;
  return { state, closed, closedM, blockedAt, wrongWay, wrongWayM } as const;
}
