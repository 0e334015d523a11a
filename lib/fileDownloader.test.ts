import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { downloadWithTimeout } from './fileDownloader';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Downloads a file that takes a minute, and that reports progress every `progressIntervalMs`. */
async function downloadSlowFile(progressIntervalMs) {
  const downloadFile = ({ signal, onProgress }) =>
    new Promise((resolve, reject) => {
      setInterval(onProgress, progressIntervalMs);
      setTimeout(resolve, 60_000, 'file');
      signal.addEventListener('abort', reject);
    });
  const outcome = downloadWithTimeout(downloadFile, { signal: new AbortController().signal }).catch((error) => error);
  await vi.advanceTimersByTimeAsync(60_000);
  return outcome;
}

test('a long download finishes while data keeps arriving', async () => {
  expect(await downloadSlowFile(14_000)).toBe('file');
});

test('a download times out after 15 s without data', async () => {
  expect(await downloadSlowFile(16_000)).toMatchObject({ code: 'timeout' });
});
