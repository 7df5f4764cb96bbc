import type { ProfilePoint, SteepestPart } from '@licol/domain/routing/route';
import { minBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import type { ProfileCursor } from '../../hooks/map/useProfileCursor';
import { useSize } from '../../hooks/map/useSize';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { Text } from '../kit';
import { MapMarker, MarkerDisc } from './MapMarker';
import { Row } from './Row';

const HEIGHT = 72;
const MARGIN = 7;
/** Level country must not be stretched into mountains. */
const LEAST_RANGE_M = 60;
const WORTH_SAYING_PERCENT = 3;

/** Where on the map the finger is on the profile. */
export function ProfileMarker({ cursor: { point } }: { cursor: ProfileCursor }) {
  const { t } = useTranslation('map');
  return point && <MapMarker small at={point} color="brand" icon="terrain" label={t('route.onProfile')} />;
}

interface Props {
  profile: ProfilePoint[];
  steepest?: SteepestPart | null;
  cursor: ProfileCursor;
}

export function HeightProfile({ profile, steepest, cursor: { point, moveTo } }: Props) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const heights = profile.map(({ heightM }) => heightM);
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  const lengthM = profile.at(-1)!.atM || 1;
  const steep = steepest && Math.abs(steepest.percent) >= WORTH_SAYING_PERCENT ? steepest : null;

  const x = (atM: number) => (atM / lengthM) * width;
  const y = (heightM: number) =>
    HEIGHT -
    MARGIN -
    ((heightM - lowest) / Math.max(LEAST_RANGE_M, highest - lowest)) * (HEIGHT - 2 * MARGIN);
  const lineOf = (points: ProfilePoint[]) =>
    points.map(({ atM, heightM }) => `${x(atM)},${y(heightM)}`).join(' ');
  const areaUnder = (points: ProfilePoint[]) =>
    `${x(points[0]!.atM)},${HEIGHT} ${lineOf(points)} ${x(points.at(-1)!.atM)},${HEIGHT}`;
  const pointAt = (atM: number) => minBy(profile, (each) => Math.abs(each.atM - atM))!;
  const covering = ({ fromM, toM }: SteepestPart) =>
    profile.filter(
      (_, at) => (profile[at + 1]?.atM ?? Infinity) > fromM && (profile[at - 1]?.atM ?? -1) < toM,
    );
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    moveTo(pointAt((nativeEvent.locationX / width) * lengthM));
  const height = (metres: number) => `${format.number(metres)}\u00a0m`;
  const range = t('route.heightRange', { lowest: format.number(lowest), highest: height(highest) });

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{t('route.profile')}</Text>
        <Text variant="caption" color="ink">
          {point
            ? dotted(format.distance(point.atM), t('route.height', { height: height(point.heightM) }))
            : range}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${t('route.profile')}, ${range}`}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={{ height: HEIGHT }}
        className="overflow-hidden rounded-xl bg-page"
      >
        <View style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={HEIGHT}>
            <Polygon points={areaUnder(profile)} fill={colors.brand} />
            {steep && <Polygon points={areaUnder(covering(steep))} fill={colors.warning} />}
            <Polyline
              points={lineOf(profile)}
              fill="none"
              stroke={colors.ink}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {point && (
              <>
                <Line x1={x(point.atM)} x2={x(point.atM)} y1={0} y2={HEIGHT} stroke={colors.ink} />
                <Circle
                  cx={x(point.atM)}
                  cy={y(point.heightM)}
                  r={5}
                  fill={colors.ink}
                  stroke={colors.white}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        </View>
      </View>
      {steep && (
        <Row
          leading={
            <MarkerDisc small color="warning" icon={steep.percent > 0 ? 'trending-up' : 'trending-down'} />
          }
          title={t(steep.percent > 0 ? 'route.steepestUp' : 'route.steepestDown')}
          details={[t('route.after', { distance: format.distance(steep.fromM) })]}
          trailing={t('percent', { value: Math.round(Math.abs(steep.percent)) })}
          onPress={() => moveTo(pointAt((steep.fromM + steep.toM) / 2))}
        />
      )}
    </View>
  );
}
