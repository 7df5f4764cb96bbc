import type { LatLng } from '@licol/domain/common/geo';
import { nearestHorseRoutes, type HorseRoute } from '@licol/domain/places/horseRoute';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { useHorseRoutes } from '../../hooks/places/useHorseRoutes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { MapLine } from '../map/MapLine';
import { Row } from '../map/Row';

const WIDTH = 12;
const MOST_LISTED = 2;

/** A pale band, through which each path keeps the colour of its own access. */
export const HorseRouteLines = memo(function HorseRouteLines({
  routes,
  scale,
}: {
  routes: HorseRoute[];
  scale: number;
}) {
  return routes
    .flatMap(({ lines }) => lines)
    .map((points, index) => (
      <MapLine key={index} points={points} color="horse-route" width={WIDTH * Math.sqrt(scale)} />
    ));
});

export function HorseRouteSwatch() {
  return (
    <View aria-hidden className="h-11 w-11 rounded-2xl bg-hairline">
      <Svg width={44} height={44}>
        <Path d="M12 32L32 12" stroke={colors['horse-route']} strokeWidth={WIDTH} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

export function HorseRouteRows({ lat, lng, radius }: LatLng & { radius: number }) {
  const { t } = useTranslation('places');
  const format = useFormat();
  const navigation = useAppNavigation();
  const routes = useHorseRoutes({ lat, lng });
  const nearest = useMemo(() => nearestHorseRoutes(routes, { lat, lng }, radius), [routes, lat, lng, radius]);
  return nearest
    .slice(0, MOST_LISTED)
    .map(({ id, title, distanceM, awayM }) => (
      <Row
        key={id}
        leading={<HorseRouteSwatch />}
        title={title}
        details={[
          t('horseRoute.summary', { length: format.distance(distanceM), distance: format.distance(awayM) }),
        ]}
        onPress={() => navigation.navigate('RideDetail', { rideId: id })}
      />
    ));
}
