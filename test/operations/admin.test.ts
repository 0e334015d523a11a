import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished } from 'vitest';

import { runAdminQuery } from '../../dev/server/database';
import { PROJECT_DIRECTORY } from '../../dev/webBuild';
import { buildTask } from '../support/ops';
import { createPopulatedFamily, startServerWithFeed } from '../support/populatedHousehold';
import { createServerTest } from '../support/serverFixture';
import { TestPhone } from '../support/testPhone';

const test = createServerTest(startServerWithFeed);
const runProgram = promisify(execFile);

async function runAdmin(server, ...args) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM } = server.context.settings;
  const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, DATABASE_URL, SMTP_URL, MAIL_FROM } };
  return (await runProgram(process.execPath, ['--import', 'tsx', 'server/admin/main.ts', ...args], options)).stdout;
}

/** Backs up as docs/server.md says, and returns a function that restores the same way. */
async function backUpDatabase(server) {
  const { name, url } = server.database;
  const directory = await mkdtemp(path.join(tmpdir(), 'mudroom-dump-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'mudroom.dump');
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, url]);

  return () =>
    server.restart(async () => {
      await runAdminQuery(`drop database ${name} with (force)`);
      await runAdminQuery(`create database ${name}`);
      await runProgram('pg_restore', ['--single-transaction', '--no-owner', '--dbname', url, dumpPath]);
      await runAdmin(server, 'mark-restore');
    });
}

const listTitles = (rows) =>
  rows
    .find('tasks', {})
    .map(({ title }) => title)
    .sort();

test('after an older dump is restored, a phone reloads and its unsent edit arrives', async ({ server, family }) => {
  const { owner, adult } = family;
  await owner.applyOps([buildTask(owner, { title: 'In the dump' })]);
  const restoreDatabase = await backUpDatabase(server);
  await owner.applyOps([buildTask(owner, { title: 'After the dump' })]);
  const phone = await TestPhone.open(server, adult);
  await phone.commit(buildTask(adult, { title: 'Unsent' }));

  await restoreDatabase();
  // The version reaches the phone's cursor again, so only the new epoch can reveal the restore.
  await owner.applyOps([buildTask(owner, { title: 'After the restore' })]);
  await phone.sync();

  const expectedTitles = ['After the restore', 'In the dump', 'Unsent'];
  expect(listTitles(phone.rows)).toEqual(expectedTitles);
  expect(listTitles(await owner.readRows())).toEqual(expectedTitles);
});

test("a restored database still rebuilds a row's JSON after an UPDATE", async ({ server, family: { owner } }) => {
  const restoreDatabase = await backUpDatabase(server);
  await restoreDatabase();
  await server.context.pool.query("update households set name = 'Oak House' where id = $1", [owner.householdId]);

  expect((await owner.pull()).rows.households).toMatchObject([{ name: 'Oak House' }]);
});

test('mark-restore revokes pending invites and turns calendar sharing off', async ({ server }) => {
  const { owner } = await createPopulatedFamily(server);
  await runAdmin(server, 'mark-restore');
  const rows = await owner.readRows();

  expect(rows.find('invites', { status: 'pending' })).toEqual([]);
  expect(rows.find('calendar_sources', {})).toEqual([]);
  expect(rows.find('events', {})).toMatchObject([{ title: 'Family picnic' }]);
});

test("set-plan finds a household by a member's address", async ({ server, family: { adult } }) => {
  await runAdmin(server, 'set-plan', adult.email.toUpperCase(), 'premium', '2999-01-01');

  expect((await adult.pull()).rows.households).toMatchObject([
    { plan: 'premium', plan_expires_at: '2999-01-01T00:00:00.000Z' },
  ]);
});

test('send-test-mail delivers a message', async ({ server }) => {
  await runAdmin(server, 'send-test-mail', 'operator@example.com');

  expect(server.mailbox.listMessages('operator@example.com')).toMatchObject([{ subject: 'Mudroom test message' }]);
});

test.for([
  [['set-plan', 'unknown@example.com', 'premium'], 'No member of a household signs in as unknown@example.com'],
  [['set-plan', 'unknown@example.com', 'gold'], 'PLAN: must be free or premium'],
  [['mark-restore', '--dry-run'], 'Usage: npm run admin'],
])('%j fails and says why', async ([args, expectedMessage], { server }) => {
  await expect(runAdmin(server, ...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
