import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { reportError } from '../lib/reportError';
import { parseStoredJson } from '../lib/storage';

/** A value that stays on this phone until sign-out, shared by every caller with the same `name`. Undefined while it loads. */
export function useStoredValue<Value>(name: string, schema: z.ZodType<Value>, defaultValue: Value) {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const key = useHouseholdSession().keyPrefix + name;
  const { data: value } = useQuery({
    queryKey: ['storedValue', key],
    queryFn: async () => parseStoredJson(schema, await storage.getItem(key)) ?? defaultValue,
    staleTime: Infinity,
  });

  const setValue = useCallback(
    (newValue: Value) => {
      queryClient.setQueryData(['storedValue', key], newValue);
      storage.setItem(key, JSON.stringify(newValue)).catch(reportError);
    },
    [queryClient, storage, key],
  );

  return [value, setValue] as const;
}
