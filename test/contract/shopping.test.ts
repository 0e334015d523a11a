import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { DEFAULT_AISLES } from '../../domain/shopping/aisleOrder';
import { buildItemDeletion } from '../../domain/shopping/itemUndo';
import { buildInsert, buildUpdate } from '../support/ops';
import { test as serverTest } from '../support/serverFixture';
import { buildItem, buildItemUpdate, buildTick, describeList, listLiveItems } from '../support/shopping';
import { TestPhone } from '../support/testPhone';
import { getTimeFromNow } from '../support/time';

const MINUTES_IN_DAY = 24 * 60;

const test = serverTest.extend({
  phoneA: async ({ server, family }, provide) => provide(await TestPhone.open(server, family.owner)),
  phoneB: async ({ server, family }, provide) => provide(await TestPhone.open(server, family.adult)),
});

/** Syncs in the given order, and returns each phone's list once all have every change. */
async function syncPhones(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
  return phones.map((phone) => describeList(phone.rows));
}

describe('through the API', () => {
  test("a child's add with only a name gives a row with every field", async ({ family: { child } }) => {
    await child.applyOps([buildItem('Milk')]);

    expect((await child.pull()).rows.shopping_items).toMatchObject([
      {
        household_id: child.householdId,
        name: 'Milk',
        quantity: null,
        aisle: 'Dairy',
        done: false,
        recipe_id: null,
        added_by: child.memberId,
        updated_at: expect.any(String),
        deleted_at: null,
      },
    ]);
  });

  test('a new household has the default aisle order', async ({ family: { owner } }) => {
    expect((await owner.pull()).rows.aisle_orders).toMatchObject([{ id: owner.householdId, aisles: DEFAULT_AISLES }]);
  });

  test('a child cannot change the aisle order', async ({ family: { child } }) => {
    const results = await child.sendOps([buildUpdate('aisle_orders', child.householdId, { aisles: ['Dairy'] })]);

    expect(results).toMatchObject([{ status: 403 }]);
  });

  test('a blank or over-long name is refused, and the next op applies', async ({ family: { owner } }) => {
    const results = await owner.sendOps([buildItem(' '), buildItem('x'.repeat(81)), buildItem('\ufdfa'.repeat(80))]);

    expect(results.map(({ status }) => status)).toEqual([422, 422, 200]);
  });

  test("another household's recipe is refused", async ({ server, family: { owner } }) => {
    const recipe = buildInsert('recipes', { title: 'Soup' });
    await (await server.createFamily()).owner.applyOps([recipe]);

    expect(await owner.sendOps([buildItem('leeks', null, { recipe_id: recipe.payload.id })])).toMatchObject([
      { status: 403 },
    ]);
  });

  test('an add from a recipe that does not exist applies without it', async ({ family: { owner } }) => {
    await owner.applyOps([buildItem('leeks', null, { recipe_id: randomUUID() })]);

    expect(listLiveItems(await owner.readRows())).toMatchObject([{ name: 'leeks', recipe_id: null }]);
  });

  test('simultaneous adds of one name make one item', async ({ family: { owner, adult } }) => {
    await Promise.all(range(30).map((index) => (index % 2 ? owner : adult).applyOps([buildItem('eggs', '1')])));

    expect(describeList(await owner.readRows())).toEqual(['eggs 30']);
  });

  test('after many purchases of a name, an add changes three rows and a tick one', async ({ family: { owner } }) => {
    async function countChangedRows(op) {
      const { cursor } = await owner.pull();
      await owner.applyOps([op]);
      const { rows } = await owner.pull({ since: cursor });
      return rows.shopping_items.length + (rows.shopping_names?.length ?? 0);
    }
    await owner.applyOps(range(50).map(() => buildItem('milk', null, { done: true })));
    const add = buildItem('milk');

    expect([await countChangedRows(add), await countChangedRows(buildTick(add))]).toEqual([3, 1]);
  });

  test('a first sync leaves out old ticked items and names that are no longer used', async ({ server, family }) => {
    const { owner } = family;
    const createdAt = getTimeFromNow(-200 * MINUTES_IN_DAY);
    const adds = [buildItem('milk'), buildItem('milk'), buildItem('saffron')];
    await owner.applyOps(adds.flatMap((add) => [add, buildTick(add)]).map((op) => ({ ...op, created_at: createdAt })));
    const { rows } = await TestPhone.open(server, owner);

    expect(rows.find('shopping_items', {})).toEqual([]);
    expect(rows.find('shopping_names', {})).toMatchObject([{ name: 'milk', add_count: 2 }]);
  });
});

describe('between phones', () => {
  test.for([0, 1])('offline adds merge, and a tick on add %d reaches the item', async (index, { phoneA, phoneB }) => {
    const adds = [buildItem('Lemons', '2'), buildItem(' lemons', '3')];
    await phoneA.commit(adds[0]);
    await phoneB.commit(adds[1]);
    await syncPhones(phoneB, phoneA);
    await phoneA.commit(buildTick(adds[index]));

    expect(await syncPhones(phoneA, phoneB)).toEqual([['lemons 5 (done)'], ['lemons 5 (done)']]);
  });

  test("a tick and Clear done made offline leave another phone's later add open", async ({
    server,
    phoneA,
    phoneB,
  }) => {
    const add = buildItem('milk');
    await phoneB.commit(add);
    await syncPhones(phoneB, phoneA);
    await phoneB.commit(buildTick(add));
    await phoneB.commit(...listLiveItems(phoneB.rows).map(buildItemDeletion));
    server.clock.set(getTimeFromNow(1));
    await phoneA.commit(buildItem('milk'));

    expect(await syncPhones(phoneA, phoneB)).toEqual([['milk'], ['milk']]);
  });

  test('an item made of adds from days ago can be deleted and restored offline', async ({ server, family }) => {
    await family.owner.applyOps([buildItem('eggs', '2'), buildItem('eggs', '3')]);
    server.clock.set(getTimeFromNow(3 * MINUTES_IN_DAY));
    const phone = await TestPhone.open(server, family.owner);
    const { undoDrafts } = await phone.commit(...listLiveItems(phone.rows).map(buildItemDeletion));
    expect(describeList(phone.rows)).toEqual([]);
    await phone.commit(...undoDrafts);

    expect([describeList(phone.rows), ...(await syncPhones(phone))]).toEqual([['eggs 5'], ['eggs 5']]);
  });

  test("an untick undone offline leaves another phone's item open", async ({ server, phoneA, phoneB }) => {
    const add = buildItem('milk', '1');
    await phoneB.commit(add, buildTick(add));
    await syncPhones(phoneB, phoneA);
    await phoneA.commit(buildItem('milk', '2'));
    server.clock.set(getTimeFromNow(1));
    const { undoDrafts } = await phoneB.commit(buildItemUpdate(add, { done: false }));
    await phoneB.commit(...undoDrafts);

    expect((await syncPhones(phoneA, phoneB))[1]).toEqual(['milk 1 (done)', 'milk 2']);
  });

  test('an aisle choice outlives Clear done on another phone, offline', async ({ phoneA, phoneB }) => {
    const add = buildItem('Tofu');
    await phoneA.commit(add, buildItemUpdate(add, { aisle: 'Dairy' }), buildTick(add));
    await phoneA.commit(...listLiveItems(phoneA.rows).map(buildItemDeletion));
    await syncPhones(phoneA, phoneB);
    await phoneB.commit(buildItem('tofu'));

    expect(listLiveItems(phoneB.rows)).toMatchObject([{ aisle: 'Dairy' }]);
  });

  test('a tick stays when the reply to an older pull arrives', async ({ phoneA, family }) => {
    const add = buildItem('rice');
    await phoneA.commit(add);
    await phoneA.sync();
    await family.adult.applyOps([buildItemUpdate(add, { quantity: '2' })]);
    phoneA.fetch = async (url, init) => {
      const response = await phoneA.workingFetch(url, init);
      await phoneA.commit(buildTick(add));
      return response;
    };
    await phoneA.client.pull();

    expect(describeList(phoneA.rows)).toEqual(['rice 2 (done)']);
    expect(phoneA.pendingCount).toBe(1);
  });

  test('adds whose reply is lost count once when they are sent again', async ({ phoneA }) => {
    await phoneA.commit(...range(3).map(() => buildItem('eggs', '2')));
    phoneA.fetch = (url, init) => phoneA.workingFetch(url, init).then(() => Promise.reject(new Error('Reply lost')));
    await expect(phoneA.client.flush()).rejects.toThrow('unreachable');
    phoneA.fetch = phoneA.workingFetch;

    expect(await syncPhones(phoneA)).toEqual([['eggs 6']]);
  });

  test('a quantity set on a phone whose clock is an hour slow beats the one that it saw', async ({
    phoneA,
    phoneB,
  }) => {
    const add = buildItem('eggs');
    phoneB.clockErrorMs = -3_600_000;
    await phoneA.commit(add, buildItemUpdate(add, { quantity: '6' }));
    await syncPhones(phoneA, phoneB);
    await phoneB.commit(buildItemUpdate(add, { quantity: '12' }));

    expect(await syncPhones(phoneB, phoneA)).toEqual([['eggs 12'], ['eggs 12']]);
  });
});
