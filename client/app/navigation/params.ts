import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountParams } from './accountParams';
import type { CareParams } from './careParams';
import type { HealthParams } from './healthParams';
import type { HistoryParams } from './historyParams';
import type { MapParams } from './mapParams';
import type { RideParams } from './rideParams';
import type { SafetyParams } from './safetyParams';
import type { SharingParams } from './sharingParams';

export type TabParams = { Horses: undefined; Rides: undefined; Map: undefined; Profile: undefined };

export type RootParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CareParams &
  HealthParams &
  HistoryParams &
  MapParams &
  RideParams &
  SafetyParams &
  SharingParams;
