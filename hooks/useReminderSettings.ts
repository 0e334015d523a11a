import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { Member } from '../domain/households/types';
import { useCommit } from './useCommit';
import { useOnForeground } from './useOnForeground';

type ReminderSettings = Partial<Pick<Member, 'push_enabled' | 'reminder_fallback'>>;

/** The system's notification permission, and the signed-in member's own reminder settings. */
export function useReminderSettings() {
  const { notifications } = useServices();
  const { account } = useSession();
  const { memberId } = useHouseholdSession();
  const commit = useCommit();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  // The user may have changed it in the system's settings.
  useOnForeground(refetch);

  const saveSettings = useCallback(
    (settings: ReminderSettings) =>
      commit([{ table: 'members', op: 'update', payload: { ...settings, id: memberId } }]),
    [commit, memberId],
  );

  /** Shows the system's prompt if it still can. A refusal turns push off. */
  const requestPermission = useCallback(async () => {
    const isGranted = (await notifications.requestPermission()) === 'granted';
    if (!isGranted) await saveSettings({ push_enabled: false });
    await refetch();
    return isGranted;
  }, [notifications, saveSettings, refetch]);

  const fallbackChannel = account.email === null ? 'phone' : 'email';
  return { permission, requestPermission, saveSettings, fallbackChannel } as const;
}
