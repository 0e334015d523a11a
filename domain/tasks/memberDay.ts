import { sortBy, uniqBy } from 'es-toolkit';

import type { RowReader } from '../sync/rowStore';
import { MAX_TIMESTAMP, pickLater } from '../time/timestamps';
import { getDayStart } from '../time/wallClock';
import { groupTasksByDate } from './grouping';
import { buildLatestCriteria } from './retention';
import type { Task, TaskCompletion } from './types';

/** One occurrence in a member's day. */
export interface DayItem {
  key: string;
  task: Task;
  dueAt: string | null;
  completion?: TaskCompletion;
}

function buildItem(task: Task, dueAt: string | null, completion?: TaskCompletion): DayItem {
  return { key: `${task.id}/${dueAt}`, task, dueAt, completion };
}

/** A member's open tasks that are overdue, due today, without a date, or snoozed until later today. */
export function listDayTasks(tasks: Task[], memberId: string, now: string, timeZone: string): Task[] {
  const ownTasks = tasks.filter((task) => task.assignee_id === memberId);
  const { overdue, today, undated, snoozed } = groupTasksByDate(ownTasks, now, timeZone);
  const tomorrow = getDayStart(now, timeZone, 1);
  const returningTasks = snoozed.filter((task) => pickLater(task.snoozed_until ?? '', task.due_at ?? '') < tomorrow);
  return [...overdue, ...today, ...undated, ...returningTasks];
}

/** What a member has to do today, and what they did today. Ticking an item changes neither its key nor its index. */
export function listDayItems(
  tasks: Task[],
  completions: TaskCompletion[],
  memberId: string,
  now: string,
  timeZone: string,
): DayItem[] {
  const dayStart = getDayStart(now, timeZone);
  const doneItems = completions
    .filter((completion) => completion.completed_by === memberId && completion.completed_at >= dayStart)
    .flatMap((completion) => {
      const task = tasks.find(({ id }) => id === completion.task_id);
      return task ? [buildItem(task, completion.occurrence_due_at, completion)] : [];
    });
  const openItems = listDayTasks(tasks, memberId, now, timeZone).map((task) => buildItem(task, task.due_at));
  const items = uniqBy([...doneItems, ...openItems], ({ key }) => key);
  return sortBy(items, [({ dueAt }) => dueAt ?? MAX_TIMESTAMP, 'key']);
}

/** Whether a repeat was done today and is next due on a later day, so that another tick is probably a mistake. */
export function isDoneForToday(reader: RowReader, task: Task, now: string, timeZone: string): boolean {
  if (task.recurrence_rule === null || (task.due_at ?? '') < getDayStart(now, timeZone, 1)) return false;
  const [latest] = reader.find('task_completions', buildLatestCriteria(task.id));
  return latest !== undefined && latest.completed_at >= getDayStart(now, timeZone);
}
