import { Mutex } from 'async-mutex';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { buildOccurrenceCompletionDraft, isOccurrenceOpen } from '../domain/reminders/occurrence';
import { isSnoozed } from '../domain/tasks/snooze';
import { addMs } from '../domain/time/timestamps';
import type { LocalNotification, NotificationResponse } from '../lib/reminders/notifications';
import { reportError } from '../lib/reportError';
import { useCommit } from './useCommit';
import { useTaskActions } from './useTaskActions';

/** Carries out Done and Snooze for the occurrence that rang, and passes a plain tap to `onOpen`. */
export function useNotificationResponses(onOpen: (notification: LocalNotification) => void): void {
  const { t } = useTranslation();
  const { notifications, createId } = useServices();
  const { client, memberId } = useHouseholdSession();
  const { snoozeTask } = useTaskActions();
  const commit = useCommit();
  const showToast = useShowToast();

  const handleResponse = useEffectEvent(async ({ action, notification }: NotificationResponse) => {
    const { occurrence } = notification;
    const task = occurrence && client.replica.rows.getValue().get('tasks', occurrence.taskId);
    const now = new Date().toISOString();
    if (action === 'open') {
      onOpen(notification);
    } else if (!task || !isOccurrenceOpen(task, occurrence.dueAt, memberId)) {
      showToast({ message: t('reminders.alreadyHandled') });
    } else if (action === 'done') {
      const draft = buildOccurrenceCompletionDraft(createId(), task, occurrence.dueAt);
      await commit([draft], t('tasks.toast.completed', { title: task.title }));
    } else if (!isSnoozed(task, now)) {
      await snoozeTask(task, addMs(now, millisecondsInHour));
    }
    // Android leaves a notification in the list after an action.
    await notifications.dismiss(notification.id);
  });

  useEffect(() => {
    // One at a time, so that a repeated response sees the effect of the first.
    const mutex = new Mutex();
    return notifications.subscribeToResponses((response) => {
      mutex.runExclusive(() => handleResponse(response)).catch(reportError);
    });
  }, [notifications]);
}
