import { useMemo } from 'react';

import { useTickEffects } from '../contexts/TickEffectsContext';
import { useHouseholdSession } from '../contexts/HouseholdContext';
import { getDeliveryStatus, type DeliveryStatus } from '../domain/reminders/delivery';
import { hasDueReminder } from '../domain/reminders/planReminders';
import { isLive } from '../domain/sync/row';
import { sortTasks } from '../domain/tasks/grouping';
import { listDayItems, type DayItem } from '../domain/tasks/memberDay';
import type { Task } from '../domain/tasks/types';
import { getDeviceTimeZone } from '../lib/device/locale';
import type { TableSnapshot } from '../lib/sync/tableSnapshot';
import { useNow } from './useNow';
import { useObservable } from './useObservable';
import { useRow, useRows, useRowSelector } from './useRows';

// Home and the Tasks tab stay mounted, so each version of the table is sorted once for all of them.
const sortedTasksByTable = new WeakMap<ReadonlyMap<string, Task>, Task[]>();

function selectSortedTasks(rows: TableSnapshot): Task[] {
  const table = rows.getTable('tasks');
  const tasks = sortedTasksByTable.get(table) ?? sortTasks([...table.values()].filter(isLive));
  sortedTasksByTable.set(table, tasks);
  return tasks;
}

/** The tasks that are not deleted, soonest first. One that was just ticked keeps its index until its feedback ends. */
export function useTasks(): Task[] {
  const tasks = useRowSelector(selectSortedTasks);
  const heldTasks = useObservable(useTickEffects().heldTasks);
  return useMemo(() => {
    const shownTasks = tasks.map((task) => heldTasks.find(({ id }) => id === task.id) ?? task);
    return shownTasks.every((task, index) => task === tasks[index]) ? tasks : sortTasks(shownTasks);
  }, [tasks, heldTasks]);
}

export function useLiveTask(taskId: string | undefined): Task | undefined {
  const task = useRow('tasks', taskId);
  return task && isLive(task) ? task : undefined;
}

/** `tasks` is the result of `useTasks`. */
export function useDayItems(tasks: Task[], memberId: string): DayItem[] {
  const completions = useRows('task_completions');
  const now = useNow();
  return useMemo(
    () => listDayItems(tasks, completions, memberId, now, getDeviceTimeZone()),
    [tasks, completions, memberId, now],
  );
}

export function useDeliveryStatus(task: Task | undefined): DeliveryStatus | null {
  const { memberId } = useHouseholdSession();
  return useRowSelector((rows) => (task ? getDeliveryStatus(rows, task, memberId) : null));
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
