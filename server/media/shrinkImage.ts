import { Mutex, once } from 'es-toolkit';

import { DomainError } from '../../domain/errors';
import { loadPackage } from '../loadPackage';

const MAX_SIDE_PIXELS = 1024;
const MAX_INPUT_PIXELS = 25_000_000;
const JPEG_QUALITY = 78;
const TIMEOUT_SECONDS = 5;
const ALLOWED_FORMATS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'];

const loadSharp = once(() => {
  const sharp = loadPackage<typeof import('sharp').default>('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  // Process-wide. No other decoder, SVG's included, ever sees untrusted bytes.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ALLOWED_FORMATS.map((format) => `VipsForeignLoad${format}`) });
  return sharp;
});

// One image at a time bounds memory, and leaves libuv's other threads to DNS lookups and compression.
const decoderMutex = new Mutex();

/** Encodes an image afresh as a small JPEG, so that nothing of the original but its pixels is kept. */
export async function shrinkImage(input: Buffer): Promise<Buffer> {
  const sharp = loadSharp();
  await decoderMutex.acquire();
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .timeout({ seconds: TIMEOUT_SECONDS })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    const message = `The image must be a JPEG, PNG, WebP, GIF or AVIF of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new DomainError(422, 'invalid_image', message);
  } finally {
    decoderMutex.release();
  }
}
