import { random } from 'es-toolkit';

import type { SyncClient } from './syncClient';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;

/** Calls `attempt` until it succeeds or `signal` aborts. Time spent in an attempt counts as delay. */
async function retryWithBackoff(attempt: (isRetry: boolean) => Promise<void>, signal: AbortSignal): Promise<void> {
  for (let failureCount = 0; !signal.aborted; failureCount += 1) {
    const startedAtMs = performance.now();
    try {
      return await attempt(failureCount > 0);
    } catch {
      if (signal.aborted) return;
      const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * random(0.7, 1);
      await new Promise((resolve) => setTimeout(resolve, Math.max(0, startedAtMs + backoffMs - performance.now())));
    }
  }
}

/** Keeps a client in sync: flushes whenever ops are pending, and holds a pull open for changes. */
export class SyncLoop {
  private controller: AbortController | undefined;

  /** `afterPull` finishes before the new cursor is sent back to the server. */
  constructor(
    private readonly client: SyncClient,
    private readonly afterPull: () => Promise<void>,
  ) {}

  get isRunning(): boolean {
    return this.controller !== undefined;
  }

  /** Starts the loop, or abandons its open requests and delays and tries again at once. */
  restart(): void {
    this.stop();
    this.controller = new AbortController();
    this.watchPendingOps(this.controller.signal);
    void this.pullContinuously(this.controller.signal);
  }

  stop(): void {
    this.controller?.abort();
    this.controller = undefined;
  }

  private watchPendingOps(signal: AbortSignal): void {
    const { pendingCount } = this.client.replica;
    let isFlushing = false;
    const flushPendingOps = async () => {
      if (isFlushing) return;
      isFlushing = true;
      while (pendingCount.getValue() > 0 && !signal.aborted)
        await retryWithBackoff(() => this.client.flush(signal), signal);
      isFlushing = false;
    };
    // In a later task, so that an edit is painted before its request is built.
    const unsubscribe = pendingCount.subscribe(() => setTimeout(() => void flushPendingOps()));
    signal.addEventListener('abort', unsubscribe);
    void flushPendingOps();
  }

  private async pullContinuously(signal: AbortSignal): Promise<void> {
    // The first pull and each retry return at once, so that the connection status is known quickly.
    for (let isFirstPull = true; !signal.aborted; isFirstPull = false) {
      await retryWithBackoff((isRetry) => this.client.pull({ shouldWait: !isFirstPull && !isRetry, signal }), signal);
      if (!signal.aborted) await this.afterPull();
    }
  }
}
