import { Pressable } from 'react-native';
import { shadows } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  pale: ['bg-hairline', 'ink'],
  bare: ['bg-transparent', 'subtle'],
  floating: ['bg-white', 'ink'],
  dark: ['bg-ink', 'brand'],
  gold: ['bg-brand', 'ink'],
  onDark: ['bg-edge', 'white'],
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'pale', disabled }: Props) {
  const [fill, color] = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={variant === 'floating' ? shadows.floating : undefined}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${fill} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
