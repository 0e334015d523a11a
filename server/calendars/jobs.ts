import type { CronItem, TaskList } from 'graphile-worker';
import { z } from 'zod';

import { getSyncSettingsKey } from '../../domain/calendars/syncStatus';
import type { CalendarSource } from '../../domain/calendars/types';
import { isPremium } from '../../domain/households/plan';
import { idSchema } from '../../domain/input/schemas';
import type { RowReader } from '../../domain/sync/rowStore';
import type { ServerContext } from '../context';
import type { JobPlanner, JobRequest } from '../jobs/jobRequest';
import { syncFeed } from './feeds/syncFeed';
import { syncGoogleAccount, type SyncMode } from './google/syncAccount';

const SCHEDULE_JOB = 'schedule_calendar_syncs';
const FEED_JOB = 'sync_calendar_feed';
const GOOGLE_JOBS = { full: 'sync_google_account', write: 'write_google_copies' };
/** A higher number runs later, so that routine refreshes never delay a reminder. */
const REFRESH_PRIORITY = 10;

const payloadSchema = z.object({ id: idSchema });

export const calendarCronItems: CronItem[] = [{ task: SCHEDULE_JOB, match: '*/15 * * * *' }];

function buildJob(identifier: string, id: string): JobRequest {
  return { identifier, payload: { id }, key: `${identifier}:${id}` };
}

function planSourceSync(source: CalendarSource): JobRequest[] {
  if (source.provider === 'feed' && source.shared) return [buildJob(FEED_JOB, source.id)];
  const isActive = source.shared || source.write_target;
  return source.google_account_id && isActive ? [buildJob(GOOGLE_JOBS.full, source.google_account_id)] : [];
}

function planCopyWrites(rows: RowReader): JobRequest[] {
  return rows
    .find('calendar_sources', { write_target: true })
    .flatMap(({ google_account_id: accountId }) => (accountId ? buildJob(GOOGLE_JOBS.write, accountId) : []));
}

export const planCalendarJobs: JobPlanner = ({ table, id, row }, { before, after, now }) => {
  if (!row) return [];
  if (table === 'events' && row.source_id === null) return planCopyWrites(after);
  if (table === 'google_accounts' && !row.needs_reconnect && before.get(table, id)) {
    return [buildJob(GOOGLE_JOBS.full, id)];
  }
  if (table === 'households' && isPremium(row, now)) {
    const previous = before.get(table, id);
    return previous && !isPremium(previous, now) ? planCopyWrites(after) : [];
  }
  if (table === 'calendar_sources') {
    const jobs = planSourceSync(row);
    const previous = jobs.length > 0 && before.get(table, id);
    if (!previous) return [];
    const wasErased = previous.last_synced_at !== null && row.last_synced_at === null;
    return wasErased || getSyncSettingsKey(previous) !== getSyncSettingsKey(row) ? jobs : [];
  }
  return [];
};

/** Each calendar keeps its own offset within the 15 minutes, which spreads the load. */
async function scheduleSyncs({ pool }: ServerContext): Promise<void> {
  await pool.query(
    `select graphile_worker.add_job(
       identifier, json_build_object('id', id), job_key := identifier || ':' || id, job_key_mode := 'preserve_run_at',
       run_at := now() + abs(hashtext(id::text) % 840) * interval '1 second', priority := $3, max_attempts := 3)
     from (
       select $1::text as identifier, id from calendar_sources where provider = 'feed' and shared
       union all
       select $2::text, id from google_accounts where not needs_reconnect
     ) due`,
    [FEED_JOB, GOOGLE_JOBS.full, REFRESH_PRIORITY],
  );
}

export function createCalendarJobHandlers(context: ServerContext): TaskList {
  function createGoogleHandler(mode: SyncMode): TaskList[string] {
    return async (payload, { addJob }) => {
      const { id } = payloadSchema.parse(payload);
      const runAt = await syncGoogleAccount(context, id, mode);
      const { identifier, key } = buildJob(GOOGLE_JOBS[mode], id);
      if (runAt) await addJob(identifier, { id }, { jobKey: key, runAt, priority: REFRESH_PRIORITY });
    };
  }
  return {
    [SCHEDULE_JOB]: () => scheduleSyncs(context),
    [FEED_JOB]: (payload) => syncFeed(context, payloadSchema.parse(payload).id),
    [GOOGLE_JOBS.full]: createGoogleHandler('full'),
    [GOOGLE_JOBS.write]: createGoogleHandler('write'),
  };
}
