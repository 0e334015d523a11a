import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { fromWallClock, toWallClock, type WallClock } from '../time/wallClock';

export const DEFAULT_DUE_HOUR = 9;

/** The due time when only a day is given: the next full hour today, or 09:00 on another day. */
export function getDefaultDueAt(day: WallClock, now: string, timeZone: string): string {
  const today = toWallClock(now, timeZone);
  const hours = isSameDay(day, today) ? today.getHours() + 1 : DEFAULT_DUE_HOUR;
  return fromWallClock(set(startOfDay(day), hours < 24 ? { hours } : { hours: 23, minutes: 59 }), timeZone);
}
