import type { Account, SignInAddress } from '../../domain/accounts/schemas';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Database } from '../database/pool';

export async function findUserId(database: Database, { email, phone }: SignInAddress): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>('select id from users where email = $1 or phone = $2', [
    email,
    phone,
  ]);
  return rows[0]?.id;
}

/** The caller must have proved that they control the address. */
export async function findOrCreateUserId(database: Database, { email, phone }: SignInAddress): Promise<string> {
  const column = email ? 'email' : 'phone';
  const result = await database.query<{ id: string }>(
    `insert into users (${column}) values ($1) on conflict (${column}) do update set ${column} = $1 returning id`,
    [email ?? phone],
  );
  return getOnlyRow(result).id;
}

export async function readAccount(database: Database, userId: string): Promise<Account> {
  const result = await database.query<Account>(
    `select id as user_id, email, phone, (
       select json_build_object('household_id', household_id, 'member_id', id) from members where user_id = $1 limit 1
     ) as membership
     from users where id = $1`,
    [userId],
  );
  return getOnlyRow(result);
}
