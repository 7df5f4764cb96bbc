import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Accelerometer } from 'expo-sensors';
import { sendSMSAsync } from 'expo-sms';
import { Vibration } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import { safetyDevices } from '../../client/device/phone/safetyDevices';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: jest.fn(async () => ({ volume: 0 })), setVolume: jest.fn(async () => {}) },
}));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(() =>
    Promise.reject(new Error('The current activity is no longer available')),
  ),
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const { motion, sms, soundAlarm, keepScreenOn } = safetyDevices;
const mocked = (method) => method as jest.Mock;
const [vibrate, stopVibrating] = (['vibrate', 'cancel'] as const).map((name) =>
  jest.spyOn(Vibration, name).mockImplementation(),
);
beforeEach(() => jest.clearAllMocks());

test.each([
  [false, true, 'missing'],
  [true, false, 'denied'],
  [true, true, 'granted'],
])('a sensor that is available (%s) and allowed (%s) is %s', async (available, granted, expected) => {
  mocked(Accelerometer.isAvailableAsync).mockResolvedValue(available);
  mocked(Accelerometer.requestPermissionsAsync).mockResolvedValue({ granted });
  expect(await motion.request()).toBe(expected);
});

test('samples keep the sensor’s time, which it gives in seconds', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  mocked(Accelerometer.addListener).mockImplementation((emit) => {
    emit({ x: 0, y: 1, z: 0, timestamp: 12.5 });
    return { remove };
  });
  motion.watch(listener)();
  expect(listener).toHaveBeenCalledWith({ x: 0, y: 1, z: 0, at: 12_500 });
  expect(remove).toHaveBeenCalled();
});

test('an SMS that was discarded is a failure, and one that Android cannot tell about is not', async () => {
  mocked(sendSMSAsync)
    .mockResolvedValueOnce({ result: 'cancelled' })
    .mockResolvedValue({ result: 'unknown' });
  await expect(sms.compose(['+33612345678'], 'Help')).rejects.toThrow();
  await sms.compose(['+33612345678'], 'Help');
  expect(sendSMSAsync).toHaveBeenLastCalledWith(['+33612345678'], 'Help');
});

test('a phone at zero volume is turned up for the siren, and back afterwards', async () => {
  const volumes = () => mocked(VolumeManager.setVolume).mock.calls.map(([volume]) => volume);
  expect(await safetyDevices.alarmVolume()).toBe(0);
  const stop = soundAlarm();
  await waitFor(() => expect(volumes()).toEqual([1]));
  stop();
  await waitFor(() => expect(volumes()).toEqual([1, 0]));
});

test('the alarm loops in silent mode, and stops even if it is stopped before it has started', async () => {
  const calls = [];
  const player = Object.fromEntries(
    ['play', 'pause', 'remove', 'release'].map((name) => [name, () => calls.push(name)]),
  );
  mocked(createAudioPlayer).mockReturnValue(player);
  soundAlarm()();
  await waitFor(() => expect(calls).toEqual(['play', 'pause', 'remove', 'release']));
  expect(player.loop).toBe(true);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
});

test('the alarm still vibrates when the sound is refused', () => {
  mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));
  const stop = soundAlarm();
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  stop();
  expect(stopVibrating).toHaveBeenCalled();
});

test('the screen is let go under the tag that kept it on', () => {
  keepScreenOn()();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(mocked(activateKeepAwakeAsync).mock.calls[0][0]);
});
