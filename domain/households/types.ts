import type { SyncedRow } from '../sync/row';

export type Role = 'owner' | 'adult' | 'child';
export type Plan = 'free' | 'premium';

export interface Household extends SyncedRow {
  name: string;
  /** The owner's member id. */
  owner_id: string;
  plan: Plan;
  plan_expires_at: string | null;
  time_zone: string;
  /** Tells a reference to a removed member from an id that never belonged here. */
  former_member_ids: string[];
}

export interface Member extends SyncedRow {
  /** Null for a child who has no account. */
  user_id: string | null;
  display_name: string;
  role: Role;
  color: string;
  push_enabled: boolean;
  /** Whether a reminder that reached none of the member's phones goes to their sign-in address. */
  reminder_fallback: boolean;
}

export type InviteRole = Exclude<Role, 'owner'>;
export type InviteStatus = 'pending' | 'used' | 'expired' | 'revoked';

export interface Invite extends SyncedRow {
  code: string;
  role: InviteRole;
  /** The child without an account whom this invite gives one. Null when it adds a new member. */
  member_id: string | null;
  created_by: string;
  expires_at: string;
  status: InviteStatus;
}
