import type { Notifications } from '../../lib/reminders/notifications';

export class MemoryNotifications implements Notifications {
  permission = 'granted';
  readonly scheduled = new Map();
  readonly presented = new Map();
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

  async listPresented() {
    return [...this.presented.values()];
  }

  async dismiss(id) {
    this.presented.delete(id);
  }

  subscribeToResponses() {
    return () => {};
  }

  deliverUntil(now) {
    for (const notification of this.scheduled.values()) {
      if (notification.at > now) continue;
      this.scheduled.delete(notification.id);
      this.presented.set(notification.id, notification);
      this.delivered.push(notification);
    }
  }
}
