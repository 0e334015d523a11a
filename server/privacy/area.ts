import { Router } from 'express';

import type { ServerArea } from '../context';
import { createPrivacyPageRouter } from './pages';
import { createPrivacyRouter } from './routes';

export const privacyArea: ServerArea = {
  createRouter: (context) => Router().use(createPrivacyRouter(context), createPrivacyPageRouter(context)),
};
