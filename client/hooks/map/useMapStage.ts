import { nearestOnLine, toPosition, type LatLng } from '@licol/domain/common/geo';
import { pointsAlong } from '@licol/domain/map/alongRoute';
import { isInView, type Viewport } from '@licol/domain/map/camera';
import type { Feature } from '@licol/domain/map/nearby';
import type { NearbyPath } from '@licol/domain/paths/path';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAppNavigation } from '../useAppNavigation';
import { useBackButton } from '../useBackButton';
import { FRANCE, type MapFocus } from './useCamera';
import type { MapBrowser } from './useMapBrowser';
import { useSheetLevel } from './useSheetLevel';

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

function spotOn(path: NearbyPath, tapped?: LatLng): LatLng {
  const line = path.geometry.coordinates;
  const { lat, lng } = tapped
    ? nearestOnLine(tapped, line).point
    : (pointsAlong(line, [path.lengthM / 2])[0] ?? path);
  return { lat, lng };
}

export type MapStage = ReturnType<typeof useMapStage>;

/** Where the Map tab looks and what its sheet shows. A new origin or category starts afresh. */
export function useMapStage(browser: MapBrowser) {
  const navigation = useAppNavigation();
  const level = useSheetLevel();
  const [tapped, setTapped] = useState<LatLng>();
  // Not state, so that panning draws the map again and not the list.
  const seen = useRef<{ viewport?: Viewport; rider?: LatLng | null }>({});
  const see = useCallback((now: typeof seen.current) => void Object.assign(seen.current, now), []);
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

  function open(target: Feature | 'legend', at?: LatLng) {
    if (target !== 'legend' && target.category !== 'paths')
      return navigation.navigate('PlaceDetail', { place: target });
    setPanel(target);
    setTapped(at);
    level[1]('half');
  }

  return {
    scene,
    level,
    hasPanel,
    path: panel === 'legend' ? null : panel,
    /** Where a path was tapped, or else its middle. */
    spotOn: (path: NearbyPath) => spotOn(path, tapped),
    see,
    /** The rider if they are in view, else the middle of the map. */
    inView(): { centre: LatLng; zoom?: number } | null {
      const { viewport, rider } = seen.current;
      if (!viewport) return browser.origin && { centre: browser.origin };
      return { centre: rider && isInView(rider, viewport) ? rider : viewport.centre, zoom: viewport.zoom };
    },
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
