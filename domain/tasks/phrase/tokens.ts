import { foldText } from '../../input/text';

/** A range of indexes into the typed text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  /** Folded, and without a final period. */
  word: string;
}

export function tokenize(text: string): Token[] {
  return [...text.matchAll(/[^\s,;:&/+!]+/g)].map(({ 0: match, index }) => ({
    word: foldText(match).replace(/\.$/, ''),
    start: index,
    end: index + match.length,
  }));
}

export function listWords(text: string): string[] {
  return tokenize(text).map(({ word }) => word);
}

export function matchesWordsAt(tokens: Token[], index: number, words: string[]): boolean {
  return words.every((word, offset) => tokens[index + offset]?.word === word);
}

/** Overwrites `spans` with spaces, so that every other index stays valid. */
export function maskSpans(text: string, spans: Span[]): string {
  return spans.reduce((masked, { start, end }) => masked.slice(0, start).padEnd(end) + masked.slice(end), text);
}
