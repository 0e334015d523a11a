import type { Request } from 'express';

import { assertAllowed, DomainError, parseInput } from '../../domain/errors';
import { idParamsSchema } from '../../domain/households/schemas';
import { authenticateMember, type MemberCaller } from '../auth/authenticate';
import type { ServerContext } from '../context';
import type { Database } from '../database/pool';

/** Keeps the user from joining or creating a household until the transaction ends. */
export async function lockUser(database: Database, userId: string): Promise<void> {
  await database.query('select from users where id = $1 for no key update', [userId]);
}

/** Locks the user, so that two concurrent requests cannot both pass. */
export async function assertUserHasNoHousehold(database: Database, userId: string): Promise<void> {
  await lockUser(database, userId);
  const { rowCount } = await database.query('select from members where user_id = $1', [userId]);
  if (rowCount !== 0) throw new DomainError(409, 'already_in_household', 'The caller already belongs to a household');
}

/** For routes under `/households/:id`. */
export async function authenticateForHousehold(context: ServerContext, request: Request): Promise<MemberCaller> {
  const caller = await authenticateMember(context, request);
  const { id } = parseInput(idParamsSchema, request.params);
  assertAllowed(id === caller.householdId, `Household ${id} is not the caller's household`);
  return caller;
}
