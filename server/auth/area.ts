import type { ServerArea } from '../context';
import { createAuthRouter } from './routes';

export const authArea: ServerArea = { createRouter: createAuthRouter };
