import { View } from 'react-native';
import { Button, IconTile, Text, type IconName } from '../kit';
import type { ButtonProps } from '../kit/Button';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action: ButtonProps;
}

/** Proposes the step that comes next. */
export function OfferCard({ icon, title, body, action }: Props) {
  return (
    <View className="gap-3 rounded-3xl border border-brand bg-brand-tint p-4">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone="brand" />
        <Text variant="value" className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{body}</Text>
      <Button small variant="gold" {...action} />
    </View>
  );
}
