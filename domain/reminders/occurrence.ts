import type { OpDraft } from '../sync/protocol';
import { buildCompletionDraft } from '../tasks/drafts';
import { isUnfinished } from '../tasks/status';
import type { Task } from '../tasks/types';

/** Whether the occurrence that rang is still `memberId`'s to do. An unticked repeat also rings for later ones. */
export function isOccurrenceOpen(task: Task, dueAt: string | null, memberId: string): boolean {
  if (!isUnfinished(task) || task.assignee_id !== memberId) return false;
  if (task.recurrence_rule === null || task.due_at === null || dueAt === null) return task.due_at === dueAt;
  return task.due_at <= dueAt;
}

/** One completion that moves `task` past the occurrence that rang, even if an earlier one was never ticked. */
export function buildOccurrenceCompletionDraft(completionId: string, task: Task, dueAt: string | null): OpDraft {
  return buildCompletionDraft(completionId, task, { reminded_due_at: dueAt ?? undefined });
}
