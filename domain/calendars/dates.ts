// A date is a string in YYYY-MM-DD form, so string order is time order.
import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';

import { addMs } from '../time/timestamps';
import { fromWallClock, toWallClock } from '../time/wallClock';

export function toUtcMidnight(date: string): string {
  return `${date}T00:00:00.000Z`;
}

export function getUtcDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getUtcDate(addMs(toUtcMidnight(date), dayCount * millisecondsInDay));
}

export function getDateInZone(timestamp: string, timeZone: string): string {
  return getUtcDate(toWallClock(timestamp, timeZone).toISOString());
}

/** The instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export function getInstantInZone(date: string, time: string, timeZone: string): string {
  return fromWallClock(new UTCDate(`${date}T${time}:00.000Z`), timeZone);
}
