import { ActivityIndicator, View } from 'react-native';
import { colors, shadows } from '../../constants/tokens';
import { Text } from '../kit';

/** Floats over a map while something is on its way. */
export function BusyBadge({ label }: { label: string }) {
  return (
    <View
      style={[shadows.floating, { pointerEvents: 'none' }]}
      className="flex-row items-center gap-2 rounded-full bg-white px-3 py-1"
    >
      <ActivityIndicator aria-hidden color={colors.ink} />
      <Text variant="caption" color="ink" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}
