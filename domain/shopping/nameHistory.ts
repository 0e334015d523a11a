import { millisecondsInDay } from 'date-fns/constants';

import { createRow, mergeFields } from '../sync/row';
import type { RowReader } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { addMs, pickEarlier } from '../time/timestamps';
import { listMatchingKeys } from './nameMatching';
import { getNameKey } from './names';
import type { ShoppingName } from './types';

const ONE_OFF_RETENTION_MS = 90 * millisecondsInDay;
/** Over a year, so that a seasonal purchase is still known when its season comes back. */
const REGULAR_RETENTION_MS = 400 * millisecondsInDay;

export function findNameHistory(reader: RowReader, name: string): ShoppingName | undefined {
  return listMatchingKeys(name).flatMap((key) => reader.find('shopping_names', { name_key: key }))[0];
}

interface NameUse {
  name: string;
  addCountChange?: number;
  chosenAisle?: string;
}

export function recordNameUse({ name, addCountChange = 0, chosenAisle }: NameUse, context: OpContext): ShoppingName {
  const { store, household, opId, stamp } = context;
  const history =
    findNameHistory(store, name) ??
    createRow(opId, household.id, stamp, {
      name_key: getNameKey(name),
      name,
      add_count: 0,
      aisle: null,
    });
  const counted = {
    ...history,
    add_count: Math.max(0, history.add_count + addCountChange),
    created_at: pickEarlier(history.created_at, stamp),
  };
  const updated = mergeFields(counted, { name, aisle: chosenAisle }, stamp);
  store.put('shopping_names', updated);
  return updated;
}

/** Phones drop a name that is no longer used. The server keeps it, and sends it again with its next add. */
export function getNameHistoryExpiry({ add_count, aisle, updated_at }: ShoppingName): string {
  return addMs(updated_at, add_count > 1 || aisle !== null ? REGULAR_RETENTION_MS : ONE_OFF_RETENTION_MS);
}
