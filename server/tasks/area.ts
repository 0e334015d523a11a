import type { ServerArea } from '../context';
import { createTaskRouter } from './routes';

export const taskArea: ServerArea = { createRouter: createTaskRouter };
