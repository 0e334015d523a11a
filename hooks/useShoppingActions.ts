import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { listAisles } from '../domain/shopping/aisleOrder';
import { getDisplayAisle } from '../domain/shopping/grouping';
import type { ItemLine } from '../domain/shopping/itemLine';
import { findItemsByName } from '../domain/shopping/itemMerging';
import { buildItemDeletion } from '../domain/shopping/itemUndo';
import { findNameHistory } from '../domain/shopping/nameHistory';
import { mergeQuantities } from '../domain/shopping/quantity';
import type { ItemFields } from '../domain/shopping/schemas';
import type { ShoppingItem } from '../domain/shopping/types';
import { isLive } from '../domain/sync/row';
import { playTapHaptic } from '../lib/device/haptics';
import { getLanguage } from '../lib/format/language';
import { formatAisle, formatQuantity } from '../lib/format/shopping';
import { useCommit } from './useCommit';

const table = 'shopping_items';

/** Each action resolves true once it is stored, and offers Undo. */
export function useShoppingActions() {
  const commit = useCommit();
  const { createId } = useServices();
  const { client, householdId } = useHouseholdSession();
  const { rows } = client.replica;
  const { t } = useTranslation();

  return useMemo(() => {
    /** Where a new item of this name would show. */
    function predictAisle(name: string): string {
      const aisle = findNameHistory(rows.getValue(), name)?.aisle ?? null;
      return getDisplayAisle(
        { name, aisle },
        listAisles(rows.getValue().get('aisle_orders', householdId)),
        getLanguage(),
      );
    }

    function describeAdd({ name, quantity }: ItemLine): string {
      const openItem = findItemsByName(rows.getValue(), name).find((item) => isLive(item) && !item.done);
      if (!openItem) return t('shopping.toast.added', { name, aisle: formatAisle(predictAisle(name)) });
      const total = mergeQuantities([openItem.quantity, quantity]);
      return total
        ? t('shopping.toast.merged', { quantity: formatQuantity(total) })
        : t('shopping.toast.alreadyListed');
    }

    return {
      predictAisle,

      addItems(lines: ItemLine[]) {
        const language = getLanguage();
        const onlyLine = lines.length === 1 ? lines[0] : undefined;
        return commit(
          lines.map((line) => ({ table, op: 'insert', payload: { ...line, language, id: createId() } })),
          onlyLine ? describeAdd(onlyLine) : t('shopping.toast.addedMany', { count: lines.length }),
        );
      },

      setItemDone({ id, name }: ShoppingItem, done: boolean) {
        playTapHaptic();
        const message = t(done ? 'shopping.toast.ticked' : 'shopping.toast.unticked', { name });
        return commit([{ table, op: 'update', payload: { id, done } }], message, { defersToast: true });
      },

      editItem({ id }: ShoppingItem, changes: Partial<ItemFields>) {
        return commit([{ table, op: 'update', payload: { ...changes, id } }], t('shopping.toast.saved'));
      },

      deleteItem(item: ShoppingItem) {
        return commit([buildItemDeletion(item)], t('shopping.toast.deleted', { name: item.name }));
      },

      clearDoneItems() {
        const items = rows.getValue().find(table, { done: true }).filter(isLive);
        return commit(items.map(buildItemDeletion), t('shopping.toast.cleared', { count: items.length }));
      },
    };
  }, [commit, createId, householdId, rows, t]);
}
