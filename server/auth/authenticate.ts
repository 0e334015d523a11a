import type { Request } from 'express';

import { DomainError } from '../../domain/errors';
import type { Member } from '../../domain/households/types';
import type { Language } from '../../domain/languages';
import type { ChangeLogHead } from '../../domain/sync/cursor';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';
import { getRequestLanguage } from '../i18n';
import { extendSession, hashToken, setSessionLanguage } from './sessions';

export interface Membership {
  householdId: string;
  member: Pick<Member, 'id' | 'role'>;
  head: ChangeLogHead;
  /** When the household's next snooze or its premium plan ends, in epoch milliseconds. */
  nextWakeAtMs: number | null;
  /** The lowest `delivery_version` among the member's tasks that no receipt covers. */
  unconfirmedVersion: number | null;
  /** The household version at which the member's own receipt was last written. */
  receiptVersion: number | null;
}

export interface Caller {
  sessionId: string;
  userId: string;
  membership: Membership | null;
}

export type MemberCaller = Omit<Caller, 'membership'> & Membership;

// Also reads the change log, so that a sync with nothing new takes this one round trip.
const SELECT_CALLER = prepareStatement(`
  select sessions.id as "sessionId", sessions.user_id as "userId", sessions.expires_at as "expiresAt", language, (
    select json_build_object(
      'householdId', members.household_id,
      'member', json_build_object('id', members.id, 'role', members.role),
      'head', json_build_object('epoch', epoch, 'version', version, 'prunedVersion', pruned_version),
      'nextWakeAtMs', 1000 * extract(epoch from least(
        (select min(snoozed_until) from tasks where household_id = members.household_id and snoozed_until is not null),
        (select plan_expires_at from households where id = members.household_id and plan = 'premium')
      )),
      'receiptVersion', (select sync_version from delivery_receipts where id = members.id),
      'unconfirmedVersion', (
        select min(delivery_version) from tasks
        where assignee_id = members.id and delivery_version > 0
          and delivery_version > coalesce((select confirmed_version from delivery_receipts where id = members.id), 0)
      )
    )
    from members join change_logs using (household_id)
    where members.user_id = sessions.user_id
    limit 1
  ) as membership
  from sessions
  where token_hash = $1 and expires_at > $2`);

function createUnauthenticatedError(): DomainError {
  return new DomainError(401, 'unauthenticated', 'The bearer token is missing, expired or revoked');
}

export function getTokenHash(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthenticatedError();
  return hashToken(token);
}

export async function authenticateUser({ pool, getNow }: ServerContext, request: Request): Promise<Caller> {
  const now = getNow();
  const { rows } = await pool.query<Caller & { expiresAt: Date; language: Language }>(SELECT_CALLER, [
    getTokenHash(request),
    now,
  ]);
  if (!rows[0]) throw createUnauthenticatedError();
  const { expiresAt, language, ...caller } = rows[0];
  await extendSession(pool, caller.sessionId, expiresAt, now);
  const requestLanguage = getRequestLanguage(request);
  if (requestLanguage !== language) await setSessionLanguage(pool, caller.sessionId, requestLanguage);
  return caller;
}

export async function authenticateMember(context: ServerContext, request: Request): Promise<MemberCaller> {
  const { membership, ...caller } = await authenticateUser(context, request);
  if (!membership) throw new DomainError(403, 'no_household', 'The caller is not a member of a household');
  return { ...caller, ...membership };
}
