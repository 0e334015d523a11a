import { randomUUID } from 'node:crypto';

import { replaceSourceEvents, type ImportedEvent } from '../../domain/calendars/importedEvents';
import { setSyncError } from '../../domain/calendars/syncStatus';
import { getSyncWindow } from '../../domain/calendars/timeWindow';
import type { CalendarSource, SyncErrorCode, TimeWindow } from '../../domain/calendars/types';
import { DomainError } from '../../domain/errors';
import type { ServerContext } from '../context';
import { changeHousehold } from '../sync/householdTransaction';

/** The source was unshared or removed while it was being read. */
const OBSOLETE_READ_CODES = ['calendar_not_shared', 'not_found'];

function toSyncErrorCode({ code }: DomainError): SyncErrorCode {
  if (code === 'too_many_events') return code;
  return code.startsWith('fetch_') ? 'unreachable' : 'unreadable';
}

/** Stores a complete read of a calendar that the server fetches. A DomainError is recorded on the source instead. */
export async function importEvents(
  context: ServerContext,
  { id, household_id: householdId }: Pick<CalendarSource, 'id' | 'household_id'>,
  readEvents: (window: TimeWindow) => Promise<ImportedEvent[]>,
): Promise<void> {
  const window = getSyncWindow(context.getNow());
  try {
    const read = { ...window, events: await readEvents(window) };
    await changeHousehold(context, householdId, (store, now) =>
      replaceSourceEvents(store, id, read, { now, createId: randomUUID }),
    );
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    if (OBSOLETE_READ_CODES.includes(error.code)) return;
    await changeHousehold(context, householdId, (store) => setSyncError(store, id, toSyncErrorCode(error)));
  }
}
