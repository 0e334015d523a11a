import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findRecipeUrlInLink, webLinkSchema } from './links';

const SOUP_URL = 'https://kitchen.example/soup';

test.each([
  `  ${SOUP_URL}\n`,
  `\u200b${SOUP_URL}\u00a0`,
  'kitchen.example/soup',
  'Kitchen.Example/soup',
  'HTTPS://kitchen.example/soup',
  `Try this tonight: ${SOUP_URL}. So good!`,
  `Soup (${SOUP_URL})`,
  `“${SOUP_URL}”`,
  `<${SOUP_URL}>`,
  `[Soup](${SOUP_URL})`,
  `Found on other.example: ${SOUP_URL}`,
  'So good.Try kitchen.example/soup',
  `${SOUP_URL} ${SOUP_URL}`,
])('finds the link in %j', (text) => {
  expect(webLinkSchema.parse(text)).toBe(SOUP_URL);
});

test.each([
  'https://kitchen.example/wiki/Stew_(food)',
  'http://kitchen.example:8080/?p=12&print=1#recipe',
  'https://kitchen.example/yum!',
])('keeps %s as it is', (url) => expect(webLinkSchema.parse(url)).toBe(url));

test.each([
  '',
  'leek soup',
  'olive@example.com',
  'ftp://kitchen.example/soup',
  'javascript:alert(1)',
  'https://',
  '1.5',
])('finds no link in %j', (text) => expect(() => webLinkSchema.parse(text)).toThrow('must hold an http'));

test('refuses to choose between two links', () => {
  expect(() => webLinkSchema.parse(`${SOUP_URL} or ${SOUP_URL}-2`)).toThrow('must hold one link, not 2');
});

test('a parsed link parses to itself', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (text) => {
      const url = webLinkSchema.parse(`See ${text}`);
      expect(webLinkSchema.parse(url)).toBe(url);
    }),
  );
});

test.each([
  [`mudroom://import?url=${encodeURIComponent(`${SOUP_URL}?a=1&b=2`)}`, `${SOUP_URL}?a=1&b=2`],
  [`mudroom:///import/?url=${SOUP_URL}`, SOUP_URL],
  ['mudroom://import?url=', null],
  ['mudroom://join/ABCD2345', null],
])('the app link %s asks to import %s', (appLink, expected) => {
  expect(findRecipeUrlInLink(appLink)).toBe(expected);
});
