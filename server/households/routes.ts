import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import { parseInput } from '../../domain/errors';
import { createHousehold } from '../../domain/households/createHousehold';
import { createHouseholdSchema } from '../../domain/households/schemas';
import { authenticateUser } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { runSyncedTransaction } from '../sync/householdTransaction';
import { assertUserHasNoHousehold } from './membership';

export function createHouseholdRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/households', async (request, response) => {
    const { userId } = await authenticateUser(context, request);
    const input = parseInput(createHouseholdSchema, request.body);
    const newHousehold = {
      id: randomUUID(),
      name: input.name,
      timeZone: input.time_zone,
      owner: { id: randomUUID(), userId, displayName: input.display_name },
    };
    const household = await runSyncedTransaction(context, async ({ database, changeHousehold }) => {
      await assertUserHasNoHousehold(database, userId);
      await database.query('insert into change_logs (household_id) values ($1)', [newHousehold.id]);
      return changeHousehold(newHousehold.id, (store, now) => createHousehold(store, newHousehold, now));
    });
    response.json(household);
  });

  return router;
}
