import { beforeEach, describe, expect, test } from 'vitest';

import { buildCard, EAN13_NUMBER } from '../../test/support/cards';
import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildDelete, buildUpdate } from '../../test/support/ops';

const EARLIER = '2027-03-01T10:00:00.000Z';
const LATER = '2027-03-01T10:01:00.000Z';

let owner, adult, child, card;

beforeEach(() => {
  ({ owner, adult, child } = createMemoryHousehold());
  card = owner.apply(buildCard()).row;
});

const buildEdit = (changes) => buildUpdate('loyalty_cards', card.id, changes);

describe('adding', () => {
  test.each([
    ' 2 001234 567893\n',
    '200-1234-56789-3',
    '２００１２３４５６７８９３',
    '\u202a2001234\u00a0567893\u202c',
  ])('stores the EAN-13 number %j as digits', (number) => {
    expect(owner.apply(buildCard({ number })).row.number).toBe(EAN13_NUMBER);
  });

  test.each([
    ['CODE128', 'k0770001234'],
    ['CODE128', '00-12 a '],
    ['QR', 'Cafe\u0301\r\n  42'],
  ])('stores %s %j exactly', (format, number) => {
    expect(owner.apply(buildCard({ format, number })).row.number).toBe(number);
  });

  test('does not guess a missing format', () => {
    expect(owner.apply(buildCard({ format: undefined })).row.format).toBe('other');
  });

  test.each([
    ['number: has a wrong check digit', { number: '2001234567890' }],
    ['number: has a wrong check digit', { number: '012345678906', format: 'UPC_A' }],
    ['number: must be 13 digits', { number: '96385074' }],
    ['number: must be 13 digits', { number: '200123456789O' }],
    ['number: must be 12 digits', { format: 'UPC_A' }],
    ['number: must be printable ASCII', { number: 'CAFÉ', format: 'CODE128' }],
    ['number: must not be blank', { number: ' ', format: 'other' }],
    ['number: must be at most 750', { number: 'x'.repeat(751), format: 'QR' }],
    ['number: must not contain NUL', { number: 'a\0', format: 'QR' }],
    ['number: must not contain NUL', { number: 'a\ud800', format: 'QR' }],
    ['number: Invalid input', { number: 2001234567893 }],
    ['format: Invalid option', { format: 'PDF417' }],
    ['store_name: must not be blank', { store_name: ' ' }],
  ])('refuses with "%s" (%#)', (message, fields) => {
    expect(() => owner.apply(buildCard(fields))).toThrow(message);
  });
});

describe('editing', () => {
  test('checks a new number against the stored format', () => {
    expect(() => adult.apply(buildEdit({ number: '2001234567890' }))).toThrow('check digit');
  });

  test('checks a new format against the stored number', () => {
    expect(() => adult.apply(buildEdit({ format: 'UPC_A' }))).toThrow('12 digits');
  });

  test('never pairs one phone’s number with another phone’s format', () => {
    owner.apply(buildEdit({ number: '4006381333931' }), LATER);
    const { row } = adult.apply(buildEdit({ number: '012345678905', format: 'UPC_A' }), EARLIER);

    expect(row).toMatchObject({ number: '4006381333931', format: 'EAN13' });
  });

  test('keeps both a rename and an earlier change of number', () => {
    owner.apply(buildEdit({ store_name: 'Hilltop' }), LATER);
    const { row } = adult.apply(buildEdit({ number: '4006381333931' }), EARLIER);

    expect(row).toMatchObject({ store_name: 'Hilltop', number: '4006381333931' });
  });
});

test('undo restores a deleted card', () => {
  const { undoOp } = adult.apply(buildDelete('loyalty_cards', card.id));

  expect(adult.apply(undoOp).row).toMatchObject({ number: EAN13_NUMBER, deleted_at: null });
});

test.each([
  ['add', () => buildCard()],
  ['edit', () => buildEdit({ store_name: 'Mine' })],
  ['delete', () => buildDelete('loyalty_cards', card.id)],
])('a child cannot %s a card', (_action, buildOp) => {
  expect(() => child.apply(buildOp())).toThrow(expect.objectContaining({ status: 403 }));
});
