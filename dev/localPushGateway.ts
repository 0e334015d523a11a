import type { Notifications } from '../lib/reminders/notifications';
import type { PushGateway } from '../lib/reminders/pushGateway';
import { REMINDER_ID_PREFIX } from '../lib/reminders/reminderNotification';

/** Delivers through this device's local notifications, and so only to the member who is signed in here. */
export function createLocalPushGateway(notifications: Notifications): PushGateway {
  let registeredMemberId: string | undefined;
  return {
    async register(memberId) {
      registeredMemberId = memberId;
    },

    async send(memberId, title, body, at) {
      // ReminderScheduler rings late reminders itself.
      if (memberId !== registeredMemberId || Date.parse(at) <= Date.now()) return;
      if ((await notifications.getPermission()) !== 'granted') return;
      const scheduled = await notifications.listScheduled();
      if (scheduled.some((notification) => notification.title === title && notification.at === at)) return;
      // With this prefix, ReminderScheduler replaces the notification on its next run.
      await notifications.schedule({ id: `${REMINDER_ID_PREFIX}push/${at}/${title}`, title, body, at });
    },
  };
}
