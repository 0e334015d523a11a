import { isAdult } from '../households/roles';
import type { Member } from '../households/types';
import type { Task, TaskCompletion } from './types';

/** Whether `member` may complete or snooze `task`. */
export function canChangeStatus(member: Member, task: Pick<Task, 'assignee_id'>): boolean {
  return isAdult(member) || task.assignee_id === member.id;
}

/** Whether `member` may undo or repeat `completion`. A turn that has passed on still counts as theirs. */
export function canChangeCompletion(member: Member, completion: TaskCompletion, task: Task): boolean {
  const assigneeId = completion.transition?.turn?.from ?? task.assignee_id;
  return completion.completed_by === member.id || canChangeStatus(member, { assignee_id: assigneeId });
}

export function canEditNote(member: Member, completion: TaskCompletion): boolean {
  return isAdult(member) || completion.completed_by === member.id;
}
