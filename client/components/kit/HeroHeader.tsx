import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';
import { Text } from './Text';

interface Props {
  greeting: string;
  name: string;
  headline?: string;
  /** Floating icon buttons. */
  action?: ReactNode;
  /** A card that overlaps the lower edge. */
  children?: ReactNode;
}

export function HeroHeader({ greeting, name, headline, action, children }: Props) {
  return (
    <View>
      <View className={`overflow-hidden rounded-b-[44px] bg-brand pt-5 ${children ? 'pb-16' : 'pb-8'}`}>
        <View className="absolute -right-24 top-0 h-64 w-64 rounded-full bg-white/25" />
        <Column className="gap-4">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="label">{greeting}</Text>
              <Text variant="title" numberOfLines={1}>
                {name}
              </Text>
            </View>
            {action}
          </View>
          {!!headline && (
            <Text variant="hero" role="heading">
              {headline}
            </Text>
          )}
        </Column>
      </View>
      {!!children && <Column className="-mt-10">{children}</Column>}
    </View>
  );
}

/** Holds a tab's list or scroll view, and keeps gold behind the status bar as its HeroHeader scrolls away. */
export function HeroScreen({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View style={{ height: top }} className="bg-brand" />
      {children}
    </View>
  );
}
