import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message, meta) => {
    // A failure's message quotes the error text, which may hold user data.
    if (level === 'error') logger.error({ err: meta?.error, scope }, 'Job queue error');
    else logger.debug(message);
  });
}
