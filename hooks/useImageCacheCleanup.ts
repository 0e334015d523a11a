import { Image } from 'expo-image';
import { useEffect } from 'react';

import { reportError } from '../lib/reportError';
import type { SessionState } from '../lib/session/sessionManager';

/** Erases a household's cached photos along with its rows: on signing out, and on leaving it. */
export function useImageCacheCleanup(state: SessionState): void {
  const hasNoHousehold = state.status === 'signedIn' ? state.household === null : state.status === 'signedOut';
  useEffect(() => {
    if (hasNoHousehold) Image.clearDiskCache().catch(reportError);
  }, [hasNoHousehold]);
}
