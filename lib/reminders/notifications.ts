export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** When it rings. A time that has passed rings at once. */
  at: string;
  /** The task occurrence that it reminds of. Such a notification offers `REMINDER_ACTIONS`. */
  occurrence?: { taskId: string; dueAt: string | null };
}

export const REMINDER_ACTIONS = ['done', 'snooze'] as const;

export interface NotificationResponse {
  action: 'open' | (typeof REMINDER_ACTIONS)[number];
  notification: LocalNotification;
}

/** Local notifications on this phone. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listScheduled(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The notifications that have rung and are still in the system's list. */
  listPresented(): Promise<LocalNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Also reports the response that launched the app, possibly twice. Returns a function that unsubscribes. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
