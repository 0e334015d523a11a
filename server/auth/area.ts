import type { ServerArea } from '../context';
import { createAuthRouter } from './routes';

export const authArea: ServerArea = {
  createRouter: createAuthRouter,
  getCapabilities: ({ smsSender, verifyGoogleIdToken }) => ({
    phone_sign_in: smsSender !== undefined,
    google_sign_in: verifyGoogleIdToken !== undefined,
  }),
};
