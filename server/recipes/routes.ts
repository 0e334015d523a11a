import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';

import { parseInput } from '../../domain/errors';
import { assertAdult } from '../../domain/households/roles';
import { assertImportAllowed } from '../../domain/recipes/quota';
import { importRequestSchema } from '../../domain/recipes/schemas';
import { requireRow } from '../../domain/sync/rowStore';
import { authenticateMember } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { createSharedRateLimiter, enforceRateLimit, RateLimitError } from '../http/rateLimit';
import { changeHousehold } from '../sync/householdTransaction';
import { fetchPreview } from './fetchPreview';

// A preview spends no quota, so these keep one household from occupying the fetcher and the worker threads.
const IMPORT_RATE_LIMIT = { name: 'recipe_import', requestCount: 200, windowSeconds: secondsInHour };
export const MAX_CONCURRENT_IMPORT_COUNT = 4;

export function createRecipeRouter(context: ServerContext): Router {
  const limiter = createSharedRateLimiter(context.pool, IMPORT_RATE_LIMIT);
  const activeImports = new Set<{ householdId: string }>();
  const router = Router();

  router.post('/recipes/import', async (request, response) => {
    const { householdId, member } = await authenticateMember(context, request);
    assertAdult(member, 'import recipes');
    const { url } = parseInput(importRequestSchema, request.body);
    await changeHousehold(context, householdId, (store, now) =>
      assertImportAllowed(store, requireRow(store, 'households', householdId), now),
    );
    await enforceRateLimit(limiter, householdId);

    const activeCount = [...activeImports].filter((active) => active.householdId === householdId).length;
    if (activeCount >= MAX_CONCURRENT_IMPORT_COUNT) throw new RateLimitError(1);
    const activeImport = { householdId };
    activeImports.add(activeImport);
    try {
      response.json(await fetchPreview(context.fetchPublicResource, url));
    } finally {
      activeImports.delete(activeImport);
    }
  });

  return router;
}
