import type { SoftDeletableRow, SyncedRow } from '../sync/row';

export type TaskStatus = 'open' | 'done' | 'snoozed';

export interface Task extends SoftDeletableRow {
  title: string;
  notes: string;
  assignee_id: string;
  created_by: string;
  due_at: string | null;
  /** Minutes before `due_at`. Zero reminds at the due time; null never reminds. */
  remind_offset_min: number | null;
  recurrence_rule: string | null;
  /** The occurrence that repeats are counted from, so that 31 January survives February. */
  recurrence_anchor_at: string | null;
  is_maintenance: boolean;
  category: string | null;
  status: TaskStatus;
  snoozed_until: string | null;
  /** When the last snooze of this occurrence ran out, so that a phone that missed it still reminds. */
  snooze_ended_at: string | null;
}

/** The fields of a task that completing it may change. */
export type TaskProgress = Pick<Task, 'due_at' | 'status' | 'snoozed_until' | 'assignee_id'>;

export interface TaskCompletion extends SyncedRow {
  task_id: string;
  completed_by: string;
  completed_at: string;
  occurrence_due_at: string | null;
  /** Marks each task's most recent completion, which phones keep however old it is. */
  is_latest: boolean;
  /** What Undo needs. Null when the completion is history alone and did not advance the task. */
  transition: { before: TaskProgress; after: TaskProgress } | null;
}

/** A page of `GET /tasks/:id/completions`, newest first. */
export interface TaskHistoryPage {
  completions: TaskCompletion[];
  next_offset: number | null;
}
