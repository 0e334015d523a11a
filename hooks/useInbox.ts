import { useCallback, useMemo } from 'react';
import { z } from 'zod';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { listInboxEntries } from '../domain/reminders/inbox';
import { useNow } from './useNow';
import { useRows } from './useRows';
import { useStoredValue } from './useStoredValue';

const readIdsSchema = z.array(z.string());

/** Read entries are kept by id rather than by time, because an offline edit arrives with an earlier stamp. */
export function useInbox() {
  const { memberId } = useHouseholdSession();
  const tasks = useRows('tasks');
  const completions = useRows('task_completions');
  const notices = useRows('inbox_notices');
  const now = useNow();
  const [readIds, setReadIds] = useStoredValue('inboxReadIds', readIdsSchema, []);

  const entries = useMemo(
    () => listInboxEntries({ tasks, completions, notices }, memberId, now),
    [tasks, completions, notices, memberId, now],
  );
  const unreadIds = useMemo(() => {
    const readIdSet = new Set(readIds);
    return new Set(readIds ? entries.map(({ id }) => id).filter((id) => !readIdSet.has(id)) : []);
  }, [entries, readIds]);
  const markAllRead = useCallback(() => setReadIds(entries.map(({ id }) => id)), [entries, setReadIds]);

  return { entries, unreadIds, markAllRead };
}
