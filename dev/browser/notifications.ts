import { partition } from 'es-toolkit';

import type { LocalNotification, NotificationResponse, Notifications } from '../../lib/reminders/notifications';
import { createNotificationTray } from './notificationTray';
import { createBrowserPermission } from './permission';
import { createStoredState } from './storedState';
import { hideSystemBanner, showSystemBanner } from './systemBanner';

const POLL_INTERVAL_MS = 500;

const scheduled = createStoredState<LocalNotification[]>('scheduledNotifications', []);
const presented = createStoredState<LocalNotification[]>('presentedNotifications', []);
/** Every notification that has rung, dismissed ones included. */
const delivered = createStoredState<LocalNotification[]>('deliveredNotifications', []);
/** A response that no listener has taken yet, as when it launched the app. */
const lastResponse = createStoredState<NotificationResponse | null>('lastNotificationResponse', null);

function omitNotification(notifications: LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createBrowserNotifications(): Notifications {
  let responseListener: ((response: NotificationResponse) => void) | undefined;
  const renderTray = createNotificationTray(emitResponse);

  function emitResponse(response: NotificationResponse): void {
    hideSystemBanner();
    lastResponse.write(responseListener ? null : response);
    responseListener?.(response);
  }

  function setPresented(notifications: LocalNotification[]): void {
    presented.write(notifications);
    renderTray(notifications);
  }

  function deliverDueNotifications(): void {
    const [due, waiting] = partition(scheduled.read(), ({ at }) => Date.parse(at) <= Date.now());
    if (due.length === 0) return;
    scheduled.write(waiting);
    delivered.write([...delivered.read(), ...due]);
    for (const notification of due) {
      setPresented([...omitNotification(presented.read(), notification.id), notification]);
      showSystemBanner('Notification', `🔔 ${notification.title}`, notification.body);
    }
  }

  renderTray(presented.read());
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
  return {
    ...createBrowserPermission('notification'),
    listScheduled: async () => scheduled.read(),
    schedule: async (notification) =>
      scheduled.write([...omitNotification(scheduled.read(), notification.id), notification]),
    cancel: async (id) => scheduled.write(omitNotification(scheduled.read(), id)),
    listPresented: async () => presented.read(),
    dismiss: async (id) => setPresented(omitNotification(presented.read(), id)),
    subscribeToResponses(listener) {
      responseListener = listener;
      const response = lastResponse.read();
      if (response) emitResponse(response);
      return () => {
        responseListener = undefined;
      };
    },
  };
}
