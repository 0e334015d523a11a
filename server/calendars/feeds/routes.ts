import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import { newFeedSchema, type AddedFeed, type FeedFields } from '../../../domain/calendars/feedLink';
import { replaceSourceEvents } from '../../../domain/calendars/importedEvents';
import { MAX_SOURCE_NAME_LENGTH } from '../../../domain/calendars/schemas';
import { createSource } from '../../../domain/calendars/sourceOps';
import { getSyncWindow } from '../../../domain/calendars/timeWindow';
import type { CalendarSource } from '../../../domain/calendars/types';
import { DomainError, parseInput } from '../../../domain/errors';
import { resolveMemberIds } from '../../../domain/households/members';
import { assertAdult } from '../../../domain/households/roles';
import { truncateLine } from '../../../domain/input/text';
import { assertIdUnused, requireRow, type RowStore } from '../../../domain/sync/rowStore';
import { authenticateMember, type Membership } from '../../auth/authenticate';
import type { ServerContext } from '../../context';
import { createSharedRateLimiter, enforceRateLimit } from '../../http/rateLimit';
import { createRequestQueue } from '../../http/requestQueue';
import { runSyncedTransaction } from '../../sync/householdTransaction';
import { digestFeedUrl, encryptSecret } from '../secrets';
import { readFeed } from './readFeed';

const MAX_FEED_COUNT = 20;
const ADD_FEED_LIMIT = { name: 'add_feed', requestCount: 60, windowSeconds: 3600 };

/** Returns false, having written nothing, when an earlier attempt of the same request added the source. */
function insertFeedSource(store: RowStore, source: CalendarSource): boolean {
  assertAdult(requireRow(store, 'members', source.member_id), 'manage calendars');
  const feeds = store.find('calendar_sources', { member_id: source.member_id, provider: 'feed' });
  const duplicate = feeds.find((feed) => feed.external_id === source.external_id);
  if (duplicate?.id === source.id) return false;
  if (duplicate) throw new DomainError(409, 'feed_exists', 'The member has already added this url');
  if (feeds.length >= MAX_FEED_COUNT) {
    throw new DomainError(409, 'too_many_feeds', `A member may add at most ${MAX_FEED_COUNT} links`);
  }
  assertIdUnused(store, 'calendar_sources', source.id);
  store.put('calendar_sources', source);
  return true;
}

async function addFeed(
  context: ServerContext,
  { householdId, member }: Membership,
  id: string,
  { url, ...fields }: FeedFields,
): Promise<AddedFeed> {
  const { settings } = context;
  const window = getSyncWindow(context.getNow());
  const { events, skippedCount, name: feedName } = await readFeed(context, householdId, url, window);
  const name = fields.name || truncateLine(feedName, MAX_SOURCE_NAME_LENGTH) || new URL(url).hostname;
  const identity = { id, household_id: householdId, member_id: member.id, external_id: digestFeedUrl(settings, url) };
  const encryptedUrl = await encryptSecret(settings, 'feed-url', url);

  await runSyncedTransaction(context, async ({ database, changeHousehold }) => {
    await changeHousehold(householdId, (store, now) => {
      const household = requireRow(store, 'households', householdId);
      const memberIds = resolveMemberIds(fields.member_ids ?? [], { store, household });
      const source = createSource({ ...fields, ...identity, provider: 'feed', name, member_ids: memberIds }, now);
      if (insertFeedSource(store, source) && source.shared) {
        replaceSourceEvents(store, id, { ...window, events }, { now, createId: randomUUID });
      }
    });
    await database.query(
      'insert into calendar_feeds (source_id, encrypted_url) values ($1, $2) on conflict do nothing',
      [id, encryptedUrl],
    );
  });
  return { id, name, skipped_count: skippedCount };
}

export function createFeedRouter(context: ServerContext): Router {
  const limiter = createSharedRateLimiter(context.pool, ADD_FEED_LIMIT);
  const enqueueFeed = createRequestQueue();

  return Router().post('/calendar-feeds', async (request, response) => {
    const caller = await authenticateMember(context, request);
    assertAdult(caller.member, 'manage calendars');
    const { id = randomUUID(), ...fields } = parseInput(newFeedSchema, request.body);
    await enforceRateLimit(limiter, caller.member.id);
    // One at a time, so that a household's slow feeds cannot occupy every worker thread.
    await enqueueFeed(caller.householdId, response, async () => {
      response.json(await addFeed(context, caller, id, fields));
    });
  });
}
