import { expect, test } from 'vitest';

import { parseScan } from './scan';

test.each([
  ['ean13', '2001234567893', 'EAN13'],
  ['org.gs1.EAN-13', '2001234567893', 'EAN13'],
  ['ean13', '012345678905', 'UPC_A'],
  ['upc_a', '012345678905', 'UPC_A'],
  ['code128', 'k0770001234', 'CODE128'],
  ['code128', '2001234567893', 'CODE128'],
  ['code128', 'CAFÉ', 'other'],
  ['qr', ' two\nlines ', 'QR'],
  ['org.iso.QRCode', 'member 42', 'QR'],
  ['org.iso.MicroQR', '42', 'other'],
  ['org.iso.Code39', '2001234567893', 'other'],
  ['upc_e', '01234565', 'other'],
])('a %s scan of %j is stored unchanged as %s', (type, data, format) => {
  expect(parseScan({ type, data })).toEqual({ number: data, format });
});
