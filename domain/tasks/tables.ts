import { millisecondsInWeek } from 'date-fns/constants';

import { getDeletedRowExpiry, UNDO_RETENTION_MS } from '../sync/row';
import { createIdQueries } from '../sync/rowStore';
import type { RulesByTable } from '../sync/tableRules';
import { addMs, pickLater } from '../time/timestamps';
import { deleteCompletion, insertCompletion, listCompletionQueries } from './completionOps';
import { buildTaskUndoPayload, deleteTask, insertTask, updateTask } from './taskOps';
import type { Task, TaskCompletion } from './types';

export interface TaskTables {
  tasks: Task;
  task_completions: TaskCompletion;
}

export const HISTORY_RETENTION_MS = 4 * millisecondsInWeek;

/** A completion that just lost `is_latest` stays a little longer, since Undo would give it back. */
function getCompletionExpiry(completion: TaskCompletion): string | null {
  if (completion.is_latest) return null;
  return pickLater(
    addMs(completion.completed_at, HISTORY_RETENTION_MS),
    addMs(completion.updated_at, UNDO_RETENTION_MS),
  );
}

export const taskRules: RulesByTable<TaskTables> = {
  tasks: {
    insert: insertTask,
    update: updateTask,
    delete: deleteTask,
    listPrefetchQueries: ({ payload }) => createIdQueries('members', [payload.assignee_id]),
    getExpiry: getDeletedRowExpiry,
    buildUndoPayload: buildTaskUndoPayload,
  },
  task_completions: {
    insert: insertCompletion,
    delete: deleteCompletion,
    listPrefetchQueries: listCompletionQueries,
    getExpiry: getCompletionExpiry,
  },
};
