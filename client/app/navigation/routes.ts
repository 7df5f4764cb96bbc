import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, type AccountParams } from './accountScreens';
import { careScreens, type CareParams } from './careScreens';
import { healthScreens, type HealthParams } from './healthScreens';
import { historyScreens, type HistoryParams } from './historyScreens';
import { mapScreens, type MapParams } from './mapScreens';
import { rideScreens, type RideParams } from './rideScreens';
import { safetyScreens, type SafetyParams } from './safetyScreens';

export type TabParams = { Horses: undefined; Rides: undefined; Map: undefined; Profile: undefined };

export type RootParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CareParams &
  HealthParams &
  HistoryParams &
  MapParams &
  RideParams &
  SafetyParams;

export const screens = {
  ...accountScreens,
  ...careScreens,
  ...healthScreens,
  ...historyScreens,
  ...mapScreens,
  ...rideScreens,
  ...safetyScreens,
};
