import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/tokens';
import { useLiveFigures, useRecording } from '../../hooks/rides/useRecording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Column, Icon, Text } from '../kit';

function Banner() {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const format = useFormat();
  const status = useRecording('status');
  const { elapsed, distanceM } = useLiveFigures();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('RecordRide')}
      style={shadows.card}
      className="min-h-14 flex-row items-center gap-3 rounded-3xl bg-ink px-4 py-1.5 active:opacity-70"
    >
      <Icon name={status === 'recording' ? 'radio-button-on' : 'pause-circle'} size={26} color="brand" />
      <View className="flex-1">
        <Text variant="label" color="faint" maxFontSizeMultiplier={1.3}>
          {t(`record.${status}`)}
        </Text>
        <Text variant="value" color="white" maxFontSizeMultiplier={1.3}>
          {format.distance(distanceM)} · {elapsed}
        </Text>
      </View>
      <Icon name="chevron-forward" color="brand" />
    </Pressable>
  );
}

/** Goes around the tabs. While a ride is under way it pushes them down, so that it covers none of their controls. */
export function OngoingRideBanner({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isShown = useRecording('status') !== 'idle';
  const insetsBelow = useMemo(() => (isShown ? { ...insets, top: 0 } : insets), [insets, isShown]);
  return (
    <>
      {isShown && (
        <View style={{ paddingTop: insets.top }} className="bg-brand">
          <Column className="py-2">
            <Banner />
          </Column>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </>
  );
}
