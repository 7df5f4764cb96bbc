import type { LatLng } from '@licol/domain/common/geo';
import { radiiOf, type MapCategory } from '@licol/domain/map/nearby';
import type { PathFilter } from '@licol/domain/paths/path';
import { createStore } from 'zustand/vanilla';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';

const KEY = 'map.view';

/** What the map lists things around. */
export type OriginChoice =
  'rider' | { savedPlaceId: string } | (LatLng & { name: string | null; zoom?: number });

interface MapView {
  origin: OriginChoice | null;
  /** Counts the choices, so that choosing the same place again goes back to it. */
  visit: number;
  filter: PathFilter;
  search: { category: MapCategory; radius: number; equine: boolean };
}

const searchFor = (category: MapCategory) => ({ category, radius: radiiOf(category)[0], equine: false });

/** The origin and the filter outlast the app, which always opens on the paths. */
export async function createMapView({ saved }: Pick<Core, 'saved'>) {
  const last = await saved.read<MapView>(KEY);
  const view = createStore<MapView>(() => ({
    origin: null,
    visit: 0,
    filter: {},
    ...last,
    search: searchFor('paths'),
  }));
  // The map goes on working on a phone too full to remember it.
  view.subscribe((state) => void saved.write(KEY, state).catch(loggingFailure('map.view')));
  return {
    ...view,
    choose: (origin: OriginChoice) => view.setState(({ visit }) => ({ origin, visit: visit + 1 })),
    setCategory: (category: MapCategory) => view.setState({ search: searchFor(category) }),
    /** A guest who has been using the map finds it as they left it once they have signed in. */
    takeOver(guests: typeof view) {
      const left = guests.getState();
      if (left !== guests.getInitialState()) view.setState({ ...left, origin: left.origin ?? 'rider' });
    },
  };
}
