// PostgreSQL rejects NUL and unpaired surrogates. Zero-width spaces make blank text look filled.
const UNSTORABLE_CHARACTERS = /[\0\u200b\ufeff\ud800-\udfff]/gu;
// Normalization sorts a run of combining marks in quadratic time. As in UAX #15's stream-safe format, an invisible
// U+034F after every 30 ends the run. U+FF9E and U+FF9F are letters that NFKC turns into marks.
const LONG_MARK_RUN = /(?:(?!\u034f)[\p{M}\uff9e\uff9f]){30}(?!\u034f)/gu;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Letters that Unicode does not decompose. */
const LETTER_EQUIVALENTS = new Map(Object.entries({ ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', ı: 'i' }));

export function normalizeParagraphs(text: string): string {
  return text
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(LONG_MARK_RUN, '$&\u034f')
    .normalize('NFC')
    .trim();
}

export function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/\s+/g, ' ');
}

/** For an address, link, code or number. Drops the invisible direction marks that apps put around copied text. */
export function normalizeIdentifier(text: string): string {
  return normalizeLine(text.replace(DIRECTION_MARKS, ''));
}

/** Normalizes again after the cut, which can split a surrogate pair. */
export function truncateLine(text: string, maxLength: number): string {
  return normalizeLine(normalizeLine(text).slice(0, maxLength));
}

/** Removes differences of case, accents and spacing, for searching and matching. */
export function foldText(text: string): string {
  return normalizeLine(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßœæøłı]/g, (letter) => LETTER_EQUIVALENTS.get(letter) ?? letter);
}
