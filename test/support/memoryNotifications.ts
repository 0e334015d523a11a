import type { Notifications } from '../../lib/reminders/notifications';

export class MemoryNotifications implements Notifications {
  permission = 'granted';
  readonly scheduled = new Map();
  readonly delivered = [];

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }

  async listScheduled() {
    return [...this.scheduled.values()];
  }

  async schedule(notification) {
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id) {
    this.scheduled.delete(id);
  }

  deliverUntil(now) {
    for (const notification of this.scheduled.values()) {
      if (notification.at > now) continue;
      this.scheduled.delete(notification.id);
      this.delivered.push(notification);
    }
  }
}
