import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, IconTile, Text, type IconName } from '../kit';
import { PhotoFrame } from './PhotoFrame';

export interface RecordLook {
  icon: IconName;
  /** A photo, shown in place of the icon. */
  mediaId?: string | null;
  title: string;
  /** A cost or a reading. */
  figure?: string | null;
  caption: string;
  notes?: string | null;
  noteLines?: number;
  warning?: string | null;
}

export function RecordCard({
  icon,
  mediaId,
  title,
  figure,
  caption,
  notes,
  noteLines = 2,
  warning,
  onPress,
  children,
}: RecordLook & { onPress?(): void; children?: ReactNode }) {
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      {mediaId ? <PhotoFrame mediaId={mediaId} className="h-20 w-20" /> : <IconTile name={icon} />}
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
        {!!notes && <Text numberOfLines={noteLines}>{notes}</Text>}
        {children}
        {!!warning && <Badge label={warning} tone="warning" />}
      </View>
    </Card>
  );
}
