import { pickBy, union } from 'es-toolkit';

import type { OpDraft } from '../sync/protocol';
import type { RowReader } from '../sync/rowStore';
import { listActiveAdds } from './itemLog';
import { resolveItem } from './itemMerging';
import type { ShoppingItem } from './types';

const table = 'shopping_items';

function listActiveAddIds(item: ShoppingItem): string[] {
  return listActiveAdds(item.log).map(({ id }) => id);
}

/** Deletes the item as this phone sees it. An add from another phone that has not arrived yet is spared. */
export function buildItemDeletion(item: ShoppingItem): OpDraft {
  return { table, op: 'delete', payload: { id: item.id, add_ids: listActiveAddIds(item) } };
}

export function buildItemUndoOp({ op, payload }: OpDraft, before: RowReader, after: RowReader): OpDraft {
  const { id } = payload;
  if (op === 'insert') return { table, op: 'delete', payload: { id, reverts_add: true } };
  if (op === 'delete') {
    const addIds = payload.reverts_add ? [id] : payload.add_ids;
    return { table, op: 'update', payload: { id, deleted_at: null, add_ids: addIds } };
  }

  const itemBefore = resolveItem(before, id);
  if ('deleted_at' in payload) {
    const restoredAddIds = union([id], itemBefore.deleted_at ? listActiveAddIds(itemBefore) : []);
    return { table, op: 'delete', payload: { id, add_ids: payload.add_ids ?? restoredAddIds } };
  }
  const earlierValues = pickBy(itemBefore, (_value, field) => field in payload);
  return { table, op: 'update', payload: { ...earlierValues, id, reverts_at: resolveItem(after, id).updated_at } };
}
