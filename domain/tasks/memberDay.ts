import { sortBy, uniqBy } from 'es-toolkit';

import { MAX_TIMESTAMP } from '../time/timestamps';
import { getDayStart } from '../time/wallClock';
import { groupTasksByDate } from './grouping';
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

/** What a member can do now, and what they did today. Ticking an item changes neither its key nor its index. */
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
  const ownTasks = tasks.filter((task) => task.assignee_id === memberId);
  const { overdue, today, undated } = groupTasksByDate(ownTasks, now, timeZone);
  const openItems = [...overdue, ...today, ...undated].map((task) => buildItem(task, task.due_at));
  const items = uniqBy([...doneItems, ...openItems], ({ key }) => key);
  return sortBy(items, [({ dueAt }) => dueAt ?? MAX_TIMESTAMP, 'key']);
}
