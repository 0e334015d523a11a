import type { OpDraft } from '../sync/protocol';
import { buildCompletionDraft, buildSkipDraft } from '../tasks/drafts';
import { findNextDueAt } from '../tasks/schedule';
import { isUnfinished } from '../tasks/status';
import type { Task } from '../tasks/types';

/** Whether the occurrence that a reminder rang for is still `memberId`'s to do. An unticked repeat also rings for later ones. */
export function isOccurrenceOpen(task: Task, dueAt: string | null, memberId: string): boolean {
  if (!isUnfinished(task) || task.assignee_id !== memberId) return false;
  if (task.recurrence_rule === null || task.due_at === null || dueAt === null) return task.due_at === dueAt;
  return task.due_at <= dueAt;
}

/** Completes the open occurrence at `dueAt`. It first skips a missed one, which would otherwise take the completion. */
export function buildOccurrenceCompletionDrafts(
  completionId: string,
  task: Task,
  dueAt: string | null,
  now: string,
  timeZone: string,
): OpDraft[] {
  const nextDueAt = findNextDueAt(task, now, timeZone);
  if (dueAt === null || nextDueAt === null || nextDueAt > dueAt) return [buildCompletionDraft(completionId, task)];
  const skipped = { ...task, due_at: nextDueAt };
  return [buildSkipDraft(task), ...buildOccurrenceCompletionDrafts(completionId, skipped, dueAt, now, timeZone)];
}
