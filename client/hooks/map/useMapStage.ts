import { toPosition } from '@licol/domain/common/geo';
import type { Feature } from '@licol/domain/map/nearby';
import type { NearbyPath } from '@licol/domain/paths/path';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { SheetLevel } from '../../components/map/MapWithSheet';
import { useAppNavigation } from '../useAppNavigation';
import { useBackButton } from '../useBackButton';
import { FRANCE, type MapFocus } from './useCamera';
import type { MapBrowser } from './useMapBrowser';

const PATHS_ZOOM = 14;
const WIDEST_PATHS_ZOOM = 12;
const TOWNS_ZOOM = 10;
const PLACES_IN_VIEW = 8;
/** At the zoom for paths, a small phone shows about this far. */
const IN_VIEW_M = 800;

function focusOn({ origin, category, answer, features, visit, rider }: MapBrowser): MapFocus | null {
  if (!origin) return rider.locating ? null : FRANCE;
  if (origin.zoom && category === 'paths')
    return { centre: origin, zoom: Math.max(origin.zoom, WIDEST_PATHS_ZOOM), visit };
  const nearest = features.slice(0, PLACES_IN_VIEW);
  if (nearest[0] && (category !== 'paths' || nearest[0].distanceM > IN_VIEW_M))
    return { fit: [origin, ...nearest].map(toPosition), visit };
  return {
    centre: origin,
    zoom: category === 'paths' && answer?.covered !== false ? PATHS_ZOOM : TOWNS_ZOOM,
    visit,
  };
}

export type MapStage = ReturnType<typeof useMapStage>;

/** Where the Map tab looks and what its sheet shows. A new origin or category starts afresh. */
export function useMapStage(browser: MapBrowser) {
  const navigation = useAppNavigation();
  const level = useState<SheetLevel>('half');
  const [panel, setPanel] = useState<NearbyPath | 'legend' | null>(null);
  const [focus, setFocus] = useState<MapFocus | null>(null);

  const scene = `${browser.visit} ${browser.category}`;
  const [shownScene, setShownScene] = useState(scene);
  if (scene !== shownScene) {
    setShownScene(scene);
    setPanel(null);
    setFocus(null);
  }

  const hasPanel = panel !== null;
  const closePanel = () => setPanel(null);
  useBackButton(useIsFocused() && hasPanel, closePanel);

  const lookAt = (next: MapFocus) => setFocus({ ...next, visit: (focus?.visit ?? browser.visit) + 1 });

  function open(target: Feature | 'legend') {
    if (target !== 'legend' && target.category !== 'paths')
      return navigation.navigate('PlaceDetail', { place: target });
    setPanel(target);
    level[1]('half');
  }

  return {
    scene,
    level,
    hasPanel,
    path: panel === 'legend' ? null : panel,
    focus: focus ?? focusOn(browser),
    lookAt,
    open,
    openFromList(feature: Feature) {
      open(feature);
      if (feature.category === 'paths') lookAt({ fit: feature.geometry.coordinates });
    },
    closePanel,
  };
}
