import { DomainError } from '../../../domain/errors';
import type { ServerContext } from '../../context';
import { importEvents } from '../importEvents';
import { decryptSecret } from '../secrets';
import { readFeed } from './readFeed';

export async function syncFeed(context: ServerContext, sourceId: string): Promise<void> {
  const { rows } = await context.pool.query<{ id: string; household_id: string; encrypted_url: string }>(
    `select id, household_id, encrypted_url from calendar_sources join calendar_feeds on source_id = id
     where id = $1 and shared`,
    [sourceId],
  );
  const [feed] = rows;
  if (!feed) return;
  await importEvents(context, feed, async (window) => {
    const url = await decryptSecret(context.settings, 'feed-url', feed.encrypted_url);
    if (!url) throw new DomainError(422, 'feed_unreadable', 'The link was stored under another SECRET_KEY');
    return (await readFeed(context, feed.household_id, url, window)).events;
  });
}
