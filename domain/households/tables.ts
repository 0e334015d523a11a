import { assertAllowed, parseInput } from '../errors';
import type { OpPayload } from '../sync/protocol';
import { mergeFields } from '../sync/row';
import { requireRow } from '../sync/rowStore';
import type { OpContext, RulesByTable } from '../sync/tableRules';
import { moveRepeatsToTimeZone } from '../tasks/schedule';
import { assertAdult } from './roles';
import { householdChangesSchema, memberChangesSchema } from './schemas';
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
  const updated = mergeFields(household, parseInput(householdChangesSchema, payload), stamp);
  store.put('households', updated);
  if (updated.time_zone !== household.time_zone) moveRepeatsToTimeZone(store, household.time_zone, updated.time_zone);
}

function updateMember(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  assertAllowed(payload.id === actor.id, 'A member may edit only their own row');
  assertFieldsAbsent(payload, ['role', 'user_id', 'household_id']);
  store.put('members', mergeFields(actor, parseInput(memberChangesSchema, payload), stamp));
}

export const householdRules: RulesByTable<HouseholdTables> = {
  households: { update: updateHousehold },
  members: { update: updateMember },
  invites: { getAudience: () => 'adults', getExpiry: (invite) => invite.expires_at },
};
