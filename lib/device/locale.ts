import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../format/applyLocale';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceRegionCode(): string | null {
  return getLocales()[0].regionCode;
}

export function getDeviceLocale(): DeviceLocale {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    regionCode: getDeviceRegionCode(),
    // expo-localization numbers Sunday as 1.
    datePreferences: { uses24HourClock: uses24hourClock ?? false, weekStartsOn: ((firstWeekday ?? 1) - 1) as Day },
  };
}
