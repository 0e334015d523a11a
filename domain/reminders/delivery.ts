import type { Member } from '../households/types';
import { createRow } from '../sync/row';
import type { RowReader, RowStore } from '../sync/rowStore';
import { isUnfinished } from '../tasks/status';
import type { Task } from '../tasks/types';
import { getSnoozeEnd, hasReminder } from './planReminders';

export type DeliveryStatus = 'reached' | 'waiting' | 'waitingWithFallback' | 'muted';

const DELIVERED_FIELDS = ['assignee_id', 'due_at', 'remind_offset_min', 'recurrence_rule'] as const;

/** The value of `Task.delivery_version` after `previous` becomes `task`. */
export function getDeliveryVersion(previous: Task | undefined, task: Task): number | null {
  if (!isUnfinished(task) || (task.assigned_by === null && !hasReminder(task))) return 0;
  const isUnchanged =
    previous !== undefined &&
    isUnfinished(previous) &&
    getSnoozeEnd(previous) === getSnoozeEnd(task) &&
    DELIVERED_FIELDS.every((field) => previous[field] === task[field]);
  return isUnchanged ? previous.delivery_version : null;
}

function getConfirmedVersion(reader: RowReader, memberId: string): number {
  return reader.get('delivery_receipts', memberId)?.confirmed_version ?? 0;
}

export function hasReachedAssignee(reader: RowReader, task: Task): boolean {
  return task.delivery_version !== null && task.delivery_version <= getConfirmedVersion(reader, task.assignee_id);
}

/** It writes no task, so a receipt never calls for another receipt. */
export function confirmDelivery(store: RowStore, memberId: string, version: number, now: string): void {
  const member = store.get('members', memberId);
  if (!member || version <= getConfirmedVersion(store, memberId)) return;
  store.put('delivery_receipts', createRow(memberId, member.household_id, now, { confirmed_version: version }));
}

/** Whether a reminder that has reached none of the member's phones goes to their sign-in address. */
export function isFallbackEnabled(member: Member): member is Member & { user_id: string } {
  return member.user_id !== null && member.push_enabled && member.reminder_fallback;
}

/** What the member who set or assigned `task` is told. Null for anyone else, and for an assignee without an account. */
export function getDeliveryStatus(reader: RowReader, task: Task, viewerId: string): DeliveryStatus | null {
  const assignee = reader.get('members', task.assignee_id);
  const isAssigner = task.assigned_by !== null && [task.assigned_by, task.created_by].includes(viewerId);
  if (!isAssigner || !isUnfinished(task) || !assignee?.user_id || assignee.id === viewerId) return null;
  if (hasReminder(task) && !assignee.push_enabled) return 'muted';
  if (hasReachedAssignee(reader, task)) return 'reached';
  return hasReminder(task) && isFallbackEnabled(assignee) ? 'waitingWithFallback' : 'waiting';
}

/** Either answer stamps the field, so the question is asked once for the member rather than once on each phone. */
export function hasAnsweredFallbackQuestion(member: Member): boolean {
  return 'reminder_fallback' in member.field_stamps;
}
