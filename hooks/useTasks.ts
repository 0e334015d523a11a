import { useMemo } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { hasDueReminder } from '../domain/reminders/planReminders';
import { isLive } from '../domain/sync/row';
import { sortTasks } from '../domain/tasks/grouping';
import type { Task } from '../domain/tasks/types';
import { useNow } from './useNow';
import { useRows } from './useRows';

/** The tasks that are not deleted, soonest first. */
export function useTasks(): Task[] {
  const tasks = useRows('tasks');
  return useMemo(() => sortTasks(tasks.filter(isLive)), [tasks]);
}

/** The in-app badge: how many of the signed-in member's tasks have reached their reminder time. */
export function useDueReminderCount(): number {
  const { memberId } = useHouseholdSession();
  const tasks = useRows('tasks');
  const now = useNow();
  return useMemo(
    () => tasks.filter((task) => task.assignee_id === memberId && hasDueReminder(task, now)).length,
    [tasks, memberId, now],
  );
}
