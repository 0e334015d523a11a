import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../domain/errors';
import { assertOwner } from '../../domain/households/roles';
import { createLineSchema } from '../../domain/input/schemas';
import { authenticateMember } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { createSharedRateLimiter, enforceRateLimit } from '../http/rateLimit';
import { applyPurchase } from './purchases';

const PURCHASE_RATE_LIMIT = { name: 'purchase', requestCount: 30, windowSeconds: secondsInHour };

const purchaseRequestSchema = z.object({ proof: createLineSchema(50_000) });

export function createBillingRouter(context: ServerContext): Router {
  const limiter = createSharedRateLimiter(context.pool, PURCHASE_RATE_LIMIT);
  const router = Router();

  router.post('/purchases', async (request, response) => {
    const { householdId, member } = await authenticateMember(context, request);
    assertOwner(member, 'buy the subscription');
    const { proof } = parseInput(purchaseRequestSchema, request.body);
    await enforceRateLimit(limiter, householdId);
    response.json(await applyPurchase(context, householdId, proof));
  });

  return router;
}
