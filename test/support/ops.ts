import { randomUUID } from 'node:crypto';

export function buildInsert(table, fields) {
  return { table, op: 'insert', payload: { id: randomUUID(), ...fields } };
}

export function buildUpdate(table, id, changes) {
  return { table, op: 'update', payload: { id, ...changes } };
}

export function buildDelete(table, id) {
  return { table, op: 'delete', payload: { id } };
}

/** `assignee` is anything with a `memberId`. */
export function buildTask(assignee, fields = {}) {
  return buildInsert('tasks', { title: 'Take the bins out', assignee_id: assignee.memberId, ...fields });
}

export function buildCompletion(task, fields = {}) {
  return buildInsert('task_completions', { task_id: task.id, occurrence_due_at: task.due_at ?? null, ...fields });
}

export function buildSnooze(task, until) {
  return buildUpdate('tasks', task.id, {
    status: 'snoozed',
    snoozed_until: until,
    occurrence_due_at: task.due_at ?? null,
  });
}
