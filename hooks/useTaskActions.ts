import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import type { Member } from '../domain/households/types';
import type { OpDraft } from '../domain/sync/protocol';
import { requireRow } from '../domain/sync/rowStore';
import { findOccurrenceCompletion } from '../domain/tasks/completionOps';
import { buildCompletionDraft, buildSkipDraft, buildSnoozeDraft } from '../domain/tasks/drafts';
import { findNextDueAt } from '../domain/tasks/schedule';
import type { CompletionDetails, TaskFields } from '../domain/tasks/schemas';
import type { Task, TaskCompletion } from '../domain/tasks/types';
import { addMs } from '../domain/time/timestamps';
import { playTapHaptic } from '../lib/device/haptics';
import { formatDayAndTimeInSentence } from '../lib/format/dates';
import { useCommit } from './useCommit';

/** Each action resolves true once it is stored, and offers Undo. */
export function useTaskActions() {
  const commit = useCommit();
  const { createId } = useServices();
  const { client, householdId, memberId } = useHouseholdSession();
  const { rows } = client.replica;
  const { t } = useTranslation();

  return useMemo(() => {
    /** A child with no account cannot tick on a phone of their own, so any tick of their task counts for them. */
    function getDefaultCredit(assigneeId: string): CompletionDetails {
      return rows.getValue().get('members', assigneeId)?.user_id === null ? { completed_by: assigneeId } : {};
    }

    /** Its occurrence is never the current one, so it is history alone and leaves the schedule as it is. */
    function buildHistoryDraft(
      task: Pick<Task, 'id' | 'assignee_id' | 'due_at'>,
      completedAt: string,
      note?: string,
    ): OpDraft {
      const details = { ...getDefaultCredit(task.assignee_id), completed_at: completedAt, note };
      const occurrenceDueAt = completedAt === task.due_at ? addMs(completedAt, -1) : completedAt;
      return buildCompletionDraft(createId(), { id: task.id, due_at: occurrenceDueAt }, details);
    }

    function updateTask({ id }: Task, changes: Partial<TaskFields>, message: string) {
      return commit([{ table: 'tasks', op: 'update', payload: { ...changes, id } }], message);
    }

    function deleteCompletion({ id }: TaskCompletion, message: string) {
      return commit([{ table: 'task_completions', op: 'delete', payload: { id } }], message);
    }

    function describeNewTask({ assignee_id: assigneeId }: TaskFields): string {
      const assignee = assigneeId === memberId ? undefined : rows.getValue().get('members', assigneeId);
      return assignee ? t('tasks.toast.addedFor', { name: assignee.display_name }) : t('tasks.toast.added');
    }

    function describeCompletion({ title, ...task }: Task, completedAt = new Date().toISOString()): string {
      const { time_zone: timeZone } = requireRow(rows.getValue(), 'households', householdId);
      const nextDueAt = findNextDueAt(task, completedAt, timeZone);
      return nextDueAt
        ? t('tasks.toast.completedRepeat', { title, when: formatDayAndTimeInSentence(nextDueAt, new Date()) })
        : t('tasks.toast.completed', { title });
    }

    return {
      createTask(fields: TaskFields, lastDoneAt: string | null) {
        const payload = { ...fields, id: createId() };
        const history = lastDoneAt ? [buildHistoryDraft(payload, lastDoneAt)] : [];
        return commit([{ table: 'tasks', op: 'insert', payload }, ...history], describeNewTask(fields));
      },

      editTask: (task: Task, changes: Partial<TaskFields>) => updateTask(task, changes, t('tasks.toast.saved')),

      handOverTask: (task: Task, member: Member) =>
        updateTask(task, { assignee_id: member.id }, t('tasks.toast.handedOver', { name: member.display_name })),

      deleteTask: ({ id }: Task) =>
        commit([{ table: 'tasks', op: 'delete', payload: { id } }], t('tasks.toast.deleted')),

      completeTask(task: Task, details?: CompletionDetails) {
        const draft = buildCompletionDraft(createId(), task, { ...getDefaultCredit(task.assignee_id), ...details });
        return commit([draft], describeCompletion(task, details?.completed_at));
      },

      reopenTask(task: Task, occurrenceDueAt = task.due_at) {
        const completion = findOccurrenceCompletion(rows.getValue(), task.id, occurrenceDueAt);
        return completion ? deleteCompletion(completion, t('tasks.toast.reopened')) : Promise.resolve(false);
      },

      skipTask: (task: Task) => commit([buildSkipDraft(task)], t('tasks.toast.skipped', { title: task.title })),

      /** A null `until` ends the snooze. */
      snoozeTask(task: Task, until: string | null) {
        playTapHaptic();
        const message = until
          ? t('tasks.snoozedUntil', { when: formatDayAndTimeInSentence(until, new Date()) })
          : t('tasks.toast.reopened');
        return commit([buildSnoozeDraft(task, until)], message);
      },

      addHistoryEntry: (task: Task, completedAt: string, note: string) =>
        commit([buildHistoryDraft(task, completedAt, note)], t('maintenance.entry.added')),

      editHistoryNote({ id, task_id, occurrence_due_at }: TaskCompletion, note: string) {
        const payload = { id, task_id, occurrence_due_at, note };
        return commit([{ table: 'task_completions', op: 'update', payload }], t('maintenance.entry.saved'));
      },

      deleteHistoryEntry: (completion: TaskCompletion) => deleteCompletion(completion, t('maintenance.entry.deleted')),
    };
  }, [commit, createId, householdId, memberId, rows, t]);
}
