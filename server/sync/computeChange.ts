import { OverlayStore, type RowWrite } from '../../domain/sync/overlayStore';
import type { RowStore } from '../../domain/sync/rowStore';
import type { ChangeContext } from '../context';
import type { Database } from '../database/pool';
import type { JobRequest } from '../jobs/jobRequest';
import type { HouseholdSnapshot } from './householdSnapshot';
import { readRows } from './readRows';

/** Reads and writes a household's rows. It must be pure: it runs again after each missed read. */
export type HouseholdChange<Result> = (store: RowStore, now: string) => Result;

interface ComputedChange<Result> {
  result: Result;
  writes: RowWrite[];
  jobs: JobRequest[];
}

/** Runs `change` in memory, loading rows until a run reads only rows that `snapshot` holds. */
export async function computeChange<Result>(
  context: ChangeContext,
  database: Database,
  snapshot: HouseholdSnapshot,
  change: HouseholdChange<Result | Promise<Result>>,
): Promise<ComputedChange<Result>> {
  const now = context.getNow();

  async function runChange(): Promise<ComputedChange<Result>> {
    const store = new OverlayStore(snapshot);
    const result = await change(store, now);
    const writes = store.listWrites();
    const jobs = context.jobPlanners.flatMap((planJobs) =>
      writes.flatMap((write) => planJobs(write, { before: snapshot, after: store, now })),
    );
    return { result, writes, jobs: [...new Map(jobs.map((job) => [job.key, job])).values()] };
  }

  for (;;) {
    let computed: ComputedChange<Result> | undefined;
    let failure: unknown;
    try {
      computed = await runChange();
    } catch (error) {
      failure = error;
    }
    const queries = snapshot.takeMissedQueries();
    if (queries.length > 0) await readRows(database, context.tableColumns, { snapshot, queries });
    else if (computed) return computed;
    else throw failure;
  }
}
