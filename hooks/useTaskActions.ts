import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import type { TaskFields } from '../domain/tasks/schemas';
import type { Task } from '../domain/tasks/types';
import { playSuccessHaptic, playTapHaptic } from '../lib/device/haptics';
import { formatDayAndTime } from '../lib/format/dates';
import { useCommit } from './useCommit';

/** Each action resolves true once it is stored, and offers Undo. */
export function useTaskActions() {
  const commit = useCommit();
  const { createId } = useServices();
  const { rows } = useHouseholdSession().client.replica;
  const { t } = useTranslation();

  return useMemo(
    () => ({
      createTask(fields: TaskFields) {
        return commit(
          [{ table: 'tasks', op: 'insert', payload: { ...fields, id: createId() } }],
          t('tasks.toast.added'),
        );
      },

      editTask({ id }: Task, changes: Partial<TaskFields>) {
        if (Object.keys(changes).length === 0) return Promise.resolve(true);
        return commit([{ table: 'tasks', op: 'update', payload: { ...changes, id } }], t('tasks.toast.saved'));
      },

      deleteTask({ id }: Task) {
        return commit([{ table: 'tasks', op: 'delete', payload: { id } }], t('tasks.toast.deleted'));
      },

      completeTask(task: Task) {
        playSuccessHaptic();
        const payload = { id: createId(), task_id: task.id, occurrence_due_at: task.due_at };
        return commit(
          [{ table: 'task_completions', op: 'insert', payload }],
          t('tasks.toast.completed', { title: task.title }),
        );
      },

      reopenTask(task: Task) {
        const completions = rows.getValue().find('task_completions', { task_id: task.id });
        const drafts = completions
          .filter((completion) => completion.occurrence_due_at === task.due_at)
          .map(({ id }) => ({ table: 'task_completions', op: 'delete', payload: { id } }) as const);
        return commit(drafts, t('tasks.toast.reopened'));
      },

      /** A null `until` ends the snooze. */
      snoozeTask(task: Task, until: string | null) {
        playTapHaptic();
        const payload = {
          id: task.id,
          status: until ? 'snoozed' : 'open',
          snoozed_until: until,
          occurrence_due_at: task.due_at,
        };
        const message = until
          ? t('tasks.snoozedUntil', { when: formatDayAndTime(until, new Date()) })
          : t('tasks.toast.reopened');
        return commit([{ table: 'tasks', op: 'update', payload }], message);
      },
    }),
    [commit, createId, rows, t],
  );
}
