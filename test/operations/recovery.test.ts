import { expect, onTestFinished, vi } from 'vitest';

import { runAdminQuery } from '../../dev/server/database';
import { migrateDatabase } from '../../server/database/migrate';
import { startJobWorker } from '../../server/jobs/worker';
import { createLogger } from '../../server/logger';
import { startHeldPull } from '../support/heldPull';
import { test } from '../support/serverFixture';

function terminateConnections({ database }) {
  return runAdminQuery('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
    database.name,
  ]);
}

test("a server hears other servers' changes again after PostgreSQL dropped its connections", async ({
  server,
  family: { owner },
}) => {
  await terminateConnections(server);
  await expect.poll(async () => (await fetch(`${server.url}/health`)).status).toBe(200);
  const findListener = () =>
    runAdminQuery(
      "select from pg_stat_activity where datname = $1 and query ~ '^(listen household_changes|select pg_notify)'",
      [server.database.name],
    );
  await expect.poll(findListener).toMatchObject({ rowCount: 1 });
  const { outcome } = await startHeldPull(server, owner);
  await server.context.pool.query(`delete from sessions; notify household_changes, '${owner.householdId}:Infinity'`);

  expect(await outcome).toMatchObject({ status: 401 });
});

test('a job that an outage interrupted runs again as soon as the database is back', async ({ server }) => {
  const { name } = server.database;
  const runJob = vi.fn().mockImplementationOnce(async () => {
    await runAdminQuery(`alter database ${name} allow_connections false`);
    await terminateConnections(server);
  });
  let logText = '';
  const logger = createLogger('error', { write: (line) => (logText += line) });
  const worker = await startJobWorker({ ...server.context, logger }, [
    { createJobHandlers: () => ({ test_job: runJob }) },
  ]);
  onTestFinished(() => worker.stop());

  await server.context.pool.query("select graphile_worker.add_job('test_job')");
  await expect.poll(() => logText).toContain('The job runner failed');
  await runAdminQuery(`alter database ${name} allow_connections true`);

  await expect.poll(() => runJob.mock.calls).toHaveLength(2);
});

test("a sweep unlocks a killed server's job and leaves a running server's locked", async ({ server }) => {
  await server.restart();
  const { pool } = server.context;
  const listRunners = () =>
    pool.query("select application_name from pg_stat_activity where datname = $1 and application_name ~ '^pool-'", [
      server.database.name,
    ]);
  await expect.poll(listRunners).toMatchObject({ rowCount: 1 });
  const runnerId = (await listRunners()).rows[0].application_name;
  await pool.query("select graphile_worker.add_job('locked_job', job_key := id) from unnest($1::text[]) id", [
    [runnerId, 'pool-killed'],
  ]);
  await pool.query(
    "update graphile_worker._private_jobs set locked_by = key, locked_at = now() - interval '1 hour' where key ~ '^pool-'",
  );
  const listLocks = () => pool.query('select locked_by from graphile_worker.jobs where locked_by = key');

  await expect.poll(listLocks, { timeout: 30_000 }).toMatchObject({ rows: [{ locked_by: runnerId }] });
});

test('a release refuses a database that a newer release has migrated', async ({ server }) => {
  const { pool, logger } = server.context;
  await pool.query("insert into schema_migrations (name, run_on) values ('9999_future', now())");

  await expect(migrateDatabase(pool, logger)).rejects.toThrow('has migration 9999_future, which this release lacks');
});
