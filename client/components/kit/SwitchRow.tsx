import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  onDark?: boolean;
  disabled?: boolean;
}

/** The whole row is the switch, which a gloved thumb can hit. */
export function SwitchRow({ label, detail, value, onChange, onDark, disabled }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong" color={onDark ? 'white' : 'ink'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color={onDark ? 'faint' : 'subtle'}>
            {detail}
          </Text>
        )}
      </View>
      <View
        className={`h-8 w-14 rounded-full p-1 ${value ? 'items-end bg-success' : 'items-start bg-muted'} ${disabled ? 'opacity-40' : ''}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
          {value && <Icon name="checkmark" size={16} color="success" />}
        </View>
      </View>
    </Pressable>
  );
}
