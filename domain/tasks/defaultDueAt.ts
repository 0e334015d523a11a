import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

import { fromWallClock, toWallClock, type WallClock } from '../time/wallClock';

export const DEFAULT_DUE_HOUR = 9;

/** The due time when only a day is given: the next full hour today, or 09:00 on another day. */
export function getDefaultDueAt(day: WallClock, now: string, timeZone: string): string {
  const currentHour = startOfHour(toWallClock(now, timeZone));
  const wallClock = isSameDay(day, currentHour)
    ? min<WallClock, WallClock>([addHours(currentHour, 1), set(currentHour, { hours: 23, minutes: 59 })])
    : set(startOfDay(day), { hours: DEFAULT_DUE_HOUR });
  return fromWallClock(wallClock, timeZone);
}
