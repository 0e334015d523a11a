import { listCurrentReminders } from '../../domain/reminders/planReminders';
import type { TableSnapshot } from '../sync/tableSnapshot';
import type { PushGateway } from './pushGateway';
import { buildReminderNotification } from './reminderNotification';

/** Sends each reminder that an edit set to its task's assignee, and to nobody else. */
export async function sendNewReminders(
  gateway: PushGateway,
  before: TableSnapshot,
  after: TableSnapshot,
  now: string,
): Promise<void> {
  for (const task of after.getTable('tasks').values()) {
    const earlierTask = before.get('tasks', task.id);
    if (task === earlierTask || !after.get('members', task.assignee_id)?.push_enabled) continue;

    const knownReminders = earlierTask?.assignee_id === task.assignee_id ? listCurrentReminders(earlierTask) : [];
    for (const reminder of listCurrentReminders(task)) {
      if (knownReminders.some(({ remindAt }) => remindAt === reminder.remindAt)) continue;
      const { title, body, at } = buildReminderNotification(reminder, now);
      await gateway.send(task.assignee_id, title, body, at);
    }
  }
}
