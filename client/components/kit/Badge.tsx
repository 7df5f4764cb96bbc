import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { fill, text } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1 ${fill}`}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="label" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}
