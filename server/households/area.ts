import { Router } from 'express';

import type { ServerArea } from '../context';
import { cleanUpHouseholds } from './cleanUp';
import { createInviteRouter } from './inviteRoutes';
import { createMemberRouter } from './memberRoutes';
import { createHouseholdRouter } from './routes';

export const householdArea: ServerArea = {
  createRouter: (context) =>
    Router().use(createHouseholdRouter(context), createInviteRouter(context), createMemberRouter(context)),
  createJobHandlers: (context) => ({ clean_up_households: () => cleanUpHouseholds(context) }),
  cronItems: [{ task: 'clean_up_households', match: '43 3 * * *' }],
};
