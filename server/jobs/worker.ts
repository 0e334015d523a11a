import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import { parseCronItems, run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';

import type { ServerArea, ServerContext } from '../context';
import { createPool } from '../database/pool';
import { startAbandonedJobSweep } from './abandonedJobs';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;

export interface JobWorker {
  stop(): Promise<void>;
}

/** Resolves when `runner` has ended, by itself or because `signal` aborted. */
async function waitForRunnerEnd(runner: Runner, signal: AbortSignal): Promise<void> {
  let stopping: Promise<void> | undefined;
  // `stop` rejects when the runner has already begun to stop by itself.
  const stopRunner = () => (stopping = runner.stop().catch(noop));
  if (signal.aborted) void stopRunner();
  signal.addEventListener('abort', stopRunner);
  await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
  await stopping;
}

export async function startJobWorker(context: ServerContext, areas: ServerArea[]): Promise<JobWorker> {
  const { settings, logger } = context;
  const taskList: TaskList = {};
  for (const area of areas) Object.assign(taskList, area.createJobHandlers?.(context));

  // A pool of its own, so that polling for jobs never takes a connection from a request.
  const pool = createPool(settings.DATABASE_URL, logger, { max: JOB_CONCURRENCY });
  const events: WorkerEvents = new EventEmitter();
  let workerPoolId: string | undefined;
  events.on('pool:create', ({ workerPool }) => (workerPoolId = workerPool.id));
  const stopSweep = startAbandonedJobSweep(pool, events, logger);

  async function startRunner(): Promise<Runner> {
    // The sweep would miss the previous runner's jobs while a pooled connection still has its name.
    if (workerPoolId) await pool.query('select graphile_worker.force_unlock_workers($1)', [[workerPoolId]]);
    return run({
      pgPool: pool,
      taskList,
      parsedCronItems: parseCronItems(areas.flatMap((area) => area.cronItems ?? [])),
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      events,
      // Unbatched, a failure to record a job's result is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  // graphile-worker shuts down for good when a database outage keeps it from recording a job's result.
  async function superviseRunner(firstRunner: Runner, signal: AbortSignal): Promise<void> {
    for (let isFirstRun = true; !signal.aborted; isFirstRun = false) {
      try {
        await waitForRunnerEnd(isFirstRun ? firstRunner : await startRunner(), signal);
      } catch (error) {
        logger.error({ err: error }, 'The job runner failed');
      }
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(noop);
    }
  }

  const controller = new AbortController();
  const supervision = superviseRunner(await startRunner(), controller.signal);
  return {
    async stop() {
      stopSweep();
      controller.abort();
      await supervision;
      await pool.end();
    },
  };
}
