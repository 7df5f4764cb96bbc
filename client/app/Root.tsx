import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column, ErrorState } from '../components/kit';
import { iconFonts } from '../components/kit/Icon';
import { RuntimeContext } from '../context/RuntimeContext';
import type { Devices } from '../device/devices';
import { useStores } from '../hooks/useStores';
import type { Runtime } from '../stores/runtime';
import { createI18n } from '../utils/i18n';
import { Navigator } from './navigation/Navigator';

function App() {
  const { queries, i18n } = useStores();
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queries}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            <Navigator />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </I18nextProvider>
  );
}

export function Root({ devices, start }: { devices: Devices; start(): Promise<Runtime> }) {
  const [outcome, setOutcome] = useState<{ runtime?: Runtime; error?: unknown }>();
  const [fontsLoaded, fontError] = useFonts(iconFonts);

  useEffect(() => {
    if (!outcome)
      start().then(
        (runtime) => setOutcome({ runtime }),
        (error: unknown) => setOutcome({ error }),
      );
  }, [outcome, start]);

  if (!outcome || !(fontsLoaded || fontError)) return <View className="flex-1 bg-brand" />;
  if (outcome.runtime)
    return (
      <RuntimeContext value={outcome.runtime}>
        <App />
      </RuntimeContext>
    );
  return (
    <I18nextProvider i18n={createI18n(devices.system.language())}>
      <Column className="flex-1 justify-center">
        <ErrorState error={outcome.error} onRetry={() => setOutcome(undefined)} />
      </Column>
    </I18nextProvider>
  );
}
