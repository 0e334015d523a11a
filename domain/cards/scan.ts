import { findNumberError } from './cardNumber';
import type { CardCode, CardFormat } from './types';

export interface BarcodeScan {
  /** expo-camera's name for the symbology, or on iOS sometimes Apple's. */
  type: string;
  data: string;
}

// iOS reports UPC-A as ean13 with 12 digits, so the length decides between the two.
const FORMATS_BY_SCAN_TYPE: [RegExp, CardFormat[]][] = [
  [/(ean.?13|upc.?a)$/i, ['EAN13', 'UPC_A']],
  [/code.?128$/i, ['CODE128']],
  [/(^|\.)qr(code)?$/i, ['QR']],
];

/** Keeps `data` exactly. A scan that no drawable format reproduces becomes `other`. */
export function parseScan({ type, data }: BarcodeScan): CardCode {
  const candidates = FORMATS_BY_SCAN_TYPE.find(([pattern]) => pattern.test(type))?.[1];
  const format = candidates?.find((candidate) => findNumberError({ number: data, format: candidate }) === null);
  return { number: data, format: format ?? 'other' };
}
