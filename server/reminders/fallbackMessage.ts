import type { Household } from '../../domain/households/types';
import type { Reminder } from '../../domain/reminders/planReminders';
import type { MessageComposer } from '../auth/signInAddress';

/** The due time is written in the household's zone, because the server does not know the phone's. */
export function createFallbackComposer({ task, dueAt }: Reminder, household: Household): MessageComposer {
  const formatParams = { dueAt: { dateStyle: 'full', timeStyle: 'short', timeZone: household.time_zone } };
  return (t) => {
    const detail = dueAt
      ? t('reminders.message.due', { dueAt: new Date(dueAt), formatParams })
      : t('reminders.snoozeEnded');
    return {
      subject: t('reminders.message.subject', { title: task.title }),
      text: `${task.title}\n${detail}\n\n${t('reminders.message.explanation')}\n`,
      smsText: `${t('reminders.message.sms', { title: task.title })}\n${detail}`,
    };
  };
}
