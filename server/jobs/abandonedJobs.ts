import type { WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

const SWEEP_INTERVAL_MS = 10_000;

// The age leaves time for a runner that took a job before its connection was named.
const UNLOCK_ABANDONED_JOBS = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
  where locked_at < now() - interval '10 seconds'
    and not exists (select from pg_stat_activity where application_name = locked_by)
  having count(*) > 0`;

/**
 * Unlocks the jobs of killed servers, which graphile-worker would leave for four hours. Each runner names its LISTEN
 * connection after the id that it locks jobs with, so a lock without such a connection has no owner.
 * Returns a function that stops the sweep.
 */
export function startAbandonedJobSweep(pool: Pool, events: WorkerEvents, logger: Logger): () => void {
  const logFailure = (error: unknown) => logger.warn({ err: error }, 'The sweep for abandoned jobs failed');
  events.on('pool:listen:success', ({ client, workerPool }) => {
    const nameConnection = () => client.query("select set_config('application_name', $1, false)", [workerPool.id]);
    // The runner sends LISTEN right after this event, and pg takes one query at a time on a client.
    client.once('drain', () => void nameConnection().catch(logFailure));
  });
  const timer = setInterval(() => void pool.query(UNLOCK_ABANDONED_JOBS).catch(logFailure), SWEEP_INTERVAL_MS).unref();
  return () => clearInterval(timer);
}
