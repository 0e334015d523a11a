import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiUser } from '../../dev/server/apiUser';
import { createTemporaryDatabase, runAdminQuery } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { ApiClient } from '../../lib/api/apiClient';
import { buildTask } from '../support/ops';
import { startServerProcess } from '../support/serverProcess';

const SYNC_BURST_LIMIT = 40;

let database, mailbox, servers;

// Both start at the same moment on an empty database, so they also migrate it together.
beforeAll(async () => {
  [database, mailbox] = await Promise.all([createTemporaryDatabase(), startMailbox()]);
  const options = { databaseUrl: database.url, mailbox, environment: { SYNC_BURST_LIMIT: String(SYNC_BURST_LIMIT) } };
  servers = await Promise.all([startServerProcess(options), startServerProcess(options)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([mailbox.close(), database.drop()]);
});

/** One owner's session, with a client for each server. */
async function createOwnerClients() {
  const owner = await (await ApiUser.signIn(servers[0])).createHousehold('Maple House', 'Olive', 'UTC');
  const { token, email } = owner;
  return [owner, new ApiUser(new ApiClient({ baseUrl: servers[1].url, fetch, token }), token, email)];
}

/** Resolves once a server process holds the request: its last statement is then the version check. */
async function startHeldPull(user) {
  const query = { since: (await user.pull()).cursor, wait: '25' };
  const [{ now }] = (await runAdminQuery('select now()')).rows;
  const outcome = user.api.request('GET', '/sync', { query, timeoutMs: 20_000 }).catch((error) => error);
  const findVersionCheck = () =>
    runAdminQuery(
      "select from pg_stat_activity where datname = $1 and query_start > $2 and query like 'select version::float8%'",
      [database.name, now],
    );
  await expect.poll(findVersionCheck).toMatchObject({ rowCount: 1 });
  return { outcome };
}

test('a change sent to one server reaches a phone waiting on the other', async () => {
  const [first, second] = await createOwnerClients();
  const { outcome } = await startHeldPull(second);
  await first.applyOps([buildTask(first)]);

  expect(await outcome).toMatchObject({ rows: { tasks: [{ title: 'Take the bins out' }] } });
});

test('signing out on one server ends a request held by the other', async () => {
  const [first, second] = await createOwnerClients();
  const { outcome } = await startHeldPull(second);
  await first.api.request('POST', '/auth/sign-out');

  expect(await outcome).toMatchObject({ status: 401 });
});

test('the servers share the limit on sign-in codes', async () => {
  const clients = await createOwnerClients();
  const body = { email: `${randomUUID()}@example.com` };
  const attempts = await Promise.allSettled(
    range(14).map((index) => clients[index % 2].api.request('POST', '/auth/code', { body })),
  );

  expect(attempts.filter(({ reason }) => reason?.status === 429)).toHaveLength(4);
});

test('the servers share the burst limit, which neither reaches alone', async () => {
  const clients = await createOwnerClients();
  await Promise.allSettled(range(SYNC_BURST_LIMIT * 1.5).map((index) => clients[index % 2].sendOps([])));

  // With a block of two requests, a server that has not yet seen the excess learns of it by the second.
  await expect(Promise.all([clients[0].sendOps([]), clients[0].sendOps([])])).rejects.toMatchObject({ status: 429 });
});

test('on SIGTERM a server answers its held request and exits with code 0', async () => {
  const [, second] = await createOwnerClients();
  const { outcome } = await startHeldPull(second);
  await servers[1].stop('SIGTERM');

  expect(await outcome).toMatchObject({ rows: {}, reset: false });
  expect(servers[1].child.exitCode).toBe(0);
});
