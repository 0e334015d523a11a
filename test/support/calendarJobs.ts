import { expect } from 'vitest';

const IS_CALENDAR_JOB = `task_identifier ~ 'calendar|google'`;

/** Waits for every calendar job that is running or about to. A job that is backing off does not count. */
export async function waitForCalendarJobs(server) {
  const query = `select task_identifier, last_error from graphile_worker.jobs where ${IS_CALENDAR_JOB} and run_at < now() + interval '10 seconds'`;
  await expect.poll(async () => (await server.context.pool.query(query)).rows, { timeout: 50_000 }).toEqual([]);
}

/** Runs the 15-minute refresh of one feed or Google account now. */
export async function runScheduledSync(server, id) {
  const { pool } = server.context;
  await pool.query(`select graphile_worker.add_job('schedule_calendar_syncs')`);
  await expect
    .poll(
      async () =>
        (await pool.query(`select from graphile_worker.jobs where task_identifier = 'schedule_calendar_syncs'`))
          .rowCount,
    )
    .toBe(0);
  await pool.query(
    `select graphile_worker.reschedule_jobs(array[id], run_at := now() + case when key like '%:' || $1 then interval '0' else '1 day' end)
     from graphile_worker.jobs where ${IS_CALENDAR_JOB}`,
    [id],
  );
  await waitForCalendarJobs(server);
}
