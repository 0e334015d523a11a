import { once } from 'node:events';
import { createServer } from 'node:net';

import { noop } from 'es-toolkit';
import { test as baseTest, expect, onTestFinished } from 'vitest';

import { ApiUser } from '../../dev/server/apiUser';
import { createTemporaryDatabase } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { buildTask, buildUpdate } from '../../test/support/ops';
import { startServerProcess } from '../../test/support/serverProcess';
import { getTimeFromNow, TIME_ZONE } from '../../test/support/time';

const TITLES = ['Bins', 'Dishes', 'Laundry', 'Plants', 'Post', 'Recycling'];

const test = baseTest.extend({
  /** A database in which a release server planned a reminder for each of TITLES, and was then killed. */
  cluster: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    const reminders = [];
    const mailbox = await startMailbox(
      ({ to, subject }) => subject.startsWith('Reminder') && reminders.push([to, subject]),
    );
    const servers = [];
    const stopServers = (signal) => Promise.all(servers.map((server) => server.stop(signal)));
    async function startServer(environment) {
      servers.push(await startServerProcess({ databaseUrl: database.url, mailbox, environment }));
    }

    await startServer();
    const owner = await (await ApiUser.signIn(servers[0])).createHousehold('Maple House', 'Olive', TIME_ZONE);
    const adult = await (await ApiUser.signIn(servers[0])).joinHousehold(owner, 'adult', 'Adam');
    for (const user of [owner, adult])
      await user.applyOps([buildUpdate('members', user.memberId, { reminder_fallback: true })]);
    await owner.applyOps(
      TITLES.map((title) => buildTask(adult, { title, due_at: getTimeFromNow(0.2), remind_offset_min: 0 })),
    );
    await stopServers('SIGKILL');

    await provide({ startServer, stopServers, reminders, assignee: adult });
    await stopServers('SIGKILL');
    await Promise.all([mailbox.close(), database.drop()]);
  },
});

async function expectTwoServersToSendEachOnce({ startServer, stopServers, reminders, assignee }) {
  await Promise.all([startServer(), startServer()]);
  await expect.poll(() => reminders.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(TITLES.length);
  // A graceful stop waits for running jobs, so a second copy would have arrived by then.
  await stopServers('SIGTERM');

  expect(reminders.sort()).toEqual(TITLES.map((title) => [assignee.email, `Reminder: ${title}`]));
}

test('two release servers send each reminder once, after the one that planned it was killed', async ({ cluster }) => {
  await expectTwoServersToSendEachOnce(cluster);
}, 180_000);

test('two release servers send each reminder once, after one was killed while sending', async ({ cluster }) => {
  const silentMailServer = createServer((socket) => socket.on('error', noop));
  await once(silentMailServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void silentMailServer.close());
  await Promise.all([
    cluster.startServer({ SMTP_URL: `smtp://127.0.0.1:${silentMailServer.address().port}` }),
    once(silentMailServer, 'connection'),
  ]);
  await cluster.stopServers('SIGKILL');

  await expectTwoServersToSendEachOnce(cluster);
}, 180_000);
