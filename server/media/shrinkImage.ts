import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { Mutex, noop } from 'es-toolkit';

import { DomainError } from '../../domain/errors';
import { MAX_INPUT_PIXELS } from './imageLimits';

const IDLE_TIMEOUT_MS = 20_000;
/** Includes the decoder's start. sharp checks its own timeout only when libvips reports progress. */
const REPLY_TIMEOUT_MS = 15_000;

// One image at a time bounds memory.
const decoderMutex = new Mutex();
let decoder: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

/** A process rather than a thread: libvips never returns its memory, and a crash in it must not end the server. */
async function startDecoder(): Promise<ChildProcess> {
  const child = fork(path.join(__dirname, 'imageProcess.ts'), {
    cwd: __dirname,
    execArgv: ['--require', 'tsx/cjs'],
    serialization: 'advanced',
  });
  await once(child, 'spawn');
  child.unref();
  child.channel?.unref();
  return child;
}

/** Node may report an exit before or after the channel closes. */
function isRunning(child: ChildProcess | undefined): child is ChildProcess {
  return child !== undefined && child.connected && child.exitCode === null && child.signalCode === null;
}

/** Resolves null if `child` refuses `input`, dies or does not reply in time. */
function requestJpeg(child: ChildProcess, input: Buffer): Promise<Buffer | null> {
  return new Promise((resolve) => {
    const replyTimer = setTimeout(() => child.kill('SIGKILL'), REPLY_TIMEOUT_MS);
    const handleExit = () => finishRequest(null);
    // With a callback, a failed send emits no error. The exit that caused it ends the request.
    child.once('message', finishRequest).once('exit', handleExit).send(input, noop);

    function finishRequest(jpeg: Buffer | null): void {
      clearTimeout(replyTimer);
      child.off('exit', handleExit);
      resolve(jpeg);
    }
  });
}

/** Encodes an image afresh as a small JPEG, so that nothing of the original but its pixels is kept. */
export async function shrinkImage(input: Buffer): Promise<Buffer> {
  await decoderMutex.acquire();
  clearTimeout(idleTimer);
  try {
    if (!isRunning(decoder)) decoder = await startDecoder();
    const jpeg = await requestJpeg(decoder, input);
    if (jpeg) return jpeg;
    const message = `The image must be a JPEG, PNG, WebP, GIF or AVIF of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new DomainError(422, 'invalid_image', message);
  } finally {
    idleTimer = setTimeout(() => isRunning(decoder) && decoder.disconnect(), IDLE_TIMEOUT_MS).unref();
    decoderMutex.release();
  }
}
