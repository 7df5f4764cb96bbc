import { ActivityIndicator, Pressable } from 'react-native';
import { colors } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  main: ['border-ink bg-ink', 'brand'],
  gold: ['border-brand bg-brand', 'ink'],
  quiet: ['border-line bg-hairline', 'ink'],
  quietOnDark: ['border-edge bg-body', 'white'],
  destructive: ['border-danger bg-white', 'danger'],
  link: ['border-transparent', 'ink'],
} as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a button inside a card or a row. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says where the label alone is unclear. It should contain the label. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  small,
  busy,
  disabled,
  spokenLabel,
  className = '',
}: ButtonProps) {
  const [look, color] = VARIANTS[variant];
  const size = small ? 'min-h-12 rounded-2xl px-3' : 'min-h-14 rounded-[20px] px-5';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 border py-2 active:opacity-70 ${size} ${look} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={small ? 18 : 20} color={color} />}
          <Text
            variant={small ? 'strong' : 'value'}
            color={color}
            className={`shrink text-center ${variant === 'link' ? 'underline' : ''}`}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}
