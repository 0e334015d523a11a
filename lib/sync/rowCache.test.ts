import { millisecondsInDay } from 'date-fns/constants';
import { range, sum } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { addMs } from '../../domain/time/timestamps';
import { seedHousehold } from '../../test/support/largeHousehold/seedHousehold';
import { buildCompletion, buildDelete, buildUpdate } from '../../test/support/ops';
import { TestPhone } from '../../test/support/testPhone';
import { startTestServer } from '../../test/support/testServer';

// Android's AsyncStorage.
const MAX_ENTRY_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;
const HISTORY_WEEK_COUNT = 5 * 52;

let server, phone;

function listEntrySizes({ values }) {
  return [...values].map(([key, value]) => Buffer.byteLength(key + value));
}

/** Each week adds completions of repeats, finished one-off tasks and cleared items. Recent weeks are ten times as busy. */
async function seedHistory(owner, factory) {
  const now = server.clock.getNow();
  const repeats = (await owner.readRows()).find('tasks', {}).filter((task) => task.recurrence_rule);
  for (const weeksAgo of range(HISTORY_WEEK_COUNT).reverse()) {
    const time = addMs(now, -(weeksAgo * 7 + 3) * millisecondsInDay);
    const count = weeksAgo < 4 ? 50 : 5;
    const oneOffs = range(count).map(() => factory.buildTask({ recurrence_rule: null, is_maintenance: false }));
    const items = range(count).map(() => factory.buildItem());
    const ops = [
      ...repeats.slice(0, 10 * count).map(({ id }) => buildCompletion({ id, due_at: time })),
      ...oneOffs.flatMap((task) => [task, buildCompletion(task.payload)]),
      ...items.flatMap((item) => [item, buildDelete('shopping_items', item.payload.id)]),
    ];
    server.clock.set(time);
    await owner.applyOps(ops.map((op) => ({ ...op, created_at: time })));
  }
  server.clock.reset();
}

beforeAll(async () => {
  server = await startTestServer();
  const { owner, adult, child } = await server.createFamily();
  await seedHistory(owner, await seedHousehold([owner, adult, child], 10));
  phone = await TestPhone.open(server, owner);
}, 600_000);

afterAll(() => server.stop());

test("a 10x household with five years of history fits Android's limits", () => {
  const entrySizes = listEntrySizes(phone.storage);

  expect(phone.rows.getTable('events').size).toBe(5000);
  expect(Math.max(...entrySizes)).toBeLessThan(MAX_ENTRY_BYTES);
  expect(sum(entrySizes)).toBeLessThan(MAX_TOTAL_BYTES);
});

test('one tick rewrites under 1% of the cache', async () => {
  const [item] = phone.rows.find('shopping_items', { done: false }).filter((row) => !row.deleted_at);
  let writtenLength = 0;
  phone.storage.beforeWrite = (_key, value) => (writtenLength += value?.length ?? 0);
  await phone.commit(buildUpdate('shopping_items', item.id, { done: true }));
  await phone.sync();

  expect(writtenLength).toBeLessThan(sum(listEntrySizes(phone.storage)) / 100);
});

test('a reload is stored although two copies of the cache would not fit', async () => {
  const capacityBytes = 1.2 * sum(listEntrySizes(phone.storage));
  phone.storage.beforeWrite = (_key, value) => {
    if (value && sum(listEntrySizes(phone.storage)) + value.length > capacityBytes) throw new Error('Storage is full');
  };
  await server.context.pool.query('update change_logs set epoch = default');
  await phone.client.pull();
  const { cursor } = phone.client.replica;
  await phone.restart();

  expect(phone.client.replica.cursor).toBe(cursor);
  expect(phone.rows.getTable('events').size).toBe(5000);
});
