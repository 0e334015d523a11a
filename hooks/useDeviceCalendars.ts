import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useOnForeground } from './useOnForeground';

/** Keeps the phone's calendars in sync while the household is on screen. */
export function useDeviceCalendarLifecycle(): void {
  const { calendarSync } = useHouseholdSession();
  useEffect(() => calendarSync.start(), [calendarSync]);
  useOnForeground(calendarSync.syncNow);
}

/** The calendar permission and, once it is granted, the phone's calendars. */
export function useDeviceCalendars() {
  const { deviceCalendars } = useServices();
  const { calendarSync } = useHouseholdSession();
  const { data, isError, refetch } = useQuery({
    queryKey: ['deviceCalendars'],
    async queryFn() {
      const permission = await deviceCalendars.getPermission();
      const calendars = permission === 'granted' ? await deviceCalendars.listCalendars() : [];
      return { permission, calendars, installationId: await calendarSync.getInstallationId() };
    },
  });
  // The user may have changed the permission or the calendars in another app.
  useOnForeground(refetch);

  async function requestPermission() {
    await deviceCalendars.requestPermission();
    await Promise.all([refetch(), calendarSync.syncNow()]);
  }

  return { device: data, isError, refetch, requestPermission };
}
