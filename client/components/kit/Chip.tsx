import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  chosen?: boolean;
  onPress(): unknown;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, icon, chosen = false, onPress, role = 'button' }: ChipProps) {
  const color = chosen ? 'brand' : 'body';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-2xl border px-3.5 py-1.5 active:opacity-70 ${chosen ? 'border-ink bg-ink' : 'border-line bg-white'}`}
    >
      {role === 'checkbox' && chosen ? (
        <Icon name="checkmark" size={18} color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="strong" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface RowProps {
  label: string;
  /** One line that scrolls sideways, out to the screen's edges, instead of wrapping. */
  scroll?: boolean;
}

export function ChipRow({
  label,
  scroll,
  role = 'group',
  children,
}: RowProps & { role?: 'group' | 'radiogroup'; children: ReactNode }) {
  const row = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-2 ${scroll ? 'px-4 roomy:px-6' : 'flex-wrap'}`}
    >
      {children}
    </View>
  );
  if (!scroll) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0 roomy:-mx-6"
    >
      {row}
    </ScrollView>
  );
}

interface ChoiceProps<Value, Chosen> extends RowProps {
  options: readonly Option<Value>[];
  value: Chosen | undefined;
  onChange(value: Chosen): void;
}

export function ChoiceChips<Value>({ options, value, onChange, ...row }: ChoiceProps<Value, Value>) {
  return (
    <ChipRow {...row} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function MultiChoiceChips<Value>({
  options,
  value = [],
  onChange,
  ...row
}: ChoiceProps<Value, Value[]>) {
  const toggle = (item: Value) =>
    onChange(value.includes(item) ? value.filter((each) => each !== item) : [...value, item]);
  return (
    <ChipRow {...row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="checkbox"
          chosen={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </ChipRow>
  );
}
