import type { LatLng } from '@licol/domain/common/geo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, type Color } from '../../constants/tokens';
import { useDevices } from '../../hooks/useStores';
import { Icon, Text, type IconName } from '../kit';

interface Look {
  icon?: IconName;
  text?: string;
  color?: Color;
  small?: boolean;
  tiny?: boolean;
}

/** A route's arrows and gates never hide the rider, and nothing hides what can be tapped. */
const LAYERS = { plain: 0, rider: 1, pressable: 2 };
const CONTENT_COLORS: Partial<Record<Color, Color>> = { ink: 'brand', brand: 'ink' };

export function MarkerDisc({ icon, text, color = 'ink', small, tiny }: Look) {
  const size = tiny ? 'h-[22px] w-[22px] border-2' : small ? 'h-7 w-7 border-2' : 'h-10 w-10 border-[3px]';
  const content = CONTENT_COLORS[color] ?? 'white';
  return (
    <View
      style={{ backgroundColor: colors[color] }}
      className={`items-center justify-center rounded-full border-white ${size}`}
    >
      {icon && <Icon name={icon} size={tiny ? 12 : small ? 14 : 18} color={content} />}
      {!!text && (
        <Text variant="label" color={content} allowFontScaling={false} style={{ letterSpacing: 0 }}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function MapMarker({
  at,
  label,
  onPress,
  ...look
}: Look & { at: LatLng; label: string; onPress?(): void }) {
  const { Pin } = useDevices().map!;
  return (
    <Pin
      key={JSON.stringify(look)}
      at={at}
      label={label}
      onPress={onPress}
      layer={onPress ? LAYERS.pressable : LAYERS.plain}
    >
      <View collapsable={false} className={`items-center justify-center ${onPress ? 'h-12 w-12' : ''}`}>
        <MarkerDisc {...look} />
      </View>
    </Pin>
  );
}

export function RiderMarker({ at }: { at: LatLng }) {
  const { t } = useTranslation('map');
  const { Pin } = useDevices().map!;
  return (
    <Pin at={at} label={t('you')} layer={LAYERS.rider}>
      <View className="h-9 w-9 items-center justify-center rounded-full bg-info/20">
        <View className="h-5 w-5 rounded-full border-[3px] border-white bg-info" />
      </View>
    </Pin>
  );
}
