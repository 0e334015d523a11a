import { memoize } from 'es-toolkit';

import { LANGUAGES, type Language } from '../languages';
import type { DefaultAisle } from './aisleOrder';
import { KeywordIndex } from './keywordIndex';
import { GERMAN_VOCABULARY } from './keywords/de';
import { ENGLISH_VOCABULARY } from './keywords/en';
import { FRENCH_VOCABULARY } from './keywords/fr';
import { MAX_ITEM_NAME_LENGTH } from './schemas';

const VOCABULARIES = { en: ENGLISH_VOCABULARY, fr: FRENCH_VOCABULARY, de: GERMAN_VOCABULARY };

/** Built on first use, so that launching the app does not pay for it. */
const getKeywordIndex = memoize((language: Language) => new KeywordIndex(VOCABULARIES[language]));

function findWholeNameAisle(name: string): DefaultAisle | undefined {
  for (const language of LANGUAGES) {
    const aisle = getKeywordIndex(language).findWholeNameAisle(name);
    if (aisle) return aisle;
  }
  return undefined;
}

/**
 * The keyword table's aisle. Another language counts only when it knows the whole name, except
 * English, whose product names every language borrows.
 */
export function guessAisle(text: string, language: Language): DefaultAisle {
  const name = text.slice(0, MAX_ITEM_NAME_LENGTH);
  return (
    getKeywordIndex(language).findAisle(name) ??
    findWholeNameAisle(name) ??
    (language === 'en' ? undefined : getKeywordIndex('en').findAisle(name)) ??
    'Other'
  );
}

export function isKnownProduct(name: string): boolean {
  return findWholeNameAisle(name) !== undefined;
}
