import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  onPress(): unknown;
}

export function SettingsRow({ icon, label, detail, tone, onPress }: Props) {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'ink'}>
          {label}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}
