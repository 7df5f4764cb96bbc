import type { Loop } from '@licol/domain/loops/loop';
import { STRETCH_KINDS, type Stretch } from '@licol/domain/routing/route';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { useLabels } from '../../hooks/map/useLabels';
import type { ProfileCursor } from '../../hooks/map/useProfileCursor';
import { useFormat } from '../../hooks/useFormat';
import { Figure, Notice, Text } from '../kit';
import { HeightProfile } from './HeightProfile';
import { MARK_LOOKS, ROUTE_LINES } from './looks';
import { MarkerDisc } from './MapMarker';
import { Row } from './Row';
import { SurfaceBar } from './SurfaceBar';

const WORTH_SAYING_M = 100;
const VERY_STEEP_PERCENT = 25;
const ON_THE_WAY = [
  ['gates', 'gate'],
  ['fords', 'ford'],
  ['busyCrossings', 'crossing'],
] as const;

/** The key to the route's line, with the length of each kind. */
function WayKinds({ stretches }: { stretches: Stretch[] }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  return STRETCH_KINDS.map((kind) => {
    const lengthM = sumBy(stretches, (stretch) => (stretch.kind === kind ? stretch.lengthM : 0));
    const { middle, ...look } = ROUTE_LINES[kind];
    const swatch = (
      <Svg aria-hidden width={28} height={28}>
        {[look, middle ?? []].flat().map(({ color, width, dash }) => (
          <Path key={color} d="M0 14H28" stroke={colors[color]} strokeWidth={width} strokeDasharray={dash} />
        ))}
      </Svg>
    );
    return (
      lengthM > 0 && (
        <Row
          key={kind}
          leading={swatch}
          title={t(`route.kinds.${kind}`)}
          trailing={format.distance(lengthM)}
        />
      )
    );
  });
}

export function RouteFacts({ route, cursor }: { route: Loop; cursor: ProfileCursor }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { share, climb } = useLabels();
  const { ascentM, descentM, profile, stretches, approachM } = route;
  const steepness = Math.round(Math.abs(route.steepest?.percent ?? 0));
  const warning = (key: 'busyRoadM' | 'difficultM' | 'straightM' | 'wrongWayM') =>
    !!route[key] && t(`loop.${key}`, { distance: format.distance(route[key]) });
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure label={t('loop.time')} value={format.duration(route.durationS)} />
        {typeof ascentM === 'number' && (
          <Figure label={t('route.climb')} value={climb(ascentM, descentM ?? 0)} />
        )}
        <Figure label={t('loop.onRoads')} value={share(route.roadShare)} />
      </View>
      <Notice tone="warning" message={warning('wrongWayM')} />
      <Notice tone="warning" message={warning('straightM')} />
      <Notice
        tone="warning"
        message={
          steepness >= VERY_STEEP_PERCENT &&
          t('route.verySteep', { slope: t('percent', { value: steepness }) })
        }
      />
      {!!profile?.length && <HeightProfile profile={profile} steepest={route.steepest} cursor={cursor} />}
      <Notice tone="warning" message={warning('busyRoadM')} />
      <Notice tone="warning" message={warning('difficultM')} />
      <View className="gap-2">
        <Text variant="label">{t('loop.onTheWay')}</Text>
        {stretches && <WayKinds stretches={stretches} />}
        {ON_THE_WAY.map(([key, kind]) => (
          <Row
            key={key}
            leading={<MarkerDisc small {...MARK_LOOKS[kind]} />}
            title={t(`loop.${key}`)}
            trailing={format.number(route[key])}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure label={t('route.twice')} value={format.distance(route.repeatedShare * route.distanceM)} />
        <Figure label={t('loop.unstated')} value={share(route.unstatedShare)} />
      </View>
      {route.surfaces.length > 0 && <SurfaceBar surfaces={route.surfaces} />}
      <Notice
        tone="info"
        message={approachM > WORTH_SAYING_M && t('loop.approach', { distance: format.distance(approachM) })}
      />
      {ascentM === null && <Text variant="caption">{t('route.noHeights')}</Text>}
    </>
  );
}
