import { millisecondsInWeek } from 'date-fns/constants';

import { DomainError } from '../errors';
import { createRow, overwriteFields } from '../sync/row';
import { requireRow, type Criteria, type RowStore } from '../sync/rowStore';
import { addMs } from '../time/timestamps';
import { addMember } from './members';
import { assertAdult, hasAccount } from './roles';
import type { Household, Invite, InviteStatus, Member } from './types';

export const INVITE_CODE_LENGTH = 8;
/** Leaves out 0, O, 1, I and L, which people confuse. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const REFUSAL_MESSAGES = {
  expired: 'This invite has expired',
  used: 'This invite has already been used',
  revoked: 'This invite has been revoked',
};

export function getInviteStatus(invite: Invite, now: string): InviteStatus {
  return invite.status === 'pending' && invite.expires_at <= now ? 'expired' : invite.status;
}

/** Returns the code in an invite link, or in a message that holds one. */
export function findInviteCodeInLink(text: string): string | null {
  return /\/join\/([a-z0-9]{4}-?[a-z0-9]{4})\b/i.exec(text)?.[1]?.toUpperCase() ?? null;
}

export function revokePendingInvites(store: RowStore, now: string, criteria: Criteria<Invite> = {}): void {
  for (const invite of store.find('invites', criteria)) {
    if (getInviteStatus(invite, now) === 'pending') {
      store.put('invites', overwriteFields(invite, { status: 'revoked' }, now));
    }
  }
}

export function createInvite(
  store: RowStore,
  actor: Member,
  fields: Pick<Invite, 'id' | 'code' | 'role' | 'member_id'>,
  now: string,
): Invite {
  assertAdult(actor, 'invite people');
  if (fields.member_id !== null) {
    if (hasAccount(requireRow(store, 'members', fields.member_id))) {
      throw new DomainError(409, 'member_has_account', `Member ${fields.member_id} already has an account`);
    }
    // A member has at most one pending invite, so a second code can never take over their row.
    revokePendingInvites(store, now, { member_id: fields.member_id });
  }
  const invite: Invite = createRow(fields.id, actor.household_id, now, {
    ...fields,
    created_by: actor.id,
    expires_at: addMs(now, millisecondsInWeek),
    status: 'pending',
  });
  store.put('invites', invite);
  return invite;
}

/** Does nothing to an invite that has expired or is already revoked. */
export function revokeInvite(store: RowStore, actor: Member, inviteId: string, now: string): void {
  assertAdult(actor, 'revoke invites');
  const { id, status } = requireRow(store, 'invites', inviteId);
  if (status === 'used') throw new DomainError(409, 'invite_used', REFUSAL_MESSAGES.used);
  revokePendingInvites(store, now, { id });
}

export function acceptInvite(
  store: RowStore,
  inviteId: string,
  newMember: Pick<Member, 'id' | 'user_id' | 'display_name'>,
  now: string,
): Household {
  const invite = requireRow(store, 'invites', inviteId);
  const status = getInviteStatus(invite, now);
  if (status !== 'pending') throw new DomainError(410, `invite_${status}`, REFUSAL_MESSAGES[status]);

  if (invite.member_id === null) {
    addMember(store, { ...newMember, household_id: invite.household_id, role: invite.role }, now);
  } else {
    const { user_id, display_name } = newMember;
    const child = requireRow(store, 'members', invite.member_id);
    store.put('members', overwriteFields(child, { user_id, display_name }, now));
  }
  store.put('invites', overwriteFields(invite, { status: 'used' }, now));
  return requireRow(store, 'households', invite.household_id);
}

export function buildInviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join/${code}`;
}
