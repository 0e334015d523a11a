import DataLoader from 'dataloader';

import { isDatabaseUnavailable } from '../database/errors';
import type { Database } from '../database/pool';
import { readRows, readRowsInBatch, type ReadRequest, type ReadResult } from './readRows';
import type { TableColumns } from './tableColumns';
import { writeRows, writeRowsInBatch, type ChangeSet } from './writeRows';

/** How a commit reaches PostgreSQL. */
export interface CommitStatements {
  /** For the reads that were not prefetched. */
  database: Database;
  readRows(request: ReadRequest): Promise<ReadResult>;
  writeRows(changeSet: ChangeSet): Promise<number | null>;
}

const MAX_BATCH_SIZE = 16;

/** Calls that are made in one turn of the event loop share a call of `runBatch`. */
function createBatchedFunction<Input, Output>(runBatch: (inputs: readonly Input[]) => Promise<Output[]>) {
  async function runWithIsolation(inputs: readonly Input[]): Promise<(Output | Error)[]> {
    try {
      return await runBatch(inputs);
    } catch (error) {
      if (inputs.length === 1 || isDatabaseUnavailable(error)) return inputs.map(() => error as Error);
      // One household's failure must not fail the others.
      return (await Promise.all(inputs.map((input) => runWithIsolation([input])))).flat();
    }
  }
  const loader = new DataLoader(runWithIsolation, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input: Input) => loader.load(input);
}

export function createDirectStatements(database: Database, columns: TableColumns): CommitStatements {
  return {
    database,
    readRows: (request) => readRows(database, columns, request),
    writeRows: (changeSet) => writeRows(database, columns, changeSet),
  };
}

/** Concurrent commits share statements. No two of them may be for the same household. */
export function createBatchedStatements(database: Database, columns: TableColumns): CommitStatements {
  return {
    database,
    readRows: createBatchedFunction((requests: readonly ReadRequest[]) => readRowsInBatch(database, columns, requests)),
    writeRows: createBatchedFunction((changeSets: readonly ChangeSet[]) =>
      writeRowsInBatch(database, columns, changeSets),
    ),
  };
}
