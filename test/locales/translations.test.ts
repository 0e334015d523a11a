import { difference, uniq } from 'es-toolkit';
import i18next from 'i18next';
import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '../../domain/languages';
import { parseTaskPhrase } from '../../domain/tasks/phrase/parseTaskPhrase';
import { PLURAL_SUFFIX, readTexts } from './support';

const englishTexts = readTexts('en');

function listPlaceholders(text = '') {
  return uniq(text.match(/{{.*?}}/g) ?? []).sort();
}

function listRequiredKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.keys(englishTexts).flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
  );
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = readTexts(language);
  const keys = Object.keys(texts);

  test('has every English key, in each plural form of the language', () => {
    expect(uniq(difference(listRequiredKeys(language), keys))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(difference(keys, listRequiredKeys(language))).toEqual([]);
  });

  test('has no blank text', () => {
    expect(keys.filter((key) => !texts[key]?.trim())).toEqual([]);
  });

  test('uses the placeholders of the English text', () => {
    for (const key of keys) {
      const englishText = englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      expect.soft(listPlaceholders(texts[key]), key).toEqual(listPlaceholders(englishText));
    }
  });

  test('gives a fast entry example that the parser understands', () => {
    const [, example] = texts['tasks.fastEntry.hint'].match(/[“„«]\s?(.+?)\s?[”“»]/);
    const context = { language, members: [], now: '2027-03-01T09:00:00.000Z', timeZone: 'UTC' };
    expect(parseTaskPhrase(example, context)).toMatchObject({
      title: example.split(' ')[0],
      dueAt: '2027-03-01T20:00:00.000Z',
      recurrenceRule: expect.stringContaining('BYDAY=MO,TH'),
    });
  });

  test('loads every file into i18next', () => {
    expect(keys.filter((key) => i18next.getResource(language, 'translation', key) !== texts[key])).toEqual([]);
  });
});

test('French uses curly apostrophes and no-break spaces', () => {
  const texts = Object.values(readTexts('fr'));
  expect(texts.filter((text) => /\p{L}'\p{L}| [:;?!»]|« /u.test(text))).toEqual([]);
});

test.each([
  [0, '0 tâche'],
  [2, '2 tâches'],
  [1_000_000, '1000000 tâches'],
])('French picks its own plural form for %d', (count, expected) => {
  expect(i18next.t('tasks.activity.total', { lng: 'fr', count })).toBe(expected);
});

test.each(['{{x}}', '{{quantity}}', '{{- quantity}}', '{{{quantity}}}', '$t(common.save)', "$& $1 $' $$", '<b>&amp;'])(
  'interpolates the user text %s unchanged',
  (name) => {
    expect(i18next.t('shopping.nameAndQuantity', { name, quantity: '2' })).toBe(`${name}, 2`);
  },
);
