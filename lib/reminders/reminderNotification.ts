import { t } from 'i18next';

import type { Reminder } from '../../domain/reminders/planReminders';
import { formatDayAndTime } from '../format/dates';
import type { LocalNotification } from './notifications';

/** `ReminderScheduler` cancels any notification with this prefix that is not in its plan. */
export const REMINDER_ID_PREFIX = 'reminder/';

export function buildReminderNotification({ task, remindAt, dueAt }: Reminder, now: string): LocalNotification {
  // "Today" and "Tomorrow" must be true when the notification is read, not when it is scheduled.
  const readAt = remindAt > now ? remindAt : now;
  return {
    id: `${REMINDER_ID_PREFIX}${task.id}/${remindAt}`,
    title: task.title,
    body: dueAt === null ? t('reminders.snoozeEnded') : t('reminders.due', { when: formatDayAndTime(dueAt, readAt) }),
    at: remindAt,
  };
}
