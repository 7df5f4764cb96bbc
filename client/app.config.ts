/// <reference types="node" />
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import colors from './constants/colors.json';

const notifeeLibraries = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

export default ({ config }: ConfigContext): Partial<ExpoConfig> => {
  const serverUrl = process.env.LICOL_SERVER_URL?.replace(/\/+$/, '');
  if (!serverUrl) throw new Error('Set LICOL_SERVER_URL to the address of your Licol server.');
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

  return {
    ...config,
    android: {
      ...config.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.brand,
      },
    },
    extra: { ...config.extra, serverUrl, hasAndroidMapKey: !!androidGoogleMapsApiKey },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 160, backgroundColor: colors.brand }],
      ['expo-asset', { assets: ['./assets/notification_icon.png'] }],
      [
        'expo-build-properties',
        {
          android: { extraMavenRepos: [notifeeLibraries] },
          // Built with Xcode 27, an app without scenes is stopped at launch.
          ios: { enableSceneSupport: true },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
  };
};
