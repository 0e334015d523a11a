import type { Request } from 'express';

import { googleSignInSchema } from '../../domain/accounts/schemas';
import { DomainError, parseInput } from '../../domain/errors';
import type { ServerContext } from '../context';
import { findOrCreateUserId } from './accounts';
import { consumeSignInCode } from './signInCodes';

/**
 * Returns the id of the user whom the request's ID token identifies. A new Google identity is linked
 * to the account of its email address, and only with proof that it controls that mailbox now. That
 * holds for a new account too: otherwise it could be claimed before the mailbox's owner signs up.
 */
export async function resolveGoogleUserId(context: ServerContext, request: Request): Promise<string> {
  const { pool, verifyGoogleIdToken, getNow } = context;
  if (!verifyGoogleIdToken) {
    throw new DomainError(422, 'google_sign_in_disabled', 'This server has no Google sign-in; sign in with email');
  }
  const { id_token, code } = parseInput(googleSignInSchema, request.body);
  const { subject, email, isEmailAuthoritative } = await verifyGoogleIdToken(id_token, getNow());
  const { rows } = await pool.query<{ user_id: string }>('select user_id from google_identities where subject = $1', [
    subject,
  ]);
  if (rows[0]) return rows[0].user_id;

  if (!isEmailAuthoritative) {
    if (code === undefined) {
      throw new DomainError(
        409,
        'email_code_required',
        "Google does not host this address; request a code for id_token's email and send it as code",
      );
    }
    await consumeSignInCode(context, request, { email }, code);
  }
  const userId = await findOrCreateUserId(pool, { email });
  await pool.query('insert into google_identities (subject, user_id) values ($1, $2) on conflict do nothing', [
    subject,
    userId,
  ]);
  return userId;
}
