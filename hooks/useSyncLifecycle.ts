import { useCallback, useEffect } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { describeErrorCode } from '../lib/format/errors';
import { useOnForeground } from './useOnForeground';

/** Syncs while the household is on screen, and tells the user about edits that the server refused. */
export function useSyncLifecycle(): void {
  const session = useHouseholdSession();
  const { subscribeToConnectivity } = useServices();
  const showToast = useShowToast();
  const resumeSync = useCallback(() => session.resumeSync(), [session]);

  useOnForeground(resumeSync);
  useEffect(() => subscribeToConnectivity(resumeSync), [subscribeToConnectivity, resumeSync]);
  useEffect(() => {
    session.resumeSync();
    return () => session.pauseSync();
  }, [session]);

  useEffect(() => {
    const { refusals } = session.client;
    function showRefusal() {
      const error = refusals.getValue()[0]?.error;
      if (error) showToast({ message: describeErrorCode(error.code) });
    }
    // A background sync may have met a refusal before any screen was mounted.
    showRefusal();
    return refusals.subscribe(showRefusal);
  }, [session, showToast]);
}
