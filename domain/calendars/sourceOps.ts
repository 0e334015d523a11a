import { xor } from 'es-toolkit';

import { assertAllowed, DomainError, parseInput } from '../errors';
import { resolveMemberIds } from '../households/members';
import { isPremium } from '../households/plan';
import { assertAdult } from '../households/roles';
import type { OpPayload } from '../sync/protocol';
import { createRow, mergeFields } from '../sync/row';
import { assertIdUnused, requireRow, type RowStore } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { newSourceSchema, sourceChangesSchema } from './schemas';
import type { CalendarSource } from './types';

/** What any adult may change on a shared calendar. */
const HOUSEHOLD_FIELDS = ['id', 'color', 'member_ids'];

type NewSource = Pick<CalendarSource, 'id' | 'household_id' | 'member_id' | 'provider' | 'external_id' | 'name'> &
  Partial<CalendarSource>;

/** A source is private, and about the member who connected it, unless `fields` say otherwise. */
export function createSource(fields: NewSource, stamp: string): CalendarSource {
  return createRow(fields.id, fields.household_id, stamp, {
    shared: false,
    write_target: false,
    busy_only: false,
    is_writable: false,
    color: null,
    installation_id: null,
    google_account_id: null,
    last_synced_at: null,
    last_error: null,
    ...fields,
    member_ids: fields.member_ids?.length ? fields.member_ids : [fields.member_id],
  });
}

function eraseEvents(store: RowStore, sourceId: string): void {
  for (const event of store.find('events', { source_id: sourceId })) store.remove('events', event.id);
}

export function eraseSource(store: RowStore, sourceId: string): void {
  eraseEvents(store, sourceId);
  store.remove('calendar_sources', sourceId);
}

/** Stores `changed` and brings its events in line: erased, stripped of titles, or given to other people. */
export function saveSource(store: RowStore, changed: CalendarSource): void {
  const previous = requireRow(store, 'calendar_sources', changed.id);
  const source = { ...changed, member_ids: changed.member_ids.length > 0 ? changed.member_ids : [changed.member_id] };
  if (!source.shared) {
    if (previous.shared) eraseEvents(store, source.id);
    return store.put('calendar_sources', { ...source, last_synced_at: null, last_error: null });
  }
  store.put('calendar_sources', source);

  const hasNewPeople = xor(source.member_ids, previous.member_ids).length > 0;
  if (!hasNewPeople && (previous.busy_only || !source.busy_only)) return;
  for (const event of store.find('events', { source_id: source.id })) {
    const followsSource = hasNewPeople && xor(event.member_ids, previous.member_ids).length === 0;
    const title = source.busy_only ? '' : event.title;
    if (followsSource || title !== event.title) {
      store.put('events', { ...event, title, member_ids: followsSource ? source.member_ids : event.member_ids });
    }
  }
}

function assertCanBeWriteTarget(source: CalendarSource, { household, now }: OpContext): void {
  if (!isPremium(household, now)) throw new DomainError(402, 'premium_required', 'write_target needs the premium plan');
  if (!source.is_writable) throw new DomainError(422, 'invalid_input', 'write_target: the calendar is read-only');
}

export function insertSource(payload: OpPayload, context: OpContext): void {
  const { store, actor, household, stamp } = context;
  assertAdult(actor, 'manage calendars');
  assertAllowed((payload.member_id ?? actor.id) === actor.id, 'A member may connect only their own calendars');
  const fields = parseInput(newSourceSchema, payload);
  assertIdUnused(store, 'calendar_sources', payload.id);
  const source = createSource(
    {
      ...fields,
      id: payload.id,
      household_id: household.id,
      member_id: actor.id,
      member_ids: resolveMemberIds(fields.member_ids ?? [], context),
      is_writable: true,
    },
    stamp,
  );
  if (source.write_target) assertCanBeWriteTarget(source, context);
  store.put('calendar_sources', source);
}

export function updateSource(payload: OpPayload, context: OpContext): void {
  const { store, actor, stamp } = context;
  assertAdult(actor, 'manage calendars');
  const source = requireRow(store, 'calendar_sources', payload.id);
  const isHouseholdEdit = source.shared && Object.keys(payload).every((field) => HOUSEHOLD_FIELDS.includes(field));
  assertAllowed(source.member_id === actor.id || isHouseholdEdit, "A member may not manage another member's calendar");

  const changes = parseInput(sourceChangesSchema, payload);
  if (changes.member_ids) changes.member_ids = resolveMemberIds(changes.member_ids, context);
  if (changes.write_target && !source.write_target) assertCanBeWriteTarget(source, context);
  saveSource(store, mergeFields(source, changes, stamp));
}

export function deleteSource(payload: OpPayload, { store, actor }: OpContext): void {
  const source = requireRow(store, 'calendar_sources', payload.id);
  assertAllowed(source.member_id === actor.id, "A member may not remove another member's calendar");
  eraseSource(store, source.id);
}
