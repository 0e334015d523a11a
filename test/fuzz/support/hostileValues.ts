import { range } from 'es-toolkit';

export const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty', 'length'];

/** Short pieces of text that decoders, patterns, templates or PostgreSQL treat specially. */
export const HOSTILE_FRAGMENTS = [
  ...PROTOTYPE_KEYS,
  ...['\0', '\ud800', '\udfff', '\u200b', '\ufeff', '\u202e', '\u2028', '\u0301', '\u00a0', '\x1d', '\r\n', '\t'],
  ...['\ufdfa', '\uffff', 'İ', 'ß', 'ſ', '\u212a', '😀', '٣', '９', '²', '½', '⁄', '\\u0000', '\\'],
  ...`' " , ; : = / ( ) [ ] { } < > % & + - . * $& $1 {{title}} $t(title) NULL NaN Infinity 0 1e999 0/0 999999999`.split(
    ' ',
  ),
];

/** Distinct three-byte characters, which PostgreSQL cannot compress to fit an index entry. */
function buildIncompressibleText(length: number): string {
  return String.fromCharCode(...range(length).map((index) => 0x4e00 + ((index * index * 7919) % 20_000)));
}

/** Two runs of combining marks in the wrong order, which Unicode normalization sorts in quadratic time. */
export function buildUnorderedMarks(length: number): string {
  return `a${'\u0301'.repeat(length / 2)}${'\u0316'.repeat(length / 2)}`;
}

export const LONG_TEXTS = [40, 60, 80, 120, 200, 500, 750, 1024, 3000].flatMap((length) => [
  buildIncompressibleText(length),
  // One character that NFKC expands to 18.
  '\ufdfa'.repeat(length),
  `${'a'.repeat(length - 1)}😀`,
]);

export const EXTREME_TIMES = `
  0000-01-01T00:00:00Z 0001-01-01T00:00:00+23:59 1899-12-31T23:59:59.999Z 1900-01-01T00:00:00Z 1969-12-31T23:59:59.999Z
  2027-02-29T00:00:00Z 2027-03-14T07:00:00Z 2027-11-07T05:30:00Z 2027-06-30T23:59:60Z 2027-01-01T24:00:00Z
  2027-01-01T00:00:00.0000001Z 2027-01-01T00:00:00 2028-02-29T00:00:00Z 2999-12-31T00:00:00Z 2999-12-31T23:59:59.999Z
  9999-12-31T23:59:59-23:59 +275760-09-13T00:00:00Z infinity 0000-01-01 1900-01-01 2027-02-30 2999-12-31`
  .trim()
  .split(/\s+/);

export const EXTREME_NUMBERS = [
  0,
  -1,
  0.5,
  999,
  527_040,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
  5e-324,
];

export const WRONG_TYPES = [
  null,
  true,
  false,
  '',
  ' ',
  'true',
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  { '\0': ['\ud800'] },
];
