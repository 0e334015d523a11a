import type { SignedInState } from '../lib/session/sessionManager';
import { createRequiredContext } from './createRequiredContext';

/** The signed-in account and its API client. */
export const [SessionContext, useSession] = createRequiredContext<SignedInState>('SessionContext');
