import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

export function IconTile({ name, tone = 'neutral' }: { name: IconName; tone?: Tone }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-2xl ${TONES[tone].fill}`}>
      <Icon name={name} size={22} color={tone === 'neutral' ? 'ink' : TONES[tone].text} />
    </View>
  );
}
