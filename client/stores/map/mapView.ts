import type { LatLng } from '@licol/domain/common/geo';
import type { PathFilter } from '@licol/domain/paths/path';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import { createSavedValues } from '../savedValues';

const KEY = 'map.view';

/** What the map lists things around. */
export type OriginChoice =
  'rider' | { savedPlaceId: string } | (LatLng & { name: string | null; zoom?: number });

interface MapView {
  origin: OriginChoice | null;
  /** Counts the choices, so that choosing the same place again goes back to it. */
  visit: number;
  filter: PathFilter;
}

export async function createMapView({ saved, devices }: Core) {
  // A guest who signs up finds the map where they left it.
  const last =
    (await saved.read<MapView>(KEY)) ??
    (await createSavedValues(devices.database, 'guest').read<MapView>(KEY));
  const view = createStore<MapView>(() => last ?? { origin: null, visit: 0, filter: {} });
  // The map goes on working on a phone too full to remember it.
  view.subscribe((state) => void saved.write(KEY, state).catch(noop));
  return {
    ...view,
    choose: (origin: OriginChoice) => view.setState(({ visit }) => ({ origin, visit: visit + 1 })),
  };
}
