import {
  listEventCopies,
  planCopyChanges,
  type CopyChange,
  type EventCopy,
} from '../../../domain/calendars/eventCopies';
import { setSyncError } from '../../../domain/calendars/syncStatus';
import { getSyncWindow, padWindow } from '../../../domain/calendars/timeWindow';
import type { CalendarEvent, CalendarSource } from '../../../domain/calendars/types';
import { DomainError } from '../../../domain/errors';
import { isPremium } from '../../../domain/households/plan';
import type { Household } from '../../../domain/households/types';
import { pickLanguage } from '../../../domain/languages';
import type { ServerContext } from '../../context';
import { getTranslator } from '../../i18n';
import { changeHousehold } from '../../sync/householdTransaction';
import type { GoogleClient } from './client';
import { HOUSEHOLD_PROPERTY, toExistingCopies, toGoogleEvent } from './eventMapping';
import { isFailure } from './failures';

/** Keeps one job short, so that a long first write neither holds up other jobs nor outlives a lapse. */
const MAX_WRITES_PER_RUN = 50;

interface WriteState {
  household: Household;
  events: CalendarEvent[];
  language: string;
}

/** Returns undefined unless the source is still a write target that Google lets us write to. */
async function loadWriteState({ pool }: ServerContext, sourceId: string) {
  const { rows } = await pool.query<WriteState>(
    `select users.language,
       (select sync_json::json from households where id = sources.household_id) as household,
       (select coalesce(json_agg(sync_json::json), '[]') from events
        where household_id = sources.household_id and source_id is null and deleted_at is null) as events
     from calendar_sources sources
     join google_accounts on google_accounts.id = sources.google_account_id
     join members on members.id = sources.member_id
     join users on users.id = members.user_id
     where sources.id = $1 and sources.write_target and google_accounts.can_write`,
    [sourceId],
  );
  return rows[0];
}

function applyChange(
  client: GoogleClient,
  { external_id: calendarId, household_id: householdId }: CalendarSource,
  change: CopyChange<EventCopy & { id: string }>,
  explanation: string,
): Promise<void> {
  if (change.type === 'delete') return client.deleteEvent(calendarId, change.existing.id);
  const event = toGoogleEvent(change.copy, householdId, explanation);
  if (change.type === 'update') return client.patchEvent(calendarId, change.existing.id, event);
  // Google's default alerts would ring for events that belong to someone else in the household.
  const reminders = { useDefault: false };
  return client.insertEvent(calendarId, change.copy.key.replace(/[-/]/g, ''), { ...event, reminders });
}

/** Brings a write target's copies in line with the household's events. Returns whether changes remain. */
export async function writeCopies(
  context: ServerContext,
  client: GoogleClient,
  source: CalendarSource,
): Promise<boolean> {
  const state = await loadWriteState(context, source.id);
  if (!state || !isPremium(state.household, context.getNow())) return false;
  const { household, events, language } = state;
  const window = getSyncWindow(context.getNow());
  const explanation = getTranslator(pickLanguage([language]))('calendar.copyNote');
  let refusalCount = 0;
  function countRefusal(error: unknown): undefined {
    if (!(error instanceof DomainError) && !isFailure(error, 'refused', 'gone')) throw error;
    refusalCount += 1;
  }

  const taggedEvents = await client
    .listEvents(source.external_id, padWindow(window), `${HOUSEHOLD_PROPERTY}=${household.id}`)
    .catch(countRefusal);
  const copies = listEventCopies(events, window, household.time_zone);
  const changes = taggedEvents ? planCopyChanges(copies, toExistingCopies(taggedEvents, household.id), window) : [];
  for (const change of changes.slice(0, MAX_WRITES_PER_RUN)) {
    await applyChange(client, source, change, explanation).catch(countRefusal);
  }

  if (refusalCount > 0 || source.last_error === 'write_refused') {
    const code = refusalCount > 0 ? 'write_refused' : null;
    await changeHousehold(context, household.id, (store) => setSyncError(store, source.id, code));
  }
  return changes.length > MAX_WRITES_PER_RUN && refusalCount < MAX_WRITES_PER_RUN;
}
