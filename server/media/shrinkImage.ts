import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { Mutex } from 'es-toolkit';

import { DomainError } from '../../domain/errors';
import { MAX_INPUT_PIXELS } from './imageLimits';

const IDLE_TIMEOUT_MS = 20_000;

// One image at a time bounds memory.
const decoderMutex = new Mutex();
let decoder: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

/** A process rather than a thread: libvips never returns its memory, and a crash in it must not end the server. */
function startDecoder(): ChildProcess {
  const child = fork(path.join(__dirname, 'imageProcess.ts'), {
    cwd: __dirname,
    execArgv: ['--require', 'tsx/cjs'],
    serialization: 'advanced',
  });
  child.unref();
  child.channel?.unref();
  return child;
}

async function requestJpeg(child: ChildProcess, input: Buffer): Promise<Buffer | null> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  child.once('exit', abortRequest).send(input);
  const [jpeg] = (await once(child, 'message', { signal: controller.signal })) as [Buffer | null];
  child.off('exit', abortRequest);
  return jpeg;
}

/** Encodes an image afresh as a small JPEG, so that nothing of the original but its pixels is kept. */
export async function shrinkImage(input: Buffer): Promise<Buffer> {
  await decoderMutex.acquire();
  clearTimeout(idleTimer);
  try {
    if (!decoder?.connected) decoder = startDecoder();
    const jpeg = await requestJpeg(decoder, input);
    if (jpeg) return jpeg;
    const message = `The image must be a JPEG, PNG, WebP, GIF or AVIF of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new DomainError(422, 'invalid_image', message);
  } finally {
    idleTimer = setTimeout(() => decoder?.connected && decoder.disconnect(), IDLE_TIMEOUT_MS).unref();
    decoderMutex.release();
  }
}
