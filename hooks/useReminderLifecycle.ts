import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { hasReminder } from '../domain/reminders/planReminders';
import { reportError } from '../lib/reportError';
import { useCurrentMember } from './useHousehold';
import { useOnForeground } from './useOnForeground';
import { useReminderSettings } from './useReminderSettings';
import { useRows } from './useRows';
import { useStoredValue } from './useStoredValue';

/** Tops up reminders on launch and on return, online or not, and keeps `push_enabled` true to the system's permission. */
export function useReminderLifecycle(): void {
  const { t } = useTranslation();
  const session = useHouseholdSession();
  const { id: memberId, push_enabled: isPushEnabled } = useCurrentMember();
  const { permission, requestPermission, saveSettings } = useReminderSettings();
  const [wasDenied, setWasDenied] = useStoredValue('wasPermissionDenied', z.boolean(), false);
  const tasks = useRows('tasks');
  const hasNotice = useRows('inbox_notices').length > 0;
  const hasOwnReminder = useMemo(
    () => tasks.some((task) => task.assignee_id === memberId && hasReminder(task)),
    [tasks, memberId],
  );
  const refreshReminders = useCallback(() => void session.refreshReminders(), [session]);

  // `t` changes with the language and the clock format, and scheduled text must follow both.
  useEffect(refreshReminders, [refreshReminders, permission, t]);
  useOnForeground(refreshReminders);

  // Someone who ignores the question on Home is asked as soon as there is something to ring for.
  const needsPermission = isPushEnabled && permission === 'undetermined' && (hasOwnReminder || hasNotice);
  useEffect(() => {
    if (needsPermission) requestPermission().catch(reportError);
  }, [needsPermission, requestPermission]);

  // Only a change is saved, so that a blocked tablet does not keep turning push off for the member's phone.
  useEffect(() => {
    const isDenied = permission === 'denied';
    const isDecided = isDenied || permission === 'granted';
    if (!isDecided || wasDenied === undefined || wasDenied === isDenied) return;
    setWasDenied(isDenied);
    void saveSettings({ push_enabled: !isDenied });
  }, [permission, wasDenied, setWasDenied, saveSettings]);
}
