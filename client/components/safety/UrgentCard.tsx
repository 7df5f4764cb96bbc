import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, type IconName } from '../kit';
import { Cover } from './Cover';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** How much of the gold bar along the top is left, from 0 to 1. */
  remaining?: number;
  children?: ReactNode;
  /** These never scroll away, and keep their place while the words above them change. */
  actions: ReactNode;
}

export function UrgentCard({ icon, title, body, remaining, children, actions }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Cover label={title} className="bg-black/85">
      <View
        style={{ marginTop: top, marginBottom: bottom }}
        className="flex-1 items-center justify-end p-2 roomy:p-4"
      >
        <View className="w-full max-w-[420px] shrink overflow-hidden rounded-[32px] border border-edge bg-ink">
          {remaining !== undefined && (
            <View className="h-2.5 bg-edge">
              <View className="h-full bg-brand" style={{ width: `${remaining * 100}%` }} />
            </View>
          )}
          <ScrollView persistentScrollbar className="grow-0" contentContainerClassName="gap-3 p-4 roomy:p-5">
            <View className="flex-row items-center gap-3">
              <View className="h-12 w-12 items-center justify-center rounded-full bg-brand">
                <Icon name={icon} size={24} />
              </View>
              <Text
                variant="title"
                color="white"
                role="heading"
                aria-live="assertive"
                maxFontSizeMultiplier={1.2}
                className="flex-1"
              >
                {title}
              </Text>
            </View>
            <Text color="skeleton">{body}</Text>
            {children}
          </ScrollView>
          <View className="gap-2 border-t border-edge p-3 roomy:gap-3 roomy:p-5">{actions}</View>
        </View>
      </View>
    </Cover>
  );
}
