import { SECOND } from '@licol/domain/common/time';
import { possibleSpeed } from '@licol/domain/rides/ride';
import { withTimeout } from 'es-toolkit/promise';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { logFailure, loggingFailure } from '../../utils/failureLog';
import { createListeners } from '../../utils/listeners';
import type { Fix, Location } from '../location';

const TASK = 'ride-tracking';
// Below High, Android leaves the GPS off and finds nothing where there is no signal. iOS would only be slower.
const ONE_FIX = { accuracy: ExpoLocation.Accuracy[Platform.OS === 'android' ? 'High' : 'Balanced'] };
const listeners = createListeners<Fix[]>();

const toFix = ({ coords, timestamp }: ExpoLocation.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  at: Math.round(timestamp),
  accuracyM: coords.accuracy,
  // With no height to give, both systems still give a number, and an accuracy of zero or less.
  ele: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
  speed: possibleSpeed(coords.speed),
});

export function defineTrackingTask(storesReady: () => Promise<unknown>) {
  defineTask<{ locations: ExpoLocation.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (error) return logFailure('location.task', error);
    await storesReady();
    await listeners.emit(data.locations.map(toFix));
  });
}

const PERMISSIONS = {
  foreground: {
    get: ExpoLocation.getForegroundPermissionsAsync,
    request: ExpoLocation.requestForegroundPermissionsAsync,
  },
  background: {
    get: ExpoLocation.getBackgroundPermissionsAsync,
    request: ExpoLocation.requestBackgroundPermissionsAsync,
  },
};

export const location: Location = {
  async permission(scope) {
    const { status, canAskAgain } = await PERMISSIONS[scope].get();
    // Android also says "denied" once a permission given for one time only has run out.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async (scope) => (await PERMISSIONS[scope].request()).status,
  isOn: () => ExpoLocation.hasServicesEnabledAsync(),
  current: () =>
    withTimeout(() => ExpoLocation.getCurrentPositionAsync(ONE_FIX), 15 * SECOND).then(toFix, () => null),
  watch(listener) {
    const watching = ExpoLocation.watchPositionAsync(
      // Android would otherwise ask to switch location on each time the map came into view.
      { accuracy: ExpoLocation.Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false },
      (found) => listener(toFix(found)),
    ).catch(loggingFailure('location.watch'));
    return () => void watching.then((subscription) => subscription?.remove());
  },
  startTracking: ({ title, body }) =>
    ExpoLocation.startLocationUpdatesAsync(TASK, {
      accuracy: ExpoLocation.Accuracy.BestForNavigation,
      timeInterval: SECOND,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: ExpoLocation.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),
  async stopTracking() {
    if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK))
      await ExpoLocation.stopLocationUpdatesAsync(TASK);
  },
  onFixes: listeners.add,
};
