import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { getDayStart } from '../time/wallClock';
import type { TaskCompletion } from './types';

const WEEK_COUNT = 4;

/** When each of the last four seven-day periods starts, oldest first. The last one ends with today. */
export function listActivityWeekStarts(now: string, timeZone: string): string[] {
  return range(-WEEK_COUNT, 0).map((weekOffset) => getDayStart(now, timeZone, weekOffset * daysInWeek + 1));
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
