import type { LatLng } from '@licol/domain/common/geo';
import { MAP_CATEGORIES, type MapCategory } from '@licol/domain/map/nearby';
import { AREA_RADIUS_M, areaTiles } from '@licol/domain/map/offlineArea';
import { MAX_PLACES_PER_PAGE } from '@licol/domain/places/queries';
import { chunk, difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import type { Atlas } from './atlas';
import type { FeatureCache } from './featureCache';
import type { TileCache } from './tileCache';

const TILES_AT_ONCE = 12;

export interface OfflineArea {
  centre: LatLng;
  /** When this download began. */
  stamp: number;
  /** A wanted area goes on by itself whenever there is a signal. */
  state: 'wanted' | 'paused' | 'kept';
  /** Of the server's data. */
  revision: number | null;
  categories: MapCategory[];
  share: number;
  bytes: number;
}

/** The surroundings of saved places, kept whole on this phone. Both stores go by the place's id. */
export async function createOfflineAreas(core: Core, atlas: Atlas, features: FeatureCache, tiles: TileCache) {
  const { records, queries, devices } = core;
  const state = await core.saved.store('map.areas', { areas: {} as Record<string, OfflineArea> });
  const faults = createStore<Record<string, unknown>>(() => ({}));
  const running = new Map<string, () => Promise<void>>();

  const areaOf = (id: string) => state.getState().areas[id];
  const change = (id: string, changes: Partial<OfflineArea>) =>
    state.save(({ areas }) => ({ areas: { ...areas, [id]: { ...areas[id]!, ...changes } } }));
  const bytesOf = async (id: string) => (await tiles.bytesOf(id)) + (await features.bytesOf(id));

  async function download(id: string, signal: AbortSignal) {
    const { centre, stamp, categories, revision } = areaOf(id)!;
    const shelf = { areaId: id, stamp };
    const mapData = await queries.fetchQuery({ ...atlas.mapDataQuery, staleTime: 0 });
    await change(id, { revision: revision ?? mapData.revision });

    for (const category of difference(MAP_CATEGORIES, categories)) {
      const query = { ...centre, category, radius: AREA_RADIUS_M, limit: MAX_PLACES_PER_PAGE };
      for (let cursor: string | null | undefined; cursor !== null;) {
        const page = await atlas.page({ ...query, cursor }, signal);
        await features.put(shelf, page.items);
        cursor = page.nextCursor;
      }
      await change(id, { categories: [...areaOf(id)!.categories, category] });
    }

    const wanted = areaTiles(centre);
    const missing = await tiles.missingFrom(shelf, wanted);
    let left = missing.length;
    for (const some of chunk(missing, TILES_AT_ONCE)) {
      await tiles.download(shelf, some, signal);
      left -= some.length;
      await change(id, { share: 1 - left / wanted.length, bytes: await bytesOf(id) });
    }

    await Promise.all([features.drop(id, stamp), tiles.drop(id, stamp)]);
    await change(id, { state: 'kept', bytes: await bytesOf(id) });
  }

  function run(id: string) {
    if (running.has(id) || areaOf(id)?.state !== 'wanted') return;
    const controller = new AbortController();
    faults.setState({ [id]: undefined });
    const ended = download(id, controller.signal)
      .catch((fault: unknown) => void (controller.signal.aborted || faults.setState({ [id]: fault })))
      .finally(() => running.delete(id));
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
    await restart(id, { state: 'paused', categories: [], share: 0 });
    await Promise.all([features.drop(id), tiles.drop(id)]);
    await state.save(({ areas }) => ({ areas: omit(areas, [id]) }));
  }

  function tend() {
    for (const id of Object.keys(state.getState().areas)) {
      if (records.get('savedPlaces', id)) run(id);
      else remove(id).catch(noop);
    }
  }
  core.onWake(tend);
  records.subscribe((names) => names.includes('savedPlaces') && tend());
  core.onStop(() => Promise.all([...running.values()].map((halt) => halt())));

  return {
    state,
    faults,
    /** Downloads all of it afresh. What was kept before stays in use until then. */
    keep: ({ id, lat, lng }: LatLng & { id: string }) =>
      restart(id, {
        centre: { lat, lng },
        stamp: devices.clock.now(),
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
