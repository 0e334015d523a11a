import type { Request, Response } from 'express';
import { z } from 'zod';

import { parseInput } from '../../domain/errors';
import { endLapsedPlan } from '../../domain/households/plan';
import { idSchema } from '../../domain/input/schemas';
import { confirmDelivery } from '../../domain/reminders/delivery';
import {
  advancePosition,
  decodeCursor,
  encodeCursor,
  getReloadPosition,
  type SyncPosition,
} from '../../domain/sync/cursor';
import { assertSameHousehold } from '../../domain/sync/opBatch';
import { MAX_SYNC_WAIT_SECONDS } from '../../domain/sync/protocol';
import { wakeSnoozedTasks } from '../../domain/tasks/snooze';
import { authenticateMember, type Membership } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { sendJsonText } from '../http/sendJsonText';
import { changeHousehold } from './householdTransaction';
import { readPage, type SyncPage } from './readPage';
import { serializeSyncResponse } from './serializeSyncResponse';
import { waitForChange } from './waitForChange';

const querySchema = z.object({
  since: z.string().optional(),
  wait: z.coerce.number('must be a number of seconds').min(0).default(0),
  household_id: idSchema.optional(),
});

function createEmptyPage(version: number): SyncPage {
  return { version, hasMore: false, changes: [], appliedOpIds: [] };
}

/** The receipt that the caller's own cursor caused is no news to them, so it waits for the next change. */
function hasNothingNew({ rowVersion, opVersion }: SyncPosition, { head, receiptVersion }: Membership): boolean {
  return rowVersion === head.version || (opVersion === head.version - 1 && receiptVersion === head.version);
}

function serializePage(
  page: SyncPage,
  start: SyncPosition,
  { head, member }: Membership,
  isReset: boolean,
  now: string,
): Buffer {
  const fields = {
    cursor: encodeCursor(advancePosition(start, page.version, page.hasMore), head, member),
    more: page.hasMore,
    reset: isReset,
    server_time: now,
    member_id: member.id,
    applied: page.appliedOpIds,
  };
  return serializeSyncResponse(fields, page.changes);
}

/** Serves `GET /sync`. Each pass authenticates again, so a held request never outlives the caller's access. */
export async function handlePull(context: ServerContext, request: Request, response: Response): Promise<void> {
  const { since, wait, household_id: namedHouseholdId } = parseInput(querySchema, request.query);
  const deadlineMs = Date.now() + Math.min(wait, MAX_SYNC_WAIT_SECONDS) * 1000;

  while (!response.closed) {
    const caller = await authenticateMember(context, request);
    const { householdId, member, head, nextWakeAtMs, unconfirmedVersion } = caller;
    assertSameHousehold(namedHouseholdId, householdId);

    const msUntilWake = (nextWakeAtMs ?? Infinity) - Date.parse(context.getNow());
    if (msUntilWake <= 0) {
      await changeHousehold(context, householdId, (store, now) => {
        wakeSnoozedTasks(store, now);
        endLapsedPlan(store, householdId, now);
      });
      continue;
    }

    const position = since ? decodeCursor(since, head, member) : null;
    // A phone schedules reminders after a pull's last page, and only that page advances `opVersion`.
    if (position && position.opVersion >= (unconfirmedVersion ?? Infinity)) {
      await changeHousehold(context, householdId, (store, now) =>
        confirmDelivery(store, member.id, position.opVersion, now),
      );
      continue;
    }

    const isUpToDate = position !== null && hasNothingNew(position, caller);
    const msUntilDeadline = deadlineMs - Date.now();
    if (isUpToDate && msUntilDeadline > 0 && !context.notifier.isStopped) {
      await waitForChange(context, caller, Math.min(msUntilDeadline, msUntilWake), response);
      continue;
    }

    const start = position ?? getReloadPosition(head);
    const page = isUpToDate ? createEmptyPage(start.rowVersion) : await readPage(context, caller, start);
    if (page) {
      const isReset = Boolean(since) && position === null;
      sendJsonText(response, serializePage(page, start, caller, isReset, context.getNow()));
      return;
    }
  }
}
