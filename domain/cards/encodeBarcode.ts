import { chunk } from 'es-toolkit';
import JsBarcode from 'jsbarcode';
import { create as createQrCode } from 'qrcode';

import type { CardCode } from './types';

export interface BarcodeSymbol {
  /** One character a module, "1" for dark. A linear barcode has one row. */
  rows: string[];
  /** The blank margin that a scanner needs on each side, in modules. */
  quietZone: number;
}

const LINEAR_QUIET_ZONE = 11;
const QR_QUIET_ZONE = 4;
// Scanners report GS1-128's FNC1 symbol as the prefix "]C1" or as U+001D. JsBarcode takes it as U+00CF.
const REPORTED_FNC1 = /^\]C1|\x1d/g;
const JSBARCODE_FNC1 = '\xcf';

function encodeLinear(text: string, format: 'EAN13' | 'UPC' | 'CODE128'): BarcodeSymbol {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, text, { format, flat: true });
  return { rows: [output.encodings.map(({ data }) => data).join('')], quietZone: LINEAR_QUIET_ZONE };
}

function encodeQr(text: string): BarcodeSymbol {
  // qrcode's own segmentation gives a smaller symbol, but drops U+2028 and U+2029.
  const isAscii = /^[\0-\x7f]*$/.test(text);
  const { modules } = createQrCode(isAscii ? text : [{ mode: 'byte', data: new TextEncoder().encode(text) }]);
  return { rows: chunk([...modules.data], modules.size).map((row) => row.join('')), quietZone: QR_QUIET_ZONE };
}

/** `number` must match `format`. Null for the format `other`. */
export function encodeBarcode({ number, format }: CardCode): BarcodeSymbol | null {
  switch (format) {
    case 'EAN13':
      return encodeLinear(number, 'EAN13');
    case 'UPC_A':
      return encodeLinear(number, 'UPC');
    case 'CODE128':
      return encodeLinear(number.replace(REPORTED_FNC1, JSBARCODE_FNC1), 'CODE128');
    case 'QR':
      return encodeQr(number);
    case 'other':
      return null;
  }
}
