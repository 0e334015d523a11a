import { beforeAll, expect, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { buildTask } from '../support/ops';
import { loadReleaseApp } from './support/releaseApp';

const WAIT_OPTIONS = { timeout: 30_000 };

let app;

beforeAll(async () => {
  app = await loadReleaseApp();
});

async function listScheduledTriggers(title) {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.filter((request) => request.content.title === title).map((request) => request.trigger);
}

test('background sync schedules a reminder before any screen has mounted', async () => {
  const { owner, adult } = app.family;
  await adult.applyOps([
    buildTask(owner, { title: 'Book the dentist', due_at: '2099-01-05T12:00:00.000Z', remind_offset_min: 5 }),
  ]);
  const [[, runBackgroundTask]] = defineTask.mock.calls;
  await runBackgroundTask();

  expect(await listScheduledTriggers('Book the dentist')).toEqual([
    { type: 'date', date: new Date('2099-01-05T11:55:00.000Z'), channelId: 'reminders' },
  ]);
});

test('a repeating task saved in the mounted app reaches the server and is scheduled', async () => {
  render(<app.RootComponent />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Tasks' }, WAIT_OPTIONS));
  fireEvent.press(await screen.findByRole('button', { name: 'New task' }, WAIT_OPTIONS));
  fireEvent.changeText(await screen.findByLabelText('Title', {}, WAIT_OPTIONS), 'Water the plants');
  fireEvent.press(screen.getByRole('button', { name: 'Tomorrow' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Weekly' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () => {
    expect((await app.family.adult.readRows()).find('tasks', { title: 'Water the plants' })).toHaveLength(1);
    expect(await listScheduledTriggers('Water the plants')).toHaveLength(60);
  }, WAIT_OPTIONS);
});
