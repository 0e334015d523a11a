import { moveSeriesToTimeZone } from '../calendars/occurrences';
import { assertAllowed, parseInput } from '../errors';
import type { OpPayload } from '../sync/protocol';
import { mergeOverDefaults } from '../sync/row';
import { assertIdUnused, requireRow } from '../sync/rowStore';
import type { OpContext, RulesByTable } from '../sync/tableRules';
import { moveRepeatsToTimeZone } from '../tasks/timeZoneChange';
import { addMember } from './members';
import { assertAdult, canEditProfile } from './roles';
import { householdChangesSchema, memberChangesSchema, newChildSchema } from './schemas';
import type { Household, Invite, Member } from './types';

export interface HouseholdTables {
  households: Household;
  members: Member;
  invites: Invite;
}

function assertFieldsAbsent(payload: OpPayload, protectedFields: string[]): void {
  for (const field of protectedFields) assertAllowed(!(field in payload), `${field} cannot be written through /ops`);
}

function updateHousehold(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  assertAdult(actor, 'edit the household');
  assertFieldsAbsent(payload, ['owner_id', 'plan', 'plan_expires_at', 'former_member_ids']);
  const household = requireRow(store, 'households', payload.id);
  const updated = mergeOverDefaults(household, parseInput(householdChangesSchema, payload), stamp);
  store.put('households', updated);
  if (updated.time_zone === household.time_zone) return;
  moveRepeatsToTimeZone(store, household.time_zone, updated.time_zone);
  moveSeriesToTimeZone(store, household.time_zone, updated.time_zone);
}

/** Adds a child who has no account. Everyone else joins by invite. */
function insertChild(payload: OpPayload, { store, household, actor, stamp }: OpContext): void {
  assertAdult(actor, 'add a child');
  const { id, role = 'child', user_id = null, household_id = household.id } = payload;
  assertAllowed(role === 'child' && user_id === null, 'Only a child with no user_id can be added through /ops');
  assertAllowed(household_id === household.id, 'household_id cannot be written through /ops');
  const { display_name, color } = parseInput(newChildSchema, payload);
  assertIdUnused(store, 'members', id);
  assertAllowed(!household.former_member_ids.includes(id), `members id ${id} belongs to a former member`);

  const child = addMember(store, { id, household_id: household.id, user_id: null, display_name, role: 'child' }, stamp);
  if (color) store.put('members', { ...child, color });
}

function updateMember(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  const member = requireRow(store, 'members', payload.id);
  assertAllowed(canEditProfile(actor, member), 'A member may edit only their own row, or a child who has no account');
  assertFieldsAbsent(payload, ['role', 'user_id', 'household_id']);
  if (member.id !== actor.id) assertFieldsAbsent(payload, ['push_enabled', 'reminder_fallback']);
  store.put('members', mergeOverDefaults(member, parseInput(memberChangesSchema, payload), stamp));
}

export const householdRules: RulesByTable<HouseholdTables> = {
  households: { update: updateHousehold },
  members: { insert: insertChild, update: updateMember },
  invites: { getAudience: () => 'adults', getExpiry: (invite) => invite.expires_at },
};
