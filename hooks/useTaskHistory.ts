import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useSession } from '../contexts/SessionContext';
import { isRowExpired } from '../domain/sync/tables';
import type { TaskHistoryPage } from '../domain/tasks/types';
import { useNow } from './useNow';
import { useRows } from './useRows';

/** A task's completions, newest first: the recent ones from the phone, and older ones from the server. */
export function useTaskHistory(taskId: string) {
  const { api } = useSession();
  const now = useNow();
  const localCompletions = useRows('task_completions');
  const olderHistory = useInfiniteQuery({
    queryKey: ['taskHistory', taskId],
    queryFn: ({ pageParam }) =>
      api.request<TaskHistoryPage>('GET', `/tasks/${taskId}/completions`, { query: { offset: String(pageParam) } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next_offset,
  });

  const pages = olderHistory.data?.pages;
  const completions = useMemo(() => {
    const recent = localCompletions.filter((completion) => completion.task_id === taskId);
    // The phone is the authority on recent history, so that a completion undone here disappears at once.
    const older = (pages ?? [])
      .flatMap((page) => page.completions)
      .filter((row) => isRowExpired('task_completions', row, now));
    return orderBy(
      uniqBy([...recent, ...older], ({ id }) => id),
      ['completed_at'],
      ['desc'],
    );
  }, [localCompletions, pages, taskId, now]);

  return { completions, olderHistory };
}
