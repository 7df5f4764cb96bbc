import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  icon: IconName;
  label: string;
  /** A few words, such as the latest figure. */
  detail?: string;
  tone?: Tone;
  onPress(): unknown;
}

/** A way into another screen. It takes half of a row of Tiles, or all of it when it is the odd one out. */
export function Tile({ icon, label, detail, tone = 'neutral', onPress }: Props) {
  const shape = useLargeText() ? 'w-full flex-row items-center gap-3' : 'shrink grow basis-[40%] gap-2';
  return (
    <Card onPress={onPress} className={shape}>
      <IconTile name={icon} tone={tone} />
      <View className="-mr-3 shrink roomy:mr-0">
        <Text variant="strong" color="ink">
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color={TONES[tone].text}>
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function Tiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
