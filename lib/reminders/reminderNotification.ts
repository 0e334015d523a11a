import { t } from 'i18next';

import type { Reminder } from '../../domain/reminders/planReminders';
import type { InboxNotice } from '../../domain/reminders/types';
import { pickLater } from '../../domain/time/timestamps';
import { formatDayAndTimeInSentence } from '../format/dates';
import type { LocalNotification } from './notifications';

/** `ReminderScheduler` cancels any notification with this prefix that is not in its plan. */
export const REMINDER_ID_PREFIX = 'reminder/';

export function buildReminderNotification({ task, remindAt, dueAt }: Reminder, now: string): LocalNotification {
  // "Today" and "Tomorrow" must be true when the notification is read, not when it is scheduled.
  const readAt = pickLater(remindAt, now);
  return {
    id: `${REMINDER_ID_PREFIX}${task.id}/${remindAt}`,
    title: task.title,
    body:
      dueAt === null
        ? t('reminders.snoozeEnded')
        : t('reminders.due', { when: formatDayAndTimeInSentence(dueAt, readAt) }),
    at: remindAt,
    occurrence: { taskId: task.id, dueAt },
  };
}

export function buildNoticeNotification({
  id,
  kind,
  task_count: count,
  created_at: at,
}: InboxNotice): LocalNotification {
  return {
    id: `${REMINDER_ID_PREFIX}notice/${id}`,
    title: t(`reminders.notices.${kind}.title`, { count }),
    body: t(`reminders.notices.${kind}.body`),
    at,
  };
}
