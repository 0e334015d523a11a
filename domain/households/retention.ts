import { millisecondsInDay } from 'date-fns/constants';

import { resolveItem } from '../shopping/itemMerging';
import type { RowStore } from '../sync/rowStore';
import { isRowExpired, type TableName } from '../sync/tables';

/** How long the server keeps deleted rows, expired invites and tombstones. */
export const SERVER_RETENTION_MS = 180 * millisecondsInDay;

/** Tables whose expired rows are of no further use. An expired completion is still a live task's history. */
export const PURGEABLE_TABLES = [
  'invites',
  'inbox_notices',
  'tasks',
  'events',
  'shopping_items',
  'recipes',
  'loyalty_cards',
] as const satisfies TableName[];

type PurgeableTable = (typeof PURGEABLE_TABLES)[number];

function listPurgeableRows(store: RowStore, table: PurgeableTable, cutoff: string): { id: string }[] {
  // A finished task expires from phones too, but it is history and nobody deleted it.
  if (table === 'tasks') return store.find(table, {}).filter((task) => task.deleted_at && task.deleted_at <= cutoff);
  // A merged add's id stays usable for as long as the item that absorbed it.
  return store
    .find(table, {})
    .filter((row) => isRowExpired(table, table === 'shopping_items' ? resolveItem(store, row.id) : row, cutoff));
}

/** Erases the rows of `table` that have been of no use since `cutoff`. */
export function purgeExpiredRows(store: RowStore, table: PurgeableTable, cutoff: string): void {
  for (const { id } of listPurgeableRows(store, table, cutoff)) {
    store.remove(table, id);
    const completions = table === 'tasks' ? store.find('task_completions', { task_id: id }) : [];
    for (const completion of completions) store.remove('task_completions', completion.id);
  }
}
