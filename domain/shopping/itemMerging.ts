// Keeps one invariant: two items of the same name are never open at the same time, now or in the past.
import { dropWhile, pick, sortBy } from 'es-toolkit';

import { isLive } from '../sync/row';
import { requireRow, type RowReader } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { addMs, MAX_TIMESTAMP, pickEarlier, pickLater } from '../time/timestamps';
import {
  findAdd,
  foldOldAdds,
  insertEntries,
  isClosingEntry,
  listAdds,
  removeAdds,
  restateLog,
  splitLog,
  summarizeLog,
} from './itemLog';
import { listMatchingKeys } from './nameMatching';
import { getNameKey } from './names';
import type { LogEntry, ShoppingItem } from './types';

/** How many items of one name a late add can still meet. It bounds the rows that an add reads. */
export const MAX_MATCHABLE_ITEM_COUNT = 4;

const UUID_VERSION_INDEX = 14;

/** The item that `id` names: its own row, or the one that it was merged into. */
export function resolveItem(reader: RowReader, id: string): ShoppingItem {
  let item = requireRow(reader, 'shopping_items', id);
  while (item.merged_into) item = requireRow(reader, 'shopping_items', item.merged_into);
  return item;
}

/** The items, open or not, that an add of `name` can meet. */
export function findItemsByName(reader: RowReader, name: string): ShoppingItem[] {
  return listMatchingKeys(name).flatMap((key) => reader.find('shopping_items', { match_key: key }));
}

function getOpeningStamp({ log, created_at, relisted_at }: ShoppingItem): string {
  return pickLater(log[0]?.at ?? created_at, relisted_at ?? '');
}

/** An item whose adds were all taken back counts as never open, so it covers no other add. */
export function getClosingStamp(item: ShoppingItem): string {
  return item.log.find(isClosingEntry)?.at ?? (isLive(item) ? MAX_TIMESTAMP : getOpeningStamp(item));
}

function wereOpenTogether(first: ShoppingItem, second: ShoppingItem): boolean {
  const startStamp = pickLater(getOpeningStamp(first), getOpeningStamp(second));
  return startStamp < pickEarlier(getClosingStamp(first), getClosingStamp(second));
}

export function applyLog(item: ShoppingItem, log: LogEntry[], { stamp, now }: OpContext): ShoppingItem {
  const { isDeleted, ...fields } = summarizeLog(log);
  const deletedAt = isDeleted ? (item.deleted_at ?? now) : null;
  return { ...item, ...fields, log, deleted_at: deletedAt, updated_at: pickLater(item.updated_at, stamp) };
}

/** Points the rows of `log`'s adds at `itemId`. A phone may have dropped an old one. */
function redirectAdds(log: LogEntry[], itemId: string, { store }: OpContext): void {
  for (const { id } of listAdds(log)) {
    const row = store.get('shopping_items', id);
    if (row?.merged_into && row.merged_into !== itemId) store.put('shopping_items', { ...row, merged_into: itemId });
  }
}

/** Stores one item for each of `logs`. A log without `item`'s own add goes to the row of its first add. */
export function saveSplitItems(item: ShoppingItem, logs: LogEntry[][], context: OpContext): ShoppingItem[] {
  const { store } = context;
  return logs.map((log) => {
    const id = findAdd(log, item.id) ? item.id : (log[0]?.id ?? item.id);
    const origin = pick(store.get('shopping_items', id) ?? item, ['added_by', 'recipe_id']);
    const part = applyLog({ ...item, ...origin, id }, log, context);
    store.put('shopping_items', part);
    if (id !== item.id) redirectAdds(log, id, context);
    return part;
  });
}

/** The stamp of the relisting that caused a merge, or null if an add caused it. */
function findMergeStamp(source: ShoppingItem, { relisted_at: targetRelistedAt }: ShoppingItem): string | null {
  const isTargetLater = targetRelistedAt !== null && targetRelistedAt > getOpeningStamp(source);
  // One millisecond later, so that undoing the target's relisting does not cover the source.
  return isTargetLater ? addMs(targetRelistedAt, 1) : source.relisted_at;
}

/** Changes the UUID's version digit, because a client may give an add the same id as its op. */
function deriveFoldedAddId(opId: string): string {
  return (
    opId.slice(0, UUID_VERSION_INDEX) +
    (opId[UUID_VERSION_INDEX] === '8' ? '4' : '8') +
    opId.slice(UUID_VERSION_INDEX + 1)
  );
}

function mergeItems(source: ShoppingItem, target: ShoppingItem, context: OpContext): void {
  const mergeStamp = findMergeStamp(source, target);
  context.store.put('shopping_items', {
    ...source,
    merged_into: target.id,
    match_key: null,
    deleted_at: context.now,
    // `unmergeItem` needs the log as it was before it was restated.
    log: mergeStamp ? source.log : [],
    relisted_at: mergeStamp,
  });
  redirectAdds(source.log, target.id, context);

  const entries = mergeStamp ? restateLog(source.log, mergeStamp) : source.log;
  const log = foldOldAdds(insertEntries(target.log, entries), target.id, deriveFoldedAddId(context.opId));
  const survivor = { ...target, created_at: pickEarlier(source.created_at, target.created_at) };
  const parts = saveSplitItems(survivor, splitLog(log), context);
  if (parts.length > 1) parts.forEach(({ id }) => mergeIfDuplicate(id, context));
}

/** Merges a stored item into the first item of its name that was open at the same time, if there is one. */
export function mergeIfDuplicate(id: string, context: OpContext): void {
  const { store } = context;
  const item = requireRow(store, 'shopping_items', id);
  if (item.merged_into) return;
  const others = findItemsByName(store, item.name).filter((other) => other.id !== id);
  const sortedOthers = sortBy(others, [getClosingStamp, 'id']);
  const target = sortedOthers.find((other) => wereOpenTogether(item, other));
  if (target) return mergeItems(item, target, context);

  store.put('shopping_items', { ...item, match_key: getNameKey(item.name) });
  for (const oldItem of sortedOthers.slice(0, 1 - MAX_MATCHABLE_ITEM_COUNT)) {
    store.put('shopping_items', { ...oldItem, match_key: null });
  }
}

/**
 * Reverts the merge of an item that was unticked, undeleted or renamed onto an open name.
 * Returns false, having changed nothing, if its amount has since been taken back or has moved on.
 */
export function unmergeItem(row: ShoppingItem, context: OpContext): boolean {
  const { store } = context;
  const survivor = resolveItem(store, row.id);
  const addIds = new Set(listAdds(restateLog(row.log, context.stamp)).map(({ id }) => id));
  const remainingLog = dropWhile(removeAdds(survivor.log, addIds), ({ kind }) => kind !== 'add');
  const isIntact = [...addIds].every((id) => id !== survivor.id && findAdd(survivor.log, id));
  if (!isIntact || survivor.log.some(({ kind, id }) => kind === 'withdraw' && addIds.has(id))) return false;

  store.put('shopping_items', applyLog(survivor, remainingLog, context));
  store.put('shopping_items', applyLog({ ...row, merged_into: null }, row.log, context));
  redirectAdds(row.log, row.id, context);
  return true;
}
