import { addReassignmentNotice } from '../reminders/notices';
import { overwriteFields } from '../sync/row';
import { requireRow, type RowStore } from '../sync/rowStore';
import { listComingTurns, normalizeRotation } from './rotation';
import { saveTask } from './saveTask';
import { isUnfinished, OPEN_STATUS, overwriteStatus } from './status';
import type { Task } from './types';

function dropFromRotation(task: Task, memberId: string): Task {
  return { ...task, rotation_member_ids: normalizeRotation(listComingTurns(task).filter((id) => id !== memberId)) };
}

/** The stamp makes the reassignment outrank every edit made before it. */
function reassignTask(task: Task, assigneeId: string, now: string): Task {
  const reassigned = overwriteFields(task, { assignee_id: assigneeId }, now);
  return task.status === 'done' ? reassigned : overwriteStatus(reassigned, OPEN_STATUS, now);
}

/**
 * Gives a member's tasks to the owner, drops the member from every rotation, and notifies the owner
 * if any of those tasks is unfinished. Call it just before the member's row is removed.
 */
export function reassignFormerMemberTasks(store: RowStore, memberId: string, now: string): void {
  const household = requireRow(store, 'households', requireRow(store, 'members', memberId).household_id);
  let unfinishedTaskCount = 0;
  for (const task of store.find('tasks', {})) {
    const isAssignee = task.assignee_id === memberId;
    if (!isAssignee && !task.rotation_member_ids.includes(memberId)) continue;
    const remaining = dropFromRotation(task, memberId);
    saveTask(store, isAssignee ? reassignTask(remaining, household.owner_id, now) : remaining, null);
    if (isAssignee && isUnfinished(task)) unfinishedTaskCount += 1;
  }
  if (unfinishedTaskCount > 0) addReassignmentNotice(store, household, memberId, unfinishedTaskCount, now);
  if (store.get('delivery_receipts', memberId)) store.remove('delivery_receipts', memberId);
}
