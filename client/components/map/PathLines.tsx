import type { NearbyPath } from '@licol/domain/paths/path';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCESS_LINES, obstacleLook } from './looks';
import { MapLine } from './MapLine';
import { MapMarker } from './MapMarker';

export const PathLines = memo(function PathLines({ paths, scale }: { paths: NearbyPath[]; scale: number }) {
  return paths.map(({ sourceId, geometry, horseAccess }) => (
    <MapLine
      key={`${sourceId} ${horseAccess}`}
      points={geometry.coordinates}
      {...ACCESS_LINES[horseAccess]}
      width={ACCESS_LINES[horseAccess].width * scale}
    />
  ));
});

export function ChosenPath({ path }: { path: NearbyPath }) {
  const { t } = useTranslation('map');
  const points = path.geometry.coordinates;
  return (
    <>
      <MapLine points={points} color="brand" width={12} layer={1} />
      <MapLine points={points} {...ACCESS_LINES[path.horseAccess]} layer={2} />
      {path.obstacles.map((obstacle, index) => (
        <MapMarker
          key={index}
          small
          at={obstacle}
          label={t(`obstacles.${obstacle.kind}`)}
          {...obstacleLook(obstacle)}
        />
      ))}
    </>
  );
}
