// The hour that a timeline is scrolled to when it opens.
import { minutesInHour } from 'date-fns/constants';

import type { DisplayEntry } from './displayEntries';
import { getLocalDate } from './localDates';
import { getMinuteOfDay, placeBlocks } from './timelineLayout';

const MORNING_HOUR = 8;
/** What the day view shows on the smallest phone. */
const MIN_VISIBLE_HOUR_COUNT = 2;

export function getWeekStartingHour(dates: string[], now: string): number {
  return dates.includes(getLocalDate(now)) ? new Date(now).getHours() - 1 : MORNING_HOUR;
}

/** Only a few hours fit, so a day opens at its first event. Today opens at its next one, unless that is near. */
export function getDayStartingHour(entries: DisplayEntry[], date: string, now: string): number {
  const isToday = date === getLocalDate(now);
  const currentHour = new Date(now).getHours();
  const block = placeBlocks(entries, date).find(({ end }) => !isToday || end > getMinuteOfDay(now));
  if (!block) return isToday ? currentHour : MORNING_HOUR;

  const blockHour = Math.floor(block.start / minutesInHour);
  return isToday && blockHour < currentHour + MIN_VISIBLE_HOUR_COUNT ? currentHour : blockHour;
}
