import type { RowWrite } from '../../domain/sync/overlayStore';
import type { RowReader } from '../../domain/sync/rowStore';

/** A graphile-worker job, added in the statement that stores the rows that caused it. */
export interface JobRequest {
  identifier: string;
  /** Ids only: payloads are not erased with the household's rows. */
  payload: Record<string, string>;
  /** A waiting job with the same key is replaced. */
  key: string;
  /** Defaults to now. */
  runAt?: string;
}

export interface JobPlanningContext {
  before: RowReader;
  after: RowReader;
  now: string;
}

/** Returns the jobs that one written row calls for. It must be pure, because it may run more than once. */
export type JobPlanner = (write: RowWrite, context: JobPlanningContext) => JobRequest[];
