import { isAdult } from '../households/roles';
import type { Member } from '../households/types';
import type { Task } from './types';

/** Whether `member` may complete or snooze `task`. */
export function canChangeStatus(member: Member, task: Pick<Task, 'assignee_id'>): boolean {
  return isAdult(member) || task.assignee_id === member.id;
}
