import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useCommit } from './useCommit';
import { useOnForeground } from './useOnForeground';

export function useNotificationPermission() {
  const { notifications } = useServices();
  const { memberId } = useHouseholdSession();
  const commit = useCommit();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  // The user may have changed it in the system's settings.
  useOnForeground(refetch);

  /** Turning push on asks for the system's permission. A refusal leaves push off. */
  const setPushEnabled = useCallback(
    async (isEnabled: boolean) => {
      const isGranted = isEnabled && (await notifications.requestPermission()) === 'granted';
      await commit([{ table: 'members', op: 'update', payload: { id: memberId, push_enabled: isGranted } }]);
      await refetch();
    },
    [notifications, commit, memberId, refetch],
  );

  return { permission, setPushEnabled };
}
