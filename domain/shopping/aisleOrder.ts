import { union } from 'es-toolkit';

import { parseInput } from '../errors';
import { assertAdult } from '../households/roles';
import type { OpPayload } from '../sync/protocol';
import { createRow, isLive, mergeOverDefaults } from '../sync/row';
import { requireRow, type RowStore } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { aisleOrderChangesSchema } from './schemas';
import type { AisleOrder } from './types';

/** Stored under these English names in every language. Screens translate them. */
export const DEFAULT_AISLES = ['Produce', 'Bakery', 'Dairy', 'Meat', 'Frozen', 'Pantry', 'Household', 'Other'] as const;

export type DefaultAisle = (typeof DEFAULT_AISLES)[number];

export function isDefaultAisle(aisle: string): aisle is DefaultAisle {
  return DEFAULT_AISLES.some((defaultAisle) => defaultAisle === aisle);
}

export function createAisleOrder(householdId: string, now: string): AisleOrder {
  return createRow(householdId, householdId, now, { aisles: [...DEFAULT_AISLES] });
}

/** The household's aisles in order. The keyword table needs the default ones, so any left out come last. */
export function listAisles(order: AisleOrder | undefined): string[] {
  return union(order?.aisles ?? [], [...DEFAULT_AISLES]);
}

function moveAisleContents(store: RowStore, from: string, to: string): void {
  for (const item of store.find('shopping_items', { aisle: from }).filter(isLive)) {
    store.put('shopping_items', { ...item, aisle: to });
  }
  for (const history of store.find('shopping_names', { aisle: from })) {
    store.put('shopping_names', { ...history, aisle: to });
  }
}

/** A household has exactly one order, so an insert replaces it, whatever id it gives. */
export function replaceAisleOrder(payload: OpPayload, { store, household, actor, stamp }: OpContext): void {
  assertAdult(actor, 'change the aisle order');
  const { aisles, renamed } = parseInput(aisleOrderChangesSchema, payload);
  const order = requireRow(store, 'aisle_orders', household.id);
  const updated = mergeOverDefaults(order, { aisles }, stamp);
  store.put('aisle_orders', updated);
  if (renamed && updated.aisles === aisles) moveAisleContents(store, renamed.from, renamed.to);
}

export function updateAisleOrder(payload: OpPayload, context: OpContext): void {
  replaceAisleOrder(payload, context);
  requireRow(context.store, 'aisle_orders', payload.id);
}

export function buildAisleOrderUndoPayload(payload: OpPayload, before: AisleOrder): OpPayload {
  const { renamed } = parseInput(aisleOrderChangesSchema, payload);
  return { id: payload.id, aisles: before.aisles, renamed: renamed && { from: renamed.to, to: renamed.from } };
}
