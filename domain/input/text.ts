// PostgreSQL rejects NUL and unpaired surrogates. Zero-width spaces make blank text look filled.
const UNSTORABLE_CHARACTERS = /[\0\u200b\ufeff\ud800-\udfff]/gu;

export function normalizeParagraphs(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/\s+/g, ' ');
}

/** Removes differences of case, accents and spacing, for searching and matching. */
export function foldText(text: string): string {
  return normalizeLine(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
