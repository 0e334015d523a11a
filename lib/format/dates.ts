import type { Day, Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { t } from 'i18next';

import type { Language } from '../../domain/languages';
import { toWallClock } from '../../domain/time/wallClock';
import { getLanguage } from './language';

// Instants are shown in the phone's time zone, unless a function says otherwise.
type Instant = string | Date;

export interface DatePreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday, as in date-fns. */
  weekStartsOn: Day;
}

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, fr, de };

const preferences: DatePreferences = { uses24HourClock: false, weekStartsOn: 0 };

export function setDatePreferences(newPreferences: DatePreferences): void {
  Object.assign(preferences, newPreferences);
}

export function getDatePreferences(): Readonly<DatePreferences> {
  return preferences;
}

/** Formats with a date-fns pattern, in the app's language. Patterns belong in `common.formats`. */
export function formatWithPattern(instant: Instant, pattern: string): string {
  return format(instant, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

export function formatTime(instant: Instant): string {
  return formatWithPattern(instant, t(preferences.uses24HourClock ? 'common.formats.time24' : 'common.formats.time12'));
}

/** "Today", "Tomorrow", "Yesterday", or a date, with its year only if that is not the current one. */
export function formatDay(instant: Instant, now: Instant): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === 1) return t('common.tomorrow');
  if (dayOffset === -1) return t('common.yesterday');
  return formatWithPattern(instant, t(isSameYear(instant, now) ? 'common.formats.day' : 'common.formats.dayWithYear'));
}

export function formatDayAndTime(instant: Instant, now: Instant): string {
  return t('common.dayAndTime', { day: formatDay(instant, now), time: formatTime(instant) });
}

/** As `formatDay`, for the middle of a sentence: "until tomorrow". */
export function formatDayInSentence(instant: Instant, now: Instant): string {
  if (Math.abs(differenceInCalendarDays(instant, now)) <= 1) return formatDay(instant, now).toLowerCase();
  return formatWithPattern(
    instant,
    t(isSameYear(instant, now) ? 'common.formats.day' : 'common.formats.dayWithYearInSentence'),
  );
}

export function formatDayAndTimeInSentence(instant: Instant, now: Instant): string {
  return t('common.dayAndTime', { day: formatDayInSentence(instant, now), time: formatTime(instant) });
}

/** The time on the household's clocks, or null when the phone's clock shows the same. */
export function formatHomeTime(instant: Instant, homeTimeZone: string): string | null {
  const homeClock = toWallClock(instant, homeTimeZone);
  const phoneClock = new Date(instant);
  const time = formatTime(homeClock);
  if (homeClock.getDate() !== phoneClock.getDate()) {
    return t('common.dayAndTime', { day: formatWithPattern(homeClock, t('common.formats.weekday')), time });
  }
  return time === formatTime(phoneClock) ? null : time;
}
