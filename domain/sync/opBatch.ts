import { z } from 'zod';

import { DomainError, parseInput } from '../errors';
import { idSchema } from '../input/schemas';
import { applyOp, type OpEnvironment } from './applyOp';
import { MAX_OPS_PER_REQUEST, pendingOpSchema, type OpResult, type PendingOp } from './protocol';
import type { RowStore } from './rowStore';
import { isTableName } from './tables';

/** A well-formed op, or the 422 result of a malformed one. */
export type BatchEntry = PendingOp | OpResult;

interface OpBatch {
  householdId: string | undefined;
  entries: BatchEntry[];
}

const requestSchema = z.object({
  household_id: idSchema.nullish(),
  ops: z.array(z.unknown()).max(MAX_OPS_PER_REQUEST, `must hold at most ${MAX_OPS_PER_REQUEST} ops`),
});

const rawIdSchema = z.object({ id: z.string().max(100) });

function toRefusal(id: string | null, error: unknown): OpResult {
  if (!(error instanceof DomainError)) throw error;
  return { id, status: error.status, error: error.toDetails() };
}

function decodeOp(input: unknown): BatchEntry {
  try {
    const { table, ...op } = parseInput(pendingOpSchema, input);
    if (!isTableName(table)) throw new DomainError(422, 'invalid_input', `table: ${table} is unknown`);
    return { ...op, table };
  } catch (error) {
    return toRefusal(rawIdSchema.safeParse(input).data?.id ?? null, error);
  }
}

/** Decodes the body of `POST /ops`. A malformed op fails alone; a malformed body throws. */
export function decodeOpBatch(body: unknown): OpBatch {
  const request = parseInput(requestSchema, body);
  return { householdId: request.household_id ?? undefined, entries: request.ops.map(decodeOp) };
}

export function isPendingOp(entry: BatchEntry): entry is PendingOp {
  return 'table' in entry;
}

export function assertSameHousehold(namedId: string | undefined, actualId: string): void {
  if (namedId !== undefined && namedId !== actualId) {
    throw new DomainError(409, 'household_mismatch', `household_id ${namedId} is not the caller's household`);
  }
}

/** Applies an op at most once. One found in `ledger` repeats its result; any other is added, and `isNew` is true. */
export function applyBatchEntry(
  store: RowStore,
  entry: BatchEntry,
  ledger: Map<OpResult['id'], OpResult>,
  environment: OpEnvironment,
): { result: OpResult; isNew: boolean } {
  if (!isPendingOp(entry)) return { result: entry, isNew: false };
  const recordedResult = ledger.get(entry.id);
  if (recordedResult) return { result: recordedResult, isNew: false };

  let result: OpResult = { id: entry.id, status: 200 };
  try {
    applyOp(store, entry, environment);
  } catch (error) {
    result = toRefusal(entry.id, error);
  }
  ledger.set(entry.id, result);
  return { result, isNew: true };
}
