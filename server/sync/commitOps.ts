import { listPrefetchQueries } from '../../domain/sync/applyOp';
import { applyOpBatch, isPendingOp, type BatchEntry } from '../../domain/sync/opBatch';
import type { OpResult } from '../../domain/sync/protocol';
import type { ServerContext } from '../context';
import { runInTransaction, type Database } from '../database/pool';
import { computeChange } from './computeChange';
import { HouseholdSnapshot } from './householdSnapshot';
import { lockHousehold } from './householdTransaction';
import { readRows } from './readRows';
import { writeRows, type LedgerEntry } from './writeRows';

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

/** One read and one conditional write. Returns null if another writer got in between. */
async function attemptCommit(
  context: ServerContext,
  database: Database,
  householdId: string,
  submissions: OpsSubmission[],
): Promise<Commit | null> {
  const ops = submissions.flatMap((submission) => submission.entries.filter(isPendingOp));
  const snapshot = new HouseholdSnapshot(householdId);
  const {
    version: baseVersion,
    membersByTokenHash,
    ledger,
  } = await readRows(database, context.tableColumns, snapshot, {
    queries: [{ table: 'households', criteria: { id: householdId } }, ...ops.flatMap(listPrefetchQueries)],
    opRequests: {
      tokenHashes: submissions.map((submission) => submission.tokenHash),
      opIds: ops.map((op) => op.id),
      now: context.getNow(),
    },
  });

  const { result, writes, jobs } = await computeChange(context, database, snapshot, (store, now) => {
    const knownResults = [...ledger];
    const ledgerEntries: LedgerEntry[] = [];
    const outcomes = submissions.map(({ tokenHash, entries }) => {
      const member = membersByTokenHash[tokenHash];
      if (!member) return null;
      const { results, newResults } = applyOpBatch(store, entries, knownResults, { memberId: member.id, now });
      knownResults.push(...newResults);
      ledgerEntries.push(...newResults.map((newResult) => ({ ...newResult, member_id: member.id })));
      return results;
    });
    return { outcomes, ledgerEntries };
  });

  const changeSet = { householdId, baseVersion: baseVersion ?? 0, writes, jobs, ledgerEntries: result.ledgerEntries };
  const version = await writeRows(database, context.tableColumns, changeSet);
  return version === null ? null : { outcomes: result.outcomes, version };
}

/** Applies submissions to one household in a single durable commit. Only a conflict costs a lock. */
export async function commitOps(
  context: ServerContext,
  householdId: string,
  submissions: OpsSubmission[],
): Promise<SubmissionOutcome[]> {
  const commit =
    (await attemptCommit(context, context.pool, householdId, submissions)) ??
    (await runInTransaction(context.pool, async (database) => {
      await lockHousehold(database, householdId);
      return attemptCommit(context, database, householdId, submissions);
    }));
  if (!commit) throw new Error(`Household ${householdId} changed while it was locked`);
  context.notifier.publish(householdId, commit.version);
  return commit.outcomes;
}
