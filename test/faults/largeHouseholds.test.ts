import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { buildTask, buildUpdate } from '../support/ops';
import { buildRecipe } from '../support/recipes';
import { MEGABYTE, test as cappedTest } from './support/cappedServer';

const RECIPE_COUNT = 1000;

const test = cappedTest.extend({
  /** The owner of 1,000 recipes with the longest possible steps. The curly quote makes V8 use two bytes a character. */
  cook: [
    async ({ cluster }, provide) => {
      const owner = await cluster.createOwner();
      const recipes = range(RECIPE_COUNT).map(() => buildRecipe({ steps: Array(10).fill('’'.padEnd(10_000, 's')) }));
      await owner.applyOps(recipes, 10);
      await provide({ owner, recipeIds: recipes.map(({ payload }) => payload.id) });
    },
    { scope: 'file' },
  ],
});

test('very large recipes sync in pages of under 2 MB', async ({ cook: { owner, recipeIds } }) => {
  const syncedIds = [];
  let page = { cursor: '', more: true };
  while (page.more) {
    page = await owner.pull({ since: page.cursor });
    syncedIds.push(...(page.rows.recipes ?? []).map(({ id }) => id));

    expect(JSON.stringify(page).length).toBeLessThan(2 * MEGABYTE);
  }
  expect(syncedIds.sort()).toEqual(recipeIds.toSorted());
});

test('very large recipes are exported within the heap limit', async ({ cook: { owner } }) => {
  const { tables } = await owner.api.request('GET', `/households/${owner.householdId}/export`, { timeoutMs: 60_000 });

  expect(tables.recipes.length).toBe(RECIPE_COUNT);
});

test('one request edits 500 very large recipes within the heap limit', async ({ cook: { owner, recipeIds } }) => {
  const ops = recipeIds.slice(0, 500).map((id) => completeOp(buildUpdate('recipes', id, { servings: 2 })));
  const { results } = await owner.api.request('POST', '/ops', { body: { ops }, timeoutMs: 60_000 });

  expect(results).toEqual(ops.map(({ id }) => ({ id, status: 200 })));
});

test("a costly batch does not stall another household's requests", async ({ cluster, owner }) => {
  const neighbor = await cluster.createOwner();
  await owner.applyOps(
    range(500).map(() => buildTask(owner, { due_at: '2027-03-01T12:00:00Z', recurrence_rule: 'FREQ=DAILY' })),
  );
  // Each change of time zone moves every repeating task.
  const ops = range(500).map((index) =>
    completeOp(buildUpdate('households', owner.householdId, { time_zone: index % 2 ? 'UTC' : 'Asia/Tokyo' })),
  );

  const startedAtMs = performance.now();
  let isRunning = true;
  const batch = owner.api
    .request('POST', '/ops', { body: { ops }, timeoutMs: 60_000 })
    .finally(() => (isRunning = false));
  let longestWaitMs = 0;
  while (isRunning) {
    const sentAtMs = performance.now();
    await neighbor.readAccount();
    longestWaitMs = Math.max(longestWaitMs, performance.now() - sentAtMs);
  }
  await batch;

  expect(longestWaitMs).toBeLessThan((performance.now() - startedAtMs) / 2);
});
