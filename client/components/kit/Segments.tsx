import { Pressable, View } from 'react-native';
import type { Option } from './Chip';
import { Text } from './Text';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-[20px] bg-line p-1">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-auto items-center justify-center rounded-2xl px-2 active:opacity-70 ${chosen ? 'bg-ink' : 'bg-transparent'}`}
          >
            <Text
              variant="strong"
              color={chosen ? 'brand' : 'subtle'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
