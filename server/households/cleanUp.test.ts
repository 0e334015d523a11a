import { expect } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { buildCompletion, buildDelete, buildInsert, buildTask, buildUpdate } from '../../test/support/ops';
import { test } from '../../test/support/serverFixture';
import { TestPhone } from '../../test/support/testPhone';
import { getTimeFromNow } from '../../test/support/time';
import { cleanUpHouseholds } from './cleanUp';

function cleanUpAfterDays({ context }, dayCount) {
  return cleanUpHouseholds({ ...context, getNow: () => getTimeFromNow(dayCount * 24 * 60) });
}

async function countRows({ context }, table, { householdId }) {
  return (await context.pool.query(`select from ${table} where household_id = $1`, [householdId])).rowCount;
}

test.for([
  [170, 1],
  [190, 0],
])(
  '%i days after its deletion, a task has %i rows',
  async ([dayCount, expectedCount], { server, family: { owner } }) => {
    const task = buildTask(owner);
    await owner.applyOps([task, buildDelete('tasks', task.payload.id)]);
    await cleanUpAfterDays(server, dayCount);

    expect(await countRows(server, 'tasks', owner)).toBe(expectedCount);
  },
);

test("a purged task's latest completion leaves phones too", async ({ server, family: { owner } }) => {
  const task = buildTask(owner);
  const completion = buildCompletion(task.payload);
  await owner.applyOps([task, completion, buildDelete('tasks', task.payload.id)]);
  const { cursor } = await owner.pull();
  await cleanUpAfterDays(server, 190);

  expect((await owner.pull({ since: cursor })).removed.task_completions).toEqual([completion.payload.id]);
});

test('a live task keeps all of its history', async ({ server, family: { owner } }) => {
  const task = buildTask(owner, { due_at: getTimeFromNow(60), recurrence_rule: 'FREQ=DAILY' });
  const olderCompletion = buildCompletion(task.payload, { occurrence_due_at: getTimeFromNow(-600) });
  await owner.applyOps([task, olderCompletion, buildCompletion(task.payload)]);
  await cleanUpAfterDays(server, 3650);

  expect(await countRows(server, 'task_completions', owner)).toBe(2);
});

test('a finished one-off task and its completion are never erased', async ({ server, family: { owner } }) => {
  const task = buildTask(owner);
  await owner.applyOps([task, buildCompletion(task.payload)]);
  await cleanUpAfterDays(server, 3650);

  expect(await countRows(server, 'task_completions', owner)).toBe(1);
});

test('a merged add stays usable while its item is on the list', async ({ server, family: { owner } }) => {
  const adds = [buildInsert('shopping_items', { name: 'Milk' }), buildInsert('shopping_items', { name: 'milk' })];
  await owner.applyOps(adds);
  await cleanUpAfterDays(server, 190);
  await owner.applyOps(adds.map(({ payload }) => buildUpdate('shopping_items', payload.id, { done: true })));

  expect((await owner.readRows()).find('shopping_items', { done: true })).toHaveLength(1);
});

test('long-expired invites are erased', async ({ server, family: { owner } }) => {
  await cleanUpAfterDays(server, 190);

  expect(await countRows(server, 'invites', owner)).toBe(0);
});

test('an op that is repeated after its row was purged does not bring it back', async ({
  server,
  family: { owner },
}) => {
  const insert = completeOp(buildTask(owner));
  await owner.applyOps([insert, buildDelete('tasks', insert.payload.id)]);
  await cleanUpAfterDays(server, 3650);
  await owner.applyOps([insert]);

  expect(await countRows(server, 'tasks', owner)).toBe(0);
});

test('a phone that missed a pruned removal reloads and keeps its queue', async ({ server, family }) => {
  const phone = await TestPhone.open(server, family.adult);
  await phone.commit(buildTask(family.adult));
  await family.owner.api.request('DELETE', `/members/${family.child.memberId}`);
  await cleanUpAfterDays(server, 190);
  expect(await family.adult.pull({ since: phone.client.replica.cursor })).toMatchObject({ reset: true });
  await phone.client.pull();
  await phone.sync();

  expect(phone.rows.get('members', family.child.memberId)).toBeUndefined();
  expect(await countRows(server, 'tasks', family.owner)).toBe(1);
});
