import { expect, test } from 'vitest';

import { cardDraftSchema } from './schemas';

const BLANK_DRAFT = { store_name: 'Greenway', color: '#047857', number: '', format: null, exactNumber: null };

const parseDraft = (fields) => cardDraftSchema.safeParse({ ...BLANK_DRAFT, ...fields });

test.each([
  ['2 001234 567893', '2001234567893', 'EAN13'],
  ['0-12345-67890-5', '012345678905', 'UPC_A'],
  ['6340 0412 9876 5520', '6340041298765520', 'other'],
  [' k0770001234 ', 'k0770001234', 'other'],
])('typing %j gives %s as %s', (typedNumber, number, format) => {
  expect(parseDraft({ number: typedNumber }).data).toMatchObject({ number, format });
});

test('13 typed digits with a wrong check digit are refused, not given another format', () => {
  expect(parseDraft({ number: '2001234567890' }).error.issues).toMatchObject([
    { params: { code: 'card_check_digit' } },
  ]);
});

test('a chosen format replaces the suggested one', () => {
  expect(parseDraft({ number: '2001234567890', format: 'CODE128' }).data.format).toBe('CODE128');
});

test('a scanned number keeps its spaces', () => {
  expect(parseDraft({ number: '12 34 ', exactNumber: '12 34 ', format: 'CODE128' }).data.number).toBe('12 34 ');
});
