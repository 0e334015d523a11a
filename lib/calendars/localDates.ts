// The calendar is drawn in the phone's time zone. A date is a string in YYYY-MM-DD form.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { addDaysToDate, getUtcDate, toUtcMidnight } from '../../domain/calendars/dates';
import type { EventTimes } from '../../domain/calendars/types';
import { addMs } from '../../domain/time/timestamps';
import { getDatePreferences } from '../format/dates';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export const DEFAULT_EVENT_HOUR = 9;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** Inclusive. */
export interface DateSpan {
  firstDate: string;
  lastDate: string;
}

const ADD_PERIOD = { day: addDays, week: addWeeks, month: addMonths };

export function getLocalDate(instant: string | Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** The days that an event is on. One that ends at midnight is not on the day that then begins. */
export function getDateSpan({ start_at: startAt, end_at: endAt, all_day: isAllDay }: EventTimes): DateSpan {
  const getDate = isAllDay ? getUtcDate : getLocalDate;
  return { firstDate: getDate(startAt), lastDate: getDate(addMs(endAt, -1)) };
}

export function includesDate({ firstDate, lastDate }: DateSpan, date: string): boolean {
  return firstDate <= date && date <= lastDate;
}

export function createAllDayTimes({ firstDate, lastDate }: DateSpan): EventTimes {
  return { start_at: toUtcMidnight(firstDate), end_at: toUtcMidnight(addDaysToDate(lastDate, 1)), all_day: true };
}

export function createHourTimes(date: string, hour: number): EventTimes {
  const startAt = setHours(parseISO(date), hour).toISOString();
  return { start_at: startAt, end_at: addMs(startAt, millisecondsInHour), all_day: false };
}

export function addPeriods(date: string, view: CalendarView, periodCount: number): string {
  return getLocalDate(ADD_PERIOD[view](parseISO(date), periodCount));
}

/** Whole weeks: those of the month, or the one around `date`, which the day view shows as a strip. */
export function getVisibleSpan(date: string, view: CalendarView): DateSpan {
  const { weekStartsOn } = getDatePreferences();
  const day = parseISO(date);
  return {
    firstDate: getLocalDate(startOfWeek(view === 'month' ? startOfMonth(day) : day, { weekStartsOn })),
    lastDate: getLocalDate(endOfWeek(view === 'month' ? endOfMonth(day) : day, { weekStartsOn })),
  };
}

export function listDates({ firstDate, lastDate }: DateSpan): string[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(getLocalDate);
}
