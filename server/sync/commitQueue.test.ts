import { randomUUID } from 'node:crypto';

import { isEqual } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { buildCompletion, buildDelete, buildInsert, buildTask, buildUpdate } from '../../test/support/ops';
import { test as serverTest } from '../../test/support/serverFixture';
import { hashToken } from '../auth/sessions';
import { runInTransaction } from '../database/pool';
import { CommitQueue } from './commitQueue';
import { lockHousehold } from './householdTransaction';

// Ops that a test submits together reach the queue in one turn of the event loop, and so share statements.
const test = serverTest.extend({
  owners: async ({ server, family }, provide) => provide([family.owner, (await server.createFamily()).owner]),
  submitOp: async ({ server }, provide) => {
    const queue = new CommitQueue(server.context);
    await provide(async ({ householdId, token }, op) => {
      const [, results] = await Promise.all([
        // The first household in an idle queue shares nothing, so an empty submission takes that position.
        queue.submit(randomUUID(), { tokenHash: '', entries: [] }),
        queue.submit(householdId, { tokenHash: hashToken(token), entries: [completeOp(op)] }),
      ]);
      return results?.[0].status;
    });
  },
});

const buildMilk = () => buildInsert('shopping_items', { name: 'Milk', quantity: '2' });

test("two households' ops share one read and one write", async ({ server, owners, submitOp }) => {
  const query = vi.spyOn(server.context.pool, 'query');
  onTestFinished(() => query.mockRestore());
  await Promise.all(owners.map((owner) => submitOp(owner, buildMilk())));
  const householdIds = owners.map(({ householdId }) => householdId);

  expect(query.mock.calls.filter(([, values]) => isEqual(values?.[0], householdIds))).toHaveLength(2);
});

test("an add merges only with its own household's item", async ({ owners, submitOp }) => {
  await Promise.all(owners.map((owner) => submitOp(owner, buildMilk())));
  await Promise.all(owners.map((owner) => submitOp(owner, buildMilk())));

  for (const owner of owners) {
    expect((await owner.readRows()).find('shopping_items', { match_key: 'milk' })).toMatchObject([{ quantity: '4' }]);
  }
});

test('a row that was loaded for one household is refused to the other', async ({ owners, submitOp }) => {
  const task = buildTask(owners[0]);
  await submitOp(owners[0], task);
  const rename = buildUpdate('tasks', task.payload.id, { title: 'Renamed' });

  expect(await Promise.all(owners.map((owner) => submitOp(owner, rename)))).toEqual([200, 403]);
});

test('a session is not accepted for the other household', async ({ owners: [first, second], submitOp }) => {
  const impostor = { householdId: second.householdId, token: first.token };

  expect(await Promise.all([submitOp(first, buildMilk()), submitOp(impostor, buildMilk())])).toEqual([200, undefined]);
});

test("an op id in one household's ledger does not suppress the other's op", async ({ owners, submitOp }) => {
  const id = randomUUID();
  await submitOp(owners[0], { ...buildMilk(), id });
  await Promise.all(owners.map((owner) => submitOp(owner, { ...buildMilk(), id })));

  for (const owner of owners) expect((await owner.pull()).rows.shopping_items).toMatchObject([{ quantity: '2' }]);
});

test('each household is told of its own removal only', async ({ owners, submitOp }) => {
  const households = [];
  for (const owner of owners) {
    const task = buildTask(owner);
    const completion = buildCompletion(task.payload);
    await owner.applyOps([task, completion]);
    households.push({ owner, id: completion.payload.id, cursor: (await owner.pull()).cursor });
  }
  await Promise.all(households.map(({ owner, id }) => submitOp(owner, buildDelete('task_completions', id))));

  for (const { owner, id, cursor } of households) {
    expect((await owner.pull({ since: cursor })).removed).toEqual({ task_completions: [id] });
  }
});

test('a locked household waits alone, and its op is then applied once', async ({
  server,
  owners: [locked, free],
  submitOp,
}) => {
  let lockedCommit;
  await runInTransaction(server.context.pool, async (database) => {
    await lockHousehold(database, locked.householdId);
    lockedCommit = submitOp(locked, buildMilk());
    expect(await submitOp(free, buildMilk())).toBe(200);
  });

  expect(await lockedCommit).toBe(200);
  expect((await locked.pull()).rows.shopping_items).toMatchObject([{ quantity: '2' }]);
});

test("a locked household does not delay another's repeated op", async ({
  server,
  owners: [locked, free],
  submitOp,
}) => {
  const op = completeOp(buildMilk());
  await submitOp(free, op);
  let lockedCommit;
  const status = await runInTransaction(server.context.pool, async (database) => {
    await lockHousehold(database, locked.householdId);
    lockedCommit = submitOp(locked, buildMilk());
    return submitOp(free, op);
  });
  await lockedCommit;

  expect(status).toBe(200);
});

test('an op that waits while its household is deleted leaves no ledger entry', async ({
  server,
  family: { owner },
  submitOp,
}) => {
  const { pool } = server.context;
  const listWaiters = () =>
    pool.query("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'");
  let commit;
  await runInTransaction(pool, async (database) => {
    await database.query('delete from households where id = $1', [owner.householdId]);
    commit = submitOp(owner, buildDelete('tasks', randomUUID()));
    await expect.poll(listWaiters).toMatchObject({ rowCount: 1 });
  });
  await commit;

  expect((await pool.query('select from op_ledger where household_id = $1', [owner.householdId])).rowCount).toBe(0);
});

test("a row that PostgreSQL rejects fails only its own household's op", async ({
  server,
  owners: [first, second],
  submitOp,
}) => {
  const { pool } = server.context;
  await pool.query("alter table tasks add constraint rejected_title check (title <> 'Rejected')");
  onTestFinished(() => pool.query('alter table tasks drop constraint rejected_title'));
  const commits = [submitOp(first, buildTask(first, { title: 'Rejected' })), submitOp(second, buildTask(second))];

  expect(await Promise.allSettled(commits)).toMatchObject([{ status: 'rejected' }, { value: 200 }]);
});
