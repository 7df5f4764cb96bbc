import { compassPointOf, toLatLng, toPosition, type LatLng } from '@licol/domain/common/geo';
import type { Viewport } from '@licol/domain/map/camera';
import type { Guidance, RouteToFollow } from '@licol/domain/rides/guidance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/tokens';
import { FRANCE, type MapFocus } from '../../hooks/map/useCamera';
import { usePosition } from '../../hooks/map/usePosition';
import { useSize } from '../../hooks/map/useSize';
import { useGuidance, useRecording } from '../../hooks/rides/useRecording';
import { useFormat } from '../../hooks/useFormat';
import { Icon, IconButton, Text } from '../kit';
import { FloatingBack, MapCanvas, MapLine, MapMarker, RiderMarker } from '../map';
import { ARROW_ICONS } from '../map/looks';
import { NoteMarkers } from '../map/NoteMarkers';
import { PathsInView } from '../map/PathLines';
import { RouteLine } from '../map/RouteLine';
import { CallForHelpButton } from '../safety/CallForHelpButton';
import { NoteAhead } from './NoteAhead';
import { RideTrail } from './RideTrail';
import { RouteLines } from './RouteLines';

const RIDING_ZOOM = 15;
const SHEET_OVERLAP = 40;
const DOTS = [3, 4];

/** How far off the route lies, and which way: on the map, where north is up, and from the saddle. */
function WayBack({ rider, guidance: { awayM, nearest, side } }: { rider: LatLng; guidance: Guidance }) {
  const { t } = useTranslation(['rides', 'map']);
  const format = useFormat();
  const towards = compassPointOf(rider, nearest);
  const direction = t(`map:compass.${towards}`);
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={ARROW_ICONS[towards]} size={24} color="danger" />
      <View className="shrink">
        <Text variant="strong" color="danger" role="alert" maxFontSizeMultiplier={1.2}>
          {t('follow.away', { distance: format.distance(awayM) })}
        </Text>
        <Text variant="caption" color="ink" maxFontSizeMultiplier={1.2}>
          {t(`follow.lies.${side ?? 'unknown'}`, { direction })}
        </Text>
      </View>
    </View>
  );
}

function LineBack({ rider }: { rider: LatLng }) {
  const guidance = useGuidance();
  if (!guidance?.isOff) return null;
  return (
    <MapLine
      points={[rider, guidance.nearest].map(toPosition)}
      color="danger"
      width={3}
      dash={DOTS}
      layer={5}
    />
  );
}

function FollowedRoute({ route: { lines, stretches, marks, homeward } }: { route: RouteToFollow }) {
  const { t } = useTranslation('rides');
  const line = lines[0]!;
  if (!stretches && !homeward) return <RouteLines lines={lines} />;
  return (
    <>
      <RouteLine bare={!!homeward} line={line} stretches={stretches} marks={marks} />
      {homeward && (
        <MapMarker at={toLatLng(line.at(-1)!)} color="brand" icon="home" label={t('detail.end')} />
      )}
    </>
  );
}

function GuidanceCapsule({ title, rider }: { title: string; rider: LatLng | null }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const guidance = useGuidance();
  return (
    <View
      style={shadows.floating}
      className="min-h-12 shrink justify-center rounded-3xl bg-white px-3.5 py-1.5"
    >
      <Text variant="label" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {title}
      </Text>
      {guidance && (
        <Text variant="value" maxFontSizeMultiplier={1.2}>
          {t('follow.toGo', { distance: format.distance(guidance.leftM) })}
        </Text>
      )}
      {guidance?.isInHiddenPart && (
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {t('follow.hiddenPart', { distance: format.distance(guidance.awayM) })}
        </Text>
      )}
      {guidance?.isOff && rider && <WayBack rider={rider} guidance={guidance} />}
    </View>
  );
}

/** The map follows the rider until they move it themselves. */
export function RecordMap({ route }: { route?: RouteToFollow | null }) {
  const { t } = useTranslation('rides');
  const { top } = useSafeAreaInsets();
  const lastFix = useRecording('lastFix');
  const { position } = usePosition();
  const [isMoved, setMoved] = useState(false);
  const [viewport, setViewport] = useState<Viewport>();
  const [bar, onBarLayout] = useSize();

  const rider = lastFix ?? position;
  const onRider = rider ? { centre: rider, zoom: RIDING_ZOOM } : FRANCE;
  const focus: MapFocus = route && !lastFix ? { fit: route.lines.flat() } : onRider;

  return (
    <View className="flex-1">
      <MapCanvas
        focus={isMoved ? null : focus}
        insets={{ top: top + 8 + (bar?.height ?? 48), bottom: SHEET_OVERLAP }}
        overlay={lastFix && <NoteAhead rider={lastFix} />}
        onViewport={setViewport}
        onDrag={() => setMoved(true)}
      >
        <PathsInView viewport={viewport} />
        {route && <FollowedRoute route={route} />}
        <RideTrail layer={route?.homeward ? 1 : undefined} />
        <NoteMarkers viewport={viewport} />
        {rider && <LineBack rider={rider} />}
        {rider && <RiderMarker at={rider} />}
      </MapCanvas>
      <View
        pointerEvents="box-none"
        onLayout={onBarLayout}
        style={{ top: top + 8 }}
        className="absolute inset-x-4 flex-row items-start justify-between gap-2"
      >
        <FloatingBack />
        {route && <GuidanceCapsule title={route.title} rider={rider} />}
        <IconButton
          icon="locate"
          variant={isMoved ? 'floating' : 'dark'}
          label={t('record.recentre')}
          onPress={() => setMoved(false)}
        />
      </View>
      <CallForHelpButton className="absolute bottom-14 right-4" />
    </View>
  );
}
