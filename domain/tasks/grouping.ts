import { sortBy } from 'es-toolkit';

import { MAX_TIMESTAMP } from '../time/timestamps';
import { getDayStart } from '../time/wallClock';
import { isSnoozed } from './snooze';
import { getDoneAt } from './status';
import type { Task } from './types';

export const DATE_GROUPS = ['overdue', 'today', 'week', 'upcoming', 'undated', 'snoozed', 'done'] as const;
export type DateGroup = (typeof DATE_GROUPS)[number];

export function sortTasks(tasks: Task[]): Task[] {
  return sortBy(tasks, [(task) => task.due_at ?? MAX_TIMESTAMP, 'created_at', 'id']);
}

export function isOverdue(task: Task, now: string): boolean {
  return task.status !== 'done' && task.due_at !== null && task.due_at < now && !isSnoozed(task, now);
}

/** Puts each task in exactly one group. A task that was done over a week ago is left out. */
export function groupTasksByDate(tasks: Task[], now: string, timeZone: string): Record<DateGroup, Task[]> {
  const weekAgo = getDayStart(now, timeZone, -7);
  const tomorrow = getDayStart(now, timeZone, 1);
  const weekEnd = getDayStart(now, timeZone, 8);

  function getDateGroup(task: Task): DateGroup {
    if (task.status === 'done') return 'done';
    if (isSnoozed(task, now)) return 'snoozed';
    if (task.due_at === null) return 'undated';
    if (isOverdue(task, now)) return 'overdue';
    if (task.due_at < tomorrow) return 'today';
    return task.due_at < weekEnd ? 'week' : 'upcoming';
  }

  const groups: Record<DateGroup, Task[]> = {
    overdue: [],
    today: [],
    week: [],
    upcoming: [],
    undated: [],
    snoozed: [],
    done: [],
  };
  for (const task of tasks) {
    if ((getDoneAt(task) ?? now) >= weekAgo) groups[getDateGroup(task)].push(task);
  }
  return groups;
}
