import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { range } from 'es-toolkit';

import { fromWallClock, toWallClock } from '../time/wallClock';
import type { TaskCompletion } from './types';

const WEEK_COUNT = 4;

/** When each of the last four seven-day periods starts, oldest first. The last one ends with today. */
export function listActivityWeekStarts(now: string, timeZone: string): string[] {
  const tomorrow = addDays(startOfDay(toWallClock(now, timeZone)), 1);
  return range(-WEEK_COUNT, 0).map((weekOffset) => fromWallClock(addDays(tomorrow, weekOffset * daysInWeek), timeZone));
}

export function countWeeklyCompletions(
  completions: TaskCompletion[],
  memberId: string,
  weekStarts: string[],
): number[] {
  const weekIndexes = completions
    .filter((completion) => completion.completed_by === memberId)
    .map((completion) => weekStarts.findLastIndex((weekStart) => weekStart <= completion.completed_at));
  return weekStarts.map((_weekStart, index) => weekIndexes.filter((weekIndex) => weekIndex === index).length);
}
