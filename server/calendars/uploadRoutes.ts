import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { json, Router } from 'express';

import { assertEventCount, replaceSourceEvents } from '../../domain/calendars/importedEvents';
import { eventUploadSchema } from '../../domain/calendars/schemas';
import { assertAllowed, DomainError, parseInput } from '../../domain/errors';
import { assertAdult } from '../../domain/households/roles';
import { idSchema } from '../../domain/input/schemas';
import { requireRow } from '../../domain/sync/rowStore';
import { authenticateMember, type MemberCaller } from '../auth/authenticate';
import type { ServerContext } from '../context';
import type { Database } from '../database/pool';
import { createRequestQueue } from '../http/requestQueue';
import { runSyncedTransaction } from '../sync/householdTransaction';

const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;

/** The first session to upload holds the calendar until that session ends. Returns whether `sessionId` holds it. */
async function claimSourceForSession(database: Database, sourceId: string, sessionId: string): Promise<boolean> {
  const { rows } = await database.query<{ session_id: string }>(
    `insert into calendar_upload_sessions (source_id, session_id) values ($1, $2)
     on conflict (source_id) do update set source_id = excluded.source_id returning session_id`,
    [sourceId, sessionId],
  );
  return rows[0]?.session_id === sessionId;
}

function storeUpload(
  context: ServerContext,
  { householdId, member, sessionId }: MemberCaller,
  sourceId: string,
  body?: { events?: unknown },
) {
  // Before validation, which would report each malformed event.
  if (Array.isArray(body?.events)) assertEventCount(body.events.length);
  const { installation_id: installationId, ...read } = parseInput(eventUploadSchema, body);

  return runSyncedTransaction(context, async ({ database, changeHousehold }) => {
    const source = await changeHousehold(householdId, (store) => requireRow(store, 'calendar_sources', sourceId));
    assertAllowed(
      source.member_id === member.id && source.provider === 'device',
      'A member may upload only their own device calendars',
    );
    const isOwnInstallation = source.installation_id
      ? source.installation_id === installationId
      : await claimSourceForSession(database, sourceId, sessionId);
    if (!isOwnInstallation) throw new DomainError(409, 'other_installation', 'The calendar belongs to another phone');
    return changeHousehold(householdId, (store, now) =>
      replaceSourceEvents(store, sourceId, read, { now, createId: randomUUID }),
    );
  });
}

export function createUploadRouter(context: ServerContext): Router {
  const parseBody = promisify(json({ limit: MAX_UPLOAD_BYTES }));
  const enqueueUpload = createRequestQueue();

  return Router().put('/calendar-sources/:id/events', async (request, response) => {
    const caller = await authenticateMember(context, request);
    assertAdult(caller.member, 'manage calendars');
    const sourceId = parseInput(idSchema, request.params.id);
    await enqueueUpload(caller.sessionId, response, async () => {
      await parseBody(request, response);
      response.json(await storeUpload(context, caller, sourceId, request.body));
    });
  });
}
