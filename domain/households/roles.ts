import { assertAllowed } from '../errors';
import type { Member } from './types';

export function isAdult(member: Pick<Member, 'role'>): boolean {
  return member.role !== 'child';
}

export function isOwner(member: Pick<Member, 'role'>): boolean {
  return member.role === 'owner';
}

export function hasAccount(member: Pick<Member, 'user_id'>): boolean {
  return member.user_id !== null;
}

/** Members choose their own name and color. Adults choose them for a child who has no account. */
export function canEditProfile(actor: Member, member: Member): boolean {
  return actor.id === member.id || (isAdult(actor) && !hasAccount(member));
}

export type MemberAction = 'promote' | 'demote' | 'transfer' | 'remove' | 'removeChild' | 'leave';

/** The changes of role and membership to offer `actor` for `member`. */
export function listMemberActions(actor: Member, member: Member): MemberAction[] {
  if (actor.id === member.id) return isOwner(actor) ? [] : ['leave'];
  if (!isOwner(actor)) return [];
  if (!hasAccount(member)) return ['removeChild'];
  return isAdult(member) ? ['demote', 'transfer', 'remove'] : ['promote', 'remove'];
}

/** `action` completes the message, as in "create tasks". */
export function assertAdult(member: Pick<Member, 'role'>, action: string): void {
  assertAllowed(isAdult(member), `Role child is not allowed to ${action}`);
}

export function assertOwner(member: Pick<Member, 'role'>, action: string): void {
  assertAllowed(isOwner(member), `Role ${member.role} is not allowed to ${action}`);
}

/** The values of `TableRules.getAudience` that include `member`. */
export function listAudiences(member: Pick<Member, 'id' | 'role'>): string[] {
  return isAdult(member) ? ['everyone', 'adults', member.id] : ['everyone', member.id];
}
