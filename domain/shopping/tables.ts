import { millisecondsInWeek } from 'date-fns/constants';

import { getDeletedRowExpiry } from '../sync/row';
import type { RulesByTable } from '../sync/tableRules';
import { addMs } from '../time/timestamps';
import { buildAisleOrderUndoPayload, replaceAisleOrder, updateAisleOrder } from './aisleOrder';
import { deleteItem, insertItem, listItemQueries, updateItem } from './itemOps';
import { buildItemUndoOp } from './itemUndo';
import { getNameHistoryExpiry } from './nameHistory';
import type { AisleOrder, ShoppingItem, ShoppingName } from './types';

export interface ShoppingTables {
  shopping_items: ShoppingItem;
  shopping_names: ShoppingName;
  aisle_orders: AisleOrder;
}

const DONE_RETENTION_MS = 8 * millisecondsInWeek;

/** A ticked item leaves phones in the end, even in a household that never clears its list. */
function getItemExpiry(item: ShoppingItem): string | null {
  return getDeletedRowExpiry(item) ?? (item.done ? addMs(item.updated_at, DONE_RETENTION_MS) : null);
}

export const shoppingRules: RulesByTable<ShoppingTables> = {
  shopping_items: {
    insert: insertItem,
    update: updateItem,
    delete: deleteItem,
    listPrefetchQueries: listItemQueries,
    getExpiry: getItemExpiry,
    buildUndoOp: buildItemUndoOp,
  },
  shopping_names: { getExpiry: getNameHistoryExpiry },
  aisle_orders: { insert: replaceAisleOrder, update: updateAisleOrder, buildUndoPayload: buildAisleOrderUndoPayload },
};
