import type { HouseholdSession } from '../lib/session/householdSession';
import { createRequiredContext } from './createRequiredContext';

export const [HouseholdContext, useHouseholdSession] = createRequiredContext<HouseholdSession>('HouseholdContext');
