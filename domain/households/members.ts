import { uniq } from 'es-toolkit';

import { pickLeastUsedColor } from '../colors';
import { DomainError } from '../errors';
import { createRow } from '../sync/row';
import type { RowStore } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import type { Member } from './types';

export const MAX_MEMBER_COUNT = 30;

type NewMember = Pick<Member, 'id' | 'household_id' | 'user_id' | 'display_name' | 'role'>;

/** Adds a member in the household's least-used color. */
export function addMember(store: RowStore, fields: NewMember, now: string): Member {
  const members = store.find('members', {});
  if (members.length >= MAX_MEMBER_COUNT) {
    throw new DomainError(409, 'household_full', `A household holds at most ${MAX_MEMBER_COUNT} members`);
  }
  const member: Member = createRow(fields.id, fields.household_id, now, {
    ...fields,
    color: pickLeastUsedColor(members.map(({ color }) => color)),
    push_enabled: true,
    reminder_fallback: false,
  });
  store.put('members', member);
  return member;
}

type MemberLookup = Pick<OpContext, 'store' | 'household'>;

/** False for a former member. An id that never belonged to the household is refused. */
function checkCurrentMember(memberId: string, { store, household }: MemberLookup): boolean {
  if (store.get('members', memberId)) return true;
  if (household.former_member_ids.includes(memberId)) return false;
  throw new DomainError(422, 'unknown_member', `${memberId} is not a member of this household`);
}

/** A former member's work goes to the owner. */
export function resolveAssigneeId(memberId: string, context: MemberLookup): string {
  return checkCurrentMember(memberId, context) ? memberId : context.household.owner_id;
}

/** Drops former members and duplicates from a list of people. */
export function resolveMemberIds(memberIds: string[], context: MemberLookup): string[] {
  return uniq(memberIds).filter((memberId) => checkCurrentMember(memberId, context));
}
