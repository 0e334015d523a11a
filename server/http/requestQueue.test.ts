import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createRequestQueue } from './requestQueue';

const OPEN_RESPONSE = { closed: false };

test('a request waits only for those with its own key', async () => {
  const enqueueRequest = createRequestQueue();
  const handlers = ['olive', 'olive', 'adam'].map((key) => {
    const handle = vi.fn(() => new Promise(() => {}));
    void enqueueRequest(key, OPEN_RESPONSE, handle);
    return handle;
  });
  await yieldToEventLoop();

  expect(handlers.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1]);
});

test('a failed request lets the next one run', async () => {
  const enqueueRequest = createRequestQueue();
  const handlers = [vi.fn().mockRejectedValue(new Error('Refused')), vi.fn()];
  const outcomes = await Promise.allSettled(handlers.map((handle) => enqueueRequest('olive', OPEN_RESPONSE, handle)));

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('a request whose client has left is not handled', async () => {
  const handle = vi.fn();
  await createRequestQueue()('olive', { closed: true }, handle);

  expect(handle).not.toHaveBeenCalled();
});
