import { Mutex } from 'es-toolkit';
import type { Response } from 'express';

/**
 * Handles the requests that share a key one at a time. A waiting request's body stays unread, so one caller's
 * uploads can fill neither the memory nor the database pool. A request whose client has left is dropped.
 */
export function createRequestQueue(): (key: string, response: Response, handle: () => Promise<void>) => Promise<void> {
  const mutexesByKey = new Map<string, Mutex>();
  return async (key, response, handle) => {
    const mutex = mutexesByKey.get(key) ?? new Mutex();
    mutexesByKey.set(key, mutex);
    await mutex.acquire();
    try {
      if (!response.closed) await handle();
    } finally {
      mutex.release();
      if (!mutex.isLocked) mutexesByKey.delete(key);
    }
  };
}
