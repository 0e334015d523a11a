import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAllScheduledNotificationsAsync, setNotificationCategoryAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { buildTask } from '../support/ops';
import { loadReleaseApp } from './support/releaseApp';

test('background sync words a reminder and its buttons in the stored language', async () => {
  const { owner, adult } = (await loadReleaseApp()).family;
  await AsyncStorage.setItem('preferences', JSON.stringify({ language: 'de', appearance: 'system' }));
  await adult.applyOps([buildTask(owner, { due_at: '2099-01-05T12:00:00.000Z', remind_offset_min: 0 })]);
  const [[, runBackgroundTask]] = defineTask.mock.calls;
  await runBackgroundTask();

  const [{ content }] = await getAllScheduledNotificationsAsync();
  const [, actions] = setNotificationCategoryAsync.mock.lastCall;
  expect(content.body).toMatch(/^Fällig: heute, /);
  expect(actions.map(({ buttonTitle }) => buttonTitle)).toEqual(['Erledigt', '1 Stunde später']);
});
