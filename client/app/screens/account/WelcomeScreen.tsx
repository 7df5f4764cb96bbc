import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SignInCard } from '../../../components/account/SignInCard';
import { Button, Notice, Text } from '../../../components/kit';
import { shadows } from '../../../constants/tokens';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useStores';

export function WelcomeScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const lapse = useStore(useRuntime().account, (account) => account.lapse);
  const wasPrompted = navigation.canGoBack();

  return (
    <View style={{ paddingTop: top }} className="flex-1 bg-brand">
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -right-24 -top-20 h-80 w-80 rounded-full bg-white/25" />
        <View className="absolute -bottom-40 -left-32 h-[420px] w-[420px] rounded-full bg-white/20" />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
          <View
            style={{ paddingBottom: bottom + 12 }}
            className="w-full max-w-[460px] gap-3 self-center px-4 pt-6 roomy:px-6"
          >
            <View className="items-center gap-1 pb-2">
              <View style={shadows.floating} className="mb-2 rounded-[32px] bg-white p-2">
                <Image
                  source={require('../../../assets/logo.png')}
                  accessibilityLabel="Licol"
                  style={{ width: 80, height: 80 }}
                />
              </View>
              <Text variant="figure" role="heading" className="uppercase italic">
                Licol
              </Text>
              <Text variant="strong" className="text-center">
                {t(wasPrompted ? 'welcome.prompt' : 'welcome.tagline')}
              </Text>
            </View>
            <Notice tone="warning" message={lapse && t(`welcome.${lapse}`)} />
            <SignInCard />
            <Button
              small
              variant="link"
              label={t(wasPrompted ? 'welcome.notNow' : 'welcome.guest')}
              onPress={() =>
                wasPrompted ? navigation.goBack() : navigation.replace('Home', { screen: 'Map' })
              }
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
