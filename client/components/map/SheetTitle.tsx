import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../kit';

export function SheetTitle({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children?: ReactNode;
}) {
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
