import { memoizeBounded } from '../memoizeBounded';

/** Plurals that name a different product from their singular. */
const DISTINCT_PLURALS = ['peppers', 'mints'];

/** Maps a singular and its simple plural to one stem, which need not be a word: berry and berries are "berri". */
function stemWord(word: string): string {
  if (word.length < 3) return word;
  return word
    .replace(/(lea|loa|hal|cal)ves$/, '$1f')
    .replace(/knives$/, 'knife')
    .replace(/(eau|ou)x$/, '$1')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(..[oi]|ch|sh|ss|x)e$/, '$1')
    .replace(/y$/, 'i');
}

export function stemWords(text: string): string {
  return text
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/\p{L}+/gu, stemWord);
}

/**
 * Two names are the same item when their keys are equal. Accents count, since pâté is not pâtes.
 * Rows store the key as `match_key` and `name_key`, so the key of a name must never change.
 */
export const getNameKey = memoizeBounded((name: string): string => {
  const plainName = name.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
  return DISTINCT_PLURALS.includes(plainName) ? plainName : stemWords(plainName);
});

/** The words of `text` in lower case, without punctuation. */
export function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
