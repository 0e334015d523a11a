import { eraseOwnCalendars, removeMemberCalendars } from '../calendars/memberRemoval';
import { DomainError } from '../errors';
import { overwriteFields } from '../sync/row';
import { requireRow, type RowStore } from '../sync/rowStore';
import { reassignFormerMemberTasks } from '../tasks/formerMember';
import { revokePendingInvites } from './invites';
import { assertOwner, hasAccount, isAdult, isOwner } from './roles';
import type { InviteRole, Member } from './types';

function assertNotOwner(member: Member): void {
  if (isOwner(member)) {
    throw new DomainError(
      409,
      'owner_must_transfer',
      'The owner must transfer ownership or delete the household first',
    );
  }
}

/** The owner removes anyone else, and any other member removes only themselves. Repeating a removal does nothing. */
export function removeMember(store: RowStore, actor: Member, memberId: string, now: string): void {
  if (memberId !== actor.id) assertOwner(actor, 'remove members');
  const household = requireRow(store, 'households', actor.household_id);
  if (household.former_member_ids.includes(memberId)) return;
  const member = requireRow(store, 'members', memberId);
  assertNotOwner(member);

  reassignFormerMemberTasks(store, memberId, now);
  removeMemberCalendars(store, memberId, now);
  // A member who never had an account has seen no codes.
  revokePendingInvites(store, now, hasAccount(member) ? {} : { member_id: memberId });
  store.remove('members', memberId);
  store.put(
    'households',
    overwriteFields(household, { former_member_ids: [...household.former_member_ids, memberId] }, now),
  );
}

export function setMemberRole(store: RowStore, actor: Member, memberId: string, role: InviteRole, now: string): Member {
  assertOwner(actor, 'set roles');
  const member = requireRow(store, 'members', memberId);
  assertNotOwner(member);
  if (member.role === role) return member;
  if (!hasAccount(member)) {
    throw new DomainError(409, 'member_has_no_account', `Member ${memberId} has no account and must stay a child`);
  }

  if (role === 'child') {
    eraseOwnCalendars(store, memberId);
    revokePendingInvites(store, now);
  }
  const updatedMember = overwriteFields(member, { role }, now);
  store.put('members', updatedMember);
  return updatedMember;
}

/** The previous owner stays as an adult. */
export function transferOwnership(store: RowStore, actor: Member, memberId: string, now: string): void {
  assertOwner(actor, 'transfer ownership');
  const newOwner = requireRow(store, 'members', memberId);
  if (!isAdult(newOwner)) throw new DomainError(409, 'owner_must_be_adult', `Member ${memberId} is not an adult`);

  const household = requireRow(store, 'households', actor.household_id);
  store.put('members', overwriteFields(actor, { role: 'adult' }, now));
  store.put('members', overwriteFields(newOwner, { role: 'owner' }, now));
  store.put('households', overwriteFields(household, { owner_id: memberId }, now));
}
