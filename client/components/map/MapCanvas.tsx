import type { LatLng } from '@licol/domain/common/geo';
import { viewportOf, type Insets, type Viewport } from '@licol/domain/map/camera';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsUncharted } from '../../hooks/map/useMapLookup';
import { useCamera, type MapFocus } from '../../hooks/map/useCamera';
import { useSize } from '../../hooks/map/useSize';
import { useTiles } from '../../hooks/map/useTiles';
import { useDevices } from '../../hooks/useStores';
import { Badge, Column, Icon, Text } from '../kit';
import { BusyBadge } from './BusyBadge';

interface Props {
  /** The map moves when this changes. Null leaves it where it is; nothing is drawn before the first. */
  focus: MapFocus | null;
  insets?: Insets;
  onViewport?(viewport: Viewport): void;
  /** The rider has begun to move the map. */
  onDrag?(): void;
  onPress?(at: LatLng): void;
  /** Floats at the top of the part that nothing covers. */
  overlay?: ReactNode;
  /** MapLine, MapMarker and RiderMarker. */
  children?: ReactNode;
}

/** Licol's own map. It fills its parent. */
export function MapCanvas(props: Props) {
  const { focus, insets = { top: 0, bottom: 0 }, onViewport, overlay, children, ...events } = props;
  const { t } = useTranslation('map');
  const { map } = useDevices();
  const [size, onLayout] = useSize();
  const { camera, shown, onMoved } = useCamera(focus, size, insets);
  const { top, bottom } = insets;
  const viewport = useMemo(
    () => (shown && size ? viewportOf(shown, size, { top, bottom }) : null),
    [shown, size, top, bottom],
  );
  const { isLoading, isUnavailable, ...tiles } = useTiles(viewport);
  const isUncharted = useIsUncharted(viewport);
  const whyUnavailable = t(tiles.online ? 'notLoaded' : 'notOnPhone');

  const report = useEffectEvent((seen: Viewport) => onViewport?.(seen));
  useEffect(() => void (viewport && report(viewport)), [viewport]);

  return (
    <View onLayout={onLayout} className="flex-1 overflow-hidden bg-hairline">
      {map && camera && (
        <map.Surface {...tiles} {...events} camera={camera} onMoved={onMoved}>
          {children}
        </map.Surface>
      )}
      <View
        style={{ ...insets, pointerEvents: 'none' }}
        className="absolute inset-x-0 items-center justify-center"
      >
        {map ? (
          <View className="absolute bottom-1.5 left-4 rounded-lg bg-white px-1.5">
            <Text variant="caption" maxFontSizeMultiplier={1.2} style={{ fontSize: 11 }}>
              {t('osmCredit')}
            </Text>
          </View>
        ) : (
          <>
            <Icon name="map-outline" size={32} color="muted" />
            <Text variant="caption" className="px-16 text-center">
              {t('noMap')}
            </Text>
          </>
        )}
      </View>
      <Column pointerEvents="box-none" style={{ top }} className="absolute items-center gap-2 pt-1">
        {overlay}
        {map && isLoading && <BusyBadge label={t('loadingMap')} />}
        {map && (isUncharted || isUnavailable) && (
          <View style={{ pointerEvents: 'none' }}>
            <Badge tone="warning" label={isUncharted ? t('uncharted') : whyUnavailable} />
          </View>
        )}
      </Column>
    </View>
  );
}
