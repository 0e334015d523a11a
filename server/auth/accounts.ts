import type { Account } from '../../domain/accounts/schemas';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Database } from '../database/pool';

export async function findOrCreateUserId(database: Database, email: string): Promise<string> {
  const result = await database.query<{ id: string }>(
    'insert into users (email) values ($1) on conflict (email) do update set email = excluded.email returning id',
    [email],
  );
  return getOnlyRow(result).id;
}

export async function readAccount(database: Database, userId: string): Promise<Account> {
  const result = await database.query<Account>(
    `select id as user_id, email, (
       select json_build_object('household_id', household_id, 'member_id', id) from members where user_id = $1 limit 1
     ) as membership
     from users where id = $1`,
    [userId],
  );
  return getOnlyRow(result);
}
