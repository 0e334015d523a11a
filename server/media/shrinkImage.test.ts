import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { shrinkImage } from './shrinkImage';

vi.mock('node:child_process', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, fork: vi.fn(original.fork) };
});

const PNG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .png()
  .toBuffer();

const getDecoder = () => fork.mock.results.at(-1).value;
const readShrunkFormat = async () => (await sharp(await shrinkImage(PNG)).metadata()).format;

async function killDecoder() {
  getDecoder().kill('SIGKILL');
  await once(getDecoder(), 'exit');
}

/** Resolves once the image has been sent to a decoder that cannot answer. */
async function startStalledRequest() {
  getDecoder().kill('SIGSTOP');
  const send = vi.spyOn(getDecoder(), 'send');
  const outcome = shrinkImage(PNG).catch((error) => error);
  await vi.waitUntil(() => send.mock.calls.length > 0);
  return { outcome };
}

beforeEach(async () => void (await shrinkImage(PNG)));
afterEach(() => vi.useRealTimers());

test('a decoder that died while idle is replaced', async () => {
  await killDecoder();

  expect(await readShrunkFormat()).toBe('jpeg');
});

test('an image that ends the decoder is refused', async () => {
  const { outcome } = await startStalledRequest();
  await killDecoder();

  expect(await outcome).toMatchObject({ status: 422, code: 'invalid_image' });
});

test('an image that waited while the decoder died is shrunk', async () => {
  await startStalledRequest();
  const format = readShrunkFormat();
  await killDecoder();

  expect(await format).toBe('jpeg');
});

test('a decoder that could not start is started for the next image', async () => {
  await killDecoder();
  // Out of file descriptors, Node returns a child without `send` and emits the error on the next tick.
  fork.mockImplementationOnce(() => {
    const child = Object.assign(new EventEmitter(), { unref() {} });
    process.nextTick(() => child.emit('error', new Error('spawn EMFILE')));
    return child;
  });

  await expect(shrinkImage(PNG)).rejects.toThrow('spawn EMFILE');
  expect(await readShrunkFormat()).toBe('jpeg');
});

test('a decoder that hangs is replaced', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  await startStalledRequest();
  vi.runOnlyPendingTimers();

  expect(await readShrunkFormat()).toBe('jpeg');
});
