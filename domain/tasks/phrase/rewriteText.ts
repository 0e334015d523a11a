import type { Span } from './tokens';

/** A pattern that matches whole words in any case, and a function from its groups to the replacement. */
export type RewriteRule = [pattern: RegExp, getReplacement: (...groups: string[]) => string];

/** Applies `rules` in order. `getTypedSpan` maps a span of the returned text to its span in `typedText`. */
export function rewriteText(typedText: string, rules: RewriteRule[]) {
  let text = typedText;
  const typedIndexes = Array.from({ length: text.length + 1 }, (_value, index) => index);
  const getTypedIndex = (index: number) => typedIndexes[index] ?? typedText.length;

  for (const [pattern, getReplacement] of rules) {
    const wholeWordPattern = new RegExp(`(^|[\\s,])(${pattern.source})(?=$|[\\s,:;!]|\\.(?!\\d))`, 'gi');
    for (const match of [...text.matchAll(wholeWordPattern)].reverse()) {
      const [, separator = '', words = '', ...groups] = match;
      const start = match.index + separator.length;
      const replacement = getReplacement(...groups);
      text = text.slice(0, start) + replacement + text.slice(start + words.length);
      typedIndexes.splice(start, words.length, ...Array.from(replacement, () => getTypedIndex(start)));
    }
  }
  const getTypedSpan = ({ start, end }: Span): Span => ({ start: getTypedIndex(start), end: getTypedIndex(end) });
  return { text, getTypedSpan };
}
