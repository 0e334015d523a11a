import { pickBy } from 'es-toolkit';

import { assertAllowed, DomainError, parseInput } from '../errors';
import { resolveAssigneeId } from '../households/members';
import { assertAdult } from '../households/roles';
import type { OpPayload } from '../sync/protocol';
import { createBaseRow, mergeFields, overwriteFields } from '../sync/row';
import { assertIdUnused, requireRow } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { canChangeStatus } from './permissions';
import { startSchedule } from './schedule';
import { newTaskSchema, snoozeChangesSchema, taskChangesSchema } from './schemas';
import type { Task } from './types';

const SNOOZE_FIELDS = ['id', ...Object.keys(snoozeChangesSchema.shape)];
const NO_SNOOZE = { status: 'open', snoozed_until: null, snooze_ended_at: null } as const;

export function insertTask(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  assertAdult(actor, 'create tasks');
  const fields = parseInput(newTaskSchema, payload);
  if (fields.recurrence_rule && !fields.due_at) {
    throw new DomainError(422, 'invalid_input', 'due_at: is required when recurrence_rule is set');
  }
  assertIdUnused(store, 'tasks', payload.id);
  store.put('tasks', {
    ...createBaseRow(payload.id, household.id, stamp),
    ...startSchedule(fields.due_at ?? null, fields.recurrence_rule ?? null, household.time_zone),
    ...NO_SNOOZE,
    title: fields.title,
    notes: fields.notes ?? '',
    assignee_id: resolveAssigneeId(fields.assignee_id, context),
    created_by: actor.id,
    remind_offset_min: fields.remind_offset_min ?? null,
    is_maintenance: fields.is_maintenance ?? false,
    category: fields.category ?? null,
    deleted_at: null,
  });
}

/** A rescheduled task is open, unless it is a one-off moved back to the date that it was completed for. */
function resetStatus(task: Task, { store, stamp }: OpContext): Task {
  const [latest] = store.find('task_completions', { task_id: task.id, is_latest: true });
  const isCompleted = task.recurrence_rule === null && latest?.occurrence_due_at === task.due_at;
  if (!isCompleted && task.status !== 'done') return mergeFields(task, NO_SNOOZE, stamp);
  return overwriteFields(task, { ...NO_SNOOZE, status: isCompleted ? 'done' : 'open' }, stamp);
}

function applyFieldChanges(task: Task, payload: OpPayload, context: OpContext): Task {
  const { recurrence_anchor_at: restoredAnchorAt, ...changes } = parseInput(taskChangesSchema, payload);
  if (changes.assignee_id) changes.assignee_id = resolveAssigneeId(changes.assignee_id, context);
  const merged = mergeFields(task, changes, context.stamp);

  if (merged.due_at !== task.due_at || merged.recurrence_rule !== task.recurrence_rule) {
    const schedule = restoredAnchorAt
      ? { recurrence_anchor_at: restoredAnchorAt }
      : startSchedule(merged.due_at, merged.recurrence_rule, context.household.time_zone);
    return resetStatus({ ...merged, ...schedule }, context);
  }
  const clearsSnooze = merged.assignee_id !== task.assignee_id && task.status !== 'done';
  return clearsSnooze ? mergeFields(merged, NO_SNOOZE, context.stamp) : merged;
}

function applySnoozeChanges(task: Task, payload: OpPayload, stamp: string): Task {
  const { status, snoozed_until: until, occurrence_due_at: occurrence } = parseInput(snoozeChangesSchema, payload);
  const isOccurrenceOver = task.status === 'done' || (occurrence !== undefined && occurrence !== task.due_at);
  if (isOccurrenceOver || (status === undefined && until === undefined)) return task;
  if (status === 'open' || !until) return mergeFields(task, NO_SNOOZE, stamp);
  return mergeFields(task, { status: 'snoozed', snoozed_until: until, snooze_ended_at: null }, stamp);
}

export function updateTask(payload: OpPayload, context: OpContext): void {
  const { store, actor, stamp } = context;
  const task = requireRow(store, 'tasks', payload.id);
  assertAllowed(canChangeStatus(actor, task), "Role child is not allowed to change another member's task");
  if (Object.keys(payload).some((field) => !SNOOZE_FIELDS.includes(field))) assertAdult(actor, 'edit tasks');
  store.put('tasks', applySnoozeChanges(applyFieldChanges(task, payload, context), payload, stamp));
}

export function deleteTask(payload: OpPayload, { store, actor, stamp, now }: OpContext): void {
  assertAdult(actor, 'delete tasks');
  store.put('tasks', mergeFields(requireRow(store, 'tasks', payload.id), { deleted_at: now }, stamp));
}

/** Also restores what the edit changed indirectly: the anchor, an aligned due date and a cleared snooze. */
export function buildTaskUndoPayload({ id }: OpPayload, before: Task, after: Task): OpPayload {
  const earlierFields = pickBy(before, (value, field) => field in taskChangesSchema.shape && value !== after[field]);
  if (before.snoozed_until === after.snoozed_until) return { ...earlierFields, id };
  return {
    ...earlierFields,
    id,
    status: before.status,
    snoozed_until: before.snoozed_until,
    occurrence_due_at: before.due_at,
  };
}
