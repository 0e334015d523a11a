import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';

import { requestCodeSchema, verifyCodeSchema, type SignInResponse } from '../../domain/accounts/schemas';
import { parseInput } from '../../domain/errors';
import type { ServerContext } from '../context';
import { createSharedRateLimiter, enforceRateLimit } from '../http/rateLimit';
import { findOrCreateUserId, readAccount } from './accounts';
import { authenticateUser } from './authenticate';
import { createSession, revokeSession } from './sessions';
import { consumeSignInCode, generateSignInCode, hashWithSecret, storeSignInCode } from './signInCodes';
import { sendSignInMail } from './signInMail';

const CODES_PER_ADDRESS = { name: 'code_address', requestCount: 10, windowSeconds: secondsInHour };
// Far looser, because a school or a mobile carrier puts many people behind one IP address.
const CODES_PER_CLIENT = { name: 'code_client', requestCount: 1000, windowSeconds: secondsInHour };

export function createAuthRouter(context: ServerContext): Router {
  const { pool, getNow } = context;
  const addressLimiter = createSharedRateLimiter(pool, CODES_PER_ADDRESS);
  const clientLimiter = createSharedRateLimiter(pool, CODES_PER_CLIENT);
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(requestCodeSchema, request.body);
    const addressKey = hashWithSecret(context, email);
    await enforceRateLimit(clientLimiter, hashWithSecret(context, request.ip ?? ''));
    await enforceRateLimit(addressLimiter, addressKey);

    // Sent before it is stored, so that a mail outage costs neither the previous code nor the allowance.
    const code = generateSignInCode();
    try {
      await sendSignInMail(context, email, code);
    } catch (error) {
      await addressLimiter.reward(addressKey);
      throw error;
    }
    await storeSignInCode(context, email, code);
    response.json({ sent: true });
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = parseInput(verifyCodeSchema, request.body);
    await consumeSignInCode(context, email, code);
    const userId = await findOrCreateUserId(pool, email);
    const token = await createSession(pool, userId, getNow());
    response.json({ token, account: await readAccount(pool, userId) } satisfies SignInResponse);
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { sessionId } = await authenticateUser(context, request);
    await revokeSession(pool, sessionId);
    response.json({});
  });

  router.get('/me', async (request, response) => {
    const { userId } = await authenticateUser(context, request);
    response.json(await readAccount(pool, userId));
  });

  return router;
}
