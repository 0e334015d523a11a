import { millisecondsInWeek } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { getDeletedRowExpiry, UNDO_RETENTION_MS } from '../sync/row';
import type { RowStore } from '../sync/rowStore';
import { addMs, pickLater } from '../time/timestamps';
import { getDoneAt } from './status';
import type { Task, TaskCompletion } from './types';

const HISTORY_RETENTION_MS = 4 * millisecondsInWeek;

/** A finished task leaves phones with its history. A maintenance job stays, to show when it was done. */
export function getTaskExpiry(task: Task): string | null {
  const doneAt = task.is_maintenance ? null : getDoneAt(task);
  return getDeletedRowExpiry(task) ?? (doneAt && addMs(doneAt, HISTORY_RETENTION_MS));
}

/** A completion that was just unpinned stays a little longer, since Undo would pin it again. */
export function getCompletionExpiry(completion: TaskCompletion): string | null {
  if (completion.is_pinned) return null;
  return pickLater(
    addMs(completion.completed_at, HISTORY_RETENTION_MS),
    addMs(completion.updated_at, UNDO_RETENTION_MS),
  );
}

export function buildLatestCriteria(taskId: string) {
  return { task_id: taskId, is_latest: true };
}

/** Sets `is_latest` and `is_pinned` on `candidates`, which must include the most recent completion of `task`. */
export function markLatestCompletion(store: RowStore, task: Task, candidates: TaskCompletion[], stamp: string): void {
  const latest = sortBy(candidates, ['completed_at', (row) => row.occurrence_due_at ?? '']).at(-1);
  for (const completion of candidates) {
    const isLatest = completion === latest;
    const isPinned = isLatest && getTaskExpiry(task) === null;
    if (completion.is_latest === isLatest && completion.is_pinned === isPinned) continue;
    const updatedAt = pickLater(stamp, completion.updated_at);
    store.put('task_completions', { ...completion, is_latest: isLatest, is_pinned: isPinned, updated_at: updatedAt });
  }
}
