import { isLive } from '../../domain/sync/row';
import { addMs } from '../../domain/time/timestamps';
import { createMemoryHousehold } from './memoryHousehold';
import { buildDelete, buildInsert, buildUpdate } from './ops';

export function buildItem(name, quantity = undefined, fields = {}) {
  return buildInsert('shopping_items', { name, quantity, ...fields });
}

export function buildItemUpdate(add, changes) {
  return buildUpdate('shopping_items', add.payload.id, changes);
}

export function buildTick(add) {
  return buildItemUpdate(add, { done: true });
}

export function buildItemDelete(add) {
  return buildDelete('shopping_items', add.payload.id);
}

export function listLiveItems(rows) {
  return rows.find('shopping_items', {}).filter(isLive);
}

/** The list as sorted text, such as ["eggs 6 (done)", "milk"]. */
export function describeList(rows) {
  return listLiveItems(rows)
    .map(({ name, quantity, done }) => [name.toLowerCase(), quantity, done && '(done)'].filter(Boolean).join(' '))
    .sort();
}

/** A household in memory. `apply` takes the op's stamp as a minute, and by default stamps it after all others. */
export function createMemoryList() {
  const household = createMemoryHousehold();
  const { store, owner } = household;
  const apply = (draft, minute = undefined) =>
    owner.apply(draft, minute === undefined ? undefined : addMs('2021-01-01T00:00:00.000Z', minute * 60_000));
  return {
    ...household,
    apply,
    applyAll: (...drafts) => drafts.map((draft) => apply(draft)).at(-1),
    describe: () => describeList(store),
    listItems: () => listLiveItems(store),
  };
}
