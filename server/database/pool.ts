import { userInfo } from 'node:os';

import pg, { type Pool, type PoolClient, type PoolConfig } from 'pg';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from './errors';

/** A pool, or one connection inside a transaction. */
export type Database = Pick<Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// pg falls back to $USER, which may be unset. psql uses the operating system's user.
pg.defaults.user ||= userInfo().username;

export function buildConnectionConfig(databaseUrl: string): PoolConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

export function createPool(databaseUrl: string, logger: Logger, config: PoolConfig = {}): Pool {
  const pool = new pg.Pool({ ...buildConnectionConfig(databaseUrl), ...config });
  // Without these listeners a dropped connection, idle or checked out, would crash the process.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: Pool,
  run: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('begin');
    const result = await run(client);
    await client.query('commit');
    return result;
  } catch (error) {
    // Closing a broken connection rolls back too, without waiting for a second timeout.
    isBroken = isDatabaseUnavailable(error);
    if (!isBroken) await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
