import { lightFormat } from 'date-fns/lightFormat';

import { DomainError } from '../errors';
import { isPremium } from '../households/plan';
import type { Household } from '../households/types';
import { createRow, overwriteFields } from '../sync/row';
import { assertIdUnused, type RowReader } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { toWallClock } from '../time/wallClock';
import type { ImportQuota } from './types';

export const FREE_IMPORTS_PER_MONTH = 5;

function getQuotaMonth(household: Household, now: string): string {
  return lightFormat(toWallClock(now, household.time_zone), 'yyyy-MM');
}

function findQuota(reader: RowReader, month: string): ImportQuota | undefined {
  // Reads the whole table, a row a month, because the prefetch runs before the household's time zone is known.
  return reader.find('import_quotas', {}).find((quota) => quota.month === month);
}

/** Infinity on the premium plan. */
export function countRemainingImports(reader: RowReader, household: Household, now: string): number {
  if (isPremium(household, now)) return Infinity;
  return Math.max(0, FREE_IMPORTS_PER_MONTH - (findQuota(reader, getQuotaMonth(household, now))?.count ?? 0));
}

export function assertImportAllowed(reader: RowReader, household: Household, now: string): void {
  if (countRemainingImports(reader, household, now) > 0) return;
  throw new DomainError(402, 'import_quota_spent', `The free plan allows ${FREE_IMPORTS_PER_MONTH} imports a month`);
}

/** Counts by `now` rather than by the op's stamp, which the client chooses. */
export function consumeImport({ store, household, opId, now }: OpContext): void {
  assertImportAllowed(store, household, now);
  const month = getQuotaMonth(household, now);
  const quota = findQuota(store, month);
  if (quota) return store.put('import_quotas', overwriteFields(quota, { count: quota.count + 1 }, now));
  assertIdUnused(store, 'import_quotas', opId);
  store.put('import_quotas', createRow(opId, household.id, now, { month, count: 1 }));
}
