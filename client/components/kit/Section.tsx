import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="title" role="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
