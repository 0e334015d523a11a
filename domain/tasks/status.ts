import { getFieldStamp, isLive, overwriteFields } from '../sync/row';
import type { Task } from './types';

type StatusFields = Pick<Task, 'status' | 'snoozed_until' | 'snooze_ended_at'>;

export const OPEN_STATUS: StatusFields = { status: 'open', snoozed_until: null, snooze_ended_at: null };
export const DONE_STATUS: StatusFields = { ...OPEN_STATUS, status: 'done' };

/** Open when there is no `snoozedUntil`. */
export function buildSnoozeStatus(snoozedUntil: string | null | undefined): StatusFields {
  return snoozedUntil ? { status: 'snoozed', snoozed_until: snoozedUntil, snooze_ended_at: null } : OPEN_STATUS;
}

export function overwriteStatus(task: Task, { status, ...snooze }: StatusFields, stamp: string): Task {
  return overwriteFields({ ...task, ...snooze }, { status }, stamp);
}

/** Last writer wins, for the three status fields as one. */
export function mergeStatus(task: Task, fields: StatusFields, stamp: string): Task {
  return stamp >= getFieldStamp(task, 'status') ? overwriteStatus(task, fields, stamp) : task;
}

export function getDoneAt(task: Task): string | null {
  return task.status === 'done' ? getFieldStamp(task, 'status') : null;
}

/** Neither done nor deleted. */
export function isUnfinished(task: Task): boolean {
  return isLive(task) && task.status !== 'done';
}
