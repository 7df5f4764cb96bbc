import type { LatLng } from '@licol/domain/common/geo';
import { wholeZoom, type Insets, type Viewport } from '@licol/domain/map/camera';
import { lineAt, linePicker, lineScaleAt } from '@licol/domain/map/linesInView';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import type { MapStage } from '../../hooks/map/useMapStage';
import { useLivePosition } from '../../hooks/map/usePosition';
import { useRecords } from '../../hooks/useRecords';
import { Badge, Button } from '../kit';
import { SAVED_PLACE_ICONS } from './looks';
import { MapCanvas } from './MapCanvas';
import { MapMarker, RiderMarker } from './MapMarker';
import { ChosenPath, PathLines } from './PathLines';
import { PlaceMarkers } from './PlaceMarkers';

/** Apart, so that each step draws only the dot again. */
function MovingRider({ isFollowed }: { isFollowed: boolean }) {
  const at = useLivePosition(isFollowed);
  return at && <RiderMarker at={at} />;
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
  const savedPlaces = useRecords('savedPlaces');
  const [viewport, setViewport] = useState<Viewport>();
  const [draggedIn, setDraggedIn] = useState<string>();

  const wasMoved = draggedIn === stage.scene;
  const isReading = stage.hasPanel || stage.level[0] === 'full';

  const pathsIn = useMemo(
    () => linePicker(features.filter((feature) => feature.category === 'paths')),
    [features],
  );
  const paths = useDeferredValue(useMemo(() => (viewport ? pathsIn(viewport) : []), [pathsIn, viewport]));

  function onPress(at: LatLng) {
    const path = viewport && lineAt(paths, at, viewport.zoom);
    if (path) stage.open(path);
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
      {features.some(({ sample }) => sample) && <Badge tone="warning" label={t('sample')} />}
    </>
  );

  return (
    <MapCanvas
      focus={stage.focus}
      insets={insets}
      overlay={overlay}
      onViewport={setViewport}
      onPress={onPress}
      onDrag={() => setDraggedIn(stage.scene)}
    >
      {viewport && <PathLines paths={paths} scale={lineScaleAt(wholeZoom(viewport.zoom))} />}
      {stage.path && <ChosenPath key={stage.path.sourceId} path={stage.path} />}
      <MovingRider isFollowed={isOnRider && !wasMoved && !isReading} />
      {origin && !isOnRider && !origin.savedPlace && (
        <MapMarker small at={origin} icon="location" label={origin.name ?? t('thisArea')} />
      )}
      {savedPlaces.map((place) => (
        <MapMarker
          key={place.id}
          at={place}
          color="brand"
          icon={SAVED_PLACE_ICONS[place.kind]}
          label={place.name}
          onPress={() => choose({ savedPlaceId: place.id })}
        />
      ))}
      {viewport && (
        <PlaceMarkers features={features} viewport={viewport} onPlace={stage.open} onCluster={stage.lookAt} />
      )}
    </MapCanvas>
  );
}
