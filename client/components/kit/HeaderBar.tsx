import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Whose page this is, such as a horse's name. */
  subtitle?: string;
  /** Round buttons at the right. */
  action?: ReactNode;
}

export function HeaderBar({ title, subtitle, action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{ paddingTop: top + 8 }}
      className="flex-row items-center gap-2 border-b border-hairline bg-white px-4 pb-2"
    >
      <IconButton icon="arrow-back" label={t('back')} onPress={navigation.goBack} />
      <View className="flex-1">
        <Text
          variant="header"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-12 flex-row gap-2">{action}</View>
    </View>
  );
}
