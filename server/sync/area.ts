import type { ServerArea } from '../context';
import { createSyncRouter } from './routes';

export const syncArea: ServerArea = { createRouter: createSyncRouter };
