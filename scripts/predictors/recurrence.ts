import { UTCDate } from '@date-fns/utc';

import { findNextDueAt, startSchedule } from '../../domain/tasks/schedule';
import { fromWallClock } from '../../domain/time/wallClock';

interface RecurrenceInput {
  rule: string;
  zone: string;
  /** Wall-clock time in `zone`. */
  first_due: string;
  completed_at: string;
}

export function predictAnswer({ rule, zone, first_due, completed_at }: RecurrenceInput) {
  const schedule = startSchedule(fromWallClock(new UTCDate(`${first_due}Z`), zone), rule, zone);
  const nextDueAt = findNextDueAt(schedule, new Date(completed_at).toISOString(), zone);
  return nextDueAt && { next_due: nextDueAt };
}
