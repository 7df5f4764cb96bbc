import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function HeaderBar({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{ paddingTop: top + 8 }}
      className="flex-row items-center gap-2 border-b border-hairline bg-white px-4 pb-2"
    >
      <IconButton icon="arrow-back" label={t('back')} onPress={navigation.goBack} />
      <Text
        variant="header"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-12 flex-row gap-2">{action}</View>
    </View>
  );
}
