import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Appearance, Share } from 'react-native';

import { NativeBarcodeScanner } from './components/NativeBarcodeScanner';
import { NativeDateTimeInput } from './components/NativeDateTimeInput';
import { createDeviceBrightness } from './lib/device/brightness';
import { deviceCalendars } from './lib/device/calendars';
import { deviceCamera } from './lib/device/camera';
import { subscribeToConnectivity } from './lib/device/connectivity';
import { openConsentPage } from './lib/device/consentBrowser';
import { downloadFile } from './lib/device/fileDownloader';
import { createGoogleAccountPicker } from './lib/device/googleSignIn';
import { getDeviceLocale } from './lib/device/locale';
import { deviceNotifications } from './lib/device/notifications';
import { secureTokenStore } from './lib/device/tokenStore';
import type { Services } from './lib/services';

/** The real adapters for a phone. */
export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is built');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    createId: randomUUID,
    getDeviceTimeMs: () => Date.now(),
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    subscribeToConnectivity,
    notifications: deviceNotifications,
    pickGoogleAccount: createGoogleAccountPicker({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    downloadFile,
    deviceCalendars,
    openConsentPage,
    shareText: async (message) => void (await Share.share({ message })),
    openSystemSettings: openSettings,
    getDeviceLocale,
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    camera: deviceCamera,
    brightness: createDeviceBrightness(),
    BarcodeScanner: NativeBarcodeScanner,
    DateTimeInput: NativeDateTimeInput,
  };
}
