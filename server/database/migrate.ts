import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../jobs/workerLogger';
import type { Database } from './pool';

export const MIGRATION_OPTIONS = {
  dir: path.join(__dirname, '..', 'migrations'),
  direction: 'up',
  migrationsTable: 'schema_migrations',
  noLock: true,
} as const;
const MIGRATION_LOCK_ID = 6_837_666;

/** Older code would write null into the columns that a newer migration added. */
async function assertNoUnknownMigration(database: Database): Promise<void> {
  const knownNames = (await readdir(MIGRATION_OPTIONS.dir)).map((fileName) => path.parse(fileName).name);
  const { rows } = await database.query<{ name: string }>('select name from schema_migrations where name <> all($1)', [
    knownNames,
  ]);
  if (rows[0]) {
    throw new Error(`The database has migration ${rows[0].name}, which this release lacks; run a newer release`);
  }
}

/** Applies pending migrations. Servers that start together take turns through an advisory lock. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });
    await runMigrationFiles({ ...MIGRATION_OPTIONS, dbClient: client, log: (message) => logger.debug(message) });
    await assertNoUnknownMigration(client);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
