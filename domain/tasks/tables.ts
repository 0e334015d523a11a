import type { RulesByTable } from '../sync/tableRules';
import { deleteCompletion, insertCompletion, listCompletionQueries, updateCompletion } from './completionOps';
import { getCompletionExpiry, getTaskExpiry } from './retention';
import { buildTaskUndoPayload, deleteTask, insertTask, listTaskQueries, updateTask } from './taskOps';
import type { Task, TaskCompletion } from './types';

export interface TaskTables {
  tasks: Task;
  task_completions: TaskCompletion;
}

export const taskRules: RulesByTable<TaskTables> = {
  tasks: {
    insert: insertTask,
    update: updateTask,
    delete: deleteTask,
    listPrefetchQueries: listTaskQueries,
    getExpiry: getTaskExpiry,
    assignVersion: (task, version) => ({ ...task, delivery_version: task.delivery_version ?? version }),
    buildUndoPayload: buildTaskUndoPayload,
  },
  task_completions: {
    insert: insertCompletion,
    update: updateCompletion,
    delete: deleteCompletion,
    listPrefetchQueries: listCompletionQueries,
    getExpiry: getCompletionExpiry,
  },
};
