import type { Task } from './types';

export const MIN_ROTATION_SIZE = 2;

type Turns = Pick<Task, 'assignee_id' | 'rotation_member_ids'>;

export function normalizeRotation(memberIds: string[]): string[] {
  return memberIds.length < MIN_ROTATION_SIZE ? [] : memberIds;
}

export function isRotating(task: Pick<Task, 'recurrence_rule' | 'rotation_member_ids'>): boolean {
  return task.recurrence_rule !== null && task.rotation_member_ids.length > 0;
}

/** The rotation, starting with the member whose turn is next. After an assignee from outside it, that is the first. */
export function listComingTurns({ assignee_id: assigneeId, rotation_member_ids: memberIds }: Turns): string[] {
  const nextIndex = memberIds.indexOf(assigneeId) + 1;
  return [...memberIds.slice(nextIndex), ...memberIds.slice(0, nextIndex)];
}
