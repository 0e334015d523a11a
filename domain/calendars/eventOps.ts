import { pick, pickBy, union } from 'es-toolkit';

import { assertAllowed, DomainError, parseInput } from '../errors';
import { resolveMemberIds } from '../households/members';
import { assertAdult } from '../households/roles';
import type { OpPayload } from '../sync/protocol';
import { createRow, mergeFields, overwriteFields } from '../sync/row';
import { assertIdUnused, requireRow } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { eventChangesSchema, MAX_SKIPPED_DATE_COUNT, newEventSchema } from './schemas';
import type { CalendarEvent, EventTimes } from './types';

export const TIME_FIELDS = ['start_at', 'end_at', 'all_day'] as const;

export const EVENT_DEFAULTS = {
  source_id: null,
  external_id: null,
  all_day: false,
  color: null,
  is_busy: true,
  recurrence_rule: null,
  repeat_until: null,
  skipped_dates: [],
  replaced_occurrence: null,
  deleted_at: null,
} satisfies Partial<CalendarEvent>;

const IMPORTED_EVENT_FIELDS = ['id', 'color', 'member_ids'];

function assertValidTimes({ start_at: startAt, end_at: endAt, all_day: isAllDay }: EventTimes): void {
  if (endAt <= startAt) throw new DomainError(422, 'end_not_after_start', 'end_at: must be after start_at');
  if (isAllDay && ![startAt, endAt].every((timestamp) => timestamp.endsWith('T00:00:00.000Z'))) {
    throw new DomainError(422, 'invalid_input', 'start_at and end_at must be UTC midnights when all_day is true');
  }
}

export function insertEvent(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp, now } = context;
  assertAdult(actor, 'create events');
  assertAllowed(!payload.source_id, "A calendar's events are written by PUT /calendar-sources/:id/events");
  const fields = parseInput(newEventSchema, payload);
  const event: CalendarEvent = createRow(payload.id, household.id, stamp, {
    ...EVENT_DEFAULTS,
    ...fields,
    member_ids: resolveMemberIds(fields.member_ids ?? [], context),
  });
  assertValidTimes(event);
  assertIdUnused(store, 'events', event.id);

  // Two phones may each detach the same occurrence. The later arrival replaces the earlier one.
  if (event.replaced_occurrence) {
    for (const duplicate of store.find('events', { replaced_occurrence: event.replaced_occurrence })) {
      store.put('events', overwriteFields(duplicate, { deleted_at: duplicate.deleted_at ?? now }, stamp));
    }
  }
  store.put('events', event);
}

export function updateEvent(payload: OpPayload, context: OpContext): void {
  const { store, actor, stamp } = context;
  assertAdult(actor, 'edit events');
  const event = requireRow(store, 'events', payload.id);
  assertAllowed(
    event.source_id === null || Object.keys(payload).every((field) => IMPORTED_EVENT_FIELDS.includes(field)),
    'Only color and member_ids of an imported event can be changed',
  );
  const { skip_date: skipDate, restore_date: restoreDate, ...changes } = parseInput(eventChangesSchema, payload);
  if (changes.member_ids) changes.member_ids = resolveMemberIds(changes.member_ids, context);

  // The time fields win or lose together, so that two valid edits never merge into an invalid range.
  const changesTimes = TIME_FIELDS.some((field) => field in changes);
  const times = changesTimes ? pick({ ...event, ...changes }, TIME_FIELDS) : undefined;
  if (times) assertValidTimes(times);

  // Ops add and remove single dates, so that skips made on different phones all survive.
  const skippedDates = union(event.skipped_dates, skipDate ? [skipDate] : []).filter((date) => date !== restoreDate);
  if (skippedDates.length > MAX_SKIPPED_DATE_COUNT) {
    throw new DomainError(422, 'invalid_input', `skip_date: a series skips at most ${MAX_SKIPPED_DATE_COUNT} dates`);
  }
  store.put('events', { ...mergeFields(event, { ...changes, ...times }, stamp), skipped_dates: skippedDates.sort() });
}

export function deleteEvent(payload: OpPayload, { store, actor, stamp, now }: OpContext): void {
  assertAdult(actor, 'delete events');
  const event = requireRow(store, 'events', payload.id);
  assertAllowed(event.source_id === null, 'An imported event can be deleted only in its own calendar');
  store.put('events', mergeFields(event, { deleted_at: now }, stamp));
}

export function buildEventUndoPayload(payload: OpPayload, before: CalendarEvent): OpPayload {
  const undoPayload: OpPayload = { ...pickBy(before, (_value, field) => field in payload), id: payload.id };
  if (payload.skip_date) undoPayload.restore_date = payload.skip_date;
  if (payload.restore_date) undoPayload.skip_date = payload.restore_date;
  return undoPayload;
}
