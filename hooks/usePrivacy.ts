import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { openURL } from 'expo-linking';
import { useEffect, useRef } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { downloadWithTimeout } from '../lib/fileDownloader';
import { reportError } from '../lib/reportError';
import { useSessionManager } from './useSessionManager';

export function useOpenPrivacyPage(): () => void {
  const { apiUrl } = useServices();
  return () => void openURL(`${apiUrl}/privacy`).catch(reportError);
}

export function useDeleteAccount() {
  const sessionManager = useSessionManager();
  return useMutation({ mutationFn: () => sessionManager.deleteAccount() });
}

export function useDeleteHousehold() {
  const { api } = useSession();
  const { householdId } = useHouseholdSession();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn(body: { name: string }) {
      await api.request('DELETE', `/households/${householdId}`, { body });
      await sessionManager.refreshAccount();
    },
  });
}

/** Downloads the export. Leaving the screen cancels the download, or deletes its file. */
export function useHouseholdExport() {
  const { api } = useSession();
  const { downloadFile } = useServices();
  const { householdId } = useHouseholdSession();
  const controllerRef = useRef<AbortController>(null);
  const request = useMutation({
    mutationFn() {
      controllerRef.current = new AbortController();
      return downloadWithTimeout(downloadFile, {
        url: api.buildUrl(`/households/${householdId}/export`),
        headers: api.buildHeaders(),
        fileName: `mudroom-${formatISO(new Date(), { representation: 'date' })}.json`,
        mimeType: 'application/json',
        signal: controllerRef.current.signal,
      });
    },
  });

  const file = request.data;
  useEffect(() => () => file?.delete(), [file]);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return request;
}
