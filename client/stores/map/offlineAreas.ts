import type { LatLng } from '@licol/domain/common/geo';
import { MAP_CATEGORIES } from '@licol/domain/map/nearby';
import { AREA_RADIUS_M, areaTiles, wholeSince, type OfflineArea } from '@licol/domain/map/offlineArea';
import { MAX_PLACES_PER_PAGE } from '@licol/domain/places/queries';
import { squaresForLoops } from '@licol/domain/routing/loops/findLoops';
import { MAX_APPROACH_M } from '@licol/domain/routing/query';
import { decodeSquare, squaresAround } from '@licol/domain/routing/square';
import { chunk, difference } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import { logIfFault } from '../../utils/errors';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { allOf, type MapCaches, type MapLookup } from './mapLookup';
import type { PathNotes } from './pathNotes';

const TILES_AT_ONCE = 12;
const SQUARES_AT_ONCE = 3;

export type OfflineAreas = Awaited<ReturnType<typeof createOfflineAreas>>;

/** The surroundings of saved places, kept whole on this phone. Both stores go by the place's id. */
export async function createOfflineAreas(
  core: Pick<Core, 'records' | 'queries' | 'devices' | 'saved' | 'onWake' | 'onStop'>,
  lookup: MapLookup,
  caches: MapCaches,
  notes: Pick<PathNotes, 'sharedQuery'>,
) {
  const { records, queries, devices } = core;
  const { features, tiles, squares } = caches;
  const state = await core.saved.store('map.areas', { areas: {} as Record<string, OfflineArea> });
  const faults = createStore<Record<string, unknown>>(() => ({}));
  const running = new Map<string, () => Promise<void>>();
  let isStopped = false;
  let wakes = 0;

  const areaOf = (id: string) => state.getState().areas[id];
  const change = (id: string, changes: Partial<OfflineArea>) =>
    state.save(({ areas }) => ({ areas: { ...areas, [id]: { ...areas[id]!, ...changes } } }));
  const bytesOf = async (id: string) => sum(await Promise.all(allOf(caches).map((each) => each.bytesOf(id))));
  const hasLatestWays = (id: string) => areaOf(id)?.ways?.revision === lookup.state.getState().revision;

  async function downloadWays(areaId: string, revision: number, signal: AbortSignal) {
    const { centre, stamp } = areaOf(areaId)!;
    const underfoot = squaresAround(centre, MAX_APPROACH_M);
    let isCovered = false;
    for (const some of chunk(squaresForLoops(centre), SQUARES_AT_ONCE)) {
      const contents = await squares.fetch(some, signal);
      await squares.put({ areaId, stamp }, some, contents);
      for (const { x, y, from, towns } of contents.map((bytes) => decodeSquare(bytes)!)) {
        isCovered ||= from.length > 0 && underfoot.some((tile) => tile.x === x && tile.y === y);
        const named = towns.map((town) => ({ ...town, area: null, country: null, distanceM: null }));
        await features.put({ areaId, stamp }, named);
      }
    }
    await features.replaceHorseRoutes({ areaId, stamp }, (await lookup.horseRoutePage(centre, signal)).items);
    await change(areaId, { ways: { revision, isCovered }, bytes: await bytesOf(areaId) });
  }

  async function downloadMap(areaId: string, signal: AbortSignal) {
    const { centre, stamp, categories } = areaOf(areaId)!;
    for (const category of difference(MAP_CATEGORIES, categories)) {
      const query = { ...centre, category, radius: AREA_RADIUS_M, limit: MAX_PLACES_PER_PAGE };
      for (let cursor: string | null | undefined; cursor !== null;) {
        const page = await lookup.page({ ...query, cursor }, signal);
        await features.put({ areaId, stamp }, page.items);
        cursor = page.nextCursor;
      }
      await change(areaId, { categories: [...areaOf(areaId)!.categories, category] });
    }

    const wanted = areaTiles(centre);
    const missing = await tiles.missing(wanted, (held) => held.areaId === areaId && held.stamp === stamp);
    let left = missing.length;
    for (const some of chunk(missing, TILES_AT_ONCE)) {
      await tiles.put({ areaId, stamp }, some, await tiles.fetch(some, signal));
      left -= some.length;
      await change(areaId, { share: 1 - left / wanted.length, bytes: await bytesOf(areaId) });
    }

    await Promise.all(allOf(caches).map((cache) => cache.drop(areaId, stamp)));
    await change(areaId, { state: 'kept', bytes: await bytesOf(areaId) });
  }

  async function download(id: string, signal: AbortSignal) {
    const { revision } = await queries.fetchQuery({ ...lookup.mapDataQuery, staleTime: 0 });
    const area = areaOf(id)!;
    const isNew = area.revision === null;
    if (isNew || !hasLatestWays(id)) await downloadWays(id, revision, signal);
    if (isNew) await change(id, { revision });
    await queries.prefetchQuery(notes.sharedQuery(area.centre));
    if (area.state === 'wanted') await downloadMap(id, signal);
  }

  /** The ways are small and decide where a rider is sent, so a kept area renews them unasked. */
  function run(id: string) {
    const area = areaOf(id);
    const isDue = area?.state === 'wanted' || (area?.state === 'kept' && !hasLatestWays(id));
    if (!isDue || running.has(id) || isStopped) return;
    const controller = new AbortController();
    const wakesAtStart = wakes;
    faults.setState({ [id]: undefined });
    const ended = download(id, controller.signal)
      .catch((fault: unknown) => {
        if (controller.signal.aborted) return;
        logIfFault('area.download', fault);
        faults.setState({ [id]: fault });
      })
      .finally(() => {
        running.delete(id);
        // The signal may have come back while this try was failing for the lack of it.
        if (faults.getState()[id] && wakes > wakesAtStart) run(id);
      });
    running.set(id, () => {
      controller.abort();
      return ended;
    });
  }

  async function restart(id: string, changes: Partial<OfflineArea>) {
    await running.get(id)?.();
    await change(id, changes);
    run(id);
  }

  async function remove(id: string) {
    // Until its files are gone it stays listed, as a download that has yet to begin.
    await restart(id, { state: 'paused', categories: [], share: 0, revision: null, replaces: undefined });
    await Promise.all(allOf(caches).map((cache) => cache.drop(id)));
    await state.save(({ areas }) => ({ areas: omit(areas, [id]) }));
  }

  function resumeOrRemove() {
    for (const id of Object.keys(state.getState().areas)) {
      if (records.get('savedPlaces', id)) run(id);
      else remove(id).catch(loggingFailure('area.remove'));
    }
  }

  /** The rider may never open the map before the signal is gone. */
  function catchUp() {
    wakes++;
    resumeOrRemove();
    for (const { centre } of Object.values(state.getState().areas)) {
      void queries.prefetchQuery(lookup.mapDataQuery);
      void queries.prefetchQuery(notes.sharedQuery(centre));
    }
  }
  core.onWake(catchUp);
  lookup.state.subscribe(resumeOrRemove);
  records.subscribe((names) => names.includes('savedPlaces') && resumeOrRemove());
  core.onStop(() => {
    isStopped = true;
    return Promise.all([...running.values()].map((halt) => halt()));
  });
  catchUp();

  return {
    state,
    faults,
    hasLatestWays,
    /** Downloads all of it afresh. What was kept before stays in use until then. */
    keep: ({ id, lat, lng }: LatLng & { id: string }) =>
      restart(id, {
        centre: { lat, lng },
        stamp: devices.clock.now(),
        replaces: wholeSince(areaOf(id)),
        state: 'wanted',
        revision: null,
        categories: [],
        share: 0,
        bytes: areaOf(id)?.bytes ?? 0,
      }),
    pause: (id: string) => restart(id, { state: 'paused' }),
    resume: (id: string) => restart(id, { state: 'wanted' }),
    remove,
  };
}
