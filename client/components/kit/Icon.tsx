import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, type Color } from '../../constants/tokens';

type IonName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or else a MaterialCommunityIcons one such as `horse-variant` or `horseshoe`. */
export type IconName = IonName | MaterialName;

export const iconFonts = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export function Icon({ name, size = 20, color = 'ink' }: { name: IconName; size?: number; color?: Color }) {
  const props = { size, color: colors[color], 'aria-hidden': true, style: { lineHeight: size } };
  return name in Ionicons.glyphMap ? (
    <Ionicons name={name as IonName} {...props} />
  ) : (
    <MaterialCommunityIcons name={name as MaterialName} {...props} />
  );
}
