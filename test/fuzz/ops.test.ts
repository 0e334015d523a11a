import { omit, range, sortBy } from 'es-toolkit';
import { expect } from 'vitest';

import { listEntries } from '../../domain/calendars/entries';
import { getSyncWindow } from '../../domain/calendars/timeWindow';
import { encodeBarcode } from '../../domain/cards/encodeBarcode';
import { listIndexesOnList } from '../../domain/recipes/ingredients';
import { getSiteName } from '../../domain/recipes/links';
import { planReminders } from '../../domain/reminders/planReminders';
import { applyOp } from '../../domain/sync/applyOp';
import { MemoryStore } from '../../domain/sync/memoryStore';
import { applyBatchEntry, decodeOpBatch } from '../../domain/sync/opBatch';
import { OverlayStore } from '../../domain/sync/overlayStore';
import { TABLE_NAMES } from '../../domain/sync/tables';
import { createMemoryHousehold } from '../support/memoryHousehold';
import { buildTask, buildUpdate } from '../support/ops';
import { test } from '../support/serverFixture';
import { runFuzzCases } from './support/fuzzRun';
import { mutateJson } from './support/mutate';
import { createOpGenerator } from './support/opGenerator';

const NOW = '2027-03-13T12:00:00.000Z';
const OP_STATUSES = [200, 402, 403, 404, 409, 422];
const ROLE_WEIGHTS = { owner: 2, adult: 2, child: 1 };

function listRowIds(store) {
  return TABLE_NAMES.flatMap((table) => store.find(table, {}).map(({ id }) => id));
}

function decodeOps(ops) {
  return decodeOpBatch(JSON.parse(JSON.stringify({ ops }))).entries;
}

/** Half of the ops are mutated. Each is applied to `store`, so that the next can refer to its rows. */
function generateBatch(random, store, memberId, otherIds = []) {
  const generateOp = createOpGenerator(random, store, NOW);
  const ids = [...listRowIds(store), ...otherIds];
  return range(random.pickInteger(1, 60)).map(() => {
    let op = generateOp();
    ids.push(op.id, op.payload.id);
    while (random.pickBoolean(0.45)) op = { ...op, payload: mutateJson(random, op.payload, ids) };
    if (random.pickBoolean(0.15)) op = mutateJson(random, op, ids);
    applyBatchEntry(store, decodeOps([op])[0], new Map(), { memberId, now: NOW });
    return op;
  });
}

/** Every row of the household, including those that `/sync` withholds. */
async function loadStore({ context: { pool } }, { householdId }) {
  const store = new MemoryStore();
  for (const table of TABLE_NAMES) {
    const query = `select build_sync_json(${table})::json from ${table} where household_id = $1 order by sync_version`;
    for (const row of (await pool.query(query, [householdId])).rows) store.put(table, row.build_sync_json);
  }
  return store;
}

/** Leaves out `delivery_version`, which only the server assigns. */
function listComparableRows(store) {
  return TABLE_NAMES.flatMap((table) =>
    sortBy(store.find(table, {}), ['id']).map((row) => omit(row, ['delivery_version'])),
  );
}

/** Sends random batches as random members of a new family. Some ops hold ids of a second household. */
async function sendRandomBatches(server, random) {
  server.clock.set(NOW);
  await server.context.pool.query('delete from rate_limits');
  const family = await server.createFamily();
  const stranger = await (await server.signIn()).createHousehold('Oak House', 'Stan', 'UTC');
  await stranger.applyOps([buildTask(stranger)]);
  const strangerStore = await loadStore(server, stranger);
  const expectedStore = await loadStore(server, family.owner);
  const appliedOpIds = new Set();
  const batches = [];

  while (batches.length < 25) {
    const user = family[random.pickWeighted(ROLE_WEIGHTS)];
    const ops = generateBatch(random, new OverlayStore(expectedStore), user.memberId, listRowIds(strangerStore));
    const { results } = await user.api.request('POST', '/ops', { body: { ops } });
    for (const [index, op] of decodeOps(ops).entries()) {
      if (results[index].status !== 200 || appliedOpIds.has(op.id)) continue;
      applyOp(expectedStore, op, { memberId: user.memberId, now: NOW });
      appliedOpIds.add(op.id);
    }
    batches.push({ user, ops, results });
  }
  return { family, stranger, strangerStore, expectedStore, batches };
}

test('every mutated op gets a documented status', ({ server }) =>
  runFuzzCases(3, async (random) => {
    const { batches } = await sendRandomBatches(server, random);
    const statuses = batches.flatMap(({ results }) => results.map(({ status }) => status));

    expect(statuses.filter((status) => !OP_STATUSES.includes(status))).toEqual([]);
    expect(statuses.filter((status) => status === 200).length).toBeGreaterThan(statuses.length / 10);
  }));

test('the database holds exactly what the rules make of the accepted ops', ({ server }) =>
  runFuzzCases(1, async (random) => {
    const { family, expectedStore } = await sendRandomBatches(server, random);

    expect(listComparableRows(await loadStore(server, family.owner))).toEqual(listComparableRows(expectedStore));
  }));

test('mutated ops that are sent again get the same results and change nothing', ({ server }) =>
  runFuzzCases(1, async (random) => {
    const { family, batches } = await sendRandomBatches(server, random);
    const storeBefore = await loadStore(server, family.owner);

    for (const { user, ops, results } of batches) {
      expect(await user.api.request('POST', '/ops', { body: { ops } })).toEqual({ results });
    }
    expect(await loadStore(server, family.owner)).toEqual(storeBefore);
  }));

test('no mutated op changes another household', ({ server }) =>
  runFuzzCases(1, async (random) => {
    const { stranger, strangerStore } = await sendRandomBatches(server, random);

    expect(listComparableRows(await loadStore(server, stranger))).toEqual(listComparableRows(strangerStore));
  }));

test('a phone can plan and draw whatever the rules accept', () =>
  runFuzzCases(15, (random) => {
    const { store, householdId, owner } = createMemoryHousehold();
    range(10).forEach(() => generateBatch(random, store, owner.memberId));
    const listRows = (table) => store.find(table, {});
    const timeZone = store.get('households', householdId).time_zone;

    expect(() => {
      for (const { id } of listRows('members')) planReminders(listRows('tasks'), id, timeZone, NOW);
      listEntries(listRows('events'), getSyncWindow(NOW), timeZone);
      listRows('loyalty_cards').forEach(encodeBarcode);
      for (const recipe of listRows('recipes')) {
        listIndexesOnList(recipe.ingredients, listRows('shopping_items'));
        if (recipe.source_url) getSiteName(recipe.source_url);
      }
    }).not.toThrow();
  }));

test("fields under __proto__ do not get past a child's field check", async ({ family: { owner, child } }) => {
  const task = buildTask(child);
  await owner.applyOps([task]);
  await child.sendOps([buildUpdate('tasks', task.payload.id, JSON.parse('{"__proto__": {"title": "Play"}}'))]);

  expect((await owner.pull()).rows.tasks).toMatchObject([{ title: task.payload.title }]);
});
