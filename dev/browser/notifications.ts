import { partition } from 'es-toolkit';

import type { LocalNotification, Notifications, PermissionStatus } from '../../lib/reminders/notifications';
import { createStoredState } from './storedState';
import { showSystemBanner } from './systemBanner';

const POLL_INTERVAL_MS = 500;

const permission = createStoredState<PermissionStatus>('notificationPermission', 'undetermined');
/** How the stand-in answers the system's permission prompt. */
const promptAnswer = createStoredState<PermissionStatus>('notificationPromptAnswer', 'granted');
const scheduled = createStoredState<LocalNotification[]>('scheduledNotifications', []);
const delivered = createStoredState<LocalNotification[]>('deliveredNotifications', []);

function deliverDueNotifications(): void {
  const [due, waiting] = partition(scheduled.read(), ({ at }) => Date.parse(at) <= Date.now());
  if (due.length === 0) return;
  scheduled.write(waiting);
  delivered.write([...delivered.read(), ...due]);
  for (const { title, body } of due) showSystemBanner('Notification', `🔔 ${title}`, body);
}

function listOtherScheduled(id: string): LocalNotification[] {
  return scheduled.read().filter((notification) => notification.id !== id);
}

export function createBrowserNotifications(): Notifications {
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
  return {
    getPermission: async () => permission.read(),
    async requestPermission() {
      if (permission.read() === 'undetermined') permission.write(promptAnswer.read());
      return permission.read();
    },
    listScheduled: async () => scheduled.read(),
    schedule: async (notification) => scheduled.write([...listOtherScheduled(notification.id), notification]),
    cancel: async (id) => scheduled.write(listOtherScheduled(id)),
  };
}
