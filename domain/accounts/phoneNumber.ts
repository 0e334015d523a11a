import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { createLineSchema } from '../input/schemas';
import { normalizeIdentifier } from '../input/text';

// 0011 and the like are other countries' exit codes, which the library resolves by region.
const INTERNATIONAL_PREFIX = /^\(?(\+|00(?!1[01]))/;

/** Parses a phone number to E.164. One without a country code is read as a number of `regionCode`, if that is given. */
export function createPhoneSchema(regionCode: string | null = null) {
  const defaultCountry = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;

  return createLineSchema(40).transform((input, context) => {
    const text = normalizeIdentifier(input).normalize('NFKC').replace(INTERNATIONAL_PREFIX, '+');
    const hasCountryCode = text.startsWith('+');
    const parsed = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
    // The stricter check applies only where the country is a guess, since number ranges change.
    if (parsed && (hasCountryCode ? parsed.isPossible() : parsed.isValid())) return String(parsed.number);

    context.addIssue(
      hasCountryCode
        ? { code: 'custom', message: 'must be a phone number', params: { code: 'phone_invalid' } }
        : {
            code: 'custom',
            message: 'must start with a country code, such as +1',
            params: { code: 'phone_country_missing' },
          },
    );
    return z.NEVER;
  });
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
