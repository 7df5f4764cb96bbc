import { View } from 'react-native';
import { Badge, Card, IconTile, Text, type IconName } from '../kit';

export interface RecordLook {
  icon: IconName;
  title: string;
  /** A cost or a reading. */
  figure?: string | null;
  caption: string;
  notes?: string | null;
  warning?: string | null;
}

export function RecordCard({
  icon,
  title,
  figure,
  caption,
  notes,
  warning,
  onPress,
}: RecordLook & { onPress?(): void }) {
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <IconTile name={icon} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong" color="ink" className="shrink">
            {title}
          </Text>
          {!!figure && (
            <Text variant="strong" color="ink">
              {figure}
            </Text>
          )}
        </View>
        <Text variant="caption">{caption}</Text>
        {!!notes && <Text numberOfLines={2}>{notes}</Text>}
        {!!warning && <Badge label={warning} tone="warning" />}
      </View>
    </Card>
  );
}
