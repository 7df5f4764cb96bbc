import { wholeZoom, type Viewport } from '@licol/domain/map/camera';
import { lineScaleAt } from '@licol/domain/map/linesInView';
import type { NearbyPath } from '@licol/domain/paths/path';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePathsAround, usePathsInView } from '../../hooks/map/usePathsInView';
import { useHorseRoutes } from '../../hooks/places/useHorseRoutes';
import { HorseRouteLines } from '../places/HorseRoutes';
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

/** Thinner than on the Map tab, so that a route stands out over them. */
const BACKDROP_SCALE = 0.75;

/** The paths' colours, for a map that has no list of them. */
export function PathsInView({ viewport }: { viewport?: Viewport }) {
  const paths = usePathsInView(usePathsAround(viewport), viewport);
  const horseRoutes = useHorseRoutes(viewport?.centre);
  if (!viewport) return null;
  const scale = BACKDROP_SCALE * lineScaleAt(wholeZoom(viewport.zoom));
  return (
    <>
      <HorseRouteLines routes={horseRoutes} scale={scale} />
      <PathLines paths={paths} scale={scale} />
    </>
  );
}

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
