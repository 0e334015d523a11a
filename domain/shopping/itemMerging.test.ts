import { pick, range, sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildItem, buildItemDelete, buildItemUpdate, buildTick, createMemoryList } from '../../test/support/shopping';
import { listAdds } from './itemLog';
import { buildItemDeletion } from './itemUndo';

const RUN_OPTIONS = { seed: 20270301, numRuns: 300 };

function createStepsArbitrary(kinds, names) {
  const step = fc.record({
    kind: fc.constantFrom(...kinds),
    name: fc.constantFrom(...names),
    targetIndex: fc.nat(20),
    arrivalRank: fc.nat(20),
  });
  return fc.array(step, { minLength: 3, maxLength: 14 });
}

/** One op a minute. Every amount is a different power of two, so a sum shows which adds it holds. */
function buildTimeline(steps) {
  const adds = [];
  return steps.map(({ kind, name, targetIndex, arrivalRank }, minute) => {
    const amount = 2 ** minute;
    if (kind === 'add' || minute === 0) {
      adds.push({ kind: 'add', op: buildItem(name, `${amount}`), amount, minute, arrivalRank: minute && arrivalRank });
      return adds.at(-1);
    }
    // Only the first add is sure to be an item's own row, whatever the order of arrival.
    const target = adds[kind === 'delete' ? 0 : targetIndex % adds.length];
    const deletion = buildItemDelete(target.op);
    const op = {
      tick: buildTick(target.op),
      untick: buildItemUpdate(target.op, { done: false }),
      edit: buildItemUpdate(target.op, { quantity: `${amount}` }),
      rename: buildItemUpdate(target.op, { name }),
      delete: deletion,
      undoAdd: { ...deletion, payload: { ...deletion.payload, reverts_add: true } },
    }[kind];
    // An op cannot arrive before the add that it names.
    return { kind, op, target, minute, arrivalRank: Math.max(arrivalRank, target.arrivalRank) };
  });
}

function applyTimeline(timeline) {
  const list = createMemoryList();
  for (const { op, minute } of timeline) list.apply(op, minute);
  return list;
}

function sortByArrival(timeline) {
  return sortBy(timeline, ['arrivalRank', 'minute']);
}

test('adds, ticks, deletes and quantity edits give the same list in any order of arrival', () => {
  const steps = createStepsArbitrary(['add', 'add', 'tick', 'edit', 'delete'], ['milk', 'milk', 'eggs']);
  const property = fc.property(steps.map(buildTimeline), (timeline) => {
    // A late add meets only the last four items of its name.
    fc.pre(timeline.filter(({ kind }) => kind === 'tick' || kind === 'delete').length < 4);

    expect(applyTimeline(sortByArrival(timeline)).describe()).toEqual(applyTimeline(timeline).describe());
  });
  fc.assert(property, RUN_OPTIONS);
});

const mixedTimelines = fc
  .tuple(
    createStepsArbitrary(['add', 'add', 'tick', 'untick', 'rename', 'undoAdd'], ['milk', 'eggs']),
    // Dividing the minutes makes equal stamps.
    fc.constantFrom(1, 3),
  )
  .map(([steps, divisor]) =>
    sortByArrival(buildTimeline(steps)).map((step) => ({ ...step, minute: Math.floor(step.minute / divisor) })),
  );

test('no amount is lost or doubled, in any order of arrival', () => {
  const property = fc.property(mixedTimelines, (timeline) => {
    const undoneOps = timeline.filter(({ kind }) => kind === 'undoAdd').map(({ target }) => target.op);
    const keptAdds = timeline.filter(({ kind, op }) => kind === 'add' && !undoneOps.includes(op));
    const items = applyTimeline(timeline).listItems();

    expect(sumBy(items, ({ quantity }) => Number(quantity))).toBe(sumBy(keptAdds, ({ amount }) => amount));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a name is never open twice, in any order of arrival', () => {
  const property = fc.property(mixedTimelines, (timeline) => {
    const openItems = applyTimeline(timeline)
      .listItems()
      .filter(({ done }) => !done);

    expect(uniqBy(openItems, ({ name }) => name)).toHaveLength(openItems.length);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('Undo of any action restores the list as it was', () => {
  const steps = createStepsArbitrary(
    ['add', 'toggle', 'toggle', 'edit', 'rename', 'editAll', 'delete'],
    ['milk', 'eggs'],
  );
  const property = fc.property(steps, (actions) => {
    const list = createMemoryList();
    actions.forEach(({ kind, name, targetIndex }, index) => {
      const quantity = `${2 ** index}`;
      function buildAction() {
        const items = list.listItems();
        if (kind === 'add' || items.length === 0) return buildItem(name, quantity);
        const item = items[targetIndex % items.length];
        const changes = {
          toggle: { done: !item.done },
          edit: { quantity },
          rename: { name },
          editAll: { name, quantity },
        };
        return kind === 'delete' ? buildItemDeletion(item) : buildItemUpdate({ payload: item }, changes[kind]);
      }
      const listBefore = list.describe();
      list.apply(list.apply(buildAction()).undoOp);

      expect(list.describe()).toEqual(listBefore);
      list.apply(buildAction());
    });
  });
  fc.assert(property, RUN_OPTIONS);
});

test('any mix of payloads and stamps leaves each add in one item at most, and each name open once at most', () => {
  const adds = range(5).map((index) => buildItem(index % 3 ? 'milk' : 'eggs', `${2 ** index}`));
  const addId = fc.constantFrom(...adds.map(({ payload }) => payload.id));
  const payload = fc.record({
    id: addId,
    name: fc.constantFrom('milk', 'eggs'),
    quantity: fc.constantFrom(null, '7'),
    done: fc.boolean(),
    deleted_at: fc.constant(null),
    add_ids: fc.array(addId, { maxLength: 2 }),
    reverts_add: fc.boolean(),
    reverts_at: fc.constantFrom('2021-01-01T00:03:00.000Z', '2022-01-01T00:00:00.000Z'),
  });
  const step = fc.record({
    op: fc.constantFrom('update', 'update', 'update', 'delete'),
    payload,
    fields: fc.subarray(['name', 'quantity', 'done', 'done', 'deleted_at', 'add_ids', 'reverts_add', 'reverts_at'], {
      maxLength: 3,
    }),
    minute: fc.nat(6),
  });
  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
    const list = createMemoryList();
    steps.forEach(({ op, payload: { id, ...values }, fields, minute }, index) => {
      const change = { table: 'shopping_items', op, payload: { id, ...pick(values, fields) } };
      list.apply(
        list.store.get('shopping_items', id) ? change : adds.find((add) => add.payload.id === id),
        minute + Math.floor(index / 3),
      );
      const addIds = list.listItems().flatMap(({ log }) => listAdds(log).map((add) => add.id));
      const openNames = list.listItems().flatMap(({ name, done }) => (done ? [] : [name]));

      expect([addIds, openNames]).toEqual([uniq(addIds), uniq(openNames)]);
    });
  });
  fc.assert(property, RUN_OPTIONS);
});
