import { expect, onTestFinished, test } from 'vitest';

import { ApiUser } from '../../dev/server/apiUser';
import { createTemporaryDatabase } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { buildTask, buildUpdate } from '../../test/support/ops';
import { startServerProcess } from '../../test/support/serverProcess';
import { getTimeFromNow, TIME_ZONE } from '../../test/support/time';

const TITLES = ['Bins', 'Dishes', 'Laundry', 'Plants', 'Post', 'Recycling'];

test('two release servers send each reminder once, after the one that planned it was killed', async () => {
  const database = await createTemporaryDatabase();
  const reminders = [];
  const mailbox = await startMailbox(
    ({ to, subject }) => subject.startsWith('Reminder') && reminders.push([to, subject]),
  );
  const startServer = () => startServerProcess({ databaseUrl: database.url, mailbox });
  const servers = [await startServer()];
  const stopServers = (signal) => Promise.all(servers.map((server) => server.stop(signal)));
  onTestFinished(async () => {
    await stopServers('SIGKILL');
    await Promise.all([mailbox.close(), database.drop()]);
  });

  const owner = await (await ApiUser.signIn(servers[0])).createHousehold('Maple House', 'Olive', TIME_ZONE);
  const adult = await (await ApiUser.signIn(servers[0])).joinHousehold(owner, 'adult', 'Adam');
  for (const user of [owner, adult])
    await user.applyOps([buildUpdate('members', user.memberId, { reminder_fallback: true })]);
  await owner.applyOps(
    TITLES.map((title) => buildTask(adult, { title, due_at: getTimeFromNow(0.2), remind_offset_min: 0 })),
  );
  await stopServers('SIGKILL');
  servers.push(...(await Promise.all([startServer(), startServer()])));
  await expect.poll(() => reminders.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(TITLES.length);
  // A graceful stop waits for running jobs, so a second copy would have arrived by then.
  await stopServers('SIGTERM');

  expect(reminders.sort()).toEqual(TITLES.map((title) => [adult.email, `Reminder: ${title}`]));
}, 180_000);
