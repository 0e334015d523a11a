import type { SoftDeletableRow, SyncedRow } from '../sync/row';

type TaskStatus = 'open' | 'done' | 'snoozed';

export interface Task extends SoftDeletableRow {
  title: string;
  notes: string;
  assignee_id: string;
  /** The member who gave the task to its assignee. Null when nobody else did. */
  assigned_by: string | null;
  /** The members who take turns, in cyclic order. Empty, or at least two. */
  rotation_member_ids: string[];
  created_by: string;
  due_at: string | null;
  /** Minutes before `due_at`. Zero reminds at the due time; null never reminds. */
  remind_offset_min: number | null;
  recurrence_rule: string | null;
  /** The occurrence that repeats are counted from, so that 31 January survives February. */
  recurrence_anchor_at: string | null;
  is_maintenance: boolean;
  category: string | null;
  /** Its field stamp also covers `snoozed_until` and `snooze_ended_at`, which change with it. */
  status: TaskStatus;
  snoozed_until: string | null;
  /** When the last snooze of this occurrence ran out, so that a phone that missed it still reminds. */
  snooze_ended_at: string | null;
  /**
   * The household version at which the reminder or the assignment last changed. Null until the
   * server stores that change, and 0 when there is nothing to deliver.
   */
  delivery_version: number | null;
}

/** What a completion changed in its task. Fields that do not apply are absent, to keep rows small. */
export interface TaskTransition {
  /** Absent when the task became done. */
  next_due_at?: string;
  /** The snooze that the completion cleared. */
  snoozed_until?: string;
  turn?: { from: string; to: string };
}

export interface TaskCompletion extends SyncedRow {
  task_id: string;
  completed_by: string;
  completed_at: string;
  occurrence_due_at: string | null;
  note: string;
  /** Marks each task's most recent completion. */
  is_latest: boolean;
  /** Phones keep it however old it is: it is the latest of a task that they keep. */
  is_pinned: boolean;
  /** What Undo needs. Null when the completion is history alone and did not advance the task. */
  transition: TaskTransition | null;
}

/** A page of `GET /tasks/:id/completions`, newest first. */
export interface TaskHistoryPage {
  completions: TaskCompletion[];
  next_offset: number | null;
}
