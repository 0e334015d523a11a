import { parseISO } from 'date-fns/parseISO';
import { upperFirst } from 'es-toolkit';
import { t } from 'i18next';

import type { CalendarSource, EventTimes } from '../../domain/calendars/types';
import {
  formatDay,
  formatDayAndTime,
  formatDayAndTimeInSentence,
  formatHomeTime,
  formatTime,
  formatWithPattern,
  getDatePreferences,
} from '../format/dates';
import { formatList } from '../format/lists';
import type { DisplayEntry } from './displayEntries';
import { getDateSpan, getVisibleSpan, type CalendarView } from './localDates';

export function formatDate(date: string, pattern: string): string {
  return formatWithPattern(parseISO(date), pattern);
}

export function formatHour(hour: number): string {
  const pattern = t(getDatePreferences().uses24HourClock ? 'calendar.formats.hour24' : 'calendar.formats.hour12');
  return formatWithPattern(new Date(2001, 0, 1, hour), pattern);
}

export function formatPeriod(date: string, view: CalendarView, today: string): string {
  const isThisYear = date.startsWith(today.slice(0, 4));
  if (view === 'month') return upperFirst(formatDate(date, t('calendar.formats.month')));
  if (view === 'day') return formatDate(date, t(isThisYear ? 'common.formats.day' : 'common.formats.dayWithYear'));
  const { firstDate, lastDate } = getVisibleSpan(date, view);
  return t('calendar.range', {
    start: formatDate(firstDate, t('common.formats.shortDay')),
    end: formatDate(lastDate, t(isThisYear ? 'common.formats.shortDay' : 'common.formats.dayWithYear')),
  });
}

export function formatTimeRange(times: EventTimes): string {
  return t('calendar.range', { start: formatTime(times.start_at), end: formatTime(times.end_at) });
}

/** "Today, 9:00 AM – 10:00 AM", or the first and last day of a longer event. */
export function formatEventTimes(times: EventTimes, now: string): string {
  const { firstDate, lastDate } = getDateSpan(times);
  const day = formatDay(parseISO(firstDate), now);
  if (firstDate === lastDate) return t('common.dayAndTime', { day, time: formatTimesOnDate(times, firstDate) });
  if (times.all_day) return t('calendar.range', { start: day, end: formatDay(parseISO(lastDate), now) });
  return t('calendar.range', {
    start: formatDayAndTime(times.start_at, now),
    end: formatDayAndTime(times.end_at, now),
  });
}

/** The part of an event that falls on `date`. */
export function formatTimesOnDate(times: EventTimes, date: string): string {
  const { firstDate, lastDate } = getDateSpan(times);
  if (times.all_day || (firstDate < date && date < lastDate)) return t('calendar.allDay');
  if (firstDate < date) return t('calendar.untilTime', { time: formatTime(times.end_at) });
  if (date < lastDate) return t('calendar.fromTime', { time: formatTime(times.start_at) });
  return formatTimeRange(times);
}

/** When the event starts on the household's clocks. Undefined if the phone's clock shows the same. */
export function describeHomeTime(times: EventTimes, homeTimeZone: string): string | undefined {
  const time = times.all_day ? null : formatHomeTime(times.start_at, homeTimeZone);
  return time === null ? undefined : t('tasks.homeTime', { time });
}

export function describeLastSync({ last_synced_at: syncedAt }: CalendarSource, now: string): string {
  if (syncedAt === null) return t('calendar.sources.neverSynced');
  return t('calendar.sources.lastSynced', { when: formatDayAndTimeInSentence(syncedAt, now) });
}

export function formatEntryTitle({ event }: DisplayEntry): string {
  return event.title || t('calendar.busy');
}

export function formatPeople(members: DisplayEntry['members']): string {
  return formatList(members.map((member) => member.display_name)) || t('calendar.everyone');
}

export function formatEntryCaption(entry: DisplayEntry, date: string): string {
  return t('calendar.entryCaption', { when: formatTimesOnDate(entry, date), people: formatPeople(entry.members) });
}

/** An entry's accessible name. */
export function describeEntry(entry: DisplayEntry, now: string): string {
  return t('calendar.entryLabel', {
    title: formatEntryTitle(entry),
    when: formatEventTimes(entry, now),
    people: formatPeople(entry.members),
  });
}
