import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { DatePreferences } from '../format/dates';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceRegionCode(): string | null {
  return getLocales()[0].regionCode;
}

export function getDeviceDatePreferences(): DatePreferences {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  // expo-localization numbers Sunday as 1.
  return { uses24HourClock: uses24hourClock ?? false, weekStartsOn: ((firstWeekday ?? 1) - 1) as Day };
}
