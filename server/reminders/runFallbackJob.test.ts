import { expect, vi } from 'vitest';

import { buildCompletion, buildDelete, buildSnooze, buildTask, buildUpdate } from '../../test/support/ops';
import { test } from '../../test/support/serverFixture';
import { getTimeFromNow } from '../../test/support/time';
import { runFallbackJob } from './runFallbackJob';

const DUE_AT = '2099-01-05T23:00:00.000Z';
const JOBS_OF_TASK = "graphile_worker.jobs where key like '%' || $1 || '%'";

const buildSettings = (user, changes) => buildUpdate('members', user.memberId, changes);
const enableFallback = (user) => user.applyOps([buildSettings(user, { reminder_fallback: true })]);

async function insertTask(assigner, assignee, fields = {}) {
  const task = buildTask(assignee, { due_at: DUE_AT, remind_offset_min: 5, ...fields });
  await assigner.applyOps([task]);
  return task.payload;
}

/** Makes the task's waiting jobs due, and waits until each has succeeded or failed. */
async function runJobs({ context: { pool } }, task) {
  const { rows } = await pool.query(
    `select id from graphile_worker.reschedule_jobs(array(select id from ${JOBS_OF_TASK}), run_at := now(), attempts := 0)`,
    [task.id],
  );
  const listUnfinished = () =>
    pool.query('select from graphile_worker.jobs where id = any($1) and (attempts = 0 or locked_at is not null)', [
      rows.map(({ id }) => id),
    ]);
  await vi.waitUntil(async () => (await listUnfinished()).rowCount === 0, { timeout: 20_000 });
}

function listReminders(server, user) {
  return server.mailbox.listMessages(user.email).filter(({ subject }) => subject.startsWith('Reminder'));
}

function switchToPhone({ context: { pool } }, user, phone) {
  return pool.query('update users set email = null, phone = $1 where email = $2', [phone, user.email]);
}

function runBeforeNextMail({ context: { mailer } }, action) {
  const send = vi.spyOn(mailer, 'send').mockImplementation(async (message) => {
    send.mockRestore();
    await action();
    await mailer.send(message);
  });
}

test.concurrent('mails the assignee alone, with the due time at home', async ({ server, family: { owner, adult } }) => {
  await Promise.all([owner, adult].map(enableFallback));
  await runJobs(server, await insertTask(owner, adult));

  expect([...listReminders(server, owner), ...listReminders(server, adult)]).toEqual([
    {
      to: adult.email,
      subject: 'Reminder: Take the bins out',
      text: expect.stringMatching(/January 5, 2099.*6:00\sPM/),
    },
  ]);
});

test.concurrent('plans no job for a member who did not ask', async ({ server, family: { owner, adult } }) => {
  const task = await insertTask(owner, adult);

  expect((await server.context.pool.query(`select from ${JOBS_OF_TASK}`, [task.id])).rowCount).toBe(0);
});

test.concurrent.for([
  ['the task is done', (task) => buildCompletion(task)],
  ['the task is deleted', (task) => buildDelete('tasks', task.id)],
  ['the task is reassigned', (task, { owner }) => buildUpdate('tasks', task.id, { assignee_id: owner.memberId })],
  ['the reminder is removed', (task) => buildUpdate('tasks', task.id, { remind_offset_min: null })],
  ['push is off', (_task, { adult }) => buildSettings(adult, { push_enabled: false })],
  ['the fallback is off', (_task, { adult }) => buildSettings(adult, { reminder_fallback: false })],
])('sends nothing once %s', async ([, buildOp], { server, family }) => {
  const { owner, adult } = family;
  await enableFallback(adult);
  const task = await insertTask(owner, adult);
  await adult.applyOps([buildOp(task, family)]);
  await runJobs(server, task);

  expect([...listReminders(server, owner), ...listReminders(server, adult)]).toEqual([]);
});

test.concurrent(
  "sends nothing for one's own task once that phone has synced",
  async ({ server, family: { adult } }) => {
    await enableFallback(adult);
    const task = await insertTask(adult, adult);
    await adult.confirmSync();
    await runJobs(server, task);

    expect(listReminders(server, adult)).toEqual([]);
  },
);

test.concurrent(
  'sends when the phone that had the task has signed out',
  async ({ server, family: { owner, adult } }) => {
    await enableFallback(adult);
    const task = await insertTask(owner, adult);
    await adult.confirmSync();
    await adult.api.request('POST', '/auth/sign-out');
    await runJobs(server, task);

    expect(listReminders(server, adult)).toHaveLength(1);
  },
);

test.concurrent('covers existing tasks when it is turned on later', async ({ server, family: { owner, adult } }) => {
  const task = await insertTask(owner, adult);
  await enableFallback(adult);
  await runJobs(server, task);

  expect(listReminders(server, adult)).toHaveLength(1);
});

test.concurrent('sends for each occurrence of an unticked repeat', async ({ server, family: { owner, adult } }) => {
  await enableFallback(adult);
  const task = await insertTask(owner, adult, { recurrence_rule: 'FREQ=DAILY' });
  await runJobs(server, task);
  await runJobs(server, task);

  expect(listReminders(server, adult).map(({ text }) => /January \d+/.exec(text)[0])).toEqual([
    'January 5',
    'January 6',
  ]);
});

test.concurrent('sends at the end of a snooze that the phone missed', async ({ server, family: { owner, adult } }) => {
  await enableFallback(adult);
  const task = await insertTask(owner, adult, { due_at: null });
  await adult.confirmSync();
  await owner.applyOps([buildSnooze(task, DUE_AT)]);
  await runJobs(server, task);

  expect(listReminders(server, adult)).toMatchObject([{ text: expect.stringContaining('Your snooze is over') }]);
});

test.concurrent('does not repeat a reminder when a delete is undone', async ({ server, family: { owner, adult } }) => {
  await enableFallback(adult);
  const task = await insertTask(owner, adult, { due_at: getTimeFromNow(1) });
  await runJobs(server, task);
  await owner.applyOps([buildDelete('tasks', task.id), buildUpdate('tasks', task.id, { deleted_at: null })], 1);
  await runJobs(server, task);

  expect(listReminders(server, adult)).toHaveLength(1);
});

test('sends on the retry after the mail server fails', async ({ server, family: { owner, adult } }) => {
  await enableFallback(adult);
  const task = await insertTask(owner, adult);
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  await runJobs(server, task);
  await runJobs(server, task);

  expect(send).toHaveBeenCalledTimes(2);
  expect(listReminders(server, adult)).toHaveLength(1);
});

test('a second job waits for a send in progress', async ({ server, family: { owner, adult } }) => {
  const { pool } = server.context;
  await enableFallback(adult);
  const task = await insertTask(owner, adult, { remind_offset_min: 0 });
  const payload = { household_id: adult.householdId, task_id: task.id, remind_at: DUE_AT };
  let secondJob;
  runBeforeNextMail(server, async () => {
    secondJob = runFallbackJob(server.context, payload);
    const query = "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
    await vi.waitUntil(async () => (await pool.query(query)).rowCount > 0, { timeout: 10_000 });
  });
  await runFallbackJob(server.context, payload);
  await secondJob;

  expect(listReminders(server, adult)).toHaveLength(1);
});

test('a task can be edited while its reminder is being sent', async ({ server, family: { owner, adult } }) => {
  await enableFallback(adult);
  const task = await insertTask(owner, adult);
  runBeforeNextMail(server, () => owner.applyOps([buildUpdate('tasks', task.id, { title: 'Edited' })]));
  await runJobs(server, task);

  expect((await owner.readRows()).get('tasks', task.id).title).toBe('Edited');
});

test('a failed SMS does not count against the daily limit', async ({ server, family: { owner, adult } }) => {
  const phone = '+12015550124';
  await switchToPhone(server, adult, phone);
  await enableFallback(adult);
  const task = await insertTask(owner, adult, { remind_offset_min: 0 });
  const payload = { household_id: adult.householdId, task_id: task.id, remind_at: DUE_AT };
  const send = vi.spyOn(server.context.smsSender, 'send').mockRejectedValue(new Error('Gateway down'));
  for (let attemptCount = 0; attemptCount < 20; attemptCount += 1) {
    await expect(runFallbackJob(server.context, payload)).rejects.toThrow('Gateway down');
  }
  send.mockRestore();
  await runFallbackJob(server.context, payload);

  expect(server.mailbox.listMessages(phone)).toHaveLength(1);
});

test('texts a member who signs in by phone, at most 20 times a day', async ({ server, family: { owner, adult } }) => {
  const phone = '+12015550123';
  await switchToPhone(server, adult, phone);
  await enableFallback(adult);
  const tasks = await Promise.all(Array.from({ length: 21 }, () => insertTask(owner, adult)));
  await Promise.all(tasks.map((task) => runJobs(server, task)));

  expect(server.mailbox.listMessages(phone).map(({ text }) => text)).toEqual(
    Array(20).fill(expect.stringContaining('Mudroom reminder: Take the bins out')),
  );
});
