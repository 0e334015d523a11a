import { DomainError, parseInput } from '../errors';
import type { OpDraft, OpPayload } from '../sync/protocol';
import { createRow, getFieldStamp, mergeFields } from '../sync/row';
import { assertIdUnused, createIdQueries, requireRow, type RowQuery } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { pickEarlier, pickLater } from '../time/timestamps';
import { guessAisle } from './aisles';
import { findAdd, insertEntries, listActiveAdds, splitLog } from './itemLog';
import { applyLog, getClosingStamp, mergeIfDuplicate, resolveItem, saveSplitItems, unmergeItem } from './itemMerging';
import { recordNameUse } from './nameHistory';
import { isSameItemName, listMatchingKeys } from './nameMatching';
import {
  itemChangesSchema,
  itemDeletionSchema,
  itemFieldsSchema,
  MAX_QUANTITY_LENGTH,
  newItemSchema,
  type ItemChanges,
} from './schemas';
import type { LogEntry, ShoppingItem } from './types';

export function insertItem(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  const { id } = payload;
  const { name, quantity, aisle, done, recipe_id, language } = parseInput(newItemSchema, payload);
  assertIdUnused(store, 'shopping_items', id);

  const chosenAisle = recipe_id === null && aisle ? aisle : undefined;
  const history = recordNameUse({ name, addCountChange: 1, chosenAisle }, context);
  const log: LogEntry[] = [{ kind: 'add', id, at: stamp, quantity }];
  if (done) log.push({ kind: 'tick', id, at: stamp });
  store.put(
    'shopping_items',
    createRow(id, household.id, stamp, {
      name,
      quantity,
      aisle: history.aisle ?? aisle ?? guessAisle(name, language),
      done,
      recipe_id: recipe_id && store.get('recipes', recipe_id) ? recipe_id : null,
      added_by: actor.id,
      deleted_at: null,
      log,
      match_key: null,
      merged_into: null,
      relisted_at: null,
    }),
  );
  mergeIfDuplicate(id, context);

  const item = resolveItem(store, id);
  if (item.quantity && item.quantity.length > MAX_QUANTITY_LENGTH) {
    throw new DomainError(
      422,
      'quantity_too_long',
      `quantity: would exceed ${MAX_QUANTITY_LENGTH} characters in total`,
    );
  }
  if (chosenAisle && item.id !== id) store.put('shopping_items', mergeFields(item, { aisle: chosenAisle }, stamp));
}

/** Stores a changed item. It is split where the change did not cover every add, and merged if it is open again. */
function saveItem(before: ShoppingItem, after: ShoppingItem, context: OpContext): void {
  const isRelisted = getClosingStamp(after) > getClosingStamp(before);
  const relistedAt = isRelisted ? pickLater(context.stamp, after.relisted_at ?? '') : after.relisted_at;
  const parts = saveSplitItems({ ...after, relisted_at: relistedAt }, splitLog(after.log), context);
  if (isRelisted || parts.length > 1) parts.forEach(({ id }) => mergeIfDuplicate(id, context));
}

function appendEntries(item: ShoppingItem, entries: LogEntry[], context: OpContext): void {
  saveItem(item, applyLog(item, insertEntries(item.log, entries), context), context);
}

/** Withdraws or restores adds. Most are in the item `id`, but a late tick may have split some off. */
function markAdds(kind: 'withdraw' | 'restore', id: string, addIds: string[], context: OpContext): void {
  const { store, stamp } = context;
  const remainingIds = new Set(addIds);
  for (const rowId of [id, ...addIds]) {
    if (rowId !== id && !(remainingIds.has(rowId) && store.get('shopping_items', rowId))) continue;
    const item = resolveItem(store, rowId);
    const adds = [...remainingIds].flatMap((addId) => findAdd(item.log, addId) ?? []);
    for (const add of adds) remainingIds.delete(add.id);
    const entries = adds.map((add) => ({ kind, id: add.id, at: pickLater(stamp, add.at) }));
    if (entries.length > 0) appendEntries(item, entries, context);
  }
}

/** An entry names the add that the op named, so that it follows that add if the item is split. */
function createEntry(kind: LogEntry['kind'], item: ShoppingItem, id: string, { stamp }: OpContext): LogEntry {
  return { kind, id: findAdd(item.log, id) ? id : item.id, at: stamp };
}

/** Like a tick, a rename covers only the adds stamped before it. Later ones stay under the old name. */
function renameItem(id: string, name: string, context: OpContext): void {
  const { store, stamp } = context;
  const item = resolveItem(store, id);
  if (stamp < getFieldStamp(item, 'name') || isSameItemName(name, item.name)) {
    return store.put('shopping_items', mergeFields(item, { name }, stamp));
  }
  const boundary = createEntry('tick', item, id, context);
  const entriesBefore = item.log.filter(({ at }) => at <= stamp);
  const logs = splitLog([...entriesBefore, boundary, ...item.log.slice(entriesBefore.length)]);
  const parts = saveSplitItems(
    item,
    logs.map((log) => log.filter((entry) => entry !== boundary)),
    context,
  );
  const renamed = mergeFields(resolveItem(store, id), { name }, stamp);
  store.put('shopping_items', { ...renamed, match_key: null, relisted_at: pickLater(stamp, item.relisted_at ?? '') });
  parts.forEach((part) => mergeIfDuplicate(part.id, context));
  // A corrected typo must not come back as a suggestion.
  recordNameUse({ name: item.name, addCountChange: -1 }, context);
  recordNameUse({ name, addCountChange: 1 }, context);
}

function applyChanges(id: string, changes: ItemChanges, context: OpContext): void {
  const { store, stamp } = context;
  const { name, quantity, aisle, done } = changes;
  const isUndelete = changes.deleted_at === null;
  if (isUndelete) markAdds('restore', id, changes.add_ids ?? listAddsToRestore(id, context), context);

  const item = resolveItem(store, id);
  const entries: LogEntry[] = [];
  if (isUndelete && !changes.add_ids) entries.push(createEntry('undelete', item, id, context));
  if (quantity !== undefined) entries.push({ ...createEntry('edit', item, id, context), quantity });
  if (done) entries.push(createEntry('tick', item, id, context));
  appendEntries(mergeFields(item, { aisle }, stamp), entries, context);

  // An item that is renamed and unticked at once must not meet the open item of its old name.
  if (name !== undefined) renameItem(id, name, context);
  const renamed = resolveItem(store, id);
  if (done === false) appendEntries(renamed, [createEntry('untick', renamed, id, context)], context);
  if (aisle !== undefined) recordNameUse({ name: renamed.name, chosenAisle: aisle }, context);
}

/** Undeleting an item leaves its own add taken back, if that was undone earlier and other adds remain. */
function listAddsToRestore(id: string, { store }: OpContext): string[] {
  const item = resolveItem(store, id);
  return item.id === id && listActiveAdds(item.log).length > 0 ? [] : [id];
}

export function updateItem(payload: OpPayload, opContext: OpContext): void {
  const { id } = payload;
  const { store } = opContext;
  const changes = parseInput(itemChangesSchema, payload);
  const stamp = pickEarlier(opContext.stamp, changes.reverts_at ?? opContext.stamp);
  const context = { ...opContext, stamp };

  // A change from before an item was merged whole applies to that item alone, which then merges again if it must.
  const row = requireRow(store, 'shopping_items', id);
  const precedesMerge = row.merged_into && row.relisted_at && (changes.reverts_at || stamp < row.relisted_at);
  if (precedesMerge && !unmergeItem(row, context)) return;
  const addedAt = findAdd(resolveItem(store, id).log, id)?.at ?? row.created_at;
  if (stamp >= addedAt) applyChanges(id, changes, context);
  if (precedesMerge) mergeIfDuplicate(id, context);
}

export function deleteItem(payload: OpPayload, context: OpContext): void {
  const { id } = payload;
  const { add_ids: addIds, reverts_add: revertsAdd } = parseInput(itemDeletionSchema, payload);
  if (context.stamp < requireRow(context.store, 'shopping_items', id).created_at) return;

  const item = resolveItem(context.store, id);
  if (revertsAdd) recordNameUse({ name: item.name, addCountChange: -1 }, context);
  if (revertsAdd || addIds || item.id !== id) markAdds('withdraw', id, addIds ?? [id], context);
  else appendEntries(item, [createEntry('delete', item, id, context)], context);
}

export function listItemQueries({ payload }: OpDraft): RowQuery[] {
  const name = payload.name === undefined ? undefined : itemFieldsSchema.shape.name.safeParse(payload.name).data;
  if (name === undefined) return [];
  const nameQueries = listMatchingKeys(name).flatMap((key): RowQuery[] => [
    { table: 'shopping_items', criteria: { match_key: key } },
    { table: 'shopping_names', criteria: { name_key: key } },
  ]);
  return [...nameQueries, ...createIdQueries('recipes', [payload.recipe_id])];
}
