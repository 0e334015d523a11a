import path from 'node:path';
import { MessageChannel } from 'node:worker_threads';

import { once, Semaphore } from 'es-toolkit';

import { DomainError, type ErrorDetails } from '../../domain/errors';
import { loadPackage } from '../loadPackage';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 20_000;
const DEFAULT_TIMEOUT_MS = 8000;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 8 };

interface WorkerTask {
  /** The absolute path of a TypeScript module. */
  modulePath: string;
  exportName: string;
  /** Counts from when the thread has loaded the module, so that a busy server does not blame the document. */
  timeoutMs?: number;
}

type WorkerReply<Output> = { output: Output } | { refusal: ErrorDetails & { status: number } };

const getPool = once(() => {
  const { Piscina } = loadPackage<typeof import('piscina')>('piscina');
  const pool = new Piscina({
    filename: path.join(__dirname, 'workerEntry.js'),
    execArgv: [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
  });
  // Emitted when a thread fails with no task to reject. The pool replaces it; unhandled, it would end the process.
  return pool.on('error', () => {});
});

// Tasks wait here, because the pool starts no new thread for its own queue after it has ended a runaway one.
const freeThreads = new Semaphore(MAX_THREAD_COUNT);

async function runTask<Output>({ timeoutMs = DEFAULT_TIMEOUT_MS, ...task }: WorkerTask, input: unknown) {
  const pool = getPool();
  await freeThreads.acquire();
  const controller = new AbortController();
  const { signal } = controller;
  const { port1: startListener, port2: startPort } = new MessageChannel();
  let timer: NodeJS.Timeout | undefined;
  startListener.once('message', () => (timer = setTimeout(() => controller.abort(), timeoutMs)));
  try {
    return (await pool.run(
      { ...task, input, startPort },
      { signal, transferList: [startPort] },
    )) as WorkerReply<Output>;
  } catch (error) {
    const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (!signal.aborted && !isOutOfMemory) throw error;
    const limit = isOutOfMemory ? `${RESOURCE_LIMITS.maxOldGenerationSizeMb} MB` : `${timeoutMs} ms`;
    throw new DomainError(422, 'document_too_complex', `Reading the document takes more than ${limit}`);
  } finally {
    clearTimeout(timer);
    startListener.close();
    freeThreads.release();
  }
}

/**
 * Wraps a one-argument function, for CPU-heavy parsing of untrusted documents, so that it runs in a worker thread
 * under a time and a memory limit. Past either it rejects with a 422 `document_too_complex`. Input and output are
 * structured clones, so a Buffer arrives as a Uint8Array. A DomainError passes through. Import the function with
 * `import type`, so that the main thread never loads its module.
 */
export function createWorkerFunction<Run extends (input: never) => unknown>(task: WorkerTask) {
  type Output = Awaited<ReturnType<Run>>;
  return async (input: Parameters<Run>[0]): Promise<Output> => {
    const reply = await runTask<Output>(task, input);
    if ('output' in reply) return reply.output;
    throw new DomainError(reply.refusal.status, reply.refusal.code, reply.refusal.message);
  };
}
