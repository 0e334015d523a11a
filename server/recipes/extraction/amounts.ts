// A number that stands alone or starts a word, unlike those in "PEG-40", "B12" and an index's "Chicken (120)".
const AMOUNT_PATTERN = /(^|[\s:]|\((?!\d+\)))\p{N}/u;
const METRIC_MEASURE_PATTERN = /\p{N} ?(k?g|gr|gram(me)?s?|[mcd]?l|lit(er|re)s?|к?г|мл|克)(?!\p{L})/iu;
const KITCHEN_MEASURE_PATTERN = /\p{N} ?(tsp|tbsp?|teaspoons?|tablespoons?|cups?|EL|TL)\b/iu;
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

/** Whether `line` measures in spoons or cups. */
export function hasKitchenMeasure(line: string): boolean {
  return KITCHEN_MEASURE_PATTERN.test(line);
}

export function hasMeasure(line: string): boolean {
  return hasKitchenMeasure(line) || METRIC_MEASURE_PATTERN.test(line);
}

/** The part of `line` that gives a yield, such as "Serves 4". */
export function findYieldText(line: string): string | undefined {
  return line.length <= MAX_YIELD_LINE_LENGTH ? YIELD_PATTERN.exec(line)?.[0] : undefined;
}
