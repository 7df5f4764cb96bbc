import { SECOND } from '@licol/domain/common/time';
import { noop } from 'es-toolkit/function';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Accelerometer } from 'expo-sensors';
import { sendSMSAsync } from 'expo-sms';
import { Vibration } from 'react-native';
import alarmSound from '../../assets/fall_alarm.wav';
import type { Motion, SafetyDevices, Sms } from '../safetyDevices';

/** An impact is over in a few hundredths of a second. */
const SAMPLE_EVERY_MS = 20;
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

export const safetyDevices: SafetyDevices = {
  motion,
  sms,
  soundAlarm() {
    Vibration.vibrate(PAUSES_AND_PULSES_MS, true);
    // During a call the phone refuses the sound. The vibration and the countdown go on.
    const playing = playAlarm().catch(() => null);
    return () => {
      Vibration.cancel();
      void playing.then((player) => {
        player?.pause();
        player?.remove();
        player?.release();
      });
    };
  },
  keepScreenOn() {
    // Android refuses both while the app has no window. The samples have then stopped, which the rider is told.
    activateKeepAwakeAsync(AWAKE_TAG).catch(noop);
    return () => void deactivateKeepAwake(AWAKE_TAG).catch(noop);
  },
};
