// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseAppSettings } from './constants/settings-schema';
import tokens from './constants/tokens.json';

const ICON_BACKGROUND_COLOR = '#075D59';
const { light, dark } = tokens.themeColors;
const applicationId = process.env.APPLICATION_ID || 'app.seaglass';

// A missing setting stops the build here, and not the app on a patient's phone.
parseAppSettings(process.env);

const config: ExpoConfig = {
  name: 'Seaglass',
  slug: 'seaglass',
  scheme: 'seaglass',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // A backup would copy the encrypted cache without its device key.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: light.primary }],
    ['expo-local-authentication', { faceIDPermission: 'Seaglass uses Face ID to unlock the app.' }],
    './plugins/with-hidden-recents.ts',
    'expo-secure-store',
    [
      '@config-plugins/react-native-webrtc',
      {
        cameraPermission:
          'Seaglass uses the camera so that your expert can see you during a visit.',
        microphonePermission:
          'Seaglass uses the microphone so that your expert can hear you during a visit.',
      },
    ],
    './plugins/with-call-audio.ts',
    'expo-localization',
    '@react-native-community/datetimepicker',
    './plugins/with-health.ts',
  ],
};

export default config;
