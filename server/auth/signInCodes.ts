import { createHmac, randomInt } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { SIGN_IN_CODE_LENGTH } from '../../domain/accounts/schemas';
import { DomainError } from '../../domain/errors';
import { addMs } from '../../domain/time/timestamps';
import type { ServerContext } from '../context';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Keyed, because a plain hash of six digits or of an address can be reversed by enumeration. */
export function hashWithSecret({ settings }: ServerContext, value: string): string {
  return createHmac('sha256', settings.SECRET_KEY).update(value).digest('base64url');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Stores `code` as the only valid one for `address`. */
export async function storeSignInCode(context: ServerContext, address: string, code: string): Promise<void> {
  await context.pool.query(
    `insert into sign_in_codes (address, code_hash, expires_at) values ($1, $2, $3)
     on conflict (address) do update set code_hash = $2, expires_at = $3, attempt_count = 0`,
    [
      address,
      hashWithSecret(context, `${address}:${code}`),
      addMs(context.getNow(), CODE_LIFETIME_MINUTES * millisecondsInMinute),
    ],
  );
}

/** Spends `code`, or throws. The attempt is counted first, so parallel guesses cannot exceed the limit. */
export async function consumeSignInCode(context: ServerContext, address: string, code: string): Promise<void> {
  const attempt = await context.pool.query(
    `update sign_in_codes set attempt_count = attempt_count + 1
     where address = $1 and expires_at > $2 and attempt_count < $3`,
    [address, context.getNow(), MAX_ATTEMPT_COUNT],
  );
  if (attempt.rowCount === 0) {
    throw new DomainError(
      400,
      'code_expired',
      'The code has expired, was used or had too many tries; request a new one',
    );
  }
  const match = await context.pool.query('delete from sign_in_codes where address = $1 and code_hash = $2', [
    address,
    hashWithSecret(context, `${address}:${code}`),
  ]);
  if (match.rowCount === 0) throw new DomainError(400, 'code_incorrect', 'The code is incorrect');
}
