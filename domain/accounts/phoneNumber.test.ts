import { expect, test } from 'vitest';

import { createPhoneSchema } from './phoneNumber';

test.each([
  ['+1 (201) 555-0123', null, '+12015550123'],
  [' 201.555.0123 ', 'US', '+12015550123'],
  ['1-201-555-0123', 'US', '+12015550123'],
  ['001 201 555 0123', 'DE', '+12015550123'],
  ['0011 1 201 555 0123', 'AU', '+12015550123'],
  ['\u202a+1\u00a0201\u2011555\u20110123\u202c', 'FR', '+12015550123'],
  ['＋１２０１５５５０１２３', null, '+12015550123'],
  ['06 39 98 12 34', 'FR', '+33639981234'],
  ['0033 6 39 98 12 34', 'US', '+33639981234'],
  ['(+33) 6 39 98 12 34', null, '+33639981234'],
  ['+44 (0)7700 900123', null, '+447700900123'],
])('%j typed in region %s is %s', (text, regionCode, expectedNumber) => {
  expect(createPhoneSchema(regionCode).parse(text)).toBe(expectedNumber);
});

test.each([
  ['201 555 0123', null, 'phone_country_missing'],
  ['06 39 98 12 34', 'US', 'phone_country_missing'],
  ['201 555 0123', '419', 'phone_country_missing'],
  ['+1 201 555', 'US', 'phone_invalid'],
  ['+1 201 555 0123 or +1 201 555 0124', 'US', 'phone_invalid'],
])('%j typed in region %s is refused as %s', (text, regionCode, expectedCode) => {
  expect(createPhoneSchema(regionCode).safeParse(text).error.issues).toMatchObject([
    { params: { code: expectedCode } },
  ]);
});
