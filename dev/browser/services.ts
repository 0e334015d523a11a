import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../../lib/services';
import { createBrowserBrightness } from './brightness';
import { BrowserBarcodeScanner } from './BrowserBarcodeScanner';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserCalendars } from './calendars';
import { createBrowserConsentPage } from './consentBrowser';
import { downloadFileInBrowser } from './fileDownloader';
import { createBrowserGoogleAccountPicker } from './googleAccountPicker';
import { getBrowserLocale } from './locale';
import { createBrowserNotifications } from './notifications';
import { createBrowserPermission } from './permission';
import { fetchAndShowSignInCode } from './signInCodeBanner';
import { showSystemBanner } from './systemBanner';

const TOKEN_KEY = 'dev/token';

/** Stand-ins for what a browser lacks. They keep their state in localStorage under `dev/`. */
export function createBrowserServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
  return {
    apiUrl,
    fetch: fetchAndShowSignInCode,
    createId: () => crypto.randomUUID(),
    getDeviceTimeMs: () => Date.now(),
    storage: AsyncStorage,
    tokenStore: {
      read: async () => localStorage.getItem(TOKEN_KEY),
      write: async (token) => localStorage.setItem(TOKEN_KEY, token),
      clear: async () => localStorage.removeItem(TOKEN_KEY),
    },
    subscribeToConnectivity(listener) {
      const controller = new AbortController();
      for (const type of ['online', 'offline']) window.addEventListener(type, listener, { signal: controller.signal });
      return () => controller.abort();
    },
    notifications: createBrowserNotifications(),
    pickGoogleAccount: createBrowserGoogleAccountPicker(apiUrl),
    downloadFile: downloadFileInBrowser,
    deviceCalendars: browserCalendars,
    openConsentPage: createBrowserConsentPage(apiUrl),
    shareText: async (text) => showSystemBanner('Share sheet', 'Shared', text),
    openSystemSettings: async () =>
      showSystemBanner('System settings', 'Settings', "A phone would now open Mudroom's settings."),
    getDeviceLocale: getBrowserLocale,
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    camera: createBrowserPermission('camera'),
    brightness: createBrowserBrightness(),
    BarcodeScanner: BrowserBarcodeScanner,
    DateTimeInput: BrowserDateTimeInput,
  };
}
