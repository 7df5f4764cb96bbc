import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineTrackingTask, location } from '../../client/device/phone/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(() => Promise.reject(new Error('Current location is unavailable'))),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  getBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test('the task hands on every fix of a batch, once the stores listen', async () => {
  const heard = jest.fn();
  defineTrackingTask(async () => location.onFixes(heard));
  const [, task] = jest.mocked(defineTask).mock.calls[0];
  const coords = { latitude: 48, longitude: 2, accuracy: 4 };
  const locations = [
    { timestamp: 1000.4, coords: { ...coords, altitude: 0, altitudeAccuracy: -1, speed: -1 } },
    { timestamp: 2000, coords: { ...coords, altitude: 217, altitudeAccuracy: 3, speed: 1.5 } },
  ];
  await task({ data: null, error: { message: 'No position yet' } });
  await task({ data: { locations }, error: null });
  const fix = { lat: 48, lng: 2, accuracyM: 4 };
  expect(heard.mock.calls).toEqual([
    [
      [
        { ...fix, at: 1000, ele: null },
        { ...fix, at: 2000, ele: 217, speed: 1.5 },
      ],
    ],
  ]);
});

test('tracking runs as a foreground service that never pauses, and is stopped only if it runs', async () => {
  await location.startTracking({ title: 'Licol', body: 'Recording' });
  expect(jest.mocked(ExpoLocation.startLocationUpdatesAsync).mock.calls[0][1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationBody: 'Recording' },
  });
  await location.stopTracking();
  expect(ExpoLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a permission that can still be asked for is not taken as denied', async () => {
  for (const [canAskAgain, permission] of [
    [true, 'undetermined'],
    [false, 'denied'],
  ]) {
    jest
      .mocked(ExpoLocation.getBackgroundPermissionsAsync)
      .mockResolvedValue({ status: 'denied', canAskAgain });
    expect(await location.permission('background')).toBe(permission);
  }
});

test('a watch that is stopped before the phone has begun it is still removed', async () => {
  const removed = new Promise((remove) =>
    jest.mocked(ExpoLocation.watchPositionAsync).mockResolvedValue({ remove: () => remove(true) }),
  );
  location.watch(jest.fn())();
  expect(await removed).toBe(true);
});

test('a single position uses the GPS on Android, and none found is no error', async () => {
  const { High, Balanced } = ExpoLocation.Accuracy;
  expect(await location.current()).toBeNull();
  expect(ExpoLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Platform.OS === 'android' ? High : Balanced,
  });
});
