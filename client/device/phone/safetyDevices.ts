import { SECOND } from '@licol/domain/common/time';
import { noop } from 'es-toolkit/function';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Accelerometer } from 'expo-sensors';
import { sendSMSAsync } from 'expo-sms';
import { Vibration } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import alarmSound from '../../assets/fall_alarm.wav';
import { loggingFailure } from '../../utils/failureLog';
import type { Motion, SafetyDevices, Sms } from '../safetyDevices';

/** Android drops a sample unless more than this has passed, so asking for 20 ms would halve a 50 Hz sensor. */
const SAMPLE_EVERY_MS = 16;
const PAUSES_AND_PULSES_MS = [0, 700, 500];
const AWAKE_TAG = 'fall-detection';

const motion: Motion = {
  async request() {
    if (!(await Accelerometer.isAvailableAsync())) return 'missing';
    return (await Accelerometer.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  watch(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_EVERY_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, at: timestamp * SECOND }),
    );
    return () => subscription.remove();
  },
};

const sms: Sms = {
  region: () => getLocales()[0].regionCode ?? undefined,
  async compose(numbers, text) {
    // Only iOS can tell: Android always answers "unknown".
    if ((await sendSMSAsync(numbers, text)).result === 'cancelled') throw new Error('The SMS was discarded.');
  },
};

async function playAlarm() {
  // iOS lets an app start a sound from the background only if it mixes with the others.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  const player = createAudioPlayer(alarmSound);
  player.loop = true;
  player.play();
  return player;
}

const alarmVolume = async () => (await VolumeManager.getVolume()).volume;

/** Resolves to the function that puts the volume back. */
async function turnVolumeUp() {
  const before = await alarmVolume();
  await VolumeManager.setVolume(1);
  // Without `showUI`, the library leaves an iPhone's own volume display hidden.
  return () => VolumeManager.setVolume(before, { showUI: true });
}

export const safetyDevices: SafetyDevices = {
  motion,
  sms,
  alarmVolume,
  soundAlarm() {
    Vibration.vibrate(PAUSES_AND_PULSES_MS, true);
    // During a call the phone refuses the sound. The vibration and the countdown go on.
    const playing = playAlarm().catch(loggingFailure('siren.play'));
    const turningUp = turnVolumeUp().catch(loggingFailure('siren.volume'));
    return () => {
      Vibration.cancel();
      void playing.then((player) => {
        player?.pause();
        player?.remove();
        player?.release();
      });
      turningUp.then((turnBack) => turnBack?.()).catch(loggingFailure('siren.volume'));
    };
  },
  keepScreenOn() {
    // Android refuses both while the app has no window. The samples have then stopped, which the rider is told.
    activateKeepAwakeAsync(AWAKE_TAG).catch(noop);
    return () => void deactivateKeepAwake(AWAKE_TAG).catch(noop);
  },
};
