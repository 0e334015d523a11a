import { z } from 'zod';

import { DomainError, parseInput } from '../errors';
import { idSchema } from '../input/schemas';
import { applyOp, type OpEnvironment } from './applyOp';
import { MAX_OPS_PER_REQUEST, pendingOpSchema, type OpResult, type PendingOp } from './protocol';
import type { RowStore } from './rowStore';
import { isTableName } from './tables';

/** A well-formed op, or the 422 result of a malformed one. */
export type BatchEntry = PendingOp | OpResult;

export interface OpBatch {
  householdId: string | undefined;
  entries: BatchEntry[];
}

export interface BatchOutcome {
  /** One result for each entry, in order. */
  results: OpResult[];
  /** The results of ops seen for the first time, which the caller must add to the ledger. */
  newResults: OpResult[];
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

/** Applies ops in order, each at most once: an op found in `ledger` repeats its recorded result. */
export function applyOpBatch(
  store: RowStore,
  entries: BatchEntry[],
  ledger: OpResult[],
  environment: OpEnvironment,
): BatchOutcome {
  const resultsById = new Map(ledger.map((result) => [result.id, result]));
  const newResults: OpResult[] = [];

  function applyNewOp(op: PendingOp): OpResult {
    let result: OpResult = { id: op.id, status: 200 };
    try {
      applyOp(store, op, environment);
    } catch (error) {
      result = toRefusal(op.id, error);
    }
    resultsById.set(op.id, result);
    newResults.push(result);
    return result;
  }

  const results = entries.map((entry) =>
    isPendingOp(entry) ? (resultsById.get(entry.id) ?? applyNewOp(entry)) : entry,
  );
  return { results, newResults };
}
