import { isEqual, pickBy } from 'es-toolkit';

import { assertAllowed, DomainError, parseInput } from '../errors';
import { resolveAssigneeId, resolveMemberIds } from '../households/members';
import { assertAdult } from '../households/roles';
import type { OpDraft, OpPayload } from '../sync/protocol';
import { createRow, mergeFields, overwriteFields } from '../sync/row';
import { assertIdUnused, requireRow, type RowQuery } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { canChangeStatus } from './permissions';
import { buildLatestCriteria, markLatestCompletion } from './retention';
import { listComingTurns, normalizeRotation } from './rotation';
import { saveTask } from './saveTask';
import { findNextDueAt, startSchedule } from './schedule';
import { newTaskSchema, skipSchema, snoozeChangesSchema, taskChangesSchema } from './schemas';
import { buildSnoozeStatus, DONE_STATUS, mergeStatus, OPEN_STATUS, overwriteStatus } from './status';
import type { Task } from './types';

const SNOOZE_FIELDS = ['id', ...Object.keys(snoozeChangesSchema.shape)];

function resolveRotation(memberIds: string[], context: OpContext): string[] {
  return normalizeRotation(resolveMemberIds(memberIds, context));
}

export function insertTask(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  assertAdult(actor, 'create tasks');
  const fields = parseInput(newTaskSchema, payload);
  if (fields.recurrence_rule && !fields.due_at) {
    throw new DomainError(422, 'invalid_input', 'due_at: is required when recurrence_rule is set');
  }
  assertIdUnused(store, 'tasks', payload.id);
  const task: Task = createRow(payload.id, household.id, stamp, {
    ...startSchedule(fields.due_at ?? null, fields.recurrence_rule ?? null, household.time_zone),
    ...OPEN_STATUS,
    title: fields.title,
    notes: fields.notes ?? '',
    assignee_id: resolveAssigneeId(fields.assignee_id, context),
    assigned_by: null,
    rotation_member_ids: resolveRotation(fields.rotation_member_ids ?? [], context),
    created_by: actor.id,
    remind_offset_min: fields.remind_offset_min ?? null,
    is_maintenance: fields.is_maintenance ?? false,
    category: fields.category ?? null,
    delivery_version: null,
    deleted_at: null,
  });
  saveTask(store, task, actor.id);
}

/** A rescheduled task is open, unless it is a one-off moved back to the date that it was completed for. */
function resetStatus(task: Task, { store, stamp }: OpContext): Task {
  const [latest] = store.find('task_completions', buildLatestCriteria(task.id));
  const isCompleted = task.recurrence_rule === null && latest?.occurrence_due_at === task.due_at;
  if (!isCompleted && task.status !== 'done') return mergeStatus(task, OPEN_STATUS, stamp);
  return overwriteStatus(task, isCompleted ? DONE_STATUS : OPEN_STATUS, stamp);
}

/** After someone from outside the rotation covers a turn, it goes on from where it was. */
function preserveTurnOrder(previous: Task, task: Task): Task {
  if (task.rotation_member_ids.includes(task.assignee_id)) return task;
  return { ...task, rotation_member_ids: listComingTurns({ ...task, assignee_id: previous.assignee_id }) };
}

function applyFieldChanges(task: Task, payload: OpPayload, context: OpContext): Task {
  const { recurrence_anchor_at: restoredAnchorAt, ...changes } = parseInput(taskChangesSchema, payload);
  if (changes.assignee_id) changes.assignee_id = resolveAssigneeId(changes.assignee_id, context);
  if (changes.rotation_member_ids) changes.rotation_member_ids = resolveRotation(changes.rotation_member_ids, context);
  const merged = preserveTurnOrder(task, mergeFields(task, changes, context.stamp));

  if (merged.due_at !== task.due_at || merged.recurrence_rule !== task.recurrence_rule) {
    const schedule = restoredAnchorAt
      ? { recurrence_anchor_at: restoredAnchorAt }
      : startSchedule(merged.due_at, merged.recurrence_rule, context.household.time_zone);
    return resetStatus({ ...merged, ...schedule }, context);
  }
  const clearsSnooze = merged.assignee_id !== task.assignee_id && task.status !== 'done';
  return clearsSnooze ? mergeStatus(merged, OPEN_STATUS, context.stamp) : merged;
}

/** Moves a repeat to its next date with no completion. The turn stays, so skipping gets nobody out of theirs. */
function applySkip(task: Task, payload: OpPayload, { household, stamp }: OpContext): Task {
  const { skipped_due_at: skippedDueAt } = parseInput(skipSchema, payload);
  const nextDueAt = skippedDueAt === task.due_at ? findNextDueAt(task, stamp, household.time_zone) : null;
  return nextDueAt ? overwriteStatus(overwriteFields(task, { due_at: nextDueAt }, stamp), OPEN_STATUS, stamp) : task;
}

function applySnoozeChanges(task: Task, payload: OpPayload, { actor, stamp }: OpContext): Task {
  const { status, snoozed_until: until, occurrence_due_at: occurrence } = parseInput(snoozeChangesSchema, payload);
  const isOccurrenceOver = task.status === 'done' || (occurrence !== undefined && occurrence !== task.due_at);
  const hasTurnPassed = isOccurrenceOver && task.rotation_member_ids.includes(actor.id);
  assertAllowed(
    hasTurnPassed || canChangeStatus(actor, task),
    "Role child is not allowed to change another member's task",
  );
  if (isOccurrenceOver || (status === undefined && until === undefined)) return task;
  return mergeStatus(task, status === 'open' ? OPEN_STATUS : buildSnoozeStatus(until), stamp);
}

/** An edit can change whether phones keep the task, and its latest completion must follow. */
function saveEditedTask(task: Task, { store, actor, stamp }: OpContext): void {
  saveTask(store, task, actor.id);
  markLatestCompletion(store, task, store.find('task_completions', buildLatestCriteria(task.id)), stamp);
}

export function updateTask(payload: OpPayload, context: OpContext): void {
  const task = requireRow(context.store, 'tasks', payload.id);
  if (Object.keys(payload).some((field) => !SNOOZE_FIELDS.includes(field))) assertAdult(context.actor, 'edit tasks');
  const edited = applySkip(applyFieldChanges(task, payload, context), payload, context);
  saveEditedTask(applySnoozeChanges(edited, payload, context), context);
}

export function deleteTask(payload: OpPayload, context: OpContext): void {
  const { store, actor, stamp, now } = context;
  assertAdult(actor, 'delete tasks');
  saveEditedTask(mergeFields(requireRow(store, 'tasks', payload.id), { deleted_at: now }, stamp), context);
}

export function listTaskQueries({ op, payload }: OpDraft): RowQuery[] {
  // The assignee's row also tells the server whether to plan a fallback message.
  const membersQuery: RowQuery = { table: 'members', criteria: {} };
  if (op === 'insert') return [membersQuery];
  return [membersQuery, { table: 'task_completions', criteria: buildLatestCriteria(payload.id) }];
}

/** Also restores what the edit changed indirectly: the anchor, an aligned due date and a cleared snooze. */
export function buildTaskUndoPayload({ id }: OpPayload, before: Task, after: Task): OpPayload {
  const payload: OpPayload = {
    ...pickBy(before, (value, field) => field in taskChangesSchema.shape && !isEqual(value, after[field])),
    id,
  };
  // Without its anchor, the restored date would start a new series.
  if (before.due_at !== after.due_at) payload.recurrence_anchor_at = before.recurrence_anchor_at;
  if (before.snoozed_until === after.snoozed_until) return payload;
  return { ...payload, status: before.status, snoozed_until: before.snoozed_until, occurrence_due_at: before.due_at };
}
