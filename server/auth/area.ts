import type { ServerArea } from '../context';
import { cleanUpCredentials } from './cleanUp';
import { createAuthRouter } from './routes';

export const authArea: ServerArea = {
  createRouter: createAuthRouter,
  createJobHandlers: (context) => ({ clean_up_credentials: () => cleanUpCredentials(context) }),
  cronItems: [{ task: 'clean_up_credentials', match: '17 * * * *' }],
  getCapabilities: ({ smsSender, verifyGoogleIdToken }) => ({
    phone_sign_in: smsSender !== undefined,
    google_sign_in: verifyGoogleIdToken !== undefined,
  }),
};
