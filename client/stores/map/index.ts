import type { Core } from '../core';
import { createAtlas } from './atlas';
import { createFeatureCache } from './featureCache';
import { createMapView } from './mapView';
import { createOfflineAreas } from './offlineAreas';
import { createSavedPlaces } from './savedPlaces';
import { createTileCache } from './tileCache';

export async function createMapStores(core: Core) {
  const features = createFeatureCache(core);
  const mapTiles = createTileCache(core);
  const atlas = createAtlas(core, features, mapTiles);
  return {
    atlas,
    mapTiles,
    mapView: await createMapView(core),
    offlineAreas: await createOfflineAreas(core, atlas, features, mapTiles),
    savedPlaces: createSavedPlaces(core),
  };
}
