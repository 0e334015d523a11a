import { sortBy } from 'es-toolkit';

import type { Member } from '../../households/types';
import { listWords, matchesWordsAt, tokenize, type Span, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

export type NamedMember = Pick<Member, 'id' | 'display_name'>;

/**
 * A name where an assignee's can stand. `marked` is certain: "@Sam", "Sam: bins", "bins, Sam". The
 * others count only with a schedule, so that "call Sam" and "Leo birthday present" keep their names.
 */
export interface NamePhrase extends Span {
  memberId: string;
  position: 'marked' | 'leading' | 'trailing';
}

/** Full names and first names, longest first, without any that could mean two members. */
function listNames(members: NamedMember[]) {
  const fullNames = members.map((member) => ({ memberId: member.id, words: listWords(member.display_name) }));
  const firstNames = fullNames
    .filter(({ words }) => words.length > 1)
    .map((name) => ({ ...name, words: name.words.slice(0, 1) }));
  const names = [...fullNames, ...firstNames];
  const isUnique = (words: string[]) => names.filter((name) => name.words.join() === words.join()).length === 1;
  return sortBy(
    names.filter(({ words }) => words.length > 0 && isUnique(words)),
    [({ words }) => -words.length],
  );
}

function classifyName(
  text: string,
  { start, end, word }: Token,
  [previous, next]: (Token | undefined)[],
  vocabulary: Vocabulary,
): Omit<NamePhrase, 'memberId'> | undefined {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (/(^|\s)@$/.test(before)) return { start: start - 1, end, position: 'marked' };
  if (previous && !next) {
    if (/[,–—-]\s*$/.test(before)) return { start, end, position: 'marked' };
    return {
      start: vocabulary.prepositions.includes(previous.word) ? previous.start : start,
      end,
      position: 'trailing',
    };
  }
  if (previous || !next) return undefined;
  if (/^\s*[,:–—-]/.test(after)) return { start, end, position: 'marked' };
  if (vocabulary.wordNames.includes(word) || vocabulary.connectors.includes(next.word) || /^\s*[&+]/.test(after))
    return undefined;
  if (vocabulary.delegationWords.includes(next.word)) return { start, end: next.end, position: 'marked' };
  const isObject = listWords(after).some((laterWord) => vocabulary.objectWords.includes(laterWord));
  return isObject ? undefined : { start, end, position: 'leading' };
}

export function listNamePhrases(text: string, members: NamedMember[], vocabulary: Vocabulary): NamePhrase[] {
  const tokens = tokenize(text.replace(/(^|\s)@/g, '$1 '));
  const phrases = listNames(members).flatMap(({ memberId, words }) =>
    tokens.flatMap((token, index) => {
      const lastToken = tokens[index + words.length - 1];
      if (!lastToken || !matchesWordsAt(tokens, index, words)) return [];
      const name = { word: words.join(' '), start: token.start, end: lastToken.end };
      const phrase = classifyName(text, name, [tokens[index - 1], tokens[index + words.length]], vocabulary);
      return phrase ? [{ ...phrase, memberId }] : [];
    }),
  );
  return sortBy(phrases, [({ position }) => ['marked', 'trailing', 'leading'].indexOf(position)]);
}
