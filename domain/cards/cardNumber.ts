import isEAN from 'validator/lib/isEAN';

import { normalizeIdentifier } from '../input/text';
import type { CardCode, CardFormat } from './types';

export const NUMBER_ERROR_MESSAGES = {
  card_ean13_length: 'must be 13 digits when format is EAN13',
  card_upc_a_length: 'must be 12 digits when format is UPC_A',
  card_check_digit: 'has a wrong check digit',
  card_code128_characters: 'must be printable ASCII when format is CODE128',
};

type NumberErrorCode = keyof typeof NUMBER_ERROR_MESSAGES;

const EAN13_PATTERN = /^\d{13}$/;
const UPC_A_PATTERN = /^\d{12}$/;
// U+001D is how scanners report the separator between GS1-128 fields.
const CODE128_PATTERN = /^[\x1d\x20-\x7e]*$/;
const DIGIT_SEPARATORS = /[ .\-\u2010-\u2015]/g;

/** NFKC turns full-width digits into ASCII. */
function removeSeparators(text: string): string {
  return normalizeIdentifier(text).normalize('NFKC').replace(DIGIT_SEPARATORS, '');
}

export function isNumericFormat(format: CardFormat | null): boolean {
  return format === 'EAN13' || format === 'UPC_A';
}

/** Only a numeric format loses its separators. In any other, they may be part of the barcode. */
export function normalizeCardNumber({ number, format }: CardCode): string {
  return isNumericFormat(format) ? removeSeparators(number) : number;
}

/** Trims typed text, and joins digits that were typed in the groups in which cards print them. */
export function normalizeTypedNumber(text: string): string {
  const line = normalizeIdentifier(text);
  const digits = line.normalize('NFKC').replace(/ /g, '');
  return /^\d+$/.test(digits) ? digits : line;
}

/** Suggests only formats whose check digit can confirm the suggestion. */
export function suggestFormat(typedNumber: string): CardFormat {
  const digits = removeSeparators(typedNumber);
  if (EAN13_PATTERN.test(digits)) return 'EAN13';
  return UPC_A_PATTERN.test(digits) ? 'UPC_A' : 'other';
}

/** Null when a normalized `number` matches `format`. */
export function findNumberError({ number, format }: CardCode): NumberErrorCode | null {
  if (format === 'EAN13' && !EAN13_PATTERN.test(number)) return 'card_ean13_length';
  if (format === 'UPC_A' && !UPC_A_PATTERN.test(number)) return 'card_upc_a_length';
  // A UPC-A number is an EAN-13 number without its leading zero.
  if (isNumericFormat(format) && !isEAN(number.padStart(13, '0'))) return 'card_check_digit';
  if (format === 'CODE128' && !CODE128_PATTERN.test(number)) return 'card_code128_characters';
  return null;
}

/** Groups digits for reading aloud or keying in. Any other number is returned unchanged. */
export function formatCardNumber({ number, format }: CardCode): string {
  if (format === 'EAN13') return number.replace(/^(\d)(\d{6})/, '$1 $2 ');
  if (format === 'UPC_A') return number.replace(/^(\d)(\d{5})(\d{5})/, '$1 $2 $3 ');
  return /^\d{7,}$/.test(number) ? number.replace(/\d{4}(?=\d)/g, '$& ') : number;
}
