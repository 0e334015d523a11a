import { getDeliveryVersion } from '../reminders/delivery';
import type { RowStore } from '../sync/rowStore';
import type { Task } from './types';

/** Stores `task` with the fields that follow from what changed. `actorId` is null when no member made the change. */
export function saveTask(store: RowStore, task: Task, actorId: string | null): void {
  const previous = store.get('tasks', task.id);
  const assigned =
    previous?.assignee_id === task.assignee_id
      ? task
      : { ...task, assigned_by: actorId === task.assignee_id ? null : actorId };
  store.put('tasks', { ...assigned, delivery_version: getDeliveryVersion(previous, assigned) });
}
