// The entry of the child process that shrinkImage starts. It answers each image with a JPEG, or with null.
import sharp from 'sharp';

import { MAX_INPUT_PIXELS } from './imageLimits';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 78;
const TIMEOUT_SECONDS = 5;
const ALLOWED_FORMATS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'];

sharp.cache(false);
sharp.concurrency(1);
// No other decoder, SVG's included, ever sees untrusted bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ALLOWED_FORMATS.map((format) => `VipsForeignLoad${format}`) });

async function encodeJpeg(input: Buffer): Promise<Buffer | null> {
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .timeout({ seconds: TIMEOUT_SECONDS })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    return null;
  }
}

process.on('message', (input: Buffer) => void encodeJpeg(input).then((jpeg) => process.send?.(jpeg)));
