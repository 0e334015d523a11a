import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { Notifications } from '../reminders/notifications';

const CHANNEL_ID = 'reminders';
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
    const permission = await ExpoNotifications.getPermissionsAsync();
    if (isGranted(permission)) return 'granted';
    // Android 13 reports "denied" before the first prompt, so only `canAskAgain` tells the two apart.
    return permission.canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createAndroidChannel();
    return isGranted(await ExpoNotifications.requestPermissionsAsync()) ? 'granted' : 'denied';
  },

  async listScheduled() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      at: String(content.data?.at),
    }));
  },

  async schedule({ id, title, body, at }) {
    await createAndroidChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reports a date trigger back as an interval, so the time is kept in `data`.
      content: { title, body, sound: true, data: { at } },
      trigger: buildTrigger(at),
    });
  },

  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
};
