import { maxBy } from 'es-toolkit';

import { foldText } from '../input/text';
import { memoizeBounded } from '../memoizeBounded';
import type { DefaultAisle } from './aisleOrder';
import { listWords, stemWords } from './names';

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

interface PhraseMatch {
  aisle: DefaultAisle;
  startIndex: number;
  endIndex: number;
}

const MAX_PHRASE_WORD_COUNT = 6;
const MIN_COMPOUND_PART_LENGTH = 3;
/** German plural and adjective endings, which stemming leaves alone. */
const COMPOUND_ENDINGS = ['', 'n', 'e', 'en', 'er'];

// One name is looked up as dozens of overlapping phrases, which share their words.
const getWordStem = memoizeBounded((word: string) => stemWords(foldText(word)));

function getPhraseStem(phrase: string): string {
  return phrase
    .trim()
    .split(' ')
    .map((word) => getWordStem(word))
    .join(' ');
}

/** Aisles by phrase. A phrase as written outranks its stem, which tells "pâté" from "pâtes". */
class PhraseTable {
  private readonly aislesByPhrase = new Map<string, DefaultAisle>();
  private readonly aislesByStem = new Map<string, DefaultAisle>();

  constructor(phrasesByAisle: Vocabulary['markers']) {
    for (const [aisle, phrases] of Object.entries(phrasesByAisle) as [DefaultAisle, string][]) {
      for (const phrase of phrases.split(',').map((text) => listWords(text).join(' '))) {
        this.aislesByPhrase.set(phrase, aisle);
        this.aislesByStem.set(getPhraseStem(phrase), aisle);
      }
    }
  }

  findAisle(phrase: string): DefaultAisle | undefined {
    return this.aislesByPhrase.get(phrase) ?? this.aislesByStem.get(getPhraseStem(phrase));
  }
}

/** By start, and then longest first. */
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
  private readonly markers: PhraseTable;
  private readonly freshKeywords: PhraseTable;
  private readonly freshWords: Set<string>;
  private readonly prepositions: Set<string>;

  constructor(private readonly vocabulary: Vocabulary) {
    this.keywords = new PhraseTable(vocabulary.keywords);
    this.markers = new PhraseTable(vocabulary.markers);
    this.freshKeywords = new PhraseTable(vocabulary.freshKeywords);
    this.freshWords = new Set(listWords(vocabulary.freshWords));
    this.prepositions = new Set(listWords(vocabulary.prepositions));
  }

  findWholeNameAisle(name: string): DefaultAisle | undefined {
    return this.keywords.findAisle(listWords(name).join(' '));
  }

  findAisle(name: string): DefaultAisle | undefined {
    const words = listWords(name);
    const [firstClause = ''] = name.split(/[,(]/);
    return (
      this.findWholeNameAisle(name) ??
      listMatches(words, (phrase) => this.markers.findAisle(phrase))[0]?.aisle ??
      this.findPrefixAisle(words, this.markers) ??
      // As in an index: "ginger, ground".
      this.findWholeNameAisle(`${name.slice(firstClause.length)} ${firstClause}`) ??
      this.findHeadAisle(listWords(firstClause), words) ??
      this.findHeadAisle(listWords(name.slice(firstClause.length)), words) ??
      this.findPrefixAisle(words, this.keywords)
    );
  }

  private findHeadAisle(words: string[], allWords: string[]): DefaultAisle | undefined {
    const isFresh = allWords.some((word) => this.freshWords.has(word));
    const matches = listMatches(
      words,
      (phrase) => (isFresh ? this.freshKeywords.findAisle(phrase) : undefined) ?? this.findPhraseAisle(phrase),
    );
    if (this.vocabulary.headPosition === 'first') return matches[0]?.aisle;

    const prepositionIndex = words.findIndex((word) => this.prepositions.has(word));
    const productMatches = matches.filter(({ startIndex }) => startIndex < prepositionIndex);
    return maxBy(productMatches.length > 0 ? productMatches : matches, ({ endIndex }) => endIndex)?.aisle;
  }

  /** A compound belongs where its last noun does. The longest known one counts: "Kokosmilch" before "Milch". */
  private findPhraseAisle(phrase: string): DefaultAisle | undefined {
    if (!this.vocabulary.hasCompounds) return this.keywords.findAisle(phrase);
    const endings = COMPOUND_ENDINGS.filter((ending) => phrase.endsWith(ending));
    const maxStartIndex = phrase.includes(' ') ? 0 : phrase.length - 2;
    for (let index = 0; index <= maxStartIndex; index = Math.max(index + 1, MIN_COMPOUND_PART_LENGTH)) {
      for (const ending of endings) {
        const noun = phrase.slice(index, phrase.length - ending.length);
        // A very short noun, such as "Öl", counts only without an ending.
        const aisle = (ending === '' || noun.length >= MIN_COMPOUND_PART_LENGTH) && this.keywords.findAisle(noun);
        if (aisle) return aisle;
      }
    }
    return undefined;
  }

  /** Looks up the start of a compound: the marker in "Tiefkühlerbsen", or the one known noun in "Lachsseite". */
  private findPrefixAisle(words: string[], table: PhraseTable): DefaultAisle | undefined {
    if (!this.vocabulary.hasCompounds) return undefined;
    for (const word of words) {
      for (let length = word.length - 1; length > MIN_COMPOUND_PART_LENGTH; length--) {
        const aisle = table.findAisle(word.slice(0, length));
        if (aisle) return aisle;
      }
    }
    return undefined;
  }
}
