import type { OpDraft } from '../sync/protocol';
import type { CompletionDetails } from './schemas';
import type { Task } from './types';

/** A task as the user saw it. Each op names this occurrence, so it cannot act on a later one. */
type Occurrence = Pick<Task, 'id' | 'due_at'>;

export function buildCompletionDraft(id: string, occurrence: Occurrence, details: CompletionDetails = {}): OpDraft {
  const payload = { ...details, id, task_id: occurrence.id, occurrence_due_at: occurrence.due_at };
  return { table: 'task_completions', op: 'insert', payload };
}

/** A null `until` ends the snooze. */
export function buildSnoozeDraft({ id, due_at: dueAt }: Occurrence, until: string | null): OpDraft {
  const payload = { id, status: until ? 'snoozed' : 'open', snoozed_until: until, occurrence_due_at: dueAt };
  return { table: 'tasks', op: 'update', payload };
}

export function buildSkipDraft({ id, due_at: dueAt }: Occurrence): OpDraft {
  return { table: 'tasks', op: 'update', payload: { id, skipped_due_at: dueAt } };
}
