import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '../../components/kit';
import { useExactAlarmQuestion } from '../../hooks/health/useExactAlarmQuestion';
import { OngoingRideBanner } from '../../components/rides/OngoingRideBanner';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { HorsesScreen } from '../screens/care/HorsesScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { RidesScreen } from '../screens/rides/RidesScreen';
import type { TabParams } from './params';
import { ScreenFrame } from './ScreenFrame';

const Tabs = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, [idle: IconName, active: IconName]> = {
  Horses: ['horse-variant', 'horse-variant'],
  Rides: ['trail-sign-outline', 'trail-sign'],
  Map: ['map-outline', 'map'],
  Profile: ['person-outline', 'person'],
};

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View style={{ paddingBottom: insets.bottom }} className="border-t border-hairline bg-white">
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {(state.routeNames as (keyof TabParams)[]).map((name, index) => {
          const active = state.index === index;
          const color = active ? 'ink' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 pb-1.5 pt-2.5 active:opacity-70"
            >
              <Icon name={ICONS[name][active ? 1 : 0]} size={24} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {t(`tabs.${name}`)}
              </Text>
              <View className={`h-1 w-1 rounded-full ${active ? 'bg-ink' : 'bg-transparent'}`} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function HomeTabs() {
  useExactAlarmQuestion();
  return (
    <OngoingRideBanner>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Horses" component={HorsesScreen} />
        <Tabs.Screen name="Rides" component={RidesScreen} />
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
    </OngoingRideBanner>
  );
}
