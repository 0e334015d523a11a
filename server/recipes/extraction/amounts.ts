// A number that stands alone or starts a word, unlike those in "PEG-40" and "B12".
const AMOUNT_PATTERN = /(^|[\s(:])\p{N}/u;
const SERVING_WORDS =
  'servings?|portions?|portionen|portioner|porsjoner|porzioni|porciones|porções|persone|personen|personer|personnes|personas|people';
const YIELD_PATTERN = new RegExp(
  String.raw`\b(serves|yields?|${SERVING_WORDS}):? \d+|\b\d+( ?(-|–|to) ?\d+)? (${SERVING_WORDS})\b`,
  'i',
);
const MAX_YIELD_LINE_LENGTH = 120;

export function hasAmount(line: string): boolean {
  return AMOUNT_PATTERN.test(line);
}

export function startsWithAmount(line: string): boolean {
  return /^[^\p{L}\p{N}]{0,3}\p{N}/u.test(line);
}

/** The part of `line` that gives a yield, such as "Serves 4". */
export function findYieldText(line: string): string | undefined {
  return line.length <= MAX_YIELD_LINE_LENGTH ? YIELD_PATTERN.exec(line)?.[0] : undefined;
}
