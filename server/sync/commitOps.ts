import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { uniqBy } from 'es-toolkit';

import { listPrefetchQueries } from '../../domain/sync/applyOp';
import { applyBatchEntry, isPendingOp, type BatchEntry } from '../../domain/sync/opBatch';
import type { OpResult } from '../../domain/sync/protocol';
import type { RowStore } from '../../domain/sync/rowStore';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { createDirectStatements, type CommitStatements } from './commitStatements';
import { computeChange } from './computeChange';
import { getQueryKey, HouseholdSnapshot } from './householdSnapshot';
import { lockHousehold } from './householdTransaction';
import type { ReadResult } from './readRows';
import type { LedgerEntry } from './writeRows';

const TIME_SLICE_MS = 10;

export interface OpsSubmission {
  tokenHash: string;
  entries: BatchEntry[];
}

/** Null when the submission's session is not a member of the household; nothing of it was applied. */
export type SubmissionOutcome = OpResult[] | null;

interface Commit {
  outcomes: SubmissionOutcome[];
  version: number;
}

/** Yields between ops once it has used a time slice, so that a costly batch delays only its own household. */
async function applySubmissions(
  store: RowStore,
  submissions: OpsSubmission[],
  { membersByTokenHash, ledger }: ReadResult,
  now: string,
) {
  const resultsById = new Map(ledger.map((result) => [result.id, result]));
  const ledgerEntries: LedgerEntry[] = [];
  let sliceEndMs = performance.now() + TIME_SLICE_MS;

  async function applyEntries(entries: BatchEntry[], memberId: string): Promise<OpResult[]> {
    const results: OpResult[] = [];
    for (const entry of entries) {
      if (performance.now() > sliceEndMs) {
        await yieldToEventLoop();
        sliceEndMs = performance.now() + TIME_SLICE_MS;
      }
      const { result, isNew } = applyBatchEntry(store, entry, resultsById, { memberId, now });
      results.push(result);
      if (isNew) ledgerEntries.push({ member_id: memberId, ...result });
    }
    return results;
  }

  const outcomes: SubmissionOutcome[] = [];
  for (const { tokenHash, entries } of submissions) {
    const member = membersByTokenHash.get(tokenHash);
    outcomes.push(member ? await applyEntries(entries, member.id) : null);
  }
  return { outcomes, ledgerEntries };
}

/** One read and one conditional write. Returns null if another writer got in between. */
async function attemptCommit(
  context: ServerContext,
  { database, readRows, writeRows }: CommitStatements,
  householdId: string,
  submissions: OpsSubmission[],
): Promise<Commit | null> {
  const ops = submissions.flatMap((submission) => submission.entries.filter(isPendingOp));
  const snapshot = new HouseholdSnapshot(householdId);
  const opQueries = uniqBy(ops.flatMap(listPrefetchQueries), getQueryKey);
  const read = await readRows({
    snapshot,
    queries: [{ table: 'households', criteria: { id: householdId } }, ...opQueries],
    opRequests: {
      tokenHashes: submissions.map((submission) => submission.tokenHash),
      opIds: ops.map((op) => op.id),
      now: context.getNow(),
    },
  });

  const { result, writes, jobs } = await computeChange(context, database, snapshot, (store, now) =>
    applySubmissions(store, submissions, read, now),
  );

  const changeSet = { householdId, baseVersion: read.version ?? 0, writes, jobs, ledgerEntries: result.ledgerEntries };
  const version = await writeRows(changeSet);
  return version === null ? null : { outcomes: result.outcomes, version };
}

/** Applies submissions to one household in a single durable commit. Only a conflict costs a lock. */
export async function commitOps(
  context: ServerContext,
  statements: CommitStatements,
  householdId: string,
  submissions: OpsSubmission[],
): Promise<SubmissionOutcome[]> {
  const commit =
    (await attemptCommit(context, statements, householdId, submissions)) ??
    (await runInTransaction(context.pool, async (database) => {
      await lockHousehold(database, householdId);
      return attemptCommit(context, createDirectStatements(database, context.tableColumns), householdId, submissions);
    }));
  if (!commit) throw new Error(`Household ${householdId} changed while it was locked`);
  context.notifier.publish(householdId, commit.version);
  return commit.outcomes;
}
