import { memoize } from 'es-toolkit';

import { LANGUAGES, type Language } from '../languages';
import type { DefaultAisle } from './aisleOrder';
import { KeywordIndex } from './keywordIndex';
import { GERMAN_VOCABULARY } from './keywords/de';
import { ENGLISH_VOCABULARY } from './keywords/en';
import { FRENCH_VOCABULARY } from './keywords/fr';

const VOCABULARIES = { en: ENGLISH_VOCABULARY, fr: FRENCH_VOCABULARY, de: GERMAN_VOCABULARY };

/** Built on first use, so that launching the app does not pay for it. */
const getKeywordIndex = memoize((language: Language) => new KeywordIndex(VOCABULARIES[language]));

function findExactAisle(name: string): DefaultAisle | undefined {
  for (const language of LANGUAGES) {
    const aisle = getKeywordIndex(language).findExactAisle(name);
    if (aisle) return aisle;
  }
  return undefined;
}

/** The keyword table's aisle. Another language counts only when it knows the whole name. */
export function guessAisle(name: string, language: Language): DefaultAisle {
  return getKeywordIndex(language).findAisle(name) ?? findExactAisle(name) ?? 'Other';
}

export function isKnownProduct(name: string): boolean {
  return findExactAisle(name) !== undefined;
}
