import { pipeline } from 'node:stream/promises';

import { Router } from 'express';

import { assertAdult } from '../../domain/households/roles';
import { authenticateUser } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { authenticateForHousehold } from '../households/membership';
import { deleteAccount } from './deleteAccount';
import { deleteHousehold } from './deleteHousehold';
import { generateHouseholdExport } from './exportHousehold';

export function createPrivacyRouter(context: ServerContext): Router {
  const router = Router();

  router.delete('/me', async (request, response) => {
    const { userId } = await authenticateUser(context, request);
    await deleteAccount(context, userId);
    response.json({});
  });

  router.delete('/households/:id', async (request, response) => {
    await deleteHousehold(context, await authenticateForHousehold(context, request), request.body ?? {});
    response.json({});
  });

  router.get('/households/:id/export', async (request, response) => {
    const caller = await authenticateForHousehold(context, request);
    assertAdult(caller.member, 'export the household');
    await pipeline(generateHouseholdExport(context, caller), response.attachment('mudroom.json'));
  });

  return router;
}
