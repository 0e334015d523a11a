import { useCallback, useEffect } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { reportError } from '../lib/reportError';
import { useCurrentMember } from './useHousehold';
import { useNotificationPermission } from './useNotificationPermission';
import { useOnForeground } from './useOnForeground';

/** Asks for the notification permission, and tops up reminders on launch and on return, online or not. */
export function useReminderLifecycle(): void {
  const session = useHouseholdSession();
  const { push_enabled: isPushEnabled } = useCurrentMember();
  const { permission, setPushEnabled } = useNotificationPermission();
  const refreshReminders = useCallback(() => void session.refreshReminders(), [session]);

  useEffect(refreshReminders, [refreshReminders]);
  useOnForeground(refreshReminders);
  useEffect(() => {
    if (isPushEnabled && permission === 'undetermined') setPushEnabled(true).catch(reportError);
  }, [isPushEnabled, permission, setPushEnabled]);
}
