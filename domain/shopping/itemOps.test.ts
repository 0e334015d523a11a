import { range } from 'es-toolkit';
import { test as baseTest, describe, expect } from 'vitest';

import { buildItem, buildItemDelete, buildItemUpdate, buildTick, createMemoryList } from '../../test/support/shopping';
import { MAX_SEPARATE_ADD_COUNT } from './itemLog';
import { MAX_MATCHABLE_ITEM_COUNT } from './itemMerging';
import { buildItemDeletion } from './itemUndo';

const test = baseTest.extend({ list: ({}, provide) => provide(createMemoryList()) });
const [first, second] = [buildItem('Lemons', '2'), buildItem(' lemon', '3')];

describe('an add that meets an open item', () => {
  test('merges into it, and its id is no live row', ({ list }) => {
    list.applyAll(first, second);

    expect(list.listItems()).toMatchObject([{ id: first.payload.id, name: 'Lemons', quantity: '5' }]);
  });

  test('merges into its German plural', ({ list }) => {
    list.applyAll(buildItem('Zwiebeln', '3'), buildItem('Zwiebel', '1'));

    expect(list.describe()).toEqual(['zwiebeln 4']);
  });

  test('passes an update on to it', ({ list }) => {
    list.applyAll(first, second, buildTick(second));

    expect(list.describe()).toEqual(['lemons 5 (done)']);
  });

  test('takes back only its own amount when deleted, however often', ({ list }) => {
    list.applyAll(first, second, buildItemDelete(second), buildItemDelete(second));

    expect(list.describe()).toEqual(['lemons 2']);
  });

  test('gives its amount again when undeleted', ({ list }) => {
    list.applyAll(first, second, buildItemDelete(second), buildItemUpdate(second, { deleted_at: null }));

    expect(list.describe()).toEqual(['lemons 5']);
  });

  test('goes with the item when that is deleted', ({ list }) => {
    list.applyAll(first, second, buildItemDelete(first));

    expect(list.describe()).toEqual([]);
  });

  test('stays when the first add is undone', ({ list }) => {
    const { undoOp } = list.apply(first);
    list.applyAll(second, undoOp);

    expect(list.describe()).toEqual(['lemons 3']);
  });

  test('is refused if the total would be too long, and the item keeps its quantity', ({ list }) => {
    list.apply(buildItem('salt', 'a'.repeat(300)));

    expect(() => list.apply(buildItem('salt', 'b'.repeat(300)))).toThrow('would exceed 500 characters');
    expect(list.listItems()).toMatchObject([{ quantity: 'a'.repeat(300) }]);
  });
});

test('a ticked item absorbs no later add, even on an equal stamp', ({ list }) => {
  for (const op of [first, buildTick(first), second]) list.apply(op, 1);

  expect(list.describe()).toEqual(['lemon 3', 'lemons 2 (done)']);
});

describe.for(['the change', 'the add'])('when %s arrives first', (firstArrival) => {
  const add = buildItem('Lemons', '3');

  function applyInArrivalOrder(list, changes, addMinute) {
    list.apply(first, 1);
    if (firstArrival === 'the add') list.apply(add, addMinute);
    for (const change of changes) list.apply(change, 5);
    if (firstArrival !== 'the add') list.apply(add, addMinute);
  }

  const deletionInApp = { ...buildItemDelete(first), payload: { id: first.payload.id, add_ids: [first.payload.id] } };

  test.for([
    ['a tick', [buildTick(first)], ['lemons 2 (done)', 'lemons 3']],
    ['a delete', [buildItemDelete(first)], ['lemons 3']],
    ['a tick and Clear done', [buildTick(first), deletionInApp], ['lemons 3']],
    ['a quantity edit', [buildItemUpdate(first, { quantity: '10' })], ['lemons 13']],
    ['an edit and a delete', [buildItemUpdate(first, { quantity: '10' }), deletionInApp], ['lemons 3']],
    ['a rename', [buildItemUpdate(first, { name: 'Limes' })], ['lemons 3', 'limes 2']],
  ])('%s leaves a later add open', ([, changes, expected], { list }) => {
    applyInArrivalOrder(list, changes, 9);

    expect(list.describe()).toEqual(expected);
  });

  test.for([
    ['a tick', [buildTick(first)], ['lemons 5 (done)']],
    ['a delete', [buildItemDelete(first)], []],
    ['a quantity edit', [buildItemUpdate(first, { quantity: '10' })], ['lemons 10']],
  ])('%s covers an earlier add', ([, changes, expected], { list }) => {
    applyInArrivalOrder(list, changes, 2);

    expect(list.describe()).toEqual(expected);
  });

  test('a delete in the app spares an earlier add that its user never saw', ({ list }) => {
    applyInArrivalOrder(list, [deletionInApp], 2);

    expect(list.describe()).toEqual(['lemons 3']);
  });
});

describe.for([
  ['unticking', buildTick(first), { done: false }],
  ['undeleting', buildItemDelete(first), { deleted_at: null }],
  ['renaming', buildItemUpdate(first, { name: 'Limes' }), { name: 'lemons' }],
])('%s onto an open name', ([, setupOp, changes]) => {
  test('merges', ({ list }) => {
    list.applyAll(first, setupOp, second, buildItemUpdate(first, changes));

    expect(list.describe()).toEqual(['lemon 5']);
  });

  test('keeps the edited quantities of both items', ({ list }) => {
    list.applyAll(first, setupOp, second, buildItemUpdate(first, { quantity: '10' }));
    list.applyAll(buildItemUpdate(second, { quantity: '20' }), buildItemUpdate(first, changes));

    expect(list.describe()).toEqual(['lemon 30']);
  });

  test('is undone by separating the two again', ({ list }) => {
    list.applyAll(first, setupOp, second);
    const listBefore = list.describe();
    list.apply(list.apply(buildItemUpdate(first, changes)).undoOp);

    expect(list.describe()).toEqual(listBefore);
  });
});

test('undoing a tick reopens the item with the add made since', ({ list }) => {
  const { undoOp } = list.applyAll(first, buildTick(first));
  list.applyAll(second, undoOp);

  expect(list.describe()).toEqual(['lemon 5']);
});

test('undoing a quantity edit keeps the add made since', ({ list }) => {
  const { undoOp } = list.applyAll(first, buildItemUpdate(first, { quantity: '10' }));
  list.applyAll(second, undoOp);

  expect(list.describe()).toEqual(['lemons 5']);
});

test('undoing Clear done brings the item back ticked, beside a new one', ({ list }) => {
  const { row } = list.applyAll(first, buildTick(first));
  const { undoOp } = list.apply(buildItemDeletion(row));
  list.applyAll(second, undoOp);

  expect(list.describe()).toEqual(['lemon 3', 'lemons 2 (done)']);
});

test('a tick and an older quantity edit both survive', ({ list }) => {
  list.apply(first, 1);
  list.apply(buildTick(first), 3);
  list.apply(buildItemUpdate(first, { quantity: '6' }), 2);

  expect(list.describe()).toEqual(['lemons 6 (done)']);
});

test('a tick loses to a newer untick that arrived before it', ({ list }) => {
  list.apply(first, 1);
  list.apply(buildItemUpdate(first, { done: false }), 3);
  list.apply(buildTick(first), 2);

  expect(list.describe()).toEqual(['lemons 2']);
});

test('a second phone ticking the old item leaves the new one open', ({ list }) => {
  list.applyAll(first, buildTick(first), second, buildTick(first));

  expect(list.describe()).toEqual(['lemon 3', 'lemons 2 (done)']);
});

describe('as history grows', () => {
  test('an add can meet only the last few items of its name', ({ list }) => {
    for (const add of range(30).map(() => buildItem('milk'))) list.applyAll(add, buildTick(add));

    expect(list.store.find('shopping_items', { match_key: 'milk' })).toHaveLength(MAX_MATCHABLE_ITEM_COUNT);
  });

  test('ticking, unticking and editing do not lengthen the log', ({ list }) => {
    list.apply(first);
    for (const index of range(100)) list.apply(buildItemUpdate(first, { done: index % 2 === 0, quantity: `${index}` }));

    expect(list.listItems()[0].log.map(({ kind }) => kind)).toEqual(['add', 'edit', 'untick']);
  });

  test('hundreds of adds to one item keep their total in a bounded log', ({ list }) => {
    list.applyAll(...range(450).map(() => buildItem('milk', '1')));

    expect(list.describe()).toEqual(['milk 450']);
    expect(list.listItems()[0].log.length).toBeLessThanOrEqual(MAX_SEPARATE_ADD_COUNT + 1);
  });
});
