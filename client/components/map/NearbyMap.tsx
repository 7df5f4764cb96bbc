import type { LatLng } from '@licol/domain/common/geo';
import { wholeZoom, type Insets, type Viewport } from '@licol/domain/map/camera';
import { lineAt, lineScaleAt } from '@licol/domain/map/linesInView';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import type { MapStage } from '../../hooks/map/useMapStage';
import { useDownloadShare } from '../../hooks/map/useOfflineArea';
import { usePathsInView } from '../../hooks/map/usePathsInView';
import { useLivePosition } from '../../hooks/map/usePosition';
import { useHorseRoutes } from '../../hooks/places/useHorseRoutes';
import { Badge, Button } from '../kit';
import { HorseRouteLines } from '../places/HorseRoutes';
import { RideTrail } from '../rides/RideTrail';
import { BusyBadge } from './BusyBadge';
import { MapCanvas } from './MapCanvas';
import { MapMarker, RiderMarker } from './MapMarker';
import { NoteMarkers } from './NoteMarkers';
import { ChosenPath, PathLines } from './PathLines';
import { PlaceMarkers } from './PlaceMarkers';
import { SavedPlaceMarkers } from './SavedPlaceMarkers';

/** Apart, so that each step draws only the dot again. */
function MovingRider({ isFollowed, see }: { isFollowed: boolean; see: MapStage['see'] }) {
  const at = useLivePosition(isFollowed);
  const isInFront = useIsFocused();
  useEffect(() => see({ rider: at }), [see, at]);
  return (
    <>
      {isInFront && <RideTrail />}
      {at && <RiderMarker at={at} />}
    </>
  );
}

function DownloadBadge() {
  const { t } = useTranslation('map');
  const share = useDownloadShare();
  if (share === undefined) return null;
  return <BusyBadge label={t('area.keeping', { share: t('percent', { value: Math.floor(share * 100) }) })} />;
}

/** The viewport lives here, so that panning draws the map again and not the list. */
export function NearbyMap({
  browser,
  stage,
  insets,
}: {
  browser: MapBrowser;
  stage: MapStage;
  insets: Insets;
}) {
  const { t } = useTranslation('map');
  const { features, origin, isOnRider, choose } = browser;
  const [viewport, setViewport] = useState<Viewport>();
  const [draggedIn, setDraggedIn] = useState<string>();

  const wasMoved = draggedIn === stage.scene;
  const isReading = stage.hasPanel || stage.level[0] === 'full';

  const paths = usePathsInView(features, viewport);
  const showsPaths = browser.category === 'paths';
  const horseRoutes = useHorseRoutes(showsPaths ? viewport?.centre : null);
  const scale = viewport ? lineScaleAt(wholeZoom(viewport.zoom)) : 1;

  function onPress(at: LatLng) {
    const path = viewport && lineAt(paths, at, viewport.zoom);
    if (path) stage.open(path, at);
    else stage.closePanel();
  }

  const overlay = (
    <>
      {viewport && wasMoved && !stage.hasPanel && (
        <Button
          small
          icon="refresh"
          label={t('searchHere')}
          onPress={() => choose({ ...viewport.centre, name: null, zoom: viewport.zoom })}
        />
      )}
      <DownloadBadge />
      {features.some(({ sample }) => sample) && <Badge tone="warning" label={t('sample')} />}
    </>
  );

  return (
    <MapCanvas
      focus={stage.focus}
      insets={insets}
      overlay={overlay}
      onViewport={(next) => {
        setViewport(next);
        stage.see({ viewport: next });
      }}
      onPress={onPress}
      onDrag={() => setDraggedIn(stage.scene)}
    >
      {showsPaths && <HorseRouteLines routes={horseRoutes} scale={scale} />}
      <PathLines paths={paths} scale={scale} />
      {stage.path && <ChosenPath key={stage.path.sourceId} path={stage.path} />}
      <NoteMarkers viewport={showsPaths ? viewport : undefined} />
      <MovingRider see={stage.see} isFollowed={isOnRider && !wasMoved && !isReading} />
      {origin && !isOnRider && !origin.savedPlace && (
        <MapMarker small at={origin} icon="location" label={origin.name ?? t('thisArea')} />
      )}
      <SavedPlaceMarkers onPress={({ id }) => choose({ savedPlaceId: id })} />
      {viewport && (
        <PlaceMarkers features={features} viewport={viewport} onPlace={stage.open} onCluster={stage.lookAt} />
      )}
    </MapCanvas>
  );
}
