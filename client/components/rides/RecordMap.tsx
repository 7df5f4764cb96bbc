import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/tokens';
import { FRANCE, type MapFocus } from '../../hooks/map/useCamera';
import { usePosition } from '../../hooks/map/usePosition';
import { useGuidance, useRecording } from '../../hooks/rides/useRecording';
import { useFormat } from '../../hooks/useFormat';
import { IconButton, Text } from '../kit';
import { FloatingBack, MapCanvas, MapLine, RiderMarker } from '../map';
import { CallForHelpButton } from '../safety/CallForHelpButton';
import { RouteLines } from './RouteLines';

const RIDING_ZOOM = 15;
const SHEET_OVERLAP = 40;

function GuidanceCapsule({ title }: { title: string }) {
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
      {guidance?.isOff && (
        <Text variant="strong" color="danger" role="alert" maxFontSizeMultiplier={1.2}>
          {t('follow.away', { distance: format.distance(guidance.awayM) })}
        </Text>
      )}
    </View>
  );
}

/** The map follows the rider until they move it themselves. */
export function RecordMap({ route }: { route?: RouteToFollow | null }) {
  const { t } = useTranslation('rides');
  const { top } = useSafeAreaInsets();
  const trail = useRecording('trail');
  const lastFix = useRecording('lastFix');
  const { position } = usePosition();
  const [isMoved, setMoved] = useState(false);

  const rider = lastFix ?? position;
  const onRider = rider ? { centre: rider, zoom: RIDING_ZOOM } : FRANCE;
  const focus: MapFocus = route && !lastFix ? { fit: route.lines.flat() } : onRider;

  return (
    <View className="flex-1">
      <MapCanvas
        focus={isMoved ? null : focus}
        insets={{ top: top + (route ? 88 : 56), bottom: SHEET_OVERLAP }}
        onDrag={() => setMoved(true)}
      >
        {route && <RouteLines lines={route.lines} />}
        {trail.map((line, index) => (
          <MapLine key={index} points={line} color="brand" casing="ink" width={4} layer={1} />
        ))}
        {rider && <RiderMarker at={rider} />}
      </MapCanvas>
      <View
        pointerEvents="box-none"
        style={{ top: top + 8 }}
        className="absolute inset-x-4 flex-row items-start justify-between gap-2"
      >
        <FloatingBack />
        {route && <GuidanceCapsule title={route.title} />}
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
