import { test as baseTest, expect } from 'vitest';

import { buildUpdate } from '../../test/support/ops';
import { buildItem, buildItemDelete, createMemoryList } from '../../test/support/shopping';
import { DEFAULT_AISLES, listAisles } from './aisleOrder';
import { groupByAisle } from './grouping';

const test = baseTest.extend({ list: ({}, provide) => provide(createMemoryList()) });
const RENAMED = { from: 'Asian', to: 'World foods' };

function saveAisles(list, aisles, renamed = undefined) {
  return list.apply(buildUpdate('aisle_orders', list.householdId, { aisles, renamed }));
}

function listShownAisles(list) {
  const aisles = listAisles(list.store.get('aisle_orders', list.householdId));
  return groupByAisle(list.listItems(), aisles, 'en').map(({ aisle }) => aisle);
}

function addTofuToCustomAisle(list) {
  const add = buildItem('tofu', null, { aisle: 'Asian' });
  saveAisles(list, ['Asian', ...DEFAULT_AISLES]);
  list.apply(add);
  return add;
}

test('default aisles that an order leaves out come last', ({ list }) => {
  list.applyAll(buildItem('milk'), buildItem('apples'), buildItem('bread'));
  saveAisles(list, ['Dairy']);

  expect(listShownAisles(list)).toEqual(['Dairy', 'Produce', 'Bakery']);
});

test('renaming an aisle moves its items', ({ list }) => {
  addTofuToCustomAisle(list);
  saveAisles(list, ['World foods'], RENAMED);

  expect(listShownAisles(list)).toEqual(['World foods']);
});

test('renaming an aisle moves the choices remembered for it', ({ list }) => {
  list.apply(buildItemDelete(addTofuToCustomAisle(list)));
  saveAisles(list, ['World foods'], RENAMED);

  expect(list.apply(buildItem('tofu')).row.aisle).toBe('World foods');
});

test('undoing a rename moves the items back', ({ list }) => {
  addTofuToCustomAisle(list);
  list.apply(saveAisles(list, ['World foods'], RENAMED).undoOp);

  expect(listShownAisles(list)).toEqual(['Asian']);
});

test('the items of a removed aisle show in their usual one', ({ list }) => {
  addTofuToCustomAisle(list);
  saveAisles(list, DEFAULT_AISLES);

  expect(listShownAisles(list)).toEqual(['Produce']);
});

test('an order that repeats an aisle is refused', ({ list }) => {
  expect(() => saveAisles(list, ['Dairy', ' dairy'])).toThrow('must not repeat an aisle');
});
