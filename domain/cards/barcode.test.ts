import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { EAN13_NUMBER } from '../../test/support/cards';
import { decodeBarcodes } from '../../test/support/decodeBarcodes';
import { encodeBarcode } from './encodeBarcode';
import { layOutBarcode } from './layOutBarcode';
import { parseScan } from './scan';
import { cardCodeSchema, MAX_NUMBER_LENGTH } from './schemas';

const AREA = { width: 356, height: 594, pixelRatio: 2 };

const layOutCode = (code, area = AREA) => layOutBarcode(encodeBarcode(code), area);

async function drawAndDecode(code) {
  const { width, height, viewBox, path } = layOutCode(code);
  const size = `width="${width * AREA.pixelRatio}" height="${height * AREA.pixelRatio}"`;
  const svg = `<svg ${size} viewBox="${viewBox}"><path d="${path}"/></svg>`;
  const [result] = await decodeBarcodes(
    await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer(),
  );
  return result;
}

test('a typed EAN-13 with a leading zero and the same card scanned on iOS have the same bars', () => {
  const typedCode = cardCodeSchema.parse({ number: '0 012345 678905', format: 'EAN13' });
  const scannedCode = parseScan({ type: 'ean13', data: '012345678905' });

  expect(encodeBarcode(typedCode)).toEqual(encodeBarcode(scannedCode));
});

test('any mix of printable ASCII and digit runs reads back from CODE128', async () => {
  const segment = fc.oneof(fc.string({ minLength: 1, maxLength: 4 }), fc.stringMatching(/^\d{1,7}$/));
  await fc.assert(
    fc.asyncProperty(fc.array(segment, { minLength: 1, maxLength: 5 }), async (segments) => {
      const number = segments.join('');
      expect((await drawAndDecode({ number, format: 'CODE128' })).text).toBe(number);
    }),
  );
});

test('any text reads back from a QR code as UTF-8', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1, maxLength: 40 }), async (number) => {
      const { bytes } = await drawAndDecode({ number, format: 'QR' });
      expect(Buffer.from(bytes).toString()).toBe(number);
    }),
    { numRuns: 40, examples: [['a\u2028b'], ['ID 0042\r\n\tx'], ['会員 Zoë 😀']] },
  );
});

test('a GS1-128 scan is drawn as GS1-128', async () => {
  expect(await drawAndDecode({ number: ']C110A1\x1d2142', format: 'CODE128' })).toMatchObject({
    symbologyIdentifier: ']C1',
    text: '10A1\x1d2142',
  });
});

test('the longest number fits a QR code', () => {
  expect(encodeBarcode({ number: '会'.repeat(MAX_NUMBER_LENGTH), format: 'QR' }).rows).toHaveLength(177);
});

test.each([1, 2, 2.625, 3, 3.5])('a module is a whole number of pixels at a pixel ratio of %d', (pixelRatio) => {
  const { width, viewBox } = layOutCode({ number: EAN13_NUMBER, format: 'EAN13' }, { ...AREA, pixelRatio });
  const modulePixels = (width * pixelRatio) / Number(viewBox.split(' ')[2]);

  expect(modulePixels).toBeCloseTo(Math.round(modulePixels), 6);
});

test('a CODE128 is rotated when that widens thin bars', () => {
  const { width, height } = layOutCode({ number: 'x'.repeat(20), format: 'CODE128' });

  expect(height).toBeGreaterThan(width);
});

test.each([
  ['CODE128', 'x'.repeat(60)],
  ['QR', '会'.repeat(MAX_NUMBER_LENGTH)],
])('a %s too dense to scan is not drawn', (format, number) => {
  expect(layOutCode({ number, format })).toBeNull();
});
