import { DomainError } from '../../domain/errors';
import type { Database } from '../database/pool';

/** Locks the user until the transaction ends, so that two concurrent requests cannot both pass. */
export async function assertUserHasNoHousehold(database: Database, userId: string): Promise<void> {
  await database.query('select from users where id = $1 for no key update', [userId]);
  const { rowCount } = await database.query('select from members where user_id = $1', [userId]);
  if (rowCount !== 0) throw new DomainError(409, 'already_in_household', 'The caller already belongs to a household');
}
