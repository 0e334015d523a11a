import type { Day } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { DeviceLocale } from '../../lib/format/applyLocale';
import type { DatePreferences } from '../../lib/format/dates';
import { createStoredState } from './storedState';

// Firefox has no `getWeekInfo`.
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

const datePreferenceOverrides = createStoredState<Partial<DatePreferences>>('datePreferences', {});

/** A browser has no clock or week settings, so they follow its language unless stored state overrides them. */
export function getBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  const weekStartsOn = ((locale.getWeekInfo?.().firstDay ?? 1) % daysInWeek) as Day;
  return {
    languageTags: navigator.languages,
    regionCode: locale.region ?? null,
    datePreferences: { uses24HourClock: !hour12, weekStartsOn, ...datePreferenceOverrides.read() },
  };
}
