import { vi } from 'vitest';

/** Resolves once the in-process `server` holds the user's `GET /sync`. `outcome` gives its reply or its error. */
export async function startHeldPull(server, user) {
  const { cursor } = await user.pull({ since: (await user.pull()).cursor });
  const subscribe = vi.spyOn(server.context.notifier, 'subscribe');
  // The client gives up before the server would, so a request that nobody wakes ends as a timeout.
  const outcome = user.api
    .request('GET', '/sync', { query: { since: cursor, wait: '25' }, timeoutMs: 20_000 })
    .catch((error) => error);
  await vi.waitUntil(() => subscribe.mock.calls.length > 0, { timeout: 15_000 });
  subscribe.mockRestore();
  return { outcome };
}
