import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { REMINDER_ACTIONS, type LocalNotification, type Notifications } from '../reminders/notifications';
import { toPermissionStatus } from './permission';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'taskReminder';
// iOS rounds a trigger down to the second, and both platforms drop one that is not in the future.
const MIN_TRIGGER_LEAD_MS = 2000;

// Without a handler, nothing is shown while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** The user can turn off the channel alone, and the permission then still reads as granted. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function createReminderCategory(): Promise<void> {
  const actions = REMINDER_ACTIONS.map((identifier) => ({
    identifier,
    buttonTitle: t(`reminders.actions.${identifier}`),
    // A killed app misses an action that does not open it.
    options: { opensAppToForeground: true },
  }));
  await ExpoNotifications.setNotificationCategoryAsync(CATEGORY_ID, actions);
}

function decodeRequest({ identifier, content }: ExpoNotifications.NotificationRequest): LocalNotification {
  const details = JSON.parse(String(content.data?.details ?? '{}')) as Partial<LocalNotification>;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', at: '', ...details };
}

function isGranted({ status, ios }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  const { PROVISIONAL, EPHEMERAL } = ExpoNotifications.IosAuthorizationStatus;
  return status === 'granted' || ios?.status === PROVISIONAL || ios?.status === EPHEMERAL;
}

function buildTrigger(at: string): ExpoNotifications.NotificationTriggerInput {
  const date = new Date(at);
  if (date.getTime() > Date.now() + MIN_TRIGGER_LEAD_MS) {
    return { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  // A trigger that names only a channel is immediate on both platforms.
  return { channelId: CHANNEL_ID };
}

export const deviceNotifications: Notifications = {
  async getPermission() {
    if (await isAndroidChannelBlocked()) return 'denied';
    const permission = await ExpoNotifications.getPermissionsAsync();
    return toPermissionStatus({ ...permission, granted: isGranted(permission) });
  },

  async requestPermission() {
    if (await isAndroidChannelBlocked()) return 'denied';
    // Android 13 shows no prompt until a channel exists.
    await createAndroidChannel();
    return isGranted(await ExpoNotifications.requestPermissionsAsync()) ? 'granted' : 'denied';
  },

  listScheduled: async () => (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(decodeRequest),

  async schedule({ id, title, body, at, occurrence }) {
    await createAndroidChannel();
    if (occurrence) await createReminderCategory();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        // iOS reports a date trigger back as an interval, so the time is kept here. JSON text keeps nulls out of `userInfo`.
        data: { details: JSON.stringify({ at, occurrence }) },
        ...(occurrence && { categoryIdentifier: CATEGORY_ID }),
      },
      trigger: buildTrigger(at),
    });
  },

  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  listPresented: async () =>
    (await ExpoNotifications.getPresentedNotificationsAsync()).map(({ request }) => decodeRequest(request)),

  dismiss: (id) => ExpoNotifications.dismissNotificationAsync(id),

  subscribeToResponses(listener) {
    function handleResponse({ actionIdentifier, notification }: ExpoNotifications.NotificationResponse) {
      ExpoNotifications.clearLastNotificationResponse();
      const action = REMINDER_ACTIONS.find((name) => name === actionIdentifier) ?? 'open';
      listener({ action, notification: decodeRequest(notification.request) });
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
