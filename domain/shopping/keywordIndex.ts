import { maxBy } from 'es-toolkit';

import type { DefaultAisle } from './aisleOrder';
import { getNameKey, listWordStems } from './names';

/** One language's grocery words. Every string is a comma-separated list of phrases. */
export interface Vocabulary {
  /** Where a phrase has its main noun: last in "chocolate milk", first in "lait au chocolat". */
  headPosition: 'first' | 'last';
  /** Whether nouns join into one word, as in "Vollkornbrot". */
  hasCompounds: boolean;
  /** Words that start a description of the product, as in "tuna in olive oil". */
  prepositions: string;
  /** Phrases that settle the aisle whatever the product is, such as "frozen" and "canned". */
  markers: Partial<Record<DefaultAisle, string>>;
  /** Words for "fresh", and the products that they move out of the aisle in `keywords`. */
  freshWords: string;
  freshKeywords: Partial<Record<DefaultAisle, string>>;
  keywords: Record<DefaultAisle, string>;
}

type PhraseTable = Map<string, DefaultAisle>;

interface PhraseMatch {
  aisle: DefaultAisle;
  startIndex: number;
  endIndex: number;
}

const MAX_PHRASE_WORD_COUNT = 6;
const MIN_COMPOUND_PART_LENGTH = 3;
/** German plural and linking endings, which stemming leaves alone. */
const COMPOUND_ENDINGS = ['', 'n', 'e', 'en', 'er'];

function getPhraseKey(phrase: string): string {
  return listWordStems(phrase).join(' ');
}

function buildPhraseTable(phrasesByAisle: Vocabulary['markers'], getKey = getPhraseKey): PhraseTable {
  const entries = Object.entries(phrasesByAisle) as [DefaultAisle, string][];
  return new Map(entries.flatMap(([aisle, phrases]) => phrases.split(',').map((phrase) => [getKey(phrase), aisle])));
}

function listMatches(words: string[], findAisle: (phrase: string) => DefaultAisle | undefined): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
      const aisle = findAisle(words.slice(startIndex, endIndex).join(' '));
      if (aisle) matches.push({ aisle, startIndex, endIndex });
    }
  }
  return matches;
}

/** Finds the aisle of a name in one language: that of the longest phrase around its main noun. */
export class KeywordIndex {
  private readonly keywords: PhraseTable;
  /** Keyed with accents, which tell "pâté" from "pâtes". */
  private readonly exactKeywords: PhraseTable;
  private readonly markers: PhraseTable;
  private readonly freshKeywords: PhraseTable;
  private readonly freshWords: Set<string>;
  private readonly prepositions: Set<string>;

  constructor(private readonly vocabulary: Vocabulary) {
    this.keywords = buildPhraseTable(vocabulary.keywords);
    this.exactKeywords = buildPhraseTable(vocabulary.keywords, getNameKey);
    this.markers = buildPhraseTable(vocabulary.markers);
    this.freshKeywords = buildPhraseTable(vocabulary.freshKeywords);
    this.freshWords = new Set(listWordStems(vocabulary.freshWords));
    this.prepositions = new Set(listWordStems(vocabulary.prepositions));
  }

  findExactAisle(name: string): DefaultAisle | undefined {
    return this.exactKeywords.get(getNameKey(name)) ?? this.keywords.get(getPhraseKey(name));
  }

  findAisle(name: string): DefaultAisle | undefined {
    const words = listWordStems(name);
    const [firstClause = ''] = name.split(/[,(]/);
    return (
      this.findExactAisle(name) ??
      this.findMarkedAisle(words) ??
      this.findHeadAisle(listWordStems(firstClause), words) ??
      this.findHeadAisle(words, words) ??
      this.findModifierAisle(words)
    );
  }

  private findMarkedAisle(words: string[]): DefaultAisle | undefined {
    return listMatches(words, (phrase) => this.markers.get(phrase))[0]?.aisle;
  }

  private findHeadAisle(words: string[], allWords: string[]): DefaultAisle | undefined {
    const isFresh = allWords.some((word) => this.freshWords.has(word));
    const matches = listMatches(
      words,
      (phrase) =>
        (isFresh ? this.freshKeywords.get(phrase) : undefined) ??
        this.keywords.get(phrase) ??
        this.findCompoundAisle(phrase),
    );
    if (this.vocabulary.headPosition === 'first') return matches[0]?.aisle;

    const prepositionIndex = words.findIndex((word) => this.prepositions.has(word));
    const productMatches = matches.filter(({ startIndex }) => startIndex < prepositionIndex);
    return maxBy(productMatches.length > 0 ? productMatches : matches, ({ endIndex }) => endIndex)?.aisle;
  }

  /** A compound belongs where its last noun does. The longest known one counts: "Kokosmilch" before "Milch". */
  private findCompoundAisle(word: string): DefaultAisle | undefined {
    if (!this.vocabulary.hasCompounds || word.includes(' ')) return undefined;
    const stems = COMPOUND_ENDINGS.filter((ending) => word.endsWith(ending)).map((ending) =>
      word.slice(0, word.length - ending.length),
    );
    for (let index = 0; index < word.length; index = Math.max(index + 1, MIN_COMPOUND_PART_LENGTH)) {
      for (const stem of stems) {
        const head = stem.slice(index);
        // A very short noun, such as "Öl", counts only without an ending.
        const aisle = (stem === word || head.length >= MIN_COMPOUND_PART_LENGTH) && this.keywords.get(head);
        if (aisle) return aisle;
      }
    }
    return undefined;
  }

  /** When a compound's last noun is unknown, its first is the best hint: "Lachsseite". */
  private findModifierAisle(words: string[]): DefaultAisle | undefined {
    if (!this.vocabulary.hasCompounds) return undefined;
    for (const word of words) {
      for (let length = word.length - 1; length > MIN_COMPOUND_PART_LENGTH; length--) {
        const aisle = this.keywords.get(word.slice(0, length));
        if (aisle) return aisle;
      }
    }
    return undefined;
  }
}
