import { parseCronItems, run, type TaskList } from 'graphile-worker';

import type { ServerArea, ServerContext } from '../context';
import { createPool } from '../database/pool';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 3;

export interface JobWorker {
  stop(): Promise<void>;
}

export async function startJobWorker(context: ServerContext, areas: ServerArea[]): Promise<JobWorker> {
  const taskList: TaskList = {};
  for (const area of areas) Object.assign(taskList, area.createJobHandlers?.(context));

  // A pool of its own, so that polling for jobs never takes a connection from a request.
  const pool = createPool(context.settings.DATABASE_URL, context.logger, { max: JOB_CONCURRENCY });
  const runner = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(areas.flatMap((area) => area.cronItems ?? [])),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
