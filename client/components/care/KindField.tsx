import type { CareKind } from '@licol/domain/care/careEvent';
import { Pressable, View } from 'react-native';
import { Field, Icon, Text, type Option } from '../kit';
import { CARE_ICONS } from './icons';

interface Props<Kind> {
  label: string;
  options: Option<Kind>[];
  value: string | undefined;
  onChange(kind: Kind): void;
  error?: string;
}

/** A kind of care or a trade, chosen from two rows of pictures. */
export function KindField<Kind extends CareKind>({ label, options, value, onChange, error }: Props<Kind>) {
  const width = options.length > 6 ? 'min-w-[22%]' : 'min-w-[30%]';
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const chosen = option.value === value;
          const color = chosen ? 'brand' : 'body';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={`min-h-16 grow items-center justify-center gap-1 rounded-2xl border py-2 active:opacity-70 ${width} ${chosen ? 'border-ink bg-ink' : 'border-line bg-white'}`}
            >
              <Icon name={CARE_ICONS[option.value]} size={22} color={color} />
              <Text variant="strong" color={color} style={{ fontSize: 11.5 }}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
