import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildCompletion, buildDelete, buildTask } from '../../test/support/ops';
import { test } from '../../test/support/serverFixture';
import { changeHousehold } from './householdTransaction';

async function pullPages(user, since) {
  const page = await user.pull({ since });
  return page.more ? [page, ...(await pullPages(user, page.cursor))] : [page];
}

async function insertTasks(user, taskCount, fields) {
  const tasks = range(taskCount).map(() => buildTask(user, fields));
  await user.applyOps(tasks);
  return tasks.map(({ payload }) => payload.id);
}

test('rows that fill several pages by size each arrive once', async ({ family: { owner } }) => {
  const taskIds = [];
  // Three bytes for each character.
  while (taskIds.length < 90) taskIds.push(...(await insertTasks(owner, 30, { notes: '€'.repeat(10_000) })));
  const pages = await pullPages(owner);

  expect(pages).toHaveLength(3);
  expect(pages.flatMap(({ rows }) => rows.tasks.map(({ id }) => id)).sort()).toEqual(taskIds.sort());
});

test('removals that fill several pages each arrive once', async ({ server, family: { owner } }) => {
  const taskIds = await insertTasks(owner, 1001);
  const { cursor } = (await pullPages(owner)).at(-1);
  await changeHousehold(server.context, owner.householdId, (store) => {
    for (const id of taskIds) store.remove('tasks', id);
  });
  const pages = await pullPages(owner, cursor);

  expect(pages).toHaveLength(2);
  expect(pages.flatMap(({ removed }) => removed.tasks).sort()).toEqual(taskIds.sort());
});

test('a row that was erased and inserted again is not reported as removed', async ({ family: { owner } }) => {
  const { cursor } = await owner.pull();
  const task = buildTask(owner);
  const completion = buildCompletion(task.payload);
  const { id } = completion.payload;
  for (const op of [task, completion, buildDelete('task_completions', id), completion]) await owner.applyOps([op]);
  const { rows, removed } = await owner.pull({ since: cursor });

  expect(rows.task_completions).toMatchObject([{ id }]);
  expect(removed).toEqual({});
});
