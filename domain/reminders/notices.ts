import { millisecondsInWeek } from 'date-fns/constants';

import type { Household } from '../households/types';
import { createRow } from '../sync/row';
import type { RowStore } from '../sync/rowStore';
import { addMs } from '../time/timestamps';
import type { InboxNotice } from './types';

const NOTICE_RETENTION_MS = 4 * millisecondsInWeek;

export function getNoticeExpiry(notice: InboxNotice): string {
  return addMs(notice.created_at, NOTICE_RETENTION_MS);
}

/** It holds no name, because the former member's account may be being deleted. A member id leaves only once. */
export function addReassignmentNotice(
  store: RowStore,
  household: Household,
  formerMemberId: string,
  taskCount: number,
  now: string,
): void {
  store.put(
    'inbox_notices',
    createRow(formerMemberId, household.id, now, {
      recipient_id: household.owner_id,
      kind: 'tasks_reassigned',
      task_count: taskCount,
    }),
  );
}
