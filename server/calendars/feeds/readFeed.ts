import path from 'node:path';

import type { TimeWindow } from '../../../domain/calendars/types';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../database/getOnlyRow';
import { createWorkerFunction } from '../../workers/workerFunction';
import type { parseCalendar, ParsedCalendar } from '../ics/parseCalendar';

const parseCalendarInWorker = createWorkerFunction<typeof parseCalendar>({
  modulePath: path.join(__dirname, '../ics/parseCalendar.ts'),
  exportName: 'parseCalendar',
  // Rules have iteration limits of their own. This allows for a 5 MB feed on a cold thread of a busy server.
  timeoutMs: 20_000,
});

export async function readFeed(
  context: ServerContext,
  householdId: string,
  url: string,
  window: TimeWindow,
): Promise<ParsedCalendar> {
  const { time_zone: timeZone } = getOnlyRow(
    await context.pool.query<{ time_zone: string }>('select time_zone from households where id = $1', [householdId]),
  );
  const { body } = await context.fetchPublicResource(url, { accept: 'text/calendar, */*;q=0.5' });
  return parseCalendarInWorker({ bytes: body, window, timeZone, householdId });
}
