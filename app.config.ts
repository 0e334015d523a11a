import type { ExpoConfig } from 'expo/config';

import permissionTexts from './locales/permissions.json';

const APP_ID = 'app.mudroom.household';
const BRAND_COLOR = '#7c3aed';
const ADAPTIVE_ICON = './assets/adaptive-icon.png';

/** Without options, Google's plugin would set up Firebase. So it is added only when iOS has a client id. */
function listGoogleSignInPlugins(): NonNullable<ExpoConfig['plugins']> {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

function buildIosLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    Object.entries(permissionTexts).map(([language, { camera, calendar }]) => [
      language,
      {
        ios: {
          NSCameraUsageDescription: camera,
          NSCalendarsUsageDescription: calendar,
          NSCalendarsFullAccessUsageDescription: calendar,
        },
      },
    ]),
  );
}

const config: ExpoConfig = {
  name: 'Mudroom',
  slug: 'mudroom',
  scheme: 'mudroom',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: buildIosLocales(),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: ADAPTIVE_ICON, monochromeImage: ADAPTIVE_ICON, backgroundColor: BRAND_COLOR },
    // A restored backup would bring back another installation's queue and cache.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ...listGoogleSignInPlugins(),
    './plugins/withExactAlarms',
    './plugins/withoutTelemetryUpload',
    'expo-background-task',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 144, backgroundColor: BRAND_COLOR }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.en.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.en.calendar,
        remindersPermission: false,
      },
    ],
  ],
};

export default config;
