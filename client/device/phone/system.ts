import { LANGUAGES } from '@licol/domain/common/language';
import { MINUTE } from '@licol/domain/common/time';
import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import { memoize } from 'es-toolkit/function';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { Clock, Haptics, Links, Network, System } from '../system';

export const serverUrl = Constants.expoConfig?.extra?.serverUrl as string;

/** On an iPhone, Hermes refuses names such as Asia/Kolkata until it has met them as the default zone. */
const introduced = memoize((zone: string) => {
  new Intl.DateTimeFormat();
  return zone;
});

export const clock: Clock = {
  now: () => Date.now(),
  zone: () => introduced(getCalendars()[0].timeZone ?? 'UTC'),
  at(moment, callback) {
    // Short waits, since timers neither count the time asleep nor follow a change of the clock.
    const wait = () => setTimeout(check, Math.min(MINUTE, Math.max(0, moment - Date.now())));
    let timer = wait();
    function check() {
      if (Date.now() >= moment) callback();
      else timer = wait();
    }
    return () => clearTimeout(timer);
  },
};

export const system: System = {
  os: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
  language: () =>
    getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((ours) => ours === languageCode))[0] ?? 'en',
  newId: randomUUID,
  // iOS is "inactive" under a permission prompt or the control centre, where the app still shows.
  isInFront: () => AppState.currentState !== 'background',
  onFrontChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  openSettings: Linking.openSettings,
};

// By default the library would poll a Google address. Configuring drops its listeners, so it is done once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  http: (request) => getAdapter('xhr')(request),
  onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

export const links: Links = {
  open: async (url) => void (await Linking.openURL(url)),
  onIncoming(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  // A phone with no vibrator refuses, and nothing depends on it.
  signal: (kind) => void notificationAsync(FEEDBACK[kind]).catch(() => {}),
};
