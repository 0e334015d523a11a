import { beforeEach, describe, expect, test, vi } from 'vitest';

import { TABLE_NAMES } from '../../domain/sync/tables';
import { wakeSnoozedTasks } from '../../domain/tasks/snooze';
import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { MemoryNotifications } from '../../test/support/memoryNotifications';
import { MemoryStorage } from '../../test/support/memoryStorage';
import { buildCompletion, buildDelete, buildSnooze, buildTask, buildUpdate } from '../../test/support/ops';
import { parseNewYorkTime } from '../../test/support/time';
import { TableSnapshot } from '../sync/tableSnapshot';
import { ReminderScheduler } from './reminderScheduler';
import { sendNewReminders } from './sendNewReminders';

let store, owner, adult, notifications, scheduler, now;

function getRows() {
  return new TableSnapshot().withWrites(
    TABLE_NAMES.flatMap((table) => store.find(table, {}).map((row) => ({ table, id: row.id, row }))),
  );
}

/** Moves the clock, lets the system deliver what is due, and reconciles. */
async function advanceTo(time) {
  now = parseNewYorkTime(time);
  notifications.deliverUntil(now);
  await scheduler.reconcile();
  notifications.deliverUntil(now);
}

async function listScheduledTimes() {
  await scheduler.reconcile();
  return (await notifications.listScheduled()).map((notification) => notification.at).sort();
}

function insertTask(fields = {}) {
  return owner.apply(buildTask(adult, { due_at: parseNewYorkTime('03-01 18:00'), remind_offset_min: 5, ...fields }))
    .row;
}

function createScheduler(getSnapshot) {
  return new ReminderScheduler({
    notifications,
    storage: new MemoryStorage(),
    keyPrefix: '',
    memberId: adult.memberId,
    getRows: getSnapshot,
    getNow: () => now,
  });
}

beforeEach(async () => {
  ({ store, owner, adult } = createMemoryHousehold());
  notifications = new MemoryNotifications();
  scheduler = createScheduler(getRows);
  await advanceTo('03-01 12:00');
});

test.each([
  [5, ['03-01 17:55']],
  [0, ['03-01 18:00']],
  [null, []],
])('an offset of %s schedules %j', async (offset, expectedTimes) => {
  insertTask({ remind_offset_min: offset });

  expect(await listScheduledTimes()).toEqual(expectedTimes.map(parseNewYorkTime));
});

test.each([
  ['the task is reassigned', (task) => buildUpdate('tasks', task.id, { assignee_id: owner.memberId })],
  ['the task is completed', (task) => buildCompletion(task)],
  ['the task is deleted', (task) => buildDelete('tasks', task.id)],
  ['push is turned off', () => buildUpdate('members', adult.memberId, { push_enabled: false })],
])('cancels the reminder when %s', async (_name, buildOp) => {
  const task = insertTask();
  expect(await listScheduledTimes()).toHaveLength(1);
  adult.apply(buildOp(task));

  expect(await listScheduledTimes()).toEqual([]);
});

test('updates the text when the task is renamed', async () => {
  const task = insertTask();
  await scheduler.reconcile();
  owner.apply(buildUpdate('tasks', task.id, { title: 'Recycling' }));
  await scheduler.reconcile();

  expect(await notifications.listScheduled()).toMatchObject([{ title: 'Recycling' }]);
});

test('schedules the nearest 60 occurrences across tasks', async () => {
  insertTask({ recurrence_rule: 'FREQ=DAILY' });
  insertTask({ recurrence_rule: 'FREQ=DAILY', remind_offset_min: 0 });
  const times = await listScheduledTimes();

  expect(times).toHaveLength(60);
  expect(times.at(-1)).toBe(parseNewYorkTime('03-30 18:00'));
});

test('a repeat that nobody ticks rings once for each occurrence', async () => {
  insertTask({ recurrence_rule: 'FREQ=DAILY' });
  for (const time of ['03-01 13:00', '03-02 13:00', '03-03 13:00', '03-03 14:00']) await advanceTo(time);

  expect(notifications.delivered.map(({ at }) => at)).toEqual(['03-01 17:55', '03-02 17:55'].map(parseNewYorkTime));
});

test('a reminder that is learned of late rings once', async () => {
  insertTask();
  await advanceTo('03-01 20:00');
  await advanceTo('03-01 21:00');

  expect(notifications.delivered).toHaveLength(1);
});

test('a reminder does not ring again when its completion is undone', async () => {
  const task = insertTask();
  await advanceTo('03-01 20:00');
  const { undoOp } = adult.apply(buildCompletion(task));
  await advanceTo('03-01 20:01');
  adult.apply(undoOp);
  await advanceTo('03-01 20:02');

  expect(notifications.delivered).toHaveLength(1);
});

test('a snooze rings once at its end, also when the server wakes the task', async () => {
  adult.apply(buildSnooze(insertTask(), parseNewYorkTime('03-01 19:00')));
  await advanceTo('03-01 18:30');
  wakeSnoozedTasks(store, parseNewYorkTime('03-01 19:00'));
  await advanceTo('03-01 19:01');

  expect(notifications.delivered).toMatchObject([{ at: parseNewYorkTime('03-01 19:00') }]);
});

test('closing cancels every reminder', async () => {
  insertTask();
  await scheduler.reconcile();
  await scheduler.close();

  expect(await listScheduledTimes()).toEqual([]);
});

test('an edit that sets a reminder is sent through the gateway to the assignee alone', async () => {
  const calls = [];
  const before = getRows();
  insertTask();
  await sendNewReminders({ send: async (...call) => calls.push(call) }, before, getRows(), now);

  expect(calls).toEqual([[adult.memberId, 'Take the bins out', expect.any(String), parseNewYorkTime('03-01 17:55')]]);
});

test.each([
  ['completed', (task) => buildCompletion(task), 0],
  ['snoozed', (task) => buildSnooze(task, parseNewYorkTime('03-01 21:00')), 0],
  ['handed over', (task) => buildUpdate('tasks', task.id, { assignee_id: owner.memberId }), 0],
  ['renamed', (task) => buildUpdate('tasks', task.id, { title: 'Recycling' }), 1],
])('a reminder that has rung follows its task being %s', async (_name, buildOp, expectedCount) => {
  const task = insertTask({ recurrence_rule: 'FREQ=DAILY' });
  await advanceTo('03-01 18:00');
  owner.apply(buildOp(task));
  await advanceTo('03-01 18:01');

  expect(await notifications.listPresented()).toHaveLength(expectedCount);
});

describe('reconcileIfStale', () => {
  let rows;

  function writeRow(table, row) {
    rows = rows.withWrites([{ table, id: row.id, row }]);
  }

  // The reminder is removed from the system, so it returns only if the scheduler runs again.
  beforeEach(async () => {
    insertTask();
    rows = getRows();
    scheduler = createScheduler(() => rows);
    await scheduler.reconcile();
    notifications.scheduled.clear();
  });

  test('does not run after a change to the shopping list', async () => {
    writeRow('shopping_items', { id: 'milk' });
    await scheduler.reconcileIfStale();

    expect(notifications.scheduled.size).toBe(0);
  });

  test('runs after a change to the tasks', async () => {
    writeRow('tasks', insertTask());
    await scheduler.reconcileIfStale();

    expect(notifications.scheduled.size).toBe(2);
  });

  test('runs in the next minute', async () => {
    now = parseNewYorkTime('03-01 12:01');
    await scheduler.reconcileIfStale();

    expect(notifications.scheduled.size).toBe(1);
  });

  test('runs after a run that failed', async () => {
    vi.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(scheduler.reconcile()).rejects.toThrow('Scheduling failed');
    await scheduler.reconcileIfStale();

    expect(notifications.scheduled.size).toBe(1);
  });
});
