import { difference, escapeRegExp } from 'es-toolkit';
import { expect, test } from 'vitest';

import { en } from '../../locales/en';
import { findInSource, PLURAL_SUFFIX, readTexts } from './support';

const CODES_WITHOUT_WORDING = [
  // The app answers these by changing screens.
  'email_code_required',
  'household_mismatch',
  'no_household',
  'unauthenticated',
  // Only uploads that run without a screen get these.
  'calendar_not_shared',
  'invalid_image',
  'other_installation',
  // These mean a defect, so `errors.unknown` is the right wording.
  'duplicate_id',
  'internal_error',
  'malformed_request',
  'unknown_route',
];

const literals = new Set(findInSource(/['"]([\w.]+)['"]/g));
// A template such as `members.roles.${role}` counts as a use of every key that it can produce.
const templates = findInSource(/`(\w+[._][\w.]*\$\{[^`]*|\$\{\w+\}_\w+)`/g).map((template) => {
  const fixedParts = template.split(/\$\{.*?\}/).map(escapeRegExp);
  return new RegExp(`^${fixedParts.join('\\w+')}$`);
});
const errorCodes = findInSource(/(?:new DomainError\(\s*[^,]+,|params: \{ code:)\s*'(\w+)'/g);

function isUsed(key) {
  const name = key.replace(PLURAL_SUFFIX, '').replace(/^\w+\.errors\./, '');
  return literals.has(name) || literals.has(`errors.${name}`) || templates.some((template) => template.test(name));
}

test('the code uses every English key', () => {
  expect(Object.keys(readTexts('en')).filter((key) => !isUsed(key))).toEqual([]);
});

test('every error code that a screen can show has wording', () => {
  expect(difference(errorCodes, Object.keys(en.errors)).sort()).toEqual([...CODES_WITHOUT_WORDING].sort());
});
