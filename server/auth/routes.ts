import { Router, type Request } from 'express';

import { codeEntrySchema, signInAddressSchema, type SignInResponse } from '../../domain/accounts/schemas';
import { parseInput } from '../../domain/errors';
import type { ServerContext } from '../context';
import { getRequestLanguage } from '../i18n';
import { findOrCreateUserId, readAccount } from './accounts';
import { authenticateUser } from './authenticate';
import { resolveGoogleUserId } from './googleSignIn';
import { createSession, revokeSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export function createAuthRouter(context: ServerContext): Router {
  const { pool, notifier, getNow } = context;
  const router = Router();

  async function signInUser(request: Request, userId: string): Promise<SignInResponse> {
    const token = await createSession(pool, userId, getRequestLanguage(request), getNow());
    return { token, account: await readAccount(pool, userId) };
  }

  router.post('/auth/code', async (request, response) => {
    await sendSignInCode(context, request, parseInput(signInAddressSchema, request.body));
    response.json({ sent: true });
  });

  router.post('/auth/verify', async (request, response) => {
    const address = parseInput(signInAddressSchema, request.body);
    await consumeSignInCode(context, request, address, parseInput(codeEntrySchema, request.body).code);
    response.json(await signInUser(request, await findOrCreateUserId(pool, address)));
  });

  router.post('/auth/google', async (request, response) => {
    response.json(await signInUser(request, await resolveGoogleUserId(context, request)));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { sessionId, membership } = await authenticateUser(context, request);
    await revokeSession(pool, sessionId);
    if (membership) notifier.publishAccessChange(membership.householdId);
    response.json({});
  });

  router.get('/me', async (request, response) => {
    const { userId } = await authenticateUser(context, request);
    response.json(await readAccount(pool, userId));
  });

  return router;
}
