import { millisecondsInMinute } from 'date-fns/constants';

import { assertAllowed, DomainError, parseInput } from '../errors';
import { resolveAssigneeId } from '../households/members';
import { isAdult } from '../households/roles';
import type { OpDraft, OpPayload } from '../sync/protocol';
import { createRow, mergeFields, overwriteFields } from '../sync/row';
import { assertIdUnused, requireRow, type RowQuery, type RowReader } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { addMs, pickEarlier, pickLater } from '../time/timestamps';
import { canChangeCompletion, canChangeStatus, canEditNote } from './permissions';
import { buildLatestCriteria, getTaskExpiry, markLatestCompletion } from './retention';
import { listComingTurns } from './rotation';
import { saveTask } from './saveTask';
import { findNextDueAt } from './schedule';
import { completionChangesSchema, newCompletionSchema, occurrenceSchema, type CompletionDetails } from './schemas';
import { buildSnoozeStatus, DONE_STATUS, OPEN_STATUS, overwriteStatus } from './status';
import type { Task, TaskCompletion, TaskTransition } from './types';

/** A phone whose clock is fast rings early. */
const EARLY_REMINDER_TOLERANCE_MIN = 60;

function buildOccurrenceCriteria(taskId: string, dueAt: string | null) {
  return dueAt === null ? { task_id: taskId } : { task_id: taskId, occurrence_due_at: dueAt };
}

export function findOccurrenceCompletion(
  reader: RowReader,
  taskId: string,
  dueAt: string | null,
): TaskCompletion | undefined {
  return reader
    .find('task_completions', buildOccurrenceCriteria(taskId, dueAt))
    .find((completion) => completion.occurrence_due_at === dueAt);
}

/** A completion covers the occurrences up to its own time, and a later one that has already been reminded of. */
function getCoveredUntil(task: Task, completedAt: string, remindedDueAt = completedAt): string {
  const leadMs = ((task.remind_offset_min ?? 0) + EARLY_REMINDER_TOLERANCE_MIN) * millisecondsInMinute;
  return remindedDueAt <= addMs(completedAt, leadMs) ? pickLater(completedAt, remindedDueAt) : completedAt;
}

function planTransition(task: Task, coveredUntil: string, timeZone: string): TaskTransition {
  const nextDueAt = findNextDueAt(task, coveredUntil, timeZone);
  const [nextAssigneeId] = listComingTurns(task);
  const transition: TaskTransition = {};
  if (nextDueAt) transition.next_due_at = nextDueAt;
  if (nextDueAt && nextAssigneeId) transition.turn = { from: task.assignee_id, to: nextAssigneeId };
  if (task.snoozed_until) transition.snoozed_until = task.snoozed_until;
  return transition;
}

function advanceTask(task: Task, { next_due_at: nextDueAt, turn }: TaskTransition, stamp: string): Task {
  if (!nextDueAt) return overwriteStatus(task, DONE_STATUS, stamp);
  const changes = turn ? { due_at: nextDueAt, assignee_id: turn.to } : { due_at: nextDueAt };
  return overwriteStatus(overwriteFields(task, changes, stamp), OPEN_STATUS, stamp);
}

/** Restores each field that nobody has changed since. A task that has moved to another date stays there. */
function revertTask(task: Task, { transition, occurrence_due_at: dueAt }: TaskCompletion, context: OpContext): Task {
  if (!transition || task.due_at !== (transition.next_due_at ?? dueAt)) return task;
  const { turn, next_due_at: nextDueAt, snoozed_until: snoozedUntil } = transition;
  const changes: Partial<Task> = {};
  if (nextDueAt) changes.due_at = dueAt;
  if (turn?.to === task.assignee_id) changes.assignee_id = resolveAssigneeId(turn.from, context);

  const reverted = overwriteFields(task, changes, context.stamp);
  const isStatusUnchanged = task.status === (nextDueAt ? 'open' : 'done');
  return isStatusUnchanged ? overwriteStatus(reverted, buildSnoozeStatus(snoozedUntil), context.stamp) : reverted;
}

/** An adult may credit the assignee or a child, and may name an earlier time. Any other claim is dropped. */
function resolveCredit(
  claim: CompletionDetails,
  task: Task,
  { store, actor, stamp }: OpContext,
): Pick<TaskCompletion, 'completed_by' | 'completed_at'> {
  if (!isAdult(actor)) return { completed_by: actor.id, completed_at: stamp };
  const named = store.get('members', claim.completed_by ?? actor.id);
  const isCreditable = named && (named.id === task.assignee_id || !isAdult(named));
  return {
    completed_by: isCreditable ? named.id : actor.id,
    completed_at: pickEarlier(claim.completed_at ?? stamp, stamp),
  };
}

export function insertCompletion(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  const { task_id: taskId, occurrence_due_at: dueAt, note, ...claim } = parseInput(newCompletionSchema, payload);
  const task = requireRow(store, 'tasks', taskId);
  const isCurrentOccurrence = task.status !== 'done' && task.due_at === dueAt;
  const existing = findOccurrenceCompletion(store, taskId, dueAt);
  const isDuplicate = existing && !isCurrentOccurrence;
  assertAllowed(
    isDuplicate ? canChangeCompletion(actor, existing, task) : canChangeStatus(actor, task),
    "Role child is not allowed to complete another member's task",
  );
  assertIdUnused(store, 'task_completions', payload.id);

  if (isDuplicate) {
    if (note && !existing.note) store.put('task_completions', overwriteFields(existing, { note }, stamp));
    return;
  }
  // The task was moved back to a completed date. An occurrence keeps one completion: the new one.
  if (existing) store.remove('task_completions', existing.id);

  const credit = resolveCredit(claim, task, context);
  const coveredUntil = getCoveredUntil(task, credit.completed_at, claim.reminded_due_at);
  const transition = isCurrentOccurrence ? planTransition(task, coveredUntil, household.time_zone) : null;
  const advanced = transition ? advanceTask(task, transition, stamp) : task;
  if (transition) saveTask(store, advanced, actor.id);

  const previousLatest = store.find('task_completions', buildLatestCriteria(taskId));
  const completion: TaskCompletion = createRow(payload.id, household.id, stamp, {
    ...credit,
    task_id: taskId,
    occurrence_due_at: dueAt,
    note: note || (existing?.note ?? ''),
    is_latest: true,
    is_pinned: getTaskExpiry(advanced) === null,
    transition,
  });
  store.put('task_completions', completion);
  markLatestCompletion(store, advanced, [completion, ...previousLatest], stamp);
}

export function updateCompletion(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  const { note, task_id: taskId, occurrence_due_at: dueAt } = parseInput(completionChangesSchema, payload);
  // A duplicate completion was never stored, so its note goes to the one that was.
  const completion =
    store.get('task_completions', payload.id) ?? (taskId && findOccurrenceCompletion(store, taskId, dueAt ?? null));
  if (!completion) throw new DomainError(404, 'not_found', `task_completions has no row with id ${payload.id}`);
  assertAllowed(canEditNote(actor, completion), "Role child is not allowed to edit another member's completion");
  // A first note always applies: it may be older than the completion that it lands on.
  const isFirstNote = note && !completion.note && !completion.field_stamps.note;
  store.put('task_completions', (isFirstNote ? overwriteFields : mergeFields)(completion, { note }, stamp));
}

export function deleteCompletion(payload: OpPayload, context: OpContext): void {
  const { store, actor, stamp } = context;
  const completion = store.get('task_completions', payload.id);
  // A duplicate completion was never stored, so undoing it has nothing to remove.
  if (!completion) return;
  const task = requireRow(store, 'tasks', completion.task_id);
  assertAllowed(
    canChangeCompletion(actor, completion, task),
    "Role child is not allowed to undo the completion of another member's task",
  );
  store.remove('task_completions', completion.id);
  const reverted = revertTask(task, completion, context);
  if (reverted !== task) saveTask(store, reverted, actor.id);
  if (completion.is_latest)
    markLatestCompletion(store, reverted, store.find('task_completions', { task_id: task.id }), stamp);
}

export function listCompletionQueries({ op, payload }: OpDraft): RowQuery[] {
  const fields = op === 'insert' ? occurrenceSchema.safeParse(payload).data : undefined;
  if (!fields) return [];
  return [
    { table: 'members', criteria: {} },
    { table: 'tasks', criteria: { id: fields.task_id } },
    { table: 'task_completions', criteria: buildLatestCriteria(fields.task_id) },
    { table: 'task_completions', criteria: buildOccurrenceCriteria(fields.task_id, fields.occurrence_due_at) },
  ];
}
