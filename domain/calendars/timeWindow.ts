import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { addMs } from '../time/timestamps';
import type { EventTimes, TimeWindow } from './types';

/** The range that connected calendars are read and written in: one month back and twelve ahead, in whole UTC days. */
export function getSyncWindow(now: string): TimeWindow {
  const today = startOfDay(new UTCDate(now));
  return { from: addMonths(today, -1).toISOString(), to: addDays(addMonths(today, 12), 1).toISOString() };
}

/** Adds a day at each end, which covers any time zone's reading of an all-day event at the edge. */
export function padWindow({ from, to }: TimeWindow): TimeWindow {
  return { from: addMs(from, -millisecondsInDay), to: addMs(to, millisecondsInDay) };
}

export function overlapsWindow(times: EventTimes, { from, to }: TimeWindow): boolean {
  return times.start_at < to && times.end_at > from;
}
