import { beforeAll, expect, jest, test } from '@jest/globals';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import '../../i18n';
import { deviceNotifications } from '../../lib/device/notifications';

const REMINDER = {
  id: 'reminder/1',
  title: 'Bins',
  body: 'Your snooze is over.',
  at: '2099-01-05T12:00:00.000Z',
  occurrence: { taskId: 'task', dueAt: null },
};

let request;

beforeAll(async () => {
  await deviceNotifications.schedule(REMINDER);
  [request] = await ExpoNotifications.getAllScheduledNotificationsAsync();
});

test('a scheduled reminder reads back unchanged', async () => {
  expect(await deviceNotifications.listScheduled()).toEqual([REMINDER]);
});

test('a reminder offers Done and Snooze, and both open the app', () => {
  expect(ExpoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith(request.content.categoryIdentifier, [
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    { identifier: 'snooze', buttonTitle: 'Snooze 1 hour', options: { opensAppToForeground: true } },
  ]);
});

test('the response that launched the app is delivered and cleared', () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'done',
    notification: { request },
  });
  deviceNotifications.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'done', notification: REMINDER }]]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on the notification itself is the open action', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToResponses(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification: { request } });

  expect(listener.mock.calls).toEqual([[{ action: 'open', notification: REMINDER }]]);
});

if (Platform.OS === 'android') {
  test.each([
    ['getPermission', 'NONE', 'denied'],
    ['requestPermission', 'NONE', 'denied'],
    ['getPermission', 'LOW', 'granted'],
  ])('%s with channel importance %s returns %s', async (method, importance, expected) => {
    ExpoNotifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: ExpoNotifications.AndroidImportance[importance],
    });

    expect(await deviceNotifications[method]()).toBe(expected);
  });
}
