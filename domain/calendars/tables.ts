import type { OpDraft } from '../sync/protocol';
import { getDeletedRowExpiry } from '../sync/row';
import { createIdQueries, type RowQuery } from '../sync/rowStore';
import type { RulesByTable } from '../sync/tableRules';
import { buildEventUndoPayload, deleteEvent, insertEvent, updateEvent } from './eventOps';
import { newEventSchema } from './schemas';
import { deleteSource, insertSource, updateSource } from './sourceOps';
import type { CalendarEvent, CalendarSource, GoogleAccount } from './types';

export interface CalendarTables {
  google_accounts: GoogleAccount;
  calendar_sources: CalendarSource;
  events: CalendarEvent;
}

function listMemberQueries({ payload }: OpDraft): RowQuery[] {
  return createIdQueries('members', newEventSchema.shape.member_ids.safeParse(payload.member_ids).data ?? []);
}

function listSourceQueries(draft: OpDraft): RowQuery[] {
  const { op, payload } = draft;
  const changesEvents = payload.shared === false || payload.busy_only === true || 'member_ids' in payload;
  const queries = listMemberQueries(draft);
  if (op === 'delete' || (op === 'update' && changesEvents)) {
    queries.push({ table: 'events', criteria: { source_id: payload.id } });
  }
  return queries;
}

function listEventQueries(draft: OpDraft): RowQuery[] {
  // The server reads the write targets to plan outbound jobs.
  const queries: RowQuery[] = [{ table: 'calendar_sources', criteria: { write_target: true } }];
  const occurrenceKey = newEventSchema.shape.replaced_occurrence.safeParse(draft.payload.replaced_occurrence).data;
  if (occurrenceKey) queries.push({ table: 'events', criteria: { replaced_occurrence: occurrenceKey } });
  return [...queries, ...listMemberQueries(draft)];
}

export const calendarRules: RulesByTable<CalendarTables> = {
  google_accounts: { getAudience: (account) => account.member_id },
  calendar_sources: {
    insert: insertSource,
    update: updateSource,
    delete: deleteSource,
    listPrefetchQueries: listSourceQueries,
    getAudience: (source) => (source.shared ? 'everyone' : source.member_id),
  },
  events: {
    insert: insertEvent,
    update: updateEvent,
    delete: deleteEvent,
    listPrefetchQueries: listEventQueries,
    getExpiry: getDeletedRowExpiry,
    buildUndoPayload: buildEventUndoPayload,
  },
};
