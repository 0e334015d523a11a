import { millisecondsInWeek } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';

import { getFieldStamp, isLive } from '../sync/row';
import { isRotating } from '../tasks/rotation';
import { isUnfinished } from '../tasks/status';
import type { Task, TaskCompletion } from '../tasks/types';
import { addMs } from '../time/timestamps';
import { listCurrentReminders } from './planReminders';
import type { InboxNotice } from './types';

export type InboxEntry = { id: string; at: string } & (
  | { kind: 'notice'; notice: InboxNotice }
  | { kind: 'assigned' | 'turn' | 'reminder' | 'completed'; task: Task; memberId: string }
);

interface InboxSources {
  tasks: Task[];
  completions: TaskCompletion[];
  notices: InboxNotice[];
}

const ENTRY_RETENTION_MS = 2 * millisecondsInWeek;

/** A task has one entry: its due reminder, or else how it came to its assignee. */
function findOwnTaskEntry(task: Task, since: string, now: string): InboxEntry | undefined {
  const reminder = listCurrentReminders(task).findLast(({ remindAt }) => remindAt <= now);
  const at = reminder?.remindAt ?? getFieldStamp(task, 'assignee_id');
  const entry = { id: `${task.id}/${at}`, at, task };
  if (reminder) return { ...entry, kind: 'reminder', memberId: task.assignee_id };
  if (task.assigned_by === null || at < since) return undefined;
  return { ...entry, kind: isRotating(task) ? 'turn' : 'assigned', memberId: task.assigned_by };
}

/** One-off tasks that `memberId` gave out and someone else finished. Repeats would fill the inbox daily. */
function listFinishedEntries({ tasks, completions }: InboxSources, memberId: string, since: string): InboxEntry[] {
  const finishedTasks = tasks.filter((task) => task.assigned_by === memberId && task.status === 'done' && isLive(task));
  const tasksById = new Map(finishedTasks.map((task) => [task.id, task]));
  return completions.flatMap(
    ({ id, task_id: taskId, completed_at: at, completed_by: completerId, is_latest: isLatest }) => {
      const task = tasksById.get(taskId);
      const isListed = task && isLatest && completerId !== memberId && at >= since;
      return isListed ? [{ id, at, task, kind: 'completed', memberId: completerId }] : [];
    },
  );
}

/** What is new for `memberId`, newest first. It is derived from synced rows, so it works offline. */
export function listInboxEntries(sources: InboxSources, memberId: string, now: string): InboxEntry[] {
  const since = addMs(now, -ENTRY_RETENTION_MS);
  const entries = [
    ...sources.notices
      .filter((notice) => notice.recipient_id === memberId)
      .map((notice): InboxEntry => ({ id: notice.id, at: notice.created_at, kind: 'notice', notice })),
    ...sources.tasks
      .filter((task) => task.assignee_id === memberId && isUnfinished(task))
      .flatMap((task) => findOwnTaskEntry(task, since, now) ?? []),
    ...listFinishedEntries(sources, memberId, since),
  ];
  return orderBy(entries, ['at', 'id'], ['desc']);
}
