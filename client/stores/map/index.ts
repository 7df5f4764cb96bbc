import { FIRST_WISH, type Paces } from '@licol/domain/map/loopWish';
import { mapApi } from '../../api/map';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import { createBrowsedTiles } from './browsedTiles';
import { createFeatureCache } from './featureCache';
import { createMapFiles } from './mapFiles';
import { createMapLookup } from './mapLookup';
import { createMapView } from './mapView';
import { createOfflineAreas } from './offlineAreas';
import { createPathNotes } from './pathNotes';
import { createPhoneRouter } from './phoneRouter';
import { createSavedLoops } from './savedLoops';
import { createSavedPlaces } from './savedPlaces';
import { createWayHome } from './wayHome';

export async function createMapStores(core: Core, { recorder }: Pick<RideStores, 'recorder'>) {
  const api = mapApi(core.api);
  const caches = {
    features: createFeatureCache(core),
    tiles: createMapFiles(core, 'tile', api.tile),
    squares: createMapFiles(core, 'square', api.square),
  };
  const mapLookup = await createMapLookup(core, api, caches);
  const pathNotes = await createPathNotes(core, api);
  const offlineAreas = await createOfflineAreas(core, mapLookup, caches, pathNotes);
  const router = createPhoneRouter(caches.squares, mapLookup, offlineAreas);
  return {
    mapLookup,
    pathNotes,
    offlineAreas,
    router,
    mapTiles: createBrowsedTiles(caches.tiles),
    mapView: await createMapView(core),
    /** The last length asked for, and the paces that the rider has set by hand. */
    loopChoices: await core.saved.store('map.loopChoices', { wish: FIRST_WISH, paces: {} as Partial<Paces> }),
    savedPlaces: createSavedPlaces(core),
    savedLoops: createSavedLoops(core),
    wayHome: createWayHome(core, recorder, router),
  };
}
