import { json, Router, type Request } from 'express';
import { LRUCache } from 'lru-cache';

import { assertSameHousehold, decodeOpBatch } from '../../domain/sync/opBatch';
import { MAX_OPS_REQUEST_BYTES, type OpResult, type OpsResponse } from '../../domain/sync/protocol';
import { authenticateMember, getTokenHash } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { createBurstLimiter } from '../http/rateLimit';
import { sendJsonText } from '../http/sendJsonText';
import { CommitQueue } from './commitQueue';
import { handlePull } from './pull';

const BURST_WINDOW_SECONDS = 10;
const MAX_CACHED_SESSION_COUNT = 20_000;

export function createSyncRouter(context: ServerContext): Router {
  const enforceBurstLimit = createBurstLimiter(context.pool, {
    name: 'burst',
    requestCount: context.settings.SYNC_BURST_LIMIT,
    windowSeconds: BURST_WINDOW_SECONDS,
  });
  const commitQueue = new CommitQueue(context);
  // Only chooses the queue. It grants nothing: each commit checks the session in its own read.
  const householdIdsByTokenHash = new LRUCache<string, string>({ max: MAX_CACHED_SESSION_COUNT });

  async function submitOps(request: Request, tokenHash: string): Promise<OpResult[]> {
    const cachedHouseholdId = householdIdsByTokenHash.get(tokenHash);
    const householdId = cachedHouseholdId ?? (await authenticateMember(context, request)).householdId;
    const { householdId: namedHouseholdId = householdId, entries } = decodeOpBatch(request.body);
    if (!cachedHouseholdId) assertSameHousehold(namedHouseholdId, householdId);

    const results =
      namedHouseholdId === householdId ? await commitQueue.submit(householdId, { tokenHash, entries }) : null;
    if (results) {
      householdIdsByTokenHash.set(tokenHash, householdId);
      return results;
    }
    // The session or its membership changed. Authenticating afresh raises the matching error.
    householdIdsByTokenHash.delete(tokenHash);
    return submitOps(request, tokenHash);
  }

  const router = Router();

  router.post('/ops', json({ limit: MAX_OPS_REQUEST_BYTES }), async (request, response) => {
    const tokenHash = getTokenHash(request);
    await enforceBurstLimit(tokenHash);
    const results = await submitOps(request, tokenHash);
    sendJsonText(response, JSON.stringify({ results } satisfies OpsResponse));
  });

  router.get('/sync', async (request, response) => {
    await enforceBurstLimit(getTokenHash(request));
    await handlePull(context, request, response);
  });

  return router;
}
