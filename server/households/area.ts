import type { ServerArea } from '../context';
import { createHouseholdRouter } from './routes';

export const householdArea: ServerArea = { createRouter: createHouseholdRouter };
