import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';

import { createApp } from './app';
import { serverAreas } from './areas';
import type { ServerContext, ServerDependencies } from './context';
import { openDatabaseContext } from './database/databaseContext';
import { startJobWorker } from './jobs/worker';
import { installTimeZoneRules } from './timeZoneRules';

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Answers held requests, lets the others finish, and closes every connection. */
  stop(): Promise<void>;
}

const IDLE_CONNECTION_SWEEP_MS = 20;
const SHUTDOWN_GRACE_MS = 15_000;
// Longer than the 60 s for which proxies commonly reuse an idle connection, or they would answer 502.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Migrates, starts the job worker and listens. `wrapApp` lets an entry point put routes in front. */
export async function startServer(
  dependencies: ServerDependencies,
  wrapApp: (app: Express) => RequestListener = (app) => app,
): Promise<RunningServer> {
  installTimeZoneRules();
  const { settings, logger } = dependencies;
  const context: ServerContext = { ...dependencies, ...(await openDatabaseContext(settings.DATABASE_URL, logger)) };
  const jobWorker = await startJobWorker(context, serverAreas);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, wrapApp(createApp(context)));
  httpServer.listen(settings.PORT, settings.HOST);
  await once(httpServer, 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const closed = once(httpServer.close(), 'close');
      const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
      const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await context.notifier.stop();
      await Promise.all([closed, jobWorker.stop()]);
      clearInterval(sweepTimer);
      clearTimeout(graceTimer);
      await context.pool.end();
    },
  };
}
