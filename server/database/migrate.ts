import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../jobs/workerLogger';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');
const MIGRATION_LOCK_ID = 6_837_666;

/** Applies pending migrations. Servers that start together take turns through an advisory lock. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });
    await runMigrationFiles({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
