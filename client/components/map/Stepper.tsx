import { View } from 'react-native';
import { IconButton, Text } from '../kit';

interface Step {
  label: string;
  /** Undefined at the end of the range. */
  to: number | undefined;
}

interface Props {
  value: string;
  detail: string;
  less: Step;
  more: Step;
  onChange(value: number): void;
}

export function Stepper({ value, detail, less, more, onChange }: Props) {
  const step = ({ label, to }: Step) => ({ label, disabled: !to, onPress: () => onChange(to!) });
  return (
    <View className="flex-row items-center p-1">
      <IconButton icon="remove" {...step(less)} />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
          {detail}
        </Text>
      </View>
      <IconButton icon="add" {...step(more)} />
    </View>
  );
}
