import { maxBy, pick, pickBy } from 'es-toolkit';

import { assertAllowed, parseInput } from '../errors';
import type { OpDraft, OpPayload } from '../sync/protocol';
import { createBaseRow, overwriteFields } from '../sync/row';
import { assertIdUnused, requireRow, type RowQuery, type RowStore } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { canChangeStatus } from './permissions';
import { findNextDueAt } from './schedule';
import { newCompletionSchema } from './schemas';
import type { Task, TaskCompletion, TaskProgress } from './types';

function getProgress(task: Task): TaskProgress {
  return pick(task, ['due_at', 'status', 'snoozed_until', 'assignee_id']);
}

function buildOccurrenceCriteria(taskId: string, dueAt: string | null) {
  return dueAt === null ? { task_id: taskId } : { task_id: taskId, occurrence_due_at: dueAt };
}

function findOccurrenceCompletion(store: RowStore, taskId: string, dueAt: string | null): TaskCompletion | undefined {
  return store
    .find('task_completions', buildOccurrenceCriteria(taskId, dueAt))
    .find((completion) => completion.occurrence_due_at === dueAt);
}

function advanceTask(task: Task, { household, stamp }: OpContext): Task {
  const nextDueAt = findNextDueAt(task, stamp, household.time_zone);
  const progress = nextDueAt === null ? { status: 'done' as const } : { status: 'open' as const, due_at: nextDueAt };
  return overwriteFields(task, { ...progress, snoozed_until: null, snooze_ended_at: null }, stamp);
}

/** Gives `is_latest` to the most recent of `candidates`, and takes it from the others. */
function markLatest(store: RowStore, candidates: TaskCompletion[], stamp: string): void {
  const latest = maxBy(candidates, (completion) => Date.parse(completion.completed_at));
  for (const completion of candidates) {
    const isLatest = completion === latest;
    if (completion.is_latest !== isLatest)
      store.put('task_completions', { ...completion, is_latest: isLatest, updated_at: stamp });
  }
}

export function insertCompletion(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  const { task_id: taskId, occurrence_due_at: dueAt } = parseInput(newCompletionSchema, payload);
  const task = requireRow(store, 'tasks', taskId);
  assertAllowed(canChangeStatus(actor, task), "Role child is not allowed to complete another member's task");
  assertIdUnused(store, 'task_completions', payload.id);

  const isCurrentOccurrence = task.status !== 'done' && task.due_at === dueAt;
  const existing = findOccurrenceCompletion(store, taskId, dueAt);
  if (existing && !isCurrentOccurrence) return;
  // The task was moved back to a completed date. An occurrence keeps one completion: the new one.
  if (existing) store.remove('task_completions', existing.id);

  const advanced = isCurrentOccurrence ? advanceTask(task, context) : null;
  if (advanced) store.put('tasks', advanced);

  const previousLatest = store.find('task_completions', { task_id: taskId, is_latest: true });
  const completion: TaskCompletion = {
    ...createBaseRow(payload.id, household.id, stamp),
    task_id: taskId,
    completed_by: actor.id,
    completed_at: stamp,
    occurrence_due_at: dueAt,
    is_latest: true,
    transition: advanced && { before: getProgress(task), after: getProgress(advanced) },
  };
  store.put('task_completions', completion);
  markLatest(store, [completion, ...previousLatest], stamp);
}

/** Restores each field that nobody has changed since. A task that has moved to another date stays there. */
function revertTask(task: Task, { before, after }: NonNullable<TaskCompletion['transition']>, stamp: string): Task {
  if (task.due_at !== after.due_at) return task;
  const restored = pickBy(before, (value, field) => value !== after[field] && task[field] === after[field]);
  return overwriteFields(task, restored, stamp);
}

export function deleteCompletion(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  const completion = store.get('task_completions', payload.id);
  // A duplicate completion was never stored, so undoing it has nothing to remove.
  if (!completion) return;
  const task = requireRow(store, 'tasks', completion.task_id);
  assertAllowed(
    canChangeStatus(actor, completion.transition?.before ?? task),
    "Role child is not allowed to undo the completion of another member's task",
  );
  store.remove('task_completions', completion.id);
  if (completion.is_latest) markLatest(store, store.find('task_completions', { task_id: completion.task_id }), stamp);
  if (completion.transition) store.put('tasks', revertTask(task, completion.transition, stamp));
}

export function listCompletionQueries({ op, payload }: OpDraft): RowQuery[] {
  const fields = op === 'insert' ? newCompletionSchema.safeParse(payload).data : undefined;
  if (!fields) return [];
  return [
    { table: 'tasks', criteria: { id: fields.task_id } },
    { table: 'task_completions', criteria: { task_id: fields.task_id, is_latest: true } },
    { table: 'task_completions', criteria: buildOccurrenceCriteria(fields.task_id, fields.occurrence_due_at) },
  ];
}
