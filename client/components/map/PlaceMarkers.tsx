import { toLatLng, toPosition, type LatLng, type Position } from '@licol/domain/common/geo';
import { fromWorld, TILE_POINTS } from '@licol/domain/common/mercator';
import { MAX_ZOOM, wholeZoom, type Viewport } from '@licol/domain/map/camera';
import type { Feature } from '@licol/domain/map/nearby';
import type { NearbyPlace } from '@licol/domain/places/place';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';
import { useLabels } from '../../hooks/map/useLabels';
import { CATEGORY_ICONS } from './looks';
import { MapMarker } from './MapMarker';

const CLUSTERING = { radius: 44, extent: TILE_POINTS, maxZoom: MAX_ZOOM - 1 };

const clustersOf = (features: Feature[]) =>
  new Supercluster<NearbyPlace>(CLUSTERING).load(
    features
      .filter((feature) => feature.category !== 'paths')
      .map((place) => ({
        type: 'Feature',
        properties: place,
        geometry: { type: 'Point', coordinates: toPosition(place) },
      })),
  );

interface Props {
  features: Feature[];
  viewport: Viewport;
  onPlace(place: NearbyPlace): void;
  onCluster(opened: { centre: LatLng; zoom: number }): void;
}

export function PlaceMarkers({ features, viewport: { box, zoom }, onPlace, onCluster }: Props) {
  const { t } = useTranslation('map');
  const labels = useLabels();
  const clusters = useMemo(() => clustersOf(features), [features]);
  const southWest = toPosition(fromWorld({ x: box.minX, y: box.maxY }));
  const northEast = toPosition(fromWorld({ x: box.maxX, y: box.minY }));

  return clusters
    .getClusters([...southWest, ...northEast], wholeZoom(zoom))
    .map(({ geometry, properties }) => {
      const at = toLatLng(geometry.coordinates as Position);
      if (!('cluster' in properties)) {
        return (
          <MapMarker
            key={properties.sourceId}
            at={at}
            icon={CATEGORY_ICONS[properties.category]}
            label={labels.place(properties)}
            onPress={() => onPlace(properties)}
          />
        );
      }
      const { cluster_id: id, point_count: count } = properties;
      return (
        <MapMarker
          key={id}
          at={at}
          color="brand"
          text={String(count)}
          label={t('cluster', { count })}
          onPress={() => onCluster({ centre: at, zoom: clusters.getClusterExpansionZoom(id) })}
        />
      );
    });
}
