import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { fromWallClock, toWallClock, type WallClock } from '../time/wallClock';

export const DEFAULT_DUE_HOUR = 9;
export const EVENING_DUE_HOUR = 19;

/** The due time when only a day is given: 09:00, but today 19:00 or, after that, the next full hour. */
export function getDefaultDueAt(day: WallClock, now: string, timeZone: string): string {
  const today = toWallClock(now, timeZone);
  const hours = isSameDay(day, today) ? Math.max(EVENING_DUE_HOUR, today.getHours() + 1) : DEFAULT_DUE_HOUR;
  return fromWallClock(set(startOfDay(day), hours < 24 ? { hours } : { hours: 23, minutes: 59 }), timeZone);
}
